import type { MediaPublisher, PublisherOptions } from '../media-server.js';
import type { JanusMessage } from './messages.js';
import type { JanusSession } from './session.js';

function createStateListener(onStateChange: PublisherOptions['onStateChange']) {
  const receivingKinds = new Set<string | undefined>();
  return ({ janus, type, receiving }: JanusMessage) => {
    if (janus === 'hangup') onStateChange('closed');
    if (janus !== 'media') return;
    if (receiving) receivingKinds.add(type);
    else receivingKinds.delete(type);
    onStateChange(receivingKinds.size > 0 ? 'up' : 'down');
  };
}

export async function createJanusPublisher(
  session: JanusSession,
  { roomId, feedId, offerSdp, onStateChange }: PublisherOptions,
): Promise<MediaPublisher> {
  const handle = await session.attachHandle({
    onMessage: createStateListener(onStateChange),
    onSessionLost: () => onStateChange('failed'),
  });
  const feed = { room: roomId, id: feedId };
  try {
    await handle.sendMessage({ request: 'join', ptype: 'publisher', ...feed });
    const { jsep, plugindata } = await handle.sendMessage(
      { request: 'publish' },
      { type: 'offer', sdp: offerSdp },
    );
    if (!jsep) throw new Error(`Janus returned no answer for feed ${feedId}`);
    const mid = plugindata?.data.streams?.find(({ type }) => type === 'audio')?.mid;
    return {
      answerSdp: jsep.sdp,
      async setAudioMuted(mute) {
        await handle.sendMessage({ request: 'moderate', ...feed, mid, mute });
      },
      close: handle.detach,
    };
  } catch (error) {
    await handle.detach();
    throw error;
  }
}
