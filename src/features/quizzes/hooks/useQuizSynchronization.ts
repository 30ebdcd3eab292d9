import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type {
  QuizChangedEvent,
  QuizDetail,
  QuizLockedEvent,
  QuizScoredEvent,
  QuizSettledEvent,
} from '@/api/generated/api.schemas';
import { useChannel } from '@/api/useRealtime';
import { POINTS_PER_CORRECT_ANSWER } from '../quizRules';
import { quizKeys } from './quizKeys';
import { resetRevealedScores } from './useResultVisibility';

export const QUIZZES_CHANNEL = 'quizzes:00000000-0000-0000-0000-000000000000';

/** The players of a quiz together refetch at about this rate after an event. */
const REFETCHES_PER_MS = 50;

type QuizUpdateEvent = QuizChangedEvent | QuizLockedEvent | QuizSettledEvent;

function applyEvent(quiz: QuizDetail, event: QuizUpdateEvent): QuizDetail {
  if (event.type === 'quiz_changed') return { ...quiz, closesAt: event.closesAt };
  const { closesAt, answerCount, answerDistribution } = event;
  const lockedQuiz = { ...quiz, closesAt, answerCount, answerDistribution };
  if (event.type === 'quiz_locked') return { ...lockedQuiz, status: 'locked' };
  const { result } = event;
  const myPoints = result?.correctIndex === quiz.myChoice ? POINTS_PER_CORRECT_ANSWER : 0;
  return { ...lockedQuiz, status: result ? 'settled' : 'void', result, myPoints };
}

/** By quiz id. Shared, so that several mounted screens cause one refetch. */
const refetchTimers = new Map<string, ReturnType<typeof setTimeout>>();

function scheduleRefetch(
  queryClient: QueryClient,
  { quizId, answerCount }: QuizUpdateEvent | QuizScoredEvent,
) {
  clearTimeout(refetchTimers.get(quizId));
  const timer = setTimeout(
    () => {
      refetchTimers.delete(quizId);
      void queryClient.invalidateQueries({ queryKey: quizKeys.all });
    },
    (Math.random() * answerCount) / REFETCHES_PER_MS,
  );
  refetchTimers.set(quizId, timer);
}

/** For every screen with quiz data. A quiz is updated from the event; the rest is refetched. */
export function useQuizSynchronization(): void {
  const queryClient = useQueryClient();
  useChannel(QUIZZES_CHANNEL, (event) => {
    if (event.type === 'quiz_settled') resetRevealedScores();
    switch (event.type) {
      case 'joined':
        return void queryClient.invalidateQueries(
          { queryKey: quizKeys.all },
          { cancelRefetch: false },
        );
      case 'quiz_scored':
        return scheduleRefetch(queryClient, event);
      case 'quiz_changed':
      case 'quiz_locked':
      case 'quiz_settled':
        queryClient.setQueryData<QuizDetail>(
          quizKeys.detail(event.quizId),
          (quiz) => quiz && applyEvent(quiz, event),
        );
        return scheduleRefetch(queryClient, event);
    }
  });
}
