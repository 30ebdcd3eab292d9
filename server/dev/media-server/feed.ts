import { EventEmitter } from 'node:events';
import type { RtpPacket } from 'werift';
import type { PublisherOptions, TrackKind } from '../../src/adapters/media-server.js';
import { createLitePeerConnection, getLocalSdp } from './peer-connection.js';

/** Like Janus, reports `down` after one to two intervals without a packet. */
const ACTIVITY_INTERVAL_MS = 1000;

/** One publisher's connection. */
export class Feed extends EventEmitter<{ packet: [TrackKind, RtpPacket]; end: [] }> {
  isAudioMuted = false;
  private readonly connection = createLitePeerConnection();
  private readonly activityTimer = setInterval(() => this.checkActivity(), ACTIVITY_INTERVAL_MS);
  private hasRecentPacket = false;
  private isUp = false;
  private videoSsrc: number | undefined;

  constructor(readonly options: PublisherOptions) {
    super();
    this.setMaxListeners(0);
    this.connection.onTrack.subscribe((track) => {
      const kind = track.kind === 'audio' ? 'audio' : 'video';
      track.onReceiveRtp.subscribe((packet) => this.receivePacket(kind, packet));
    });
  }

  async createAnswer(): Promise<string> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp: this.options.offerSdp });
    await this.connection.setLocalDescription(await this.connection.createAnswer());
    return getLocalSdp(this.connection);
  }

  requestKeyframe(): void {
    if (this.videoSsrc === undefined) return;
    const receiver = this.connection.getReceivers().find(({ kind }) => kind === 'video');
    void receiver?.sendRtcpPLI(this.videoSsrc);
  }

  async close(): Promise<void> {
    clearInterval(this.activityTimer);
    this.emit('end');
    this.removeAllListeners();
    await this.connection.close();
  }

  private receivePacket(kind: TrackKind, packet: RtpPacket): void {
    this.hasRecentPacket = true;
    if (kind === 'video') this.videoSsrc = packet.header.ssrc;
    this.setUp(true);
    if (kind === 'video' || !this.isAudioMuted) this.emit('packet', kind, packet);
  }

  private checkActivity(): void {
    this.setUp(this.hasRecentPacket);
    this.hasRecentPacket = false;
  }

  private setUp(isUp: boolean): void {
    if (this.isUp === isUp) return;
    this.isUp = isUp;
    this.options.onStateChange(isUp ? 'up' : 'down');
  }
}
