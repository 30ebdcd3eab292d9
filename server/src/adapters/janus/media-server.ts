import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { Config } from '../../config.js';
import { AppError } from '../../http/errors.js';
import type { MediaServer } from '../media-server.js';
import { createTurnServers } from '../turn-credentials.js';
import { ignoreJanusErrors, VIDEOROOM_ERRORS } from './messages.js';
import { createJanusPublisher } from './publisher.js';
import { JanusSession, type JanusHandle } from './session.js';
import { createJanusSubscriber } from './subscriber.js';

const ROOM_SETTINGS = {
  is_private: true,
  // Above the largest room, because a rejoin briefly holds two feeds.
  publishers: 32,
  bitrate: 1_200_000,
  bitrate_cap: true,
  audiocodec: 'opus',
  videocodec: 'vp8',
  opus_fec: true,
  // Without the extension a phone rotates its frames before encoding, so stills are upright too.
  videoorient_ext: false,
};

interface Connection {
  session: JanusSession;
  /** For requests that concern no peer connection. */
  controlHandle: JanusHandle;
}

async function connectToJanus({ JANUS_URL, JANUS_API_SECRET }: Config): Promise<Connection> {
  if (!JANUS_URL || !JANUS_API_SECRET) {
    throw new AppError(503, 'rooms_unavailable', 'JANUS_URL or JANUS_API_SECRET is not set');
  }
  const session = await JanusSession.connect(JANUS_URL, JANUS_API_SECRET);
  return { session, controlHandle: await session.attachHandle() };
}

export function createJanusMediaServer(config: Config): MediaServer {
  let connectionPromise: Promise<Connection> | undefined;

  /** Connects on first use, and again after the socket was lost. */
  async function getConnection(): Promise<Connection> {
    const promise = (connectionPromise ??= connectToJanus(config));
    const connection = await promise.catch(() => undefined);
    if (connection?.session.isOpen) return connection;
    if (connectionPromise === promise) connectionPromise = undefined;
    return connection ? getConnection() : promise;
  }

  const sendControlMessage = async (body: object) =>
    (await getConnection()).controlHandle.sendMessage(body);

  return {
    createIceServers: (userId) => createTurnServers(config, userId),

    async createPublisher(options) {
      await sendControlMessage({ request: 'create', room: options.roomId, ...ROOM_SETTINGS }).catch(
        ignoreJanusErrors(VIDEOROOM_ERRORS.roomExists),
      );
      return createJanusPublisher((await getConnection()).session, options);
    },

    createSubscriber: async (options) =>
      createJanusSubscriber((await getConnection()).session, options),

    async copyVideo({ roomId, feedId }, onPacket) {
      const host = config.NODE_PRIVATE_ADDRESS;
      const feed = { room: roomId, publisher_id: feedId };
      const socket = createSocket('udp4').on('message', onPacket);
      try {
        await once(socket.bind(0, host), 'listening');
        const { plugindata } = await sendControlMessage({
          request: 'rtp_forward',
          ...feed,
          host,
          host_family: 'ipv4',
          video_port: socket.address().port,
        });
        const streamId = plugindata?.data.rtp_stream?.video_stream_id;
        return async () => {
          socket.close();
          await sendControlMessage({
            request: 'stop_rtp_forward',
            ...feed,
            stream_id: streamId,
          }).catch(ignoreJanusErrors(VIDEOROOM_ERRORS.noSuchFeed, VIDEOROOM_ERRORS.noSuchRoom));
        };
      } catch (error) {
        socket.close();
        throw error;
      }
    },

    async destroyRoom(roomId) {
      if (!config.JANUS_URL) return;
      await sendControlMessage({ request: 'destroy', room: roomId }).catch(
        ignoreJanusErrors(VIDEOROOM_ERRORS.noSuchRoom),
      );
    },

    async close() {
      const connection = await connectionPromise?.catch(() => undefined);
      connection?.session.close();
    },
  };
}
