import { and, arrayContains, eq, inArray, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { credits, purchaseIntents, purchases, refunds } from '../../db/schema/ledger.js';
import { runTransaction } from '../../db/transaction.js';
import { reverseEarnings } from '../ledger/earnings.js';
import { publishPurchaseChange } from '../ledger/events.js';
import type { ProductKind, Purchase } from '../ledger/product-handler.js';
import {
  cancelBookingPurchase,
  closePurchase,
  REFUNDABLE_STATUSES,
  refundPurchase,
  type RefundReason,
} from '../ledger/refunds.js';
import { buildOpenIntentFilter, lockBuyer, releaseIntent } from './intents.js';
import { productHandlers } from './product-handlers.js';

const BOOKING_KINDS: ProductKind[] = ['call', 'session', 'meetup'];

type Parties = { buyerId: string; sellerId?: string } | { buyerId?: string; sellerId: string };

export function buildPartiesFilter({ buyerId, sellerId }: Parties) {
  return and(
    buyerId === undefined ? undefined : eq(purchases.buyerId, buyerId),
    sellerId === undefined ? undefined : arrayContains(purchases.sellerIds, [sellerId]),
  );
}

async function cancelPendingOrder(context: AppContext, purchaseId: string): Promise<void> {
  const [order] = await context.db
    .update(purchases)
    .set({ status: 'cancelled' })
    .where(and(eq(purchases.id, purchaseId), eq(purchases.status, 'pending_payment')))
    .returning();
  if (!order) return;
  for (const { id } of await context.db
    .select()
    .from(purchaseIntents)
    .where(buildOpenIntentFilter(order)))
    await releaseIntent(context, id);
  await productHandlers[order.productKind].expireOrder?.(context, order);
  publishPurchaseChange(context, order);
}

export async function expireOrder(
  context: AppContext,
  { purchaseId }: { purchaseId: string },
): Promise<void> {
  const [order] = await context.db.select().from(purchases).where(eq(purchases.id, purchaseId));
  if (!order) return;
  await runTransaction(context, async (context) => {
    await lockBuyer(context, order.buyerId);
    await cancelPendingOrder(context, purchaseId);
  });
}

async function cancelPaidPurchase(
  context: AppContext,
  purchase: Purchase,
  reason: RefundReason,
): Promise<void> {
  await productHandlers[purchase.productKind].revokeItem?.(context, purchase);
  if (
    reason === 'cancelled_by_buyer' &&
    BOOKING_KINDS.includes(purchase.productKind) &&
    purchase.dueAt
  ) {
    await cancelBookingPurchase(context, purchase.id, purchase.dueAt);
  } else {
    await refundPurchase(context, purchase.id, reason);
  }
}

/**
 * Cancels the unpaid and the undelivered purchases between a buyer and a seller, or all of one of
 * them. Shipped goods are left to arrive. `cancelled_by_buyer` applies the 24-hour notice.
 */
export async function cancelPurchases(
  context: AppContext,
  parties: Parties,
  reason: RefundReason,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const rows = await context.db
      .select()
      .from(purchases)
      .where(
        and(inArray(purchases.status, ['pending_payment', 'paid']), buildPartiesFilter(parties)),
      )
      .for('no key update');
    for (const purchase of rows) {
      await (purchase.status === 'paid'
        ? cancelPaidPurchase(context, purchase, reason)
        : cancelPendingOrder(context, purchase.id));
    }
  });
}

/** A store or card issuer returned the money itself: removes all that the payment bought. */
export async function revokePurchase(context: AppContext, transactionId: string): Promise<void> {
  await runTransaction(context, async (context) => {
    const [purchase] = await context.db
      .select()
      .from(purchases)
      .where(eq(purchases.transactionId, transactionId))
      .for('no key update');
    if (!purchase) return;
    if (REFUNDABLE_STATUSES.includes(purchase.status)) {
      await productHandlers[purchase.productKind].revokeItem?.(context, purchase);
      await closePurchase(context, purchase.id, 'refunded');
    }
    await reverseEarnings(context, purchase.id);
    await context.db
      .delete(credits)
      .where(and(eq(credits.sourcePurchaseId, purchase.id), isNull(credits.spentAt)));

    const completion = { method: 'money' as const, completedAt: new Date() };
    await context.db
      .insert(refunds)
      .values({
        ...completion,
        purchaseId: purchase.id,
        amountCents: purchase.amountCents,
        reason: 'provider_refund',
      })
      .onConflictDoUpdate({ target: refunds.purchaseId, set: completion });
  });
}
