import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { StaffQuizQueue } from '@/api/generated/api.schemas';
import {
  getQuizCloseImpact,
  getStaffQuiz,
  getStaffQuizSummary,
  listQuizDisputes,
  listStaffQuizzes,
} from '@/api/generated/quizzes';
import { listStars } from '@/api/generated/stars';
import { usePagedQuery } from '@/api/usePagedQuery';
import { quizKeys } from './quizKeys';

export function useStaffQuizSummary() {
  return useQuery({ queryKey: quizKeys.staff('summary'), queryFn: () => getStaffQuizSummary() });
}

export function useStaffQuizzes(queue: StaffQuizQueue) {
  return usePagedQuery(quizKeys.staff('list', queue), (cursor) =>
    listStaffQuizzes({ queue, cursor }),
  );
}

export function useStaffQuiz(quizId: string) {
  return useQuery({
    queryKey: quizKeys.staff('detail', quizId),
    queryFn: () => getStaffQuiz(quizId),
    staleTime: 0,
  });
}

export function useQuizDisputes(quizId: string) {
  return usePagedQuery(quizKeys.staff('disputes', quizId), (cursor) =>
    listQuizDisputes(quizId, { cursor }),
  );
}

export function useCloseImpact(quizId: string, closesAt: string) {
  return useQuery({
    queryKey: quizKeys.staff('closeImpact', quizId, closesAt),
    queryFn: () => getQuizCloseImpact(quizId, { closesAt }),
  });
}

export function useStarSearch(search: string) {
  return usePagedQuery(
    quizKeys.staff('stars', search),
    (cursor) => listStars({ search, cursor, limit: 6 }),
    { placeholderData: keepPreviousData },
  );
}
