import { and, eq, getTableColumns } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { earnings, purchases } from '../../db/schema/ledger.js';
import { buildEarningsFilter } from './periods.js';
import type { EarningsQuery } from './schemas.js';

export type EarningLine = Awaited<ReturnType<typeof listEarningLines>>['items'][number];

export async function listEarningLines(
  context: AppContext,
  starId: string,
  query: EarningsQuery & PageQuery,
) {
  const keyset = buildKeyset(query, earnings.createdAt, earnings.id);
  const rows = await context.db
    .select({ ...getTableColumns(earnings), source: purchases.productKind, title: purchases.title })
    .from(earnings)
    .innerJoin(purchases, eq(purchases.id, earnings.purchaseId))
    .where(and(buildEarningsFilter(starId, query), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (line) => line.createdAt);
}
