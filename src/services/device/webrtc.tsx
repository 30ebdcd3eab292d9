import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';
import {
  CAMERA_CONSTRAINTS,
  type MediaTrack,
  type VideoViewProps,
  type WebRtcServices,
} from '../webrtc';

const KEEP_AWAKE_TAG = 'room';

function toNativeTrack(track: MediaTrack): MediaStreamTrack {
  if (track instanceof MediaStreamTrack) return track;
  throw new TypeError(`Track ${track.id} is not from react-native-webrtc`);
}

/** A denial rejects with a `MediaStreamError`, which does not extend `Error`. */
const isDenial = (error: unknown) =>
  typeof error === 'object' && error !== null && 'name' in error && error.name === 'SecurityError';

/** Returns the function that unsubscribes. */
function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

function VideoView({ track, isMirrored, isOverlay, ...props }: VideoViewProps) {
  const [streamUrl, setStreamUrl] = useState<string>();
  useEffect(() => {
    const stream = new MediaStream([toNativeTrack(track)]);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the native stream lives as long as this effect
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);
  return (
    <RTCView
      streamURL={streamUrl}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      {...props}
    />
  );
}

export const deviceWebRtc: WebRtcServices = {
  VideoView,
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

  async openDevice(kind) {
    try {
      const stream = await mediaDevices.getUserMedia(
        kind === 'camera'
          ? { video: { ...CAMERA_CONSTRAINTS, facingMode: 'user' } }
          : { audio: true },
      );
      const [track] = stream.getTracks();
      stream.release(false);
      return track ?? 'denied';
    } catch (error) {
      return isDenial(error) ? 'denied' : 'unavailable';
    }
  },

  openSettings: () =>
    new Promise((resolve) => {
      const unsubscribe = subscribeToForeground(() => resolve(unsubscribe()));
      void Linking.openSettings();
    }),

  // The size and frame rate are repeated, because the new constraints replace all of the old.
  setCameraFacing: (track, facingMode) =>
    toNativeTrack(track).applyConstraints({ ...CAMERA_CONSTRAINTS, facingMode }),

  closeDevice(track) {
    const nativeTrack = toNativeTrack(track);
    nativeTrack.stop();
    nativeTrack.release();
  },

  startCallSession() {
    InCallManager.start({ media: 'video' });
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    // After a phone call, WebRTC resumes its audio session by itself only on iOS.
    const unsubscribe = subscribeToForeground(() => {
      if (Platform.OS === 'android') void InCallManager.requestAudioFocus();
    });
    return () => {
      unsubscribe();
      InCallManager.stop();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    };
  },
};
