import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorMessage } from '@/api/errorMessage';
import type { MarketItem } from '@/api/generated/api.schemas';
import { setMarketItemStock, setMarketItemWithdrawn } from '@/api/generated/marketplace';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { StatusPill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { VisibilityPill } from '@/components/VisibilityPill';
import { colors, sizes } from '@/constants/theme';
import { showActionMenu } from '@/stores/dialogStore';
import { ProductRow } from '../components/ProductRow';
import { StockPill } from '../market/StockPill';
import { shopKeys } from '../shopKeys';
import { createStockSchema } from './listingForm';

function RestockForm({ item, onDone }: { item: MarketItem; onDone: () => void }) {
  const { t } = useTranslation(['marketplace', 'common']);
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(z.object({ stock: createStockSchema() })),
    defaultValues: { stock: String(item.stock) },
  });
  const submission = useAction(
    (stock: number) => setMarketItemStock(item.id, { stock, expectedStock: item.stock }),
    {
      invalidates: [shopKeys.all],
      onSuccess: onDone,
      onError(error) {
        form.setError('stock', { message: getErrorMessage(error) });
        void queryClient.invalidateQueries({ queryKey: shopKeys.all });
        return true;
      },
    },
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="stock"
        label={t('studio.stock')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Button
        label={t('common:save')}
        isLoading={submission.isPending}
        onPress={() => void form.handleSubmit(({ stock }) => submission.run(stock))()}
      />
    </>
  );
}

export function OwnItemCard({ item, onRestock }: { item: MarketItem; onRestock: () => void }) {
  const { t } = useTranslation(['marketplace', 'shop', 'common']);
  const withdrawal = useAction(
    (isWithdrawn: boolean) => setMarketItemWithdrawn(item.id, { isWithdrawn }),
    {
      invalidates: [shopKeys.all],
      successMessage: t('common:saved'),
    },
  );
  const openMenu = () =>
    showActionMenu(
      [
        {
          label: t('shop:studio.view'),
          icon: ShoppingBag,
          onPress: () => router.push(`/market/${item.id}`),
        },
        {
          label: t('common:edit'),
          icon: Pencil,
          onPress: () => router.push(`/studio/shop/new?itemId=${item.id}`),
        },
        { label: t('studio.restock'), icon: PackagePlus, onPress: onRestock },
        {
          label: t(item.isWithdrawn ? 'studio.relist' : 'studio.withdraw'),
          icon: item.isWithdrawn ? RotateCw : EyeOff,
          isDestructive: !item.isWithdrawn,
          onPress: () => withdrawal.run(!item.isWithdrawn),
        },
      ],
      item.title,
    );
  const isOnSale = item.visibility === 'visible' && item.availableCount > 0;
  return (
    <Card onPress={openMenu}>
      <ProductRow
        imageUrl={item.media[0]?.smallUrl}
        title={item.title}
        subtitle={t('studio.summary', { priceCents: item.priceCents, stock: item.stock })}
        trailing={<Ellipsis size={sizes.icon} color={colors.textTertiary} />}
      >
        <VisibilityPill visibility={item.visibility} />
        {isOnSale && <StatusPill label={t('studio.onSale')} tone="success" />}
        {item.availableCount === 0 && <StockPill item={item} tone="neutral" />}
      </ProductRow>
    </Card>
  );
}

export function RestockSheet({
  item,
  onClose,
}: {
  item: MarketItem | undefined;
  onClose: () => void;
}) {
  const { t } = useTranslation('marketplace');
  return (
    <Sheet
      isOpen={item !== undefined}
      onClose={onClose}
      title={t('studio.restock')}
      subtitle={item?.title}
    >
      {item && <RestockForm item={item} onDone={onClose} />}
    </Sheet>
  );
}
