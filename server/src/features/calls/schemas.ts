import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { CALL_RATING_TAGS, CALL_SLOT_STATUSES } from '../../db/schema/calls.js';
import { ianaTimeZoneSchema } from '../../lib/time-zone.js';
import { priceTierSchema } from '../ledger/price-tiers.js';
import { createCheckedTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { MIN_GAP_MIN } from './slots.js';

const slotShape = {
  id: z.string(),
  startAt: z.date(),
  lengthMin: z.number(),
  priceCents: z.number(),
};

const offeredSlotSchema = z
  .object({
    ...slotShape,
    /** `own`: the viewer has booked it. */
    availability: z.enum(['available', 'taken', 'own']),
  })
  .meta({ id: 'OfferedCallSlot' });

export const callOfferSchema = z
  .object({
    star: userSummarySchema,
    slots: z.array(offeredSlotSchema),
    excludedTopics: z.array(z.string()),
    hasAlert: z.boolean(),
  })
  .meta({ id: 'CallOffer' });

export const callHostPageSchema = createPageSchema(
  z
    .object({
      id: z.string(),
      star: userSummarySchema,
      occupation: z.string(),
      nextStartAt: z.date(),
      minPriceCents: z.number(),
      slotCount: z.number(),
    })
    .meta({ id: 'CallHost' }),
).meta({ id: 'CallHostPage' });

/** A slot as its star or its fan sees it. `fan` is null until it is booked. */
const bookingSchema = z
  .object({
    ...slotShape,
    status: z.enum(CALL_SLOT_STATUSES).meta({ id: 'CallSlotStatus' }),
    star: userSummarySchema,
    fan: userSummarySchema.or(z.null()),
    namePronunciation: z.string(),
    note: z.string(),
    cancelledAt: z.date().nullable(),
  })
  .meta({ id: 'CallBooking' });

export const bookingPageSchema = createPageSchema(bookingSchema).meta({ id: 'CallBookingPage' });
export const bookingListSchema = z.array(bookingSchema);

export const ratingSchema = z
  .object({
    score: z.int().min(1).max(5),
    tags: z
      .array(z.enum(CALL_RATING_TAGS).meta({ id: 'CallRatingTag' }))
      .overwrite((tags) => [...new Set(tags)]),
  })
  .meta({ id: 'CallRating' });
export type CallRating = z.infer<typeof ratingSchema>;

export const bookingDetailSchema = z
  .object({
    ...bookingSchema.shape,
    excludedTopics: z.array(z.string()),
    /** Null for the star. */
    purchaseId: z.string().nullable(),
    /** How the fan's purchase was refunded, if it was. Null for the star. */
    refundMethod: z.enum(['money', 'credit']).nullable(),
    /** The viewer's own rating. */
    rating: ratingSchema.or(z.null()),
  })
  .meta({ id: 'CallBookingDetail' });

export const noteInputSchema = z
  .object({
    namePronunciation: createCheckedTextSchema(60, 0, 'label'),
    note: createCheckedTextSchema(200, 0),
  })
  .meta({ id: 'CallNoteInput' });
export type NoteInput = z.infer<typeof noteInputSchema>;

export const batchInputSchema = z
  .object({
    /** The star's zone, in which the dates and `startTime` are read. It is not stored. */
    timeZone: ianaTimeZoneSchema,
    firstDate: z.iso.date(),
    lastDate: z.iso.date(),
    /** ISO weekdays: Monday is 1. */
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
    startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    slotsPerDay: z.int().min(1).max(40),
    lengthMin: z.int().min(1).max(30),
    gapMin: z.int().min(MIN_GAP_MIN).max(60),
    priceCents: priceTierSchema,
  })
  .meta({ id: 'CallBatchInput' });
export type BatchInput = z.infer<typeof batchInputSchema>;

export const settingsInputSchema = z
  .object({
    excludedTopics: z
      .array(createCheckedTextSchema(40, 1, 'label'))
      .overwrite((topics) => [...new Set(topics)])
      .max(10),
    isPaused: z.boolean(),
  })
  .meta({ id: 'CallSettingsInput' });
export type SettingsInput = z.infer<typeof settingsInputSchema>;

export const settingsSchema = z
  .object({ excludedTopics: z.array(z.string()), isPaused: z.boolean() })
  .meta({ id: 'CallSettings' });

export const ratingSummarySchema = z
  .object({ ratingCount: z.number(), averageScore: z.number().nullable() })
  .meta({ id: 'CallRatingSummary' });
