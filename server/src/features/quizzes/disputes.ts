import { and, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { quizAnswers, quizDisputes, quizEvents } from '../../db/schema/quizzes.js';
import { AppError, requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { selectUserSummary } from '../users/summary.js';
import { notifyInBulk } from './bulk-notifications.js';
import { quizNotifications } from './notification-kinds.js';
import { assertQuizStatus, runQuizTransaction } from './rows.js';
import type { QuizRow } from './rules.js';

/** A repeated request keeps the first dispute of the present result. */
export function createDispute(
  context: AppContext,
  userId: string,
  quizId: string,
  reason: string,
): Promise<void> {
  return runQuizTransaction(context, quizId, async ({ db }, quiz) => {
    const isOwnAnswer = and(eq(quizAnswers.userId, userId), eq(quizAnswers.quizId, quizId));
    if ((await db.$count(quizAnswers, isOwnAnswer)) === 0) {
      throw new AppError(403, 'quiz_not_answered', `User ${userId} did not answer quiz ${quizId}`);
    }
    assertQuizStatus(quiz, ['settled', 'void']);
    const [event] = await db
      .select({ id: quizEvents.id })
      .from(quizEvents)
      .where(eq(quizEvents.quizId, quizId))
      .orderBy(desc(quizEvents.id))
      .limit(1);
    const eventId = requireFound(event, `Result of quiz ${quizId}`).id;
    await db.insert(quizDisputes).values({ quizId, eventId, userId, reason }).onConflictDoNothing();
  });
}

export async function listOpenDisputes({ db }: AppContext, quizId: string, query: PageQuery) {
  const keyset = buildKeyset(query, quizDisputes.createdAt, quizDisputes.id, 'asc');
  const rows = await db
    .select({
      id: quizDisputes.id,
      user: selectUserSummary(quizDisputes.userId),
      choice: quizAnswers.choice,
      reason: quizDisputes.reason,
      createdAt: quizDisputes.createdAt,
    })
    .from(quizDisputes)
    .leftJoin(
      quizAnswers,
      and(eq(quizAnswers.userId, quizDisputes.userId), eq(quizAnswers.quizId, quizId)),
    )
    .where(and(eq(quizDisputes.quizId, quizId), eq(quizDisputes.status, 'open'), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.createdAt);
}

/** Closes the open disputes of the quiz and notifies their authors. Returns their number. */
export async function resolveDisputes(
  context: AppContext,
  quiz: QuizRow,
  status: 'accepted' | 'dismissed',
  reply: string,
): Promise<number> {
  const { type } =
    status === 'accepted' ? quizNotifications.disputeAccepted : quizNotifications.disputeDismissed;
  const recipients = sql`
    update quiz_disputes set status = ${status}, reply = ${reply}
    where quiz_id = ${quiz.id} and status = 'open' returning user_id, ${type}::text as type`;
  return (await notifyInBulk(context, quiz, recipients, { reply })).rowCount;
}

export function dismissDisputes(
  context: AppContext,
  staffId: string,
  quizId: string,
  reply: string,
): Promise<void> {
  return runQuizTransaction(context, quizId, async (context, quiz) => {
    const disputeCount = await resolveDisputes(context, quiz, 'dismissed', reply);
    if (disputeCount === 0) return;
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'quiz.dismiss_disputes',
      targetId: quizId,
      details: { disputeCount },
    });
  });
}
