import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createIdListColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { createUserIdColumn } from './users.js';

export interface PaidPostRevision {
  title: string;
  caption: string;
  mediaIds: string[];
  priceCents: number;
}

/** The columns hold the approved version, or the latest submission until one is approved. */
export const paidPosts = pgTable(
  'paid_posts',
  {
    id: createIdColumn(),
    starId: createUserIdColumn(),
    title: text().notNull(),
    caption: text().notNull(),
    mediaIds: createIdListColumn(),
    priceCents: integer().notNull(),
    visibility: createVisibilityColumn(),
    /** The latest submission that staff have not approved. */
    revision: jsonb().$type<PaidPostRevision>(),
    /** Set while `revision` waits for staff. */
    submittedAt: createTimeColumn(),
    rejectionReason: text(),
    publishedAt: createNowColumn(),
  },
  (table) => [
    index().on(table.starId, table.publishedAt, table.id, table.visibility),
    index()
      .on(table.submittedAt, table.id)
      .where(sql`${table.submittedAt} is not null`),
  ],
);
