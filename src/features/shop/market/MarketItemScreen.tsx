import { router, useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import type { MarketItem } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PricePill } from '@/components/ui/Pill';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { VisibilityPill } from '@/components/VisibilityPill';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { formatMoney } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { useAccount } from '@/stores/authStore';
import { ListingActions } from '../components/ListingActions';
import { StarLink } from '../components/StarLine';
import { CartButton } from './CartButton';
import { addCartLine, MAX_LINE_COUNT, MAX_QUANTITY, setCartQuantity } from './cartStore';
import { StockPill } from './StockPill';
import { useCartLines } from './useCart';
import { useMarketItem } from './useMarket';

function CartBar({ item }: { item: MarketItem }) {
  const { t } = useTranslation('marketplace');
  const lines = useCartLines();
  const line = lines.find(({ itemId }) => itemId === item.id);

  function addToCart() {
    if (lines.length >= MAX_LINE_COUNT) {
      return showToast({ message: t('cart.full', { maxCount: MAX_LINE_COUNT }), tone: 'warning' });
    }
    playHaptic('selection');
    addCartLine(item, 1);
  }

  if (line) {
    return (
      <ActionBar>
        <Stepper
          label={t('quantity')}
          value={line.quantity}
          minimum={0}
          maximum={Math.min(MAX_QUANTITY, item.availableCount)}
          onChange={(quantity) => setCartQuantity(item.id, quantity)}
        />
        <Button label={t('checkOut')} isFlexible onPress={() => router.push('/cart')} />
      </ActionBar>
    );
  }
  const unavailableLabel = t(item.isWithdrawn ? 'offSale' : 'soldOut');
  return (
    <ActionBar summary={{ value: formatMoney(item.priceCents), caption: t('plusDelivery') }}>
      <Button
        label={item.availableCount > 0 ? t('addToCart') : unavailableLabel}
        icon={ShoppingCart}
        isFlexible
        isDisabled={item.availableCount === 0}
        onPress={addToCart}
      />
    </ActionBar>
  );
}

function ItemDetails({ item, onRefresh }: { item: MarketItem; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation('marketplace');
  const isSeller = useAccount().id === item.star.id;
  const sellerBar = (
    <ActionBar>
      <Button
        label={t('studio.editTitle')}
        icon={Pencil}
        variant="secondary"
        isFlexible
        onPress={() => router.push(`/studio/shop/new?itemId=${item.id}`)}
      />
    </ActionBar>
  );
  return (
    <Screen
      onRefresh={onRefresh}
      headerRight={
        <>
          <ListingActions listing={item} targetType="market_item" path={`/market/${item.id}`} />
          {!isSeller && <CartButton />}
        </>
      }
      footer={isSeller ? sellerBar : <CartBar item={item} />}
    >
      <MediaGallery assets={item.media} />
      <VStack gap={6}>
        <HStack gap={12} align="flex-start">
          <AppText role="heading" variant="title1" isFlexible>
            {item.title}
          </AppText>
          <PricePill label={formatMoney(item.priceCents)} />
        </HStack>
        <HStack wraps justify="space-between">
          <StarLink star={item.star}>{t('signedBy', { name: item.star.displayName })}</StarLink>
          <VisibilityPill visibility={item.visibility} />
          <StockPill item={item} tone="warning" />
        </HStack>
      </VStack>
      {item.description !== '' && <AppText color="textSecondary">{item.description}</AppText>}
      <ListGroup>
        <ListRow
          icon={PenLine}
          tone="warning"
          title={t('promise.signed')}
          subtitle={t('promise.verified')}
        />
        <ListRow icon={Truck} title={t('promise.delivery')} subtitle={t('promise.cancellation')} />
      </ListGroup>
    </Screen>
  );
}

export function MarketItemScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const query = useMarketItem(itemId);
  return (
    <QueryScreen query={query}>
      {(item) => <ItemDetails item={item} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
