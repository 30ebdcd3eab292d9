import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { callSlots } from '../../db/schema/calls.js';
import { scheduleEntries } from '../../db/schema/schedule.js';
import { hostedEvents, seats } from '../../db/schema/seats.js';
import { getCallPath } from '../calls/slots.js';
import { getEventPath } from '../seats/notifications.js';
import { selectUserSummary } from '../users/summary.js';
import type { dayScheduleSchema } from './schemas.js';

/** The star's booked calls, sessions and meetups that touch today in `timeZone`, in order. */
export async function listTodayEntries(
  { db }: AppContext,
  starId: string,
  timeZone: string,
): Promise<z.infer<typeof dayScheduleSchema>> {
  const today = DateTime.now().setZone(timeZone);
  const rows = await db
    .select({
      entry: scheduleEntries,
      title: hostedEvents.title,
      fan: selectUserSummary(callSlots.bookedBy),
      seatCount: db.$count(seats, eq(seats.eventId, scheduleEntries.id)),
    })
    .from(scheduleEntries)
    .leftJoin(hostedEvents, eq(hostedEvents.id, scheduleEntries.id))
    .leftJoin(callSlots, eq(callSlots.id, scheduleEntries.id))
    .where(
      and(
        eq(scheduleEntries.starId, starId),
        lt(scheduleEntries.startAt, today.endOf('day').toJSDate()),
        gt(scheduleEntries.endAt, today.startOf('day').toJSDate()),
        sql`(${ne(scheduleEntries.kind, 'call')} or ${callSlots.bookedBy} is not null)`,
      ),
    )
    .orderBy(scheduleEntries.startAt);
  return rows.map(({ entry, ...row }) => ({
    ...entry,
    ...row,
    path:
      entry.kind === 'call'
        ? getCallPath(entry.id)
        : getEventPath({ id: entry.id, kind: entry.kind }),
  }));
}
