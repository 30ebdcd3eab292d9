import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { meetupVenues, tickets } from '../../db/schema/meetups.js';
import { seats } from '../../db/schema/seats.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { formatCode } from '../seats/codes.js';
import { getHostedEvent } from '../seats/queries.js';
import { assertEventUnsold, saveEvent } from '../seats/save-event.js';
import { formatLocalTime, type HostedEventRow } from '../seats/timing.js';
import type { MeetupInput, meetupSchema } from './schemas.js';

type Venue = Omit<typeof meetupVenues.$inferSelect, 'meetupId'>;

export const listVenueLines = (venue?: Venue) => (venue ? [venue.name, venue.address] : []);

export async function findVenue({ db }: AppContext, meetupId: string): Promise<Venue | undefined> {
  const { name, address, timeZone } = meetupVenues;
  const [venue] = await db
    .select({ name, address, timeZone })
    .from(meetupVenues)
    .where(eq(meetupVenues.meetupId, meetupId));
  return venue;
}

export async function getMeetup(
  context: AppContext,
  viewerId: string,
  meetupId: string,
): Promise<z.infer<typeof meetupSchema>> {
  const event = await getHostedEvent(context, viewerId, 'meetup', meetupId);
  const [ticket] = await context.db
    .select({ code: tickets.code, checkedInAt: tickets.checkedInAt })
    .from(tickets)
    .innerJoin(seats, eq(seats.id, tickets.seatId))
    .where(and(eq(seats.eventId, meetupId), eq(seats.userId, viewerId)));
  return { ...event, ticket: ticket ? { ...ticket, code: formatCode(ticket.code) } : null };
}

function resolveStartAt(terms: MeetupInput['terms']): Date {
  if (terms.mode === 'online') return new Date(terms.startAt);
  const { localStartAt, venue } = terms;
  const startAt = DateTime.fromISO(localStartAt, { zone: venue.timeZone }).toJSDate();
  // Luxon moves a time that a clock change skips, which would start the meetup an hour later.
  if (formatLocalTime(startAt, venue.timeZone) !== localStartAt) {
    const message = `localStartAt ${localStartAt} does not exist in timeZone ${venue.timeZone}`;
    throw new AppError(400, 'venue_time_invalid', message);
  }
  return startAt;
}

async function replaceVenue(
  context: AppContext,
  event: HostedEventRow,
  venue?: Venue,
): Promise<void> {
  if (isDeepStrictEqual(await findVenue(context, event.id), venue)) return;
  assertEventUnsold(event);
  await context.db.delete(meetupVenues).where(eq(meetupVenues.meetupId, event.id));
  if (venue) await context.db.insert(meetupVenues).values({ ...venue, meetupId: event.id });
}

/** Creates or edits the meetup. The app chooses `id`, so a retried request acts once. */
export function saveMeetup(
  context: AppContext,
  input: MeetupInput & { id: string; starId: string; isTextHeld: boolean },
) {
  const { terms, isTextHeld, ...values } = input;
  const { mode, capacity, priceCents } = terms;
  const venue = terms.mode === 'offline' ? terms.venue : undefined;
  return runTransaction(context, async (context) => {
    const event = await saveEvent(context, {
      values: {
        ...values,
        kind: 'meetup',
        mode,
        capacity,
        priceCents,
        startAt: resolveStartAt(terms),
      },
      detailLines: listVenueLines(venue),
      isTextHeld,
    });
    await replaceVenue(context, event, venue);
    return getMeetup(context, event.starId, event.id);
  });
}
