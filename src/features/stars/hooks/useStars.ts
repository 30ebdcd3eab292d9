import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ListStarsParams, Star } from '@/api/generated/api.schemas';
import {
  followStar,
  getStar,
  getStarApplication,
  listPendingStarApplications,
  listStars,
  unfollowStar,
} from '@/api/generated/stars';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { FEED_KEY } from '@/api/sharedKeys';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { getFirstName } from '@/lib/format';
import { showToast } from '@/lib/toast';

export const starKeys = {
  all: ['stars'] as const,
  list: (params: ListStarsParams) => [...starKeys.all, 'list', params] as const,
  detail: (starId: string) => [...starKeys.all, 'detail', starId] as const,
  application: () => [...starKeys.all, 'application'] as const,
  pendingApplications: () => [...starKeys.all, 'pendingApplications'] as const,
};

export function useStars(params: ListStarsParams) {
  return usePagedQuery(starKeys.list(params), (cursor) => listStars({ ...params, cursor }), {
    placeholderData: keepPreviousData,
  });
}

export function useFollowedStars() {
  const params = { isFollowing: 'true' } as const;
  return usePagedQuery(
    starKeys.list(params),
    (cursor) => listStars({ ...params, cursor }),
    OFFLINE_QUERY_OPTIONS,
  );
}

export const useStar = (starId: string) =>
  useQuery({ queryKey: starKeys.detail(starId), queryFn: () => getStar(starId) });

export function useStarApplication(isEnabled: boolean) {
  return useQuery({
    queryKey: starKeys.application(),
    queryFn: () => getStarApplication(),
    enabled: isEnabled,
  });
}

export const usePendingApplications = () =>
  usePagedQuery(
    starKeys.pendingApplications(),
    (cursor) => listPendingStarApplications({ cursor }),
    { staleTime: 0 },
  );

export function useFollowAction(star: Star) {
  const { t } = useTranslation('stars');
  const queryClient = useQueryClient();
  const action = useAction(
    (isFollowing: boolean) => (isFollowing ? followStar(star.id) : unfollowStar(star.id)),
    {
      invalidates: [starKeys.all, FEED_KEY],
      onSuccess(_result, isFollowing) {
        queryClient.setQueryData<Star>(
          starKeys.detail(star.id),
          (current) => current && { ...current, isFollowing },
        );
        const name = getFirstName(star.displayName);
        showToast({
          message: t(isFollowing ? 'followed' : 'unfollowed', { name }),
          action: { label: t('undo'), onPress: () => action.run(!isFollowing) },
        });
      },
    },
  );
  return action;
}
