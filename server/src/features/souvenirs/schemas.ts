import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { SOUVENIR_STATUSES } from '../../db/schema/souvenirs.js';
import { postalAddressSchema } from '../addresses/schemas.js';
import { createMediaIdsSchema, mediaAssetSchema } from '../media/schemas.js';
import { trackingInputSchema } from '../shipments/schemas.js';
import { createCheckedTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';

const statusSchema = z.enum(SOUVENIR_STATUSES).meta({ id: 'SouvenirStatus' });

export const settingsInputSchema = z
  .object({ signingFeeCents: z.int().min(100).max(5_000_000), isAccepting: z.boolean() })
  .meta({ id: 'SouvenirSettingsInput' });
export type SettingsInput = z.infer<typeof settingsInputSchema>;

export const termsSchema = z
  .object({
    star: userSummarySchema,
    isAccepting: z.boolean(),
    /** Null until the star has set one. */
    signingFeeCents: z.number().nullable(),
    /** The pickup and the return. */
    courierFeeCents: z.number(),
  })
  .meta({ id: 'SouvenirTerms' });

export const termsPageSchema = createPageSchema(termsSchema).meta({ id: 'SouvenirTermsPage' });

export const souvenirInputSchema = z
  .object({
    starId: z.uuid(),
    title: createCheckedTextSchema(60, 1, 'label'),
    description: createCheckedTextSchema(1000),
    mediaIds: createMediaIdsSchema(1, 6),
    addressId: z.uuid(),
  })
  .meta({ id: 'SouvenirInput' });
export type SouvenirInput = z.infer<typeof souvenirInputSchema>;

/** All that a star learns of a request: it has no address. */
export const souvenirSchema = z
  .object({
    id: z.string(),
    reference: z.string(),
    fan: userSummarySchema,
    star: userSummarySchema,
    title: z.string(),
    description: z.string(),
    media: z.array(mediaAssetSchema),
    status: statusSchema,
    isRejected: z.boolean(),
    signingFeeCents: z.number(),
    signingReportedAt: z.date().nullable(),
    statusChangedAt: z.date(),
  })
  .meta({ id: 'Souvenir' });

export const souvenirPageSchema = createPageSchema(souvenirSchema).meta({ id: 'SouvenirPage' });

const souvenirEventSchema = z
  .object({
    status: statusSchema,
    note: z.string().nullable(),
    photo: mediaAssetSchema.or(z.null()),
    /** The first name of the staff member who made the change. */
    staffName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'SouvenirEvent' });

export const souvenirDetailSchema = z
  .object({
    ...souvenirSchema.shape,
    address: postalAddressSchema.or(z.null()),
    courierFeeCents: z.number(),
    purchaseId: z.string().nullable(),
    carrier: z.string().nullable(),
    trackingNumber: z.string().nullable(),
    events: z.array(souvenirEventSchema),
    /** The statuses that staff can set now; the first is the ordinary next step. */
    nextStatuses: z.array(statusSchema),
  })
  .meta({ id: 'SouvenirDetail' });

export const staffQuerySchema = pageQuerySchema.extend({
  queue: z
    .enum(['pickup', 'inspection', 'signing', 'return', 'finished'])
    .meta({ id: 'SouvenirQueue' }),
});

export const statusInputSchema = z
  .object({
    status: statusSchema,
    note: createCheckedTextSchema(500).optional(),
    mediaId: z.uuid().optional(),
    tracking: trackingInputSchema.optional(),
  })
  .meta({ id: 'SouvenirStatusInput' });
export type StatusInput = z.infer<typeof statusInputSchema>;
