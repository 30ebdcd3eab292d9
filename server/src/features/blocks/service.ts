import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { blocks } from '../../db/schema/blocks.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { reauthorizeUser } from '../../realtime/publish.js';
import { cancelPurchases } from '../checkout/cancellations.js';
import { lockBuyer } from '../checkout/intents.js';
import { selectUserSummary } from '../users/summary.js';

/** A star's block refunds the fan's undelivered purchases. A fan sells nothing, so theirs cancels nothing. */
export async function blockUser(
  context: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId)
    throw new AppError(403, 'own_item', `User ${blockerId} cannot block themselves`);
  await runTransaction(context, async (context) => {
    // Orders the block against a payment of the same fan that is being completed.
    const blockedUser = await lockBuyer(context, blockedId);
    if (blockedUser.role === 'staff')
      throw new AppError(403, 'cannot_block_staff', `User ${blockedId} is staff`);
    await context.db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await cancelPurchases(
      context,
      { buyerId: blockedId, sellerId: blockerId },
      'cancelled_by_seller',
    );
    reauthorizeUser(context, blockerId);
    reauthorizeUser(context, blockedId);
  });
}

export async function unblockUser(
  context: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const rows = await context.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    .returning();
  if (rows.length === 0) return;
  reauthorizeUser(context, blockerId);
  reauthorizeUser(context, blockedId);
}

export async function listBlocks(context: AppContext, blockerId: string, query: PageQuery) {
  const keyset = buildKeyset(query, blocks.createdAt, blocks.blockedId);
  const rows = await context.db
    .select({
      id: blocks.blockedId,
      user: selectUserSummary(blocks.blockedId),
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .where(and(eq(blocks.blockerId, blockerId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.createdAt);
}
