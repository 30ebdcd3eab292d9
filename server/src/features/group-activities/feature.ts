import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { groupParamsSchema } from '../group-access/schemas.js';
import { entryRoutes } from './entry-routes.js';
import {
  activityChangedEvent,
  activityNotifications,
  entryChangedEvent,
  votesEvent,
} from './events.js';
import { findActivity, getActivity, getGroupRecord, listActivities } from './queries.js';
import {
  announceActivity,
  announceActivityJob,
  cancelActivity,
  saveActivity,
} from './scheduling.js';
import {
  activityInputSchema,
  activityPageSchema,
  activityParamsSchema,
  activityQuerySchema,
  activitySchema,
  recordSchema,
  voteInputSchema,
} from './schemas.js';
import { castVote } from './votes.js';

export const groupActivitiesFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/group-activities',
      operationId: 'listGroupActivities',
      access: 'user',
      query: activityQuerySchema,
      response: activityPageSchema,
      handler: ({ context, user, query }) => listActivities(context, user, query),
    }),
    defineRoute({
      method: 'get',
      path: '/group-activities/:activityId',
      operationId: 'getGroupActivity',
      access: 'user',
      params: activityParamsSchema,
      response: activitySchema,
      handler: ({ context, user, params }) => getActivity(context, user, params.activityId),
    }),
    defineRoute({
      method: 'put',
      path: '/group-activities/:activityId/vote',
      operationId: 'castGroupVote',
      access: 'user',
      params: activityParamsSchema,
      body: voteInputSchema,
      response: activitySchema,
      handler: ({ context, user, params, body }) =>
        castVote(context, user, params.activityId, body.groupId),
    }),
    defineRoute({
      method: 'get',
      path: '/groups/:groupId/record',
      operationId: 'getFanGroupRecord',
      access: 'user',
      params: groupParamsSchema,
      response: recordSchema,
      handler: ({ context, params }) => getGroupRecord(context, params.groupId),
    }),
    defineRoute({
      method: 'put',
      path: '/staff/group-activities/:activityId',
      operationId: 'saveGroupActivity',
      access: 'staff',
      params: activityParamsSchema,
      body: activityInputSchema,
      response: activitySchema,
      async handler({ context, user, params, body }) {
        await saveActivity(context, user, params.activityId, body);
        return getActivity(context, user, params.activityId);
      },
    }),
    defineRoute({
      method: 'delete',
      path: '/staff/group-activities/:activityId',
      operationId: 'cancelGroupActivity',
      access: 'staff',
      params: activityParamsSchema,
      handler: ({ context, user, params }) => cancelActivity(context, user.id, params.activityId),
    }),
    ...entryRoutes,
  ],
  jobs: [handleJob(announceActivityJob, announceActivity)],
  channels: {
    group_activity: async (context, user, activityId) =>
      (await findActivity(context, user, activityId)) !== undefined,
  },
  events: [votesEvent, activityChangedEvent, entryChangedEvent],
  notifications: activityNotifications,
};
