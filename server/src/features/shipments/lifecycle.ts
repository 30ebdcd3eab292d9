import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { purchases } from '../../db/schema/ledger.js';
import { shipments } from '../../db/schema/shipments.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { copyAddress } from '../addresses/service.js';
import { recordAuditEntry } from '../audit/service.js';
import { deliverPurchase, markPurchaseShipped } from '../ledger/earnings.js';
import { buildPendingOrderFilter, expireOrderJob } from '../ledger/pending-orders.js';
import type { Purchase } from '../ledger/product-handler.js';
import { refundPurchase, type RefundReason } from '../ledger/refunds.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { buildShipmentFilter, listShipmentLines, sumLineCents } from './queries.js';
import type { TrackingInput } from './schemas.js';

export type Shipment = typeof shipments.$inferSelect;

export const shipmentNotifications = {
  shipped: { type: 'shipments.shipped', category: 'shop' },
  delivered: { type: 'shipments.delivered', category: 'shop' },
} satisfies Record<string, NotificationKind>;

/** Locks the purchase first, in the order of `cancelPurchases`, so that the two cannot deadlock. */
export async function lockShipment(
  context: AppContext,
  shipmentId: string,
  buyerId?: string,
): Promise<Shipment> {
  await context.db
    .select({ id: purchases.id })
    .from(purchases)
    .where(eq(purchases.itemId, shipmentId))
    .for('no key update');
  const [shipment] = await context.db
    .select()
    .from(shipments)
    .where(buildShipmentFilter(shipmentId, buyerId))
    .for('no key update');
  return requireFound(shipment, `Shipment ${shipmentId}`);
}

export function assertShipmentStatus(shipment: Shipment, statuses: Shipment['status'][]): void {
  if (statuses.includes(shipment.status)) return;
  throw new AppError(
    409,
    'shipment_status_conflict',
    `Shipment ${shipment.id} is ${shipment.status}; expected ${statuses.join(' or ')}`,
    { status: shipment.status },
  );
}

async function updateShipment(context: AppContext, id: string, values: Partial<Shipment>) {
  await context.db.update(shipments).set(values).where(eq(shipments.id, id));
}

const getPurchaseId = (shipment: Shipment) =>
  requireFound(shipment.purchaseId, `Purchase of shipment ${shipment.id}`);

export function setShipmentAddress(
  context: AppContext,
  buyerId: string,
  shipmentId: string,
  addressId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    assertShipmentStatus(await lockShipment(context, shipmentId, buyerId), ['unpaid', 'paid']);
    const address = await copyAddress(context, buyerId, addressId);
    await updateShipment(context, shipmentId, { address });
  });
}

export function markShipmentPaid(context: AppContext, purchase: Purchase): Promise<void> {
  return updateShipment(context, purchase.itemId, {
    status: 'paid',
    purchaseId: purchase.id,
    paidAt: purchase.paidAt,
  });
}

/** Only records the state: the caller settles the money. */
export async function markShipmentCancelled(
  context: AppContext,
  shipmentId: string,
  cancellationNote?: string,
): Promise<void> {
  await context.db
    .update(shipments)
    .set({ status: 'cancelled', cancelledAt: new Date(), cancellationNote })
    .where(and(eq(shipments.id, shipmentId), ne(shipments.status, 'cancelled')));
}

/** Refunds a locked shipment, or ends its unpaid order. The product takes back its own goods. */
export async function cancelShipment(
  context: AppContext,
  shipment: Shipment,
  reason: RefundReason,
  note?: string,
): Promise<void> {
  await markShipmentCancelled(context, shipment.id, note);
  if (shipment.purchaseId) return refundPurchase(context, shipment.purchaseId, reason);

  // Checkout owns the reservation, so its expiry job is brought forward to release it.
  const [order] = await context.db
    .select()
    .from(purchases)
    .where(buildPendingOrderFilter({ buyerId: shipment.buyerId, itemId: shipment.id }));
  if (order) await enqueueJob(context, expireOrderJob, { purchaseId: order.id }, { key: order.id });
}

/** Returns the shipment as it was before, or `undefined` if it was already cancelled. */
export async function cancelShipmentAsStaff(
  context: AppContext,
  staffId: string,
  { productKind, id }: Pick<Shipment, 'productKind' | 'id'>,
  note: string,
): Promise<Shipment | undefined> {
  const shipment = await lockShipment(context, id);
  requireFound(
    shipment.productKind === productKind ? shipment : null,
    `${productKind} order ${id}`,
  );
  if (shipment.status === 'cancelled') return undefined;
  assertShipmentStatus(shipment, ['paid', 'shipped', 'delivered']);
  await cancelShipment(context, shipment, 'cancelled_by_staff', note);
  await recordAuditEntry(context, {
    actorId: staffId,
    action: 'shipment.cancel',
    targetId: id,
    details: { note },
  });
  return shipment;
}

/** Repeating it corrects the tracking details. */
export function shipShipment(
  context: AppContext,
  staffId: string,
  shipmentId: string,
  tracking: TrackingInput,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const shipment = await lockShipment(context, shipmentId);
    assertShipmentStatus(shipment, ['paid', 'shipped']);
    const shippedAt = shipment.shippedAt ?? new Date();
    await updateShipment(context, shipmentId, { ...tracking, status: 'shipped', shippedAt });
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'shipment.ship',
      targetId: shipmentId,
      details: { carrier: tracking.carrier },
    });
    if (shipment.status === 'shipped') return;

    await markPurchaseShipped(context, getPurchaseId(shipment));
    await notifyUsers(context, [shipment.buyerId], {
      kind: shipmentNotifications.shipped,
      params: { carrier: tracking.carrier },
      path: `/orders/${shipment.purchaseId}`,
    });
  });
}

/** Each star earns the price of their own lines; the delivery fee is nobody's earning. */
export function deliverShipment(
  context: AppContext,
  staffId: string,
  shipmentId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const shipment = await lockShipment(context, shipmentId);
    if (shipment.status === 'delivered') return;
    assertShipmentStatus(shipment, ['shipped']);
    await updateShipment(context, shipmentId, { status: 'delivered', deliveredAt: new Date() });

    const lines = await listShipmentLines(context, shipmentId);
    const shares = [...new Set(lines.map((line) => line.starId))].map((starId) => ({
      starId,
      grossCents: sumLineCents(lines.filter((line) => line.starId === starId)),
    }));
    await deliverPurchase(context, getPurchaseId(shipment), shares);
    await notifyUsers(context, [shipment.buyerId], {
      kind: shipmentNotifications.delivered,
      path: `/orders/${shipment.purchaseId}`,
    });
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'shipment.deliver',
      targetId: shipmentId,
    });
  });
}
