import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { purchases } from './ledger.js';
import { createUserIdColumn } from './users.js';

/** `declined` and `expired` returned to the counter. `cancelled`: its bundle was refunded. */
export const QUESTION_STATUSES = [
  'waiting',
  'answered',
  'declined',
  'expired',
  'cancelled',
] as const;

/** A bundle on sale. Immutable, so that a payment buys exactly what the fan saw. */
export const qaOffers = pgTable(
  'qa_offers',
  {
    id: createIdColumn(),
    starId: createUserIdColumn(),
    questionCount: integer().notNull(),
    priceCents: integer().notNull(),
    isWithdrawn: boolean().notNull().default(false),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.starId)],
);

/** One conversation per fan and star, across all the fan's bundles. */
export const qaThreads = pgTable(
  'qa_threads',
  {
    id: createIdColumn(),
    fanId: createUserIdColumn(),
    starId: createUserIdColumn(),
    lastMessageAt: createTimeColumn(),
  },
  (table) => [
    unique().on(table.fanId, table.starId),
    index().on(table.starId, table.lastMessageAt, table.id),
  ],
);

const createThreadIdColumn = () =>
  uuid()
    .notNull()
    .references(() => qaThreads.id);

export const qaBundles = pgTable(
  'qa_bundles',
  {
    id: createIdColumn(),
    threadId: createThreadIdColumn(),
    purchaseId: uuid()
      .notNull()
      .unique()
      .references(() => purchases.id),
    total: integer().notNull(),
    remaining: integer().notNull(),
    firstQuestionAt: createTimeColumn(),
    firstReplyAt: createTimeColumn(),
    refundedAt: createTimeColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.threadId),
    check('qa_remaining_in_range', sql`${table.remaining} between 0 and ${table.total}`),
  ],
);

export const qaMessages = pgTable(
  'qa_messages',
  {
    id: createIdColumn(),
    threadId: createThreadIdColumn(),
    bundleId: uuid()
      .notNull()
      .references(() => qaBundles.id),
    senderId: createUserIdColumn(),
    text: text().notNull(),
    /** Null on a reply, as is `questionNumber`. */
    questionStatus: text({ enum: QUESTION_STATUSES }),
    /** The position in its bundle, from 1. */
    questionNumber: integer(),
    /** On a reply: the question that it answers or follows up. */
    questionId: uuid(),
    visibility: createVisibilityColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.threadId, table.createdAt, table.id),
    index('qa_messages_waiting_index')
      .on(table.threadId, table.createdAt)
      .where(sql`${table.questionStatus} = 'waiting'`),
  ],
);
