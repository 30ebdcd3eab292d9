import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { groupActivities } from '../../src/db/schema/group-activities.js';
import { announceActivity } from '../../src/features/group-activities/scheduling.js';
import { definePublicRoute, type Route } from '../../src/http/route.js';

export const fanGroupsDevRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/dev/group-activities/:activityId/end',
    operationId: 'endDevGroupActivity',
    params: z.object({ activityId: z.uuid() }),
    async handler({ context, params }) {
      await context.db
        .update(groupActivities)
        .set({ endAt: new Date() })
        .where(eq(groupActivities.id, params.activityId));
      await announceActivity(context, params);
    },
  }),
];
