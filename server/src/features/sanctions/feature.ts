import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { decisionNotifications } from '../cases/decisions.js';
import { issueSanction, liftSanction } from './account-sanctions.js';
import { createAppeal } from './appeals.js';
import { expireSanctionJob, updateRestrictions } from './enforcement.js';
import { getUserHistory, listDecisions } from './history.js';
import { sanctionNotifications } from './notifications.js';
import {
  accountDecisionPageSchema,
  accountSanctionInputSchema,
  appealInputSchema,
  restrictionsSchema,
  userHistorySchema,
} from './schemas.js';
import { getRestrictions } from './violations.js';

const userParamsSchema = z.object({ userId: z.uuid() });
const decisionParamsSchema = z.object({ decisionId: z.uuid() });

export const sanctionsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/me/restrictions',
      operationId: 'getOwnRestrictions',
      access: 'account',
      response: restrictionsSchema,
      handler: ({ context, user }) => getRestrictions(context, user.id),
    }),
    defineRoute({
      method: 'get',
      path: '/me/decisions',
      operationId: 'listOwnDecisions',
      access: 'account',
      query: pageQuerySchema,
      response: accountDecisionPageSchema,
      handler: ({ context, user, query }) => listDecisions(context, user.id, query),
    }),
    defineRoute({
      method: 'put',
      path: '/me/decisions/:decisionId/appeal',
      operationId: 'appealDecision',
      access: 'account',
      params: decisionParamsSchema,
      body: appealInputSchema,
      handler: ({ context, user, params, body }) =>
        createAppeal(context, user.id, params.decisionId, body.statement),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/users/:userId/moderation-history',
      operationId: 'getUserModerationHistory',
      access: 'staff',
      params: userParamsSchema,
      response: userHistorySchema,
      handler: ({ context, params }) => getUserHistory(context, params.userId),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/users/:userId/decisions',
      operationId: 'listUserDecisions',
      access: 'staff',
      params: userParamsSchema,
      query: pageQuerySchema,
      response: accountDecisionPageSchema,
      handler: ({ context, params, query }) => listDecisions(context, params.userId, query),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/users/:userId/sanctions',
      operationId: 'issueSanction',
      access: 'staff',
      params: userParamsSchema,
      body: accountSanctionInputSchema,
      handler: ({ context, user, params, body }) =>
        issueSanction(context, user.id, params.userId, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/staff/decisions/:decisionId/sanction',
      operationId: 'liftSanction',
      access: 'staff',
      params: decisionParamsSchema,
      handler: ({ context, user, params }) => liftSanction(context, user.id, params.decisionId),
    }),
  ],
  jobs: [
    handleJob(expireSanctionJob, (context, { userId }) => updateRestrictions(context, userId)),
  ],
  notifications: { ...sanctionNotifications, ...decisionNotifications },
};
