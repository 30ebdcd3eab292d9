import { router, useLocalSearchParams } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AuctionPane } from './auctions/AuctionPane';
import { CartButton } from './market/CartButton';
import { MarketPane } from './market/MarketPane';
import { SouvenirPane } from './souvenirs/SouvenirPane';

const PANES = [
  { value: 'marketplace', Content: MarketPane },
  { value: 'auction', Content: AuctionPane },
  { value: 'souvenir', Content: SouvenirPane },
] as const;

export function ShopScreen() {
  const { t } = useTranslation(['shop', 'common']);
  const params = useLocalSearchParams<{ pane?: string }>();
  const pane = PANES.find(({ value }) => value === params.pane) ?? PANES[0];
  return (
    <Screen
      isTab
      layout="fill"
      title={t('common:tabs.shop')}
      headerRight={
        <>
          <IconButton icon={Package} label={t('orders')} onPress={() => router.push('/orders')} />
          <CartButton />
        </>
      }
      toolbar={
        <SegmentedControl
          options={PANES.map(({ value }) => ({ value, label: t(`panes.${value}`) }))}
          value={pane.value}
          onChange={(value) => router.setParams({ pane: value })}
        />
      }
    >
      <pane.Content />
    </Screen>
  );
}
