import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createIdListColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { createAddressColumn } from './addresses.js';
import { purchases } from './ledger.js';
import { createUserIdColumn, users } from './users.js';

export const SOUVENIR_STATUSES = [
  'unpaid',
  'requested',
  'picked_up',
  'inspected',
  'rejected',
  'at_star',
  'signed',
  'out_for_delivery',
  'delivered',
  'cancelled',
] as const;

export const souvenirSettings = pgTable(
  'souvenir_settings',
  {
    starId: createUserIdColumn().primaryKey(),
    signingFeeCents: integer().notNull(),
    isAccepting: boolean().notNull(),
  },
  (table) => [index().on(table.signingFeeCents, table.starId)],
);

export const souvenirs = pgTable(
  'souvenirs',
  {
    id: createIdColumn(),
    /** Printed on the parcel as `SV-<referenceNumber>`. */
    referenceNumber: integer().notNull().generatedAlwaysAsIdentity({ startWith: 2001 }),
    fanId: createUserIdColumn(),
    starId: createUserIdColumn(),
    title: text().notNull(),
    description: text().notNull(),
    mediaIds: createIdListColumn(),
    visibility: createVisibilityColumn(),
    /** The pickup and return address. */
    address: createAddressColumn(),
    status: text({ enum: SOUVENIR_STATUSES }).notNull().default('unpaid'),
    /** Stays true while a rejected item travels back. */
    isRejected: boolean().notNull().default(false),
    signingFeeCents: integer().notNull(),
    courierFeeCents: integer().notNull(),
    /** Set by the payment. */
    purchaseId: uuid().references(() => purchases.id),
    carrier: text(),
    trackingNumber: text(),
    /** When the star told staff that the item is signed. */
    signingReportedAt: createTimeColumn(),
    statusChangedAt: createNowColumn(),
  },
  (table) => [
    index().on(table.fanId, table.statusChangedAt, table.id),
    index().on(table.starId, table.status, table.statusChangedAt, table.id),
    index().on(table.status, table.statusChangedAt, table.id),
  ],
);

export const souvenirEvents = pgTable(
  'souvenir_events',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    souvenirId: uuid()
      .notNull()
      .references(() => souvenirs.id, { onDelete: 'cascade' }),
    status: text({ enum: SOUVENIR_STATUSES }).notNull(),
    note: text(),
    mediaId: uuid(),
    /** Null for the payment, and for a change that a block or a sanction caused. */
    staffId: uuid().references(() => users.id),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.souvenirId, table.id)],
);
