import { RtpHeader, RtpPacket, type RTCRtpTransceiver } from 'werift';
import type {
  MediaSubscriber,
  SubscriberOptions,
  TrackKind,
} from '../../src/adapters/media-server.js';
import type { Feed } from './feed.js';
import { createLitePeerConnection, getLocalSdp } from './peer-connection.js';

const TRACK_KINDS = ['audio', 'video'] as const;

interface OutgoingTrack {
  feed: Feed;
  kind: TrackKind;
  transceiver: RTCRtpTransceiver;
  stop: () => void;
}

export class WeriftSubscriber implements MediaSubscriber {
  private readonly connection = createLitePeerConnection();
  private readonly tracks = new Set<OutgoingTrack>();
  private addedFeeds: Feed[] = [];
  private isOfferOpen = false;
  private isOfferDue = false;
  private isForwarding = false;
  private isVideoEnabled = true;
  private isClosed = false;

  constructor(
    private readonly options: SubscriberOptions,
    private readonly findFeed: (feedId: string) => Feed | undefined,
  ) {
    this.connection.connectionStateChange.subscribe((state) => {
      if (state !== 'connected') return;
      options.onStateChange('up');
      this.requestKeyframes();
    });
  }

  async addFeed(feedId: string): Promise<void> {
    const feed = this.findFeed(feedId);
    if (!feed) return;
    this.addedFeeds.push(feed);
    feed.once('end', () => void this.removeFeed(feed).catch(() => this.reportFailure()));
    await this.sendOffer();
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'answer', sdp });
    this.isOfferOpen = false;
    this.requestKeyframes();
    if (this.isOfferDue) await this.sendOffer();
  }

  setForwarding(isForwarding: boolean): Promise<void> {
    this.isForwarding = isForwarding;
    return Promise.resolve(this.requestKeyframes());
  }

  setVideoEnabled(isEnabled: boolean): Promise<void> {
    this.isVideoEnabled = isEnabled;
    return Promise.resolve(this.requestKeyframes());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.tracks.forEach((track) => track.stop());
    await this.connection.close();
  }

  private reportFailure(): void {
    if (!this.isClosed) this.options.onStateChange('failed');
  }

  private requestKeyframes(): void {
    if (!this.isForwarding || !this.isVideoEnabled) return;
    for (const { feed, kind } of this.tracks) if (kind === 'video') feed.requestKeyframe();
  }

  private async removeFeed(feed: Feed): Promise<void> {
    this.addedFeeds = this.addedFeeds.filter((addedFeed) => addedFeed !== feed);
    for (const track of this.tracks) if (track.feed === feed) this.tracks.delete(track);
    await this.sendOffer();
  }

  private addTrack(feed: Feed, kind: TrackKind): void {
    const transceiver = this.connection.addTransceiver(kind, { direction: 'sendonly' });
    // Withheld packets must leave no gap in the sequence numbers, or the client counts them as lost.
    let withheldCount = 0;
    const forwardPacket = (packetKind: TrackKind, { header, payload }: RtpPacket) => {
      if (packetKind !== kind) return;
      if (!this.isForwarding || (kind === 'video' && !this.isVideoEnabled)) {
        withheldCount += 1;
        return;
      }
      const sequenceNumber = (header.sequenceNumber - withheldCount) & 0xffff;
      const { timestamp, marker } = header;
      const packet = new RtpPacket(new RtpHeader({ sequenceNumber, timestamp, marker }), payload);
      transceiver.sender.sendRtp(packet).catch(() => this.reportFailure());
    };
    feed.on('packet', forwardPacket);
    transceiver.sender.onPictureLossIndication.subscribe(() => feed.requestKeyframe());
    this.tracks.add({ feed, kind, transceiver, stop: () => feed.off('packet', forwardPacket) });
  }

  private async sendOffer(): Promise<void> {
    this.isOfferDue = this.isOfferOpen;
    if (this.isOfferOpen || this.isClosed) return;
    this.isOfferOpen = true;
    for (const feed of this.addedFeeds.splice(0)) {
      TRACK_KINDS.forEach((kind) => this.addTrack(feed, kind));
    }
    await this.connection.setLocalDescription(await this.connection.createOffer());
    const tracks = [...this.tracks].map(({ feed, kind, transceiver }) => ({
      mid: transceiver.mid ?? '',
      feedId: feed.options.feedId,
      kind,
    }));
    this.options.onOffer({ sdp: getLocalSdp(this.connection), tracks });
  }
}
