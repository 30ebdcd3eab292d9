import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import {
  decideSubmission,
  getJudgingProgress,
  getJudgingQueue,
  listSubmissions,
} from './judging.js';
import { cancelAudition, saveAudition } from './management.js';
import { getAudition } from './queries.js';
import { publishRound } from './results.js';
import {
  auditionInputSchema,
  auditionParamsSchema,
  auditionSchema,
  decisionInputSchema,
  judgingProgressSchema,
  submissionPageSchema,
  submissionQuerySchema,
} from './schemas.js';

export const staffRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/staff/auditions/queue',
    operationId: 'getAuditionQueue',
    access: 'staff',
    response: z.object({ undecidedCount: z.number() }).meta({ id: 'AuditionQueue' }),
    handler: ({ context }) => getJudgingQueue(context),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/auditions/:auditionId',
    operationId: 'saveAudition',
    access: 'staff',
    params: auditionParamsSchema,
    body: auditionInputSchema,
    response: auditionSchema,
    async handler({ context, user, params, body }) {
      await saveAudition(context, user.id, params.auditionId, body);
      return getAudition(context, user, params.auditionId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/auditions/:auditionId',
    operationId: 'cancelAudition',
    access: 'staff',
    params: auditionParamsSchema,
    handler: ({ context, user, params }) => cancelAudition(context, user.id, params.auditionId),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/auditions/:auditionId/progress',
    operationId: 'getAuditionProgress',
    access: 'staff',
    params: auditionParamsSchema,
    response: judgingProgressSchema,
    handler: ({ context, params }) => getJudgingProgress(context, params.auditionId),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/auditions/:auditionId/submissions',
    operationId: 'listAuditionSubmissions',
    access: 'staff',
    params: auditionParamsSchema,
    query: submissionQuerySchema,
    response: submissionPageSchema,
    handler: ({ context, params, query }) => listSubmissions(context, params.auditionId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/auditions/:auditionId/submissions/:submissionId/decision',
    operationId: 'decideAuditionSubmission',
    access: 'staff',
    params: auditionParamsSchema.extend({ submissionId: z.uuid() }),
    body: decisionInputSchema,
    handler: ({ context, user, params, body }) => decideSubmission(context, user.id, params, body),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/auditions/:auditionId/rounds/:round/results',
    operationId: 'publishAuditionRound',
    access: 'staff',
    params: auditionParamsSchema.extend({ round: z.coerce.number().int().min(1) }),
    handler: ({ context, user, params }) => publishRound(context, user.id, params),
  }),
];
