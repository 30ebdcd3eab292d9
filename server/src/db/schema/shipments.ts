import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createIdListColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { createAddressColumn } from './addresses.js';
import { purchases } from './ledger.js';
import { createUserIdColumn } from './users.js';

export const SHIPMENT_KINDS = ['market', 'auction'] as const;
export const SHIPMENT_STATUSES = ['unpaid', 'paid', 'shipped', 'delivered', 'cancelled'] as const;

/** The columns that a marketplace item and an auction have in common. */
export const createListingColumns = () => ({
  id: createIdColumn(),
  starId: createUserIdColumn(),
  title: text().notNull(),
  description: text().notNull(),
  mediaIds: createIdListColumn(),
  visibility: createVisibilityColumn(),
  createdAt: createNowColumn(),
});

/** The goods of one marketplace order or auction offer. `id` is the `itemId` of its purchase. */
export const shipments = pgTable(
  'shipments',
  {
    id: createIdColumn(),
    buyerId: createUserIdColumn(),
    productKind: text({ enum: SHIPMENT_KINDS }).notNull(),
    status: text({ enum: SHIPMENT_STATUSES }).notNull().default('unpaid'),
    /** Set by the payment. */
    purchaseId: uuid().references(() => purchases.id),
    address: createAddressColumn(),
    deliveryFeeCents: integer().notNull(),
    carrier: text(),
    trackingNumber: text(),
    cancellationNote: text(),
    createdAt: createNowColumn(),
    paidAt: createTimeColumn(),
    shippedAt: createTimeColumn(),
    deliveredAt: createTimeColumn(),
    cancelledAt: createTimeColumn(),
  },
  (table) => [index().on(table.status, table.paidAt, table.id), index().on(table.buyerId)],
);

export const shipmentLines = pgTable(
  'shipment_lines',
  {
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id, { onDelete: 'cascade' }),
    /** A marketplace item or an auction. */
    listingId: uuid().notNull(),
    starId: createUserIdColumn(),
    title: text().notNull(),
    imageMediaId: uuid(),
    unitPriceCents: integer().notNull(),
    quantity: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shipmentId, table.listingId] }),
    index().on(table.listingId),
    check('shipment_line_quantity_positive', sql`${table.quantity} > 0`),
  ],
);
