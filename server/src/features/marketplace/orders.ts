import { and, eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { marketItems } from '../../db/schema/marketplace.js';
import { shipmentLines, shipments } from '../../db/schema/shipments.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { copyAddress } from '../addresses/service.js';
import type { RefundReason } from '../ledger/refunds.js';
import {
  assertShipmentStatus,
  cancelShipment,
  cancelShipmentAsStaff,
  lockShipment,
  setShipmentAddress,
} from '../shipments/lifecycle.js';
import { buildShipmentFilter, listShipmentLines } from '../shipments/queries.js';
import { buildOnSaleFilter } from './catalog.js';
import type { OrderInput } from './schemas.js';
import { moveStock } from './stock.js';

/** Returns the items, or throws if `buyerId` cannot buy one of them. */
export async function getItemsOnSale(context: AppContext, buyerId: string, itemIds: string[]) {
  const items = await context.db
    .select()
    .from(marketItems)
    .where(and(inArray(marketItems.id, itemIds), buildOnSaleFilter(buyerId)));
  if (items.length === itemIds.length) return items;
  throw new AppError(409, 'item_unavailable', `One of items ${itemIds.join()} is not on sale`);
}

async function insertOrder(context: AppContext, buyerId: string, id: string, input: OrderInput) {
  const quantities = new Map(input.lines.map((line) => [line.itemId, line.quantity]));
  const items = await getItemsOnSale(context, buyerId, [...quantities.keys()]);
  await context.db.insert(shipments).values({
    id,
    buyerId,
    productKind: 'market',
    address: await copyAddress(context, buyerId, input.addressId),
    deliveryFeeCents: context.config.DELIVERY_FEE_CENTS,
  });
  await context.db.insert(shipmentLines).values(
    items.map((item) => ({
      shipmentId: id,
      listingId: item.id,
      starId: item.starId,
      title: item.title,
      imageMediaId: item.mediaIds[0],
      unitPriceCents: item.priceCents,
      quantity: requireFound(quantities.get(item.id), `Line of item ${item.id}`),
    })),
  );
}

/** The lines are immutable, because an open intent has priced and reserved them. */
async function assertSameLines(context: AppContext, orderId: string, input: OrderInput) {
  const lines = await listShipmentLines(context, orderId);
  const isStored = ({ itemId, quantity }: OrderInput['lines'][number]) =>
    lines.some((line) => line.listingId === itemId && line.quantity === quantity);
  if (lines.length === input.lines.length && input.lines.every(isStored)) return;
  throw new AppError(409, 'order_lines_differ', `Order ${orderId} has other lines`);
}

async function cancelUnpaidOrder(context: AppContext, buyerId: string, orderId: string) {
  const isOwnOrder = and(
    buildShipmentFilter(orderId, buyerId),
    eq(shipments.productKind, 'market'),
  );
  if ((await context.db.$count(shipments, isOwnOrder)) === 0) return;
  const order = await lockShipment(context, orderId);
  if (order.status === 'unpaid') await cancelShipment(context, order, 'cancelled_by_buyer');
}

/** Saves the order that checkout then sells as one item. Repeating it updates the address. */
export function saveOrder(
  context: AppContext,
  buyerId: string,
  orderId: string,
  input: OrderInput,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockId(context, orderId);
    if ((await context.db.$count(shipments, eq(shipments.id, orderId))) === 0) {
      if (input.replacesOrderId) await cancelUnpaidOrder(context, buyerId, input.replacesOrderId);
      return insertOrder(context, buyerId, orderId, input);
    }
    assertShipmentStatus(await lockShipment(context, orderId, buyerId), ['unpaid']);
    await assertSameLines(context, orderId, input);
    await setShipmentAddress(context, buyerId, orderId, input.addressId);
  });
}

/** Cancels an order that has not shipped, refunds it and puts its units back on sale. */
export function cancelOrder(
  context: AppContext,
  orderId: string,
  reason: RefundReason,
  buyerId?: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const shipment = await lockShipment(context, orderId, buyerId);
    requireFound(shipment.productKind === 'market' ? shipment : null, `Order ${orderId}`);
    if (shipment.status === 'cancelled') return;
    assertShipmentStatus(shipment, ['unpaid', 'paid']);
    await cancelShipment(context, shipment, reason);
    if (shipment.status === 'paid') await moveStock(context, orderId, 'restock');
  });
}

/** Units that have left the warehouse are not restocked. */
export function cancelOrderAsStaff(
  context: AppContext,
  staffId: string,
  id: string,
  note: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const order = await cancelShipmentAsStaff(
      context,
      staffId,
      { productKind: 'market', id },
      note,
    );
    if (order?.status === 'paid') await moveStock(context, id, 'restock');
  });
}
