import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { certificates } from '../../db/schema/learning-sessions.js';
import { meetupVenues, tickets } from '../../db/schema/meetups.js';
import { hostedEvents, seats } from '../../db/schema/seats.js';
import { starProfiles } from '../../db/schema/stars.js';
import { requireFound } from '../../http/errors.js';
import { selectMediaRow, toMediaAsset } from '../media/assets.js';
import type { SessionUser } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';
import { buildVisibilityFilter } from '../visibility/filter.js';
import { getEvent, requireHostOrStaff } from './records.js';
import type { HostedEvent, hostedEventQuerySchema } from './schemas.js';
import { formatLocalTime, getEndAt, getRoomOpensAt, type HostedEventRow } from './timing.js';

const buildHasSeat = (viewerId: string) =>
  sql<boolean>`${hostedEvents.id} in (select event_id from seats where user_id = ${viewerId})`;

const buildListedFilter = (viewerId: string) =>
  buildVisibilityFilter(viewerId, {
    id: hostedEvents.id,
    authorId: hostedEvents.starId,
    visibility: hostedEvents.visibility,
  });

/** A seat holder keeps access to an event that reports have hidden: they need its ticket or room. */
const buildReadableFilter = (viewerId: string) =>
  or(
    buildListedFilter(viewerId),
    and(buildHasSeat(viewerId), inArray(hostedEvents.visibility, ['visible', 'hidden'])),
  );

function selectEvents({ db }: AppContext, viewerId: string) {
  return db
    .select({
      event: hostedEvents,
      star: selectUserSummary(hostedEvents.starId),
      field: starProfiles.field,
      occupation: starProfiles.occupation,
      cover: selectMediaRow(hostedEvents.coverMediaId),
      venue: meetupVenues,
      hasSeat: buildHasSeat(viewerId),
      hasReservation: sql<boolean>`exists (
        select from purchase_intents
        where item_id = ${hostedEvents.id} and buyer_id = ${viewerId} and status = 'open'
      )`,
    })
    .from(hostedEvents)
    .innerJoin(starProfiles, eq(starProfiles.userId, hostedEvents.starId))
    .leftJoin(meetupVenues, eq(meetupVenues.meetupId, hostedEvents.id));
}

type SelectedEvent = Awaited<ReturnType<typeof selectEvents>>[number];

function toHostedEvent(
  context: AppContext,
  { event, cover, venue, hasReservation, ...row }: SelectedEvent,
) {
  return {
    ...event,
    ...row,
    cover: cover && toMediaAsset(context, cover),
    venue: venue && { ...venue, localStartAt: formatLocalTime(event.startAt, venue.timeZone) },
    endAt: getEndAt(event),
    roomOpensAt: event.mode === 'online' ? getRoomOpensAt(event) : null,
    availableCount: event.capacity - event.takenCount + Number(hasReservation),
  } satisfies HostedEvent;
}

export async function getHostedEvent(
  context: AppContext,
  viewerId: string,
  kind: HostedEventRow['kind'],
  eventId: string,
) {
  const [row] = await selectEvents(context, viewerId).where(
    and(eq(hostedEvents.id, eventId), eq(hostedEvents.kind, kind), buildReadableFilter(viewerId)),
  );
  return toHostedEvent(context, requireFound(row, `Event ${eventId}`));
}

export async function canReadEvent(context: AppContext, viewerId: string, eventId: string) {
  const isReadable = and(eq(hostedEvents.id, eventId), buildReadableFilter(viewerId));
  return (await context.db.$count(hostedEvents, isReadable)) > 0;
}

export async function listHostedEvents(
  context: AppContext,
  viewerId: string,
  query: z.infer<typeof hostedEventQuerySchema>,
) {
  const isUpcoming = query.period === 'upcoming';
  const keyset = buildKeyset(
    query,
    hostedEvents.startAt,
    hostedEvents.id,
    isUpcoming ? 'asc' : 'desc',
  );
  const scopeFilters = {
    listed: buildListedFilter(viewerId),
    booked: and(buildHasSeat(viewerId), buildReadableFilter(viewerId)),
    hosted: and(eq(hostedEvents.starId, viewerId), buildListedFilter(viewerId)),
  };
  const rows = await selectEvents(context, viewerId)
    .where(
      and(
        scopeFilters[query.scope],
        inArray(hostedEvents.status, isUpcoming ? ['scheduled', 'live'] : ['ended', 'cancelled']),
        query.kind && eq(hostedEvents.kind, query.kind),
        query.starId ? eq(hostedEvents.starId, query.starId) : undefined,
        query.field && eq(starProfiles.field, query.field),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(
    rows.map((row) => toHostedEvent(context, row)),
    query,
    (event) => event.startAt,
  );
}

export async function listAttendees(
  context: AppContext,
  user: SessionUser,
  eventId: string,
  query: PageQuery,
) {
  requireHostOrStaff(await getEvent(context, eventId), user);
  const keyset = buildKeyset(query, seats.createdAt, seats.id, 'asc');
  const rows = await context.db
    .select({
      id: seats.id,
      createdAt: seats.createdAt,
      user: selectUserSummary(seats.userId),
      attendedSeconds: seats.attendedSeconds,
      hasCertificate: sql<boolean>`${certificates.id} is not null`,
      checkedInAt: tickets.checkedInAt,
    })
    .from(seats)
    .leftJoin(certificates, eq(certificates.seatId, seats.id))
    .leftJoin(tickets, eq(tickets.seatId, seats.id))
    .where(and(eq(seats.eventId, eventId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (seat) => seat.createdAt);
}
