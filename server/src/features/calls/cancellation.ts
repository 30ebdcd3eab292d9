import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { callSlots } from '../../db/schema/calls.js';
import { purchases } from '../../db/schema/ledger.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import type { Purchase } from '../ledger/product-handler.js';
import {
  cancelBookingPurchase,
  isCancellationRefundable,
  refundPurchase,
} from '../ledger/refunds.js';
import { cancelReminders, notifyUsers } from '../notifications/service.js';
import { endRoom } from '../rooms/service.js';
import { removeScheduleEntries } from '../schedule/service.js';
import { sendSlotAlertsJob } from './alerts.js';
import { getReminderKey } from './book-slot.js';
import { callNotifications, publishBookingChange } from './events.js';
import { getCallPath, insertSlots, lockSlot, type CallSlot } from './slots.js';

async function closeSlot(context: AppContext, slot: CallSlot, status: 'refunded' | 'cancelled') {
  await context.db
    .update(callSlots)
    .set({ status, cancelledAt: new Date(), reservedBy: null })
    .where(eq(callSlots.id, slot.id));
  await removeScheduleEntries(context, [slot.id]);
  await cancelReminders(context, getReminderKey(slot.id));
  await endRoom(context, slot.id);
  publishBookingChange(context, slot);
}

async function reopenSlot(context: AppContext, slot: CallSlot): Promise<void> {
  const { starId, startAt, lengthMin, priceCents } = slot;
  if (startAt <= new Date()) return;
  await insertSlots(context, [{ starId, startAt, lengthMin, priceCents }]);
  await enqueueJob(context, sendSlotAlertsJob, { starId });
}

/** Locks the purchase before the slot, which is the order in which checkout revokes a booking. */
async function lockBooking(context: AppContext, slotId: string): Promise<CallSlot> {
  await context.db
    .select({ id: purchases.id })
    .from(purchases)
    .where(eq(purchases.itemId, slotId))
    .for('no key update');
  return lockSlot(context, slotId);
}

function assertCancellable(slot: CallSlot): void {
  if (slot.status === 'open' || (slot.status === 'booked' && slot.startAt > new Date())) return;
  throw new AppError(409, 'call_started', `Call slot ${slot.id} has passed its startAt`);
}

const buildNotification = (slot: CallSlot) => ({
  params: { startAt: slot.startAt.toISOString() },
  path: getCallPath(slot.id),
});

async function cancelAsFan(context: AppContext, slot: CallSlot, fanId: string): Promise<void> {
  const purchaseId = requireFound(slot.purchaseId, `purchaseId of call slot ${slot.id}`);
  await closeSlot(context, slot, isCancellationRefundable(slot.startAt) ? 'refunded' : 'cancelled');
  await cancelBookingPurchase(context, purchaseId, slot.startAt);
  await reopenSlot(context, slot);
  await notifyUsers(context, [slot.starId], {
    ...buildNotification(slot),
    kind: callNotifications.cancelledByFan,
    actorId: fanId,
  });
}

async function cancelAsStar(context: AppContext, slot: CallSlot): Promise<void> {
  if (!slot.bookedBy || !slot.purchaseId) return closeSlot(context, slot, 'cancelled');
  await closeSlot(context, slot, 'refunded');
  await refundPurchase(context, slot.purchaseId, 'cancelled_by_seller');
  await notifyUsers(context, [slot.bookedBy], {
    ...buildNotification(slot),
    kind: callNotifications.cancelledByStar,
    actorId: slot.starId,
  });
}

/** The star withdraws a slot or its booking, or the fan cancels. Repeating it changes nothing. */
export async function cancelSlot(
  context: AppContext,
  userId: string,
  slotId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const row = await lockBooking(context, slotId);
    const isParticipant = row.starId === userId || row.bookedBy === userId;
    const slot = requireFound(isParticipant ? row : undefined, `Call slot ${slotId}`);
    if (slot.cancelledAt) return;
    assertCancellable(slot);
    if (slot.starId === userId) await cancelAsStar(context, slot);
    else await cancelAsFan(context, slot, userId);
  });
}

/** The notification names nobody and no reason, because a block must stay undisclosed. */
export async function revokeBooking(context: AppContext, purchase: Purchase): Promise<void> {
  const slot = await lockSlot(context, purchase.itemId);
  if (slot.status !== 'booked' || slot.purchaseId !== purchase.id) return;
  await closeSlot(context, slot, 'cancelled');
  await reopenSlot(context, slot);
  await notifyUsers(context, [slot.starId, purchase.buyerId], {
    ...buildNotification(slot),
    kind: callNotifications.cancelled,
  });
}
