import { and, eq, gt, isNull, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { groupActivities, groupVotes } from '../../db/schema/group-activities.js';
import { AppError, requireFound } from '../../http/errors.js';
import { buildOpenGroupFilter, getGroupRole, type Viewer } from '../group-access/access.js';
import { selectGroupSummary } from '../group-access/schemas.js';
import type { SessionUser } from '../users/session-user.js';
import type { ActivityQuery, ActivityStatus, GroupActivity } from './schemas.js';

export type ActivityRow = typeof groupActivities.$inferSelect;

export function getActivityStatus(activity: ActivityRow): ActivityStatus {
  const now = new Date();
  if (activity.cancelledAt) return 'cancelled';
  if (now >= activity.endAt) return 'ended';
  return now >= activity.startAt ? 'live' : 'scheduled';
}

export function assertActivityLive({ id, status }: Pick<GroupActivity, 'id' | 'status'>): void {
  if (status !== 'live') {
    throw new AppError(409, 'group_activity_not_live', `Group activity ${id} is ${status}`);
  }
}

function selectActivities({ db }: AppContext, viewer: Viewer) {
  const selectIsMember = (groupId: SQLWrapper): SQL<boolean> =>
    sql`exists (select from group_members where group_id = ${groupId} and user_id = ${viewer.id})`;
  return db
    .select({
      activity: groupActivities,
      groupA: selectGroupSummary(groupActivities.groupAId),
      groupB: selectGroupSummary(groupActivities.groupBId),
      isMemberOfA: selectIsMember(groupActivities.groupAId),
      isMemberOfB: selectIsMember(groupActivities.groupBId),
      votedGroupId: groupVotes.groupId,
    })
    .from(groupActivities)
    .leftJoin(
      groupVotes,
      and(eq(groupVotes.activityId, groupActivities.id), eq(groupVotes.userId, viewer.id)),
    );
}

type SelectedActivity = Awaited<ReturnType<typeof selectActivities>>[number];

const buildOpenGroupsFilter = (viewer: Viewer) =>
  and(
    buildOpenGroupFilter(viewer, groupActivities.groupAId),
    buildOpenGroupFilter(viewer, groupActivities.groupBId),
  );

const buildParticipantFilter = (groupId: string) =>
  or(eq(groupActivities.groupAId, groupId), eq(groupActivities.groupBId, groupId));

function getWinnerGroupId(activity: ActivityRow): string | null {
  if (getActivityStatus(activity) !== 'ended' || activity.votesA === activity.votesB) return null;
  return activity.votesA > activity.votesB ? activity.groupAId : activity.groupBId;
}

function getVoteEligibility(user: SessionUser, row: SelectedActivity) {
  if (!row.isMemberOfA && !row.isMemberOfB) return 'not_member';
  return user.createdAt > row.activity.startAt ? 'account_too_new' : 'eligible';
}

function toActivity(user: SessionUser, row: SelectedActivity): GroupActivity {
  const { activity } = row;
  return {
    ...activity,
    status: getActivityStatus(activity),
    sideA: {
      group: row.groupA,
      stance: activity.stanceA,
      voteCount: activity.votesA,
      viewerRole: getGroupRole(user, activity.groupAId, row.isMemberOfA),
    },
    sideB: {
      group: row.groupB,
      stance: activity.stanceB,
      voteCount: activity.votesB,
      viewerRole: getGroupRole(user, activity.groupBId, row.isMemberOfB),
    },
    winnerGroupId: getWinnerGroupId(activity),
    votedGroupId: row.votedGroupId,
    voteEligibility: getVoteEligibility(user, row),
  };
}

export async function findActivity(
  context: AppContext,
  user: SessionUser,
  activityId: string,
): Promise<GroupActivity | undefined> {
  const [row] = await selectActivities(context, user).where(
    and(eq(groupActivities.id, activityId), buildOpenGroupsFilter(user)),
  );
  return row && toActivity(user, row);
}

export async function getActivity(
  context: AppContext,
  user: SessionUser,
  activityId: string,
): Promise<GroupActivity> {
  const activity = await findActivity(context, user, activityId);
  return requireFound(activity, `Group activity ${activityId}`);
}

/** `current` lists the next to end first, and `past` the last that ended. */
export async function listActivities(context: AppContext, user: SessionUser, query: ActivityQuery) {
  const { endAt, id, cancelledAt } = groupActivities;
  const isCurrent = query.period === 'current';
  const keyset = buildKeyset(query, endAt, id, isCurrent ? 'asc' : 'desc');
  const rows = await selectActivities(context, user)
    .where(
      and(
        isCurrent ? gt(endAt, new Date()) : lte(endAt, new Date()),
        isNull(cancelledAt),
        query.groupId === undefined ? undefined : buildParticipantFilter(query.groupId),
        buildOpenGroupsFilter(user),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const activities = rows.map((row) => toActivity(user, row));
  return buildPage(activities, query, (activity) => activity.endAt);
}

export async function getGroupRecord(context: AppContext, groupId: string) {
  const { groupAId, votesA, votesB, endAt, cancelledAt } = groupActivities;
  const margin = sql`case when ${groupAId} = ${groupId} then ${votesA} - ${votesB} else ${votesB} - ${votesA} end`;
  const [record] = await context.db
    .select({
      winCount: sql`count(*) filter (where ${margin} > 0)`.mapWith(Number),
      drawCount: sql`count(*) filter (where ${margin} = 0)`.mapWith(Number),
      lossCount: sql`count(*) filter (where ${margin} < 0)`.mapWith(Number),
    })
    .from(groupActivities)
    .where(and(buildParticipantFilter(groupId), lte(endAt, new Date()), isNull(cancelledAt)));
  return requireFound(record, `Record of group ${groupId}`);
}
