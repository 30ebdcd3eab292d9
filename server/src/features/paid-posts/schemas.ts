import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { priceTierSchema } from '../ledger/price-tiers.js';
import { createMediaIdsSchema, mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

export const paidPostSchema = z
  .object({
    type: z.literal('paid_post'),
    id: z.string(),
    star: userSummarySchema,
    title: z.string(),
    caption: z.string(),
    priceCents: z.number(),
    /** One server-blurred image per photo. */
    previewUrls: z.array(z.string()),
    /** Null unless the viewer is the author or has an entitlement. */
    images: z.array(mediaAssetSchema).nullable(),
    visibility: visibilitySchema,
    /** For the author: the state of their latest submission, until it is approved. */
    reviewStatus: z.enum(['pending', 'rejected']).nullable(),
    publishedAt: z.date(),
  })
  .meta({ id: 'PaidPost' });
export type PaidPost = z.infer<typeof paidPostSchema>;

export const paidPostPageSchema = createPageSchema(paidPostSchema).meta({ id: 'PaidPostPage' });

/** The author's latest submission. */
export const paidPostRevisionSchema = z
  .object({
    id: z.string(),
    star: userSummarySchema,
    title: z.string(),
    caption: z.string(),
    priceCents: z.number(),
    images: z.array(mediaAssetSchema),
    isEdit: z.boolean(),
    submittedAt: z.date().nullable(),
    rejectionReason: z.string().nullable(),
  })
  .meta({ id: 'PaidPostRevision' });

export const paidPostRevisionPageSchema = createPageSchema(paidPostRevisionSchema).meta({
  id: 'PaidPostRevisionPage',
});

/** Staff read every submission, so text that is sent despite a warning needs no separate case. */
export const paidPostInputSchema = z
  .object({
    title: createCheckedTextSchema(60, 1, 'label'),
    caption: createCheckedTextSchema(2000, 0),
    mediaIds: createMediaIdsSchema(1),
    priceCents: priceTierSchema,
    ...holdableTextShape,
  })
  .meta({ id: 'PaidPostInput' });
