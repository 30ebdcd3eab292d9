import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModerationDashboard } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { IconText } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack, VStack } from '@/components/ui/Stack';
import type { ColorName } from '@/constants/theme';
import { formatNumber } from '@/lib/format';
import { DailyChart } from './components/DailyChart';
import { MetricBar } from './components/MetricBar';
import { formatAge, formatPercent, formatShortDuration } from './formatMetrics';
import { DEFAULT_DAY_COUNT, useDashboard } from './hooks/useOversight';

const DAY_COUNTS = [DEFAULT_DAY_COUNT, 30];
const AGE_BUCKETS = [
  { name: 'underOneHourCount', tone: 'success' },
  { name: 'underOneDayCount', tone: 'warning' },
  { name: 'overOneDayCount', tone: 'danger' },
] as const;

function Metric({ value, label, color }: { value: string; label: string; color?: ColorName }) {
  return (
    <VStack isFlexible>
      <AppText variant="numberMedium" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </VStack>
  );
}

function QueueCard({ queue, uploads }: ModerationDashboard) {
  const { t } = useTranslation('oversight');
  return (
    <Card>
      <HStack align="flex-start">
        <Metric value={formatNumber(queue.openCount)} label={t('dashboard.waiting')} />
        <Metric
          value={formatNumber(queue.overdueCount)}
          label={t('dashboard.overdue')}
          color={queue.overdueCount > 0 ? 'danger' : 'success'}
        />
        <Metric
          value={formatAge(queue.oldestCreatedAt)}
          label={t('dashboard.oldest')}
          color="warning"
        />
      </HStack>
      {AGE_BUCKETS.map(({ name, tone }) => (
        <MetricBar
          key={name}
          label={t(`dashboard.${name}`)}
          value={formatNumber(queue[name])}
          progress={queue[name] / Math.max(1, queue.openCount)}
          tone={tone}
        />
      ))}
      {uploads.pendingCount > 0 && (
        <>
          <Divider />
          <IconText
            icon={Images}
            text={t('dashboard.uploads', {
              count: uploads.pendingCount,
              age: formatAge(uploads.oldestCreatedAt),
            })}
          />
        </>
      )}
    </Card>
  );
}

function DecisionCard({ decisions, dailyDecidedCounts }: ModerationDashboard) {
  const { t } = useTranslation('oversight');
  return (
    <Card>
      <HStack align="flex-start">
        <Metric value={formatShortDuration(decisions.medianMs)} label={t('dashboard.median')} />
        <Metric
          value={formatShortDuration(decisions.percentile90Ms)}
          label={t('dashboard.percentile90')}
        />
        <Metric value={formatPercent(decisions.onTimeRate)} label={t('dashboard.onTime')} />
      </HStack>
      <Divider />
      <AppText variant="caption" color="textSecondary">
        {t('dashboard.decided', { count: decisions.decidedCount })}
      </AppText>
      <DailyChart counts={dailyDecidedCounts} />
    </Card>
  );
}

function AppealCard({ appeals }: ModerationDashboard) {
  const { t } = useTranslation('oversight');
  const label =
    appeals.decidedCount === 0
      ? t('dashboard.noAppeals')
      : t('dashboard.reversed', {
          count: appeals.decidedCount,
          grantedCount: appeals.grantedCount,
        });
  return (
    <Card>
      <MetricBar
        label={label}
        value={formatPercent(appeals.reversalRate)}
        progress={appeals.reversalRate ?? 0}
        tone="warning"
      />
    </Card>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation(['oversight', 'common']);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useDashboard(dayCount);
  const options = DAY_COUNTS.map((value) => ({
    value,
    label: t('dashboard.period', { dayCount: value }),
  }));
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('dashboard.title')}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={{ heights: [240, 240, 72] }}>
        {(dashboard) => (
          <>
            <Section
              title={t('dashboard.queueAge')}
              action={{
                label: t('dashboard.openQueue'),
                onPress: () => router.push('/console/review'),
              }}
            >
              <QueueCard {...dashboard} />
            </Section>
            <Section title={t('dashboard.timeToDecision')}>
              <SegmentedControl options={options} value={dayCount} onChange={setDayCount} />
              <DecisionCard {...dashboard} />
            </Section>
            <Section title={t('dashboard.reversalRate')}>
              <AppealCard {...dashboard} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
