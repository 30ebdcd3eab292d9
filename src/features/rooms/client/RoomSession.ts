import type { RoomOfferEvent } from '@/api/generated/api.schemas';
import type {
  MediaTrack,
  PeerConfiguration,
  PeerConnection,
  Transceiver,
  WebRtcServices,
} from '@/services/webrtc';
import { LinkMonitor, rateConnection, readLinkSample, SAMPLE_INTERVAL_MS } from './LinkMonitor';
import type { ConnectionQuality, LocalInput, Signalling } from './types';

/** A publisher receives reports every second; an idle subscriber only STUN, every 2.5 seconds. */
const PUBLISHER_STALL_MS = 3500;
const SUBSCRIBER_STALL_MS = 6000;
const VIDEO_SUSPENSION_LOSS_RATE = 0.15;
const VIDEO_SUSPENSION_SAMPLE_COUNT = 10_000 / SAMPLE_INTERVAL_MS;

interface Link {
  connection: PeerConnection;
  monitor: LinkMonitor;
}

interface PublisherLink extends Link {
  audio: Transceiver;
  video: Transceiver;
}

export interface SessionSample {
  quality: ConnectionQuality | undefined;
  isVideoSuspended: boolean;
  microphoneLevel: number;
}

interface SessionOptions {
  sessionId: string;
  signalling: Signalling;
  webRtc: WebRtcServices;
  onTracksChange: () => void;
  onSample: (sample: SessionSample) => void;
  /** Nothing arrives from the media server. */
  onStall: () => void;
  onFailure: (error: unknown) => void;
}

const toDeviceState = ({ isMicrophoneOn, isCameraOn, isReady }: LocalInput) => ({
  isMicrophoneOn,
  isCameraOn,
  isReady,
});

/**
 * One attempt to be in a room: a publisher connection, which the app offers, and a subscriber
 * connection, which the server offers. The server is ICE-lite, so no candidates are exchanged.
 */
export class RoomSession {
  hasJoined = false;
  /** By feed id. */
  videoTracks = new Map<string, MediaTrack>();
  /** react-native-webrtc has no operations queue of its own. */
  private queue = Promise.resolve();
  private iceServers: PeerConfiguration['iceServers'] = [];
  private publisher: PublisherLink | undefined;
  private subscriber: Link | undefined;
  private sentDevicesJson = '';
  private suspendedSampleCount = 0;
  private isClosed = false;
  private readonly sampleTimer = setInterval(
    () => void this.sampleLinks().catch((error: unknown) => this.reportFailure(error)),
    SAMPLE_INTERVAL_MS,
  );

  constructor(private readonly options: SessionOptions) {}

  get id(): string {
    return this.options.sessionId;
  }

  join(visit: { roomId: string; clientId: string; isRejoin: boolean }, input: LocalInput): void {
    const devices = toDeviceState(input);
    this.sentDevicesJson = JSON.stringify(devices);
    this.enqueueTask(async () => {
      const payload = { ...visit, ...devices, sessionId: this.id };
      this.iceServers = (
        await this.options.signalling.sendCommand('room_join', payload)
      ).iceServers;
      this.hasJoined = true;
    });
  }

  applyLocalInput(input: LocalInput, isPublisher: boolean): void {
    this.enqueueTask(async () => {
      await this.sendDeviceState(input);
      if (!isPublisher) return this.closePublisher();
      if (this.publisher) {
        await this.publisher.audio.sender.replaceTrack(input.microphoneTrack ?? null);
        await this.publisher.video.sender.replaceTrack(input.cameraTrack ?? null);
      } else if (input.microphoneTrack || input.cameraTrack) {
        await this.publish(input);
      }
    });
  }

