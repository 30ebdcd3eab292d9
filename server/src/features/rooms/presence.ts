import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { presenceIntervals, roomMembers, roomNodes } from '../../db/schema/rooms.js';
import { runTransaction } from '../../db/transaction.js';
import { enqueueChangeJob, publishRoomChange } from './changes.js';

export type PresenceInterval = typeof presenceIntervals.$inferSelect;

export interface SessionKey {
  roomId: string;
  userId: string;
  sessionId: string;
}

const NO_SESSION = { sessionId: null, nodeId: null, feedId: null, isConnected: false };

/** Serializes changes of presence with each other and with a product's decisions about them. */
export const lockRoom = (context: AppContext, roomId: string) => lockId(context, roomId);

/** Matches nothing once another session has replaced this one. */
export const matchSession = ({ roomId, userId, sessionId }: SessionKey) =>
  and(
    eq(roomMembers.roomId, roomId),
    eq(roomMembers.userId, userId),
    eq(roomMembers.sessionId, sessionId),
  );

export async function closeIntervals(
  context: AppContext,
  { roomId, userId }: { roomId: string; userId?: string },
  { time = new Date(), isServerFault = false } = {},
): Promise<void> {
  const rows = await context.db
    .update(presenceIntervals)
    .set({
      disconnectedAt: sql`greatest(${presenceIntervals.connectedAt}, ${time})`,
      isServerFault,
    })
    .where(
      and(
        eq(presenceIntervals.roomId, roomId),
        userId === undefined ? undefined : eq(presenceIntervals.userId, userId),
        isNull(presenceIntervals.disconnectedAt),
      ),
    )
    .returning({ id: presenceIntervals.id });
  if (rows.length > 0) await enqueueChangeJob(context, roomId);
}

async function updateMembers(
  context: AppContext,
  filter: SQL | undefined,
  changes: Partial<typeof roomMembers.$inferInsert>,
): Promise<boolean> {
  const rows = await context.db
    .update(roomMembers)
    .set(changes)
    .where(filter)
    .returning({ userId: roomMembers.userId });
  return rows.length > 0;
}

export async function updateSession(
  context: AppContext,
  key: SessionKey,
  changes: Pick<
    typeof roomMembers.$inferInsert,
    'feedId' | 'isMicrophoneOn' | 'isCameraOn' | 'isReady'
  >,
): Promise<void> {
  await updateMembers(context, matchSession(key), changes);
  publishRoomChange(context, key.roomId);
}

export async function recordConnection(
  context: AppContext,
  key: SessionKey,
  isConnected: boolean,
): Promise<void> {
  await runTransaction(context, async (context) => {
    await lockRoom(context, key.roomId);
    if (!(await updateMembers(context, matchSession(key), { isConnected }))) return;
    if (isConnected) {
      await context.db
        .insert(presenceIntervals)
        .values({ roomId: key.roomId, userId: key.userId })
        .onConflictDoNothing();
      await enqueueChangeJob(context, key.roomId);
    } else {
      await closeIntervals(context, key);
    }
    publishRoomChange(context, key.roomId);
  });
}

export async function recordSessionEnd(
  context: AppContext,
  key: SessionKey,
  end: { time?: Date; isServerFault: boolean },
): Promise<void> {
  await runTransaction(context, async (context) => {
    await lockRoom(context, key.roomId);
    if (!(await updateMembers(context, matchSession(key), NO_SESSION))) return;
    await closeIntervals(context, key, end);
    publishRoomChange(context, key.roomId);
  });
}

/** Ends the sessions of nodes that crashed, as of each node's last heartbeat. */
export async function closeOrphanedSessions(context: AppContext, roomId: string): Promise<void> {
  const isNodeStopped = sql`pg_try_advisory_xact_lock_shared(hashtextextended(${roomMembers.nodeId}::text, 0))`;
  const rows = await context.db
    .select({
      userId: roomMembers.userId,
      sessionId: roomMembers.sessionId,
      lastSeenAt: roomNodes.lastSeenAt,
    })
    .from(roomMembers)
    .innerJoin(roomNodes, eq(roomNodes.id, roomMembers.nodeId))
    .where(and(eq(roomMembers.roomId, roomId), isNodeStopped));
  for (const { userId, sessionId, lastSeenAt } of rows) {
    if (!sessionId) continue;
    const end = { time: lastSeenAt, isServerFault: true };
    await recordSessionEnd(context, { roomId, userId, sessionId }, end);
  }
}

export async function closeRoomSessions(context: AppContext, roomId: string): Promise<void> {
  await closeOrphanedSessions(context, roomId);
  const hasSession = and(eq(roomMembers.roomId, roomId), isNotNull(roomMembers.sessionId));
  await updateMembers(context, hasSession, NO_SESSION);
  await closeIntervals(context, { roomId });
}

/** Oldest first. `disconnectedAt` is null only for a member who is connected now. */
export async function listPresenceIntervals(
  context: AppContext,
  roomId: string,
): Promise<PresenceInterval[]> {
  await closeOrphanedSessions(context, roomId);
  return context.db
    .select()
    .from(presenceIntervals)
    .where(eq(presenceIntervals.roomId, roomId))
    .orderBy(presenceIntervals.connectedAt);
}
