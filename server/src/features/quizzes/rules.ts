import { and, eq, gt, inArray, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { quizzes } from '../../db/schema/quizzes.js';

export const POINTS_PER_CORRECT_ANSWER = 10;
export const QUIZ_STATUSES = ['draft', 'scheduled', 'open', 'locked', 'settled', 'void'] as const;

export type QuizRow = typeof quizzes.$inferSelect;
export type QuizStatus = (typeof QUIZ_STATUSES)[number];

export const getQuizPath = (quizId: string) => `/quizzes/${quizId}`;

export function getQuizStatus(quiz: QuizRow): QuizStatus {
  if (quiz.state !== 'published') return quiz.state;
  const now = new Date();
  if (quiz.answerDistribution || quiz.closesAt <= now) return 'locked';
  return quiz.opensAt > now ? 'scheduled' : 'open';
}

export function buildStatusFilter(status: 'open' | 'locked' | 'decided'): SQL | undefined {
  if (status === 'decided') return inArray(quizzes.state, ['settled', 'void']);
  const now = new Date();
  return and(
    eq(quizzes.state, 'published'),
    lte(quizzes.opensAt, now),
    status === 'open' ? gt(quizzes.closesAt, now) : lte(quizzes.closesAt, now),
  );
}

/** False for staff and for banned or deleted accounts: the view `unranked_users`. */
export function buildRankedFilter(userId: SQLWrapper): SQL {
  return sql`not exists (select from unranked_users where unranked_users.id = ${userId})`;
}
