import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export type AuditDetails = Record<string, string | number | boolean | null>;

/** A trigger refuses UPDATE and DELETE, so `details` must hold no personal data. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    actorId: createUserIdColumn(),
    action: text().notNull(),
    targetId: uuid().notNull(),
    details: jsonb().$type<AuditDetails>().notNull().default({}),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.actorId, table.createdAt),
    index().on(table.targetId),
  ],
);
