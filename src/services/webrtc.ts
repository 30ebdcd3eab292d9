import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type DeviceKind = 'camera' | 'microphone';
export type DeviceProblem = 'denied' | 'unavailable';
export type CameraFacing = 'user' | 'environment';

export interface MediaTrack {
  readonly id: string;
  enabled: boolean;
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface Transceiver {
  readonly mid: string | null;
  readonly receiver: { readonly track: MediaTrack | null };
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
}

/** The part of the W3C `RTCPeerConnection` that rooms use. Received audio plays by itself. */
export interface PeerConnection {
  readonly connectionState: string;
  addTransceiver(source: MediaTrack | string, init: { direction: 'sendonly' }): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  getStats(): Promise<{ forEach(callback: (entry: unknown) => void): void }>;
  close(): void;
}

export interface VideoViewProps {
  track: MediaTrack;
  isMirrored?: boolean;
  /** Android draws video in two layers, and a view above another needs the upper one. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface PeerConfiguration {
  iceServers: { urls: string[]; username: string; credential: string }[];
  bundlePolicy: 'max-bundle';
}

export interface WebRtcServices {
  createPeerConnection: (configuration: PeerConfiguration) => PeerConnection;
  /** Asks for the permission if it is undecided. The camera opens facing the user. */
  openDevice: (kind: DeviceKind) => Promise<MediaTrack | DeviceProblem>;
  /** Opens the app's system settings, and resolves when the user is back. */
  openSettings: () => Promise<void>;
  setCameraFacing: (track: MediaTrack, facing: CameraFacing) => Promise<void>;
  closeDevice: (track: MediaTrack) => void;
  /** Routes audio to a headset or else the speaker, and keeps the screen awake. */
  startCallSession: () => () => void;
  VideoView: ComponentType<VideoViewProps>;
}

export const CAMERA_CONSTRAINTS = { width: 960, height: 720, frameRate: 24 };
