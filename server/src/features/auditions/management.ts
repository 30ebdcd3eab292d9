import { and, eq, gte, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { auditionEntries, auditionRounds, auditions } from '../../db/schema/auditions.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { submitContent } from '../cases/submit-content.js';
import { notifyUsers } from '../notifications/service.js';
import { auditionNotifications } from './notifications.js';
import { findAuditionState, lockAudition, type AuditionState } from './rounds.js';
import type { AuditionInput } from './schemas.js';

/** Entrants rely on the running round: it stays, and its deadline can only move later. */
function assertEditable(audition: AuditionState, input: AuditionInput): void {
  if (audition.status === 'upcoming') return;
  const index = audition.currentRound - 1;
  const previousDeadline = audition.rounds[index]?.closesAt;
  const deadline = input.rounds[index]?.closesAt;
  const isDeadlineKept = previousDeadline && deadline && deadline >= previousDeadline;
  if (audition.status === 'completed' || !isDeadlineKept || input.opensAt > new Date()) {
    throw new AppError(
      409,
      'audition_locked',
      `Audition ${audition.id} is ${audition.status}; round ${audition.currentRound} cannot be shortened or removed`,
    );
  }
}

function assertFirstDeadlineInFuture({ rounds: [firstRound] }: AuditionInput): void {
  if (firstRound && firstRound.closesAt <= new Date()) {
    throw new AppError(400, 'audition_deadline_passed', 'closesAt of round 1 has passed');
  }
}

/** Published rounds are left as they are. */
async function replaceRounds(
  { db }: AppContext,
  auditionId: string,
  currentRound: number,
  rounds: AuditionInput['rounds'],
): Promise<void> {
  await db
    .delete(auditionRounds)
    .where(and(eq(auditionRounds.auditionId, auditionId), gte(auditionRounds.round, currentRound)));
  const rows = rounds.map((round, index) => ({ ...round, auditionId, round: index + 1 }));
  await db.insert(auditionRounds).values(rows.slice(currentRound - 1));
}

export async function saveAudition(
  context: AppContext,
  staffId: string,
  auditionId: string,
  input: AuditionInput,
): Promise<void> {
  const { rounds, ...values } = input;
  await runTransaction(context, async (context) => {
    await lockId(context, auditionId);
    const previous = await findAuditionState(context, auditionId, 'no key update');
    if (previous) assertEditable(previous, input);
    if (!previous || previous.status === 'upcoming') assertFirstDeadlineInFuture(input);

    const visibility = await submitContent(context, {
      targetType: 'audition',
      targetId: auditionId,
      authorId: staffId,
      text: input.brief,
      isTextHeld: false,
      media: { purpose: 'cover', mediaIds: [input.coverMediaId] },
      currentVisibility: previous?.visibility,
    });
    await context.db
      .insert(auditions)
      .values({ ...values, id: auditionId, creatorId: staffId, visibility })
      .onConflictDoUpdate({ target: auditions.id, set: { ...values, visibility } });
    await replaceRounds(context, auditionId, previous?.currentRound ?? 1, rounds);
    const action = previous ? 'audition.update' : 'audition.create';
    await recordAuditEntry(context, { actorId: staffId, action, targetId: auditionId });
  });
}

export async function cancelAudition(
  context: AppContext,
  staffId: string,
  auditionId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const audition = await lockAudition(context, auditionId, 'no key update');
    if (audition.visibility === 'deleted') return;
    if (audition.status === 'completed') {
      throw new AppError(409, 'audition_locked', `Audition ${auditionId} is completed`);
    }
    await context.db
      .update(auditions)
      .set({ visibility: 'deleted' })
      .where(eq(auditions.id, auditionId));
    const entries = await context.db
      .select({ userId: auditionEntries.userId })
      .from(auditionEntries)
      .where(
        and(eq(auditionEntries.auditionId, auditionId), ne(auditionEntries.status, 'eliminated')),
      );
    await notifyUsers(
      context,
      entries.map(({ userId }) => userId),
      {
        kind: auditionNotifications.cancelled,
        params: { title: audition.title },
        path: '/play?pane=auditions',
      },
    );
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'audition.cancel',
      targetId: auditionId,
    });
  });
}
