import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createIdListColumn, createNowColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const FIELDS = ['music', 'sports', 'acting', 'cooking', 'other'] as const;
export const STAR_STATUSES = ['pending', 'verified', 'rejected'] as const;

export const starProfiles = pgTable(
  'star_profiles',
  {
    userId: createUserIdColumn().primaryKey(),
    field: text({ enum: FIELDS }).notNull(),
    /** Such as "Singer". */
    occupation: text().notNull(),
    bio: text().notNull(),
    status: text({ enum: STAR_STATUSES }).notNull(),
    rejectionReason: text(),
    proofMediaIds: createIdListColumn(),
    followerCount: integer().notNull().default(0),
    appliedAt: createNowColumn(),
  },
  (table) => [
    index().on(table.status, table.followerCount, table.userId),
    index().on(table.status, table.appliedAt),
    check('follower_count_not_negative', sql`${table.followerCount} >= 0`),
  ],
);

export const follows = pgTable(
  'follows',
  { fanId: createUserIdColumn(), starId: createUserIdColumn(), createdAt: createNowColumn() },
  (table) => [
    primaryKey({ columns: [table.fanId, table.starId] }),
    index().on(table.starId, table.createdAt),
  ],
);
