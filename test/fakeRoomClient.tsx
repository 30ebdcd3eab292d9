import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { UserSummary } from '@/api/generated/api.schemas';
import { createListenerSet } from '@/features/rooms/client/listenerSet';
import {
  INITIAL_ROOM_STATE,
  type RoomClient,
  type RoomEndReason,
  type RoomParticipant,
  type RoomState,
} from '@/features/rooms/client/types';
import { RoomClientContext } from '@/features/rooms/hooks/useRoom';
import { createStubTrack } from './fakeWebRtc';

export const createStubParticipant = (user: UserSummary): RoomParticipant => ({
  user,
  feedId: `feed-${user.id}`,
  videoTrack: createStubTrack(`video-${user.id}`),
  isConnected: true,
  isMicrophoneOn: true,
  isCameraOn: true,
  isMutedByHost: false,
});

/** Joins at once with `joinedState`, whose participants have stub video tracks. */
export function createFakeRoomClient(joinedState: Partial<RoomState> = {}) {
  const stateListeners = createListenerSet<RoomState>();
  const endListeners = createListenerSet<RoomEndReason>();
  const emitState = (changes: Partial<RoomState>) =>
    stateListeners.emit({
      ...INITIAL_ROOM_STATE,
      status: 'connected',
      role: 'publisher',
      quality: 'good',
      ...joinedState,
      ...changes,
    });
  const client = {
    join: jest.fn((_roomId: string) => emitState({})),
    leave: jest.fn(),
    setLocalInput: jest.fn(),
    onEnd: endListeners.add,
    onStateChange: stateListeners.add,
    onMicrophoneLevel: () => () => undefined,
  } satisfies RoomClient;
  const getClient = () => client;

  return {
    client,
    /** Hands the fake to the rooms inside `screen`. */
    provideTo: (screen: ReactElement) => (
      <RoomClientContext value={getClient}>{screen}</RoomClientContext>
    ),
    setState: (changes: Partial<RoomState>) => act(() => emitState(changes)),
    endRoom: (endReason: RoomEndReason) =>
      act(() => {
        emitState({ status: 'ended', endReason });
        endListeners.emit(endReason);
      }),
  };
}
