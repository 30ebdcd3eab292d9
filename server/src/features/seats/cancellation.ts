import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { purchases } from '../../db/schema/ledger.js';
import { seats } from '../../db/schema/seats.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { recordAuditEntry } from '../audit/service.js';
import { expireOrderJob } from '../ledger/pending-orders.js';
import { refundItemPurchases } from '../ledger/refunds.js';
import { cancelReminders } from '../notifications/service.js';
import { endRoom } from '../rooms/service.js';
import { removeScheduleEntries } from '../schedule/service.js';
import type { SessionUser } from '../users/session-user.js';
import { notifyAboutEvent, seatNotifications } from './notifications.js';
import { lockEvent, requireHostOrStaff, updateEvent } from './records.js';
import type { HostedEventRow } from './timing.js';

const CONSEQUENCES_BY_CAUSE = {
  host: { refundReason: 'cancelled_by_seller', notification: seatNotifications.cancelled },
  staff: { refundReason: 'cancelled_by_staff', notification: seatNotifications.cancelled },
  not_started: { refundReason: 'not_delivered', notification: seatNotifications.notStarted },
  too_short: { refundReason: 'not_delivered', notification: seatNotifications.tooShort },
} as const;

async function expireUnpaidOrders(context: AppContext, eventId: string): Promise<void> {
  const orders = await context.db
    .select({ id: purchases.id })
    .from(purchases)
    .where(and(eq(purchases.itemId, eventId), eq(purchases.status, 'pending_payment')));
  for (const { id } of orders) {
    await enqueueJob(context, expireOrderJob, { purchaseId: id }, { key: id });
  }
}

/** Refunds and notifies every attendee. The caller holds the event's lock. */
export async function cancelEvent(
  context: AppContext,
  event: HostedEventRow,
  cause: keyof typeof CONSEQUENCES_BY_CAUSE,
): Promise<void> {
  const { refundReason, notification } = CONSEQUENCES_BY_CAUSE[cause];
  const soldSeats = await context.db.delete(seats).where(eq(seats.eventId, event.id)).returning();
  await updateEvent(context, event.id, {
    status: 'cancelled',
    cancellationCause: cause,
    takenCount: event.takenCount - soldSeats.length,
  });
  await endRoom(context, event.id);
  await removeScheduleEntries(context, [event.id]);
  await cancelReminders(context, event.id);
  await expireUnpaidOrders(context, event.id);

  const attendeeIds = await refundItemPurchases(context, event.id, refundReason);
  const recipientIds = cause === 'host' ? attendeeIds : [...attendeeIds, event.starId];
  await notifyAboutEvent(context, event, recipientIds, notification);
}

export async function cancelEventAsUser(
  context: AppContext,
  user: SessionUser,
  eventId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const event = requireHostOrStaff(await lockEvent(context, eventId), user);
    if (event.status === 'cancelled') return;
    if (event.status === 'ended') {
      throw new AppError(409, 'event_finished', `Event ${eventId} has ended`);
    }
    const isStaff = user.role === 'staff';
    await cancelEvent(context, event, isStaff ? 'staff' : 'host');
    if (isStaff) {
      await recordAuditEntry(context, {
        actorId: user.id,
        action: `${event.kind}.cancel`,
        targetId: eventId,
      });
    }
  });
}
