import { useQuery } from '@tanstack/react-query';
import type {
  ListQuizzesParams,
  ListQuizzesStatus,
  Quiz,
  QuizStatus,
} from '@/api/generated/api.schemas';
import {
  getQuiz,
  getQuizOverview,
  getQuizPreferences,
  getQuizRecord,
  listAnsweredQuizzes,
  listFeaturedQuizzes,
  listQuizzes,
} from '@/api/generated/quizzes';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { usePagedQuery, type PagedQuery } from '@/api/usePagedQuery';
import { useHasPassed } from '@/lib/useServerTime';
import { quizKeys } from './quizKeys';

export type QuizListFilter = ListQuizzesStatus | 'all';

export function useQuizzes(status: ListQuizzesStatus, field?: ListQuizzesParams['field']) {
  return usePagedQuery(quizKeys.list(status, field), (cursor) =>
    listQuizzes({ status, field, cursor }),
  );
}

/** `all` chains the open, locked and decided lists: one starts where the previous one ends. */
export function useQuizList(
  filter: QuizListFilter,
  field: ListQuizzesParams['field'],
): PagedQuery<Quiz> {
  const lists = {
    open: useQuizzes('open', field),
    locked: useQuizzes('locked', field),
    decided: useQuizzes('decided', field),
  };
  if (filter !== 'all') return lists[filter];

  const chain = [lists.open, lists.locked, lists.decided];
  const unloadedList = chain.find((list) => list.data === undefined);
  if (unloadedList) return unloadedList;
  const tailList = chain.find((list) => list.hasNextPage) ?? lists.decided;
  const quizzes = chain.slice(0, chain.indexOf(tailList) + 1).flatMap((list) => list.data ?? []);
  // A quiz that has just changed status is briefly in two lists.
  const data = [...new Map(quizzes.map((quiz) => [quiz.id, quiz])).values()];
  return tailList.data === undefined ? tailList : { ...tailList, data };
}

export const useQuiz = (quizId: string) =>
  useQuery({ queryKey: quizKeys.detail(quizId), queryFn: () => getQuiz(quizId) });

export const useQuizOverview = () =>
  useQuery({ queryKey: quizKeys.overview(), queryFn: () => getQuizOverview() });

export const useQuizRecord = () =>
  useQuery({ queryKey: quizKeys.record(), queryFn: () => getQuizRecord() });

export const useAnsweredQuizzes = () =>
  usePagedQuery(quizKeys.answered(), (cursor) => listAnsweredQuizzes({ cursor }));

export const useFeaturedQuizzes = () =>
  usePagedQuery(quizKeys.featured(), (cursor) => listFeaturedQuizzes({ cursor }));

export function useQuizPreferences() {
  return useQuery({
    queryKey: quizKeys.preferences,
    queryFn: () => getQuizPreferences(),
    ...OFFLINE_QUERY_OPTIONS,
  });
}

/** Turns `open` into `locked` at `closesAt` by the server's clock, without waiting for an event. */
export function useQuizStatus(quiz: Pick<Quiz, 'status' | 'closesAt'>): QuizStatus {
  const hasClosed = useHasPassed(quiz.closesAt);
  return quiz.status === 'open' && hasClosed ? 'locked' : quiz.status;
}
