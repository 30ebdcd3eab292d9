import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { hostedEvents, seats } from '../../db/schema/seats.js';
import { requireFound } from '../../http/errors.js';
import type { SessionUser } from '../users/session-user.js';
import { publishEventChange } from './events.js';
import type { HostedEventRow } from './timing.js';

export type Seat = typeof seats.$inferSelect;

function selectEvent({ db }: AppContext, eventId: string) {
  return db.select().from(hostedEvents).where(eq(hostedEvents.id, eventId));
}

export async function findEvent(context: AppContext, eventId: string) {
  const [event] = await selectEvent(context, eventId);
  return event;
}

export async function getEvent(context: AppContext, eventId: string): Promise<HostedEventRow> {
  return requireFound(await findEvent(context, eventId), `Event ${eventId}`);
}

/** Serializes every change of an event's seats and status. */
export async function lockEvent(context: AppContext, eventId: string): Promise<HostedEventRow> {
  const [event] = await selectEvent(context, eventId).for('no key update');
  return requireFound(event, `Event ${eventId}`);
}

export function requireHost(event: HostedEventRow, userId: string): HostedEventRow {
  return requireFound(event.starId === userId ? event : undefined, `Event ${event.id}`);
}

export function requireHostOrStaff(event: HostedEventRow, user: SessionUser): HostedEventRow {
  return user.role === 'staff' ? event : requireHost(event, user.id);
}

export async function updateEvent(
  context: AppContext,
  eventId: string,
  changes: Partial<HostedEventRow>,
): Promise<HostedEventRow> {
  const [event] = await context.db
    .update(hostedEvents)
    .set(changes)
    .where(eq(hostedEvents.id, eventId))
    .returning();
  publishEventChange(context, eventId);
  return requireFound(event, `Event ${eventId}`);
}

export async function findSeat(context: AppContext, eventId: string, userId: string) {
  const [seat] = await context.db
    .select()
    .from(seats)
    .where(and(eq(seats.eventId, eventId), eq(seats.userId, userId)));
  return seat;
}

export async function getSeat(context: AppContext, eventId: string, userId: string): Promise<Seat> {
  const seat = await findSeat(context, eventId, userId);
  return requireFound(seat, `Seat of user ${userId} at event ${eventId}`);
}

export function listSeats(context: AppContext, eventId: string): Promise<Seat[]> {
  return context.db.select().from(seats).where(eq(seats.eventId, eventId));
}
