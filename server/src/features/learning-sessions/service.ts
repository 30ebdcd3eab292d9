import { and, countDistinct, eq, gt, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { certificates, learningSessions } from '../../db/schema/learning-sessions.js';
import { hostedEvents, seats } from '../../db/schema/seats.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { updateRoomMember } from '../rooms/service.js';
import { getHostedEvent } from '../seats/queries.js';
import { lockEvent } from '../seats/records.js';
import { getAdmittedSeat, setPublishRequestedAt } from '../seats/room.js';
import { saveEvent } from '../seats/save-event.js';
import { getRequiredSeconds, type HostedEventRow } from '../seats/timing.js';
import { assertAdult, type SessionUser } from '../users/session-user.js';
import type { LearningSessionInput, learningSessionSchema } from './schemas.js';

export function requireSession(event: HostedEventRow): HostedEventRow {
  return requireFound(event.kind === 'session' ? event : undefined, `Learning session ${event.id}`);
}

export async function listObjectives(context: AppContext, sessionId: string): Promise<string[]> {
  const [row] = await context.db
    .select()
    .from(learningSessions)
    .where(eq(learningSessions.id, sessionId));
  return requireFound(row, `Learning session ${sessionId}`).objectives;
}

async function countTaughtLearners({ db }: AppContext, starId: string): Promise<number> {
  const [row] = await db
    .select({ learnerCount: countDistinct(seats.userId) })
    .from(seats)
    .innerJoin(hostedEvents, eq(hostedEvents.id, seats.eventId))
    .where(
      and(
        eq(hostedEvents.starId, starId),
        eq(hostedEvents.kind, 'session'),
        gt(seats.attendedSeconds, 0),
      ),
    );
  return row?.learnerCount ?? 0;
}

export async function getLearningSession(
  context: AppContext,
  viewerId: string,
  sessionId: string,
): Promise<z.infer<typeof learningSessionSchema>> {
  const event = await getHostedEvent(context, viewerId, 'session', sessionId);
  const [seat] = await context.db
    .select({
      hasPublishRequest: sql<boolean>`${seats.publishRequestedAt} is not null`,
      attendedSeconds: seats.attendedSeconds,
      certificateId: certificates.id,
    })
    .from(seats)
    .leftJoin(certificates, eq(certificates.seatId, seats.id))
    .where(and(eq(seats.eventId, sessionId), eq(seats.userId, viewerId)));
  return {
    ...event,
    objectives: await listObjectives(context, sessionId),
    requiredSeconds: getRequiredSeconds(event),
    taughtCount: await countTaughtLearners(context, event.starId),
    seat: seat ?? null,
  };
}

/** Creates or edits the session. The app chooses `id`, so a retried request acts once. */
export function saveLearningSession(
  context: AppContext,
  input: LearningSessionInput & { id: string; starId: string; isTextHeld: boolean },
) {
  const { objectives, isTextHeld, ...values } = input;
  return runTransaction(context, async (context) => {
    const { id, starId } = await saveEvent(context, {
      values: { ...values, kind: 'session', mode: 'online', startAt: new Date(input.startAt) },
      detailLines: objectives,
      isTextHeld,
    });
    await context.db
      .insert(learningSessions)
      .values({ id, objectives })
      .onConflictDoUpdate({ target: learningSessions.id, set: { objectives } });
    return getLearningSession(context, starId, id);
  });
}

/** Like calls and meetups, appearing on camera is for adults. Withdrawing also ends publishing. */
export async function setPublishRequest(
  context: AppContext,
  user: SessionUser,
  sessionId: string,
  isRequested: boolean,
): Promise<void> {
  if (isRequested) assertAdult(user);
  await runTransaction(context, async (context) => {
    const session = requireSession(await lockEvent(context, sessionId));
    const seat = await getAdmittedSeat(context, session, user.id);
    const requestedAt = isRequested ? (seat.publishRequestedAt ?? new Date()) : null;
    await setPublishRequestedAt(context, session, seat, requestedAt);
    if (!isRequested) {
      await updateRoomMember(context, { roomId: sessionId, userId: user.id }, { role: 'viewer' });
    }
  });
}
