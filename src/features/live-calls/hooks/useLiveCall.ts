import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { enterCallLobby, getLiveCall } from '@/api/generated/live-calls';
import { useRealtimeEvents } from '@/api/useRealtime';

/** No event announces that the other side has finished their previous call. */
const REFRESH_INTERVAL_MS = 5000;

export const liveCallKeys = {
  state: (slotId: string) => ['live-calls', slotId, 'state'] as const,
  admission: (slotId: string) => ['live-calls', slotId, 'admission'] as const,
};

export function useLiveCall(slotId: string) {
  const queryClient = useQueryClient();
  const queryKey = liveCallKeys.state(slotId);
  useRealtimeEvents((event) => {
    if (event.type === 'live_call_changed' && event.slotId === slotId)
      void queryClient.invalidateQueries({ queryKey });
  });
  return useQuery({
    queryKey,
    queryFn: () => getLiveCall(slotId),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}

/** `data` is the room's id once the server has admitted the user. The request is idempotent. */
export function useLobbyAdmission(slotId: string, isEnabled: boolean) {
  return useQuery({
    queryKey: liveCallKeys.admission(slotId),
    async queryFn() {
      await enterCallLobby(slotId, { timeZone: getCalendars()[0].timeZone ?? 'UTC' });
      return slotId;
    },
    enabled: isEnabled,
    staleTime: 'static',
    gcTime: 0,
  });
}
