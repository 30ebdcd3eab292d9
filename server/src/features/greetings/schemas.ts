import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import {
  GREETING_DECLINE_REASONS,
  GREETING_OCCASIONS,
  GREETING_STATUSES,
} from '../../db/schema/greetings.js';
import { ianaTimeZoneSchema } from '../../lib/time-zone.js';
import { priceTierSchema } from '../ledger/price-tiers.js';
import { mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

const occasionSchema = z.enum(GREETING_OCCASIONS).meta({ id: 'GreetingOccasion' });

export const declineReasonSchema = z
  .enum(GREETING_DECLINE_REASONS)
  .meta({ id: 'GreetingDeclineReason' });
export type DeclineReason = z.infer<typeof declineReasonSchema>;

export const offerSchema = z
  .object({
    star: userSummarySchema,
    /** Null while the star takes no orders. */
    priceCents: z.number().nullable(),
    /** The star's cap on open orders is reached. */
    isFull: z.boolean(),
  })
  .meta({ id: 'GreetingOffer' });

export const settingsSchema = z
  .object({
    isEnabled: z.boolean(),
    priceCents: priceTierSchema,
    maxOpenOrders: z.int().min(1).max(500).nullable(),
  })
  .meta({ id: 'GreetingSettings' });
export type GreetingSettings = z.infer<typeof settingsSchema>;

export const draftInputSchema = z
  .object({
    starId: z.uuid(),
    recipient: createCheckedTextSchema(40, 1, 'label'),
    occasion: occasionSchema,
    occasionDate: z.iso.date(),
    /** The fan's zone, in which `occasionDate` ends. It is not stored. */
    timeZone: ianaTimeZoneSchema,
    note: createCheckedTextSchema(250),
  })
  .meta({ id: 'GreetingDraftInput' });
export type DraftInput = z.infer<typeof draftInputSchema>;

export const orderSchema = z
  .object({
    id: z.string(),
    star: userSummarySchema,
    fan: userSummarySchema,
    status: z.enum(GREETING_STATUSES).meta({ id: 'GreetingStatus' }),
    occasion: occasionSchema,
    occasionDate: z.string(),
    /** Null when moderation, a block or the viewer's report hides it. */
    request: z.object({ recipient: z.string(), note: z.string() }).nullable(),
    /** The star sees every state of it; the fan only the delivered one. */
    video: mediaAssetSchema.or(z.null()),
    videoVisibility: visibilitySchema.or(z.null()),
    declineReason: declineReasonSchema.or(z.null()),
    /** Null for the star. */
    purchaseId: z.string().nullable(),
    dueAt: z.date(),
    closedAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'GreetingOrder' });

export const orderPageSchema = createPageSchema(orderSchema).meta({ id: 'GreetingOrderPage' });

export const fanOrderQuerySchema = pageQuerySchema.extend({ starId: z.uuid() });
export const queueQuerySchema = pageQuerySchema.extend({ state: z.enum(['open', 'closed']) });

export const queueSummarySchema = z
  .object({
    /** Paid orders that have no video in review. */
    waitingCount: z.number(),
    nextDueAt: z.date().nullable(),
  })
  .meta({ id: 'GreetingQueueSummary' });
