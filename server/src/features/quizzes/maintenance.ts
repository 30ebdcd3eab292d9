import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { quizAnswers, quizEvents, quizzes } from '../../db/schema/quizzes.js';
import { enqueueJob } from '../../jobs/job.js';
import { lockQuizJob, notifyPlayersJob } from './jobs.js';
import { hasUnnotifiedPlayers } from './result-notifications.js';
import { runQuizTransaction, updateQuizRow } from './rows.js';
import { buildStatusFilter } from './rules.js';
import { enqueueScoring, listPendingScorings } from './scoring.js';

/** graphile-worker keeps the job of a crashed process locked for four hours. */
async function resumeInterruptedJobs(context: AppContext): Promise<void> {
  const uncountedQuizzes = await context.db
    .select({ quizId: quizzes.id })
    .from(quizzes)
    .where(and(buildStatusFilter('locked'), isNull(quizzes.answerDistribution)));
  for (const payload of uncountedQuizzes) {
    await enqueueJob(context, lockQuizJob, payload, { key: payload.quizId });
  }

  for (const scoring of await listPendingScorings(context)) await enqueueScoring(context, scoring);

  const unnotifiedQuizzes = await context.db
    .selectDistinct({ quizId: quizEvents.quizId })
    .from(quizEvents)
    .where(hasUnnotifiedPlayers);
  for (const payload of unnotifiedQuizzes) {
    await enqueueJob(context, notifyPlayersJob, payload, { key: payload.quizId });
  }
}

/** A counter that every answer increments would serialize the answers of a quiz. */
async function refreshAnswerCounts(context: AppContext): Promise<void> {
  const openQuizzes = await context.db.select().from(quizzes).where(buildStatusFilter('open'));
  for (const { id } of openQuizzes) {
    const answerCount = await context.db.$count(quizAnswers, eq(quizAnswers.quizId, id));
    await runQuizTransaction(context, id, async (context, quiz) => {
      if (!quiz.answerDistribution) await updateQuizRow(context, id, { answerCount });
    });
  }
}

export async function maintainQuizzes(context: AppContext): Promise<void> {
  await resumeInterruptedJobs(context);
  await refreshAnswerCounts(context);
}
