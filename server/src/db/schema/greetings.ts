import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { VISIBILITIES } from '../../features/visibility/schemas.js';
import {
  createIdColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { purchases } from './ledger.js';
import { createUserIdColumn } from './users.js';

export const GREETING_OCCASIONS = ['birthday', 'anniversary', 'congratulations', 'other'] as const;
/** `draft` is not paid. `declined`, `overdue` and `refunded` all return the fan's payment. */
export const GREETING_STATUSES = [
  'draft',
  'paid',
  'delivered',
  'declined',
  'overdue',
  'refunded',
] as const;
export const GREETING_DECLINE_REASONS = ['no_time', 'unsuitable', 'unclear'] as const;

export const greetingSettings = pgTable('greeting_settings', {
  starId: createUserIdColumn().primaryKey(),
  isEnabled: boolean().notNull(),
  priceCents: integer().notNull(),
  /** Null for no cap. */
  maxOpenOrders: integer(),
});

/**
 * Holds two items of content with different authors: the fan's request, whose id is the order's,
 * and the star's video, whose id is `videoMediaId`.
 */
export const greetingOrders = pgTable(
  'greeting_orders',
  {
    id: createIdColumn(),
    fanId: createUserIdColumn(),
    starId: createUserIdColumn(),
    recipient: text().notNull(),
    occasion: text({ enum: GREETING_OCCASIONS }).notNull(),
    occasionDate: date().notNull(),
    note: text().notNull(),
    requestVisibility: createVisibilityColumn(),
    status: text({ enum: GREETING_STATUSES }).notNull().default('draft'),
    /** An open purchase intent counts against the star's cap. */
    isReserved: boolean().notNull().default(false),
    purchaseId: uuid()
      .unique()
      .references(() => purchases.id),
    /** The end of `occasionDate` in the fan's zone; payment moves it up to at most 7 days ahead. */
    dueAt: createTimeColumn().notNull(),
    videoMediaId: uuid().unique(),
    videoVisibility: text({ enum: VISIBILITIES }),
    declineReason: text({ enum: GREETING_DECLINE_REASONS }),
    closedAt: createTimeColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.starId, table.status, table.dueAt, table.id),
    index().on(table.starId, table.closedAt, table.id),
    index().on(table.fanId, table.createdAt, table.id),
    check(
      'greeting_paid_has_purchase',
      sql`(${table.status} = 'draft') = (${table.purchaseId} is null)`,
    ),
  ],
);
