import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { groupActivities, groupVotes } from '../../db/schema/group-activities.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { publishEvent } from '../../realtime/publish.js';
import type { SessionUser } from '../users/session-user.js';
import { getActivityChannel, votesEvent } from './events.js';
import { assertActivityLive, getActivity, getActivityStatus } from './queries.js';
import type { GroupActivity } from './schemas.js';

export function requireSide(activity: GroupActivity, groupId: string) {
  const side = [activity.sideA, activity.sideB].find(({ group }) => group.id === groupId);
  return requireFound(side, `Group ${groupId} in activity ${activity.id}`);
}

function assertEligibleVoter(user: SessionUser, { id, voteEligibility }: GroupActivity): void {
  if (voteEligibility === 'not_member') {
    throw new AppError(403, 'not_group_member', `User ${user.id} is in no group of activity ${id}`);
  }
  if (voteEligibility === 'account_too_new') {
    throw new AppError(403, 'account_too_new', `User ${user.id} was created after startAt`);
  }
}

async function countVote(context: AppContext, activity: GroupActivity, groupId: string) {
  const column = groupId === activity.sideA.group.id ? 'votesA' : 'votesB';
  const [updatedRow] = await context.db
    .update(groupActivities)
    .set({ [column]: sql`${groupActivities[column]} + 1` })
    .where(eq(groupActivities.id, activity.id))
    .returning();
  const row = requireFound(updatedRow, `Group activity ${activity.id}`);
  // Checked under the row lock, so that no vote is counted after the result was announced.
  assertActivityLive({ id: row.id, status: getActivityStatus(row) });
  publishEvent(context, votesEvent, {
    type: 'group_votes',
    channel: getActivityChannel(row.id),
    votesA: row.votesA,
    votesB: row.votesB,
  });
}

/** A vote is final. Repeating it returns the activity; a vote for the other side is refused. */
export function castVote(
  context: AppContext,
  user: SessionUser,
  activityId: string,
  groupId: string,
): Promise<GroupActivity> {
  return runTransaction(context, async (context) => {
    const activity = await getActivity(context, user, activityId);
    requireSide(activity, groupId);
    assertEligibleVoter(user, activity);
    const insertedRows = await context.db
      .insert(groupVotes)
      .values({ activityId, userId: user.id, groupId })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length > 0) await countVote(context, activity, groupId);

    const updatedActivity = await getActivity(context, user, activityId);
    if (updatedActivity.votedGroupId !== groupId) {
      throw new AppError(409, 'already_voted', `User ${user.id} voted in activity ${activityId}`);
    }
    return updatedActivity;
  });
}
