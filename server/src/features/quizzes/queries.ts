import { and, asc, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import {
  quizAnswers,
  quizDisputes,
  quizEvents,
  quizStarAnswers,
  quizzes,
} from '../../db/schema/quizzes.js';
import { requireFound } from '../../http/errors.js';
import { isMediaReleased, selectMediaRow, toMediaAsset } from '../media/assets.js';
import type { SessionUser } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter, buildItemFilter } from '../visibility/filter.js';
import {
  buildStatusFilter,
  getQuizStatus,
  POINTS_PER_CORRECT_ANSWER,
  type QuizRow,
} from './rules.js';
import type { Quiz, QuizDetail, quizListQuerySchema } from './schemas.js';

/** Up to this size the answers of an open quiz are counted on every read. */
const MAX_LIVE_ANSWER_COUNT = 1000;

export type Viewer = Pick<SessionUser, 'id' | 'role'>;
type SelectedQuiz = Awaited<ReturnType<typeof selectQuizzes>>[number];

function selectQuizzes({ db }: AppContext, viewerId: string) {
  const { id, starId: authorId, visibility } = quizStarAnswers;
  return db
    .select({
      quiz: quizzes,
      cover: selectMediaRow(quizzes.coverMediaId),
      featuredStar: selectUserSummary(quizzes.featuredStarId),
      isStarVisible: sql<boolean>`${buildAuthorFilter(viewerId, quizzes.featuredStarId)}`,
      starAnswer: quizStarAnswers,
      isCommentVisible: sql<boolean>`${buildItemFilter(viewerId, { id, authorId, visibility })}`,
      myChoice: quizAnswers.choice,
      answerCount: sql<number>`case when ${quizzes.answerDistribution} is not null
        then ${quizzes.answerCount}
        else greatest(${quizzes.answerCount}, (
          select count(*)::int from (
            select from quiz_answers counted where counted.quiz_id = ${quizzes.id}
            order by counted.choice limit ${MAX_LIVE_ANSWER_COUNT}
          ) sample
        )) end`,
    })
    .from(quizzes)
    .leftJoin(quizStarAnswers, eq(quizStarAnswers.quizId, quizzes.id))
    .leftJoin(
      quizAnswers,
      and(eq(quizAnswers.quizId, quizzes.id), eq(quizAnswers.userId, viewerId)),
    );
}

export function toQuizResult(quiz: QuizRow): Quiz['result'] {
  const { correctIndex, resultSummary, sourceName, sourceUrl } = quiz;
  if (correctIndex === null || sourceName === null) return null;
  return { correctIndex, summary: resultSummary, sourceName, sourceUrl };
}

function toStarAnswer(viewer: Viewer, row: SelectedQuiz): Quiz['starAnswer'] {
  const { quiz, starAnswer } = row;
  if (!starAnswer || !row.isStarVisible) return null;
  if (!quiz.answerDistribution && starAnswer.starId !== viewer.id) return null;
  if (quiz.isClosedRetroactively && starAnswer.answeredAt >= quiz.closesAt) return null;
  return { ...starAnswer, comment: row.isCommentVisible ? starAnswer.comment : '' };
}

function getViewerRole(viewer: Viewer, quiz: QuizRow): Quiz['viewerRole'] {
  if (viewer.role === 'staff') return 'staff';
  return quiz.featuredStarId === viewer.id ? 'featured_star' : 'player';
}

function toQuiz(context: AppContext, viewer: Viewer, row: SelectedQuiz): Quiz {
  const { quiz, cover, myChoice } = row;
  const isStaff = viewer.role === 'staff';
  return {
    ...quiz,
    status: getQuizStatus(quiz),
    cover: cover && (isStaff || isMediaReleased(cover)) ? toMediaAsset(context, cover) : null,
    featuredStar: isStaff || row.isStarVisible ? row.featuredStar : null,
    answerCount: row.answerCount,
    starAnswer: toStarAnswer(viewer, row),
    result: toQuizResult(quiz),
    viewerRole: getViewerRole(viewer, quiz),
    myChoice,
    myPoints: myChoice !== null && myChoice === quiz.correctIndex ? POINTS_PER_CORRECT_ANSWER : 0,
  };
}

/** A page in `closesAt` order. `filter` decides which quizzes the viewer may see. */
export async function listQuizPage(
  context: AppContext,
  viewer: Viewer,
  query: PageQuery,
  filter: SQL | undefined,
  direction: 'asc' | 'desc' = 'desc',
) {
  const keyset = buildKeyset(query, quizzes.closesAt, quizzes.id, direction);
  const rows = await selectQuizzes(context, viewer.id)
    .where(and(filter, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toQuiz(context, viewer, row));
  return buildPage(items, query, (quiz) => quiz.closesAt);
}

export function listQuizzes(
  context: AppContext,
  viewer: Viewer,
  query: z.infer<typeof quizListQuerySchema>,
) {
  const filter = and(
    buildStatusFilter(query.status),
    query.field && eq(quizzes.field, query.field),
  );
  return listQuizPage(context, viewer, query, filter, query.status === 'open' ? 'asc' : 'desc');
}

export function listAnsweredQuizzes(context: AppContext, viewer: Viewer, query: PageQuery) {
  return listQuizPage(context, viewer, query, eq(quizAnswers.userId, viewer.id));
}

export function listFeaturedQuizzes(context: AppContext, star: Viewer, query: PageQuery) {
  const filter = and(eq(quizzes.featuredStarId, star.id), ne(quizzes.state, 'draft'));
  return listQuizPage(context, star, query, filter);
}

/** The open quizzes that `userId` may answer and has not answered, the next to close first. */
export function selectUnansweredQuizzes({ db }: AppContext, userId: string) {
  return db
    .select({ id: quizzes.id, question: quizzes.question, closesAt: quizzes.closesAt })
    .from(quizzes)
    .leftJoin(quizAnswers, and(eq(quizAnswers.quizId, quizzes.id), eq(quizAnswers.userId, userId)))
    .where(
      and(
        buildStatusFilter('open'),
        isNull(quizAnswers.userId),
        or(isNull(quizzes.featuredStarId), ne(quizzes.featuredStarId, userId)),
      ),
    )
    .orderBy(asc(quizzes.closesAt), asc(quizzes.id));
}

function isQuizVisible(quiz: Quiz): boolean {
  if (quiz.viewerRole === 'staff') return true;
  if (quiz.status === 'scheduled') return quiz.viewerRole === 'featured_star';
  return quiz.status !== 'draft';
}

export async function getQuiz(
  context: AppContext,
  viewer: Viewer,
  quizId: string,
): Promise<QuizDetail> {
  const [rows, history, unanswered] = await Promise.all([
    selectQuizzes(context, viewer.id).where(eq(quizzes.id, quizId)),
    context.db
      .select({ event: quizEvents, dispute: quizDisputes })
      .from(quizEvents)
      .leftJoin(
        quizDisputes,
        and(eq(quizDisputes.eventId, quizEvents.id), eq(quizDisputes.userId, viewer.id)),
      )
      .where(eq(quizEvents.quizId, quizId))
      .orderBy(asc(quizEvents.id)),
    selectUnansweredQuizzes(context, viewer.id).limit(2),
  ]);
  const visibleQuiz = rows.map((row) => toQuiz(context, viewer, row)).find(isQuizVisible);
  const quiz = requireFound(visibleQuiz, `Quiz ${quizId}`);
  return {
    ...quiz,
    history: history.map(({ event }) => event),
    nextQuizId: unanswered.find(({ id }) => id !== quiz.id)?.id ?? null,
    myDispute: history.at(-1)?.dispute ?? null,
  };
}
