import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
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
import { createGroupIdColumn } from './fan-groups.js';
import { FIELDS } from './stars.js';
import { createUserIdColumn, users } from './users.js';

export const QUIZ_EVENT_KINDS = [
  'rescheduled',
  'closed_early',
  'closed_retroactively',
  'settled',
  'corrected',
  'voided',
] as const;
export const DISPUTE_STATUSES = ['open', 'accepted', 'dismissed'] as const;

export const quizzes = pgTable(
  'quizzes',
  {
    id: createIdColumn(),
    /** A `published` quiz is scheduled, open or locked, depending on the time. */
    state: text({ enum: ['draft', 'published', 'settled', 'void'] }).notNull(),
    field: text({ enum: FIELDS }).notNull(),
    question: text().notNull(),
    options: text().array().notNull(),
    resolutionCriteria: text().notNull(),
    featuredStarId: uuid().references(() => users.id),
    /** Incremented by an edit of the wording. An answer names the revision that it refers to. */
    revision: integer().notNull().default(1),
    coverMediaId: uuid(),
    opensAt: createTimeColumn().notNull(),
    closesAt: createTimeColumn().notNull(),
    isClosedRetroactively: boolean().notNull().default(false),
    /** Refreshed every minute while the quiz is open. */
    answerCount: integer().notNull().default(0),
    /** The number of answers per option. Null until the lock; no answer is accepted after it. */
    answerDistribution: integer().array(),
    correctIndex: smallint(),
    resultSummary: text(),
    sourceName: text(),
    sourceUrl: text(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.state, table.closesAt, table.id),
    index().on(table.closesAt, table.id),
    index().on(table.featuredStarId, table.closesAt, table.id),
    check('quiz_option_count', sql`cardinality(${table.options}) between 2 and 6`),
    check(
      'quiz_result_matches_state',
      sql`(${table.state} = 'settled') = (${table.correctIndex} is not null)`,
    ),
    check(
      'quiz_result_is_option',
      sql`${table.correctIndex} between 0 and cardinality(${table.options}) - 1`,
    ),
  ],
);

const createQuizIdColumn = () =>
  uuid()
    .notNull()
    .references(() => quizzes.id);

/** Points are not stored: an answer is worth 10 when `choice` equals the quiz's `correctIndex`. */
export const quizAnswers = pgTable(
  'quiz_answers',
  {
    userId: createUserIdColumn(),
    quizId: createQuizIdColumn(),
    choice: smallint().notNull(),
    answeredAt: createNowColumn(),
    /** The replaced answers, oldest first, for a retroactive close. */
    previousAnswers: jsonb()
      .$type<{ choice: number; answeredAt: string }[]>()
      .notNull()
      .default([]),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.quizId] }),
    index().on(table.quizId, table.choice, table.userId),
  ],
);

/** The featured star's answer. It is kept apart from `quizAnswers`, so it is never scored. */
export const quizStarAnswers = pgTable('quiz_star_answers', {
  id: createIdColumn(),
  quizId: createQuizIdColumn().unique(),
  starId: createUserIdColumn(),
  choice: smallint().notNull(),
  comment: text().notNull(),
  /** Applies to `comment`. */
  visibility: createVisibilityColumn(),
  answeredAt: createNowColumn(),
});

/** The public history of a quiz. */
export const quizEvents = pgTable(
  'quiz_events',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    quizId: createQuizIdColumn(),
    kind: text({ enum: QUIZ_EVENT_KINDS }).notNull(),
    reason: text(),
    closesAt: createTimeColumn(),
    correctIndex: smallint(),
    previousIndex: smallint(),
    sourceName: text(),
    /** The choices whose players are still to be notified of this event. */
    unnotifiedChoices: smallint()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** The last notified player of the first of `unnotifiedChoices`. */
    notificationCursor: uuid(),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.quizId, table.id)],
);

/** The result of a quiz that the scores of one period currently include. */
export const quizScorings = pgTable(
  'quiz_scorings',
  { quizId: createQuizIdColumn(), periodKey: text().notNull(), scoredIndex: smallint() },
  (table) => [
    primaryKey({ columns: [table.quizId, table.periodKey] }),
    index().on(table.periodKey),
  ],
);

/**
 * Derived from `quizAnswers` and `quizScorings`, for players with at least one correct answer.
 * `userId` has no foreign key, whose check would run once per row of a settlement.
 */
export const quizScores = pgTable(
  'quiz_scores',
  { periodKey: text().notNull(), userId: uuid().notNull(), correctCount: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.periodKey, table.userId] }),
    index().on(table.periodKey, table.correctCount, table.userId),
  ],
);

/** The histogram of `quizScores`, which gives a rank without counting players. */
export const quizScoreBuckets = pgTable(
  'quiz_score_buckets',
  {
    periodKey: text().notNull(),
    correctCount: integer().notNull(),
    playerCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.periodKey, table.correctCount] })],
);

/** The answer distribution among the members that a fan group had when the quiz locked. */
export const quizGroupTallies = pgTable(
  'quiz_group_tallies',
  {
    quizId: createQuizIdColumn(),
    groupId: createGroupIdColumn(),
    choice: smallint().notNull(),
    answerCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.quizId, table.groupId, table.choice] })],
);

export const quizDisputes = pgTable(
  'quiz_disputes',
  {
    id: createIdColumn(),
    quizId: createQuizIdColumn(),
    /** The result that is disputed: a player can dispute each result of a quiz once. */
    eventId: integer()
      .notNull()
      .references(() => quizEvents.id),
    userId: createUserIdColumn(),
    reason: text().notNull(),
    status: text({ enum: DISPUTE_STATUSES }).notNull().default('open'),
    reply: text(),
    createdAt: createNowColumn(),
  },
  (table) => [
    unique().on(table.userId, table.eventId),
    index().on(table.quizId, table.status, table.createdAt, table.id),
  ],
);

/** A user without a row has both switches off. */
export const quizPreferences = pgTable('quiz_preferences', {
  userId: createUserIdColumn().primaryKey(),
  hideQuizResults: boolean().notNull().default(false),
  remindersEnabled: boolean().notNull().default(false),
});
