import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { createUserIdColumn } from './users.js';

export const REACTIONS = ['heart', 'fire', 'laugh', 'star', 'party'] as const;
export type Reaction = (typeof REACTIONS)[number];

export const fanGroups = pgTable(
  'fan_groups',
  {
    /** The id of the group's star. */
    id: createUserIdColumn().primaryKey(),
    /** Null until the star names the group; the app then derives a name from the star's. */
    name: text(),
    /** The star is not a member and is not counted. */
    memberCount: integer().notNull().default(0),
    slowModeSeconds: integer().notNull().default(0),
    /** Null while raid mode is off. */
    raidModeStartedAt: createTimeColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.memberCount, table.id),
    check('member_count_not_negative', sql`${table.memberCount} >= 0`),
  ],
);

export const createGroupIdColumn = () =>
  uuid()
    .notNull()
    .references(() => fanGroups.id);

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: createGroupIdColumn(),
    userId: createUserIdColumn(),
    joinedAt: createNowColumn(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

/** Apart from `groupMembers`, because the star reads the chat without being a member. */
export const groupReadMarkers = pgTable(
  'group_read_markers',
  { userId: createUserIdColumn(), groupId: createGroupIdColumn(), readAt: createNowColumn() },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] })],
);

/** Apart from `groupMembers`, so that leaving and joining again does not end a mute. */
export const groupMutes = pgTable(
  'group_mutes',
  {
    groupId: createGroupIdColumn(),
    userId: createUserIdColumn(),
    mutedUntil: createTimeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] })],
);

export const groupMessages = pgTable(
  'group_messages',
  {
    id: createIdColumn(),
    groupId: createGroupIdColumn(),
    senderId: createUserIdColumn(),
    text: text().notNull(),
    replyToId: uuid().references((): AnyPgColumn => groupMessages.id, { onDelete: 'set null' }),
    reactionCounts: jsonb().$type<Partial<Record<Reaction, number>>>().notNull().default({}),
    visibility: createVisibilityColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.groupId, table.createdAt, table.id),
    index().on(table.senderId, table.createdAt),
    index()
      .on(table.replyToId)
      .where(sql`${table.replyToId} is not null`),
  ],
);

export const groupMessageReactions = pgTable(
  'group_message_reactions',
  {
    userId: createUserIdColumn(),
    messageId: uuid()
      .notNull()
      .references(() => groupMessages.id, { onDelete: 'cascade' }),
    reaction: text({ enum: REACTIONS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.messageId, table.reaction] }),
    index().on(table.messageId),
  ],
);
