import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { quizAnswers, quizScores, quizzes } from '../../db/schema/quizzes.js';
import { FIELDS } from '../../db/schema/stars.js';
import { getWeekRank } from './leaderboards/standing.js';
import { getPeriod } from './periods.js';
import { buildStatusFilter, POINTS_PER_CORRECT_ANSWER } from './rules.js';
import type { QuizRecord, Streak } from './schemas.js';
import { listPendingScorings } from './scoring.js';

const STREAK_BADGE_LENGTHS = [3, 5, 10, 25];
const AWARDED_PERIOD_KINDS = ['week', 'season'] as const;

type Outcome = Awaited<ReturnType<typeof listOutcomes>>[number];

/**
 * The player's answers to settled quizzes, in `closesAt` order. Streaks and badges are computed
 * from them on every read, so neither a settlement nor a correction has to write them.
 */
function listOutcomes({ db }: AppContext, userId: string) {
  return db
    .select({
      field: quizzes.field,
      closesAt: quizzes.closesAt,
      isCorrect: sql<boolean>`${quizAnswers.choice} = ${quizzes.correctIndex}`,
    })
    .from(quizAnswers)
    .innerJoin(quizzes, eq(quizzes.id, quizAnswers.quizId))
    .where(and(eq(quizAnswers.userId, userId), eq(quizzes.state, 'settled')))
    .orderBy(asc(quizzes.closesAt), asc(quizzes.id));
}

function computeStreak(outcomes: Outcome[]): Streak {
  let current = 0;
  let best = 0;
  for (const { isCorrect } of outcomes) {
    current = isCorrect ? current + 1 : 0;
    best = Math.max(best, current);
  }
  return { current, best };
}

function countOutcomes(outcomes: Outcome[]) {
  const correctCount = outcomes.filter(({ isCorrect }) => isCorrect).length;
  return { answeredCount: outcomes.length, correctCount };
}

function listAwardedPeriods(times: Date[]) {
  return times.flatMap((time) =>
    AWARDED_PERIOD_KINDS.map((kind) => ({ ...getPeriod(kind, time), kind })),
  );
}

/** The keys of the periods that are in progress, await a result or are being scored. */
async function listUnfinishedPeriodKeys(context: AppContext): Promise<Set<string>> {
  const [lockedQuizzes, pendingScorings] = await Promise.all([
    context.db
      .select({ closesAt: quizzes.closesAt })
      .from(quizzes)
      .where(buildStatusFilter('locked')),
    listPendingScorings(context),
  ]);
  const periods = listAwardedPeriods([new Date(), ...lockedQuizzes.map((quiz) => quiz.closesAt)]);
  return new Set([
    ...periods.map(({ key }) => key),
    ...pendingScorings.map((row) => row.periodKey),
  ]);
}

async function listPeriodWins(
  context: AppContext,
  userId: string,
  outcomes: Outcome[],
): Promise<QuizRecord['periodWins']> {
  const times = outcomes.filter(({ isCorrect }) => isCorrect).map(({ closesAt }) => closesAt);
  const periods = new Map(listAwardedPeriods(times).map((period) => [period.key, period]));
  for (const key of await listUnfinishedPeriodKeys(context)) periods.delete(key);
  const rows = await context.db
    .select({ periodKey: quizScores.periodKey })
    .from(quizScores)
    .where(
      and(
        inArray(quizScores.periodKey, [...periods.keys()]),
        eq(quizScores.userId, userId),
        sql`not exists (select from quiz_score_buckets bucket
          where bucket.period_key = ${quizScores.periodKey}
            and bucket.correct_count > ${quizScores.correctCount})`,
      ),
    );
  const wonKeys = new Set(rows.map((row) => row.periodKey));
  return [...periods.values()]
    .flatMap(({ key, kind, startAt }) =>
      startAt && wonKeys.has(key) ? [{ period: kind, startAt }] : [],
    )
    .reverse();
}

export async function getRecord(context: AppContext, userId: string): Promise<QuizRecord> {
  const outcomes = await listOutcomes(context, userId);
  const totals = countOutcomes(outcomes);
  const streak = computeStreak(outcomes);
  return {
    ...totals,
    points: totals.correctCount * POINTS_PER_CORRECT_ANSWER,
    streak,
    fields: FIELDS.map((field) => ({
      field,
      ...countOutcomes(outcomes.filter((outcome) => outcome.field === field)),
    })).filter(({ answeredCount }) => answeredCount > 0),
    streakBadges: STREAK_BADGE_LENGTHS.map((length) => ({
      length,
      isEarned: streak.best >= length,
    })),
    periodWins: await listPeriodWins(context, userId, outcomes),
  };
}

export async function getOverview(context: AppContext, userId: string) {
  const [openCount, lockedCount, outcomes, weekRank] = await Promise.all([
    context.db.$count(quizzes, buildStatusFilter('open')),
    context.db.$count(quizzes, buildStatusFilter('locked')),
    listOutcomes(context, userId),
    getWeekRank(context, userId),
  ]);
  return { openCount, lockedCount, streak: computeStreak(outcomes), weekRank };
}
