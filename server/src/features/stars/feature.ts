import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { approvalInputSchema } from '../cases/approval.js';
import {
  decideApplication,
  getApplication,
  listPendingApplications,
  starNotifications,
  submitApplication,
  updateStarDetails,
} from './applications.js';
import { getStar, listStars } from './directory.js';
import { followStar, unfollowStar } from './follows.js';
import {
  applicationInputSchema,
  applicationSchema,
  pendingApplicationPageSchema,
  starDetailsInputSchema,
  starPageSchema,
  starParamsSchema,
  starQuerySchema,
  starSchema,
} from './schemas.js';

export const starsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/stars',
      operationId: 'listStars',
      access: 'user',
      query: starQuerySchema,
      response: starPageSchema,
      handler: ({ context, user, query }) => listStars(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/stars/:starId',
      operationId: 'getStar',
      access: 'user',
      params: starParamsSchema,
      response: starSchema,
      handler: ({ context, user, params }) => getStar(context, user.id, params.starId),
    }),
    defineRoute({
      method: 'put',
      path: '/stars/:starId/follow',
      operationId: 'followStar',
      access: 'user',
      params: starParamsSchema,
      handler: ({ context, user, params }) => followStar(context, user.id, params.starId),
    }),
    defineRoute({
      method: 'delete',
      path: '/stars/:starId/follow',
      operationId: 'unfollowStar',
      access: 'user',
      params: starParamsSchema,
      handler: ({ context, user, params }) => unfollowStar(context, user.id, params.starId),
    }),
    defineRoute({
      method: 'get',
      path: '/me/star-application',
      operationId: 'getStarApplication',
      access: 'user',
      response: applicationSchema,
      handler: ({ context, user }) => getApplication(context, user.id),
    }),
    defineRoute({
      method: 'put',
      path: '/me/star-application',
      operationId: 'submitStarApplication',
      access: 'user',
      body: applicationInputSchema,
      response: applicationSchema,
      handler: ({ context, user, body }) => submitApplication(context, user, body),
    }),
    defineRoute({
      method: 'put',
      path: '/studio/details',
      operationId: 'updateStarDetails',
      access: 'star',
      body: starDetailsInputSchema,
      handler: ({ context, user, body }) => updateStarDetails(context, user.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/star-applications',
      operationId: 'listPendingStarApplications',
      access: 'staff',
      query: pageQuerySchema,
      response: pendingApplicationPageSchema,
      handler: ({ context, query }) => listPendingApplications(context, query),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/star-applications/:starId/decision',
      operationId: 'decideStarApplication',
      access: 'staff',
      params: starParamsSchema,
      body: approvalInputSchema,
      handler: ({ context, user, params, body }) =>
        decideApplication(context, user.id, params.starId, body),
    }),
  ],
  notifications: starNotifications,
};
