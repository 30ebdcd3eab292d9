import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const ROOM_KINDS = ['call', 'session', 'meetup'] as const;
export const ROOM_ROLES = ['publisher', 'viewer'] as const;

export const rooms = pgTable(
  'rooms',
  {
    /** The id of the call slot, learning session or meetup. */
    id: uuid().primaryKey(),
    kind: text({ enum: ROOM_KINDS }).notNull(),
    /** Enqueued with `{roomId}` when a presence interval opens or closes, and when the room ends. */
    changeJobName: text(),
    /** Media is forwarded from `startsAt` until `endsAt`, and never while `startsAt` is null. */
    startsAt: createTimeColumn(),
    endsAt: createTimeColumn(),
    endedAt: createTimeColumn(),
    isEndedByStaff: boolean().notNull().default(false),
    createdAt: createNowColumn(),
  },
  (table) => [
    index()
      .on(table.startsAt, table.id)
      .where(sql`${table.endedAt} is null`),
  ],
);

/** An API node that has held media sessions. Its advisory lock shows whether it is running. */
export const roomNodes = pgTable('room_nodes', {
  id: uuid().primaryKey(),
  lastSeenAt: createNowColumn(),
});

const createRoomIdColumn = () =>
  uuid()
    .notNull()
    .references(() => rooms.id, { onDelete: 'cascade' });

export const roomMembers = pgTable(
  'room_members',
  {
    roomId: createRoomIdColumn(),
    userId: createUserIdColumn(),
    role: text({ enum: ROOM_ROLES }).notNull(),
    isMutedByHost: boolean().notNull().default(false),
    isRemoved: boolean().notNull().default(false),
    /** The app instance that joined last. */
    clientId: uuid(),
    /** The media session and the node that owns it; null while the member is not joined. */
    sessionId: uuid(),
    nodeId: uuid(),
    /** The member's stream on the media server, once others can subscribe to it. */
    feedId: uuid(),
    isConnected: boolean().notNull().default(false),
    isMicrophoneOn: boolean().notNull().default(true),
    isCameraOn: boolean().notNull().default(true),
    /** False while the member is still checking their devices in a call's lobby. */
    isReady: boolean().notNull().default(true),
    createdAt: createNowColumn(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] }), index().on(table.userId)],
);

/** The periods in which a member's media was up. Those of one member never overlap. */
export const presenceIntervals = pgTable(
  'presence_intervals',
  {
    id: createIdColumn(),
    roomId: createRoomIdColumn(),
    userId: createUserIdColumn(),
    connectedAt: createNowColumn(),
    disconnectedAt: createTimeColumn(),
    /** The API node or the media server failed or stopped. */
    isServerFault: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.roomId, table.connectedAt),
    uniqueIndex('presence_intervals_open_index')
      .on(table.roomId, table.userId)
      .where(sql`${table.disconnectedAt} is null`),
  ],
);
