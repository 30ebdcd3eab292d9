import { and, eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { roomMembers } from '../../db/schema/rooms.js';
import { seats } from '../../db/schema/seats.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { listPresenceIntervals } from '../rooms/presence.js';
import { admitRoomMember, updateRoomMember } from '../rooms/service.js';
import { selectUserSummary } from '../users/summary.js';
import { measureConnectedSeconds } from './attendance.js';
import { publishAttendeesChange } from './events.js';
import { openEventRoom, syncEvent } from './lifecycle.js';
import { getEvent, getSeat, lockEvent, requireHost, type Seat } from './records.js';
import type { eventRosterSchema, ParticipantChanges } from './schemas.js';
import {
  getRequiredSeconds,
  getRoomOpensAt,
  isEventFinished,
  type HostedEventRow,
} from './timing.js';

function assertRoomOpen(event: HostedEventRow): void {
  requireFound(event.mode === 'online' ? event : undefined, `Room of event ${event.id}`);
  if (isEventFinished(event)) {
    throw new AppError(409, 'event_finished', `Event ${event.id} is ${event.status}`);
  }
  const opensAt = getRoomOpensAt(event);
  if (opensAt > new Date()) {
    const message = `Room of event ${event.id} opens at ${opensAt.toISOString()}`;
    throw new AppError(409, 'event_room_not_open', message, { opensAt });
  }
}

/** Lets the host or a seat holder join the room over the socket. Learners join as viewers. */
export async function enterEventRoom(
  context: AppContext,
  userId: string,
  eventId: string,
): Promise<void> {
  const isHost = (await getEvent(context, eventId)).starId === userId;
  if (!isHost) await getSeat(context, eventId, userId);
  // Applies a deadline whose job has not run yet.
  await syncEvent(context, eventId);
  await runTransaction(context, async (context) => {
    const event = await lockEvent(context, eventId);
    assertRoomOpen(event);
    // The seat may have been revoked since the first check.
    if (!isHost) await getSeat(context, eventId, userId);
    await openEventRoom(context, event);
    const role = isHost || event.kind === 'meetup' ? 'publisher' : 'viewer';
    await admitRoomMember(context, { roomId: eventId, userId, role });
  });
}

/** Everyone who has entered the room and was not removed. `capacity` bounds the list. */
export async function getEventRoster(
  context: AppContext,
  hostId: string,
  eventId: string,
): Promise<z.infer<typeof eventRosterSchema>> {
  const event = requireHost(await getEvent(context, eventId), hostId);
  const participants = await context.db
    .select({
      user: selectUserSummary(seats.userId),
      role: roomMembers.role,
      isConnected: roomMembers.isConnected,
      isMutedByHost: roomMembers.isMutedByHost,
      publishRequestedAt: seats.publishRequestedAt,
    })
    .from(seats)
    .innerJoin(
      roomMembers,
      and(eq(roomMembers.roomId, seats.eventId), eq(roomMembers.userId, seats.userId)),
    )
    .where(and(eq(seats.eventId, eventId), eq(roomMembers.isRemoved, false)))
    .orderBy(roomMembers.role, seats.publishRequestedAt, roomMembers.createdAt);

  const intervals = await listPresenceIntervals(context, eventId);
  const hostIntervals = intervals.filter(({ userId }) => userId === hostId);
  const hostSeconds = measureConnectedSeconds(hostIntervals, event.startAt, new Date());
  return {
    participants,
    remainingRequiredSeconds: Math.max(0, getRequiredSeconds(event) - hostSeconds),
  };
}

export async function setPublishRequestedAt(
  context: AppContext,
  event: HostedEventRow,
  seat: Seat,
  publishRequestedAt: Date | null,
): Promise<void> {
  await context.db.update(seats).set({ publishRequestedAt }).where(eq(seats.id, seat.id));
  publishAttendeesChange(context, event.id, [event.starId, seat.userId]);
}

async function demoteOtherLearners(context: AppContext, event: HostedEventRow): Promise<void> {
  const publishers = await context.db
    .select({ roomId: roomMembers.roomId, userId: roomMembers.userId })
    .from(roomMembers)
    .where(
      and(
        eq(roomMembers.roomId, event.id),
        eq(roomMembers.role, 'publisher'),
        ne(roomMembers.userId, event.starId),
      ),
    );
  for (const member of publishers) await updateRoomMember(context, member, { role: 'viewer' });
}

/** One learner publishes at a time, and only at their own request, since it turns their camera on. */
export async function moderateParticipant(
  context: AppContext,
  hostId: string,
  { eventId, userId }: { eventId: string; userId: string },
  changes: ParticipantChanges,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const event = requireHost(await lockEvent(context, eventId), hostId);
    assertRoomOpen(event);
    const seat = await getSeat(context, eventId, userId);
    if (changes.role && event.kind !== 'session') {
      throw new AppError(400, 'invalid_request', 'role applies to learning sessions only');
    }
    if (changes.role === 'publisher') {
      if (!seat.publishRequestedAt) {
        throw new AppError(409, 'publish_not_requested', `User ${userId} has no publish request`);
      }
      await demoteOtherLearners(context, event);
    }

    const isMember = await updateRoomMember(context, { roomId: eventId, userId }, changes);
    requireFound(isMember ? seat : undefined, `Member ${userId} of room ${eventId}`);
    const isRequestAnswered = changes.role !== undefined || changes.isRemoved;
    await setPublishRequestedAt(
      context,
      event,
      seat,
      isRequestAnswered ? null : seat.publishRequestedAt,
    );
  });
}

/** The seat of an attendee who has entered the open room and was not removed. */
export async function getAdmittedSeat(
  context: AppContext,
  event: HostedEventRow,
  userId: string,
): Promise<Seat> {
  assertRoomOpen(event);
  const isAdmitted = and(
    eq(roomMembers.roomId, event.id),
    eq(roomMembers.userId, userId),
    eq(roomMembers.isRemoved, false),
  );
  const memberCount = await context.db.$count(roomMembers, isAdmitted);
  const seat = await getSeat(context, event.id, userId);
  return requireFound(memberCount > 0 ? seat : undefined, `Member ${userId} of room ${event.id}`);
}
