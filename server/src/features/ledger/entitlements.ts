import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { entitlements } from '../../db/schema/ledger.js';
import { qualifyColumn } from '../users/summary.js';
import type { ViewerId } from '../visibility/filter.js';

export function selectIsEntitled(userId: ViewerId, refId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from entitlements where user_id = ${userId} and ref_id = ${qualifyColumn(refId)})`;
}

export async function hasEntitlement(
  context: AppContext,
  userId: string,
  refId: string,
): Promise<boolean> {
  return (
    (await context.db.$count(
      entitlements,
      and(eq(entitlements.userId, userId), eq(entitlements.refId, refId)),
    )) > 0
  );
}
