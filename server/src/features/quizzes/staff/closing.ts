import { and, eq, gte, sql } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { quizAnswers, quizEvents } from '../../../db/schema/quizzes.js';
import { AppError } from '../../../http/errors.js';
import { enqueueJob } from '../../../jobs/job.js';
import { recordAuditEntry } from '../../audit/service.js';
import { publishQuizChanged } from '../events.js';
import { announceQuizJob, lockQuizJob } from '../jobs.js';
import { selectAnswerInForce } from '../lock.js';
import { assertQuizStatus, runQuizTransaction, updateQuizRow } from '../rows.js';
import { getQuizStatus, type QuizRow } from '../rules.js';
import type { CloseInput } from './schemas.js';

function assertRetroactiveTime(quiz: QuizRow, closesAt: Date): void {
  if (closesAt >= quiz.opensAt && closesAt < quiz.closesAt && closesAt <= new Date()) return;
  throw new AppError(
    400,
    'quiz_close_time_invalid',
    `closesAt ${closesAt.toISOString()} must be in the past, while quiz ${quiz.id} was open`,
  );
}

/** Only moves the deadline. The lock job counts the answers, so that this transaction is short. */
export function closeQuiz(
  context: AppContext,
  staffId: string,
  quizId: string,
  input: CloseInput,
): Promise<void> {
  return runQuizTransaction(context, quizId, async (context, quiz) => {
    assertQuizStatus(quiz, ['open', 'locked']);
    const isRetroactive = input.closesAt !== undefined;
    const closesAt = new Date(input.closesAt ?? Date.now());
    const isRepeated = !isRetroactive || closesAt.getTime() === quiz.closesAt.getTime();
    if (getQuizStatus(quiz) === 'locked' && isRepeated) return;
    if (isRetroactive) assertRetroactiveTime(quiz, closesAt);

    const closedQuiz = await updateQuizRow(context, quizId, {
      closesAt,
      isClosedRetroactively: isRetroactive,
      answerDistribution: null,
    });
    const kind = isRetroactive ? 'closed_retroactively' : 'closed_early';
    await context.db.insert(quizEvents).values({ quizId, kind, closesAt, reason: input.reason });
    await enqueueJob(context, lockQuizJob, { quizId }, { key: quizId });
    await enqueueJob(context, announceQuizJob, { quizId }, { key: quizId });
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'quiz.close',
      targetId: quizId,
      details: { closesAt: closesAt.toISOString(), isRetroactive },
    });
    publishQuizChanged(context, closedQuiz);
  });
}

/** How many answers a retroactive close at `closesAt` would revert and remove. */
export async function getCloseImpact({ db }: AppContext, quizId: string, closesAt: Date) {
  const choiceInForce = sql`(${selectAnswerInForce(closesAt)} ->> 'choice')::smallint`;
  const [impact] = await db
    .select({
      revertedCount: sql<number>`count(*) filter (where choice <> ${choiceInForce})::int`,
      removedCount: sql<number>`count(*) filter (where ${choiceInForce} is null)::int`,
    })
    .from(quizAnswers)
    .where(and(eq(quizAnswers.quizId, quizId), gte(quizAnswers.answeredAt, closesAt)));
  return impact ?? { revertedCount: 0, removedCount: 0 };
}
