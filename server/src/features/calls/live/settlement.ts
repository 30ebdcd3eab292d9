import { eq } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { callSlots } from '../../../db/schema/calls.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { deliverPurchase } from '../../ledger/earnings.js';
import { refundPurchase, type RefundReason } from '../../ledger/refunds.js';
import { notifyUsers, type NotificationKind } from '../../notifications/service.js';
import { endRoom } from '../../rooms/service.js';
import { publishBookingChange } from '../events.js';
import { getCallPath, type CallSlot } from '../slots.js';
import { updateCall, type Call, type CallOutcome } from './call.js';
import { liveCallNotifications } from './events.js';
import { isLossRefundable, wasSidePresent, type Side } from './timeline.js';

const hasRefundableLoss = ({ timeline, slot, extraMinutes }: Call) =>
  isLossRefundable(timeline, slot.lengthMin * MINUTE_MS, extraMinutes * MINUTE_MS);

/** For a call that is over. */
function decideOutcome(call: Call): CallOutcome {
  const { timeline, timelineInput } = call;
  if (call.slot.status !== 'booked') return 'cancelled';
  if (call.stopCause === 'report') return 'reported';
  if (timeline.endedAt === undefined) return 'ended_by_staff';
  if (timeline.startedAt !== undefined) return hasRefundableLoss(call) ? 'cut_short' : 'completed';
  const isOnlyFanAbsent =
    wasSidePresent(timelineInput, 'star') && !wasSidePresent(timelineInput, 'fan');
  return isOnlyFanAbsent ? 'fan_absent' : 'star_absent';
}

async function setSlotStatus(context: AppContext, call: Call, status: CallSlot['status']) {
  await context.db.update(callSlots).set({ status }).where(eq(callSlots.id, call.slotId));
  publishBookingChange(context, call.slot);
}

async function refundCall(context: AppContext, call: Call, reason: RefundReason): Promise<void> {
  await setSlotStatus(context, call, 'refunded');
  await refundPurchase(context, call.purchaseId, reason);
}

function notifySide(context: AppContext, call: Call, side: Side, kind: NotificationKind) {
  return notifyUsers(context, [call.userIds[side]], {
    kind,
    params: { startAt: call.slot.startAt.toISOString() },
    path: getCallPath(call.slotId),
  });
}

/** A fan's upheld report refunds any call. Other decisions settle only the call that they ended. */
export async function applyReportDecision(
  context: AppContext,
  call: Call,
  { reporterId, isUpheld }: { reporterId: string; isUpheld: boolean },
): Promise<void> {
  const isFanReport = reporterId === call.userIds.fan;
  const hasEndedCall = call.stopCause === 'report' && call.stoppedBy === reporterId;
  if (!hasEndedCall && !(isFanReport && isUpheld)) return;
  if (isFanReport === isUpheld) await refundCall(context, call, 'report');
  else await deliverPurchase(context, call.purchaseId);
}

async function settleReportedCall(context: AppContext, call: Call): Promise<void> {
  if (hasRefundableLoss(call)) return refundCall(context, call, 'not_delivered');
  await setSlotStatus(context, call, 'done');
}

const SETTLEMENTS: Record<CallOutcome, (context: AppContext, call: Call) => Promise<void>> = {
  async completed(context, call) {
    await setSlotStatus(context, call, 'done');
    await deliverPurchase(context, call.purchaseId);
  },
  cut_short: (context, call) => refundCall(context, call, 'not_delivered'),
  async star_absent(context, call) {
    await setSlotStatus(context, call, 'missed');
    await refundPurchase(context, call.purchaseId, 'not_delivered');
    await notifySide(context, call, 'fan', liveCallNotifications.starAbsent);
    await notifySide(context, call, 'star', liveCallNotifications.missedByYou);
  },
  async fan_absent(context, call) {
    await setSlotStatus(context, call, 'missed');
    await deliverPurchase(context, call.purchaseId);
    await notifySide(context, call, 'fan', liveCallNotifications.missedByYou);
    await notifySide(context, call, 'star', liveCallNotifications.fanAbsent);
  },
  reported: settleReportedCall,
  async ended_by_staff(context, call) {
    await refundCall(context, call, 'cancelled_by_staff');
    await notifySide(context, call, 'fan', liveCallNotifications.endedByStaff);
    await notifySide(context, call, 'star', liveCallNotifications.endedByStaff);
  },
  // Whatever closed the booking has moved the money.
  cancelled: () => Promise.resolve(),
};

/** Stores the outcome, ends the room and moves the money, all under the call's locks. */
export async function finishCall(context: AppContext, call: Call): Promise<void> {
  const { startedAt, endedAt = Date.now(), connectedMs } = call.timeline;
  const outcome = decideOutcome(call);
  await updateCall(context, call, {
    outcome,
    startedAt: startedAt === undefined ? null : new Date(startedAt),
    endedAt: new Date(endedAt),
    connectedSeconds: Math.round(connectedMs / 1000),
  });
  await endRoom(context, call.slotId);
  await SETTLEMENTS[outcome](context, call);
}
