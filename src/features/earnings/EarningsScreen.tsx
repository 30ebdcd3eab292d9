import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EarningsPeriod, type Earning, type EarningsSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile, ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatDay, formatTime } from '@/lib/format';
import { formatExactMoney, formatWholeMoney } from './amounts';
import { Deductions, SummaryCard } from './components/SummaryCard';
import {
  useBalance,
  useEarningLines,
  useEarningsExport,
  useEarningsSummary,
  type EarningsFilter,
} from './hooks/useEarnings';
import { SOURCE_ICONS } from './sourceIcons';

function EarningCard({ earning }: { earning: Earning }) {
  const { t } = useTranslation('earnings');
  const { source, title, createdAt, reversedAt } = earning;
  return (
    <Card>
      <HStack gap={12}>
        <IconTile icon={SOURCE_ICONS[source]} />
        <VStack isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {[t(`sale.${source}`), title].filter(Boolean).join(source === 'qa' ? ' ' : ' · ')}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {`${formatDay(createdAt)}, ${formatTime(createdAt)}`}
          </AppText>
        </VStack>
        <VStack gap={2} align="flex-end">
          <AppText
            variant="number"
            color={reversedAt ? 'textTertiary' : 'success'}
            style={reversedAt !== null && styles.reversed}
          >
            {formatExactMoney(earning.netCents)}
          </AppText>
          {reversedAt && <StatusPill label={t('refunded')} tone="danger" />}
        </VStack>
      </HStack>
      <Deductions {...earning} />
    </Card>
  );
}

function BalanceRow() {
  const { t } = useTranslation('earnings');
  const { data: balance } = useBalance();
  return (
    <ListGroup>
      <ListRow
        icon={Landmark}
        tone="warning"
        title={t('payouts.title')}
        subtitle={balance && t('payouts.balanceLine', { amountCents: balance.balanceCents })}
        onPress={() => router.push('/studio/earnings/payouts')}
      />
    </ListGroup>
  );
}

interface EarningsListProps {
  summary: EarningsSummary;
  filter: EarningsFilter;
  onFilterChange: (filter: EarningsFilter) => void;
}

function EarningsList({ summary, filter, onFilterChange }: EarningsListProps) {
  const { t } = useTranslation(['earnings', 'common']);
  const lines = useEarningLines(filter);
  const csvExport = useEarningsExport(filter);
  const sourceOptions = summary.sources.map(({ source, netCents }) => ({
    value: source,
    icon: SOURCE_ICONS[source],
    label: `${t(`sources.${source}`)} ${formatWholeMoney(netCents)}`,
  }));

  const header = (
    <>
      <SummaryCard
        summary={summary}
        filter={filter}
        onOffsetChange={(periodOffset) => onFilterChange({ period: filter.period, periodOffset })}
      />
      <BalanceRow />
      {sourceOptions.length > 0 && (
        <Section title={t('bySource')}>
          <ChipGroup
            options={[{ value: undefined, label: t('common:all') }, ...sourceOptions]}
            value={filter.source}
            onChange={(source) => onFilterChange({ ...filter, source })}
          />
        </Section>
      )}
    </>
  );

  return (
    <Screen
      layout="fill"
      eyebrow={t('common:studio')}
      title={t('title')}
      glow="warning"
      headerRight={
        <IconButton
          icon={Download}
          label={t('export')}
          isDisabled={!lines.data?.length || csvExport.isPending}
          onPress={() => csvExport.run(`footlight-${summary.firstDate}-${summary.lastDate}.csv`)}
        />
      }
      toolbar={
        <SegmentedControl
          options={Object.values(EarningsPeriod).map((value) => ({
            value,
            label: t(`periods.${value}.name`),
          }))}
          value={filter.period}
          onChange={(period) => onFilterChange({ period, periodOffset: 0 })}
        />
      }
    >
      <PagedList
        query={lines}
        header={header}
        gap={8}
        skeleton={{ heights: [120, 120] }}
        renderItem={(earning) => <EarningCard earning={earning} />}
        empty={{ icon: ChartColumn, title: t('empty'), message: t('emptyMessage') }}
      />
    </Screen>
  );
}

export function EarningsScreen() {
  const { t } = useTranslation('earnings');
  const [filter, setFilter] = useState<EarningsFilter>({ period: 'week', periodOffset: 0 });
  return (
    <QueryScreen query={useEarningsSummary(filter)} title={t('title')}>
      {(summary) => <EarningsList summary={summary} filter={filter} onFilterChange={setFilter} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ reversed: { textDecorationLine: 'line-through' } });
