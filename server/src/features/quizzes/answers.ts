import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { definePreparedQuery } from '../../db/client.js';
import { quizAnswers } from '../../db/schema/quizzes.js';
import { AppError, requireFound } from '../../http/errors.js';
import { cancelReminders } from '../notifications/service.js';
import type { Viewer } from './queries.js';
import { getReminderKey } from './reminders.js';
import { assertOptionIndex, getQuizRow } from './rows.js';
import { getQuizStatus, type QuizRow } from './rules.js';
import type { AnswerInput } from './schemas.js';

/** Bounds the size of `previousAnswers`. */
export const MAX_ANSWER_CHANGE_COUNT = 100;

/**
 * Checks the quiz and writes the answer in one statement. The advisory lock queues fairly against
 * `runQuizTransaction`, which a row lock alone would starve. `for share` then re-evaluates the
 * conditions on the row version that such a transaction committed.
 */
const getSaveAnswerQuery = definePreparedQuery((db) => {
  const userId = sql`${sql.placeholder('userId')}::uuid`;
  const choice = sql`${sql.placeholder('choice')}::smallint`;
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  return db
    .insert(quizAnswers)
    .select(
      sql`select ${userId}, quiz.id, ${choice}, ${now}, '[]'
        from quizzes quiz, pg_advisory_xact_lock_shared(hashtextextended(quiz.id::text, 0))
        where quiz.id = ${sql.placeholder('quizId')}
          and quiz.revision = ${sql.placeholder('revision')}
          and quiz.state = 'published' and quiz.answer_distribution is null
          and quiz.opens_at <= ${now} and quiz.closes_at > ${now}
          and ${choice} < cardinality(quiz.options)
          and quiz.featured_star_id is distinct from ${userId}
        for share of quiz`,
    )
    .onConflictDoUpdate({
      target: [quizAnswers.userId, quizAnswers.quizId],
      set: {
        choice: sql`excluded.choice`,
        answeredAt: sql`greatest(excluded.answered_at, quiz_answers.answered_at)`,
        previousAnswers: sql`quiz_answers.previous_answers || jsonb_build_object(
          'choice', quiz_answers.choice, 'answeredAt', quiz_answers.answered_at)`,
      },
      setWhere: sql`quiz_answers.choice <> excluded.choice
        and jsonb_array_length(quiz_answers.previous_answers) < ${MAX_ANSWER_CHANGE_COUNT}`,
    })
    .returning({
      hasReminders: sql<boolean>`exists (
        select from quiz_preferences where user_id = ${userId} and reminders_enabled)`,
    })
    .prepare('save_quiz_answer');
});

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
  if (!answer) throw new AppError(409, 'quiz_changed', `Quiz ${quizId} changed during the request`);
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
  const values = { ...input, quizId, userId: user.id, now: new Date().toISOString() };
  const [saved] = await getSaveAnswerQuery(context.db).execute(values);
  if (!saved) return assertAnswerStored(context, user.id, quizId, input);
  if (saved.hasReminders) await cancelReminders(context, getReminderKey(quizId), user.id);
}
