import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { auditionEntries, auditionSubmissions } from '../../db/schema/auditions.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { submitContent } from '../cases/submit-content.js';
import { assertAdult, type SessionUser } from '../users/session-user.js';
import { lockAudition, type AuditionState } from './rounds.js';

type EntryRow = typeof auditionEntries.$inferSelect;

const buildOwnEntryFilter = (auditionId: string, userId: string) =>
  and(eq(auditionEntries.auditionId, auditionId), eq(auditionEntries.userId, userId));

/** Creates the entry in the first round. Later rounds are open to shortlisted entries only. */
async function enterRound(
  { db }: AppContext,
  audition: AuditionState,
  userId: string,
): Promise<EntryRow> {
  const isOwnEntry = buildOwnEntryFilter(audition.id, userId);
  if (audition.currentRound === 1 && (await db.$count(auditionEntries, isOwnEntry)) === 0) {
    await db.insert(auditionEntries).values({ auditionId: audition.id, userId });
  }
  const [entry] = await db
    .update(auditionEntries)
    .set({ status: 'submitted' })
    .where(and(isOwnEntry, eq(auditionEntries.round, audition.currentRound)))
    .returning();
  if (!entry) {
    throw new AppError(
      403,
      'audition_not_shortlisted',
      `User ${userId} did not reach round ${audition.currentRound}`,
    );
  }
  return entry;
}

/** A new video discards the decision on the previous one. */
async function saveSubmission(context: AppContext, entry: EntryRow, videoMediaId: string) {
  const [previous] = await context.db
    .select()
    .from(auditionSubmissions)
    .where(
      and(eq(auditionSubmissions.entryId, entry.id), eq(auditionSubmissions.round, entry.round)),
    );
  if (previous?.videoMediaId === videoMediaId) return;

  const id = previous?.id ?? randomUUID();
  const visibility = await submitContent(context, {
    targetType: 'audition_entry',
    targetId: id,
    authorId: entry.userId,
    text: '',
    isTextHeld: false,
    media: { purpose: 'audition', mediaIds: [videoMediaId] },
    currentVisibility: previous?.visibility,
  });
  const values = {
    videoMediaId,
    visibility,
    decision: null,
    feedback: '',
    submittedAt: new Date(),
  };
  await context.db
    .insert(auditionSubmissions)
    .values({ id, entryId: entry.id, round: entry.round, ...values })
    .onConflictDoUpdate({ target: auditionSubmissions.id, set: values });
}

/** Enters the audition, or sets or replaces the video of the current round. */
export async function submitVideo(
  context: AppContext,
  user: SessionUser,
  auditionId: string,
  videoMediaId: string,
): Promise<void> {
  assertAdult(user);
  await runTransaction(context, async (context) => {
    await lockId(context, `audition_entry:${user.id}`);
    const audition = await lockAudition(context, auditionId, 'share');
    if (audition.status !== 'open' || audition.visibility !== 'visible') {
      throw new AppError(409, 'audition_closed', `Audition ${auditionId} is ${audition.status}`);
    }
    await saveSubmission(context, await enterRound(context, audition, user.id), videoMediaId);
  });
}

export async function setEntryShowcased(
  context: AppContext,
  userId: string,
  auditionId: string,
  isShowcased: boolean,
): Promise<void> {
  const [entry] = await context.db
    .update(auditionEntries)
    .set({ isShowcased })
    .where(and(buildOwnEntryFilter(auditionId, userId), eq(auditionEntries.status, 'winner')))
    .returning();
  requireFound(entry, `Winning entry of user ${userId}`);
}
