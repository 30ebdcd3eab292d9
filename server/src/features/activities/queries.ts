import { and, eq, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { activities } from '../../db/schema/activities.js';
import { requireFound } from '../../http/errors.js';
import { selectMediaRows, toMediaAsset } from '../media/assets.js';
import { qualifyColumn, selectUserSummary } from '../users/summary.js';
import { buildVisibilityFilter, type ViewerId } from '../visibility/filter.js';
import type { Activity } from './schemas.js';

export const activityContentColumns = {
  id: activities.id,
  authorId: activities.starId,
  visibility: activities.visibility,
};

export function buildActivitySelection(viewerId: ViewerId) {
  return {
    id: activities.id,
    star: selectUserSummary(activities.starId),
    text: activities.text,
    media: selectMediaRows(activities.mediaIds),
    visibility: activities.visibility,
    likeCount: activities.likeCount,
    isLiked: sql<boolean>`exists (select from activity_likes where user_id = ${viewerId} and activity_id = ${qualifyColumn(activities.id)})`,
    publishedAt: activities.publishedAt,
    editedAt: activities.editedAt,
  };
}

export type ActivityRow = SelectResultFields<ReturnType<typeof buildActivitySelection>>;

export function toActivity(context: AppContext, row: ActivityRow): Activity {
  return {
    ...row,
    type: 'activity',
    media: row.media.map((mediaRow) => toMediaAsset(context, mediaRow)),
  };
}

export async function getActivity(
  context: AppContext,
  viewerId: string,
  activityId: string,
): Promise<Activity> {
  const [row] = await context.db
    .select(buildActivitySelection(viewerId))
    .from(activities)
    .where(
      and(eq(activities.id, activityId), buildVisibilityFilter(viewerId, activityContentColumns)),
    );
  return toActivity(context, requireFound(row, `Activity ${activityId}`));
}

export async function listStarActivities(
  context: AppContext,
  viewerId: string,
  starId: string,
  query: PageQuery,
) {
  const keyset = buildKeyset(query, activities.publishedAt, activities.id);
  const rows = await context.db
    .select(buildActivitySelection(viewerId))
    .from(activities)
    .where(
      and(
        eq(activities.starId, starId),
        buildVisibilityFilter(viewerId, activityContentColumns),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(
    rows.map((row) => toActivity(context, row)),
    query,
    (activity) => activity.publishedAt,
  );
}
