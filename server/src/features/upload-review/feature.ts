import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { applyMediaDecisionJob } from '../media/jobs.js';
import { STAFF_REJECTION_REASONS } from '../media/rejections.js';
import { createMediaIdsSchema, mediaAssetSchema, mediaPurposeSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import {
  applyMediaDecision,
  decideUploads,
  listPendingUploads,
  uploadNotifications,
} from './service.js';

const pendingUploadSchema = z
  .object({
    id: z.string(),
    purpose: mediaPurposeSchema,
    asset: mediaAssetSchema,
    owner: userSummarySchema,
    nudityScore: z.number().nullable(),
    /** A `TextRule`. */
    textRule: z.string().nullable(),
    isFlagged: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'PendingUpload' });

const uploadDecisionSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('approved') }),
    z.object({
      status: z.literal('rejected'),
      rejectionReason: z.enum(STAFF_REJECTION_REASONS).meta({ id: 'UploadRejectionReason' }),
    }),
  ])
  .meta({ id: 'UploadDecision' });

export const uploadReviewFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/staff/uploads',
      operationId: 'listPendingUploads',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(pendingUploadSchema).meta({ id: 'PendingUploadPage' }),
      handler: ({ context, query }) => listPendingUploads(context, query),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/uploads/decisions',
      operationId: 'decideUploads',
      access: 'staff',
      body: z.object({ mediaIds: createMediaIdsSchema(1, 50), decision: uploadDecisionSchema }),
      handler: ({ context, user, body }) =>
        decideUploads(context, user.id, body.mediaIds, body.decision),
    }),
  ],
  jobs: [handleJob(applyMediaDecisionJob, applyMediaDecision)],
  notifications: uploadNotifications,
};
