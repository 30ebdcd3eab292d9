import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

/** A transfer that staff made outside the platform. */
export const payouts = pgTable(
  'payouts',
  {
    id: createIdColumn(),
    starId: createUserIdColumn(),
    amountCents: integer().notNull(),
    /** The bank's identifier of the transfer. */
    reference: text().notNull(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.starId, table.createdAt, table.id),
    check('payout_amount_positive', sql`${table.amountCents} > 0`),
  ],
);
