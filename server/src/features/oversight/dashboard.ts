import { and, count, eq, gt, inArray, lt, lte, min, ne, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { cases } from '../../db/schema/cases.js';
import { media } from '../../db/schema/media.js';
import { appeals } from '../../db/schema/sanctions.js';
import { requireFound } from '../../http/errors.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.js';
import { isQueuedUpload } from '../upload-review/service.js';

const countWhere = (filter: SQL | undefined) =>
  sql`count(*) filter (where ${filter})`.mapWith(Number);
const computeRate = (partCount: number, totalCount: number) =>
  totalCount === 0 ? null : partCount / totalCount;

/** Cases from other sources are created closed, so they never waited for a decision. */
function buildDecidedFilter(startAt: Date): SQL | undefined {
  return and(inArray(cases.source, ['report', 'held_text', 'appeal']), gt(cases.closedAt, startAt));
}

async function measureQueue({ db }: AppContext, now: Date) {
  const hourAgo = addMilliseconds(now, -HOUR_MS);
  const dayAgo = addMilliseconds(now, -DAY_MS);
  const [row] = await db
    .select({
      openCount: count(),
      overdueCount: countWhere(lt(cases.dueAt, now)),
      oldestCreatedAt: min(cases.createdAt),
      underOneHourCount: countWhere(gt(cases.createdAt, hourAgo)),
      underOneDayCount: countWhere(and(lte(cases.createdAt, hourAgo), gt(cases.createdAt, dayAgo))),
      overOneDayCount: countWhere(lte(cases.createdAt, dayAgo)),
    })
    .from(cases)
    .where(eq(cases.status, 'open'));
  return requireFound(row, 'Queue aggregate');
}

async function measureUploads({ db }: AppContext) {
  const [row] = await db
    .select({ pendingCount: count(), oldestCreatedAt: min(media.createdAt) })
    .from(media)
    .where(isQueuedUpload);
  return requireFound(row, 'Upload aggregate');
}

async function measureDecisions({ db }: AppContext, startAt: Date) {
  const selectPercentile = (fraction: number) =>
    sql<
      number | null
    >`percentile_cont(${fraction}::float8) within group (order by extract(epoch from ${cases.closedAt} - ${cases.createdAt}) * 1000)`;
  const [row] = await db
    .select({
      decidedCount: count(),
      onTimeCount: countWhere(lte(cases.closedAt, cases.dueAt)),
      medianMs: selectPercentile(0.5),
      percentile90Ms: selectPercentile(0.9),
    })
    .from(cases)
    .where(buildDecidedFilter(startAt));
  const totals = requireFound(row, 'Decision aggregate');
  return { ...totals, onTimeRate: computeRate(totals.onTimeCount, totals.decidedCount) };
}

async function measureAppeals({ db }: AppContext, startAt: Date) {
  const [row] = await db
    .select({ decidedCount: count(), grantedCount: countWhere(eq(appeals.status, 'granted')) })
    .from(appeals)
    .innerJoin(cases, eq(cases.id, appeals.caseId))
    .where(and(ne(appeals.status, 'open'), gt(cases.closedAt, startAt)));
  const totals = requireFound(row, 'Appeal aggregate');
  return { ...totals, reversalRate: computeRate(totals.grantedCount, totals.decidedCount) };
}

async function countDailyDecisions({ db }: AppContext, startAt: Date, dayCount: number) {
  const dayIndex = sql`ceil(extract(epoch from ${cases.closedAt} - ${startAt}::timestamptz) * 1000 / ${DAY_MS}) - 1`;
  const rows = await db
    .select({ dayIndex: dayIndex.mapWith(Number), decidedCount: count() })
    .from(cases)
    .where(buildDecidedFilter(startAt))
    .groupBy(sql`1`);
  return Array.from(
    { length: dayCount },
    (_, index) => rows.find((row) => row.dayIndex === index)?.decidedCount ?? 0,
  );
}

/** The queues as they are now, and the decisions of the last `dayCount` days. */
export async function getDashboard(context: AppContext, dayCount: number) {
  const now = new Date();
  const startAt = addMilliseconds(now, -dayCount * DAY_MS);
  return {
    queue: await measureQueue(context, now),
    uploads: await measureUploads(context),
    decisions: await measureDecisions(context, startAt),
    appeals: await measureAppeals(context, startAt),
    dailyDecidedCounts: await countDailyDecisions(context, startAt, dayCount),
  };
}
