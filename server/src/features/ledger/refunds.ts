import { and, eq, inArray, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import {
  credits,
  entitlements,
  purchases,
  refunds,
  type REFUND_REASONS,
} from '../../db/schema/ledger.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { DAY_MS } from '../../lib/time.js';
import { notifyUsers } from '../notifications/service.js';
import { deliverPurchase, reverseEarnings } from './earnings.js';
import { ledgerNotifications, publishPurchaseChange } from './events.js';
import type { Purchase } from './product-handler.js';

export type RefundReason = (typeof REFUND_REASONS)[number];

const CANCELLATION_NOTICE_MS = DAY_MS;
export const REFUNDABLE_STATUSES: Purchase['status'][] = ['paid', 'shipped', 'delivered'];

export const executeRefundJob = defineJob('execute_refund', z.object({ refundId: z.uuid() }));

/** The App Store has no refund call for developers, so its buyers receive a credit. */
export function getRefundMethod(provider: Purchase['provider']): 'money' | 'credit' {
  return provider === 'app_store' || provider === 'credit' ? 'credit' : 'money';
}

/** Whether a fan who cancels a call, seat or meetup now is refunded. */
export function isCancellationRefundable(startAt: Date): boolean {
  return startAt.getTime() - Date.now() >= CANCELLATION_NOTICE_MS;
}

/** Ends a paid purchase and removes its entitlement. Returns `undefined` if it had ended. */
export async function closePurchase(
  context: AppContext,
  purchaseId: string,
  status: 'refunded' | 'cancelled',
): Promise<Purchase | undefined> {
  const [purchase] = await context.db
    .update(purchases)
    .set({ status })
    .where(and(eq(purchases.id, purchaseId), inArray(purchases.status, REFUNDABLE_STATUSES)))
    .returning();
  if (!purchase) return undefined;
  await context.db.delete(entitlements).where(eq(entitlements.purchaseId, purchaseId));
  if (status === 'refunded') await reverseEarnings(context, purchaseId);
  publishPurchaseChange(context, purchase);
  return purchase;
}

/**
 * Refunds a purchase at most once and notifies the buyer; the product undoes its own state.
 * `amountCents` refunds part of a card payment.
 */
export async function refundPurchase(
  context: AppContext,
  purchaseId: string,
  reason: RefundReason,
  amountCents?: number,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const purchase = await closePurchase(context, purchaseId, 'refunded');
    if (!purchase) return;

    const method = getRefundMethod(purchase.provider);
    const values = { purchaseId, reason, method, amountCents: amountCents ?? purchase.amountCents };
    const [refund] = await context.db
      .insert(refunds)
      .values({ ...values, completedAt: method === 'credit' ? new Date() : null })
      .returning();
    if (method === 'credit') {
      await context.db.insert(credits).values({
        userId: purchase.buyerId,
        amountCents: purchase.amountCents,
        sourcePurchaseId: purchaseId,
      });
    } else {
      await enqueueJob(context, executeRefundJob, {
        refundId: requireFound(refund, 'Inserted refund').id,
      });
    }
    await notifyUsers(context, [purchase.buyerId], {
      kind: ledgerNotifications[method],
      params: { amountCents: values.amountCents },
      path: `/orders/${purchaseId}`,
    });
  });
}

/** A fan cancels a booking: refunded with enough notice, and otherwise the star keeps the earning. */
export async function cancelBookingPurchase(
  context: AppContext,
  purchaseId: string,
  startAt: Date,
): Promise<void> {
  if (isCancellationRefundable(startAt))
    return refundPurchase(context, purchaseId, 'cancelled_by_buyer');
  await deliverPurchase(context, purchaseId);
  await closePurchase(context, purchaseId, 'cancelled');
}

/** Refunds every buyer of an item, such as a cancelled event. Returns the buyers' ids. */
export async function refundItemPurchases(
  context: AppContext,
  itemId: string,
  reason: RefundReason,
): Promise<string[]> {
  const rows = await context.db
    .select()
    .from(purchases)
    .where(and(eq(purchases.itemId, itemId), inArray(purchases.status, REFUNDABLE_STATUSES)));
  for (const { id } of rows) await refundPurchase(context, id, reason);
  return rows.map(({ buyerId }) => buyerId);
}

/** The gateways are idempotent, so a retry after a crash returns no money twice. */
export async function executeRefund(
  context: AppContext,
  { refundId }: { refundId: string },
): Promise<void> {
  const isOpenRefund = and(eq(refunds.id, refundId), isNull(refunds.completedAt));
  const [row] = await context.db
    .select()
    .from(refunds)
    .innerJoin(purchases, eq(purchases.id, refunds.purchaseId))
    .where(isOpenRefund);
  if (!row) return;

  const transactionId = requireFound(
    row.purchases.transactionId,
    `transactionId of refund ${refundId}`,
  );
  if (row.purchases.provider === 'card') {
    await context.adapters.cardGateway.refundPayment({
      refundId,
      paymentId: transactionId,
      amountCents: row.refunds.amountCents,
    });
  } else {
    await context.adapters.storeGateway.refundTransaction(transactionId);
  }
  await context.db.update(refunds).set({ completedAt: new Date() }).where(isOpenRefund);
  publishPurchaseChange(context, row.purchases);
}
