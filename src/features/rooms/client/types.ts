import type { RoomCloseReason, RoomPublisher, RoomStateEvent } from '@/api/generated/api.schemas';
import type { RealtimeClient } from '@/api/realtimeClient';
import type { MediaTrack } from '@/services/webrtc';

export type Signalling = Pick<
  RealtimeClient,
  'isReady' | 'subscribe' | 'sendCommand' | 'reconnect' | 'holdFastReconnect'
>;

export type RoomEndReason = Exclude<RoomCloseReason, 'interrupted'>;
export type ConnectionQuality = 'good' | 'fair' | 'poor';

export interface RoomParticipant extends RoomPublisher {
  /** Absent until it is negotiated, and while incoming video is suspended. */
  videoTrack?: MediaTrack;
}

export interface RoomState extends Pick<
  RoomStateEvent,
  'isForwarding' | 'isMutedByHost' | 'connectedCount'
> {
  status: 'connecting' | 'connected' | 'reconnecting' | 'ended';
  endReason?: RoomEndReason;
  /** Undefined until the first join succeeds. */
  role?: RoomStateEvent['role'];
  /** The other members who publish. */
  publishers: RoomParticipant[];
  quality?: ConnectionQuality;
  /** Incoming video is paused so that audio keeps the bandwidth. */
  isVideoSuspended: boolean;
}

export interface LocalInput {
  microphoneTrack?: MediaTrack;
  cameraTrack?: MediaTrack;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  /** A call does not start before both sides are ready. */
  isReady: boolean;
}

export interface RoomClient {
  /** Stays in the room until `leave` or its end, and rejoins after every interruption. */
  join: (roomId: string) => void;
  leave: () => void;
  /** Each of these returns the function that removes the listener. */
  onEnd: (listener: (reason: RoomEndReason) => void) => () => void;
  onStateChange: (listener: (state: RoomState) => void) => () => void;
  /** `level` is between 0 and 1. */
  onMicrophoneLevel: (listener: (level: number) => void) => () => void;
  /** The tracks are published while the role is `publisher`. */
  setLocalInput: (input: LocalInput) => void;
}

export const INITIAL_ROOM_STATE: RoomState = {
  status: 'connecting',
  isForwarding: false,
  isMutedByHost: false,
  connectedCount: 0,
  publishers: [],
  isVideoSuspended: false,
};
