import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { selectUserSummary, type UserSummary } from '../users/summary.js';
import { endRoom } from './service.js';

export async function listLiveRooms(context: AppContext, query: PageQuery) {
  const keyset = buildKeyset(query, rooms.startsAt, rooms.id);
  const rows = await context.db
    .select({
      id: rooms.id,
      kind: rooms.kind,
      startsAt: sql`${rooms.startsAt}`.mapWith(rooms.startsAt),
      connectedCount: sql`count(*) filter (where ${roomMembers.isConnected})`.mapWith(Number),
      publishers: sql<UserSummary[]>`coalesce(
        json_agg(${selectUserSummary(roomMembers.userId)} order by ${roomMembers.createdAt})
        filter (where ${roomMembers.role} = 'publisher'), '[]')`,
    })
    .from(rooms)
    .innerJoin(roomMembers, eq(roomMembers.roomId, rooms.id))
    .where(and(isNull(rooms.endedAt), lte(rooms.startsAt, new Date()), keyset.filter))
    .groupBy(rooms.id)
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (room) => room.startsAt);
}

export async function endRoomAsStaff(
  context: AppContext,
  staffId: string,
  roomId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const [room] = await context.db.select().from(rooms).where(eq(rooms.id, roomId));
    const { kind } = requireFound(room, `Room ${roomId}`);
    if (!(await endRoom(context, roomId, { isEndedByStaff: true }))) return;
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'room.end',
      targetId: roomId,
      details: { kind },
    });
  });
}
