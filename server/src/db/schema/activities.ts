import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createIdListColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { createUserIdColumn } from './users.js';

export const activities = pgTable(
  'activities',
  {
    id: createIdColumn(),
    starId: createUserIdColumn(),
    text: text().notNull(),
    mediaIds: createIdListColumn(),
    visibility: createVisibilityColumn(),
    likeCount: integer().notNull().default(0),
    /** The creation time, replaced by the time of the first approval. */
    publishedAt: createNowColumn(),
    editedAt: createTimeColumn(),
  },
  (table) => [index().on(table.starId, table.publishedAt, table.id, table.visibility)],
);

export const activityLikes = pgTable(
  'activity_likes',
  {
    userId: createUserIdColumn(),
    activityId: uuid()
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.activityId] }),
    index().on(table.activityId),
  ],
);
