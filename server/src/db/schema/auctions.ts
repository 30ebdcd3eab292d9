import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { createListingColumns } from './shipments.js';
import { createUserIdColumn, users } from './users.js';

export const AUCTION_STATUSES = [
  'active',
  'awaiting_payment',
  'sold',
  'unsold',
  'withdrawn',
] as const;
export const OFFER_STATUSES = ['open', 'paid', 'declined', 'expired', 'cancelled'] as const;

export const auctions = pgTable(
  'auctions',
  {
    ...createListingColumns(),
    status: text({ enum: AUCTION_STATUSES }).notNull().default('active'),
    startPriceCents: integer().notNull(),
    minStepCents: integer().notNull(),
    durationHours: integer().notNull(),
    endsAt: createTimeColumn().notNull(),
    /** Set while an active auction is not visible; `endsAt` moves by that time when it resumes. */
    pausedAt: createTimeColumn(),
    extensionCount: integer().notNull().default(0),
    bidCount: integer().notNull().default(0),
    currentBidCents: integer(),
    highestBidderId: uuid().references(() => users.id),
  },
  (table) => [
    index().on(table.status, table.endsAt, table.id),
    index().on(table.starId, table.createdAt, table.id),
  ],
);

const createAuctionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => auctions.id);

export const bids = pgTable(
  'bids',
  {
    id: createIdColumn(),
    auctionId: createAuctionIdColumn(),
    bidderId: createUserIdColumn(),
    amountCents: integer().notNull(),
    createdAt: createNowColumn(),
  },
  (table) => [
    unique().on(table.auctionId, table.amountCents),
    index().on(table.bidderId, table.auctionId, table.amountCents),
  ],
);

/** The right to buy an ended auction's item. `id` is also the id of its shipment. */
export const auctionOffers = pgTable(
  'auction_offers',
  {
    id: createIdColumn(),
    auctionId: createAuctionIdColumn(),
    bidderId: createUserIdColumn(),
    amountCents: integer().notNull(),
    status: text({ enum: OFFER_STATUSES }).notNull().default('open'),
    expiresAt: createTimeColumn().notNull(),
  },
  (table) => [
    unique().on(table.auctionId, table.bidderId),
    uniqueIndex('auction_offers_one_buyer_index')
      .on(table.auctionId)
      .where(sql`${table.status} in ('open', 'paid')`),
  ],
);

/** One row per user who has accepted the auction policy. */
export const bidders = pgTable('bidders', {
  userId: createUserIdColumn().primaryKey(),
  policyAcceptedAt: createNowColumn(),
  /** Set when a winner does not pay. */
  suspendedUntil: createTimeColumn(),
});
