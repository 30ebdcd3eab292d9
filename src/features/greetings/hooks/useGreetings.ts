import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ListStudioGreetingsState } from '@/api/generated/api.schemas';
import {
  getGreetingOffer,
  getGreetingOrder,
  getGreetingQueueSummary,
  getGreetingSettings,
  listGreetingOrders,
  listStudioGreetings,
} from '@/api/generated/greetings';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useRealtimeEvents } from '@/api/useRealtime';

export const greetingKeys = {
  all: ['greetings'] as const,
  offer: (starId: string) => [...greetingKeys.all, 'offer', starId] as const,
  ownOrders: (starId: string) => [...greetingKeys.all, 'ownOrders', starId] as const,
  order: (orderId: string) => [...greetingKeys.all, 'order', orderId] as const,
  queue: (state: string) => [...greetingKeys.all, 'queue', state] as const,
  summary: () => [...greetingKeys.all, 'summary'] as const,
  settings: () => [...greetingKeys.all, 'settings'] as const,
};

export const useGreetingOffer = (starId: string) =>
  useQuery({ queryKey: greetingKeys.offer(starId), queryFn: () => getGreetingOffer(starId) });

export const useOwnGreetings = (starId: string) =>
  usePagedQuery(greetingKeys.ownOrders(starId), (cursor) => listGreetingOrders({ starId, cursor }));

export function useGreetingOrder(orderId: string) {
  const queryClient = useQueryClient();
  useRealtimeEvents((event) => {
    if (event.type !== 'greeting_changed') return;
    void queryClient.invalidateQueries({ queryKey: greetingKeys.all });
  });
  return useQuery({
    queryKey: greetingKeys.order(orderId),
    queryFn: () => getGreetingOrder(orderId),
  });
}

export const useGreetingQueue = (state: ListStudioGreetingsState) =>
  usePagedQuery(greetingKeys.queue(state), (cursor) => listStudioGreetings({ state, cursor }));

export const useGreetingSummary = () =>
  useQuery({ queryKey: greetingKeys.summary(), queryFn: () => getGreetingQueueSummary() });

export const useGreetingSettings = () =>
  useQuery({ queryKey: greetingKeys.settings(), queryFn: () => getGreetingSettings() });
