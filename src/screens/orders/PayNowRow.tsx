import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import type { Purchase } from '@/api/generated/api.schemas';
import { useIsOnline } from '@/api/useIsOnline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Countdown } from '@/components/ui/Countdown';
import { HStack } from '@/components/ui/Stack';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { confirmAction } from '@/stores/dialogStore';

/** Reserves and prices the order again. A changed price is confirmed before the payment. */
export function PayNowRow({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const payment = usePurchase(
    (expectedAmountCents: number) => ({
      productKind: purchase.productKind,
      itemId: purchase.itemId,
      expectedAmountCents,
    }),
    {
      successMessage: t('paidToast'),
      onError(error) {
        if (hasErrorCode(error, 'address_required')) router.navigate(`/orders/${purchase.id}`);
        if (!hasErrorCode(error, 'price_changed')) return false;
        const amountCents = Number(error.details.amountCents);
        confirmAction(
          {
            title: t('priceChanged.title'),
            message: t('priceChanged.message', {
              previousCents: purchase.amountCents,
              amountCents,
            }),
            confirmLabel: t('priceChanged.confirm', { amountCents }),
          },
          () => payment.run(amountCents),
        );
        return true;
      },
    },
  );

  return (
    <HStack justify="space-between" wraps>
      <HStack gap={6}>
        <AppText variant="caption" color="textSecondary">
          {t('payWithin')}
        </AppText>
        {purchase.paymentDueAt !== null && (
          <Countdown deadline={purchase.paymentDueAt} color="warning" />
        )}
      </HStack>
      <Button
        label={t('payNow')}
        isCompact
        isDisabled={!isOnline}
        isLoading={payment.isPending}
        onPress={() => payment.run(purchase.amountCents)}
      />
    </HStack>
  );
}
