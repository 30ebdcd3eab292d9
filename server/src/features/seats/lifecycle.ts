import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { rooms } from '../../db/schema/rooms.js';
import { seats } from '../../db/schema/seats.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { deliverPurchase } from '../ledger/earnings.js';
import { defineRoomJob } from '../rooms/changes.js';
import { listPresenceIntervals } from '../rooms/presence.js';
import { createRoom, endRoom, setForwardingWindow } from '../rooms/service.js';
import { findFirstConnection, measureConnectedSeconds } from './attendance.js';
import { cancelEvent } from './cancellation.js';
import { publishAttendeesChange } from './events.js';
import { notifyAboutEvent, seatNotifications } from './notifications.js';
import { listSeats, lockEvent, requireHost, updateEvent } from './records.js';
import {
  getEndAt,
  getRequiredSeconds,
  getStartDeadline,
  isEventFinished,
  type HostedEventRow,
} from './timing.js';

/** Runs `syncEvent` at each of an event's deadlines and after each change in its room. */
export const syncEventJob = defineRoomJob('sync_hosted_event');

export async function scheduleEventSync(context: AppContext, event: HostedEventRow): Promise<void> {
  const deadlines = { start: event.startAt, late: getStartDeadline(event), end: getEndAt(event) };
  for (const [name, runAt] of Object.entries(deadlines)) {
    await enqueueJob(
      context,
      syncEventJob,
      { roomId: event.id },
      { runAt, key: `${event.id}:${name}` },
    );
  }
}

export async function openEventRoom(context: AppContext, event: HostedEventRow): Promise<void> {
  await createRoom(context, { id: event.id, kind: event.kind, changeJob: syncEventJob });
  await setForwardingWindow(context, event.id, {
    startsAt: event.startAt,
    endsAt: event.startedAt && getEndAt(event),
  });
}

async function completeEvent(context: AppContext, event: HostedEventRow): Promise<void> {
  await updateEvent(context, event.id, { status: 'ended' });
  for (const seat of await listSeats(context, event.id)) {
    await deliverPurchase(context, seat.purchaseId);
  }
}

/** Records attendance and pays the host, or refunds an event that was too short. */
async function finishOnlineEvent(context: AppContext, event: HostedEventRow): Promise<void> {
  await endRoom(context, event.id);
  const intervals = await listPresenceIntervals(context, event.id);
  const measureAttendance = (userId: string) =>
    measureConnectedSeconds(
      intervals.filter((interval) => interval.userId === userId),
      event.startedAt ?? event.startAt,
      getEndAt(event),
    );
  if (measureAttendance(event.starId) < getRequiredSeconds(event)) {
    return cancelEvent(context, event, 'too_short');
  }

  for (const seat of await listSeats(context, event.id)) {
    await context.db
      .update(seats)
      .set({ attendedSeconds: measureAttendance(seat.userId), publishRequestedAt: null })
      .where(eq(seats.id, seat.id));
  }
  await completeEvent(context, event);
}

/** An online event starts when its host is connected at or after `startAt`. */
async function startIfHostConnected(context: AppContext, event: HostedEventRow) {
  const intervals = await listPresenceIntervals(context, event.id);
  const startedAt = findFirstConnection(
    intervals.filter(({ userId }) => userId === event.starId),
    event.startAt,
    getStartDeadline(event),
  );
  if (!startedAt) return event;

  const liveEvent = await updateEvent(context, event.id, { status: 'live', startedAt });
  await openEventRoom(context, liveEvent);
  await scheduleEventSync(context, liveEvent);
  const absentUserIds = (await listSeats(context, event.id))
    .map(({ userId }) => userId)
    .filter((userId) => !intervals.some((row) => row.userId === userId && !row.disconnectedAt));
  await notifyAboutEvent(context, event, absentUserIds, seatNotifications.started, event.starId);
  return liveEvent;
}

async function syncOnlineEvent(context: AppContext, lockedEvent: HostedEventRow): Promise<void> {
  const now = new Date();
  const isEndedByStaff = and(eq(rooms.id, lockedEvent.id), eq(rooms.isEndedByStaff, true));
  if (await context.db.$count(rooms, isEndedByStaff))
    return cancelEvent(context, lockedEvent, 'staff');

  publishAttendeesChange(context, lockedEvent.id, [lockedEvent.starId]);
  if (now < lockedEvent.startAt) return;
  const event = lockedEvent.startedAt
    ? lockedEvent
    : await startIfHostConnected(context, lockedEvent);
  if (!event.startedAt && now >= getStartDeadline(event))
    await cancelEvent(context, event, 'not_started');
  if (event.startedAt && now >= getEndAt(event)) await finishOnlineEvent(context, event);
}

/** Brings the event's status in line with the clock and with its room. */
export async function syncEvent(context: AppContext, eventId: string): Promise<void> {
  await runTransaction(context, async (context) => {
    const event = await lockEvent(context, eventId);
    if (isEventFinished(event)) return;
    if (event.mode === 'online') await syncOnlineEvent(context, event);
    else if (new Date() >= getEndAt(event)) await completeEvent(context, event);
  });
}

/** The host ends a live event before its time is up. */
export async function endEvent(
  context: AppContext,
  hostId: string,
  eventId: string,
): Promise<void> {
  await syncEvent(context, eventId);
  await runTransaction(context, async (context) => {
    const event = requireHost(await lockEvent(context, eventId), hostId);
    if (isEventFinished(event)) return;
    if (event.status !== 'live') {
      throw new AppError(409, 'event_not_live', `Event ${eventId} has not started`);
    }
    await finishOnlineEvent(context, event);
  });
}
