import { and, asc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { quizEvents } from '../../db/schema/quizzes.js';
import { runTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/job.js';
import { notifyInBulk } from './bulk-notifications.js';
import { notifyPlayersJob } from './jobs.js';
import { quizNotifications } from './notification-kinds.js';
import { getQuizRow } from './rows.js';
import { buildRankedFilter, POINTS_PER_CORRECT_ANSWER, type QuizRow } from './rules.js';
import { listPendingScorings } from './scoring.js';

export const NOTIFICATION_BATCH_SIZE = 5000;

type QuizEvent = typeof quizEvents.$inferSelect;

export const hasUnnotifiedPlayers = sql`cardinality(${quizEvents.unnotifiedChoices}) > 0`;

function getNotificationKind(event: QuizEvent, choice: number) {
  if (event.kind === 'voided') return quizNotifications.voided;
  const isCorrect = choice === event.correctIndex;
  if (event.kind === 'corrected') {
    return isCorrect ? quizNotifications.correctionWon : quizNotifications.correctionLost;
  }
  return isCorrect ? quizNotifications.won : quizNotifications.lost;
}

function notifyBatch(context: AppContext, quiz: QuizRow, event: QuizEvent, choice: number) {
  const { type } = getNotificationKind(event, choice);
  const hiddenKind =
    event.kind === 'settled' ? quizNotifications.resultHidden : quizNotifications.changeHidden;
  const cursorFilter = event.notificationCursor && sql`and user_id > ${event.notificationCursor}`;
  const recipients = sql`
    select user_id, case when (
      select hide_quiz_results from quiz_preferences where quiz_preferences.user_id = answer.user_id
    ) then ${hiddenKind.type} else ${type} end as type
    from quiz_answers answer
    where quiz_id = ${quiz.id} and choice = ${choice} ${cursorFilter ?? sql``}
      and ${buildRankedFilter(sql`user_id`)}
    order by user_id limit ${NOTIFICATION_BATCH_SIZE}`;
  return notifyInBulk(context, quiz, recipients, {
    points: POINTS_PER_CORRECT_ANSWER,
    ...(event.correctIndex !== null && { option: quiz.options[event.correctIndex] }),
    ...(event.reason !== null && { reason: event.reason }),
  });
}

/**
 * Writes one batch of inbox rows together with its cursor, then enqueues itself. It yields to
 * scoring, whose last job enqueues it again.
 */
export function notifyPlayers(context: AppContext, { quizId }: { quizId: string }): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockId(context, `quiz_notifications:${quizId}`);
    if ((await listPendingScorings(context, quizId)).length > 0) return;
    const [event] = await context.db
      .select()
      .from(quizEvents)
      .where(and(eq(quizEvents.quizId, quizId), hasUnnotifiedPlayers))
      .orderBy(asc(quizEvents.id))
      .limit(1);
    const [choice, ...laterChoices] = event?.unnotifiedChoices ?? [];
    if (!event || choice === undefined) return;

    const batch = await notifyBatch(context, await getQuizRow(context, quizId), event, choice);
    const progress =
      batch.rowCount === NOTIFICATION_BATCH_SIZE
        ? { notificationCursor: batch.lastUserId }
        : { notificationCursor: null, unnotifiedChoices: laterChoices };
    await context.db.update(quizEvents).set(progress).where(eq(quizEvents.id, event.id));
    await enqueueJob(context, notifyPlayersJob, { quizId }, { key: quizId });
  });
}
