import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { cases } from './cases.js';
import { createUserIdColumn, users } from './users.js';

/** In the order in which the community rules number them. */
export const DECISION_RULES = [
  'harassment',
  'sexual',
  'violence',
  'child_safety',
  'privacy',
  'scam',
  'impersonation',
  'other',
] as const;
export const SANCTION_KINDS = [
  'warning',
  'mute',
  'suspension',
  'ban',
  'report_restriction',
] as const;
export const DECISION_OUTCOMES = ['approved', 'removed'] as const;
/** `pending` can be undone, which deletes the row. `reversed` lost an appeal or was lifted. */
export const DECISION_STATUSES = ['pending', 'final', 'reversed'] as const;
export const APPEAL_STATUSES = ['open', 'granted', 'denied'] as const;

const createCaseIdColumn = () =>
  uuid()
    .notNull()
    .unique()
    .references(() => cases.id);

export const decisions = pgTable(
  'decisions',
  {
    id: createIdColumn(),
    caseId: createCaseIdColumn(),
    /** The author of the content. */
    userId: createUserIdColumn(),
    /** Null for a decision of the automated check. */
    staffId: uuid().references(() => users.id),
    outcome: text({ enum: DECISION_OUTCOMES }).notNull(),
    /** Null for an approval and for the decision on an appeal. */
    rule: text({ enum: DECISION_RULES }),
    /** From staff to the author. */
    note: text().notNull().default(''),
    /** A decision with a sanction is a violation. */
    sanction: text({ enum: SANCTION_KINDS }),
    /** Null for a warning and for a ban. */
    sanctionEndsAt: createTimeColumn(),
    status: text({ enum: DECISION_STATUSES }).notNull(),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);

export const appeals = pgTable('appeals', {
  decisionId: uuid()
    .primaryKey()
    .references(() => decisions.id),
  /** The case in which the appeal is reviewed. */
  caseId: createCaseIdColumn(),
  statement: text().notNull(),
  status: text({ enum: APPEAL_STATUSES }).notNull().default('open'),
  /** From the reviewer to the appellant. */
  reply: text().notNull().default(''),
  createdAt: createNowColumn(),
});

/** Outlives the purge of the account, so that deletion does not end a ban. */
export const bannedIdentifiers = pgTable(
  'banned_identifiers',
  {
    identifierHash: text().primaryKey(),
    userId: createUserIdColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.userId)],
);
