import { and, eq, isNotNull, or, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { users } from '../../db/schema/users.js';
import { isUserActive } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';
import type { RoomCloseReason, RoomStateEvent } from './schemas.js';
import type { Room } from './service.js';

export type RoomSnapshot = NonNullable<Awaited<ReturnType<typeof loadSnapshot>>>;
export type SnapshotMember = RoomSnapshot['members'][number];

/** The room with its joined members and those of `userIds`, as of one statement. */
export async function loadSnapshot(context: AppContext, roomId: string, userIds: string[]) {
  const isRelevant = or(isNotNull(roomMembers.sessionId), inArray(roomMembers.userId, userIds));
  const rows = await context.db
    .select({
      room: rooms,
      member: roomMembers,
      user: selectUserSummary(roomMembers.userId),
      account: {
        accountStatus: users.accountStatus,
        birthDate: users.birthDate,
        deletionRequestedAt: users.deletionRequestedAt,
      },
    })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .innerJoin(users, eq(users.id, roomMembers.userId))
    .where(and(eq(roomMembers.roomId, roomId), isRelevant))
    .orderBy(roomMembers.createdAt, roomMembers.userId);
  const members = rows.map(({ member, user, account }) => ({
    ...member,
    user,
    isActive: isUserActive(account),
  }));
  return rows[0] && { room: rows[0].room, members };
}

export function isRoomForwarding({ startsAt, endsAt }: Room): boolean {
  const now = new Date();
  return startsAt !== null && startsAt <= now && (endsAt === null || now < endsAt);
}

/** The next time at which `isRoomForwarding` changes by itself. */
export function findNextTransition({ startsAt, endsAt }: Room): Date | undefined {
  return [startsAt, endsAt].find((time) => time !== null && time > new Date()) ?? undefined;
}

/** Why the app instance `clientId` may not be in the room. */
export function findCloseReason(
  room: Room,
  member: SnapshotMember,
  clientId: string | undefined,
): RoomCloseReason | undefined {
  if (room.endedAt) return room.isEndedByStaff ? 'ended_by_staff' : 'ended';
  if (member.isRemoved) return 'removed';
  if (!member.isActive) return 'forbidden';
  if (clientId && member.clientId && member.clientId !== clientId) return 'replaced';
  return undefined;
}

export function listOtherPublishers({ members }: RoomSnapshot, userId: string): SnapshotMember[] {
  return members.filter(
    (member) => member.userId !== userId && member.role === 'publisher' && member.sessionId,
  );
}

export function buildStateEvent(
  snapshot: RoomSnapshot,
  member: SnapshotMember,
  sessionId: string,
): RoomStateEvent {
  return {
    type: 'room_state',
    sessionId,
    role: member.role,
    isConnected: member.isConnected,
    isMutedByHost: member.isMutedByHost,
    isForwarding: isRoomForwarding(snapshot.room),
    connectedCount: snapshot.members.filter(({ isConnected }) => isConnected).length,
    publishers: listOtherPublishers(snapshot, member.userId).map(
      ({ user, feedId, isConnected, isMicrophoneOn, isCameraOn, isMutedByHost }) => ({
        user,
        feedId,
        isConnected,
        isMicrophoneOn,
        isCameraOn,
        isMutedByHost,
      }),
    ),
  };
}
