import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../src/context.js';
import { presenceIntervals } from '../src/db/schema/rooms.js';
import { runTransaction } from '../src/db/transaction.js';
import type { LearningSessionInput } from '../src/features/learning-sessions/schemas.js';
import { saveLearningSession } from '../src/features/learning-sessions/service.js';
import type { MeetupInput } from '../src/features/meetups/schemas.js';
import { saveMeetup } from '../src/features/meetups/service.js';
import { replaceScheduleEntry } from '../src/features/schedule/service.js';
import { openEventRoom, scheduleEventSync, syncEvent } from '../src/features/seats/lifecycle.js';
import { lockEvent, updateEvent } from '../src/features/seats/records.js';
import { formatLocalTime, getEndAt } from '../src/features/seats/timing.js';
import { addMilliseconds, DAY_MS } from '../src/lib/time.js';

const getDefaultStartAt = () => addMilliseconds(new Date(), 3 * DAY_MS);

export function buildSessionInput(
  overrides: Partial<LearningSessionInput> = {},
): LearningSessionInput {
  return {
    title: 'Fresh pasta, from flour to plate',
    description: '',
    objectives: ['Mix and rest a silky egg dough'],
    coverMediaId: null,
    startAt: getDefaultStartAt().toISOString(),
    durationMin: 60,
    capacity: 40,
    priceCents: 2499,
    ...overrides,
  };
}

export function buildMeetupInput(
  mode: 'online' | 'offline',
  { startAt = getDefaultStartAt(), capacity = 12, timeZone = 'America/Chicago' } = {},
): MeetupInput {
  const localStartAt = formatLocalTime(startAt, timeZone);
  const venue = { name: 'The Harbor Room', address: '214 Canal Street, Chicago', timeZone };
  return {
    title: 'Coffee before the soundcheck',
    description: '',
    coverMediaId: null,
    durationMin: 60,
    terms:
      mode === 'online'
        ? { mode, capacity, startAt: startAt.toISOString(), priceCents: 1999 }
        : { mode, capacity, localStartAt, venue, priceCents: 4500 },
  };
}

export function createLearningSession(
  context: AppContext,
  starId: string,
  overrides?: Partial<LearningSessionInput>,
) {
  const submission = { id: randomUUID(), starId, isTextHeld: false };
  return saveLearningSession(context, { ...buildSessionInput(overrides), ...submission });
}

export function createMeetup(context: AppContext, starId: string, input: MeetupInput) {
  return saveMeetup(context, { ...input, id: randomUUID(), starId, isTextHeld: false });
}

/** Moves an event to `startAt`, and its recorded presence by the same amount. */
export async function moveEvent(
  context: AppContext,
  eventId: string,
  startAt: Date,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const previous = await lockEvent(context, eventId);
    const offsetMs = startAt.getTime() - previous.startAt.getTime();
    const startedAt = previous.startedAt && addMilliseconds(previous.startedAt, offsetMs);
    const event = await updateEvent(context, eventId, { startAt, startedAt });
    const { id, starId, kind } = event;
    await replaceScheduleEntry(context, { id, starId, kind, startAt, endAt: getEndAt(event) });

    const offset = sql`make_interval(secs => ${offsetMs / 1000})`;
    await context.db
      .update(presenceIntervals)
      .set({
        connectedAt: sql`${presenceIntervals.connectedAt} + ${offset}`,
        disconnectedAt: sql`${presenceIntervals.disconnectedAt} + ${offset}`,
      })
      .where(eq(presenceIntervals.roomId, eventId));
    if (event.mode === 'online') await openEventRoom(context, event);
    await scheduleEventSync(context, event);
  });
  await syncEvent(context, eventId);
}
