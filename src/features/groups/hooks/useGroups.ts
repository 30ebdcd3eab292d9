import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type {
  FanGroupSettingsInput,
  ListFanGroupsScope,
  ListGroupActivitiesParams,
} from '@/api/generated/api.schemas';
import {
  getFanGroup,
  joinFanGroup,
  listFanGroups,
  markFanGroupRead,
  updateFanGroup,
} from '@/api/generated/fan-groups';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { playHaptic } from '@/lib/haptics';

const UNREAD_REFRESH_MS = 30_000;

export const groupKeys = {
  all: ['groups'] as const,
  lists: () => [...groupKeys.all, 'list'] as const,
  list: (scope: ListFanGroupsScope) => [...groupKeys.lists(), scope] as const,
  group: (groupId: string) => [...groupKeys.all, 'group', groupId] as const,
  messages: (groupId: string) => [...groupKeys.all, 'messages', groupId] as const,
  mutes: (groupId: string) => [...groupKeys.all, 'mutes', groupId] as const,
  activities: () => [...groupKeys.all, 'activities'] as const,
  activityList: (params: ListGroupActivitiesParams) =>
    [...groupKeys.activities(), 'list', params] as const,
  activity: (activityId: string) => [...groupKeys.activities(), 'activity', activityId] as const,
  record: (groupId: string) => [...groupKeys.activities(), 'record', groupId] as const,
  entries: (activityId: string) => [...groupKeys.all, 'entries', activityId] as const,
};

export function useGroupList(scope: ListFanGroupsScope) {
  const isFocused = useIsFocused();
  return usePagedQuery(groupKeys.list(scope), (cursor) => listFanGroups({ scope, cursor }), {
    refetchInterval: scope === 'joined' && isFocused && UNREAD_REFRESH_MS,
  });
}

export function useGroup(groupId: string) {
  return useQuery({ queryKey: groupKeys.group(groupId), queryFn: () => getFanGroup(groupId) });
}

export function useGroupJoin(groupId: string) {
  return useAction(() => joinFanGroup(groupId), {
    invalidates: [groupKeys.all],
    onSuccess: () => playHaptic('success'),
  });
}

export function useGroupUpdate(groupId: string, successMessage?: string) {
  const queryClient = useQueryClient();
  return useAction((settings: FanGroupSettingsInput) => updateFanGroup(groupId, settings), {
    invalidates: [groupKeys.lists(), groupKeys.activities()],
    successMessage,
    onSuccess: (group) => queryClient.setQueryData(groupKeys.group(groupId), group),
  });
}

/** Everything up to the moment when the chat loses focus counts as read. */
export function useReadMarker(groupId: string): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    function markRead() {
      markFanGroupRead(groupId).then(
        () => queryClient.invalidateQueries({ queryKey: groupKeys.lists() }),
        // The messages then stay unread until the next visit.
        () => undefined,
      );
    }
    markRead();
    return markRead;
  }, [groupId, isFocused, queryClient]);
}
