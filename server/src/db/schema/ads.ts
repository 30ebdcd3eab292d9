import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn, createVisibilityColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

/** Only totals are stored: nothing records who saw or opened an ad. */
export const ads = pgTable(
  'ads',
  {
    id: createIdColumn(),
    creatorId: createUserIdColumn(),
    advertiser: text().notNull(),
    text: text().notNull(),
    linkUrl: text().notNull(),
    mediaId: uuid().notNull(),
    startAt: createTimeColumn().notNull(),
    endAt: createTimeColumn().notNull(),
    viewCount: bigint({ mode: 'number' }).notNull().default(0),
    tapCount: bigint({ mode: 'number' }).notNull().default(0),
    visibility: createVisibilityColumn(),
  },
  (table) => [
    index().on(table.endAt, table.id),
    check('ad_times_ordered', sql`${table.startAt} < ${table.endAt}`),
  ],
);
