import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import type { EarningsBucket } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { formatDay } from '@/lib/format';
import { formatExactMoney } from '../amounts';

const MIN_BAR_HEIGHT = 3;
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Seven buckets are named by weekday and twelve by month; thirty are too narrow for a name. */
function getBucketInitial({ date }: EarningsBucket, bucketCount: number): string {
  return dayjs(date)
    .format(bucketCount === DAYS_PER_WEEK ? 'dd' : 'MMM')
    .charAt(0);
}

/** The best day or month is lit. */
export function EarningsChart({ buckets, height }: { buckets: EarningsBucket[]; height: number }) {
  const maxCents = Math.max(1, ...buckets.map(({ netCents }) => netCents));
  const hasInitials = buckets.length <= MONTHS_PER_YEAR;
  const description = buckets.map(
    ({ date, netCents }) => `${formatDay(date)}: ${formatExactMoney(netCents)}`,
  );
  return (
    <VStack accessible role="img" aria-label={description.join('; ')} gap={4}>
      <HStack gap={hasInitials ? 6 : 3} align="flex-end">
        {buckets.map((bucket) => (
          <VStack key={bucket.date} gap={4} isFlexible>
            <VStack justify="flex-end" style={{ height }}>
              <View
                style={[
                  styles.bar,
                  { height: Math.max(MIN_BAR_HEIGHT, (bucket.netCents / maxCents) * height) },
                  bucket.netCents === maxCents && styles.highestBar,
                ]}
              />
            </VStack>
            {hasInitials && (
              <AppText
                variant="label"
                color="textTertiary"
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {getBucketInitial(bucket, buckets.length)}
              </AppText>
            )}
          </VStack>
        ))}
      </HStack>
      {!hasInitials && (
        <HStack justify="space-between">
          {[buckets[0], buckets.at(-1)].map((bucket) => (
            <AppText key={bucket?.date} variant="label" color="textTertiary">
              {formatDay(bucket?.date)}
            </AppText>
          ))}
        </HStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.small / 2, backgroundColor: colors.borderStrong },
  highestBar: { backgroundColor: colors.warning },
});
