import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createIdColumn,
  createNowColumn,
  createTimeColumn,
  createVisibilityColumn,
} from '../columns.js';
import { FIELDS } from './stars.js';
import { createUserIdColumn } from './users.js';

export const ENTRY_STATUSES = ['submitted', 'shortlisted', 'eliminated', 'winner'] as const;
export const JUDGING_DECISIONS = ['shortlist', 'eliminate'] as const;

export const auditions = pgTable(
  'auditions',
  {
    id: createIdColumn(),
    creatorId: createUserIdColumn(),
    field: text({ enum: FIELDS }).notNull(),
    title: text().notNull(),
    brief: text().notNull(),
    coverMediaId: uuid().notNull(),
    opensAt: createTimeColumn().notNull(),
    /** Starts at 1 and advances when a round's results are published. */
    currentRound: integer().notNull().default(1),
    completedAt: createTimeColumn(),
    visibility: createVisibilityColumn(),
  },
  (table) => [index().on(table.opensAt, table.id)],
);

const createAuditionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => auditions.id);

export const auditionRounds = pgTable(
  'audition_rounds',
  {
    auditionId: createAuditionIdColumn(),
    round: integer().notNull(),
    /** What the round's video should show. */
    task: text().notNull(),
    closesAt: createTimeColumn().notNull(),
    publishedAt: createTimeColumn(),
  },
  (table) => [primaryKey({ columns: [table.auditionId, table.round] })],
);

export const auditionEntries = pgTable(
  'audition_entries',
  {
    id: createIdColumn(),
    /** Identifies the entry to judges, who never see the entrant. */
    entryNumber: integer().notNull().generatedAlwaysAsIdentity({ startWith: 101 }),
    auditionId: createAuditionIdColumn(),
    userId: createUserIdColumn(),
    /** The last round that the entry reached. */
    round: integer().notNull().default(1),
    /** Changes only with published results and new videos, never with a judge's decision. */
    status: text({ enum: ENTRY_STATUSES }).notNull().default('submitted'),
    /** The winner agreed to be shown, with their last video. */
    isShowcased: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.userId, table.auditionId),
    index().on(table.auditionId, table.round, table.entryNumber),
  ],
);

/** An entry's video for one round. Its id is the id of the `audition_entry` content. */
export const auditionSubmissions = pgTable(
  'audition_submissions',
  {
    id: createIdColumn(),
    entryId: uuid()
      .notNull()
      .references(() => auditionEntries.id, { onDelete: 'cascade' }),
    round: integer().notNull(),
    videoMediaId: uuid().notNull(),
    visibility: createVisibilityColumn(),
    decision: text({ enum: JUDGING_DECISIONS }),
    feedback: text().notNull().default(''),
    submittedAt: createNowColumn(),
  },
  (table) => [unique().on(table.entryId, table.round)],
);
