import { and, count, desc, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { earnings, purchases } from '../../db/schema/ledger.js';
import { requireFound } from '../../http/errors.js';
import { buildEarningsFilter, getPeriodRange } from './periods.js';
import type { EarningsQuery, earningsSummarySchema } from './schemas.js';

const DATE_FORMAT = 'yyyy-MM-dd';

const sumCents = (column: SQLWrapper) => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

const buildCountedFilter = (starId: string, query: EarningsQuery) =>
  and(buildEarningsFilter(starId, query), isNull(earnings.reversedAt));

async function getTotals({ db }: AppContext, starId: string, query: EarningsQuery) {
  const [totals] = await db
    .select({
      grossCents: sumCents(earnings.grossCents),
      feeCents: sumCents(earnings.feeCents),
      commissionCents: sumCents(earnings.commissionCents),
      netCents: sumCents(earnings.netCents),
    })
    .from(earnings)
    .innerJoin(purchases, eq(purchases.id, earnings.purchaseId))
    .where(buildCountedFilter(starId, query));
  return requireFound(totals, 'Aggregate row');
}

async function listBuckets({ db }: AppContext, starId: string, query: EarningsQuery) {
  const { bucketStarts } = getPeriodRange(query);
  const thresholds = sql.param(bucketStarts.map((start) => start.toJSDate()));
  const rows = await db
    .select({
      index: sql<number>`width_bucket(${earnings.createdAt}, ${thresholds}::timestamptz[]) - 1`.as(
        'bucket_index',
      ),
      netCents: sumCents(earnings.netCents),
    })
    .from(earnings)
    .innerJoin(purchases, eq(purchases.id, earnings.purchaseId))
    .where(buildCountedFilter(starId, query))
    .groupBy(({ index }) => index);
  return bucketStarts.map((start, index) => ({
    date: start.toFormat(DATE_FORMAT),
    netCents: rows.find((row) => row.index === index)?.netCents ?? 0,
  }));
}

function listSources({ db }: AppContext, starId: string, query: EarningsQuery) {
  const netCents = sumCents(earnings.netCents);
  return db
    .select({ source: purchases.productKind, netCents, saleCount: count() })
    .from(earnings)
    .innerJoin(purchases, eq(purchases.id, earnings.purchaseId))
    .where(buildCountedFilter(starId, { ...query, source: undefined }))
    .groupBy(purchases.productKind)
    .orderBy(desc(netCents), purchases.productKind);
}

export async function getEarningsSummary(
  context: AppContext,
  starId: string,
  query: EarningsQuery,
): Promise<z.infer<typeof earningsSummarySchema>> {
  const { start, end } = getPeriodRange(query);
  const [totals, previousTotals, buckets, sources] = await Promise.all([
    getTotals(context, starId, query),
    getTotals(context, starId, { ...query, periodOffset: query.periodOffset + 1 }),
    listBuckets(context, starId, query),
    listSources(context, starId, query),
  ]);
  return {
    ...totals,
    previousNetCents: previousTotals.netCents,
    firstDate: start.toFormat(DATE_FORMAT),
    lastDate: end.minus({ days: 1 }).toFormat(DATE_FORMAT),
    buckets,
    sources,
  };
}
