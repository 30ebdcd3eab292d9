import { sql } from 'drizzle-orm';
import { text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { VISIBILITIES } from '../features/visibility/schemas.js';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a round trip through `Date` and a cursor. */
export const createTimeColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Defaults to the application's clock instead of SQL `now()`, so that tests can move time. */
export const createNowColumn = () =>
  createTimeColumn()
    .notNull()
    .$defaultFn(() => new Date());

export const createIdListColumn = () =>
  uuid()
    .array()
    .notNull()
    .default(sql`'{}'`);

export const createVisibilityColumn = () => text({ enum: VISIBILITIES }).notNull();
