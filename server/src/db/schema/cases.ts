import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CONTENT_TYPES } from '../../features/visibility/schemas.js';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { createUserIdColumn, users } from './users.js';

export const CASE_SOURCES = ['report', 'held_text', 'automated_check', 'appeal', 'staff'] as const;
export const CASE_TARGET_TYPES = [...CONTENT_TYPES, 'upload'] as const;
/** `decided` lasts for the undo window of the case's decision. */
export const CASE_STATUSES = ['open', 'decided', 'closed'] as const;
/** Most severe first. */
export const SEVERITIES = ['urgent', 'high', 'normal'] as const;
export const REPORT_CATEGORIES = [
  'harassment',
  'sexual',
  'violence',
  'child_safety',
  'scam',
  'impersonation',
  'other',
] as const;
export const REPORT_STATUSES = ['open', 'upheld', 'dismissed'] as const;

export interface ContentSnapshot {
  text: string;
  mediaIds: string[];
}

export const cases = pgTable(
  'cases',
  {
    id: createIdColumn(),
    /** What staff call the case. */
    number: integer().notNull().generatedAlwaysAsIdentity(),
    source: text({ enum: CASE_SOURCES }).notNull(),
    targetType: text({ enum: CASE_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: createUserIdColumn(),
    snapshot: jsonb().$type<ContentSnapshot>().notNull(),
    status: text({ enum: CASE_STATUSES }).notNull().default('open'),
    severity: text({ enum: SEVERITIES }).notNull(),
    /** The most severe category that was reported. */
    category: text({ enum: REPORT_CATEGORIES }),
    reportCount: integer().notNull().default(0),
    audienceCount: integer().notNull().default(0),
    /** The queue's ascending sort key: see `rankCase`. */
    priority: bigint({ mode: 'number' }).notNull(),
    dueAt: createTimeColumn().notNull(),
    isAutoHidden: boolean().notNull().default(false),
    claimedById: uuid().references(() => users.id),
    claimExpiresAt: createTimeColumn(),
    /** While set, account deletion purges neither the case nor its content and media. */
    legalHoldAt: createTimeColumn(),
    createdAt: createNowColumn(),
    closedAt: createTimeColumn(),
  },
  (table) => [
    uniqueIndex('cases_unclosed_target_index')
      .on(table.targetId, table.authorId)
      .where(sql`${table.status} <> 'closed' and ${table.source} <> 'appeal'`),
    index()
      .on(table.priority, table.id)
      .where(sql`${table.status} = 'open'`),
    index().on(table.targetId),
    index().on(table.authorId),
    index().on(table.closedAt),
    index()
      .on(table.legalHoldAt)
      .where(sql`${table.legalHoldAt} is not null`),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: createIdColumn(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    reporterId: createUserIdColumn(),
    targetId: uuid().notNull(),
    category: text({ enum: REPORT_CATEGORIES }).notNull(),
    note: text().notNull(),
    /** The item's text at the time of the report, if an edit made it differ from the snapshot. */
    editedText: text(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: createNowColumn(),
  },
  (table) => [unique().on(table.reporterId, table.targetId), index().on(table.caseId)],
);
