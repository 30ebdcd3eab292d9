import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { Quiz, QuizGroup } from '@/api/generated/api.schemas';
import { formatDay, getFirstName } from '@/lib/format';

export const POINTS_PER_CORRECT_ANSWER = 10;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;

export const getPercent = (count: number, totalCount: number) =>
  totalCount === 0 ? 0 : Math.round((count * 100) / totalCount);

export function getOptionLabel(
  quiz: Pick<Quiz, 'options'>,
  optionIndex: number | null | undefined,
): string {
  return quiz.options[optionIndex ?? -1] ?? '';
}

export function getOutcome({ result, myChoice }: Quiz): 'won' | 'lost' | 'skipped' {
  if (myChoice === null) return 'skipped';
  return myChoice === result?.correctIndex ? 'won' : 'lost';
}

/** How the viewer did against the featured star; null unless both answered a settled quiz. */
export function compareWithStar({ result, myChoice, starAnswer }: Quiz) {
  if (!result || !starAnswer || myChoice === null) return null;
  const isStarCorrect = starAnswer.choice === result.correctIndex;
  if (myChoice === result.correctIndex) return isStarCorrect ? 'bothWon' : 'playerWon';
  return isStarCorrect ? 'starWon' : 'bothLost';
}

/** Periods are bounded in UTC, so a bound is shown as a calendar date, not in the device's zone. */
export const toUtcDate = (time: string | number) => new Date(time).toISOString().slice(0, 10);

export function formatPeriodName(
  t: TFunction<'quizzes'>,
  period: 'week' | 'season',
  startAt: string,
): string {
  const start = dayjs(toUtcDate(startAt));
  if (period === 'week')
    return t('periods.weekName', { start: formatDay(start), end: formatDay(start.add(6, 'day')) });
  return t('periods.seasonName', {
    start: start.format('MMM'),
    end: start.add(2, 'month').format('MMM YYYY'),
  });
}

export function formatGroupName(t: TFunction<'quizzes'>, group: QuizGroup): string {
  return (
    group.name ?? t('leaderboard.defaultGroupName', { name: getFirstName(group.star.displayName) })
  );
}
