import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';
import {
  RTCPeerConnection,
  RtpHeader,
  RtpPacket,
  useOPUS,
  useVP8,
  type MediaStreamTrack,
} from 'werift';
import { getLocalSdp } from '../dev/media-server/peer-connection.js';

const TICK_MS = 20;
/** Several times what a packet needs to cross the media server on loopback. */
const SETTLE_TICK_COUNT = 25;
const WEBP_HEADER_BYTES = 20;
const VP8_FRAME_START = Buffer.of(0x10);
const OPUS_SILENCE = Buffer.of(0xf8, 0xff, 0xfe);

export const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

/** Selects Janus under `test:janus`, and otherwise the in-process stand-in. */
export function getMediaEnvironment(): Record<string, string> {
  const { JANUS_URL, JANUS_API_SECRET } = process.env;
  return JANUS_URL && JANUS_API_SECRET ? { JANUS_URL, JANUS_API_SECRET } : {};
}

export async function createKeyframe(color: string): Promise<Buffer> {
  const image = sharp({ create: { width: 120, height: 160, channels: 3, background: color } });
  return (await image.webp().toBuffer()).subarray(WEBP_HEADER_BYTES);
}

function createClientConnection(): RTCPeerConnection {
  const connection = new RTCPeerConnection({
    iceServers: [],
    iceUseIpv6: false,
    bundlePolicy: 'max-bundle',
    codecs: { audio: [useOPUS({ payloadType: 111 })], video: [useVP8({ payloadType: 96 })] },
  });
  onTestFinished(() => connection.close());
  return connection;
}

/** Call it before gathering: werift falls back to a public STUN server when it is given none. */
function disableStun(connection: RTCPeerConnection): void {
  for (const transport of connection.iceTransports) transport.connection.stunServer = undefined;
}

/** A WebRTC client that sends silence and frames of one color. */
export async function createTestSender(color = '#ff0000') {
  const connection = createClientConnection();
  const audio = connection.addTransceiver('audio', { direction: 'sendonly' }).sender;
  const video = connection.addTransceiver('video', { direction: 'sendonly' }).sender;
  const videoPayload = Buffer.concat([VP8_FRAME_START, await createKeyframe(color)]);
  const state = { tickCount: 0, isSending: true };
  const buildPacket = (clockRate: number, payload: Buffer) => {
    const timestamp = (state.tickCount * TICK_MS * clockRate) / 1000;
    const header = new RtpHeader({ sequenceNumber: state.tickCount, timestamp, marker: true });
    return new RtpPacket(header, payload);
  };
  const timer = setInterval(() => {
    if (!state.isSending) return;
    state.tickCount += 1;
    void audio.sendRtp(buildPacket(48_000, OPUS_SILENCE)).catch(() => undefined);
    void video.sendRtp(buildPacket(90_000, videoPayload)).catch(() => undefined);
  }, TICK_MS);
  onTestFinished(() => clearInterval(timer));
  disableStun(connection);
  await connection.setLocalDescription(await connection.createOffer());

  return {
    offerSdp: getLocalSdp(connection),
    acceptAnswer: (sdp: string) => connection.setRemoteDescription({ type: 'answer', sdp }),
    setSending: (isSending: boolean) => void (state.isSending = isSending),
    async waitForSentPackets() {
      const tickCount = state.tickCount + SETTLE_TICK_COUNT;
      await vi.waitUntil(() => state.tickCount >= tickCount, WAIT_OPTIONS);
    },
  };
}
export type TestSender = Awaited<ReturnType<typeof createTestSender>>;

/** A WebRTC client that counts the packets that it receives. */
export function createTestReceiver() {
  const connection = createClientConnection();
  const counts = { audio: 0, video: 0 };
  const countedTracks = new Set<MediaStreamTrack>();

  /** werift's `onTrack` omits the new track of a media section that the server reuses. */
  function countNewTracks() {
    for (const track of connection.getReceivers().flatMap(({ tracks }) => tracks)) {
      if (countedTracks.has(track)) continue;
      countedTracks.add(track);
      track.onReceiveRtp.subscribe(() => (counts[track.kind === 'audio' ? 'audio' : 'video'] += 1));
    }
  }

  return {
    counts,
    async createAnswer(sdp: string): Promise<string> {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      countNewTracks();
      disableStun(connection);
      await connection.setLocalDescription(await connection.createAnswer());
      // werift rejects an inactive section with port 0, where libwebrtc keeps it.
      return getLocalSdp(connection).replace(/^(m=\w+) 0 /gm, '$1 9 ');
    },
    waitForConnection: () =>
      vi.waitUntil(() => connection.connectionState === 'connected', WAIT_OPTIONS),
    /** Which kinds arrive while `sender` sends, once earlier packets have drained. */
    async getArrivingKinds(sender: TestSender): Promise<string[]> {
      await sender.waitForSentPackets();
      const before = { ...counts };
      await sender.waitForSentPackets();
      return (['audio', 'video'] as const).filter((kind) => counts[kind] > before[kind]);
    },
  };
}
