import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../../db/pagination.js';
import { fanGroups, groupMembers } from '../../../db/schema/fan-groups.js';
import { selectUserSummary } from '../../users/summary.js';
import { buildAuthorFilter } from '../../visibility/filter.js';
import type { Period } from '../periods.js';
import { buildRankedFilter } from '../rules.js';

/** Below this, one correct answer would put a group first with 100%. */
export const MIN_RANKED_ANSWER_COUNT = 10;
/** Accuracy is compared in parts per million, because a cursor holds an integer. */
const ACCURACY_SCALE = 1_000_000;

const groupSelection = {
  id: fanGroups.id,
  name: fanGroups.name,
  star: selectUserSummary(fanGroups.id),
};

export async function listOwnGroups({ db }: AppContext, userId: string, query: PageQuery) {
  const keyset = buildKeyset(query, groupMembers.joinedAt, groupMembers.groupId, 'asc');
  const rows = await db
    .select({ ...groupSelection, joinedAt: groupMembers.joinedAt })
    .from(groupMembers)
    .innerJoin(fanGroups, eq(fanGroups.id, groupMembers.groupId))
    .where(
      and(eq(groupMembers.userId, userId), buildAuthorFilter(userId, fanGroups.id), keyset.filter),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.joinedAt);
}

function buildGroupRanking(periodKey: string) {
  return sql`(
    select *, case when accuracy >= 0 then rank() over (order by accuracy desc)::int end as rank
    from (
      select *, case when answered_count >= ${MIN_RANKED_ANSWER_COUNT}
        then (correct_count * ${ACCURACY_SCALE} / answered_count)::int else -1 end as accuracy
      from (
        select group_id, sum(answer_count) as answered_count,
          coalesce(sum(answer_count) filter (where choice = scored_index), 0) as correct_count
        from quiz_group_tallies join quiz_scorings using (quiz_id)
        where period_key = ${periodKey} and scored_index is not null
          and ${buildRankedFilter(sql`group_id`)}
        group by group_id
      ) totals
    ) accuracies
  ) ranking`;
}

export async function listGroupRankings(
  { db }: AppContext,
  viewerId: string,
  period: Period,
  query: PageQuery,
) {
  const accuracy = sql<number>`ranking.accuracy`;
  const keyset = buildKeyset(query, accuracy, fanGroups.id);
  const rows = await db
    .select({
      ...groupSelection,
      accuracy,
      rank: sql<number | null>`ranking.rank`,
      correctCount: sql`ranking.correct_count`.mapWith(Number),
      answeredCount: sql`ranking.answered_count`.mapWith(Number),
      isMember: sql<boolean>`exists (
        select from group_members where group_id = ${fanGroups.id} and user_id = ${viewerId})`,
    })
    .from(fanGroups)
    .innerJoin(buildGroupRanking(period.key), sql`ranking.group_id = ${fanGroups.id}`)
    .where(and(buildAuthorFilter(viewerId, fanGroups.id), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.accuracy);
}
