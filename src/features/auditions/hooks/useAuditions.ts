import { useQuery } from '@tanstack/react-query';
import type {
  Audition,
  AuditionStatus,
  AuditionSummary,
  ListAuditionsScope,
  ListAuditionSubmissionsDecision,
} from '@/api/generated/api.schemas';
import {
  getAudition,
  getAuditionProgress,
  listAuditions,
  listAuditionSubmissions,
} from '@/api/generated/auditions';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useHasPassed } from '@/lib/useServerTime';

export const auditionKeys = {
  all: ['auditions'] as const,
  list: (scope: ListAuditionsScope) => [...auditionKeys.all, 'list', scope] as const,
  audition: (auditionId: string) => [...auditionKeys.all, 'audition', auditionId] as const,
  progress: (auditionId: string) => [...auditionKeys.all, 'progress', auditionId] as const,
  submissions: (auditionId: string, decision: ListAuditionSubmissionsDecision) =>
    [...auditionKeys.all, 'submissions', auditionId, decision] as const,
};

export function useAuditionList(scope: ListAuditionsScope) {
  return usePagedQuery(auditionKeys.list(scope), (cursor) => listAuditions({ scope, cursor }));
}

export function useAudition(auditionId: string) {
  return useQuery({
    queryKey: auditionKeys.audition(auditionId),
    queryFn: () => getAudition(auditionId),
  });
}

/** The status by the server's clock, which moves on before the audition is fetched again. */
export function useAuditionStatus({ status, opensAt, closesAt }: AuditionSummary): AuditionStatus {
  const hasOpened = useHasPassed(opensAt);
  const hasClosed = useHasPassed(closesAt);
  if (status === 'completed' || status === 'judging') return status;
  if (hasClosed) return 'judging';
  return hasOpened ? 'open' : status;
}

export const getCurrentRound = ({ rounds, currentRound }: Audition) => rounds[currentRound - 1];

export function useSubmissionList(auditionId: string, decision: ListAuditionSubmissionsDecision) {
  return usePagedQuery(auditionKeys.submissions(auditionId, decision), (cursor) =>
    listAuditionSubmissions(auditionId, { decision, cursor }),
  );
}

export function useJudgingProgress(auditionId: string) {
  return useQuery({
    queryKey: auditionKeys.progress(auditionId),
    queryFn: () => getAuditionProgress(auditionId),
  });
}
