import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { defineRoomJob, publishRoomChange, enqueueChangeJob } from './changes.js';
import { closeRoomSessions, lockRoom } from './presence.js';

export type Room = typeof rooms.$inferSelect;
export type RoomMember = typeof roomMembers.$inferSelect;
type MemberKey = Pick<RoomMember, 'roomId' | 'userId'>;

export const destroyMediaRoomJob = defineRoomJob('destroy_media_room');

export const matchMember = ({ roomId, userId }: MemberKey) =>
  and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId));

/** Does nothing if the room exists. It forwards no media until `setForwardingWindow`. */
export async function createRoom(
  context: AppContext,
  { id, kind, changeJob }: Pick<Room, 'id' | 'kind'> & { changeJob?: { name: string } },
): Promise<void> {
  await context.db
    .insert(rooms)
    .values({ id, kind, changeJobName: changeJob?.name })
    .onConflictDoNothing();
}

/** Lets the user join over the socket. An existing member keeps their role. */
export async function admitRoomMember(
  context: AppContext,
  member: MemberKey & Pick<RoomMember, 'role'>,
): Promise<void> {
  await context.db.insert(roomMembers).values(member).onConflictDoNothing();
  const [row] = await context.db.select().from(roomMembers).where(matchMember(member));
  if (row?.isRemoved) {
    const message = `User ${member.userId} was removed from room ${member.roomId}`;
    throw new AppError(403, 'room_member_removed', message);
  }
}

/** Applies to the member's running media at once. Returns whether the member exists. */
export async function updateRoomMember(
  context: AppContext,
  member: MemberKey,
  changes: Partial<Pick<RoomMember, 'role' | 'isMutedByHost' | 'isRemoved'>>,
): Promise<boolean> {
  const rows = await context.db
    .update(roomMembers)
    .set(changes)
    .where(matchMember(member))
    .returning({ userId: roomMembers.userId });
  publishRoomChange(context, member.roomId);
  return rows.length > 0;
}

/** The nodes start and stop forwarding at these times by their own timers. */
export async function setForwardingWindow(
  context: AppContext,
  roomId: string,
  { startsAt, endsAt }: Pick<Room, 'startsAt' | 'endsAt'>,
): Promise<void> {
  await context.db.update(rooms).set({ startsAt, endsAt }).where(eq(rooms.id, roomId));
  publishRoomChange(context, roomId);
}

/** Disconnects everyone for good. Returns `false` if the room does not exist or had ended. */
export function endRoom(
  context: AppContext,
  roomId: string,
  { isEndedByStaff = false } = {},
): Promise<boolean> {
  return runTransaction(context, async (context) => {
    await lockRoom(context, roomId);
    const [room] = await context.db
      .update(rooms)
      .set({ endedAt: new Date(), isEndedByStaff })
      .where(and(eq(rooms.id, roomId), isNull(rooms.endedAt)))
      .returning();
    if (!room) return false;
    await closeRoomSessions(context, roomId);
    await enqueueChangeJob(context, roomId);
    await enqueueJob(context, destroyMediaRoomJob, { roomId });
    publishRoomChange(context, roomId);
    return true;
  });
}
