import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { quizAnswers } from '../../db/schema/quizzes.js';
import { AppError, requireFound } from '../../http/errors.js';
import { cancelReminders } from '../notifications/service.js';
import { MAX_ANSWER_CHANGE_COUNT, writeAnswer } from './answer-writer.js';
import type { Viewer } from './queries.js';
import { getReminderKey } from './reminders.js';
import { assertOptionIndex, getQuizRow } from './rows.js';
import { getQuizStatus, type QuizRow } from './rules.js';
import type { AnswerInput } from './schemas.js';

export function assertAnswerAccepted(quiz: QuizRow, { choice, revision }: AnswerInput): void {
  const status = getQuizStatus(quiz);
  if (status !== 'open' && status !== 'scheduled') {
    throw new AppError(409, 'quiz_locked', `Quiz ${quiz.id} is ${status}`);
  }
  if (revision !== quiz.revision) {
    throw new AppError(409, 'quiz_changed', `revision ${revision} is not ${quiz.revision}`);
  }
  assertOptionIndex(quiz, choice);
}

/** After a statement that wrote nothing: passes if that answer is stored, or names the cause. */
async function assertAnswerStored(
  context: AppContext,
  userId: string,
  quizId: string,
  input: AnswerInput,
): Promise<void> {
  const [answer] = await context.db
    .select()
    .from(quizAnswers)
    .where(and(eq(quizAnswers.userId, userId), eq(quizAnswers.quizId, quizId)));
  if (answer?.choice === input.choice) return;

  const quiz = await getQuizRow(context, quizId);
  const isAnnounced = quiz.state !== 'draft' && quiz.opensAt <= new Date();
  requireFound(isAnnounced ? quiz : undefined, `Quiz ${quizId}`);
  if (quiz.featuredStarId === userId) {
    throw new AppError(403, 'quiz_not_eligible', `User ${userId} is featured in quiz ${quizId}`);
  }
  assertAnswerAccepted(quiz, input);
  if (!answer || answer.previousAnswers.length < MAX_ANSWER_CHANGE_COUNT) {
    throw new AppError(409, 'quiz_changed', `Quiz ${quizId} changed during the request`);
  }
  throw new AppError(
    429,
    'quiz_change_limit',
    `An answer can change at most ${MAX_ANSWER_CHANGE_COUNT} times`,
    { maxCount: MAX_ANSWER_CHANGE_COUNT },
  );
}

export async function saveAnswer(
  context: AppContext,
  user: Viewer,
  quizId: string,
  input: AnswerInput,
): Promise<void> {
  if (user.role === 'staff') {
    throw new AppError(403, 'quiz_not_eligible', `User ${user.id} is staff`);
  }
  const answer = { ...input, userId: user.id, answeredAt: new Date() };
  const saved = await writeAnswer(context.db, quizId, answer);
  if (!saved) return assertAnswerStored(context, user.id, quizId, input);
  if (saved.hasReminders) await cancelReminders(context, getReminderKey(quizId), user.id);
}
