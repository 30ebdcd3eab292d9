import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, withAlpha } from '@/constants/theme';
import { formatDay } from '@/lib/format';
import { getServerTime } from '@/lib/serverTime';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const MAX_LABELLED_BAR_COUNT = 7;

/** `counts` has one entry a day, ending today. */
export function DailyChart({ counts }: { counts: number[] }) {
  const { t } = useTranslation('oversight');
  const maxCount = Math.max(1, ...counts);
  const hasLabels = counts.length <= MAX_LABELLED_BAR_COUNT;
  return (
    <VStack
      gap={6}
      accessible
      role="img"
      aria-label={t('dashboard.chart', { counts: counts.join(', ') })}
    >
      <HStack gap={hasLabels ? 8 : 3} align="flex-end">
        {counts.map((count, index) => (
          <VStack key={index} gap={4} isFlexible>
            {hasLabels && (
              <AppText variant="numberSmall" color="textTertiary" align="center">
                {count}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                index === counts.length - 1 && styles.latestBar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount) },
              ]}
            />
          </VStack>
        ))}
      </HStack>
      <HStack justify="space-between">
        <AppText variant="label" color="textTertiary">
          {formatDay(dayjs(getServerTime()).subtract(counts.length - 1, 'day'))}
        </AppText>
        <AppText variant="label" color="textTertiary">
          {t('dashboard.latestDay')}
        </AppText>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 4, backgroundColor: withAlpha(colors.warning, 0.4) },
  latestBar: { backgroundColor: colors.warning },
});
