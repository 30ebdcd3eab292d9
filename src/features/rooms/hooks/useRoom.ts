import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { realtimeClient } from '@/api/realtimeClient';
import { useServices } from '@/services/ServicesContext';
import type { WebRtcServices } from '@/services/webrtc';
import { SignalledRoomClient } from '../client/SignalledRoomClient';
import { INITIAL_ROOM_STATE, type RoomClient, type RoomEndReason } from '../client/types';
import { useLocalMedia } from './useLocalMedia';

export const RoomClientContext = createContext<(webRtc: WebRtcServices) => RoomClient>(
  (webRtc) => new SignalledRoomClient({ signalling: realtimeClient, webRtc, createId: randomUUID }),
);

export type Room = ReturnType<typeof useRoom>;

interface RoomOptions {
  /** Opens the devices whatever the role, and keeps them open from one room to the next. */
  keepsDevicesOpen?: boolean;
  isReady?: boolean;
  onEnd?: (reason: RoomEndReason) => void;
}

/** Stays in the room while mounted. Pass `undefined` until the server has admitted the user. */
export function useRoom(
  roomId: string | undefined,
  { keepsDevicesOpen = false, isReady = true, onEnd }: RoomOptions = {},
) {
  const { webRtc } = useServices();
  const createClient = use(RoomClientContext);
  const [client] = useState(() => createClient(webRtc));
  const [latest, setLatest] = useState({ roomId, state: INITIAL_ROOM_STATE });
  const state = latest.roomId === roomId ? latest.state : INITIAL_ROOM_STATE;
  const isInRoom = roomId !== undefined && state.status !== 'ended';
  const localMedia = useLocalMedia(keepsDevicesOpen || (isInRoom && state.role === 'publisher'));
  const { microphone, camera } = localMedia;
  const handleEnd = useEffectEvent((reason: RoomEndReason) => onEnd?.(reason));

  useEffect(() => {
    client.setLocalInput({
      microphoneTrack: microphone.track,
      cameraTrack: camera.track,
      isMicrophoneOn: microphone.isOn,
      isCameraOn: camera.isOn,
      isReady,
    });
  }, [client, microphone.track, camera.track, microphone.isOn, camera.isOn, isReady]);

  useEffect(() => {
    if (roomId === undefined) return;
    const cleanups = [
      client.onStateChange((nextState) => setLatest({ roomId, state: nextState })),
      client.onEnd((reason) => handleEnd(reason)),
      () => client.leave(),
    ];
    client.join(roomId);
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [client, roomId]);

  const isSessionNeeded = isInRoom || keepsDevicesOpen;
  useEffect(
    () => (isSessionNeeded ? webRtc.startCallSession() : undefined),
    [webRtc, isSessionNeeded],
  );

  return {
    ...state,
    localMedia,
    onMicrophoneLevel: client.onMicrophoneLevel,
    /** Takes the room back after another device replaced this one. */
    rejoin: () => roomId !== undefined && client.join(roomId),
  };
}
