import type { Quiz } from '@/api/generated/api.schemas';
import { getServerTime } from '@/lib/serverTime';
import { useHasPassed } from '@/lib/useServerTime';
import { createUserStore } from '@/stores/createUserStore';
import { useQuizPreferences } from './useQuizzes';

const MAX_REVEALED_COUNT = 200;
/** Scores also change while no quiz screen is listening, so a reveal expires. */
const SCORE_REVEAL_MS = 10 * 60_000;

const useRevealedResults = createUserStore<{ keys: string[] }>('revealedQuizResults', { keys: [] });

const useRevealedScores = createUserStore('revealedQuizScores', { expiresAt: 0 });

export const resetRevealedScores = () => useRevealedScores.setState({ expiresAt: 0 });

/** Until the preference has loaded, nothing is given away. */
function useHideQuizResults(): boolean {
  const { data, isError } = useQuizPreferences();
  return data?.hideQuizResults ?? !isError;
}

/** For `hideQuizResults`: whether the result of `quiz` awaits a tap. A correction hides it again. */
export function useResultVisibility(quiz: Pick<Quiz, 'id' | 'result'>) {
  const key = `${quiz.id}:${quiz.result?.correctIndex}`;
  const isRevealed = useRevealedResults((state) => state.keys.includes(key));
  return {
    isHidden: useHideQuizResults() && quiz.result !== null && !isRevealed,
    revealResult: () =>
      useRevealedResults.setState(({ keys }) => ({
        keys: [...keys, key].slice(-MAX_REVEALED_COUNT),
      })),
  };
}

/** The same for points, ranks and streaks, which would give a result away too. */
export function useScoreVisibility() {
  const hasExpired = useHasPassed(useRevealedScores((state) => state.expiresAt));
  return {
    isHidden: useHideQuizResults() && hasExpired,
    revealScores: () =>
      useRevealedScores.setState({ expiresAt: getServerTime() + SCORE_REVEAL_MS }),
  };
}
