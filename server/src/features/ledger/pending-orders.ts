import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { purchases } from '../../db/schema/ledger.js';
import { requireFound } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { publishPurchaseChange } from './events.js';
import type { ProductKind, ProductQuote, Purchase } from './product-handler.js';

/** Handled by `checkout`, which calls the product's `expireOrder`. */
export const expireOrderJob = defineJob('expire_order', z.object({ purchaseId: z.uuid() }));

interface OrderKey {
  buyerId: string;
  itemId: string;
}

export function buildPendingOrderFilter({ buyerId, itemId }: OrderKey) {
  return and(
    eq(purchases.buyerId, buyerId),
    eq(purchases.itemId, itemId),
    eq(purchases.status, 'pending_payment'),
  );
}

/**
 * Creates or reprices the `pending_payment` purchase of a card-paid item; repricing keeps its
 * deadline. Checkout calls it for each intent, and an auction when it has a winner.
 */
export async function savePendingOrder(
  context: AppContext,
  key: OrderKey & { productKind: ProductKind },
  quote: ProductQuote,
): Promise<Purchase> {
  const { sellerIds, title, path, amountCents, imageMediaId, dueAt } = quote;
  const item = { sellerIds, title, path, amountCents, imageMediaId, dueAt };
  const paymentDueAt = quote.paymentDueAt ?? addMilliseconds(new Date(), DAY_MS);
  const [row] = await context.db
    .insert(purchases)
    .values({ ...key, ...item, paymentDueAt, provider: 'card', status: 'pending_payment' })
    .onConflictDoUpdate({
      target: [purchases.itemId, purchases.buyerId],
      targetWhere: sql`${purchases.status} = 'pending_payment'`,
      set: item,
    })
    .returning();
  const purchase = requireFound(row, 'Upserted purchase');
  await enqueueJob(
    context,
    expireOrderJob,
    { purchaseId: purchase.id },
    { runAt: purchase.paymentDueAt ?? paymentDueAt, key: purchase.id },
  );
  publishPurchaseChange(context, purchase);
  return purchase;
}
