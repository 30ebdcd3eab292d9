import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { quizzes } from '../../db/schema/quizzes.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { getQuizStatus, type QuizRow, type QuizStatus } from './rules.js';

export async function findQuizRow({ db }: AppContext, quizId: string) {
  const [quiz] = await db.select().from(quizzes).where(eq(quizzes.id, quizId));
  return quiz;
}

export async function getQuizRow(context: AppContext, quizId: string): Promise<QuizRow> {
  return requireFound(await findQuizRow(context, quizId), `Quiz ${quizId}`);
}

export async function updateQuizRow(
  { db }: AppContext,
  quizId: string,
  values: Partial<QuizRow>,
): Promise<QuizRow> {
  const [quiz] = await db.update(quizzes).set(values).where(eq(quizzes.id, quizId)).returning();
  return requireFound(quiz, `Quiz ${quizId}`);
}

/**
 * Runs `callback` in a transaction with exclusive access to the quiz. Every answer holds the same
 * advisory lock in shared mode, so answers in flight commit first and later ones wait.
 */
export function runQuizTransaction<Result>(
  context: AppContext,
  quizId: string,
  callback: (context: AppContext, quiz: QuizRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (context) => {
    await lockId(context, quizId.toLowerCase());
    return callback(context, await getQuizRow(context, quizId));
  });
}

export function assertQuizStatus(quiz: QuizRow, expectedStatuses: QuizStatus[]): void {
  const status = getQuizStatus(quiz);
  if (expectedStatuses.includes(status)) return;
  throw new AppError(
    409,
    'quiz_status_conflict',
    `Quiz ${quiz.id} is ${status}, expected ${expectedStatuses.join(' or ')}`,
  );
}

export function assertOptionIndex(quiz: QuizRow, optionIndex: number): void {
  if (optionIndex < quiz.options.length) return;
  throw new AppError(
    400,
    'invalid_request',
    `Option index ${optionIndex} is out of range for ${quiz.options.length} options`,
  );
}
