import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createIdListColumn,
  createNowColumn,
  createTimeColumn,
} from '../columns.js';
import { createUserIdColumn } from './users.js';

export const PRODUCT_KINDS = [
  'post',
  'call',
  'session',
  'meetup',
  'greeting',
  'qa',
  'market',
  'auction',
  'souvenir',
] as const;
export const PAYMENT_METHODS = ['store', 'card'] as const;
export const PAYMENT_PROVIDERS = ['app_store', 'google_play', 'card', 'credit'] as const;
export const PURCHASE_STATUSES = [
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'cancelled',
  'refunded',
] as const;
export const REFUND_REASONS = [
  'unavailable',
  'cancelled_by_buyer',
  'cancelled_by_seller',
  'cancelled_by_staff',
  'not_delivered',
  'content_removed',
  'report',
  'provider_refund',
] as const;

const createItemColumns = () => ({
  buyerId: createUserIdColumn(),
  /** One star, except for a marketplace order. */
  sellerIds: createIdListColumn(),
  productKind: text({ enum: PRODUCT_KINDS }).notNull(),
  itemId: uuid().notNull(),
  title: text().notNull(),
  imageMediaId: uuid(),
  /** The app route of the item. */
  path: text().notNull(),
  amountCents: integer().notNull(),
  /** When a booking starts or a delivery is due. */
  dueAt: createTimeColumn(),
});

export const purchaseIntents = pgTable(
  'purchase_intents',
  {
    id: createIdColumn(),
    ...createItemColumns(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    cardPaymentId: text(),
    status: text({ enum: ['open', 'released', 'completed'] })
      .notNull()
      .default('open'),
    expiresAt: createTimeColumn().notNull(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.buyerId, table.createdAt),
    uniqueIndex('purchase_intents_open_index')
      .on(table.itemId, table.buyerId)
      .where(sql`${table.status} = 'open'`),
  ],
);

export const purchases = pgTable(
  'purchases',
  {
    id: createIdColumn(),
    ...createItemColumns(),
    status: text({ enum: PURCHASE_STATUSES }).notNull(),
    intentId: uuid(),
    provider: text({ enum: PAYMENT_PROVIDERS }).notNull(),
    /** The `storeTxId`, the card's payment id or the credit's id. */
    transactionId: text().unique(),
    /** When a `pending_payment` purchase expires. */
    paymentDueAt: createTimeColumn(),
    paidAt: createTimeColumn(),
    deliveredAt: createTimeColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.buyerId, table.createdAt, table.id),
    index().on(table.itemId),
    index().on(table.intentId),
    index('purchases_undelivered_seller_index')
      .using('gin', table.sellerIds)
      .where(sql`${table.status} = 'paid'`),
    uniqueIndex('purchases_pending_index')
      .on(table.itemId, table.buyerId)
      .where(sql`${table.status} = 'pending_payment'`),
    check('purchase_amount_positive', sql`${table.amountCents} > 0`),
  ],
);

const createPurchaseIdColumn = () =>
  uuid()
    .notNull()
    .references(() => purchases.id);

export const entitlements = pgTable(
  'entitlements',
  {
    id: createIdColumn(),
    purchaseId: createPurchaseIdColumn().unique(),
    userId: createUserIdColumn(),
    kind: text({ enum: PRODUCT_KINDS }).notNull(),
    refId: uuid().notNull(),
    storeTxId: text().notNull().unique(),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.userId, table.refId)],
);

export const refunds = pgTable('refunds', {
  id: createIdColumn(),
  purchaseId: createPurchaseIdColumn().unique(),
  amountCents: integer().notNull(),
  method: text({ enum: ['money', 'credit'] }).notNull(),
  reason: text({ enum: REFUND_REASONS }).notNull(),
  createdAt: createNowColumn(),
  completedAt: createTimeColumn(),
});

export const credits = pgTable(
  'credits',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    amountCents: integer().notNull(),
    sourcePurchaseId: createPurchaseIdColumn().unique(),
    spentAt: createTimeColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.userId)],
);

export const earnings = pgTable(
  'earnings',
  {
    id: createIdColumn(),
    purchaseId: createPurchaseIdColumn(),
    starId: createUserIdColumn(),
    grossCents: integer().notNull(),
    feeCents: integer().notNull(),
    commissionCents: integer().notNull(),
    netCents: integer().notNull(),
    createdAt: createNowColumn(),
    reversedAt: createTimeColumn(),
  },
  (table) => [
    unique().on(table.purchaseId, table.starId),
    index().on(table.starId, table.createdAt, table.id),
    check(
      'earning_balances',
      sql`${table.grossCents} = ${table.feeCents} + ${table.commissionCents} + ${table.netCents}`,
    ),
  ],
);
