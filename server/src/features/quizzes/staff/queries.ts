import { and, count, eq, gt, inArray, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { quizDisputes, quizzes } from '../../../db/schema/quizzes.js';
import { getQuiz, listQuizPage, type Viewer } from '../queries.js';
import { buildStatusFilter } from '../rules.js';
import { hasAnswers } from './editing.js';
import type { StaffListQuery } from './schemas.js';

const isDisputed = sql`exists (
  select from quiz_disputes dispute where dispute.quiz_id = ${quizzes.id} and dispute.status = 'open')`;

function buildQueueFilter(queue: StaffListQuery['queue']) {
  switch (queue) {
    case 'attention':
      return or(buildStatusFilter('locked'), isDisputed);
    case 'live':
      return and(eq(quizzes.state, 'published'), gt(quizzes.closesAt, new Date()));
    case 'draft':
      return eq(quizzes.state, 'draft');
    case 'decided':
      return buildStatusFilter('decided');
  }
}

async function countOpenDisputes({ db }: AppContext, quizIds: string[]) {
  const rows = await db
    .select({ quizId: quizDisputes.quizId, disputeCount: count() })
    .from(quizDisputes)
    .where(and(inArray(quizDisputes.quizId, quizIds), eq(quizDisputes.status, 'open')))
    .groupBy(quizDisputes.quizId);
  return new Map(rows.map((row) => [row.quizId, row.disputeCount]));
}

export async function listStaffQuizzes(context: AppContext, staff: Viewer, query: StaffListQuery) {
  const direction = query.queue === 'decided' ? 'desc' : 'asc';
  const page = await listQuizPage(context, staff, query, buildQueueFilter(query.queue), direction);
  const disputeCounts = await countOpenDisputes(
    context,
    page.items.map(({ id }) => id),
  );
  return {
    ...page,
    items: page.items.map((quiz) => ({
      ...quiz,
      openDisputeCount: disputeCounts.get(quiz.id) ?? 0,
    })),
  };
}

export async function getStaffQuiz(context: AppContext, staff: Viewer, quizId: string) {
  const [quiz, disputeCounts, isWordingFrozen] = await Promise.all([
    getQuiz(context, staff, quizId),
    countOpenDisputes(context, [quizId]),
    hasAnswers(context, quizId),
  ]);
  return { ...quiz, isWordingFrozen, openDisputeCount: disputeCounts.get(quiz.id) ?? 0 };
}

export async function getStaffSummary({ db }: AppContext) {
  const [awaitingResultCount, disputedCount] = await Promise.all([
    db.$count(quizzes, buildStatusFilter('locked')),
    db.$count(quizzes, isDisputed),
  ]);
  return { awaitingResultCount, disputedCount };
}
