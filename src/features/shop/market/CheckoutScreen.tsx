import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CartQuote } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { IconText } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { showToast } from '@/lib/toast';
import { AddressRow } from '../addresses/AddressRow';
import { useAddressChoice } from '../addresses/useAddresses';
import { PayButton } from '../components/PayButton';
import { PriceBreakdown } from '../components/PriceBreakdown';
import { shopKeys } from '../shopKeys';
import { CartLineRow } from './CartLineRow';
import { closeCartOrder, countUnits, saveCartOrder, type CartLine } from './cartStore';
import { useCartLines, useCartQuote } from './useCart';

function useCartPayment(totalCents: number) {
  const { t } = useTranslation('marketplace');
  const queryClient = useQueryClient();
  return usePurchase(
    async (addressId: string) => ({
      productKind: 'market',
      itemId: await saveCartOrder(addressId),
      expectedAmountCents: totalCents,
    }),
    {
      successMessage: t('cart.paid'),
      onGranted({ purchaseId }) {
        router.replace(`/orders/${purchaseId}`);
        closeCartOrder({ isPaid: true });
      },
      // A refusal means that the quote on screen is out of date.
      onError: () => void queryClient.invalidateQueries({ queryKey: shopKeys.all }),
    },
  );
}

function CheckoutForm({ lines, quote }: { lines: CartLine[]; quote: CartQuote }) {
  const { t } = useTranslation(['marketplace', 'shop', 'addresses']);
  const addressChoice = useAddressChoice();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rows = lines.map((line) => ({
    line,
    item: quote.items.find(({ id }) => id === line.itemId),
  }));
  const isAvailable = rows.every(({ line, item }) => item && item.availableCount >= line.quantity);
  const itemCents = rows.reduce(
    (sum, { line, item }) => sum + line.quantity * (item?.priceCents ?? 0),
    0,
  );
  const totalCents = itemCents + quote.deliveryFeeCents;
  const payment = useCartPayment(totalCents);

  function submitOrder() {
    setIsSubmitted(true);
    if (addressChoice.addressId) payment.run(addressChoice.addressId);
    else showToast({ message: t('addresses:errors.address_required'), tone: 'danger' });
  }

  return (
    <Screen
      title={t('cart.title')}
      gap={12}
      footer={
        <ActionBar>
          {isAvailable ? (
            <PayButton
              amountCents={totalCents}
              isLoading={payment.isPending}
              onPress={submitOrder}
            />
          ) : (
            <Button label={t('cart.needsChanges')} isFlexible isDisabled onPress={submitOrder} />
          )}
        </ActionBar>
      }
    >
      <Card style={styles.lines}>
        {rows.map(({ line, item }, index) => (
          <VStack key={line.itemId} gap={12}>
            {index > 0 && <Divider />}
            <CartLineRow line={line} item={item} />
          </VStack>
        ))}
      </Card>
      <ListGroup>
        <AddressRow
          {...addressChoice}
          prompt={t('addresses:deliveryPrompt')}
          isMissing={isSubmitted}
        />
        <ListRow icon={Truck} title={t('promise.delivery')} subtitle={t('promise.cancellation')} />
        <ListRow icon={CreditCard} title={t('shop:card')} subtitle={t('shop:cardHint')} />
      </ListGroup>
      {isAvailable && (
        <PriceBreakdown
          rows={[
            { label: t('shop:itemCount', { count: countUnits(lines) }), amountCents: itemCents },
            { label: t('shop:delivery'), amountCents: quote.deliveryFeeCents },
          ]}
        />
      )}
      <RefundTerms paymentMethod="card" />
      <IconText icon={PenLine} tone="warning" text={t('promise.verified')} />
    </Screen>
  );
}

function QuotedCheckout({ lines }: { lines: CartLine[] }) {
  const { t } = useTranslation('marketplace');
  return (
    <QueryScreen
      query={useCartQuote(lines)}
      title={t('cart.title')}
      skeleton={{ heights: [190, 190, 120] }}
    >
      {(quote) => <CheckoutForm lines={lines} quote={quote} />}
    </QueryScreen>
  );
}

export function CheckoutScreen() {
  const { t } = useTranslation(['marketplace', 'shop']);
  const lines = useCartLines();
  if (lines.length > 0) return <QuotedCheckout lines={lines} />;
  return (
    <Screen title={t('cart.title')}>
      <VStack isFlexible justify="center">
        <EmptyState
          icon={ShoppingCart}
          title={t('cart.emptyTitle')}
          message={t('cart.emptyMessage')}
          action={{ label: t('shop:browse'), onPress: () => router.dismissTo('/shop') }}
        />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({ lines: { padding: 12 } });
