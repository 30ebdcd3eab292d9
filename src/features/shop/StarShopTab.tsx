import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Star } from '@/api/generated/api.schemas';
import { PagedSection } from '@/components/ui/PagedList';
import { VStack } from '@/components/ui/Stack';
import { getFirstName } from '@/lib/format';
import { AuctionCard } from './auctions/AuctionCard';
import { useAuctions } from './auctions/useAuctions';
import { MarketItemCard } from './market/MarketItemCard';
import { useMarketItems } from './market/useMarket';
import { SignerCard } from './souvenirs/SignerCard';
import { useSigningTerms } from './souvenirs/useSouvenirs';

export function StarShopTab({ star }: { star: Star }) {
  const { t } = useTranslation('shop');
  const items = useMarketItems({ starId: star.id });
  const auctions = useAuctions({ filter: 'live', starId: star.id });
  const terms = useSigningTerms(star.id).data;
  const hasAuctions = !!auctions.data?.length;
  const empty = {
    icon: ShoppingBag,
    title: t('starTab.emptyTitle'),
    message: t('starTab.emptyMessage', { name: getFirstName(star.displayName) }),
    action: { label: t('browse'), onPress: () => router.navigate('/shop') },
  };
  return (
    <VStack gap={12}>
      <PagedSection
        query={items}
        columnCount={2}
        renderItem={(item) => <MarketItemCard item={item} />}
        empty={hasAuctions || terms?.isAccepting ? <View /> : empty}
      />
      {hasAuctions && (
        <PagedSection
          query={auctions}
          renderItem={(auction) => <AuctionCard auction={auction} />}
          empty={<View />}
        />
      )}
      {terms?.isAccepting && <SignerCard terms={terms} />}
    </VStack>
  );
}
