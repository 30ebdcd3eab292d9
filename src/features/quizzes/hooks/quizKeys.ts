import type { ListQuizzesParams, ListQuizzesStatus } from '@/api/generated/api.schemas';

export const quizKeys = {
  all: ['quizzes'] as const,
  list: (status: ListQuizzesStatus, field?: ListQuizzesParams['field']) =>
    [...quizKeys.all, 'list', status, field] as const,
  detail: (quizId: string) => [...quizKeys.all, 'detail', quizId] as const,
  answered: () => [...quizKeys.all, 'answered'] as const,
  featured: () => [...quizKeys.all, 'featured'] as const,
  overview: () => [...quizKeys.all, 'overview'] as const,
  record: () => [...quizKeys.all, 'record'] as const,
  leaderboard: (part: string, params?: object) =>
    [...quizKeys.all, 'leaderboard', part, params] as const,
  staff: (part: string, ...params: unknown[]) =>
    [...quizKeys.all, 'staff', part, ...params] as const,
  preferences: ['quizPreferences'] as const,
};