  answerOffer({ sdp: offerSdp, tracks }: RoomOfferEvent): void {
    this.enqueueTask(async () => {
      const { connection } = (this.subscriber ??= this.createLink(SUBSCRIBER_STALL_MS));
      await connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
      const { sdp = '' } = await connection.createAnswer();
      await connection.setLocalDescription({ type: 'answer', sdp });
      const transceivers = connection.getTransceivers();
      this.videoTracks = new Map(
        tracks.flatMap(({ mid, feedId, kind }) => {
          const track = transceivers.find((item) => item.mid === mid)?.receiver.track;
          return kind === 'video' && track ? [[feedId, track] as const] : [];
        }),
      );
      this.options.onTracksChange();
      await this.options.signalling.sendCommand('room_answer', { sessionId: this.id, sdp });
    });
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.sampleTimer);
    this.closePublisher();
    this.subscriber?.connection.close();
  }

  private reportFailure(error: unknown): void {
    if (!this.isClosed) this.options.onFailure(error);
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.queue = this.queue
      .then(() => (this.isClosed ? undefined : task()))
      .catch((error: unknown) => this.reportFailure(error));
  }

  private createLink(stallTimeoutMs: number): Link {
    if (this.isClosed) throw new Error(`Room session ${this.id} is closed`);
    const configuration = { iceServers: this.iceServers, bundlePolicy: 'max-bundle' } as const;
    return {
      connection: this.options.webRtc.createPeerConnection(configuration),
      monitor: new LinkMonitor(stallTimeoutMs),
    };
  }

  private async sendDeviceState(input: LocalInput): Promise<void> {
    const devices = toDeviceState(input);
    if (JSON.stringify(devices) === this.sentDevicesJson) return;
    this.sentDevicesJson = JSON.stringify(devices);
    const payload = { ...devices, sessionId: this.id };
    await this.options.signalling.sendCommand('room_set_devices', payload);
  }

  private async publish({ microphoneTrack, cameraTrack }: LocalInput): Promise<void> {
    const link = this.createLink(PUBLISHER_STALL_MS);
    const { connection } = link;
    this.publisher = {
      ...link,
      audio: connection.addTransceiver(microphoneTrack ?? 'audio', { direction: 'sendonly' }),
      video: connection.addTransceiver(cameraTrack ?? 'video', { direction: 'sendonly' }),
    };
    const { sdp = '' } = await connection.createOffer();
    const [answer] = await Promise.all([
      this.options.signalling.sendCommand('room_publish', { sessionId: this.id, sdp }),
      connection.setLocalDescription({ type: 'offer', sdp }),
    ]);
    await connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  }

  private closePublisher(): void {
    this.publisher?.connection.close();
    this.publisher = undefined;
  }

  /** The media server cannot adapt to a weak downlink, so video pauses and is then tried again. */
  private updateVideoSuspension(): void {
    const wasSuspended = this.suspendedSampleCount > 0;
    const lossRate = this.subscriber?.monitor.receivedLossRate ?? 0;
    if (wasSuspended) this.suspendedSampleCount -= 1;
    else if (lossRate > VIDEO_SUSPENSION_LOSS_RATE) {
      this.suspendedSampleCount = VIDEO_SUSPENSION_SAMPLE_COUNT;
    }
    const isEnabled = this.suspendedSampleCount === 0;
    if (isEnabled !== wasSuspended) return;
    this.enqueueTask(async () => {
      const payload = { sessionId: this.id, isEnabled };
      await this.options.signalling.sendCommand('room_receive_video', payload);
    });
  }

  private async sampleLinks(): Promise<void> {
    const links = [this.publisher, this.subscriber].flatMap((link) => link ?? []);
    for (const { connection, monitor } of links)
      monitor.addSample(await readLinkSample(connection));
    if (this.isClosed) return;
    if (
      links.some((link) => link.monitor.isStalled || link.connection.connectionState === 'failed')
    ) {
      return this.options.onStall();
    }
    this.updateVideoSuspension();
    this.options.onSample({
      quality: rateConnection(links.map(({ monitor }) => monitor)),
      isVideoSuspended: this.suspendedSampleCount > 0,
      microphoneLevel: this.publisher?.monitor.microphoneLevel ?? 0,
    });
  }
}
