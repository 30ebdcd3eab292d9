import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { getActivity, listStarActivities, setActivityLiked } from '@/api/generated/activities';
import type { Activity, FeedItem } from '@/api/generated/api.schemas';
import { listFeed } from '@/api/generated/feed';
import {
  getPaidPost,
  getPaidPostRevision,
  listPendingPaidPosts,
  listStarPaidPosts,
} from '@/api/generated/paid-posts';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { FEED_KEY } from '@/api/sharedKeys';
import { useAction } from '@/api/useAction';
import { mapPageItems, usePagedQuery, type Page } from '@/api/usePagedQuery';
import { playHaptic } from '@/lib/haptics';

export const postKeys = {
  all: ['posts'] as const,
  activities: (starId: string) => [...postKeys.all, 'activities', starId] as const,
  activity: (activityId: string) => [...postKeys.all, 'activity', activityId] as const,
  paidPosts: (starId: string) => [...postKeys.all, 'paidPosts', starId] as const,
  paidPost: (postId: string) => [...postKeys.all, 'paidPost', postId] as const,
  revision: (postId: string) => [...postKeys.all, 'revision', postId] as const,
  pendingRevisions: () => [...postKeys.all, 'pendingRevisions'] as const,
};

export const useFeed = () =>
  usePagedQuery(FEED_KEY, (cursor) => listFeed({ cursor }), OFFLINE_QUERY_OPTIONS);

export const useStarActivities = (starId: string) =>
  usePagedQuery(postKeys.activities(starId), (cursor) => listStarActivities(starId, { cursor }));

export const useStarPaidPosts = (starId: string) =>
  usePagedQuery(postKeys.paidPosts(starId), (cursor) => listStarPaidPosts(starId, { cursor }));

export const usePendingPaidPosts = () =>
  usePagedQuery(postKeys.pendingRevisions(), (cursor) => listPendingPaidPosts({ cursor }), {
    staleTime: 0,
  });

/** Lets a post that was tapped in the feed open at once, also offline. */
function findFeedItem(queryClient: QueryClient, id: string): FeedItem | undefined {
  return queryClient
    .getQueryData<InfiniteData<Page<FeedItem>>>(FEED_KEY)
    ?.pages.flatMap((page) => page.items)
    .find((item) => item.id === id);
}

export function useActivity(activityId: string) {
  const feedItem = findFeedItem(useQueryClient(), activityId);
  const placeholderData = feedItem?.type === 'activity' ? feedItem : undefined;
  return useQuery({
    queryKey: postKeys.activity(activityId),
    queryFn: () => getActivity(activityId),
    placeholderData,
  });
}

export function usePaidPost(postId: string) {
  const feedItem = findFeedItem(useQueryClient(), postId);
  const placeholderData = feedItem?.type === 'paid_post' ? feedItem : undefined;
  return useQuery({
    queryKey: postKeys.paidPost(postId),
    queryFn: () => getPaidPost(postId),
    placeholderData,
    staleTime: 0,
  });
}

/** `gcTime` is zero, so that a form never starts from an outdated revision. */
export const usePaidPostRevision = (postId: string) =>
  useQuery({
    queryKey: postKeys.revision(postId),
    queryFn: () => getPaidPostRevision(postId),
    gcTime: 0,
  });

function storeActivity(queryClient: QueryClient, activity: Activity): void {
  const replaceActivity = mapPageItems<FeedItem>((items) =>
    items.map((item) => (item.id === activity.id ? activity : item)),
  );
  queryClient.setQueryData(FEED_KEY, replaceActivity);
  queryClient.setQueryData(postKeys.activities(activity.star.id), replaceActivity);
  queryClient.setQueryData(postKeys.activity(activity.id), activity);
}

/** Toggles the like at once, and takes it back if the request fails. */
export function useLikeAction() {
  const queryClient = useQueryClient();
  return useAction(
    (activity: Activity) => {
      const isLiked = !activity.isLiked;
      playHaptic('selection');
      storeActivity(queryClient, {
        ...activity,
        isLiked,
        likeCount: activity.likeCount + (isLiked ? 1 : -1),
      });
      return setActivityLiked(activity.id, { isLiked });
    },
    { onError: (_error, activity) => storeActivity(queryClient, activity) },
  );
}
