import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import type { TestServer } from './server.js';

interface ReceivedEvent {
  type: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- parsed JSON, like a supertest body
  [property: string]: any;
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** An unauthenticated socket that records every event, and is closed when the test ends. */
export async function openSocket(server: TestServer) {
  const socket = new WebSocket(`${server.url}/realtime`);
  const events: ReceivedEvent[] = [];
  const closeCode = once(socket, 'close').then(([code]): number => code);
  let requestCount = 0;
  socket.on('message', (data: Buffer) => events.push(...JSON.parse(data.toString())));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const sendFrame = (frame: object) => socket.send(JSON.stringify(frame));

  /** Resolves with the first event that matches, whether it has arrived or is still to come. */
  function waitForEvent(
    isMatch: string | ((event: ReceivedEvent) => boolean),
  ): Promise<ReceivedEvent> {
    const findEvent = () =>
      events.find(typeof isMatch === 'string' ? (event) => event.type === isMatch : isMatch);
    return vi.waitUntil(findEvent, { timeout: 10_000, interval: 10 });
  }

  return {
    socket,
    events,
    closeCode,
    sendFrame,
    waitForEvent,
    /** Resolves with the `joined` or `channel_denied` event. */
    joinChannel(channel: string) {
      const startIndex = events.length;
      sendFrame({ type: 'join', channel });
      return waitForEvent(
        (event) =>
          events.indexOf(event) >= startIndex &&
          event.channel === channel &&
          ['joined', 'channel_denied'].includes(event.type),
      );
    },
    /** Resolves with the `command_result` event, which has `result` or `error`. */
    sendCommand(name: string, payload: object) {
      const requestId = ++requestCount;
      sendFrame({ type: 'command', requestId, name, payload });
      return waitForEvent((event) => event.requestId === requestId);
    },
  };
}

export async function connectSocket(
  server: TestServer,
  user: { token: string },
): Promise<TestSocket> {
  const socket = await openSocket(server);
  socket.sendFrame({ type: 'auth', token: user.token });
  await socket.waitForEvent('ready');
  return socket;
}
