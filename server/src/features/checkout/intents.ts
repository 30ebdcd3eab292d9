import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { credits, purchaseIntents } from '../../db/schema/ledger.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../lib/time.js';
import { savePendingOrder } from '../ledger/pending-orders.js';
import { getStoreProductId } from '../ledger/price-tiers.js';
import type { ProductQuote, PurchaseIntent } from '../ledger/product-handler.js';
import { isUserActive } from '../users/session-user.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { productHandlers } from './product-handlers.js';
import type { IntentInput, intentSchema } from './schemas.js';

const RESERVATION_MS = 10 * MINUTE_MS;
const MAX_OPEN_INTENTS = 3;
/** How long one buyer can keep one item reserved within `RENEWAL_WINDOW_MS`. */
const MAX_RESERVED_MS = 2 * RESERVATION_MS;
const RENEWAL_WINDOW_MS = 2 * HOUR_MS;

export const expireIntentJob = defineJob(
  'expire_purchase_intent',
  z.object({ intentId: z.uuid() }),
);

/** Serializes the checkout steps of one buyer. Taken before any other lock. */
export async function lockBuyer(context: AppContext, buyerId: string) {
  const [buyer] = await context.db
    .select()
    .from(users)
    .where(eq(users.id, buyerId))
    .for('no key update');
  return requireFound(buyer, `User ${buyerId}`);
}

export async function getIntent(
  context: AppContext,
  intentId: string,
  buyerId?: string,
): Promise<PurchaseIntent> {
  const isBuyer = buyerId === undefined ? undefined : eq(purchaseIntents.buyerId, buyerId);
  const [intent] = await context.db
    .select()
    .from(purchaseIntents)
    .where(and(eq(purchaseIntents.id, intentId), isBuyer));
  return requireFound(intent, `Purchase intent ${intentId}`);
}

export function buildOpenIntentFilter({ buyerId, itemId }: { buyerId: string; itemId: string }) {
  return and(
    eq(purchaseIntents.buyerId, buyerId),
    eq(purchaseIntents.itemId, itemId),
    eq(purchaseIntents.status, 'open'),
  );
}

/** The product's quote, after the rules that hold for every product. */
export async function quoteItem(
  context: AppContext,
  buyer: typeof users.$inferSelect,
  item: IntentInput,
): Promise<ProductQuote> {
  if (!isUserActive(buyer))
    throw new AppError(403, 'account_suspended', `User ${buyer.id} cannot buy`);
  const quote = await productHandlers[item.productKind].getPrice(context, buyer, item.itemId);
  if (quote.sellerIds.includes(buyer.id))
    throw new AppError(403, 'own_item', `User ${buyer.id} sells item ${item.itemId}`);

  const isSelling = and(
    inArray(users.id, quote.sellerIds),
    eq(users.accountStatus, 'active'),
    buildAuthorFilter(buyer.id, users.id),
  );
  if ((await context.db.$count(users, isSelling)) !== quote.sellerIds.length) {
    throw new AppError(
      409,
      'item_unavailable',
      `A seller of item ${item.itemId} does not sell to user ${buyer.id}`,
    );
  }
  if (item.expectedAmountCents !== undefined && item.expectedAmountCents !== quote.amountCents) {
    throw new AppError(
      409,
      'price_changed',
      `amountCents ${quote.amountCents} differs from expectedAmountCents ${item.expectedAmountCents}`,
      {
        amountCents: quote.amountCents,
      },
    );
  }
  return quote;
}

/** Ends an open intent's reservation. `expiresAt` becomes the time at which it ended. */
export async function releaseIntent(context: AppContext, intentId: string): Promise<void> {
  const [intent] = await context.db
    .update(purchaseIntents)
    .set({ status: 'released', expiresAt: sql`least(${purchaseIntents.expiresAt}, ${new Date()})` })
    .where(and(eq(purchaseIntents.id, intentId), eq(purchaseIntents.status, 'open')))
    .returning();
  if (intent) await productHandlers[intent.productKind].releaseItem?.(context, intent);
}

