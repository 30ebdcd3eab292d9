import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { CONTENT_TYPES } from '../../features/visibility/schemas.js';
import { createIdColumn, createNowColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const CASE_SOURCES = ['report', 'held_text', 'automated_check'] as const;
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
    source: text({ enum: CASE_SOURCES }).notNull(),
    targetType: text({ enum: CONTENT_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: createUserIdColumn(),
    snapshot: jsonb().$type<ContentSnapshot>().notNull(),
    status: text({ enum: ['open', 'decided'] })
      .notNull()
      .default('open'),
    createdAt: createNowColumn(),
  },
  (table) => [
    uniqueIndex('cases_open_target_index')
      .on(table.targetId, table.authorId)
      .where(sql`${table.status} = 'open'`),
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
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: createNowColumn(),
  },
  (table) => [unique().on(table.reporterId, table.targetId), index().on(table.caseId)],
);
