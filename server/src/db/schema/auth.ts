import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const signInCodes = pgTable('sign_in_codes', {
  /** A keyed hash of the normalized email address or phone number. */
  identifierHash: text().primaryKey(),
  codeHash: text(),
  expiresAt: createTimeColumn().notNull(),
  failureCount: integer().notNull().default(0),
  lockedUntil: createTimeColumn(),
});

export const authSessions = pgTable(
  'auth_sessions',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    tokenHash: text().notNull().unique(),
    deviceName: text(),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** The layout, including the column order, is fixed by rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
