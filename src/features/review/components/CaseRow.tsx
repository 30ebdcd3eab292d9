import type { LucideIcon } from 'lucide-react-native';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CaseSummary, CaseTargetType } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii, sizes } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { useHasPassed } from '@/lib/useServerTime';
import { useAgeText } from '../hooks/useAgeText';
import { useCaseLabels } from '../hooks/useCaseLabels';
import { getCasePath } from '../paths';
import { SeverityPill } from './SeverityPill';

const THUMBNAIL_SIZE = 56;
const TARGET_ICONS: Partial<Record<CaseTargetType, LucideIcon>> = {
  group_message: MessageCircle,
  qa_message: MessageCircle,
  session_question: MessageCircle,
  call: Video,
  profile: User,
};

function CaseThumbnail({ item }: { item: CaseSummary }) {
  if (item.isQuarantined) return <IconTile icon={Lock} tone="danger" size={THUMBNAIL_SIZE} />;
  if (!item.previewUrl)
    return <IconTile icon={TARGET_ICONS[item.targetType] ?? FileText} size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.thumbnail}>
      <RemoteImage url={item.previewUrl} style={StyleSheet.absoluteFill} />
      <View>
        <EyeOff size={sizes.icon} color={colors.white} />
      </View>
    </View>
  );
}

export function CaseRow({ item }: { item: CaseSummary }) {
  const { t } = useTranslation('review');
  const { title, subtitle } = useCaseLabels(item);
  const ageText = useAgeText(item.createdAt);
  const isOverdue = useHasPassed(item.dueAt);
  const facts = [
    isOverdue && t('facts.overdue'),
    item.reportCount > 0 && t('reportCount', { count: item.reportCount }),
    item.isQuarantined ? t('facts.quarantined') : item.isAutoHidden && t('facts.autoHidden'),
    item.claimedBy && t('facts.claimedBy', { name: getFirstName(item.claimedBy.displayName) }),
  ];
  return (
    <Card
      testID={`case-${item.targetId}`}
      style={styles.card}
      onPress={() => router.push(getCasePath(item.id))}
    >
      <HStack gap={12}>
        <CaseThumbnail item={item} />
        <VStack isFlexible>
          <HStack>
            <AppText variant="bodyStrong" isFlexible>
              {title}
            </AppText>
            <AppText
              variant="numberSmall"
              color={isOverdue || item.severity === 'urgent' ? 'danger' : 'textTertiary'}
            >
              {ageText}
            </AppText>
          </HStack>
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </AppText>
          <HStack style={styles.facts}>
            <SeverityPill severity={item.severity} />
            <AppText variant="footnote" color="textSecondary" isFlexible>
              {facts.filter(Boolean).join(' · ')}
            </AppText>
          </HStack>
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingHorizontal: 12 },
  facts: { marginTop: 4 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
  },
});
