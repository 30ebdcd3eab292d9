import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createIdListColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { createGroupIdColumn } from './fan-groups.js';
import { createUserIdColumn } from './users.js';

export const GROUP_ACTIVITY_TYPES = ['debate', 'competition'] as const;

export const groupActivities = pgTable(
  'group_activities',
  {
    id: createIdColumn(),
    type: text({ enum: GROUP_ACTIVITY_TYPES }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    groupAId: createGroupIdColumn(),
    groupBId: createGroupIdColumn(),
    /** What each group argues for in a debate; empty in a competition. */
    stanceA: text().notNull(),
    stanceB: text().notNull(),
    votesA: integer().notNull().default(0),
    votesB: integer().notNull().default(0),
    startAt: createTimeColumn().notNull(),
    endAt: createTimeColumn().notNull(),
    cancelledAt: createTimeColumn(),
    /** The last status that was announced. The present status is derived from the times. */
    announcedStatus: text({ enum: ['live', 'ended'] }),
  },
  (table) => [
    index().on(table.endAt, table.id),
    index().on(table.groupAId, table.endAt),
    index().on(table.groupBId, table.endAt),
    check('group_activity_groups_differ', sql`${table.groupAId} <> ${table.groupBId}`),
    check('group_activity_times_ordered', sql`${table.startAt} < ${table.endAt}`),
  ],
);

const createActivityIdColumn = () =>
  uuid()
    .notNull()
    .references(() => groupActivities.id);

export const groupVotes = pgTable(
  'group_votes',
  {
    activityId: createActivityIdColumn(),
    userId: createUserIdColumn(),
    /** The side that the vote is for. */
    groupId: createGroupIdColumn(),
  },
  (table) => [primaryKey({ columns: [table.activityId, table.userId] }), index().on(table.userId)],
);

/** An argument in a debate or an entry in a competition. */
export const groupEntries = pgTable(
  'group_entries',
  {
    id: createIdColumn(),
    activityId: createActivityIdColumn(),
    groupId: createGroupIdColumn(),
    authorId: createUserIdColumn(),
    text: text().notNull(),
    mediaIds: createIdListColumn(),
    likeCount: integer().notNull().default(0),
    visibility: createVisibilityColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.activityId, table.likeCount, table.id),
    index().on(table.activityId, table.createdAt, table.id),
    index().on(table.authorId, table.createdAt),
  ],
);

export const groupEntryLikes = pgTable(
  'group_entry_likes',
  {
    userId: createUserIdColumn(),
    entryId: uuid()
      .notNull()
      .references(() => groupEntries.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entryId] }), index().on(table.entryId)],
);
