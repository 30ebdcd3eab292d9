import type { AppContext } from '../../context.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.js';
import { notifyUsers, scheduleReminder, type NotificationKind } from '../notifications/service.js';
import { getRoomOpensAt, type HostedEventRow } from './timing.js';

const VENUE_REMINDER_MS = 2 * HOUR_MS;

export const seatNotifications = {
  seatBooked: { type: 'events.seatBooked', category: 'bookings' },
  startsTomorrow: { type: 'events.startsTomorrow', category: 'bookings' },
  roomOpen: { type: 'events.roomOpen', category: 'bookings' },
  venueSoon: { type: 'events.venueSoon', category: 'bookings' },
  started: { type: 'events.started', category: 'bookings' },
  cancelled: { type: 'events.cancelled', category: 'account' },
  notStarted: { type: 'events.notStarted', category: 'account' },
  tooShort: { type: 'events.tooShort', category: 'account' },
} satisfies Record<string, NotificationKind>;

export const getEventPath = ({ kind, id }: Pick<HostedEventRow, 'kind' | 'id'>) =>
  kind === 'session' ? `/sessions/${id}` : `/meetups/${id}`;

const describeEvent = (event: HostedEventRow) => ({
  params: { title: event.title, startAt: event.startAt.toISOString() },
  path: getEventPath(event),
});

export function notifyAboutEvent(
  context: AppContext,
  event: HostedEventRow,
  userIds: string[],
  kind: NotificationKind,
  actorId?: string,
): Promise<void> {
  return notifyUsers(context, userIds, { ...describeEvent(event), kind, actorId });
}

/** The reminder key is the event's id. */
export async function scheduleEventReminders(
  context: AppContext,
  event: HostedEventRow,
  userId: string,
): Promise<void> {
  const reminders = [
    { kind: seatNotifications.startsTomorrow, deliverAt: addMilliseconds(event.startAt, -DAY_MS) },
    event.mode === 'online'
      ? { kind: seatNotifications.roomOpen, deliverAt: getRoomOpensAt(event) }
      : {
          kind: seatNotifications.venueSoon,
          deliverAt: addMilliseconds(event.startAt, -VENUE_REMINDER_MS),
        },
  ];
  for (const reminder of reminders) {
    await scheduleReminder(context, [userId], {
      ...describeEvent(event),
      ...reminder,
      reminderKey: event.id,
    });
  }
}
