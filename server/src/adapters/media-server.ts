export type TrackKind = 'audio' | 'video';

/**
 * - `up`: a publisher's packets arrive, or a subscriber's transport is connected.
 * - `down`: a publisher's packets stopped; `up` can follow.
 * - `closed`: the client's side ended the connection. `failed`: the media server did.
 */
export type MediaConnectionState = 'up' | 'down' | 'closed' | 'failed';

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface FeedKey {
  roomId: string;
  feedId: string;
}

export interface MediaPublisher {
  answerSdp: string;
  /** Call it only after the first `up`. */
  setAudioMuted: (isMuted: boolean) => Promise<void>;
  close: () => Promise<void>;
}

export interface SubscriberOffer {
  sdp: string;
  /** The media sections that carry a feed. */
  tracks: { mid: string; feedId: string; kind: TrackKind }[];
}

/** Receives nothing until `setForwarding(true)`. A feed that ends is dropped with a new offer. */
export interface MediaSubscriber {
  /** Results in an offer, once the previous one is answered. Ignores a feed that has ended. */
  addFeed: (feedId: string) => Promise<void>;
  acceptAnswer: (sdp: string) => Promise<void>;
  setForwarding: (isForwarding: boolean) => Promise<void>;
  /** Audio continues while video is disabled. */
  setVideoEnabled: (isEnabled: boolean) => Promise<void>;
  close: () => Promise<void>;
}

export interface PublisherOptions extends FeedKey {
  offerSdp: string;
  onStateChange: (state: MediaConnectionState) => void;
}

export interface SubscriberOptions {
  roomId: string;
  onOffer: (offer: SubscriberOffer) => void;
  onStateChange: (state: MediaConnectionState) => void;
}

/** An ICE-lite selective forwarding unit for VP8 and Opus. It needs no candidates from clients. */
export interface MediaServer {
  createIceServers: (userId: string) => IceServer[];
  createPublisher: (options: PublisherOptions) => Promise<MediaPublisher>;
  createSubscriber: (options: SubscriberOptions) => Promise<MediaSubscriber>;
  /**
   * Requests a keyframe and passes the feed's video RTP packets to `onPacket`, on any node.
   * Returns the function that stops it.
   */
  copyVideo: (feed: FeedKey, onPacket: (packet: Buffer) => void) => Promise<() => Promise<void>>;
  destroyRoom: (roomId: string) => Promise<void>;
  close: () => Promise<void>;
}
