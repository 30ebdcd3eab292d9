import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { marketItems } from '../../db/schema/marketplace.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { submitListing } from '../shipments/listings.js';
import { getMarketItem } from './catalog.js';
import type { MarketItemInput, StockInput } from './schemas.js';

const buildOwnerFilter = (starId: string, itemId: string) =>
  and(eq(marketItems.id, itemId), eq(marketItems.starId, starId));

/** Creates or edits the item. The app chooses `id`, so a retried request acts once. */
export function saveMarketItem(
  context: AppContext,
  starId: string,
  id: string,
  { initialStock, ...input }: MarketItemInput,
) {
  return runTransaction(context, async (context) => {
    await lockId(context, id);
    const [previous] = await context.db
      .select()
      .from(marketItems)
      .where(eq(marketItems.id, id))
      .for('no key update');
    const listing = { ...input, id, starId };
    const visibility = await submitListing(context, 'market_item', listing, previous);
    await context.db
      .insert(marketItems)
      .values({ ...listing, visibility, stock: initialStock })
      .onConflictDoUpdate({ target: marketItems.id, set: { ...input, visibility } });
    return getMarketItem(context, starId, id);
  });
}

/** Compare-and-set, so that a sale made while the star was counting is not overwritten. */
export function setMarketItemStock(
  context: AppContext,
  starId: string,
  itemId: string,
  { stock, expectedStock }: StockInput,
): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    const isOwnItem = buildOwnerFilter(starId, itemId);
    const [row] = await db.select().from(marketItems).where(isOwnItem).for('no key update');
    const item = requireFound(row, `Market item ${itemId}`);
    if (item.stock === stock) return;
    if (item.stock !== expectedStock) {
      throw new AppError(
        409,
        'stock_changed',
        `stock ${item.stock} differs from expectedStock ${expectedStock}`,
        { stock: item.stock },
      );
    }
    if (stock < item.reservedCount) {
      throw new AppError(
        409,
        'stock_reserved',
        `stock ${stock} is below reservedCount ${item.reservedCount}`,
        { reservedCount: item.reservedCount },
      );
    }
    await db.update(marketItems).set({ stock }).where(isOwnItem);
  });
}

/** Orders that are already paid still ship. */
export async function setMarketItemWithdrawn(
  context: AppContext,
  starId: string,
  itemId: string,
  isWithdrawn: boolean,
): Promise<void> {
  const [item] = await context.db
    .update(marketItems)
    .set({ isWithdrawn })
    .where(buildOwnerFilter(starId, itemId))
    .returning();
  requireFound(item, `Market item ${itemId}`);
}
