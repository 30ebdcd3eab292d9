import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { timeInputSchema } from '../../http/validation.js';
import { approvalInputSchema } from '../cases/approval.js';
import { decideRevision, paidPostNotifications } from './approval.js';
import { getPaidPost, listStarPaidPosts } from './queries.js';
import {
  getLatestRevision,
  listPendingRevisions,
  submitRevision,
  withdrawPaidPost,
} from './revisions.js';
import {
  paidPostInputSchema,
  paidPostPageSchema,
  paidPostRevisionPageSchema,
  paidPostRevisionSchema,
  paidPostSchema,
} from './schemas.js';

const postParamsSchema = z.object({ postId: z.uuid() });

export const paidPostsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/stars/:starId/paid-posts',
      operationId: 'listStarPaidPosts',
      access: 'user',
      params: z.object({ starId: z.uuid() }),
      query: pageQuerySchema,
      response: paidPostPageSchema,
      handler: ({ context, user, params, query }) =>
        listStarPaidPosts(context, user.id, params.starId, query),
    }),
    defineRoute({
      method: 'get',
      path: '/paid-posts/:postId',
      operationId: 'getPaidPost',
      access: 'user',
      params: postParamsSchema,
      response: paidPostSchema,
      handler: ({ context, user, params }) => getPaidPost(context, user.id, params.postId),
    }),
    defineRoute({
      method: 'get',
      path: '/paid-posts/:postId/revision',
      operationId: 'getPaidPostRevision',
      access: 'star',
      params: postParamsSchema,
      response: paidPostRevisionSchema,
      handler: ({ context, user, params }) => getLatestRevision(context, user.id, params.postId),
    }),
    defineRoute({
      method: 'put',
      path: '/paid-posts/:postId',
      operationId: 'submitPaidPost',
      access: 'star',
      rateLimit: MESSAGE_RATE_LIMIT,
      params: postParamsSchema,
      body: paidPostInputSchema,
      response: paidPostSchema,
      handler: ({ context, user, params, body }) =>
        submitRevision(context, user.id, params.postId, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/paid-posts/:postId',
      operationId: 'withdrawPaidPost',
      access: 'star',
      params: postParamsSchema,
      handler: ({ context, user, params }) => withdrawPaidPost(context, user.id, params.postId),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/paid-posts',
      operationId: 'listPendingPaidPosts',
      access: 'staff',
      query: pageQuerySchema,
      response: paidPostRevisionPageSchema,
      handler: ({ context, query }) => listPendingRevisions(context, query),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/paid-posts/:postId/decision',
      operationId: 'decidePaidPost',
      access: 'staff',
      params: postParamsSchema,
      body: z.object({ submittedAt: timeInputSchema, approval: approvalInputSchema }),
      handler: ({ context, user, params, body }) =>
        decideRevision(context, user.id, params.postId, body.submittedAt, body.approval),
    }),
  ],
  notifications: paidPostNotifications,
};
