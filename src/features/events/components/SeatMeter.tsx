import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';

const MAX_MARK_COUNT = 40;

/** One mark per seat, or per share of the seats in a larger room. Lit marks are available. */
export function SeatMeter({ event: { capacity, availableCount } }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const markCount = Math.min(capacity, MAX_MARK_COUNT);
  const firstLitIndex = markCount - Math.ceil((availableCount * markCount) / capacity);
  return (
    <VStack gap={10}>
      <HStack justify="space-between" wraps>
        <AppText variant="bodyStrong" color={availableCount > 0 ? 'warning' : 'textPrimary'}>
          {availableCount > 0 ? t('seats.left', { count: availableCount }) : t('seats.soldOut')}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {t('seats.taken', { takenCount: capacity - availableCount, capacity })}
        </AppText>
      </HStack>
      <HStack aria-hidden gap={3}>
        {Array.from({ length: markCount }, (_, index) => (
          <View key={index} style={[styles.mark, index >= firstLitIndex && styles.litMark]} />
        ))}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  mark: {
    flex: 1,
    height: 14,
    borderRadius: radii.small / 2,
    backgroundColor: colors.borderStrong,
  },
  litMark: { backgroundColor: colors.warning },
});
