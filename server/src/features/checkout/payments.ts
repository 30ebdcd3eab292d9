import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { credits, purchases } from '../../db/schema/ledger.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../lib/time.js';
import { getStoreProductId } from '../ledger/price-tiers.js';
import { completePayment, getPaymentResult } from './complete-payment.js';
import {
  buildCreditFilter,
  cancelIntent,
  expireIntentJob,
  getIntent,
  lockBuyer,
} from './intents.js';
import type { PaymentResult } from './schemas.js';

const PENDING_CARD_POLL_MS = 5 * MINUTE_MS;
const PENDING_CARD_TIMEOUT_MS = 7 * DAY_MS;

/** The product and the intent come from the verified receipt, never from the client. */
export async function verifyReceipt(
  context: AppContext,
  buyerId: string,
  receipt: string,
): Promise<PaymentResult> {
  const verified = await context.adapters.storeGateway.verifyReceipt(receipt);
  if (!verified || !z.uuid().safeParse(verified.intentId).success) {
    throw new AppError(400, 'receipt_invalid', 'The store did not confirm receipt');
  }
  const intent = await getIntent(context, verified.intentId);
  if (intent.buyerId !== buyerId) {
    throw new AppError(
      409,
      'receipt_foreign',
      `storeTxId ${verified.storeTxId} belongs to another user`,
    );
  }
  if (
    intent.paymentMethod !== 'store' ||
    verified.productId !== getStoreProductId(intent.amountCents)
  ) {
    throw new AppError(
      400,
      'receipt_invalid',
      `productId ${verified.productId} does not match intent ${intent.id}`,
    );
  }
  return completePayment(context, buyerId, intent.id, {
    provider: verified.store,
    transactionId: verified.storeTxId,
  });
}

export async function confirmCardPayment(
  context: AppContext,
  buyerId: string,
  intentId: string,
): Promise<PaymentResult> {
  const { cardPaymentId } = await getIntent(context, intentId, buyerId);
  const status =
    cardPaymentId && (await context.adapters.cardGateway.getPaymentStatus(cardPaymentId));
  if (!cardPaymentId || status !== 'succeeded') {
    throw new AppError(
      402,
      'payment_not_confirmed',
      `Card payment of intent ${intentId} is ${status}`,
    );
  }
  return completePayment(context, buyerId, intentId, {
    provider: 'card',
    transactionId: cardPaymentId,
  });
}

export function payWithCredit(
  context: AppContext,
  buyerId: string,
  intentId: string,
): Promise<PaymentResult> {
  return runTransaction(context, async (context) => {
    await lockBuyer(context, buyerId);
    const intent = await getIntent(context, intentId, buyerId);
    const [previous] = await context.db
      .select()
      .from(purchases)
      .where(eq(purchases.intentId, intentId));
    if (previous) return getPaymentResult(context, previous.id);

    const oldestCredit = context.db
      .select({ id: credits.id })
      .from(credits)
      .where(buildCreditFilter(intent))
      .orderBy(credits.createdAt)
      .limit(1);
    const [credit] =
      intent.paymentMethod === 'store'
        ? await context.db
            .update(credits)
            .set({ spentAt: new Date() })
            .where(inArray(credits.id, oldestCredit))
            .returning()
        : [];
    if (!credit)
      throw new AppError(
        409,
        'credit_unavailable',
        `User ${buyerId} has no credit of amountCents ${intent.amountCents}`,
      );
    return completePayment(context, buyerId, intentId, {
      provider: 'credit',
      transactionId: credit.id,
    });
  });
}

/** Also completes a card payment that the app never reported, or that cleared late. */
export async function expireIntent(
  context: AppContext,
  { intentId }: { intentId: string },
): Promise<void> {
  const { buyerId, cardPaymentId, status, createdAt } = await getIntent(context, intentId);
  if (status === 'completed') return;

  const paymentStatus =
    cardPaymentId && (await context.adapters.cardGateway.getPaymentStatus(cardPaymentId));
  if (cardPaymentId && paymentStatus === 'succeeded') {
    await completePayment(context, buyerId, intentId, {
      provider: 'card',
      transactionId: cardPaymentId,
    });
    return;
  }
  await cancelIntent(context, buyerId, intentId);
  if (paymentStatus === 'pending' && Date.now() - createdAt.getTime() < PENDING_CARD_TIMEOUT_MS) {
    await enqueueJob(
      context,
      expireIntentJob,
      { intentId },
      { runAt: addMilliseconds(new Date(), PENDING_CARD_POLL_MS) },
    );
  }
}
