import { randomUUID } from 'node:crypto';
import { and, eq, gt, like, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../src/context.js';
import { purchases } from '../../src/db/schema/ledger.js';
import { tickets } from '../../src/db/schema/meetups.js';
import { scheduleEntries } from '../../src/db/schema/schedule.js';
import { seats } from '../../src/db/schema/seats.js';
import { users } from '../../src/db/schema/users.js';
import { generateCode } from '../../src/features/seats/codes.js';
import { getEventPath } from '../../src/features/seats/notifications.js';
import { getEvent, updateEvent } from '../../src/features/seats/records.js';
import { toSearchName } from '../../src/features/users/search-name.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/lib/time.js';

const GIVEN_NAMES = ['Aisha', 'Bruno', 'Chloe', 'Daniel', 'Elif', 'Farid', 'Greta', 'Hugo'];
const FAMILY_NAMES = ['Moreno', 'Okafor', 'Lindgren', 'Patel', 'Brennan', 'Sato', 'Kowalski'];
const AUDIENCE_SIZE = 56;

/** Fans without a story of their own, who fill seats and buy things. Created on first use. */
export async function listAudienceIds({ db }: AppContext): Promise<string[]> {
  const rows = await db.select().from(users).where(like(users.email, 'audience-%'));
  if (rows.length > 0) return rows.map(({ id }) => id);
  const audience = Array.from({ length: AUDIENCE_SIZE }, (_, index) => {
    const displayName = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
    return {
      id: randomUUID(),
      displayName,
      searchName: toSearchName(displayName),
      email: `audience-${index}@footlight.test`,
      birthDate: '1992-09-03',
    };
  });
  await db.insert(users).values(audience);
  return audience.map(({ id }) => id);
}

/** Sells seats in bulk, since checkout would take seconds for this many. */
export async function sellAudienceSeats(context: AppContext, eventId: string, seatCount: number) {
  const event = await getEvent(context, eventId);
  const buyerIds = (await listAudienceIds(context)).slice(0, seatCount);
  const purchaseRows = await context.db
    .insert(purchases)
    .values(
      buyerIds.map((buyerId) => ({
        buyerId,
        sellerIds: [event.starId],
        productKind: event.kind,
        itemId: eventId,
        title: event.title,
        path: getEventPath(event),
        amountCents: event.priceCents,
        dueAt: event.startAt,
        status: 'paid' as const,
        provider: event.mode === 'online' ? ('app_store' as const) : ('card' as const),
        transactionId: randomUUID(),
        paidAt: new Date(),
      })),
    )
    .returning();
  const seatRows = await context.db
    .insert(seats)
    .values(purchaseRows.map(({ id, buyerId }) => ({ eventId, userId: buyerId, purchaseId: id })))
    .returning();
  if (event.mode === 'offline') {
    await context.db
      .insert(tickets)
      .values(seatRows.map(({ id }) => ({ seatId: id, code: generateCode() })));
  }
  await updateEvent(context, eventId, { takenCount: event.takenCount + seatCount });
}

export interface DemoTime {
  /** Days from today; negative for the past. */
  dayOffset: number;
  hour: number;
  durationMin: number;
}

/** The first hour from the given one at which the star is free. A time today is never past. */
export async function findFreeStartAt(
  context: AppContext,
  starId: string,
  { dayOffset, hour, durationMin }: DemoTime,
  zone = 'system',
): Promise<Date> {
  const now = DateTime.now().setZone(zone).startOf('hour');
  const preferredTime = now.plus({ days: dayOffset }).set({ hour });
  const earliestTime = dayOffset < 0 ? preferredTime : now.plus({ hours: 2 });
  let startAt = DateTime.max(preferredTime, earliestTime).toJSDate();
  const buildOverlapFilter = () =>
    and(
      eq(scheduleEntries.starId, starId),
      lt(scheduleEntries.startAt, addMilliseconds(startAt, durationMin * MINUTE_MS)),
      gt(scheduleEntries.endAt, startAt),
    );
  while (await context.db.$count(scheduleEntries, buildOverlapFilter())) {
    startAt = addMilliseconds(startAt, HOUR_MS);
  }
  return startAt;
}
