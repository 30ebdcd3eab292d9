import type { MediaSubscriber, SubscriberOffer, SubscriberOptions } from '../media-server.js';
import { ignoreJanusErrors, VIDEOROOM_ERRORS, type JanusMessage } from './messages.js';
import type { JanusSession } from './session.js';

function listTracks({ plugindata }: JanusMessage): SubscriberOffer['tracks'] {
  return (plugindata?.data.streams ?? []).flatMap(({ mid, type, feed_id: feedId }) =>
    feedId && (type === 'audio' || type === 'video') ? [{ mid, feedId, kind: type }] : [],
  );
}

export async function createJanusSubscriber(
  session: JanusSession,
  { roomId, onOffer, onStateChange }: SubscriberOptions,
): Promise<MediaSubscriber> {
  let tracks: SubscriberOffer['tracks'] = [];
  let hasJoined = false;
  let isForwarding = false;
  let isVideoEnabled = true;

  const handle = await session.attachHandle({
    onMessage(message) {
      if (message.janus === 'webrtcup') onStateChange('up');
      if (message.janus === 'hangup') onStateChange('closed');
      if (message.jsep?.type !== 'offer') return;
      tracks = listTracks(message);
      onOffer({ sdp: message.jsep.sdp, tracks });
    },
    onSessionLost: () => onStateChange('failed'),
  });

  /** Either request can carry an answer. `start` without one also requests keyframes. */
  const sendForwardingState = (jsep?: JanusMessage['jsep']) =>
    handle.sendMessage({ request: isForwarding ? 'start' : 'pause' }, jsep);

  async function sendVideoState() {
    const streams = tracks
      .filter(({ kind }) => kind === 'video')
      .map(({ mid }) => ({ mid, send: isVideoEnabled }));
    if (streams.length > 0) await handle.sendMessage({ request: 'configure', streams });
  }

  return {
    async addFeed(feedId) {
      const request = hasJoined
        ? { request: 'subscribe' }
        : { request: 'join', ptype: 'subscriber', room: roomId };
      const result = await handle
        .sendMessage({ ...request, streams: [{ feed: feedId }] })
        .catch(ignoreJanusErrors(VIDEOROOM_ERRORS.noSuchFeed, VIDEOROOM_ERRORS.noSuchRoom));
      if (result) hasJoined = true;
    },
    async acceptAnswer(sdp) {
      await sendForwardingState({ type: 'answer', sdp });
      // Also requests the keyframe that a feed added to a running connection needs.
      await sendVideoState();
    },
    async setForwarding(value) {
      isForwarding = value;
      if (hasJoined) await sendForwardingState();
    },
    setVideoEnabled(value) {
      isVideoEnabled = value;
      return sendVideoState();
    },
    close: handle.detach,
  };
}
