import { eq, or } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { blocks } from '../../db/schema/blocks.js';

/** Both directions: the users whom `userId` blocks, and those who block `userId`. */
export async function listBlockedUserIds(context: AppContext, userId: string): Promise<string[]> {
  const rows = await context.db
    .select()
    .from(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  return rows.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId));
}
