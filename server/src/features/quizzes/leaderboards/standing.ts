import { eq, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { definePreparedQuery, type Database } from '../../../db/client.js';
import { selectUserSummary, type UserSummary } from '../../users/summary.js';
import { buildAuthorFilter, type ViewerId } from '../../visibility/filter.js';
import { getPeriod } from '../periods.js';
import { POINTS_PER_CORRECT_ANSWER } from '../rules.js';
import { buildPeriodScores, buildScores, scoreColumns, type Board } from './board.js';
import { countPlayers, getRank, loadHistogram, type Histogram } from './histogram.js';
import type { RankedPlayer, Standing } from './schemas.js';

interface PlayerScore {
  user: UserSummary;
  correctCount: number;
}

function selectPlayerScore(alias: SQL): SQL<PlayerScore> {
  const user = selectUserSummary(sql`${alias}.user_id`);
  return sql`json_build_object('user', ${user}, 'correctCount', ${alias}.correct_count)`;
}

/** The row next to `own` in the order of the board: one index probe. */
function selectNeighbor(
  scores: SQL,
  viewerId: ViewerId,
  side: 'above' | 'below',
): SQL<PlayerScore | null> {
  const operator = sql.raw(side === 'above' ? '>' : '<');
  const direction = sql.raw(side === 'above' ? 'asc' : 'desc');
  return sql`(
    select ${selectPlayerScore(sql`score`)} from ${scores}
    where (score.correct_count, score.user_id) ${operator} (own.correct_count, own.user_id)
      and ${buildAuthorFilter(viewerId, scoreColumns.userId)}
    order by score.correct_count ${direction}, score.user_id ${direction} limit 1
  )`;
}

function selectNeighborhood(db: Database, scores: SQL, viewerId: ViewerId) {
  return db
    .select({
      me: selectPlayerScore(sql`own`),
      above: selectNeighbor(scores, viewerId, 'above'),
      below: selectNeighbor(scores, viewerId, 'below'),
    })
    .from(sql`(select * from ${scores} where ${eq(scoreColumns.userId, viewerId)}) own`);
}

const getPeriodNeighborhoodQuery = definePreparedQuery((db) =>
  selectNeighborhood(
    db,
    buildPeriodScores(sql.placeholder('periodKey')),
    sql.placeholder('viewerId'),
  ).prepare('find_quiz_neighborhood'),
);

export function toRankedPlayer(histogram: Histogram, score: PlayerScore): RankedPlayer {
  return {
    user: score.user,
    rank: getRank(histogram, score.correctCount),
    points: score.correctCount * POINTS_PER_CORRECT_ANSWER,
  };
}

function findNextRank(histogram: Histogram, ownCount: number): Standing['nextRank'] {
  const higherCounts = histogram.map((row) => row.correctCount).filter((count) => count > ownCount);
  if (higherCounts.length === 0) return null;
  const nextCount = Math.min(...higherCounts);
  return {
    rank: getRank(histogram, nextCount),
    missingPoints: (nextCount - ownCount) * POINTS_PER_CORRECT_ANSWER,
  };
}

export async function getStanding(
  context: AppContext,
  viewerId: string,
  board: Board,
): Promise<Standing> {
  const [histogram, [row]] = await Promise.all([
    loadHistogram(context, board),
    board.scope === 'everyone'
      ? getPeriodNeighborhoodQuery(context.db).execute({ viewerId, periodKey: board.periodKey })
      : selectNeighborhood(context.db, buildScores(board), viewerId),
  ]);
  return {
    playerCount: countPlayers(histogram),
    me: row ? toRankedPlayer(histogram, row.me) : null,
    above: row?.above ? toRankedPlayer(histogram, row.above) : null,
    below: row?.below ? toRankedPlayer(histogram, row.below) : null,
    nextRank: findNextRank(histogram, row?.me.correctCount ?? 0),
  };
}

export async function getWeekRank(context: AppContext, userId: string): Promise<number | null> {
  const periodKey = getPeriod('week', new Date()).key;
  const { me } = await getStanding(context, userId, { scope: 'everyone', periodKey });
  return me?.rank ?? null;
}
