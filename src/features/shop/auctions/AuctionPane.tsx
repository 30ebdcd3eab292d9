import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionFilter } from '@/api/generated/api.schemas';
import { ChipGroup } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { AuctionCard } from './AuctionCard';
import { useAuctions } from './useAuctions';

export function AuctionPane() {
  const { t } = useTranslation(['auctions', 'shop']);
  const [filter, setFilter] = useState<AuctionFilter>('live');
  const options = Object.values(AuctionFilter).map((value) => ({
    value,
    label: t(`filters.${value}`),
  }));
  const action =
    filter === 'live'
      ? { label: t('shop:browse'), onPress: () => router.setParams({ pane: 'marketplace' }) }
      : { label: t('shop:seeAuctions'), onPress: () => setFilter('live') };
  return (
    <PagedList
      query={useAuctions({ filter })}
      skeleton={{ heights: [400, 400] }}
      header={<ChipGroup options={options} value={filter} onChange={setFilter} />}
      renderItem={(auction) => <AuctionCard auction={auction} />}
      empty={{
        icon: Gavel,
        title: t(`empty.${filter}.title`),
        message: t(`empty.${filter}.message`),
        action,
      }}
    />
  );
}
