import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listOwnAuctions } from '@/api/generated/auctions';
import { listOwnMarketItems } from '@/api/generated/marketplace';
import { usePagedQuery } from '@/api/usePagedQuery';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { shopKeys } from '../shopKeys';
import { OwnAuctionCard } from './OwnAuctionCard';
import { OwnItemCard, RestockSheet } from './OwnItemCard';

const SKELETON = { heights: [100, 100, 100] };

function OwnItems() {
  const { t } = useTranslation('marketplace');
  const query = usePagedQuery(shopKeys.studio('items'), (cursor) => listOwnMarketItems({ cursor }));
  const [restockId, setRestockId] = useState<string>();
  return (
    <>
      <PagedList
        query={query}
        skeleton={SKELETON}
        renderItem={(item) => <OwnItemCard item={item} onRestock={() => setRestockId(item.id)} />}
        empty={{
          icon: ShoppingBag,
          title: t('studio.emptyTitle'),
          message: t('studio.emptyMessage'),
        }}
      />
      <RestockSheet
        item={query.data?.find(({ id }) => id === restockId)}
        onClose={() => setRestockId(undefined)}
      />
    </>
  );
}

function OwnAuctions() {
  const { t } = useTranslation('auctions');
  return (
    <PagedList
      query={usePagedQuery(shopKeys.studio('auctions'), (cursor) => listOwnAuctions({ cursor }))}
      skeleton={SKELETON}
      renderItem={(auction) => <OwnAuctionCard auction={auction} />}
      empty={{ icon: Gavel, title: t('studio.emptyTitle'), message: t('studio.emptyMessage') }}
    />
  );
}

export function ListingsScreen() {
  const { t } = useTranslation(['shop', 'marketplace', 'auctions']);
  const [isAuctions, setIsAuctions] = useState(false);
  const options = [
    { value: false, label: t('panes.marketplace') },
    { value: true, label: t('panes.auction') },
  ];
  return (
    <Screen
      title={t('studio.title')}
      isTitleLarge
      layout="fill"
      toolbar={<SegmentedControl options={options} value={isAuctions} onChange={setIsAuctions} />}
      footer={
        <ActionBar>
          <Button
            label={t(isAuctions ? 'auctions:studio.newTitle' : 'marketplace:studio.newTitle')}
            icon={Plus}
            isFlexible
            onPress={() => router.push(isAuctions ? '/studio/shop/auction' : '/studio/shop/new')}
          />
        </ActionBar>
      }
    >
      {isAuctions ? <OwnAuctions /> : <OwnItems />}
    </Screen>
  );
}
