import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { Earning, EarningsSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatDay } from '@/lib/format';
import { formatExactMoney } from '../amounts';
import type { EarningsFilter } from '../hooks/useEarnings';
import { AmountColumns } from './AmountColumns';
import { EarningsChart } from './EarningsChart';
import { Trend } from './Trend';

export function Deductions({
  grossCents,
  feeCents,
  commissionCents,
}: Pick<Earning, 'grossCents' | 'feeCents' | 'commissionCents'>) {
  const { t } = useTranslation('earnings');
  // Negating zero would print "-$0.00".
  const formatDeduction = (cents: number) => formatExactMoney(0 - cents);
  return (
    <AmountColumns
      amounts={[
        { label: t('gross'), value: formatExactMoney(grossCents) },
        { label: t('fee'), value: formatDeduction(feeCents) },
        { label: t('commission'), value: formatDeduction(commissionCents) },
      ]}
    />
  );
}

interface SummaryCardProps {
  summary: EarningsSummary;
  filter: EarningsFilter;
  onOffsetChange: (periodOffset: number) => void;
}

export function SummaryCard({
  summary,
  filter: { period, periodOffset },
  onOffsetChange,
}: SummaryCardProps) {
  const { t } = useTranslation('earnings');
  const formatBoundary = (date: string) =>
    period === 'year' ? dayjs(date).format('MMM YYYY') : formatDay(date);
  return (
    <Card>
      <HStack>
        <AppText variant="label" color="textTertiary" isFlexible>
          {`${t('net')} · ${formatBoundary(summary.firstDate)} – ${formatBoundary(summary.lastDate)}`}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('earlier')}
          onPress={() => onOffsetChange(periodOffset + 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('later')}
          isDisabled={periodOffset === 0}
          onPress={() => onOffsetChange(periodOffset - 1)}
        />
      </HStack>
      <VStack style={{ marginTop: -12 }}>
        <AppText variant="numberLarge">{formatExactMoney(summary.netCents)}</AppText>
        <Trend summary={summary} period={period} />
      </VStack>
      <EarningsChart buckets={summary.buckets} height={96} />
      <Divider />
      <Deductions {...summary} />
    </Card>
  );
}
