import type { RtpPacket } from 'werift';
import type { MediaServer, TrackKind } from '../../src/adapters/media-server.js';
import { Feed } from './feed.js';
import { WeriftSubscriber } from './subscriber.js';

/** A `MediaServer` inside the API process, so that development needs no Janus. */
export function createWeriftMediaServer(): MediaServer {
  const feeds = new Map<string, Feed>();

  function findFeed(roomId: string, feedId: string): Feed | undefined {
    const feed = feeds.get(feedId);
    return feed?.options.roomId === roomId ? feed : undefined;
  }

  async function closeFeed(feed: Feed): Promise<void> {
    if (feeds.delete(feed.options.feedId)) await feed.close();
  }

  async function closeFeeds(isMatch: (feed: Feed) => boolean): Promise<void> {
    await Promise.all([...feeds.values()].filter(isMatch).map(closeFeed));
  }

  return {
    createIceServers: () => [],

    async createPublisher(options) {
      const feed = new Feed(options);
      feeds.set(options.feedId, feed);
      try {
        return {
          answerSdp: await feed.createAnswer(),
          setAudioMuted(isMuted) {
            feed.isAudioMuted = isMuted;
            return Promise.resolve();
          },
          close: () => closeFeed(feed),
        };
      } catch (error) {
        await closeFeed(feed);
        throw error;
      }
    },

    createSubscriber: (options) =>
      Promise.resolve(new WeriftSubscriber(options, (feedId) => findFeed(options.roomId, feedId))),

    copyVideo({ roomId, feedId }, onPacket) {
      const feed = findFeed(roomId, feedId);
      if (!feed) return Promise.reject(new Error(`Feed ${feedId} is not in room ${roomId}`));
      const copyPacket = (kind: TrackKind, packet: RtpPacket) => {
        if (kind === 'video') onPacket(packet.serialize());
      };
      feed.on('packet', copyPacket);
      feed.requestKeyframe();
      return Promise.resolve(() => Promise.resolve(void feed.off('packet', copyPacket)));
    },

    destroyRoom: (roomId) => closeFeeds((feed) => feed.options.roomId === roomId),
    close: () => closeFeeds(() => true),
  };
}
