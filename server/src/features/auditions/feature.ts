import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { setEntryShowcased, submitVideo } from './entries.js';
import { auditionNotifications } from './notifications.js';
import { getAudition, listAuditions } from './queries.js';
import {
  auditionPageSchema,
  auditionParamsSchema,
  auditionQuerySchema,
  auditionSchema,
  showcaseInputSchema,
  videoInputSchema,
} from './schemas.js';
import { staffRoutes } from './staff-routes.js';

export const auditionsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/auditions',
      operationId: 'listAuditions',
      access: 'user',
      query: auditionQuerySchema,
      response: auditionPageSchema,
      handler: ({ context, user, query }) => listAuditions(context, user, query),
    }),
    defineRoute({
      method: 'get',
      path: '/auditions/:auditionId',
      operationId: 'getAudition',
      access: 'user',
      params: auditionParamsSchema,
      response: auditionSchema,
      handler: ({ context, user, params }) => getAudition(context, user, params.auditionId),
    }),
    defineRoute({
      method: 'put',
      path: '/auditions/:auditionId/video',
      operationId: 'submitAuditionVideo',
      access: 'user',
      params: auditionParamsSchema,
      body: videoInputSchema,
      response: auditionSchema,
      async handler({ context, user, params, body }) {
        await submitVideo(context, user, params.auditionId, body.videoMediaId);
        return getAudition(context, user, params.auditionId);
      },
    }),
    defineRoute({
      method: 'put',
      path: '/auditions/:auditionId/showcase',
      operationId: 'setAuditionShowcase',
      access: 'user',
      params: auditionParamsSchema,
      body: showcaseInputSchema,
      response: auditionSchema,
      async handler({ context, user, params, body }) {
        await setEntryShowcased(context, user.id, params.auditionId, body.isShowcased);
        return getAudition(context, user, params.auditionId);
      },
    }),
    ...staffRoutes,
  ],
  notifications: auditionNotifications,
};
