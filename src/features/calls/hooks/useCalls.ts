import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getCallBooking,
  getCallOffer,
  getCallRatingSummary,
  getCallSettings,
  listCallBookings,
  listCallHosts,
  listStudioCallSlots,
  listTodayCalls,
} from '@/api/generated/calls';
import { getCallRecord } from '@/api/generated/live-calls';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useRealtimeEvents } from '@/api/useRealtime';
import { getDeviceTimeZone } from '@/lib/timeZone';

/** Other fans' bookings send no event to a viewer, so an open picker polls. */
const OFFER_POLL_MS = 30_000;
const RECORD_POLL_MS = 2000;
/** Also renews the photo's signed URL. */
const SETTLED_RECORD_POLL_MS = 60_000;

export const callKeys = {
  all: ['calls'] as const,
  offer: (starId: string) => [...callKeys.all, 'offer', starId] as const,
  hosts: () => [...callKeys.all, 'hosts'] as const,
  upcoming: () => [...callKeys.all, 'upcoming'] as const,
  booking: (slotId: string) => [...callKeys.all, 'booking', slotId] as const,
  record: (slotId: string) => [...callKeys.all, 'record', slotId] as const,
  today: () => [...callKeys.all, 'today'] as const,
  studioSlots: () => [...callKeys.all, 'studioSlots'] as const,
  settings: () => [...callKeys.all, 'settings'] as const,
  ratingSummary: () => [...callKeys.all, 'ratingSummary'] as const,
};

function useBookingSynchronization(): void {
  const queryClient = useQueryClient();
  useRealtimeEvents((event) => {
    if (event.type !== 'call_booking_changed') return;
    void queryClient.invalidateQueries({ queryKey: callKeys.all });
  });
}

export const useCallOffer = (starId: string, { isPolled = false } = {}) =>
  useQuery({
    queryKey: callKeys.offer(starId),
    queryFn: () => getCallOffer(starId),
    refetchInterval: isPolled && OFFER_POLL_MS,
  });

export const useCallHosts = () =>
  usePagedQuery(callKeys.hosts(), (cursor) => listCallHosts({ cursor }));

export function useUpcomingBooking() {
  useBookingSynchronization();
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: callKeys.upcoming(),
    queryFn: () => listCallBookings({ limit: 1 }),
  }).data?.items[0];
}

export function useBooking(slotId: string) {
  useBookingSynchronization();
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: callKeys.booking(slotId),
    queryFn: () => getCallBooking(slotId),
  });
}

export const useCallRecord = (slotId: string) =>
  useQuery({
    queryKey: callKeys.record(slotId),
    queryFn: () => getCallRecord(slotId),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && (data.outcome === null || data.isPhotoPending)
        ? RECORD_POLL_MS
        : SETTLED_RECORD_POLL_MS,
  });

export function useTodayCalls() {
  useBookingSynchronization();
  return useQuery({
    queryKey: callKeys.today(),
    queryFn: () => listTodayCalls({ timeZone: getDeviceTimeZone() }),
  });
}

export const useStudioSlots = () =>
  usePagedQuery(callKeys.studioSlots(), (cursor) => listStudioCallSlots({ cursor, limit: 50 }));

export const useCallSettings = () =>
  useQuery({ queryKey: callKeys.settings(), queryFn: () => getCallSettings() });

export const useRatingSummary = () =>
  useQuery({ queryKey: callKeys.ratingSummary(), queryFn: () => getCallRatingSummary() });
