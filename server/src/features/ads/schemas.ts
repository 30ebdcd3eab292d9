import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { timeInputSchema } from '../../http/validation.js';
import { mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema } from '../text-check/schemas.js';
import { visibilitySchema } from '../visibility/schemas.js';

const adSchema = z
  .object({
    id: z.string(),
    advertiser: z.string(),
    text: z.string(),
    linkUrl: z.string(),
    image: mediaAssetSchema,
  })
  .meta({ id: 'Ad' });

export const adInventorySchema = z.object({ items: z.array(adSchema) }).meta({ id: 'AdInventory' });

export const staffAdSchema = z
  .object({
    ...adSchema.shape,
    startAt: z.date(),
    endAt: z.date(),
    viewCount: z.number(),
    tapCount: z.number(),
    visibility: visibilitySchema,
  })
  .meta({ id: 'StaffAd' });
export type StaffAd = z.infer<typeof staffAdSchema>;

export const staffAdPageSchema = createPageSchema(staffAdSchema).meta({ id: 'StaffAdPage' });

/** User information in a link, as in `https://bank.example@other.example`, disguises its host. */
const linkUrlSchema = z
  .url({ protocol: /^https$/, hostname: z.regexes.domain, normalize: true })
  .max(2000)
  .refine((link) => !/^https:\/\/[^/]*@/.test(link), 'linkUrl must not contain user information');

export const adInputSchema = z
  .object({
    advertiser: createCheckedTextSchema(40, 1, 'label'),
    text: createCheckedTextSchema(140),
    linkUrl: linkUrlSchema,
    mediaId: z.uuid(),
    startAt: timeInputSchema,
    endAt: timeInputSchema,
  })
  .refine((input) => input.startAt < input.endAt, {
    path: ['endAt'],
    message: 'endAt must be after startAt',
  })
  .meta({ id: 'AdInput' });
export type AdInput = z.infer<typeof adInputSchema>;

export const adEventSchema = z
  .object({ type: z.enum(['view', 'tap']) })
  .meta({ id: 'AdEventInput' });
export type AdEvent = z.infer<typeof adEventSchema>;
