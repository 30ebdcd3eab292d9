import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { groupMembers } from '../../../db/schema/fan-groups.js';
import { AppError } from '../../../http/errors.js';
import { getPeriod, type Period } from '../periods.js';
import { getQuizRow } from '../rows.js';
import { buildRankedFilter } from '../rules.js';
import type { BoardQuery, PeriodQuery } from './schemas.js';

export type Board =
  | { scope: 'everyone'; periodKey: string }
  | { scope: 'group'; periodKey: string; groupId: string }
  | { scope: 'quiz'; quizId: string; correctIndex: number | null };

/** The columns of the relation that `buildScores` returns. */
export const scoreColumns = {
  userId: sql<string>`score.user_id`,
  correctCount: sql<number>`score.correct_count`,
};

export function resolvePeriod({ period, at }: PeriodQuery): Period {
  return getPeriod(period, at === undefined ? new Date() : new Date(at));
}

export async function resolveBoard(
  context: AppContext,
  viewerId: string,
  query: BoardQuery,
): Promise<Board> {
  const { quizId, groupId } = query;
  if (quizId) {
    return {
      scope: 'quiz',
      quizId,
      correctIndex: (await getQuizRow(context, quizId)).correctIndex,
    };
  }
  const periodKey = resolvePeriod(query).key;
  if (!groupId) return { scope: 'everyone', periodKey };

  const isMembership = and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, viewerId));
  if ((await context.db.$count(groupMembers, isMembership)) === 0) {
    throw new AppError(403, 'forbidden', `User ${viewerId} is not a member of group ${groupId}`);
  }
  return { scope: 'group', periodKey, groupId };
}

export function buildPeriodScores(periodKey: string | SQLWrapper): SQL {
  return sql`(select user_id, correct_count from quiz_scores where period_key = ${periodKey}) score`;
}

/** A `from` item named `score`, with one row per player who has points on the board. */
export function buildScores(board: Board): SQL {
  switch (board.scope) {
    case 'everyone':
      return buildPeriodScores(board.periodKey);
    case 'group':
      return sql`(
        select user_id, correct_count from quiz_scores join group_members using (user_id)
        where period_key = ${board.periodKey} and group_id = ${board.groupId}
      ) score`;
    case 'quiz':
      return sql`(
        select user_id, 1 as correct_count from quiz_answers
        where quiz_id = ${board.quizId} and choice = ${board.correctIndex}
          and ${buildRankedFilter(sql`user_id`)}
      ) score`;
  }
}
