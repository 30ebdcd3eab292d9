import { count, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../../../context.js';
import { definePreparedQuery } from '../../../db/client.js';
import { quizScoreBuckets } from '../../../db/schema/quizzes.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { buildScores, scoreColumns, type Board } from './board.js';

/** A board with fewer players is counted on every request. */
const MIN_CACHED_PLAYER_COUNT = 5000;

export type Histogram = { correctCount: number; playerCount: number }[];

/** One JSON value is several times cheaper to transfer and decode than hundreds of rows. */
const getStoredHistogramQuery = definePreparedQuery((db) =>
  db
    .select({
      buckets: sql<
        [number, number][] | null
      >`to_json(array_agg(array[correct_count, player_count]))`,
    })
    .from(quizScoreBuckets)
    .where(eq(quizScoreBuckets.periodKey, sql.placeholder('periodKey')))
    .prepare('list_quiz_score_buckets'),
);

async function loadStoredHistogram({ db }: AppContext, periodKey: string): Promise<Histogram> {
  const [row] = await getStoredHistogramQuery(db).execute({ periodKey });
  return (row?.buckets ?? []).map(([correctCount, playerCount]) => ({ correctCount, playerCount }));
}

export function countPlayers(histogram: Histogram, minCorrectCount = 0): number {
  return histogram
    .filter(({ correctCount }) => correctCount >= minCorrectCount)
    .reduce((total, { playerCount }) => total + playerCount, 0);
}

/** Tied players share a rank, and the ranks after them are skipped: 1, 2, 2, 4. */
export function getRank(histogram: Histogram, correctCount: number): number {
  return countPlayers(histogram, correctCount + 1) + 1;
}

/** Concurrent requests for one board share a single query. */
const countedHistograms = new LRUCache<string, Histogram, { context: AppContext; board: Board }>({
  max: 1000,
  ttl: MINUTE_MS,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleValue, { context: { context, board } }) =>
    context.db
      .select({ correctCount: scoreColumns.correctCount, playerCount: count() })
      .from(buildScores(board))
      .groupBy(scoreColumns.correctCount),
});

export async function loadHistogram(context: AppContext, board: Board): Promise<Histogram> {
  const storedHistogram =
    board.scope === 'quiz' ? [] : await loadStoredHistogram(context, board.periodKey);
  if (board.scope === 'everyone') return storedHistogram;

  // With the period's histogram in the key, a change of any score bypasses the cached entry.
  const key = JSON.stringify([board, storedHistogram]);
  const histogram = await countedHistograms.forceFetch(key, { context: { context, board } });
  if (countPlayers(histogram) < MIN_CACHED_PLAYER_COUNT) countedHistograms.delete(key);
  return histogram;
}
