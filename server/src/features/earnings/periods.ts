import { and, eq, gte, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { earnings, purchases } from '../../db/schema/ledger.js';
import type { EarningsQuery } from './schemas.js';

const PERIODS = {
  week: { unit: 'day', bucketCount: 7 },
  month: { unit: 'day', bucketCount: 30 },
  year: { unit: 'month', bucketCount: 12 },
} as const;

/** Boundaries are local midnights, so a day of a clock change lasts 23 or 25 hours. */
export function getPeriodRange({ period, periodOffset, timeZone }: EarningsQuery) {
  const { unit, bucketCount } = PERIODS[period];
  const now = DateTime.now().setZone(timeZone);
  const getBoundary = (index: number) =>
    now.plus({ [unit]: index + 1 - bucketCount * (periodOffset + 1) }).startOf(unit);
  return {
    start: getBoundary(0),
    end: getBoundary(bucketCount),
    bucketStarts: Array.from({ length: bucketCount }, (_, index) => getBoundary(index)),
  };
}

/** For a query that joins `earnings` to `purchases`. */
export function buildEarningsFilter(starId: string, query: EarningsQuery) {
  const { start, end } = getPeriodRange(query);
  return and(
    eq(earnings.starId, starId),
    gte(earnings.createdAt, start.toJSDate()),
    lt(earnings.createdAt, end.toJSDate()),
    query.source && eq(purchases.productKind, query.source),
  );
}
