import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { createMediaIdsSchema, mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

export const activitySchema = z
  .object({
    type: z.literal('activity'),
    id: z.string(),
    star: userSummarySchema,
    text: z.string(),
    media: z.array(mediaAssetSchema),
    visibility: visibilitySchema,
    likeCount: z.number(),
    isLiked: z.boolean(),
    publishedAt: z.date(),
    editedAt: z.date().nullable(),
  })
  .meta({ id: 'Activity' });
export type Activity = z.infer<typeof activitySchema>;

export const activityPageSchema = createPageSchema(activitySchema).meta({ id: 'ActivityPage' });

export const activityInputSchema = z
  .object({
    text: createCheckedTextSchema(2000, 0),
    mediaIds: createMediaIdsSchema(0),
    ...holdableTextShape,
  })
  .refine(({ text, mediaIds }) => text !== '' || mediaIds.length > 0, {
    path: ['text'],
    message: 'text or mediaIds is required',
  })
  .meta({ id: 'ActivityInput' });
export type ActivityInput = z.infer<typeof activityInputSchema>;
