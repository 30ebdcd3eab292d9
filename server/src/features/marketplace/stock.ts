import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { purchaseIntents } from '../../db/schema/ledger.js';
import { marketItems } from '../../db/schema/marketplace.js';
import { shipmentLines } from '../../db/schema/shipments.js';
import { AppError } from '../../http/errors.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../lib/time.js';
import type { PurchaseIntent } from '../ledger/product-handler.js';

const MAX_RESERVED_MS = 20 * MINUTE_MS;
const RENEWAL_WINDOW_MS = 2 * HOUR_MS;

/** What each step does to an item, per unit ordered. */
const STOCK_MOVEMENTS = {
  reserve: { stock: 0, reserved: 1 },
  release: { stock: 0, reserved: -1 },
  sell: { stock: -1, reserved: -1 },
  restock: { stock: 1, reserved: 0 },
};

export type OrderLine = Awaited<ReturnType<typeof lockOrderLines>>[number];

/** Locks the items in the order of their ids, so that two carts cannot deadlock. */
export function lockOrderLines(context: AppContext, orderId: string) {
  return context.db
    .select({ item: marketItems, quantity: shipmentLines.quantity })
    .from(shipmentLines)
    .innerJoin(marketItems, eq(marketItems.id, shipmentLines.listingId))
    .where(eq(shipmentLines.shipmentId, orderId))
    .orderBy(marketItems.id)
    .for('no key update', { of: marketItems });
}

export async function moveStock(
  context: AppContext,
  orderId: string,
  movementName: keyof typeof STOCK_MOVEMENTS,
): Promise<void> {
  const movement = STOCK_MOVEMENTS[movementName];
  for (const { item, quantity } of await lockOrderLines(context, orderId)) {
    const stock = item.stock + movement.stock * quantity;
    const reservedCount = item.reservedCount + movement.reserved * quantity;
    if (reservedCount > stock) {
      const availableCount = item.stock - item.reservedCount;
      throw new AppError(
        409,
        'out_of_stock',
        `quantity ${quantity} of item ${item.id} exceeds availableCount ${availableCount}`,
        { itemId: item.id, title: item.title, availableCount },
      );
    }
    await context.db
      .update(marketItems)
      .set({ stock, reservedCount })
      .where(eq(marketItems.id, item.id));
  }
}

/**
 * Checkout limits the renewals of one order; this applies the limit to an item across orders. It
 * counts only what ended before `intent` began, so its answer is the same when the payment arrives.
 */
export async function assertRenewalAllowed(
  context: AppContext,
  intent: PurchaseIntent,
  itemIds: string[],
): Promise<void> {
  const reservedMs = sql`extract(epoch from sum(${purchaseIntents.expiresAt} - ${purchaseIntents.createdAt})) * 1000`;
  const [exhausted] = await context.db
    .select({ itemId: shipmentLines.listingId })
    .from(purchaseIntents)
    .innerJoin(shipmentLines, eq(shipmentLines.shipmentId, purchaseIntents.itemId))
    .where(
      and(
        eq(purchaseIntents.buyerId, intent.buyerId),
        eq(purchaseIntents.status, 'released'),
        gt(purchaseIntents.createdAt, addMilliseconds(intent.createdAt, -RENEWAL_WINDOW_MS)),
        lte(purchaseIntents.expiresAt, intent.createdAt),
        inArray(shipmentLines.listingId, itemIds),
      ),
    )
    .groupBy(shipmentLines.listingId)
    .having(sql`${reservedMs} >= ${MAX_RESERVED_MS}`);
  if (!exhausted) return;
  throw new AppError(
    429,
    'reservation_limit',
    `Item ${exhausted.itemId} was reserved for ${MAX_RESERVED_MS} ms or more`,
  );
}
