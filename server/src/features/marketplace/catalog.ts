import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { purchaseIntents } from '../../db/schema/ledger.js';
import { marketItems } from '../../db/schema/marketplace.js';
import { shipmentLines } from '../../db/schema/shipments.js';
import { starProfiles } from '../../db/schema/stars.js';
import { requireFound } from '../../http/errors.js';
import { selectMediaRows } from '../media/assets.js';
import { toListing } from '../shipments/listings.js';
import { selectUserSummary } from '../users/summary.js';
import { buildVisibilityFilter } from '../visibility/filter.js';
import type { CartInput, marketQuerySchema } from './schemas.js';

const SORT_ORDERS = {
  newest: { key: 'createdAt', direction: 'desc' },
  price_low: { key: 'priceCents', direction: 'asc' },
  price_high: { key: 'priceCents', direction: 'desc' },
} as const;

const buildViewerFilter = (viewerId: string) =>
  buildVisibilityFilter(viewerId, {
    id: marketItems.id,
    authorId: marketItems.starId,
    visibility: marketItems.visibility,
  });

export const buildOnSaleFilter = (viewerId: string) =>
  and(
    eq(marketItems.visibility, 'visible'),
    eq(marketItems.isWithdrawn, false),
    buildViewerFilter(viewerId),
  );

function selectItems({ db }: AppContext) {
  return db
    .select({
      listing: marketItems,
      star: selectUserSummary(marketItems.starId),
      media: selectMediaRows(marketItems.mediaIds),
    })
    .from(marketItems);
}

function toMarketItem(context: AppContext, row: Awaited<ReturnType<typeof selectItems>>[number]) {
  const { stock, reservedCount, isWithdrawn } = row.listing;
  return { ...toListing(context, row), availableCount: isWithdrawn ? 0 : stock - reservedCount };
}

export async function getMarketItem(context: AppContext, viewerId: string, itemId: string) {
  const [row] = await selectItems(context).where(
    and(eq(marketItems.id, itemId), buildViewerFilter(viewerId)),
  );
  return toMarketItem(context, requireFound(row, `Market item ${itemId}`));
}

export async function listMarketItems(
  context: AppContext,
  viewerId: string,
  query: z.infer<typeof marketQuerySchema>,
) {
  const { key, direction } = SORT_ORDERS[query.sort ?? 'newest'];
  const keyset = buildKeyset(query, marketItems[key], marketItems.id, direction);
  const rows = await selectItems(context)
    .innerJoin(starProfiles, eq(starProfiles.userId, marketItems.starId))
    .where(
      and(
        buildOnSaleFilter(viewerId),
        query.field && eq(starProfiles.field, query.field),
        query.starId === undefined ? undefined : eq(marketItems.starId, query.starId),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toMarketItem(context, row));
  return buildPage(items, query, (item) => item[key]);
}

export async function listOwnMarketItems(context: AppContext, starId: string, query: PageQuery) {
  const keyset = buildKeyset(query, marketItems.createdAt, marketItems.id);
  const isListed = notInArray(marketItems.visibility, ['removed', 'deleted']);
  const rows = await selectItems(context)
    .where(and(eq(marketItems.starId, starId), isListed, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toMarketItem(context, row));
  return buildPage(items, query, (item) => item.createdAt);
}

async function getReservedQuantities(context: AppContext, buyerId: string, orderId: string) {
  const lines = await context.db
    .select({ itemId: shipmentLines.listingId, quantity: shipmentLines.quantity })
    .from(shipmentLines)
    .innerJoin(purchaseIntents, eq(purchaseIntents.itemId, shipmentLines.shipmentId))
    .where(
      and(
        eq(purchaseIntents.itemId, orderId),
        eq(purchaseIntents.buyerId, buyerId),
        eq(purchaseIntents.status, 'open'),
      ),
    );
  return new Map(lines.map(({ itemId, quantity }) => [itemId, quantity]));
}

/** The present price and availability of a cart, which the app keeps on the device. */
export async function quoteCart(context: AppContext, buyerId: string, cart: CartInput) {
  const rows = await selectItems(context).where(
    and(inArray(marketItems.id, cart.itemIds), buildOnSaleFilter(buyerId)),
  );
  const reservedQuantities = cart.orderId
    ? await getReservedQuantities(context, buyerId, cart.orderId)
    : undefined;
  const items = rows
    .map((row) => toMarketItem(context, row))
    .map((item) => ({
      ...item,
      availableCount: item.availableCount + (reservedQuantities?.get(item.id) ?? 0),
    }));
  return { items, deliveryFeeCents: context.config.DELIVERY_FEE_CENTS };
}
