import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { getActivity, listStarActivities } from './queries.js';
import { activityInputSchema, activityPageSchema, activitySchema } from './schemas.js';
import { deleteActivity, saveActivity, setActivityLiked } from './service.js';

const activityParamsSchema = z.object({ activityId: z.uuid() });

export const activitiesFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/stars/:starId/activities',
      operationId: 'listStarActivities',
      access: 'user',
      params: z.object({ starId: z.uuid() }),
      query: pageQuerySchema,
      response: activityPageSchema,
      handler: ({ context, user, params, query }) =>
        listStarActivities(context, user.id, params.starId, query),
    }),
    defineRoute({
      method: 'get',
      path: '/activities/:activityId',
      operationId: 'getActivity',
      access: 'user',
      params: activityParamsSchema,
      response: activitySchema,
      handler: ({ context, user, params }) => getActivity(context, user.id, params.activityId),
    }),
    defineRoute({
      method: 'put',
      path: '/activities/:activityId',
      operationId: 'saveActivity',
      access: 'star',
      rateLimit: MESSAGE_RATE_LIMIT,
      params: activityParamsSchema,
      body: activityInputSchema,
      response: activitySchema,
      handler: ({ context, user, params, body, isTextHeld }) =>
        saveActivity(context, { ...body, id: params.activityId, starId: user.id, isTextHeld }),
    }),
    defineRoute({
      method: 'delete',
      path: '/activities/:activityId',
      operationId: 'deleteActivity',
      access: 'star',
      params: activityParamsSchema,
      handler: ({ context, user, params }) => deleteActivity(context, user.id, params.activityId),
    }),
    defineRoute({
      method: 'put',
      path: '/activities/:activityId/like',
      operationId: 'setActivityLiked',
      access: 'user',
      params: activityParamsSchema,
      body: z.object({ isLiked: z.boolean() }),
      handler: ({ context, user, params, body }) =>
        setActivityLiked(context, user.id, params.activityId, body.isLiked),
    }),
  ],
};
