import { useQuery } from '@tanstack/react-query';
import { getNotificationSummary, listNotifications } from '@/api/generated/notifications';
import { usePagedQuery } from '@/api/usePagedQuery';

export const notificationKeys = {
  all: ['notifications'] as const,
  list: () => [...notificationKeys.all, 'list'] as const,
  summary: () => [...notificationKeys.all, 'summary'] as const,
};

export const useNotifications = () =>
  usePagedQuery(notificationKeys.list(), (cursor) => listNotifications({ cursor }), {
    staleTime: 0,
  });

export const useNotificationSummary = () =>
  useQuery({ queryKey: notificationKeys.summary(), queryFn: () => getNotificationSummary() });
