import { and, eq, gte, lt, max, min, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../../db/pagination.js';
import { quizzes } from '../../../db/schema/quizzes.js';
import { selectUserSummary } from '../../users/summary.js';
import { buildAuthorFilter } from '../../visibility/filter.js';
import type { Period } from '../periods.js';
import { buildScores, scoreColumns, type Board } from './board.js';
import { loadHistogram } from './histogram.js';
import { toRankedPlayer } from './standing.js';

/** Counted for the rows of a page, so that a settlement writes no row for a wrong answer. */
function selectAnsweredCount(board: Board): SQL<number> {
  if (board.scope === 'quiz') return sql`1`;
  return sql`(
    select count(*)::int from quiz_answers answer join quiz_scorings scoring using (quiz_id)
    where answer.user_id = score.user_id
      and scoring.period_key = ${board.periodKey} and scoring.scored_index is not null
  )`;
}

export async function listEntries(
  context: AppContext,
  viewerId: string,
  board: Board,
  query: PageQuery,
) {
  const keyset = buildKeyset(query, scoreColumns.correctCount, scoreColumns.userId);
  const [histogram, rows] = await Promise.all([
    loadHistogram(context, board),
    context.db
      .select({
        id: scoreColumns.userId,
        user: selectUserSummary(scoreColumns.userId),
        correctCount: scoreColumns.correctCount,
        answeredCount: selectAnsweredCount(board),
      })
      .from(buildScores(board))
      .where(and(buildAuthorFilter(viewerId, scoreColumns.userId), keyset.filter))
      .orderBy(...keyset.order)
      .limit(keyset.limit),
  ]);
  const entries = rows.map((row) => ({ ...row, ...toRankedPlayer(histogram, row) }));
  return buildPage(entries, query, (entry) => entry.correctCount);
}

export async function getPeriodRange({ db }: AppContext, { startAt, endAt }: Period) {
  if (!startAt || !endAt) return { startAt, endAt, previousAt: null, nextAt: null };
  const isSettled = eq(quizzes.state, 'settled');
  const [[previous], [next]] = await Promise.all([
    db
      .select({ closesAt: max(quizzes.closesAt) })
      .from(quizzes)
      .where(and(isSettled, lt(quizzes.closesAt, startAt))),
    db
      .select({ closesAt: min(quizzes.closesAt) })
      .from(quizzes)
      .where(and(isSettled, gte(quizzes.closesAt, endAt))),
  ]);
  const now = new Date();
  return {
    startAt,
    endAt,
    previousAt: previous?.closesAt ?? null,
    nextAt: endAt > now ? null : (next?.closesAt ?? now),
  };
}
