import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { activities, activityLikes } from '../../db/schema/activities.js';
import { lockId } from '../../db/locks.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { submitContent } from '../cases/submit-content.js';
import { setMediaWithheld } from '../media/attachments.js';
import { getActivity } from './queries.js';
import type { Activity, ActivityInput } from './schemas.js';

interface ActivitySubmission extends ActivityInput {
  id: string;
  starId: string;
  isTextHeld: boolean;
}

/** Creates or edits the activity. The app chooses `id`, so a retried request acts once. */
export function saveActivity(
  context: AppContext,
  { id, starId, text, mediaIds, isTextHeld }: ActivitySubmission,
): Promise<Activity> {
  return runTransaction(context, async (context) => {
    await lockId(context, id);
    const [previous] = await context.db
      .select()
      .from(activities)
      .where(eq(activities.id, id))
      .for('no key update');
    if (previous) requireFound(previous.starId === starId ? previous : undefined, `Activity ${id}`);
    if (previous?.text === text && previous.mediaIds.join() === mediaIds.join())
      return getActivity(context, starId, id);

    const visibility = await submitContent(context, {
      targetType: 'activity',
      targetId: id,
      authorId: starId,
      text,
      isTextHeld,
      media: { purpose: 'activity', mediaIds },
      currentVisibility: previous?.visibility,
    });
    await context.db
      .insert(activities)
      .values({ id, starId, text, mediaIds, visibility })
      .onConflictDoUpdate({
        target: activities.id,
        set: { text, mediaIds, visibility, editedAt: new Date() },
      });
    await setMediaWithheld(
      context,
      previous?.mediaIds.filter((mediaId) => !mediaIds.includes(mediaId)) ?? [],
      true,
    );
    return getActivity(context, starId, id);
  });
}

/** The row stays, so that a report filed at the same moment still has its snapshot. */
export async function deleteActivity(
  context: AppContext,
  starId: string,
  activityId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const [activity] = await context.db
      .update(activities)
      .set({ visibility: 'deleted' })
      .where(and(eq(activities.id, activityId), eq(activities.starId, starId)))
      .returning();
    await setMediaWithheld(
      context,
      requireFound(activity, `Activity ${activityId}`).mediaIds,
      true,
    );
  });
}

export async function setActivityLiked(
  context: AppContext,
  userId: string,
  activityId: string,
  isLiked: boolean,
): Promise<void> {
  await getActivity(context, userId, activityId);
  await runTransaction(context, async ({ db }) => {
    const changedRows = isLiked
      ? await db
          .insert(activityLikes)
          .values({ userId, activityId })
          .onConflictDoNothing()
          .returning()
      : await db
          .delete(activityLikes)
          .where(and(eq(activityLikes.userId, userId), eq(activityLikes.activityId, activityId)))
          .returning();
    if (changedRows.length === 0) return;
    await db
      .update(activities)
      .set({ likeCount: sql`${activities.likeCount} + ${isLiked ? 1 : -1}` })
      .where(eq(activities.id, activityId));
  });
}
