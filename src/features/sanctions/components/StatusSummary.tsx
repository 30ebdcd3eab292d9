import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AccountRestrictions } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { useAccount } from '@/stores/authStore';
import { getStatusLevel, LEVEL_TONES, STATUS_LEVELS, type StatusLevel } from '../statusLevel';

const LEVEL_ICONS = { good: Check, warning: TriangleAlert, limited: Hourglass, suspended: Ban };

/** Names the text for the most serious restriction in force. */
function getSummaryKey(restrictions: AccountRestrictions) {
  if (restrictions.accountStatus !== 'active') return restrictions.accountStatus;
  if (restrictions.mutedUntil) return 'muted';
  if (restrictions.reportingRestrictedUntil) return 'reportingRestricted';
  return restrictions.violationCount > 0 ? 'warned' : 'good';
}

function LevelMeter({ level }: { level: StatusLevel }) {
  const { t } = useTranslation('sanctions');
  return (
    <HStack
      gap={4}
      align="flex-start"
      accessible
      role="img"
      aria-label={t('levelLabel', { level: t(`levels.${level}`) })}
    >
      {STATUS_LEVELS.map((step) => {
        const color = step === level ? LEVEL_TONES[step] : undefined;
        return (
          <VStack key={step} gap={6} isFlexible>
            <View style={[styles.segment, { backgroundColor: colors[color ?? 'track'] }]} />
            <AppText
              variant="footnote"
              color={color ?? 'textTertiary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`levels.${step}`)}
            </AppText>
          </VStack>
        );
      })}
    </HStack>
  );
}

export function StatusSummary({ restrictions }: { restrictions: AccountRestrictions }) {
  const { t } = useTranslation('sanctions');
  const account = useAccount();
  const level = getStatusLevel(restrictions);
  const Icon = LEVEL_ICONS[level];
  const summaryKey = getSummaryKey(restrictions);
  const values = { ...restrictions, count: restrictions.violationCount };
  return (
    <VStack gap={18} style={styles.summary}>
      <HStack gap={16}>
        <View>
          <Avatar user={account} size={72} />
          <View style={[styles.badge, { backgroundColor: colors[LEVEL_TONES[level]] }]}>
            <Icon size={14} strokeWidth={2.5} color={colors.onAccent} />
          </View>
        </View>
        <VStack gap={4} isFlexible>
          <AppText role="heading" variant="title1">
            {t(`summary.${summaryKey}.title`, values)}
          </AppText>
          <AppText color="textSecondary">{t(`summary.${summaryKey}.message`, values)}</AppText>
        </VStack>
      </HStack>
      <LevelMeter level={level} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 12 },
  segment: { height: 6, borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.canvas,
  },
});
