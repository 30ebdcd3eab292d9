import { and, eq, inArray, isNull } from 'drizzle-orm';
import { activities } from '../../db/schema/activities.js';
import { starProfiles } from '../../db/schema/stars.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { isReportable } from '../visibility/reportable.js';

export const activityContentHandlers: ContentHandlers<'activity'> = {
  activity: {
    async findContent(context, id, reporterId) {
      const [row] = await context.db
        .select({ activity: activities, audienceCount: starProfiles.followerCount })
        .from(activities)
        .innerJoin(starProfiles, eq(starProfiles.userId, activities.starId))
        .where(eq(activities.id, id));
      if (!row || (reporterId && !isReportable(row.activity.visibility))) return undefined;
      return {
        ...row.activity,
        authorId: row.activity.starId,
        audienceCount: row.audienceCount,
        path: `/activities/${id}`,
      };
    },

    async setVisibility({ db }, id, visibility) {
      if (visibility === 'visible') {
        // A first approval counts as the publication, so the post enters feeds at the top.
        const isUnpublished = and(
          inArray(activities.visibility, ['pending', 'held']),
          isNull(activities.editedAt),
        );
        await db
          .update(activities)
          .set({ publishedAt: new Date() })
          .where(and(eq(activities.id, id), isUnpublished));
      }
      await db.update(activities).set({ visibility }).where(eq(activities.id, id));
    },
  },
};
