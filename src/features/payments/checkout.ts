import { hasErrorCode } from '@/api/ApiError';
import type {
  PaymentResult,
  PurchaseIntent,
  PurchaseIntentInput,
} from '@/api/generated/api.schemas';
import {
  cancelPurchaseIntent,
  confirmCardPayment,
  createPurchaseIntent,
  payWithCredit,
  verifyReceipt,
} from '@/api/generated/checkout';
import { i18n } from '@/i18n';
import type { Billing, Services, StoreTransaction } from '@/services/types';
import { requestConfirmation } from '@/stores/dialogStore';

/** `unconfirmed`: the buyer was charged and the server could not be told yet. */
export type CheckoutResult =
  PaymentResult | { status: 'cancelled' | 'failed' | 'pending' | 'unavailable' | 'unconfirmed' };

/** The store keeps offering a transaction until it is finished, so that happens last. */
export async function submitTransaction(
  billing: Billing,
  { receipt, storeTxId }: StoreTransaction,
): Promise<PaymentResult> {
  const result = await verifyReceipt({ receipt });
  await billing.finishTransaction(storeTxId);
  return result;
}

/** Submits every unfinished transaction. Returns how many the server accepted. */
export async function restorePurchases(billing: Billing): Promise<number> {
  let restoredCount = 0;
  for (const transaction of await billing.restore()) {
    try {
      await submitTransaction(billing, transaction);
      restoredCount += 1;
    } catch (error) {
      // Such a transaction can belong to another account on this device, and waits for it.
      if (!hasErrorCode(error, 'receipt_foreign', 'receipt_invalid', 'not_found')) throw error;
    }
  }
  return restoredCount;
}

async function reportPayment(confirmation: Promise<PaymentResult>): Promise<CheckoutResult> {
  try {
    return await confirmation;
  } catch (error) {
    if (hasErrorCode(error, 'network_error', 'internal_error')) return { status: 'unconfirmed' };
    throw error;
  }
}

function offerCredit({ amountCents }: PurchaseIntent): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('payments:credit.title'),
    message: i18n.t('payments:credit.message', { amountCents }),
    confirmLabel: i18n.t('payments:credit.confirm', { amountCents }),
    cancelLabel: i18n.t('payments:credit.decline'),
  });
}

async function payIntent(
  { billing, cardPayments }: Services,
  intent: PurchaseIntent,
): Promise<CheckoutResult> {
  if (intent.productId !== null) {
    if (intent.hasCredit && (await offerCredit(intent))) return payWithCredit(intent.id);
    const result = await billing.purchase(intent.productId, intent.id);
    return result.status === 'purchased'
      ? reportPayment(submitTransaction(billing, result))
      : result;
  }
  const result = await cardPayments.pay({
    clientSecret: intent.cardClientSecret ?? '',
    amountCents: intent.amountCents,
  });
  return result.status === 'paid' ? reportPayment(confirmCardPayment(intent.id)) : result;
}

export async function checkOut(
  services: Services,
  item: PurchaseIntentInput,
): Promise<CheckoutResult> {
  const intent = await createPurchaseIntent(item);
  const result = await payIntent(services, intent);
  if (
    result.status === 'cancelled' ||
    result.status === 'failed' ||
    result.status === 'unavailable'
  ) {
    // If this request is lost, the reservation expires by itself.
    await cancelPurchaseIntent(intent.id).catch(() => undefined);
  }
  return result;
}
