import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const TERM_KINDS = ['blocked', 'allowed'] as const;
export type TermKind = (typeof TERM_KINDS)[number];

/** The words and phrases that staff add to the text check. */
export const textTerms = pgTable(
  'text_terms',
  {
    id: createIdColumn(),
    kind: text({ enum: TERM_KINDS }).notNull(),
    text: text().notNull(),
    normalizedText: text().notNull().unique(),
    authorId: createUserIdColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.kind, table.createdAt, table.id)],
);
