import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { UserSummary } from '@/api/generated/api.schemas';
import { colors, textStyles } from '@/constants/theme';
import { AppText, type AppTextProps } from './AppText';
import { Avatar } from './Avatar';
import { HStack, VStack } from './Stack';

const SCALLOP_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

export function VerifiedBadge({ size = 16 }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('verified')}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={8} fill={colors.warning} />
        {SCALLOP_ANGLES.map((angle) => (
          <Circle
            key={angle}
            cx={12 + 7 * Math.cos(angle)}
            cy={12 + 7 * Math.sin(angle)}
            r={4.2}
            fill={colors.warning}
          />
        ))}
        <Path
          d="M8 12.3l2.8 2.8 5.2-5.6"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** A name, with the verified badge for a star. `children` replaces the name's text. */
export function UserName({
  user,
  variant = 'bodyStrong',
  children,
  ...props
}: AppTextProps & { user: Pick<UserSummary, 'displayName' | 'isStar'> }) {
  const { t } = useTranslation();
  return (
    <HStack gap={5} style={{ flexShrink: 1 }}>
      <AppText variant={variant} numberOfLines={1} {...props}>
        {children ?? (user.displayName || t('deletedAccount'))}
      </AppText>
      {user.isStar && <VerifiedBadge size={Math.max(14, textStyles[variant].fontSize * 0.7)} />}
    </HStack>
  );
}

/** An avatar, a name and a line below it. */
export function Byline({
  user,
  subtitle,
  avatarSize = 40,
}: {
  user: UserSummary;
  subtitle?: string;
  avatarSize?: number;
}) {
  return (
    <HStack gap={10} style={{ flexShrink: 1 }}>
      <Avatar user={user} size={avatarSize} />
      <VStack style={{ flexShrink: 1 }}>
        <UserName user={user} />
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </VStack>
    </HStack>
  );
}
