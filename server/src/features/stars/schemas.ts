import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { FIELDS } from '../../db/schema/stars.js';
import { createMediaIdsSchema, mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema, createExemptTextSchema } from '../text-check/schemas.js';
import { starStatusSchema } from '../users/account.js';
import { fieldSchema } from '../users/field.js';
import { userSummarySchema } from '../users/summary.js';

export const starParamsSchema = z.object({ starId: z.uuid() });

export const starSchema = z
  .object({
    ...userSummarySchema.shape,
    field: fieldSchema,
    occupation: z.string(),
    bio: z.string(),
    followerCount: z.number(),
    isFollowing: z.boolean(),
  })
  .meta({ id: 'Star' });

export const starPageSchema = createPageSchema(starSchema).meta({ id: 'StarPage' });

export const starQuerySchema = pageQuerySchema.extend({
  field: z.enum(FIELDS).optional(),
  search: createExemptTextSchema('a query that is not stored', 60, 0).optional(),
  isFollowing: z.literal('true').optional(),
});

export const starDetailsInputSchema = z
  .object({
    field: fieldSchema,
    occupation: createCheckedTextSchema(30, 1, 'label'),
    bio: createCheckedTextSchema(300),
  })
  .meta({ id: 'StarDetailsInput' });

export const applicationInputSchema = z
  .object({ ...starDetailsInputSchema.shape, proofMediaIds: createMediaIdsSchema(1, 5) })
  .meta({ id: 'StarApplicationInput' });

export const applicationSchema = z
  .object({
    field: fieldSchema,
    occupation: z.string(),
    bio: z.string(),
    status: starStatusSchema,
    rejectionReason: z.string().nullable(),
    appliedAt: z.date(),
  })
  .meta({ id: 'StarApplication' });

const pendingApplicationSchema = z
  .object({
    ...applicationSchema.shape,
    id: z.string(),
    applicant: userSummarySchema,
    proofs: z.array(mediaAssetSchema),
  })
  .meta({ id: 'PendingStarApplication' });

export const pendingApplicationPageSchema = createPageSchema(pendingApplicationSchema).meta({
  id: 'PendingStarApplicationPage',
});
