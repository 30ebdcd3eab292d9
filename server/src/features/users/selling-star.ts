import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { selectUserSummary, type UserSummary } from './summary.js';

/** The star whose offer the viewer opens; 404 across a block, and for a ban or a deletion. */
export async function getSellingStar(
  context: AppContext,
  viewerId: string,
  starId: string,
): Promise<UserSummary> {
  const [row] = await context.db
    .select({ star: selectUserSummary(users.id) })
    .from(users)
    .where(
      and(eq(users.id, starId), eq(users.role, 'star'), buildAuthorFilter(viewerId, users.id)),
    );
  return requireFound(row, `Star ${starId}`).star;
}
