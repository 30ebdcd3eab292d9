import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import {
  CAMERA_CONSTRAINTS,
  type MediaTrack,
  type VideoViewProps,
  type WebRtcServices,
} from '@/services/webrtc';

function toBrowserTrack(track: MediaTrack): MediaStreamTrack {
  if (track instanceof MediaStreamTrack) return track;
  throw new TypeError(`Track ${track.id} is not a MediaStreamTrack`);
}

/** A phone plays received audio by itself, and a browser only through an element. */
class AudibleConnection extends RTCPeerConnection {
  private readonly players = new Map<MediaStreamTrack, HTMLAudioElement>();

  constructor(configuration: RTCConfiguration) {
    super(configuration);
    this.addEventListener('track', ({ track }) => {
      if (track.kind !== 'audio' || this.players.has(track)) return;
      const player = document.body.appendChild(new Audio());
      Object.assign(player, { autoplay: true, srcObject: new MediaStream([track]) });
      this.players.set(track, player);
    });
  }

  override close(): void {
    this.players.forEach((player) => player.remove());
    super.close();
  }
}

function VideoView({ track, isMirrored, style, testID }: VideoViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = new MediaStream([toBrowserTrack(track)]);
  }, [track]);
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <View style={style}>
      <video
        ref={video}
        data-testid={testID}
        autoPlay
        muted
        playsInline
        style={{ width: '100%', height: '100%', objectFit: 'cover', transform }}
      />
    </View>
  );
}

export const browserWebRtc: WebRtcServices = {
  VideoView,
  createPeerConnection: (configuration) => new AudibleConnection(configuration),

  async openDevice(kind) {
    try {
      const constraints = kind === 'camera' ? { video: CAMERA_CONSTRAINTS } : { audio: true };
      const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
      return track ?? 'unavailable';
    } catch (error) {
      return error instanceof Error && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },

  // A page cannot open the browser's site settings, so the app just asks again.
  openSettings: () => Promise.resolve(),
  setCameraFacing: (track, facingMode) =>
    toBrowserTrack(track).applyConstraints({ ...CAMERA_CONSTRAINTS, facingMode }),
  closeDevice: (track) => toBrowserTrack(track).stop(),
  startCallSession: () => () => undefined,
};
