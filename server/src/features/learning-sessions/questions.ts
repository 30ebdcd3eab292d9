import { and, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { sessionQuestions } from '../../db/schema/learning-sessions.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { defineEvent, getUserChannel, publishEvent } from '../../realtime/publish.js';
import { submitContent } from '../cases/submit-content.js';
import { getEvent, requireHost } from '../seats/records.js';
import { getAdmittedSeat } from '../seats/room.js';
import { selectUserSummary } from '../users/summary.js';
import { buildVisibilityFilter } from '../visibility/filter.js';
import { requireSession } from './service.js';

type Question = typeof sessionQuestions.$inferSelect;

export const sessionQuestionsChangedEvent = defineEvent(
  'SessionQuestionsChangedEvent',
  'session_questions_changed',
  { sessionId: z.string() },
);

async function publishQuestionChange(
  context: AppContext,
  { sessionId, authorId }: Pick<Question, 'sessionId' | 'authorId'>,
): Promise<void> {
  const { starId } = await getEvent(context, sessionId);
  for (const userId of [starId, authorId]) {
    publishEvent(context, sessionQuestionsChangedEvent, {
      type: 'session_questions_changed',
      channel: getUserChannel(userId),
      sessionId,
    });
  }
}

export async function findQuestion(context: AppContext, questionId: string) {
  const [question] = await context.db
    .select()
    .from(sessionQuestions)
    .where(eq(sessionQuestions.id, questionId));
  return question;
}

export async function updateQuestion(
  context: AppContext,
  questionId: string,
  changes: Partial<Pick<Question, 'visibility' | 'isAnswered'>>,
): Promise<void> {
  const [question] = await context.db
    .update(sessionQuestions)
    .set(changes)
    .where(eq(sessionQuestions.id, questionId))
    .returning();
  if (question) await publishQuestionChange(context, question);
}

/** The app chooses `id`, so a retried request acts once. */
export async function askQuestion(
  context: AppContext,
  input: Pick<Question, 'id' | 'sessionId' | 'authorId' | 'text'> & { isTextHeld: boolean },
): Promise<void> {
  const { id, sessionId, authorId, text, isTextHeld } = input;
  await runTransaction(context, async (context) => {
    await lockId(context, id);
    await getAdmittedSeat(context, requireSession(await getEvent(context, sessionId)), authorId);
    if (await findQuestion(context, id)) return;

    const visibility = await submitContent(context, {
      targetType: 'session_question',
      targetId: id,
      authorId,
      text,
      isTextHeld,
    });
    await context.db.insert(sessionQuestions).values({ id, sessionId, authorId, text, visibility });
    await publishQuestionChange(context, input);
  });
}

export async function setQuestionAnswered(
  context: AppContext,
  hostId: string,
  questionId: string,
  isAnswered: boolean,
): Promise<void> {
  const question = requireFound(await findQuestion(context, questionId), `Question ${questionId}`);
  requireHost(await getEvent(context, question.sessionId), hostId);
  await updateQuestion(context, questionId, { isAnswered });
}

/** Newest first. The star reads every question; anyone else reads only their own. */
export async function listQuestions(
  context: AppContext,
  viewerId: string,
  sessionId: string,
  query: PageQuery,
) {
  const { starId } = await getEvent(context, sessionId);
  const keyset = buildKeyset(query, sessionQuestions.createdAt, sessionQuestions.id);
  const rows = await context.db
    .select({
      ...getTableColumns(sessionQuestions),
      author: selectUserSummary(sessionQuestions.authorId),
    })
    .from(sessionQuestions)
    .where(
      and(
        eq(sessionQuestions.sessionId, sessionId),
        viewerId === starId ? undefined : eq(sessionQuestions.authorId, viewerId),
        buildVisibilityFilter(viewerId, sessionQuestions),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (question) => question.createdAt);
}
