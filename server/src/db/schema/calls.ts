import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { purchases } from './ledger.js';
import { createUserIdColumn, users } from './users.js';

/** `cancelled`: withdrawn before a booking, or cancelled by the fan too late for a refund. */
export const CALL_SLOT_STATUSES = [
  'open',
  'booked',
  'done',
  'missed',
  'refunded',
  'cancelled',
] as const;
export const CALL_RATING_TAGS = ['warm', 'prepared', 'clear_video', 'connection_problems'] as const;

/** A slot is booked at most once: when a fan cancels, a new open slot takes over its time. */
export const callSlots = pgTable(
  'call_slots',
  {
    id: createIdColumn(),
    starId: createUserIdColumn(),
    /** The request that created the slot; makes that request idempotent. */
    batchId: uuid(),
    startAt: createTimeColumn().notNull(),
    lengthMin: integer().notNull(),
    priceCents: integer().notNull(),
    status: text({ enum: CALL_SLOT_STATUSES }).notNull().default('open'),
    /** The buyer whose open purchase intent holds the slot. */
    reservedBy: uuid().references(() => users.id),
    bookedBy: uuid().references(() => users.id),
    purchaseId: uuid()
      .unique()
      .references(() => purchases.id),
    namePronunciation: text().notNull().default(''),
    note: text().notNull().default(''),
    /** Set when the booking ended before the call took place. */
    cancelledAt: createTimeColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.starId, table.startAt, table.id),
    index().on(table.bookedBy, table.startAt, table.id),
    index().on(table.batchId),
    index('call_slots_open_index')
      .on(table.startAt)
      .where(sql`${table.status} = 'open'`),
    check('call_length_in_range', sql`${table.lengthMin} between 1 and 30`),
    check(
      'call_booking_has_purchase',
      sql`${table.status} <> 'booked' or (${table.bookedBy} is not null and ${table.purchaseId} is not null)`,
    ),
  ],
);

/** A star without a row sells calls and has no excluded topics. */
export const callSettings = pgTable('call_settings', {
  starId: createUserIdColumn().primaryKey(),
  /** The topics that are off limits. */
  excludedTopics: text()
    .array()
    .notNull()
    .default(sql`'{}'`),
  isPaused: boolean().notNull().default(false),
});

export const callRuleAcceptances = pgTable('call_rule_acceptances', {
  userId: createUserIdColumn().primaryKey(),
  acceptedAt: createNowColumn(),
});

/** A fan's request for one notification when the star next puts slots on sale. */
export const callSlotAlerts = pgTable(
  'call_slot_alerts',
  { starId: createUserIdColumn(), fanId: createUserIdColumn(), createdAt: createNowColumn() },
  (table) => [primaryKey({ columns: [table.starId, table.fanId] }), index().on(table.fanId)],
);

/** Never shown to the other participant. */
export const callRatings = pgTable(
  'call_ratings',
  {
    slotId: uuid()
      .notNull()
      .references(() => callSlots.id),
    raterId: createUserIdColumn(),
    score: integer().notNull(),
    tags: text({ enum: CALL_RATING_TAGS }).array().notNull(),
    createdAt: createNowColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.slotId, table.raterId] }),
    check('call_score_in_range', sql`${table.score} between 1 and 5`),
  ],
);
