import { and, count, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { quizAnswers, quizGroupTallies } from '../../db/schema/quizzes.js';
import { runTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/job.js';
import { notifyInBulk } from './bulk-notifications.js';
import { publishQuizLocked } from './events.js';
import { tallyGroupsJob } from './jobs.js';
import { quizNotifications } from './notification-kinds.js';
import { findQuizRow, runQuizTransaction, updateQuizRow } from './rows.js';
import { buildRankedFilter, getQuizStatus, type QuizRow } from './rules.js';

/** For a query on `quiz_answers`: the last replaced answer from before `closesAt`, or null. */
export function selectAnswerInForce(closesAt: Date) {
  return sql`(
    select entry from jsonb_array_elements(previous_answers) with ordinality entries (entry, position)
    where (entry ->> 'answeredAt')::timestamptz < ${closesAt} order by position desc limit 1
  )`;
}

/** Restores each player's answer as of `closesAt`, and tells those whose answer changes. */
async function revertLateAnswers(context: AppContext, quiz: QuizRow): Promise<void> {
  const isLate = sql`quiz_id = ${quiz.id} and answered_at >= ${quiz.closesAt}`;
  const answerInForce = selectAnswerInForce(quiz.closesAt);
  const choiceInForce = sql`(${answerInForce} ->> 'choice')::smallint`;
  await notifyInBulk(
    context,
    quiz,
    sql`delete from quiz_answers where ${isLate} and ${answerInForce} is null
      returning user_id, ${quizNotifications.answerRemoved.type}::text as type`,
    {},
  );
  await notifyInBulk(
    context,
    quiz,
    sql`update quiz_answers
      set choice = ${choiceInForce}, answered_at = (${answerInForce} ->> 'answeredAt')::timestamptz
      where ${isLate} and choice <> ${choiceInForce}
      returning user_id, ${quizNotifications.answerReverted.type}::text as type`,
    {},
  );
}

/** Counts the answers of a closed quiz and reveals them. Call it inside `runQuizTransaction`. */
export async function finalizeAnswers(context: AppContext, quiz: QuizRow): Promise<QuizRow> {
  if (quiz.answerDistribution) return quiz;
  if (quiz.isClosedRetroactively) await revertLateAnswers(context, quiz);
  const rows = await context.db
    .select({ choice: quizAnswers.choice, answerCount: count() })
    .from(quizAnswers)
    .where(and(eq(quizAnswers.quizId, quiz.id), buildRankedFilter(quizAnswers.userId)))
    .groupBy(quizAnswers.choice);
  const lockedQuiz = await updateQuizRow(context, quiz.id, {
    answerCount: rows.reduce((total, row) => total + row.answerCount, 0),
    answerDistribution: quiz.options.map(
      (_, index) => rows.find((row) => row.choice === index)?.answerCount ?? 0,
    ),
  });
  await enqueueJob(context, tallyGroupsJob, { quizId: quiz.id }, { key: quiz.id });
  publishQuizLocked(context, lockedQuiz);
  return lockedQuiz;
}

export async function lockQuiz(context: AppContext, { quizId }: { quizId: string }): Promise<void> {
  // A scheduled quiz can be deleted after its job was enqueued.
  if (!(await findQuizRow(context, quizId))) return;
  await runQuizTransaction(context, quizId, async (context, quiz) => {
    if (getQuizStatus(quiz) === 'locked') await finalizeAnswers(context, quiz);
  });
}

export function tallyGroups(context: AppContext, { quizId }: { quizId: string }): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockId(context, `quiz_group_tallies:${quizId}`);
    await context.db.delete(quizGroupTallies).where(eq(quizGroupTallies.quizId, quizId));
    await context.db.execute(sql`
      insert into quiz_group_tallies (quiz_id, group_id, choice, answer_count)
      select quiz_id, group_id, choice, count(*) from quiz_answers join group_members using (user_id)
      where quiz_id = ${quizId} and ${buildRankedFilter(sql`user_id`)}
      group by quiz_id, group_id, choice`);
  });
}
