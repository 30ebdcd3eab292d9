import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { groupMembers } from '../../db/schema/fan-groups.js';
import { groupActivities, groupVotes } from '../../db/schema/group-activities.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { publishEvent } from '../../realtime/publish.js';
import { recordAuditEntry } from '../audit/service.js';
import { requireGroupAccess, type Viewer } from '../group-access/access.js';
import { notifyUsers } from '../notifications/service.js';
import {
  activityChangedEvent,
  activityNotifications,
  getActivityChannel,
  getActivityPath,
} from './events.js';
import { getActivityStatus, type ActivityRow } from './queries.js';
import type { ActivityInput } from './schemas.js';

export const announceActivityJob = defineJob(
  'announce_group_activity',
  z.object({ activityId: z.uuid() }),
);

async function lockActivity(context: AppContext, activityId: string) {
  const [activity] = await context.db
    .select()
    .from(groupActivities)
    .where(eq(groupActivities.id, activityId))
    .for('no key update');
  return activity;
}

function publishActivityChange(context: AppContext, activityId: string): void {
  publishEvent(context, activityChangedEvent, {
    type: 'group_activity_changed',
    channel: getActivityChannel(activityId),
  });
}

/** Votes and entries refer to the terms, so after the start only the wording and `endAt` change. */
function assertEditable(activity: ActivityRow, input: ActivityInput): void {
  const status = getActivityStatus(activity);
  const hasSameTerms =
    activity.type === input.type &&
    activity.groupAId === input.groupAId &&
    activity.groupBId === input.groupBId &&
    activity.stanceA === input.stanceA &&
    activity.stanceB === input.stanceB;
  if (status === 'scheduled' || (status === 'live' && hasSameTerms)) return;
  throw new AppError(409, 'group_activity_locked', `Group activity ${activity.id} is ${status}`);
}

/** A `startAt` in the past starts the activity now, so that no existing account loses its vote. */
function getStartTime(previous: ActivityRow | undefined, input: ActivityInput): Date {
  if (previous && getActivityStatus(previous) === 'live') return previous.startAt;
  return new Date(Math.max(input.startAt.getTime(), Date.now()));
}

export async function saveActivity(
  context: AppContext,
  staff: Viewer,
  activityId: string,
  input: ActivityInput,
): Promise<void> {
  await runTransaction(context, async (context) => {
    await lockId(context, activityId);
    const previous = await lockActivity(context, activityId);
    if (previous) assertEditable(previous, input);
    await requireGroupAccess(context, staff, input.groupAId);
    await requireGroupAccess(context, staff, input.groupBId);
    const values = { ...input, startAt: getStartTime(previous, input) };
    if (input.endAt <= new Date() || input.endAt <= values.startAt) {
      throw new AppError(400, 'end_time_passed', `endAt ${input.endAt.toISOString()} has passed`);
    }

    await context.db
      .insert(groupActivities)
      .values({ id: activityId, ...values })
      .onConflictDoUpdate({ target: groupActivities.id, set: values });
    for (const deadline of ['startAt', 'endAt'] as const) {
      const options = { runAt: values[deadline], key: `${activityId}:${deadline}` };
      await enqueueJob(context, announceActivityJob, { activityId }, options);
    }
    await recordAuditEntry(context, {
      actorId: staff.id,
      action: previous ? 'group_activity.update' : 'group_activity.create',
      targetId: activityId,
    });
    publishActivityChange(context, activityId);
  });
}

/** The start goes to the members of both groups, and the outcome to the voters. */
async function notifyParticipants(
  context: AppContext,
  activity: ActivityRow,
  status: keyof typeof activityNotifications,
): Promise<void> {
  const groupIds = [activity.groupAId, activity.groupBId];
  const rows =
    status === 'live'
      ? await context.db
          .selectDistinct({ userId: groupMembers.userId })
          .from(groupMembers)
          .where(inArray(groupMembers.groupId, groupIds))
      : await context.db
          .select({ userId: groupVotes.userId })
          .from(groupVotes)
          .where(eq(groupVotes.activityId, activity.id));
  await notifyUsers(context, [...new Set([...groupIds, ...rows.map(({ userId }) => userId)])], {
    kind: activityNotifications[status],
    params: { title: activity.title },
    path: getActivityPath(activity.id),
  });
  publishActivityChange(context, activity.id);
}

export async function cancelActivity(
  context: AppContext,
  staffId: string,
  activityId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const activity = requireFound(
      await lockActivity(context, activityId),
      `Activity ${activityId}`,
    );
    const status = getActivityStatus(activity);
    if (status === 'cancelled') return;
    if (status === 'ended') {
      throw new AppError(409, 'group_activity_locked', `Group activity ${activityId} has ended`);
    }
    await context.db
      .update(groupActivities)
      .set({ cancelledAt: new Date() })
      .where(eq(groupActivities.id, activityId));
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'group_activity.cancel',
      targetId: activityId,
    });
    await notifyParticipants(context, activity, 'cancelled');
  });
}

export async function announceActivity(
  context: AppContext,
  { activityId }: { activityId: string },
): Promise<void> {
  await runTransaction(context, async (context) => {
    const activity = await lockActivity(context, activityId);
    if (!activity) return;
    const status = getActivityStatus(activity);
    if ((status !== 'live' && status !== 'ended') || status === activity.announcedStatus) return;
    await context.db
      .update(groupActivities)
      .set({ announcedStatus: status })
      .where(eq(groupActivities.id, activityId));
    await notifyParticipants(context, activity, status);
  });
}
