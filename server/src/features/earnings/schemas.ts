import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { SCHEDULE_ENTRY_KINDS } from '../../db/schema/schedule.js';
import { productKindSchema } from '../ledger/schemas.js';
import { ianaTimeZoneSchema } from '../../lib/time-zone.js';
import { createExemptTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';

const MAX_PERIOD_OFFSET = 520;
const MAX_PAYOUT_CENTS = 1_000_000_000;

export const earningsQuerySchema = z.object({
  /** The last 7 days, 30 days or 12 months, today included. */
  period: z.enum(['week', 'month', 'year']).meta({ id: 'EarningsPeriod' }),
  /** How many whole periods to go back. */
  periodOffset: z.coerce.number().int().min(0).max(MAX_PERIOD_OFFSET).default(0),
  timeZone: ianaTimeZoneSchema,
  source: productKindSchema.optional(),
});
export type EarningsQuery = z.infer<typeof earningsQuerySchema>;

export const earningPageQuerySchema = earningsQuerySchema.extend(pageQuerySchema.shape);

const amountsShape = {
  grossCents: z.number(),
  feeCents: z.number(),
  commissionCents: z.number(),
  netCents: z.number(),
};

/** Reversed earnings count in no figure. */
export const earningsSummarySchema = z
  .object({
    ...amountsShape,
    previousNetCents: z.number(),
    firstDate: z.string(),
    lastDate: z.string(),
    /** One per day, or per month for `year`, oldest first. */
    buckets: z.array(
      z.object({ date: z.string(), netCents: z.number() }).meta({ id: 'EarningsBucket' }),
    ),
    /** Every source of the period, whatever `source` selects, largest first. */
    sources: z.array(
      z
        .object({ source: productKindSchema, netCents: z.number(), saleCount: z.number() })
        .meta({ id: 'EarningsSource' }),
    ),
  })
  .meta({ id: 'EarningsSummary' });

export const earningPageSchema = createPageSchema(
  z
    .object({
      id: z.string(),
      source: productKindSchema,
      title: z.string(),
      ...amountsShape,
      createdAt: z.date(),
      reversedAt: z.date().nullable(),
    })
    .meta({ id: 'Earning' }),
).meta({ id: 'EarningPage' });

export const balanceSchema = z
  .object({
    id: z.string(),
    star: userSummarySchema,
    earnedCents: z.number(),
    paidOutCents: z.number(),
    /** Negative when a refund reversed an earning that had been paid out. */
    balanceCents: z.number(),
  })
  .meta({ id: 'StarBalance' });

export const balancePageSchema = createPageSchema(balanceSchema).meta({ id: 'StarBalancePage' });

export const balanceQuerySchema = pageQuerySchema.extend({
  search: createExemptTextSchema('search term', 80, 0).optional(),
});

export const payoutSchema = z
  .object({ id: z.string(), amountCents: z.number(), reference: z.string(), createdAt: z.date() })
  .meta({ id: 'Payout' });

export const payoutPageSchema = createPageSchema(payoutSchema).meta({ id: 'PayoutPage' });

export const payoutInputSchema = z
  .object({
    starId: z.uuid(),
    amountCents: z.int().min(1).max(MAX_PAYOUT_CENTS),
    reference: createExemptTextSchema('bank reference entered by staff', 80),
  })
  .meta({ id: 'PayoutInput' });
export type PayoutInput = z.infer<typeof payoutInputSchema>;

export const dayScheduleSchema = z.array(
  z
    .object({
      id: z.string(),
      kind: z.enum(SCHEDULE_ENTRY_KINDS),
      startAt: z.date(),
      endAt: z.date(),
      /** Null for a call. */
      title: z.string().nullable(),
      /** The fan of a call. */
      fan: userSummarySchema.or(z.null()),
      seatCount: z.number(),
      path: z.string(),
    })
    .meta({ id: 'ScheduleEntry' }),
);
