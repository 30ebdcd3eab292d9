import { useEffect, useEffectEvent } from 'react';
import { realtimeClient, type ClientEvent } from './realtimeClient';

/** Receives every event, including those on the user's own channel. */
export function useRealtimeEvents(onEvent: (event: ClientEvent) => void): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => realtimeClient.subscribe((event) => handleEvent(event)), []);
}

/**
 * Joins `channel` while mounted and receives its events. Refetch on `joined`: it follows every
 * connection, and events from before it were not delivered.
 */
export function useChannel(channel: string | null, onEvent: (event: ClientEvent) => void): void {
  useRealtimeEvents((event) => {
    if ('channel' in event && event.channel === channel) onEvent(event);
  });
  useEffect(() => (channel === null ? undefined : realtimeClient.joinChannel(channel)), [channel]);
}
