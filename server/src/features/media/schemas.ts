import { z } from 'zod';
import { MEDIA_KINDS, MEDIA_PURPOSES, MEDIA_STATUSES } from './purposes.js';

const MAX_MEDIA_PER_ITEM = 10;

export const mediaPurposeSchema = z.enum(MEDIA_PURPOSES).meta({ id: 'MediaPurpose' });

/** URLs are relative to the API's address. For a video, the image URLs show its poster frame. */
export const mediaAssetSchema = z
  .object({
    id: z.string(),
    kind: z.enum(MEDIA_KINDS),
    status: z.enum(MEDIA_STATUSES),
    /** The MP4, or a JPEG up to 1,600 pixels wide. */
    url: z.string(),
    mediumUrl: z.string(),
    smallUrl: z.string(),
    blurredUrl: z.string(),
    width: z.number(),
    height: z.number(),
    durationMs: z.number().nullable(),
    blurhash: z.string().nullable(),
    rejectionReason: z.string().nullable(),
  })
  .meta({ id: 'MediaAsset' });
export type MediaAsset = z.infer<typeof mediaAssetSchema>;

export function createMediaIdsSchema(minCount: number, maxCount = MAX_MEDIA_PER_ITEM) {
  return z
    .array(z.uuid())
    .overwrite((ids) => [...new Set(ids)])
    .min(minCount)
    .max(maxCount);
}

export const mediaFileNameSchema = z.enum([
  'small.webp',
  'medium.webp',
  'large.jpg',
  'blurred.webp',
  'video.mp4',
]);
export type MediaFileName = z.infer<typeof mediaFileNameSchema>;
