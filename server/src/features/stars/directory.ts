import { and, eq, inArray, like, notInArray, or, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { reports } from '../../db/schema/cases.js';
import { follows, starProfiles } from '../../db/schema/stars.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import { toSearchName } from '../users/search-name.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import type { starQuerySchema } from './schemas.js';
import { buildTypoPatterns } from './typo-pattern.js';

/** Exceeds any follower count, so that exact matches sort before matches with a typo. */
const EXACT_MATCH_RANK = sql.raw('10000000000');

function selectStars(
  { db }: AppContext,
  viewerId: string,
  rank = sql`${starProfiles.followerCount}`,
) {
  return db
    .select({
      profile: starProfiles,
      summary: selectUserSummary(starProfiles.userId),
      isFollowing: sql<boolean>`exists (select from follows where fan_id = ${viewerId} and star_id = ${starProfiles.userId})`,
      rank: sql`${rank}`.mapWith(Number),
    })
    .from(starProfiles)
    .innerJoin(users, eq(users.id, starProfiles.userId));
}

type StarRow = Awaited<ReturnType<typeof selectStars>>[number];

const toStar = ({ profile, summary, ...rest }: StarRow) => ({ ...profile, ...summary, ...rest });

const buildListedFilter = (viewerId: string) =>
  and(eq(starProfiles.status, 'verified'), buildAuthorFilter(viewerId, starProfiles.userId));

function buildSearch(search: string) {
  const searchName = toSearchName(search);
  if (!searchName)
    return { filter: search ? sql`false` : undefined, rank: sql`${starProfiles.followerCount}` };
  const isExactMatch = like(users.searchName, `%${searchName}%`);
  return {
    filter: or(
      isExactMatch,
      and(...buildTypoPatterns(searchName).map((pattern) => sql`${users.searchName} ~ ${pattern}`)),
    ),
    rank: sql`(${starProfiles.followerCount} + (${isExactMatch})::int * ${EXACT_MATCH_RANK})`,
  };
}

export async function listStars(
  context: AppContext,
  viewerId: string,
  query: z.infer<typeof starQuerySchema>,
) {
  const search = buildSearch(query.search ?? '');
  const keyset = buildKeyset(query, search.rank, starProfiles.userId);
  const followedStarIds = context.db
    .select({ id: follows.starId })
    .from(follows)
    .where(eq(follows.fanId, viewerId));
  const reportedIds = context.db
    .select({ id: reports.targetId })
    .from(reports)
    .where(and(eq(reports.reporterId, viewerId), eq(reports.status, 'open')));
  const rows = await selectStars(context, viewerId, search.rank)
    .where(
      and(
        buildListedFilter(viewerId),
        notInArray(starProfiles.userId, reportedIds),
        query.field && eq(starProfiles.field, query.field),
        query.isFollowing && inArray(starProfiles.userId, followedStarIds),
        search.filter,
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows.map(toStar), query, (star) => star.rank);
}

export async function getStar(context: AppContext, viewerId: string, starId: string) {
  const [row] = await selectStars(context, viewerId).where(
    and(eq(starProfiles.userId, starId), buildListedFilter(viewerId)),
  );
  return toStar(requireFound(row, `Star ${starId}`));
}
