import { useQuery } from '@tanstack/react-query';
import type { CaseSeverity, ReviewQueueName } from '@/api/generated/api.schemas';
import { getCase, getReviewQueueSummary, listCases } from '@/api/generated/review';
import { getUserModerationHistory, listUserDecisions } from '@/api/generated/sanctions';
import { usePagedQuery } from '@/api/usePagedQuery';

/** Colleagues work on the same queue. */
const QUEUE_OPTIONS = { refetchInterval: 20_000, staleTime: 0 };

export const reviewKeys = {
  all: ['review'] as const,
  summary: () => [...reviewKeys.all, 'summary'] as const,
  queue: (queue: ReviewQueueName, severity?: CaseSeverity) =>
    [...reviewKeys.all, 'queue', queue, severity] as const,
  case: (caseId: string) => [...reviewKeys.all, 'case', caseId] as const,
  history: (userId: string) => [...reviewKeys.all, 'history', userId] as const,
  decisions: (userId: string) => [...reviewKeys.all, 'decisions', userId] as const,
};

export const useQueueSummary = () =>
  useQuery({
    ...QUEUE_OPTIONS,
    queryKey: reviewKeys.summary(),
    queryFn: () => getReviewQueueSummary(),
  });

export const useCases = (queue: ReviewQueueName, severity?: CaseSeverity) =>
  usePagedQuery(
    reviewKeys.queue(queue, severity),
    (cursor) => listCases({ queue, severity, cursor }),
    QUEUE_OPTIONS,
  );

export const useCase = (caseId: string) =>
  useQuery({ queryKey: reviewKeys.case(caseId), queryFn: () => getCase(caseId), staleTime: 0 });

export const useUserHistory = (userId: string) =>
  useQuery({
    queryKey: reviewKeys.history(userId),
    queryFn: () => getUserModerationHistory(userId),
  });

export const useUserDecisions = (userId: string) =>
  usePagedQuery(reviewKeys.decisions(userId), (cursor) => listUserDecisions(userId, { cursor }));
