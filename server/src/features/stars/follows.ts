import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { follows, starProfiles } from '../../db/schema/stars.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { getStar } from './directory.js';

async function changeFollowerCount(
  context: AppContext,
  starId: string,
  difference: number,
): Promise<void> {
  if (difference === 0) return;
  await context.db
    .update(starProfiles)
    .set({ followerCount: sql`${starProfiles.followerCount} + ${difference}` })
    .where(eq(starProfiles.userId, starId));
}

export async function followStar(
  context: AppContext,
  fanId: string,
  starId: string,
): Promise<void> {
  if (fanId === starId)
    throw new AppError(403, 'own_item', `User ${fanId} cannot follow themselves`);
  await getStar(context, fanId, starId);
  await runTransaction(context, async (context) => {
    const inserted = await context.db
      .insert(follows)
      .values({ fanId, starId })
      .onConflictDoNothing()
      .returning();
    await changeFollowerCount(context, starId, inserted.length);
  });
}

export async function unfollowStar(
  context: AppContext,
  fanId: string,
  starId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const deleted = await context.db
      .delete(follows)
      .where(and(eq(follows.fanId, fanId), eq(follows.starId, starId)))
      .returning();
    await changeFollowerCount(context, starId, -deleted.length);
  });
}
