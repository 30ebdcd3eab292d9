import { and, eq, inArray, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import {
  auditionEntries,
  auditionRounds,
  auditions,
  auditionSubmissions,
} from '../../db/schema/auditions.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { recordAuditEntry } from '../audit/service.js';
import { notifyUsers } from '../notifications/service.js';
import { buildContenderFilter, buildDecisionFilter, getJudgingProgress } from './judging.js';
import { auditionNotifications, getAuditionPath } from './notifications.js';
import { isLatestSubmission } from './queries.js';
import { lockAudition, type AuditionState } from './rounds.js';

/** The least time that shortlisted entrants get for their next video. */
const MIN_ROUND_DURATION_MS = DAY_MS;

async function assertPublishable(context: AppContext, audition: AuditionState): Promise<void> {
  const { id, currentRound, status } = audition;
  if (status !== 'judging') {
    throw new AppError(409, 'audition_round_open', `Round ${currentRound} is ${status}`);
  }
  const { undecidedCount, inReviewCount, shortlistedCount } = await getJudgingProgress(context, id);
  if (undecidedCount + inReviewCount > 0) {
    throw new AppError(
      409,
      'audition_judging_incomplete',
      `undecidedCount is ${undecidedCount} and inReviewCount is ${inReviewCount}`,
    );
  }
  const nextDeadline = audition.rounds[currentRound]?.closesAt;
  const earliestDeadline = addMilliseconds(new Date(), MIN_ROUND_DURATION_MS);
  if (shortlistedCount > 0 && nextDeadline && nextDeadline < earliestDeadline) {
    throw new AppError(
      409,
      'audition_next_round_too_soon',
      `closesAt of round ${currentRound + 1} is before ${earliestDeadline.toISOString()}`,
    );
  }
}

/** Sets the status of every entry in the round. One without an approved video is eliminated. */
async function applyDecisions({ db }: AppContext, audition: AuditionState) {
  const { id, currentRound, rounds } = audition;
  const isFinalRound = currentRound === rounds.length;
  const shortlistedEntryIds = db
    .select({ id: auditionEntries.id })
    .from(auditionEntries)
    .innerJoin(auditionSubmissions, isLatestSubmission)
    .where(and(buildContenderFilter(id), buildDecisionFilter('shortlist')));
  const advancedEntries = await db
    .update(auditionEntries)
    .set(isFinalRound ? { status: 'winner' } : { status: 'shortlisted', round: currentRound + 1 })
    .where(inArray(auditionEntries.id, shortlistedEntryIds))
    .returning({ userId: auditionEntries.userId });
  const eliminatedEntries = await db
    .update(auditionEntries)
    .set({ status: 'eliminated' })
    .where(
      and(
        eq(auditionEntries.auditionId, id),
        eq(auditionEntries.round, currentRound),
        ne(auditionEntries.status, 'winner'),
      ),
    )
    .returning({ userId: auditionEntries.userId });
  return {
    shortlisted: isFinalRound ? [] : advancedEntries,
    winner: isFinalRound ? advancedEntries : [],
    eliminated: eliminatedEntries,
  };
}

/** Publishes all results of `round` at once. Does nothing once it is published or cancelled. */
export async function publishRound(
  context: AppContext,
  staffId: string,
  { auditionId, round }: { auditionId: string; round: number },
): Promise<void> {
  await runTransaction(context, async (context) => {
    const audition = await lockAudition(context, auditionId, 'no key update');
    if (audition.visibility === 'deleted' || audition.rounds[round - 1]?.publishedAt) return;
    if (round !== audition.currentRound) {
      throw new AppError(409, 'audition_round_open', `Round ${round} has not started`);
    }
    await assertPublishable(context, audition);

    const results = await applyDecisions(context, audition);
    await context.db
      .update(auditionRounds)
      .set({ publishedAt: new Date() })
      .where(and(eq(auditionRounds.auditionId, auditionId), eq(auditionRounds.round, round)));
    await context.db
      .update(auditions)
      .set(
        results.shortlisted.length > 0 ? { currentRound: round + 1 } : { completedAt: new Date() },
      )
      .where(eq(auditions.id, auditionId));

    for (const status of ['shortlisted', 'winner', 'eliminated'] as const) {
      const userIds = results[status].map(({ userId }) => userId);
      await notifyUsers(context, userIds, {
        kind: auditionNotifications[status],
        params: { title: audition.title, round },
        path: getAuditionPath(auditionId),
      });
    }
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'audition.publish',
      targetId: auditionId,
      details: { round },
    });
  });
}
