import { and, asc, eq, isNotNull, isNull, ne, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import {
  auditionEntries,
  auditionRounds,
  auditions,
  auditionSubmissions,
} from '../../db/schema/auditions.js';
import { media } from '../../db/schema/media.js';
import { requireFound } from '../../http/errors.js';
import { toMediaAsset } from '../media/assets.js';
import type { SessionUser } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';
import { buildItemFilter, buildVisibilityFilter } from '../visibility/filter.js';
import { getAuditionStatus } from './rounds.js';
import type { Audition, AuditionQuery, AuditionSummary } from './schemas.js';

const MAX_SHOWCASED_WINNER_COUNT = 20;

const SCOPE_FILTERS: Record<AuditionQuery['scope'], SQL> = {
  current: isNull(auditions.completedAt),
  entered: isNotNull(auditionEntries.id),
  completed: isNotNull(auditions.completedAt),
};

/** Joins an entry to its video for the last round that it reached. */
export const isLatestSubmission = and(
  eq(auditionSubmissions.entryId, auditionEntries.id),
  eq(auditionSubmissions.round, auditionEntries.round),
);

function buildAuditionFilter(viewer: SessionUser): SQL {
  const { id, creatorId, visibility } = auditions;
  if (viewer.role === 'staff') return ne(visibility, 'deleted');
  return buildItemFilter(viewer.id, { id, authorId: creatorId, visibility });
}

function selectAuditions({ db }: AppContext, viewerId: string) {
  return db
    .select({
      audition: auditions,
      cover: media,
      closesAt: auditionRounds.closesAt,
      entry: auditionEntries,
      roundCount: db.$count(auditionRounds, eq(auditionRounds.auditionId, auditions.id)),
      entrantCount: db.$count(auditionEntries, eq(auditionEntries.auditionId, auditions.id)),
    })
    .from(auditions)
    .innerJoin(media, eq(media.id, auditions.coverMediaId))
    .innerJoin(
      auditionRounds,
      and(
        eq(auditionRounds.auditionId, auditions.id),
        eq(auditionRounds.round, auditions.currentRound),
      ),
    )
    .leftJoin(
      auditionEntries,
      and(eq(auditionEntries.auditionId, auditions.id), eq(auditionEntries.userId, viewerId)),
    );
}

function toSummary(
  context: AppContext,
  { audition, cover, ...row }: Awaited<ReturnType<typeof selectAuditions>>[number],
): AuditionSummary {
  return {
    ...audition,
    ...row,
    cover: toMediaAsset(context, cover),
    status: getAuditionStatus(audition, row.closesAt),
  };
}

export async function listAuditions(
  context: AppContext,
  viewer: SessionUser,
  query: AuditionQuery,
) {
  const keyset = buildKeyset(query, auditions.opensAt, auditions.id);
  const rows = await selectAuditions(context, viewer.id)
    .where(
      and(
        SCOPE_FILTERS[query.scope],
        query.field && eq(auditions.field, query.field),
        buildAuditionFilter(viewer),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toSummary(context, row));
  return buildPage(items, query, (audition) => audition.opensAt);
}

async function listRounds(context: AppContext, auditionId: string, viewerId: string) {
  const rows = await context.db
    .select({ round: auditionRounds, submission: auditionSubmissions, video: media })
    .from(auditionRounds)
    .leftJoin(
      auditionEntries,
      and(eq(auditionEntries.auditionId, auditionId), eq(auditionEntries.userId, viewerId)),
    )
    .leftJoin(
      auditionSubmissions,
      and(
        eq(auditionSubmissions.entryId, auditionEntries.id),
        eq(auditionSubmissions.round, auditionRounds.round),
      ),
    )
    .leftJoin(media, eq(media.id, auditionSubmissions.videoMediaId))
    .where(eq(auditionRounds.auditionId, auditionId))
    .orderBy(asc(auditionRounds.round));
  return rows.map(({ round, submission, video }) => ({
    ...round,
    submission: submission &&
      video && {
        video: toMediaAsset(context, video),
        visibility: submission.visibility,
        feedback: round.publishedAt ? submission.feedback : '',
      },
  }));
}

const buildWinnerFilter = (auditionId: string) =>
  and(eq(auditionEntries.auditionId, auditionId), eq(auditionEntries.status, 'winner'));

async function listShowcasedWinners(context: AppContext, auditionId: string, viewerId: string) {
  const { id, visibility, videoMediaId } = auditionSubmissions;
  const rows = await context.db
    .select({ submissionId: id, user: selectUserSummary(auditionEntries.userId), video: media })
    .from(auditionEntries)
    .innerJoin(auditionSubmissions, isLatestSubmission)
    .innerJoin(media, eq(media.id, videoMediaId))
    .where(
      and(
        buildWinnerFilter(auditionId),
        eq(auditionEntries.isShowcased, true),
        buildVisibilityFilter(viewerId, { id, authorId: auditionEntries.userId, visibility }),
      ),
    )
    .orderBy(asc(auditionEntries.entryNumber))
    .limit(MAX_SHOWCASED_WINNER_COUNT);
  return rows.map((row) => ({ ...row, video: toMediaAsset(context, row.video) }));
}

export async function getAudition(
  context: AppContext,
  viewer: SessionUser,
  auditionId: string,
): Promise<Audition> {
  const [foundRow] = await selectAuditions(context, viewer.id).where(
    and(eq(auditions.id, auditionId), buildAuditionFilter(viewer)),
  );
  const row = requireFound(foundRow, `Audition ${auditionId}`);
  return {
    ...toSummary(context, row),
    brief: row.audition.brief,
    rounds: await listRounds(context, auditionId, viewer.id),
    winnerCount: await context.db.$count(auditionEntries, buildWinnerFilter(auditionId)),
    showcasedWinners: await listShowcasedWinners(context, auditionId, viewer.id),
  };
}
