import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import type { Certificate } from '@/api/generated/api.schemas';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { Logo } from '@/components/ui/Wordmark';
import { useFieldOptions } from '@/components/useFieldOptions';
import { colors, fonts, radii, withAlpha } from '@/constants/theme';
import { formatDate } from '@/lib/format';

const SEAL_SIZE = 66;
const SEAL_POINT_COUNT = 48;
const SEAL_POINTS = Array.from({ length: SEAL_POINT_COUNT }, (_, index) => {
  const angle = (index * 2 * Math.PI) / SEAL_POINT_COUNT;
  const radius = index % 2 === 0 ? 50 : 44;
  return `${50 + radius * Math.cos(angle)},${50 + radius * Math.sin(angle)}`;
}).join(' ');

export function CertificateSeal({
  field,
  size = SEAL_SIZE,
}: Pick<Certificate, 'field'> & { size?: number }) {
  const Icon = useFieldOptions().find(({ value }) => value === field)?.icon;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Polygon points={SEAL_POINTS} fill={colors.warning} />
        <Circle cx={50} cy={50} r={34} fill="none" stroke={withAlpha(colors.onAccent, 0.5)} />
      </Svg>
      <VStack align="center" justify="center" style={StyleSheet.absoluteFill}>
        {Icon && <Icon size={size * 0.34} color={colors.onAccent} />}
      </VStack>
    </View>
  );
}

/** The card is shared as an image, so the device's font scale must not rearrange it. */
const PrintedText = (props: AppTextProps) => (
  <AppText color="onAccent" align="center" maxFontSizeMultiplier={1.2} {...props} />
);

export function CertificateCard({
  certificate,
  ref,
}: {
  certificate: Certificate;
  ref: Ref<View>;
}) {
  const { t } = useTranslation('events');
  const { learner, star, title, startAt, field, code } = certificate;
  return (
    <View ref={ref} collapsable={false} style={styles.paper}>
      <LinearGradient
        colors={[withAlpha(colors.warning, 0), withAlpha(colors.warning, 0.2)]}
        style={StyleSheet.absoluteFill}
      />
      <VStack gap={14} align="center" style={styles.frame}>
        <HStack>
          <View style={styles.logoTile}>
            <Logo size={24} />
          </View>
          <PrintedText variant="title3">Footlight</PrintedText>
        </HStack>
        <PrintedText variant="label" style={styles.muted}>
          {t('certificate.heading')}
        </PrintedText>
        <PrintedText variant="display">{learner.displayName}</PrintedText>
        <View style={styles.rule} />
        <VStack gap={6}>
          <PrintedText variant="caption" style={styles.muted}>
            {t('certificate.statement')}
          </PrintedText>
          <PrintedText variant="title2" style={styles.italic}>
            {title}
          </PrintedText>
        </VStack>
        <HStack gap={16} align="flex-end" style={styles.signatureRow}>
          <VStack gap={4} isFlexible>
            <PrintedText variant="title3" align="left" style={styles.signature}>
              {star.displayName}
            </PrintedText>
            <PrintedText variant="footnote" align="left">
              {formatDate(startAt)}
            </PrintedText>
          </VStack>
          <CertificateSeal field={field} />
        </HStack>
        <PrintedText variant="label" style={styles.muted}>
          {t('certificate.code', { code })}
        </PrintedText>
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: 8,
    borderRadius: radii.large,
    backgroundColor: colors.textPrimary,
    overflow: 'hidden',
  },
  frame: { padding: 20, borderWidth: 1, borderColor: colors.warning, borderRadius: radii.small },
  logoTile: { padding: 4, borderRadius: radii.small, backgroundColor: colors.canvas },
  muted: { color: withAlpha(colors.onAccent, 0.72) },
  rule: { width: 48, height: 2, backgroundColor: colors.warning },
  italic: { fontFamily: fonts.serifItalic },
  signatureRow: { alignSelf: 'stretch', paddingTop: 8 },
  signature: {
    fontFamily: fonts.serifItalic,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: withAlpha(colors.onAccent, 0.25),
  },
});
