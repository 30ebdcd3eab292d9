import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createVisibilityColumn } from '../columns.js';
import { createHostedEventIdColumn, createSeatIdColumn } from './seats.js';
import { createUserIdColumn } from './users.js';

export const learningSessions = pgTable('learning_sessions', {
  id: createHostedEventIdColumn().primaryKey(),
  /** The lines under "You'll learn to". */
  objectives: text().array().notNull(),
});

/** Read by the session's star and by its author only. */
export const sessionQuestions = pgTable(
  'session_questions',
  {
    id: createIdColumn(),
    sessionId: createHostedEventIdColumn(),
    authorId: createUserIdColumn(),
    text: text().notNull(),
    visibility: createVisibilityColumn(),
    isAnswered: boolean().notNull().default(false),
    createdAt: createNowColumn(),
  },
  (table) => [index().on(table.sessionId, table.createdAt, table.id), index().on(table.authorId)],
);

export const certificates = pgTable('certificates', {
  id: createIdColumn(),
  seatId: createSeatIdColumn().unique(),
  code: text().notNull().unique(),
  issuedAt: createNowColumn(),
});
