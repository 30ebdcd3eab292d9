import { ApiError } from '@/api/ApiError';
import type { ClientEvent } from '@/api/realtimeClient';
import { createFakeWebRtc, createStubTrack } from '../../../../test/fakeWebRtc';
import { createListenerSet } from '../client/listenerSet';
import { SignalledRoomClient } from '../client/SignalledRoomClient';

const DEVICES = { isMicrophoneOn: true, isCameraOn: true, isReady: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `getStats` answers for every peer connection. */
function createHarness(getStats: () => object[] = () => []) {
  const events = createListenerSet<ClientEvent>();
  const sendCommand = jest.fn().mockResolvedValue({ iceServers: [], sdp: 'answer' });
  const signalling = {
    isReady: true,
    subscribe: events.add,
    sendCommand,
    reconnect: jest.fn(),
    holdFastReconnect: () => () => undefined,
  };
  const fakeWebRtc = createFakeWebRtc();
  let idCount = 0;
  const client = new SignalledRoomClient({
    signalling,
    createId: () => `id-${++idCount}`,
    webRtc: {
      ...fakeWebRtc,
      createPeerConnection: (configuration) => ({
        ...fakeWebRtc.createPeerConnection(configuration),
        getStats: () => Promise.resolve(getStats()),
      }),
    },
  });
  const onEnd = jest.fn();
  client.onEnd(onEnd);
  client.setLocalInput({ ...DEVICES, microphoneTrack: createStubTrack('microphone') });

  const listPayloads = (name: string) =>
    sendCommand.mock.calls.filter(([sentName]) => sentName === name).map(([, payload]) => payload);
  const getSessionId = (): string => listPayloads('room_join').at(-1).sessionId;
  async function emitEvent(event: ClientEvent) {
    events.emit(event);
    await jest.advanceTimersByTimeAsync(0);
  }
  async function join(role: 'publisher' | 'viewer' = 'publisher') {
    client.join('room-1');
    await jest.advanceTimersByTimeAsync(0);
    await emitEvent({
      type: 'room_state',
      sessionId: getSessionId(),
      role,
      isConnected: true,
      isForwarding: true,
      isMutedByHost: false,
      connectedCount: 1,
      publishers: [],
    });
  }
  return { client, signalling, onEnd, listPayloads, getSessionId, emitEvent, join };
}

describe('SignalledRoomClient', () => {
  it.each([
    ['publisher', 1],
    ['viewer', 0],
  ] as const)('as a %s publishes %i times', async (role, expectedCount) => {
    const { join, listPayloads } = createHarness();
    await join(role);
    expect(listPayloads('room_publish')).toHaveLength(expectedCount);
  });

  it('rejoins as the same client when the socket is back', async () => {
    const { join, signalling, emitEvent, listPayloads } = createHarness();
    await join();
    signalling.isReady = false;
    await emitEvent({ type: 'disconnected' });
    signalling.isReady = true;
    await emitEvent({ type: 'ready' });

    expect(listPayloads('room_join')).toMatchObject([
      { clientId: 'id-1', isRejoin: false },
      { clientId: 'id-1', isRejoin: true },
    ]);
  });

  it('replaces the socket when media stalls', async () => {
    const { join, signalling } = createHarness(() => [
      { type: 'candidate-pair', bytesReceived: 9 },
    ]);
    await join();
    await jest.advanceTimersByTimeAsync(4000);
    expect(signalling.reconnect).toHaveBeenCalledTimes(1);
  });

  it('stays out after another device replaced it', async () => {
    const { join, emitEvent, getSessionId, onEnd, listPayloads } = createHarness();
    await join();
    await emitEvent({ type: 'room_closed', sessionId: getSessionId(), reason: 'replaced' });
    await emitEvent({ type: 'ready' });

    expect(onEnd.mock.calls).toEqual([['replaced']]);
    expect(listPayloads('room_join')).toHaveLength(1);
  });

  it('ends with the reason for which a join is refused', async () => {
    const { client, signalling, onEnd } = createHarness();
    const refusal = { code: 'room_closed', message: 'closed', details: { reason: 'removed' } };
    signalling.sendCommand.mockRejectedValueOnce(new ApiError(409, refusal));
    client.join('room-1');
    await jest.advanceTimersByTimeAsync(0);
    expect(onEnd).toHaveBeenCalledWith('removed');
  });

  it('pauses incoming video under heavy loss, and tries it again later', async () => {
    const counters = { bytesReceived: 0, packetsReceived: 0, packetsLost: 0 };
    let lossPerSample = 30;
    const { join, emitEvent, getSessionId, listPayloads } = createHarness(() => {
      counters.bytesReceived += 1000;
      counters.packetsReceived += 70;
      counters.packetsLost += lossPerSample;
      return ['candidate-pair', 'inbound-rtp'].map((type) => ({ type, ...counters }));
    });
    await join('viewer');
    await emitEvent({ type: 'room_offer', sessionId: getSessionId(), sdp: 'offer', tracks: [] });

    await jest.advanceTimersByTimeAsync(2000);
    lossPerSample = 0;
    await jest.advanceTimersByTimeAsync(15_000);

    expect(listPayloads('room_receive_video')).toMatchObject([
      { isEnabled: false },
      { isEnabled: true },
    ]);
  });
});
