import { useQuery } from '@tanstack/react-query';
import type { GetQuizStandingParams } from '@/api/generated/api.schemas';
import {
  getQuizPeriodRange,
  getQuizStanding,
  listLeaderboardEntries,
  listOwnQuizGroups,
  listQuizGroupRankings,
} from '@/api/generated/quizzes';
import { usePagedQuery } from '@/api/usePagedQuery';
import { quizKeys } from './quizKeys';

export type BoardParams = GetQuizStandingParams;
export type PeriodParams = Pick<BoardParams, 'period' | 'at'>;

export function useLeaderboardEntries(params: BoardParams) {
  return usePagedQuery(quizKeys.leaderboard('entries', params), (cursor) =>
    listLeaderboardEntries({ ...params, cursor }),
  );
}

export function useQuizStanding(params: BoardParams) {
  return useQuery({
    queryKey: quizKeys.leaderboard('standing', params),
    queryFn: () => getQuizStanding(params),
  });
}

export function usePeriodRange(params: PeriodParams) {
  return useQuery({
    queryKey: quizKeys.leaderboard('period', params),
    queryFn: () => getQuizPeriodRange(params),
  });
}

export function useOwnQuizGroups() {
  return usePagedQuery(quizKeys.leaderboard('ownGroups'), (cursor) =>
    listOwnQuizGroups({ cursor }),
  );
}

export function useGroupRankings(params: PeriodParams) {
  return usePagedQuery(quizKeys.leaderboard('groups', params), (cursor) =>
    listQuizGroupRankings({ ...params, cursor }),
  );
}
