import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { fanGroups, groupMembers, groupReadMarkers } from '../../db/schema/fan-groups.js';
import { runTransaction } from '../../db/transaction.js';
import { reauthorizeUser } from '../../realtime/publish.js';
import { buildMemberFilter, requireGroupAccess, type Viewer } from '../group-access/access.js';

export async function createGroup(
  context: AppContext,
  { starId }: { starId: string },
): Promise<void> {
  await context.db.insert(fanGroups).values({ id: starId }).onConflictDoNothing();
}

async function addToMemberCount(context: AppContext, groupId: string, delta: number) {
  await context.db
    .update(fanGroups)
    .set({ memberCount: sql`${fanGroups.memberCount} + ${delta}` })
    .where(eq(fanGroups.id, groupId));
}

export async function markGroupRead(
  context: AppContext,
  userId: string,
  groupId: string,
): Promise<void> {
  await context.db
    .insert(groupReadMarkers)
    .values({ userId, groupId })
    .onConflictDoUpdate({
      target: [groupReadMarkers.userId, groupReadMarkers.groupId],
      set: { readAt: new Date() },
    });
}

/** Does nothing for a member, and for the moderators, who have access without membership. */
export async function joinGroup(context: AppContext, user: Viewer, groupId: string): Promise<void> {
  const { role } = await requireGroupAccess(context, user, groupId);
  if (role !== 'visitor') return;
  await runTransaction(context, async (context) => {
    const insertedRows = await context.db
      .insert(groupMembers)
      .values({ groupId, userId: user.id })
      .onConflictDoNothing()
      .returning();
    await addToMemberCount(context, groupId, insertedRows.length);
    await markGroupRead(context, user.id, groupId);
  });
}

export async function leaveGroup(
  context: AppContext,
  userId: string,
  groupId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const deletedRows = await context.db
      .delete(groupMembers)
      .where(buildMemberFilter(groupId, userId))
      .returning();
    await addToMemberCount(context, groupId, -deletedRows.length);
    reauthorizeUser(context, userId);
  });
}
