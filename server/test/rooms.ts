import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import type { TestServer } from './server.js';
import { connectSocket } from './socket.js';
import { createTestReceiver, createTestSender, WAIT_OPTIONS } from './webrtc.js';

export const buildJoinInput = (roomId: string, overrides: object = {}) => ({
  roomId,
  sessionId: randomUUID(),
  clientId: randomUUID(),
  isRejoin: false,
  isMicrophoneOn: true,
  isCameraOn: true,
  ...overrides,
});

/** Joins over the socket as the app does, and answers every offer. */
export async function joinRoom(
  server: TestServer,
  user: { token: string },
  roomId: string,
  overrides?: object,
) {
  const socket = await connectSocket(server, user);
  const receiver = createTestReceiver();
  const input = buildJoinInput(roomId, overrides);
  const { sessionId } = input;
  const getState = () => socket.events.findLast(({ type }) => type === 'room_state');

  async function answerOffer(offerSdp: string) {
    const sdp = await receiver.createAnswer(offerSdp);
    socket.sendFrame({
      type: 'command',
      requestId: 0,
      name: 'room_answer',
      payload: { sessionId, sdp },
    });
  }
  socket.socket.on('message', (data: Buffer) => {
    for (const event of JSON.parse(data.toString())) {
      // The connection can be closed by the end of the test while an offer is in flight.
      if (event.type === 'room_offer') answerOffer(event.sdp).catch(() => undefined);
    }
  });
  const { error } = await socket.sendCommand('room_join', input);

  return {
    ...input,
    socket,
    receiver,
    error,
    getState,
    async publish(color?: string) {
      const sender = await createTestSender(color);
      const reply = await socket.sendCommand('room_publish', { sessionId, sdp: sender.offerSdp });
      await sender.acceptAnswer(reply.result.sdp);
      await vi.waitUntil(() => getState()?.isConnected, WAIT_OPTIONS);
      return sender;
    },
  };
}

export async function joinAndPublish(...parameters: Parameters<typeof joinRoom>) {
  const member = await joinRoom(...parameters);
  return { ...member, sender: await member.publish() };
}
