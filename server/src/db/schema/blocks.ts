import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { createNowColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: createUserIdColumn(),
    blockedId: createUserIdColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);