async function assertIntentLimits(
  context: AppContext,
  buyerId: string,
  item: IntentInput,
): Promise<void> {
  const now = new Date();
  const intents = await context.db
    .select()
    .from(purchaseIntents)
    .where(
      and(
        eq(purchaseIntents.buyerId, buyerId),
        gt(purchaseIntents.createdAt, addMilliseconds(now, -RENEWAL_WINDOW_MS)),
      ),
    );
  if (
    intents.filter((intent) => intent.status === 'open' && intent.expiresAt > now).length >=
    MAX_OPEN_INTENTS
  ) {
    throw new AppError(
      429,
      'too_many_intents',
      `User ${buyerId} has ${MAX_OPEN_INTENTS} open intents`,
    );
  }

  const reservedMs = intents
    .filter((intent) => intent.itemId === item.itemId && intent.status === 'released')
    .reduce((sum, intent) => sum + intent.expiresAt.getTime() - intent.createdAt.getTime(), 0);
  if (productHandlers[item.productKind].reserveItem && reservedMs >= MAX_RESERVED_MS) {
    throw new AppError(
      429,
      'reservation_limit',
      `Item ${item.itemId} was reserved for ${reservedMs} ms; the limit is ${MAX_RESERVED_MS}`,
    );
  }
}

/** A repeated request returns the open intent, without extending its reservation. */
async function openIntent(
  context: AppContext,
  buyerId: string,
  item: IntentInput,
): Promise<PurchaseIntent> {
  const buyer = await lockBuyer(context, buyerId);
  const [previous] = await context.db
    .select()
    .from(purchaseIntents)
    .where(buildOpenIntentFilter({ buyerId, itemId: item.itemId }));
  if (previous) {
    const isSamePrice = (item.expectedAmountCents ?? previous.amountCents) === previous.amountCents;
    if (previous.expiresAt > new Date() && isSamePrice) return previous;
    await releaseIntent(context, previous.id);
  }

  await assertIntentLimits(context, buyerId, item);
  const quote = await quoteItem(context, buyer, item);
  const key = { buyerId, productKind: item.productKind, itemId: item.itemId };
  const createdAt = new Date();
  const [row] = await context.db
    .insert(purchaseIntents)
    .values({ ...key, ...quote, createdAt, expiresAt: addMilliseconds(createdAt, RESERVATION_MS) })
    .returning();
  const intent = requireFound(row, 'Inserted intent');
  await productHandlers[item.productKind].reserveItem?.(context, intent);
  if (quote.paymentMethod === 'card') await savePendingOrder(context, key, quote);
  await enqueueJob(context, expireIntentJob, { intentId: intent.id }, { runAt: intent.expiresAt });
  return intent;
}

export function buildCreditFilter(intent: PurchaseIntent) {
  return and(
    eq(credits.userId, intent.buyerId),
    eq(credits.amountCents, intent.amountCents),
    isNull(credits.spentAt),
  );
}

export async function createIntent(
  context: AppContext,
  buyerId: string,
  item: IntentInput,
): Promise<z.infer<typeof intentSchema>> {
  const intent = await runTransaction(context, (context) => openIntent(context, buyerId, item));
  if (intent.paymentMethod === 'store') {
    const hasCredit = (await context.db.$count(credits, buildCreditFilter(intent))) > 0;
    return {
      ...intent,
      productId: getStoreProductId(intent.amountCents),
      cardClientSecret: null,
      hasCredit,
    };
  }

  try {
    const payment = await context.adapters.cardGateway.createPayment({
      intentId: intent.id,
      amountCents: intent.amountCents,
      currency: context.config.CURRENCY,
    });
    await context.db
      .update(purchaseIntents)
      .set({ cardPaymentId: payment.paymentId })
      .where(eq(purchaseIntents.id, intent.id));
    return { ...intent, productId: null, cardClientSecret: payment.clientSecret, hasCredit: false };
  } catch (error) {
    await cancelIntent(context, buyerId, intent.id);
    throw error;
  }
}

export async function cancelIntent(
  context: AppContext,
  buyerId: string,
  intentId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    await lockBuyer(context, buyerId);
    await releaseIntent(context, (await getIntent(context, intentId, buyerId)).id);
  });
}
