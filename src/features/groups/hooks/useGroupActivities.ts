import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type {
  GroupActivity,
  GroupActivityStatus,
  GroupEntry,
  GroupVotesEvent,
  ListGroupActivitiesParams,
  ListGroupEntriesOrder,
} from '@/api/generated/api.schemas';
import {
  getGroupActivity,
  listGroupActivities,
  listGroupEntries,
  setGroupEntryLiked,
} from '@/api/generated/group-activities';
import { useAction } from '@/api/useAction';
import { mapPageItems, usePagedQuery } from '@/api/usePagedQuery';
import { useChannel } from '@/api/useRealtime';
import { playHaptic } from '@/lib/haptics';
import { useHasPassed } from '@/lib/useServerTime';
import { groupKeys } from './useGroups';

/** New entries cause at most one refetch in this time, however many arrive. */
const ENTRY_REFRESH_DELAY_MS = 1500;

export const getActivityPath = ({ id }: GroupActivity) => `/group-activities/${id}`;

export function useActivityList(params: ListGroupActivitiesParams) {
  return usePagedQuery(groupKeys.activityList(params), (cursor) =>
    listGroupActivities({ ...params, cursor }),
  );
}

export function useGroupActivity(activityId: string) {
  return useQuery({
    queryKey: groupKeys.activity(activityId),
    queryFn: () => getGroupActivity(activityId),
  });
}

/** The status by the server's clock, which moves on before the activity is fetched again. */
export function useActivityStatus({ status, startAt, endAt }: GroupActivity): GroupActivityStatus {
  const hasStarted = useHasPassed(startAt);
  const hasEnded = useHasPassed(endAt);
  if (status === 'cancelled' || status === 'ended') return status;
  if (hasEnded) return 'ended';
  return hasStarted ? 'live' : status;
}

export function useEntryList(activityId: string, order: ListGroupEntriesOrder) {
  return usePagedQuery(
    [...groupKeys.entries(activityId), order],
    (cursor) => listGroupEntries(activityId, { order, cursor }),
    { placeholderData: keepPreviousData },
  );
}

function updateEntries(
  queryClient: QueryClient,
  activityId: string,
  update: (entries: GroupEntry[]) => GroupEntry[],
): void {
  queryClient.setQueriesData({ queryKey: groupKeys.entries(activityId) }, mapPageItems(update));
}

/** Counts only grow, so an event that arrives out of order cannot move the bar back. */
function withVotes(activity: GroupActivity, { votesA, votesB }: GroupVotesEvent): GroupActivity {
  const { sideA, sideB } = activity;
  return {
    ...activity,
    sideA: { ...sideA, voteCount: Math.max(sideA.voteCount, votesA) },
    sideB: { ...sideB, voteCount: Math.max(sideB.voteCount, votesB) },
  };
}

export function useActivityChannel(activityId: string): void {
  const queryClient = useQueryClient();
  const [areEntriesStale, setAreEntriesStale] = useState(false);

  useEffect(() => {
    if (!areEntriesStale) return;
    const timer = setTimeout(() => {
      setAreEntriesStale(false);
      void queryClient.invalidateQueries({ queryKey: groupKeys.entries(activityId) });
    }, ENTRY_REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [areEntriesStale, activityId, queryClient]);

  useChannel(`group_activity:${activityId}`, (event) => {
    if (event.type === 'joined' || event.type === 'group_activity_changed') {
      void queryClient.invalidateQueries({ queryKey: groupKeys.activities() });
      setAreEntriesStale(true);
    } else if (event.type === 'group_votes') {
      queryClient.setQueryData<GroupActivity>(
        groupKeys.activity(activityId),
        (activity) => activity && withVotes(activity, event),
      );
    } else if (event.type === 'group_entry_changed') {
      if (!event.isVisible) {
        updateEntries(queryClient, activityId, (entries) =>
          entries.filter(({ id }) => id !== event.entryId),
        );
      }
      setAreEntriesStale(true);
    }
  });
}

export function useEntryLike(activityId: string, entry: GroupEntry) {
  const queryClient = useQueryClient();
  const setLike = ({ isLiked, likeCount }: Pick<GroupEntry, 'isLiked' | 'likeCount'>) =>
    updateEntries(queryClient, activityId, (entries) =>
      entries.map((item) => (item.id === entry.id ? { ...item, isLiked, likeCount } : item)),
    );
  const like = useAction(
    (previous: GroupEntry) => {
      const isLiked = !previous.isLiked;
      playHaptic('selection');
      setLike({ isLiked, likeCount: previous.likeCount + (isLiked ? 1 : -1) });
      return setGroupEntryLiked(activityId, entry.id, { isLiked });
    },
    { onError: (_error, previous) => setLike(previous) },
  );
  return () => like.run(entry);
}
