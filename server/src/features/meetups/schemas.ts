import { z } from 'zod';
import { priceTierSchema } from '../ledger/price-tiers.js';
import { eventInputShape, hostedEventSchema } from '../seats/schemas.js';
import { ianaTimeZoneSchema } from '../../lib/time-zone.js';
import { createCheckedTextSchema, createExemptTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';

const MAX_ONLINE_CAPACITY = 12;
const MAX_OFFLINE_CAPACITY = 1000;
const MIN_CARD_PRICE_CENTS = 100;
const MAX_CARD_PRICE_CENTS = 10_000_000;

const onlineTermsSchema = z
  .object({
    mode: z.literal('online'),
    startAt: z.iso.datetime({ offset: true }),
    capacity: z.int().min(1).max(MAX_ONLINE_CAPACITY),
    priceCents: priceTierSchema,
  })
  .meta({ id: 'OnlineMeetupTerms' });

const offlineTermsSchema = z
  .object({
    mode: z.literal('offline'),
    /** The wall-clock time at the venue, such as `2027-03-14T18:30`. */
    localStartAt: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/),
    venue: z.object({
      name: createCheckedTextSchema(80, 1, 'location'),
      address: createCheckedTextSchema(200, 1, 'location'),
      timeZone: ianaTimeZoneSchema,
    }),
    capacity: z.int().min(1).max(MAX_OFFLINE_CAPACITY),
    priceCents: z.int().min(MIN_CARD_PRICE_CENTS).max(MAX_CARD_PRICE_CENTS),
  })
  .meta({ id: 'OfflineMeetupTerms' });

export const meetupInputSchema = z
  .object({
    ...eventInputShape,
    terms: z.discriminatedUnion('mode', [onlineTermsSchema, offlineTermsSchema]),
  })
  .meta({ id: 'MeetupInput' });
export type MeetupInput = z.infer<typeof meetupInputSchema>;

export const meetupSchema = z
  .object({
    ...hostedEventSchema.shape,
    /** The viewer's own. */
    ticket: z
      .object({ code: z.string(), checkedInAt: z.date().nullable() })
      .meta({ id: 'Ticket' })
      .or(z.null()),
  })
  .meta({ id: 'Meetup' });

export const checkInInputSchema = z
  .object({ code: createExemptTextSchema('lookup key', 200) })
  .meta({ id: 'CheckInInput' });

export const checkInCountsSchema = z
  .object({ checkedInCount: z.number(), ticketCount: z.number() })
  .meta({ id: 'CheckInCounts' });

export const checkInSchema = z
  .object({ attendee: userSummarySchema, checkedInAt: z.date() })
  .meta({ id: 'CheckIn' });
