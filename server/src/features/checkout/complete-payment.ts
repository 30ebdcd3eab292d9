import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { entitlements, purchaseIntents, purchases, refunds } from '../../db/schema/ledger.js';
import type { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { publishPurchaseChange } from '../ledger/events.js';
import { buildPendingOrderFilter } from '../ledger/pending-orders.js';
import type { Purchase, PurchaseIntent } from '../ledger/product-handler.js';
import { refundPurchase } from '../ledger/refunds.js';
import {
  buildOpenIntentFilter,
  getIntent,
  lockBuyer,
  quoteItem,
  releaseIntent,
} from './intents.js';
import { productHandlers } from './product-handlers.js';
import type { PaymentResult } from './schemas.js';

export interface ConfirmedPayment {
  provider: Purchase['provider'];
  transactionId: string;
}

export async function getPaymentResult(
  context: AppContext,
  purchaseId: string,
): Promise<PaymentResult> {
  const [refund] = await context.db
    .select()
    .from(refunds)
    .where(eq(refunds.purchaseId, purchaseId));
  if (refund)
    return {
      status: refund.method === 'credit' ? 'credited' : 'refunded',
      purchaseId,
      entitlement: null,
    };
  const [entitlement] = await context.db
    .select()
    .from(entitlements)
    .where(eq(entitlements.purchaseId, purchaseId));
  return { status: 'granted', purchaseId, entitlement: entitlement ?? null };
}

/** Runs `step` in a savepoint. A product's refusal undoes it and returns `false`. */
async function attemptStep(
  context: AppContext,
  step: (context: AppContext) => Promise<unknown>,
): Promise<boolean> {
  try {
    await runTransaction(context, step);
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

/**
 * Reserves the item afresh. The buyer's open intents for it are released first, so that every
 * rule is evaluated as of now, whether the paid intent is still open or has expired.
 */
async function secureItem(
  context: AppContext,
  buyer: typeof users.$inferSelect,
  intent: PurchaseIntent,
): Promise<boolean> {
  const itemIntents = await context.db
    .select()
    .from(purchaseIntents)
    .where(buildOpenIntentFilter(intent));
  for (const { id } of itemIntents) await releaseIntent(context, id);
  return attemptStep(context, async (context) => {
    // An open reservation keeps its price; an expired one is honored only at the present price.
    const expectedAmountCents = intent.status === 'open' ? undefined : intent.amountCents;
    await quoteItem(context, buyer, {
      productKind: intent.productKind,
      itemId: intent.itemId,
      expectedAmountCents,
    });
    await productHandlers[intent.productKind].reserveItem?.(context, intent);
  });
}

async function savePaidPurchase(
  context: AppContext,
  intent: PurchaseIntent,
  payment: ConfirmedPayment,
  isGranted: boolean,
): Promise<Purchase> {
  const { buyerId, sellerIds, productKind, itemId, title, imageMediaId, path, amountCents, dueAt } =
    intent;
  const values = {
    ...payment,
    intentId: intent.id,
    amountCents,
    status: 'paid' as const,
    paidAt: new Date(),
    paymentDueAt: null,
  };
  // A refunded payment gets its own row, so that the unpaid order can still be paid.
  const [order] = isGranted
    ? await context.db
        .update(purchases)
        .set(values)
        .where(buildPendingOrderFilter(intent))
        .returning()
    : [];
  if (order) return order;
  const [purchase] = await context.db
    .insert(purchases)
    .values({
      ...values,
      buyerId,
      sellerIds,
      productKind,
      itemId,
      title,
      imageMediaId,
      path,
      dueAt,
    })
    .returning();
  return requireFound(purchase, 'Inserted purchase');
}

/** Grants the item for a confirmed payment, or refunds it. Repeating it changes nothing. */
export function completePayment(
  context: AppContext,
  buyerId: string,
  intentId: string,
  payment: ConfirmedPayment,
): Promise<PaymentResult> {
  return runTransaction(context, async (context) => {
    const buyer = await lockBuyer(context, buyerId);
    const [previous] = await context.db
      .select()
      .from(purchases)
      .where(eq(purchases.transactionId, payment.transactionId));
    if (previous) return getPaymentResult(context, previous.id);

    const intent = await getIntent(context, intentId, buyerId);
    const isGranted = intent.status !== 'completed' && (await secureItem(context, buyer, intent));
    await context.db
      .update(purchaseIntents)
      .set({ status: 'completed' })
      .where(eq(purchaseIntents.id, intentId));
    const purchase = await savePaidPurchase(context, intent, payment, isGranted);
    if (!isGranted) {
      await refundPurchase(context, purchase.id, 'unavailable');
      return getPaymentResult(context, purchase.id);
    }

    if (intent.paymentMethod === 'store') {
      await context.db.insert(entitlements).values({
        purchaseId: purchase.id,
        userId: buyerId,
        kind: intent.productKind,
        refId: intent.itemId,
        storeTxId: payment.transactionId,
      });
    }
    await productHandlers[intent.productKind].fulfillPurchase(context, purchase);
    publishPurchaseChange(context, purchase);
    return getPaymentResult(context, purchase.id);
  });
}
