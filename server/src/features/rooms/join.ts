import type { AppContext } from '../../context.js';
import { roomMembers } from '../../db/schema/rooms.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { closeIntervals, closeOrphanedSessions, lockRoom } from './presence.js';
import type { JoinInput } from './schemas.js';
import { matchMember } from './service.js';
import { findCloseReason, loadSnapshot, type RoomSnapshot } from './snapshot.js';

async function requireSnapshot(context: AppContext, roomId: string, userId: string) {
  const snapshot = await loadSnapshot(context, roomId, [userId]);
  const member = snapshot?.members.find((row) => row.userId === userId);
  return requireFound(snapshot && member && { snapshot, member }, `Room ${roomId}`);
}

/** Makes `input.sessionId` the member's only session. The node of the previous one closes it. */
export function claimSession(
  context: AppContext,
  { userId, nodeId }: { userId: string; nodeId: string },
  { roomId, isRejoin, ...session }: JoinInput,
): Promise<RoomSnapshot> {
  return runTransaction(context, async (context) => {
    await lockRoom(context, roomId);
    const { snapshot, member } = await requireSnapshot(context, roomId, userId);
    const reason = findCloseReason(snapshot.room, member, isRejoin ? session.clientId : undefined);
    if (reason) {
      const message = `Room ${roomId} is closed to user ${userId}: ${reason}`;
      throw new AppError(409, 'room_closed', message, { reason });
    }
    await closeOrphanedSessions(context, roomId);
    await closeIntervals(context, { roomId, userId });
    await context.db
      .update(roomMembers)
      .set({ ...session, nodeId, feedId: null, isConnected: false })
      .where(matchMember({ roomId, userId }));
    return (await requireSnapshot(context, roomId, userId)).snapshot;
  });
}
