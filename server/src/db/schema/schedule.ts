import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const SCHEDULE_ENTRY_KINDS = ['call', 'session', 'meetup'] as const;

/** The exclusion constraint `schedule_entries_no_overlap` is in a custom migration. */
export const scheduleEntries = pgTable(
  'schedule_entries',
  {
    /** The id of the call slot, learning session or meetup. */
    id: uuid().primaryKey(),
    starId: createUserIdColumn(),
    kind: text({ enum: SCHEDULE_ENTRY_KINDS }).notNull(),
    startAt: createTimeColumn().notNull(),
    endAt: createTimeColumn().notNull(),
  },
  (table) => [index().on(table.starId, table.startAt)],
);
