import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { quizPreferences, quizzes } from '../../db/schema/quizzes.js';
import { runTransaction } from '../../db/transaction.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';
import { cancelReminders, scheduleReminder } from '../notifications/service.js';
import { publishQuizChanged } from './events.js';
import { quizNotifications } from './notification-kinds.js';
import { selectUnansweredQuizzes } from './queries.js';
import { findQuizRow } from './rows.js';
import {
  buildRankedFilter,
  buildStatusFilter,
  getQuizPath,
  getQuizStatus,
  type QuizRow,
} from './rules.js';
import type { Preferences } from './schemas.js';

const REMINDER_LEAD_MS = HOUR_MS;
const DEFAULT_PREFERENCES: Preferences = { hideQuizResults: false, remindersEnabled: false };

export const getReminderKey = (quizId: string) => `quiz:${quizId}`;

function scheduleQuizReminder(
  context: AppContext,
  userIds: string[],
  quiz: Pick<QuizRow, 'id' | 'question' | 'closesAt'>,
): Promise<void> {
  return scheduleReminder(context, userIds, {
    kind: quizNotifications.closingSoon,
    params: { question: quiz.question },
    path: getQuizPath(quiz.id),
    reminderKey: getReminderKey(quiz.id),
    deliverAt: addMilliseconds(quiz.closesAt, -REMINDER_LEAD_MS),
  });
}

async function listReminderRecipientIds({ db }: AppContext, quiz: QuizRow): Promise<string[]> {
  const rows = await db
    .select({ userId: quizPreferences.userId })
    .from(quizPreferences)
    .where(
      and(
        eq(quizPreferences.remindersEnabled, true),
        buildRankedFilter(quizPreferences.userId),
        sql`not exists (select from quiz_answers answer
          where answer.user_id = ${quizPreferences.userId} and answer.quiz_id = ${quiz.id})`,
      ),
    );
  return rows.map(({ userId }) => userId).filter((userId) => userId !== quiz.featuredStarId);
}

/**
 * Runs when a quiz opens, is edited or is closed, and replaces its reminders. They are stored ahead
 * of time so that the app can schedule them on the device.
 */
export function announceQuiz(context: AppContext, { quizId }: { quizId: string }): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockId(context, getReminderKey(quizId));
    await cancelReminders(context, getReminderKey(quizId));
    const quiz = await findQuizRow(context, quizId);
    if (!quiz || getQuizStatus(quiz) !== 'open') return;
    await scheduleQuizReminder(context, await listReminderRecipientIds(context, quiz), quiz);
    publishQuizChanged(context, quiz);
  });
}

export async function getPreferences({ db }: AppContext, userId: string): Promise<Preferences> {
  const [row] = await db.select().from(quizPreferences).where(eq(quizPreferences.userId, userId));
  return row ?? DEFAULT_PREFERENCES;
}

export function savePreferences(
  context: AppContext,
  userId: string,
  preferences: Preferences,
): Promise<Preferences> {
  return runTransaction(context, async (context) => {
    await context.db
      .insert(quizPreferences)
      .values({ userId, ...preferences })
      .onConflictDoUpdate({ target: quizPreferences.userId, set: preferences });
    const openQuizzes = await context.db.select().from(quizzes).where(buildStatusFilter('open'));
    for (const quiz of openQuizzes) await cancelReminders(context, getReminderKey(quiz.id), userId);
    if (!preferences.remindersEnabled) return preferences;

    for (const quiz of await selectUnansweredQuizzes(context, userId)) {
      await scheduleQuizReminder(context, [userId], quiz);
    }
    return preferences;
  });
}
