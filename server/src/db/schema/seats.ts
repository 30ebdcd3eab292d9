import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { purchases } from './ledger.js';
import { createUserIdColumn } from './users.js';

export const HOSTED_EVENT_KINDS = ['session', 'meetup'] as const;
export const HOSTED_EVENT_MODES = ['online', 'offline'] as const;
export const HOSTED_EVENT_STATUSES = ['scheduled', 'live', 'ended', 'cancelled'] as const;
export const CANCELLATION_CAUSES = ['host', 'staff', 'not_started', 'too_short'] as const;

/** The columns that learning sessions and meetups share. Their own tables use the same id. */
export const hostedEvents = pgTable(
  'hosted_events',
  {
    id: createIdColumn(),
    kind: text({ enum: HOSTED_EVENT_KINDS }).notNull(),
    mode: text({ enum: HOSTED_EVENT_MODES }).notNull(),
    starId: createUserIdColumn(),
    title: text().notNull(),
    description: text().notNull(),
    coverMediaId: uuid(),
    visibility: createVisibilityColumn(),
    startAt: createTimeColumn().notNull(),
    durationMin: integer().notNull(),
    priceCents: integer().notNull(),
    capacity: integer().notNull(),
    /** Sold seats plus the reservations of open purchase intents. */
    takenCount: integer().notNull().default(0),
    status: text({ enum: HOSTED_EVENT_STATUSES }).notNull().default('scheduled'),
    cancellationCause: text({ enum: CANCELLATION_CAUSES }),
    /** Online only: the later of `startAt` and the time at which the host connected. */
    startedAt: createTimeColumn(),
  },
  (table) => [
    index().on(table.starId, table.startAt, table.id),
    index('hosted_events_upcoming_index')
      .on(table.startAt, table.id)
      .where(sql`${table.status} in ('scheduled', 'live')`),
    check('hosted_event_capacity', sql`${table.takenCount} between 0 and ${table.capacity}`),
  ],
);

export const createHostedEventIdColumn = () =>
  uuid()
    .notNull()
    .references(() => hostedEvents.id);

/** A paid seat. The row is deleted when its purchase is cancelled or refunded. */
export const seats = pgTable(
  'seats',
  {
    id: createIdColumn(),
    eventId: createHostedEventIdColumn(),
    userId: createUserIdColumn(),
    purchaseId: uuid()
      .notNull()
      .unique()
      .references(() => purchases.id),
    /** Set while a learner asks to publish. */
    publishRequestedAt: createTimeColumn(),
    /** Set when an online event ends. */
    attendedSeconds: integer(),
    createdAt: createNowColumn(),
  },
  (table) => [
    unique().on(table.userId, table.eventId),
    index().on(table.eventId, table.createdAt, table.id),
  ],
);

export const createSeatIdColumn = () =>
  uuid()
    .notNull()
    .references(() => seats.id, { onDelete: 'cascade' });
