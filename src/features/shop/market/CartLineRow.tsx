import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MarketItem } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { IconText } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/format';
import { ProductRow } from '../components/ProductRow';
import { MAX_QUANTITY, setCartQuantity, type CartLine } from './cartStore';

interface CartLineRowProps {
  line: CartLine;
  /** Absent when the item is no longer on sale. */
  item: MarketItem | undefined;
}

function LineNotice({ line, item }: CartLineRowProps) {
  const { t } = useTranslation('marketplace');
  if (!item || item.availableCount < line.quantity) {
    const count = item?.availableCount ?? 0;
    const emptyMessage = t(item ? 'cart.soldOut' : 'cart.offSale');
    return (
      <IconText
        icon={CircleAlert}
        tone="danger"
        text={count > 0 ? t('cart.onlyLeft', { count }) : emptyMessage}
      />
    );
  }
  if (item.priceCents === line.priceCents) return null;
  const prices = { previousCents: line.priceCents, priceCents: item.priceCents };
  return <IconText icon={Tag} tone="warning" text={t('cart.priceChanged', prices)} />;
}

export function CartLineRow({ line, item }: CartLineRowProps) {
  const { t } = useTranslation('marketplace');
  const [isOpen, setIsOpen] = useState(false);
  const maximum = Math.min(MAX_QUANTITY, item?.availableCount ?? 0);
  const quantityOptions = Array.from({ length: maximum }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));

  function selectQuantity(quantity: number) {
    setIsOpen(false);
    setCartQuantity(line.itemId, quantity);
  }

  return (
    <VStack gap={10}>
      <ProductRow
        imageUrl={item?.media[0]?.smallUrl ?? line.imageUrl}
        title={item?.title ?? line.title}
        subtitle={item ? t('signedBy', { name: item.star.displayName }) : t('offSale')}
        trailing={
          item &&
          maximum > 0 && (
            <AppText variant="number">
              {formatMoney(item.priceCents * line.quantity, { showsCents: true })}
            </AppText>
          )
        }
      >
        {maximum === 0 ? (
          <TextLink label={t('cart.remove')} color="danger" onPress={() => selectQuantity(0)} />
        ) : (
          <Touchable onPress={() => setIsOpen(true)} style={styles.quantity}>
            <AppText variant="caption" color="textSecondary">
              {t('cart.quantity', { quantity: line.quantity })}
            </AppText>
            <ChevronDown size={14} color={colors.textSecondary} />
          </Touchable>
        )}
      </ProductRow>
      <LineNotice line={line} item={item} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('cart.howMany')}
        subtitle={line.title}
      >
        <ChipGroup
          wraps
          options={quantityOptions}
          value={line.quantity}
          onChange={selectQuantity}
        />
        <Button
          label={t('cart.remove')}
          icon={Trash2}
          variant="danger"
          onPress={() => selectQuantity(0)}
        />
      </Sheet>
    </VStack>
  );
}

const styles = StyleSheet.create({
  quantity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 13,
    paddingRight: 16,
    marginVertical: -13,
  },
});
