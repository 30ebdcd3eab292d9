import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { realtimeClient } from '@/api/realtimeClient';
import { useIsOnline } from '@/api/useIsOnline';
import { useRealtimeEvents } from '@/api/useRealtime';
import { refreshAccount } from '../session';

/** Keeps the socket connected, and refetches whatever may have changed while it was not. */
export function useLiveSession(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasConnected = useRef(false);

  useEffect(() => {
    if (!isOnline) return;
    realtimeClient.start();
    return () => realtimeClient.stop();
  }, [isOnline]);

  useRealtimeEvents((event) => {
    if (event.type !== 'ready' && event.type !== 'account_changed') return;
    void refreshAccount();
    if (hasConnected.current) void queryClient.invalidateQueries();
    hasConnected.current = true;
  });
}
