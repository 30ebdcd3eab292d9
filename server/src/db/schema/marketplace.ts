import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable } from 'drizzle-orm/pg-core';
import { createListingColumns } from './shipments.js';

export const marketItems = pgTable(
  'market_items',
  {
    ...createListingColumns(),
    priceCents: integer().notNull(),
    /** Unsold units, the reserved ones included. */
    stock: integer().notNull(),
    /** Units that open purchase intents hold. */
    reservedCount: integer().notNull().default(0),
    isWithdrawn: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.priceCents, table.id),
    index().on(table.starId, table.createdAt, table.id),
    check('market_item_not_oversold', sql`${table.reservedCount} between 0 and ${table.stock}`),
  ],
);
