import { View } from 'react-native';
import type { MediaTrack, PeerConnection, WebRtcServices } from '@/services/webrtc';

export const createStubTrack = (id: string): MediaTrack => ({ id, enabled: true });

/** Negotiates at once, and never receives anything. */
function createStubConnection(): PeerConnection {
  return {
    connectionState: 'connected',
    addTransceiver: () => ({
      mid: null,
      receiver: { track: null },
      sender: { replaceTrack: () => Promise.resolve() },
    }),
    getTransceivers: () => [],
    createOffer: () => Promise.resolve({ sdp: 'offer' }),
    createAnswer: () => Promise.resolve({ sdp: 'answer' }),
    setLocalDescription: () => Promise.resolve(),
    setRemoteDescription: () => Promise.resolve(),
    getStats: () => Promise.resolve([]),
    close: jest.fn(),
  };
}

export const createFakeWebRtc = (): WebRtcServices => ({
  createPeerConnection: jest.fn(createStubConnection),
  openDevice: jest.fn((kind) => Promise.resolve(createStubTrack(kind))),
  openSettings: jest.fn(() => Promise.resolve()),
  setCameraFacing: jest.fn(() => Promise.resolve()),
  closeDevice: jest.fn(),
  startCallSession: jest.fn(() => () => undefined),
  VideoView: ({ testID }) => <View testID={testID} />,
});
