import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReviewQueueSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Stack';
import { formatCompactNumber } from '@/lib/format';
import { useAgeText } from '../hooks/useAgeText';

const NO_VALUE = '–';

function Stat({
  value,
  label,
  color,
}: {
  value: string;
  label: string;
  color?: 'danger' | 'warning';
}) {
  return (
    <Card gap={0} tone={color === 'danger' ? color : undefined} style={styles.stat}>
      <AppText variant="numberLarge" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
    </Card>
  );
}

function AgeStat({ time, label }: { time: string; label: string }) {
  return <Stat value={useAgeText(time, 'compactAge')} label={label} color="warning" />;
}

export function QueueStats({ summary }: { summary: ReviewQueueSummary | undefined }) {
  const { t } = useTranslation('review');
  const formatCount = (count?: number) =>
    count === undefined ? NO_VALUE : formatCompactNumber(count);
  return (
    <HStack align="stretch" style={styles.row}>
      <Stat
        value={formatCount(summary?.urgentCount)}
        label={t('severities.urgent')}
        color={summary?.urgentCount ? 'danger' : undefined}
      />
      <Stat value={formatCount(summary?.waitingCount)} label={t('queue.waiting')} />
      {summary?.oldestCreatedAt ? (
        <AgeStat time={summary.oldestCreatedAt} label={t('queue.oldest')} />
      ) : (
        <Stat value={NO_VALUE} label={t('queue.oldest')} />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 6 },
  stat: { flex: 1, paddingVertical: 8, paddingHorizontal: 12 },
});
