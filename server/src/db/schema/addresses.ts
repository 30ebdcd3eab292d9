import { index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export interface PostalAddress {
  recipient: string;
  line: string;
  city: string;
  region: string;
  postcode: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** E.164. */
  phone: string;
}

/** Nullable in every table that keeps a copy, so that the purge of an account can clear it. */
export const createAddressColumn = () => jsonb().$type<PostalAddress>();

export const addresses = pgTable(
  'addresses',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    address: createAddressColumn().notNull(),
    /** The most recently saved or used address is the default. */
    lastUsedAt: createNowColumn(),
  },
  (table) => [index().on(table.userId, table.lastUsedAt)],
);
