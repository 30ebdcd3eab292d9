import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { callRuleAcceptances, callSlots } from '../../db/schema/calls.js';
import { requireFound } from '../../http/errors.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../lib/time.js';
import type { Purchase } from '../ledger/product-handler.js';
import { notifyUsers, scheduleReminder } from '../notifications/service.js';
import { callNotifications, publishBookingChange } from './events.js';
import { scheduleLiveCall } from './live/sync.js';
import { getCallPath, type CallSlot } from './slots.js';

const LOBBY_REMINDER_MS = 10 * MINUTE_MS;

export const getReminderKey = (slotId: string) => `call:${slotId}`;

export async function acceptCallRules(context: AppContext, userId: string): Promise<void> {
  await context.db.insert(callRuleAcceptances).values({ userId }).onConflictDoNothing();
}

export async function hasAcceptedCallRules(context: AppContext, userId: string): Promise<boolean> {
  return (await context.db.$count(callRuleAcceptances, eq(callRuleAcceptances.userId, userId))) > 0;
}

async function scheduleCallReminders(context: AppContext, slot: CallSlot, fanId: string) {
  const { dayReminder, lobbyReminder } = callNotifications;
  const reminders = [
    { userId: fanId, actorId: slot.starId, kind: dayReminder, noticeMs: DAY_MS },
    { userId: fanId, actorId: slot.starId, kind: lobbyReminder, noticeMs: LOBBY_REMINDER_MS },
    { userId: slot.starId, actorId: fanId, kind: lobbyReminder, noticeMs: LOBBY_REMINDER_MS },
  ];
  for (const { userId, actorId, kind, noticeMs } of reminders) {
    await scheduleReminder(context, [userId], {
      kind,
      actorId,
      params: { startAt: slot.startAt.toISOString() },
      path: getCallPath(slot.id),
      reminderKey: getReminderKey(slot.id),
      deliverAt: addMilliseconds(slot.startAt, -noticeMs),
    });
  }
}

/** Gives the reserved slot to its buyer. The purchase is delivered when the call ends. */
export async function bookSlot(context: AppContext, purchase: Purchase): Promise<void> {
  const [row] = await context.db
    .update(callSlots)
    .set({
      status: 'booked',
      bookedBy: purchase.buyerId,
      purchaseId: purchase.id,
      reservedBy: null,
    })
    .where(eq(callSlots.id, purchase.itemId))
    .returning();
  const slot = requireFound(row, `Call slot ${purchase.itemId}`);
  await scheduleLiveCall(context, slot);
  await scheduleCallReminders(context, slot, purchase.buyerId);
  await notifyUsers(context, [slot.starId], {
    kind: callNotifications.booked,
    actorId: purchase.buyerId,
    params: { startAt: slot.startAt.toISOString() },
    path: getCallPath(slot.id),
  });
  publishBookingChange(context, slot);
}
