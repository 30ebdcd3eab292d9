import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { getCaseDetail } from './case-detail.js';
import { claimCase, claimNextCase, releaseClaim } from './claims.js';
import { decideCase, finalizeDecisionJob, undoDecision } from './decide.js';
import { contentWithdrawnEvent } from './events.js';
import { finalizeDecision } from './finalize.js';
import { reviewNotifications } from './notifications.js';
import { escalateCase } from './quarantine.js';
import { getQueueSummary, listCases } from './queue.js';
import {
  caseDetailSchema,
  casePageSchema,
  decisionInputSchema,
  decisionResultSchema,
  queueNameSchema,
  queueQuerySchema,
  queueSummarySchema,
} from './schemas.js';

const caseParamsSchema = z.object({ caseId: z.uuid() });

export const reviewFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/staff/cases',
      operationId: 'listCases',
      access: 'staff',
      query: queueQuerySchema,
      response: casePageSchema,
      handler: ({ context, query }) => listCases(context, query),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/cases/summary',
      operationId: 'getReviewQueueSummary',
      access: 'staff',
      response: queueSummarySchema,
      handler: ({ context }) => getQueueSummary(context),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/case-claims',
      operationId: 'claimNextCase',
      access: 'staff',
      body: z.object({ queue: queueNameSchema }).meta({ id: 'NextCaseInput' }),
      response: z.object({ caseId: z.string().nullable() }).meta({ id: 'NextCase' }),
      handler: async ({ context, user, body }) => ({
        caseId: await claimNextCase(context, user.id, body.queue),
      }),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/cases/:caseId',
      operationId: 'getCase',
      access: 'staff',
      params: caseParamsSchema,
      response: caseDetailSchema,
      handler: ({ context, user, params }) => getCaseDetail(context, user.id, params.caseId),
    }),
    defineRoute({
      method: 'put',
      path: '/staff/cases/:caseId/claim',
      operationId: 'claimCase',
      access: 'staff',
      params: caseParamsSchema,
      handler: ({ context, user, params }) => claimCase(context, user.id, params.caseId),
    }),
    defineRoute({
      method: 'delete',
      path: '/staff/cases/:caseId/claim',
      operationId: 'releaseCaseClaim',
      access: 'staff',
      params: caseParamsSchema,
      handler: ({ context, user, params }) => releaseClaim(context, user.id, params.caseId),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/cases/:caseId/decision',
      operationId: 'decideCase',
      access: 'staff',
      params: caseParamsSchema,
      body: decisionInputSchema,
      response: decisionResultSchema,
      handler: ({ context, user, params, body }) =>
        decideCase(context, user.id, params.caseId, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/staff/cases/:caseId/decision',
      operationId: 'undoCaseDecision',
      access: 'staff',
      params: caseParamsSchema,
      handler: ({ context, user, params }) => undoDecision(context, user.id, params.caseId),
    }),
    defineRoute({
      method: 'put',
      path: '/staff/cases/:caseId/escalation',
      operationId: 'escalateCase',
      access: 'staff',
      params: caseParamsSchema,
      handler: ({ context, user, params }) => escalateCase(context, user.id, params.caseId),
    }),
  ],
  jobs: [handleJob(finalizeDecisionJob, finalizeDecision)],
  channels: { moderation: () => Promise.resolve(true) },
  events: [contentWithdrawnEvent],
  notifications: reviewNotifications,
};
