import { and, eq, gt, min, ne, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { cases } from '../../db/schema/cases.js';
import { requireFound } from '../../http/errors.js';
import type { Case } from '../cases/ranking.js';
import { selectGroupName, selectSnapshotMedia } from '../cases/selections.js';
import { toMediaAsset } from '../media/assets.js';
import { selectUserSummary, type UserSummary } from '../users/summary.js';
import type { QueueName, QueueQuery } from './schemas.js';

export function getQueueName(row: Case): QueueName {
  if (row.source === 'appeal') return 'appeals';
  return row.reportCount > 0 ? 'reports' : 'held';
}

/** The SQL counterpart of `getQueueName`. */
export function buildQueueFilter(queue: QueueName): SQL | undefined {
  if (queue === 'appeals') return eq(cases.source, 'appeal');
  return and(ne(cases.source, 'appeal'), (queue === 'reports' ? gt : eq)(cases.reportCount, 0));
}

export function selectCases({ db }: AppContext) {
  return db
    .select({
      row: cases,
      mediaRows: selectSnapshotMedia(),
      groupName: selectGroupName(),
      claimedBy: sql<UserSummary | null>`case when ${cases.claimExpiresAt} > ${new Date()} then ${selectUserSummary(cases.claimedById)} end`,
    })
    .from(cases);
}

export function toCaseSummary(
  context: AppContext,
  { row, mediaRows, ...details }: Awaited<ReturnType<typeof selectCases>>[number],
) {
  const [firstMedia] = mediaRows;
  const isQuarantined = row.legalHoldAt !== null;
  return {
    ...row,
    ...details,
    queue: getQueueName(row),
    isQuarantined,
    previewUrl: firstMedia && !isQuarantined ? toMediaAsset(context, firstMedia).blurredUrl : null,
  };
}

export async function listCases(context: AppContext, query: QueueQuery) {
  const keyset = buildKeyset(query, cases.priority, cases.id, 'asc');
  const rows = await selectCases(context)
    .where(
      and(
        eq(cases.status, 'open'),
        buildQueueFilter(query.queue),
        query.severity && eq(cases.severity, query.severity),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(
    rows.map((row) => toCaseSummary(context, row)),
    query,
    (item) => item.priority,
  );
}

export async function getQueueSummary({ db }: AppContext) {
  const countWhere = (filter: SQL | undefined) =>
    sql`count(*) filter (where ${filter})`.mapWith(Number);
  const [summary] = await db
    .select({
      waitingCount: sql`count(*)`.mapWith(Number),
      urgentCount: countWhere(eq(cases.severity, 'urgent')),
      reportCount: countWhere(buildQueueFilter('reports')),
      heldCount: countWhere(buildQueueFilter('held')),
      appealCount: countWhere(buildQueueFilter('appeals')),
      oldestCreatedAt: min(cases.createdAt),
    })
    .from(cases)
    .where(eq(cases.status, 'open'));
  return requireFound(summary, 'Queue summary');
}
