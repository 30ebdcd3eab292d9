import { useTranslation } from 'react-i18next';
import type { MarketItem } from '@/api/generated/api.schemas';
import { StatusPill, type PillTone } from '@/components/ui/Pill';

const LOW_STOCK_COUNT = 5;

/** Renders nothing while plenty is left. */
export function StockPill({ item, tone }: { item: MarketItem; tone: PillTone }) {
  const { t } = useTranslation('marketplace');
  const count = item.availableCount;
  if (count > LOW_STOCK_COUNT) return null;
  const emptyLabel = t(item.isWithdrawn ? 'offSale' : 'soldOut');
  return <StatusPill label={count === 0 ? emptyLabel : t('left', { count })} tone={tone} />;
}
