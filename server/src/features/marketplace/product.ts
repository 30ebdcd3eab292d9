import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { shipmentLines } from '../../db/schema/shipments.js';
import { requireFound } from '../../http/errors.js';
import type { ProductHandler } from '../ledger/product-handler.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import {
  assertShipmentStatus,
  lockShipment,
  markShipmentCancelled,
  markShipmentPaid,
} from '../shipments/lifecycle.js';
import { listShipmentLines, sumLineCents } from '../shipments/queries.js';
import { getItemsOnSale } from './orders.js';
import { assertRenewalAllowed, lockOrderLines, moveStock, type OrderLine } from './stock.js';

export const marketplaceNotifications = {
  sold: { type: 'marketplace.sold', category: 'shop' },
} satisfies Record<string, NotificationKind>;

async function priceOrder(context: AppContext, buyerId: string, orderId: string) {
  const shipment = await lockShipment(context, orderId, buyerId);
  assertShipmentStatus(shipment, ['unpaid']);
  const lines = await lockOrderLines(context, orderId);
  const itemCents = sumLineCents(
    lines.map(({ item, quantity }) => ({ unitPriceCents: item.priceCents, quantity })),
  );
  const itemIds = lines.map(({ item }) => item.id);
  return { lines, itemIds, amountCents: itemCents + shipment.deliveryFeeCents };
}

async function repriceLines(context: AppContext, orderId: string, lines: OrderLine[]) {
  for (const { item } of lines) {
    await context.db
      .update(shipmentLines)
      .set({ unitPriceCents: item.priceCents })
      .where(and(eq(shipmentLines.shipmentId, orderId), eq(shipmentLines.listingId, item.id)));
  }
}

/** The item that checkout sells is a whole order. */
export const marketplaceProduct: ProductHandler = {
  async getPrice(context, buyer, orderId) {
    const { lines, itemIds, amountCents } = await priceOrder(context, buyer.id, orderId);
    const items = await getItemsOnSale(context, buyer.id, itemIds);
    const [dearestItem] = items.sort((first, second) => second.priceCents - first.priceCents);
    const leadItem = requireFound(dearestItem, `Marketplace order ${orderId}`);
    return {
      sellerIds: [...new Set(items.map((item) => item.starId))],
      title: lines.length === 1 ? leadItem.title : `${leadItem.title} +${lines.length - 1}`,
      imageMediaId: leadItem.mediaIds[0],
      path: `/market/${leadItem.id}`,
      amountCents,
      paymentMethod: 'card',
    };
  },

  async reserveItem(context, intent) {
    const order = await priceOrder(context, intent.buyerId, intent.itemId);
    await assertRenewalAllowed(context, intent, order.itemIds);
    await moveStock(context, intent.itemId, 'reserve');
    // An open reservation keeps its price, and so do its lines.
    if (order.amountCents === intent.amountCents) {
      await repriceLines(context, intent.itemId, order.lines);
    }
  },

  async releaseItem(context, intent) {
    // Every other path locks the shipment before its items.
    await lockShipment(context, intent.itemId);
    await moveStock(context, intent.itemId, 'release');
  },

  async fulfillPurchase(context, purchase) {
    await moveStock(context, purchase.itemId, 'sell');
    await markShipmentPaid(context, purchase);
    for (const { starId, title, quantity } of await listShipmentLines(context, purchase.itemId)) {
      await notifyUsers(context, [starId], {
        kind: marketplaceNotifications.sold,
        params: { title, quantity },
        path: '/studio/shop',
      });
    }
  },

  async revokeItem(context, purchase) {
    await markShipmentCancelled(context, purchase.itemId);
    if (purchase.status === 'paid') await moveStock(context, purchase.itemId, 'restock');
  },

  expireOrder: (context, purchase) => markShipmentCancelled(context, purchase.itemId),
};
