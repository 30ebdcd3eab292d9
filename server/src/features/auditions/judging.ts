import { and, count, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { auditionEntries, auditions, auditionSubmissions } from '../../db/schema/auditions.js';
import { media } from '../../db/schema/media.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { toMediaAsset } from '../media/assets.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { isLatestSubmission } from './queries.js';
import { lockAudition } from './rounds.js';
import type { DecisionInput, SubmissionQuery } from './schemas.js';

const isApproved = eq(auditionSubmissions.visibility, 'visible');
/** False for a banned or deleted account. A null viewer has no blocks. */
const hasActiveEntrant = buildAuthorFilter(sql`null`, auditionEntries.userId);

export const buildDecisionFilter = (decision: SubmissionQuery['decision']) =>
  and(
    isApproved,
    decision === 'undecided'
      ? isNull(auditionSubmissions.decision)
      : eq(auditionSubmissions.decision, decision),
  );

/** The entries of the current round. */
export const buildContenderFilter = (auditionId: string) =>
  and(
    eq(auditionEntries.auditionId, auditionId),
    eq(
      auditionEntries.round,
      sql`(select ${auditions.currentRound} from ${auditions} where ${auditions.id} = ${auditionId})`,
    ),
    hasActiveEntrant,
  );

export async function listSubmissions(
  context: AppContext,
  auditionId: string,
  query: SubmissionQuery,
) {
  const { entryNumber } = auditionEntries;
  const keyset = buildKeyset(query, entryNumber, auditionSubmissions.id, 'asc');
  const rows = await context.db
    .select({ submission: auditionSubmissions, entryNumber, video: media })
    .from(auditionEntries)
    .innerJoin(auditionSubmissions, isLatestSubmission)
    .innerJoin(media, eq(media.id, auditionSubmissions.videoMediaId))
    .where(
      and(buildContenderFilter(auditionId), buildDecisionFilter(query.decision), keyset.filter),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => ({
    ...row.submission,
    entryNumber: row.entryNumber,
    video: toMediaAsset(context, row.video),
  }));
  return buildPage(items, query, (item) => item.entryNumber);
}

export async function getJudgingProgress(context: AppContext, auditionId: string) {
  const countRows = (filter: SQL | undefined) =>
    sql`count(*) filter (where ${filter})`.mapWith(Number);
  const [progress] = await context.db
    .select({
      undecidedCount: countRows(buildDecisionFilter('undecided')),
      shortlistedCount: countRows(buildDecisionFilter('shortlist')),
      eliminatedCount: countRows(buildDecisionFilter('eliminate')),
      inReviewCount: countRows(inArray(auditionSubmissions.visibility, ['pending', 'hidden'])),
    })
    .from(auditionEntries)
    .innerJoin(auditionSubmissions, isLatestSubmission)
    .where(buildContenderFilter(auditionId));
  return requireFound(progress, `Progress of audition ${auditionId}`);
}

/** The videos that await a decision, across all running auditions. */
export async function getJudgingQueue({ db }: AppContext) {
  const [queue] = await db
    .select({ undecidedCount: count() })
    .from(auditions)
    .innerJoin(
      auditionEntries,
      and(
        eq(auditionEntries.auditionId, auditions.id),
        eq(auditionEntries.round, auditions.currentRound),
      ),
    )
    .innerJoin(auditionSubmissions, isLatestSubmission)
    .where(
      and(
        isNull(auditions.completedAt),
        ne(auditions.visibility, 'deleted'),
        hasActiveEntrant,
        buildDecisionFilter('undecided'),
      ),
    );
  return requireFound(queue, 'Judging queue');
}

/** A decision can be changed until the round is published, and the entrant sees none before. */
export async function decideSubmission(
  context: AppContext,
  staffId: string,
  { auditionId, submissionId }: { auditionId: string; submissionId: string },
  { videoMediaId, decision, feedback }: DecisionInput,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const audition = await lockAudition(context, auditionId, 'share');
    const updatedRows = await context.db
      .update(auditionSubmissions)
      .set({ decision, feedback })
      .from(auditionEntries)
      .where(
        and(
          eq(auditionSubmissions.id, submissionId),
          eq(auditionSubmissions.videoMediaId, videoMediaId),
          isApproved,
          isLatestSubmission,
          buildContenderFilter(auditionId),
        ),
      )
      .returning({ id: auditionSubmissions.id });
    if (updatedRows.length === 0 || audition.status === 'completed') {
      throw new AppError(
        409,
        'audition_submission_changed',
        `videoMediaId ${videoMediaId} is not the video of an unpublished submission ${submissionId}`,
      );
    }
    await recordAuditEntry(context, {
      actorId: staffId,
      action: `audition_entry.${decision}`,
      targetId: submissionId,
    });
  });
}
