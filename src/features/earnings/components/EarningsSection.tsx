import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { EarningsSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatWholeMoney } from '../amounts';
import { useEarningsSummary } from '../hooks/useEarnings';
import { AmountColumns } from './AmountColumns';
import { EarningsChart } from './EarningsChart';
import { Trend } from './Trend';

const NAMED_SOURCE_COUNT = 3;

function WeekCard({ summary }: { summary: EarningsSummary }) {
  const { t } = useTranslation('earnings');
  const otherCents = summary.sources
    .slice(NAMED_SOURCE_COUNT)
    .reduce((sum, { netCents }) => sum + netCents, 0);
  const amounts = summary.sources.slice(0, NAMED_SOURCE_COUNT).map(({ source, netCents }) => ({
    label: t(`sources.${source}`),
    value: formatWholeMoney(netCents),
  }));
  const otherAmounts =
    otherCents > 0 ? [{ label: t('otherSources'), value: formatWholeMoney(otherCents) }] : [];
  return (
    <Card>
      <HStack align="flex-end">
        <VStack style={{ flex: 6 }}>
          <AppText variant="label" color="textTertiary">
            {t('periods.week.current')}
          </AppText>
          <AppText variant="numberLarge">{formatWholeMoney(summary.netCents)}</AppText>
          <Trend summary={summary} period="week" />
        </VStack>
        <VStack style={{ flex: 5 }}>
          <EarningsChart buckets={summary.buckets} height={56} />
        </VStack>
      </HStack>
      <Divider />
      {amounts.length > 0 ? (
        <AmountColumns amounts={[...amounts, ...otherAmounts]} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('emptyMessage')}
        </AppText>
      )}
    </Card>
  );
}

export function EarningsSection() {
  const { t } = useTranslation(['earnings', 'common']);
  return (
    <Section
      title={t('title')}
      action={{ label: t('common:seeAll'), onPress: () => router.push('/studio/earnings') }}
    >
      <QueryView
        query={useEarningsSummary({ period: 'week', periodOffset: 0 })}
        skeleton={{ heights: [168] }}
      >
        {(summary) => <WeekCard summary={summary} />}
      </QueryView>
    </Section>
  );
}
