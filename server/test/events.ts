import { and, eq } from 'drizzle-orm';
import { vi } from 'vitest';
import { buildMeetupInput, createLearningSession, createMeetup } from '../dev/event-factories.js';
import { notifications } from '../src/db/schema/notifications.js';
import { presenceIntervals, roomMembers } from '../src/db/schema/rooms.js';
import type { LearningSessionInput } from '../src/features/learning-sessions/schemas.js';
import { addMilliseconds, MINUTE_MS } from '../src/lib/time.js';
import { buyItem } from './purchases.js';
import type { TestServer } from './server.js';
import { createFan, createStar, type TestUser } from './users.js';

interface TestEvent {
  id: string;
  startAt: Date;
}

export async function createOpenSession(
  server: TestServer,
  overrides?: Partial<LearningSessionInput>,
) {
  const star = await createStar(server);
  return { star, event: await createLearningSession(server.context, star.id, overrides) };
}

export async function createOpenMeetup(
  server: TestServer,
  ...input: Parameters<typeof buildMeetupInput>
) {
  const star = await createStar(server);
  return { star, event: await createMeetup(server.context, star.id, buildMeetupInput(...input)) };
}

export async function createAttendee(
  server: TestServer,
  event: { id: string; kind: 'session' | 'meetup' },
) {
  const fan = await createFan(server);
  return { fan, purchaseId: await buyItem(server, fan, event.kind, event.id) };
}

/** A session three days ahead with one sold seat. */
export async function createBookedSession(
  server: TestServer,
  overrides?: Partial<LearningSessionInput>,
) {
  const { star, event } = await createOpenSession(server, overrides);
  return { star, event, ...(await createAttendee(server, event)) };
}

export async function createBookedMeetup(server: TestServer, mode: 'online' | 'offline') {
  const { star, event } = await createOpenMeetup(server, mode);
  return { star, event, ...(await createAttendee(server, event)) };
}

const getTimeAtMinute = (event: TestEvent, minute: number) =>
  addMilliseconds(event.startAt, Math.round(minute * MINUTE_MS));

/** Sets the clock relative to the event's start, without running jobs. */
export function setClockToMinute(event: TestEvent, minute: number): void {
  vi.setSystemTime(getTimeAtMinute(event, minute));
}

export async function advanceToMinute(server: TestServer, event: TestEvent, minute: number) {
  setClockToMinute(event, minute);
  await server.runJobs();
}

export const enterRoom = (user: TestUser, event: TestEvent) =>
  user.api.post(`/events/${event.id}/room-entry`);

/** Opens the room five minutes early and admits `users`. */
export async function enterLobby(event: TestEvent, users: TestUser[]): Promise<void> {
  setClockToMinute(event, -5);
  for (const user of users) await enterRoom(user, event).expect(204);
}

/** Records what the media server would: connections between minutes of the event. */
export async function recordPresence(
  server: TestServer,
  event: TestEvent,
  user: TestUser,
  minuteRanges: [from: number, to?: number][],
): Promise<void> {
  await server.db.insert(presenceIntervals).values(
    minuteRanges.map(([from, to]) => ({
      roomId: event.id,
      userId: user.id,
      connectedAt: getTimeAtMinute(event, from),
      disconnectedAt: to === undefined ? null : getTimeAtMinute(event, to),
    })),
  );
}

export async function findRoomMember(server: TestServer, event: TestEvent, user: TestUser) {
  const [member] = await server.db
    .select()
    .from(roomMembers)
    .where(and(eq(roomMembers.roomId, event.id), eq(roomMembers.userId, user.id)));
  return member;
}

/** Unlike the inbox, includes reminders that are not due yet. */
export async function listStoredNotificationTypes(
  server: TestServer,
  user: TestUser,
): Promise<string[]> {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id))
    .orderBy(notifications.deliverAt);
  return rows.map(({ type }) => type);
}
