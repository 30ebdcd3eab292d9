import type { Server } from 'node:http';
import pLimit from 'p-limit';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import type { AppContext } from '../context.js';
import type { Feature } from '../feature.js';
import { findSessionUser } from '../features/auth/sessions.js';
import { ChannelBroker } from './channel-broker.js';
import { ClientConnection, type GatewayDependencies } from './client-connection.js';
import { CLOSE_CODES, clientFrameSchema, type ClientFrame } from './frames.js';

const MAX_FRAME_BYTES = 128_000;
const MAX_PENDING_FRAME_COUNT = 200;
const AUTH_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 15_000;

function parseFrame(data: RawData): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(Buffer.isBuffer(data) ? data.toString() : ''));
  } catch {
    return undefined;
  }
}

/** Processes the socket's frames, and reauthorizations of its user, one at a time and in order. */
function acceptSocket(
  gateway: GatewayDependencies,
  socket: WebSocket,
  reauthorizers: Map<string, Set<() => void>>,
): void {
  const { context } = gateway;
  const queue = pLimit(1);
  const authTimer = setTimeout(() => socket.close(CLOSE_CODES.authTimeout), AUTH_TIMEOUT_MS);
  let connection: ClientConnection | undefined;

  function enqueueTask(task: () => Promise<void> | undefined) {
    if (queue.pendingCount >= MAX_PENDING_FRAME_COUNT) return socket.close(CLOSE_CODES.rateLimited);
    queue(task).catch((error) => {
      context.logger.error({ err: error }, 'Socket task failed');
      socket.close(CLOSE_CODES.internalError);
    });
  }

  async function authenticateSocket(token: string) {
    const user = await findSessionUser(context, token);
    if (!user) return socket.close(CLOSE_CODES.unauthorized);
    clearTimeout(authTimer);
    connection = new ClientConnection(gateway, socket, token, user);
    const reauthorize = () => enqueueTask(() => connection?.reauthorize());
    const userReauthorizers = reauthorizers.get(user.id) ?? new Set();
    reauthorizers.set(user.id, userReauthorizers.add(reauthorize));
    connection.onClose(() => {
      userReauthorizers.delete(reauthorize);
      if (userReauthorizers.size === 0) reauthorizers.delete(user.id);
    });
    await connection.loadBlocks();
    connection.sendEvent({ type: 'ready' });
  }

  async function handleFrame(frame: ClientFrame | undefined) {
    if (socket.readyState !== socket.OPEN) return;
    if (frame?.type === 'auth' && !connection) return authenticateSocket(frame.token);
    if (!frame || frame.type === 'auth') return socket.close(CLOSE_CODES.invalidFrame);
    if (!connection) return socket.close(CLOSE_CODES.unauthorized);
    return connection.handleFrame(frame);
  }

  // Each command handler and room membership of a connection adds a `close` listener.
  socket.setMaxListeners(0);
  socket.on('message', (data) => enqueueTask(() => handleFrame(parseFrame(data))));
  socket.on('error', (error) => context.logger.debug({ err: error }, 'Socket failed'));
  socket.once('close', () => clearTimeout(authTimer));
}

/** Terminates sockets that did not answer the previous ping. */
function startHeartbeat(server: WebSocketServer): NodeJS.Timeout {
  const unansweredSockets = new WeakSet<WebSocket>();
  server.on('connection', (socket) => socket.on('pong', () => unansweredSockets.delete(socket)));
  return setInterval(() => {
    for (const socket of server.clients) {
      if (unansweredSockets.has(socket)) socket.terminate();
      unansweredSockets.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_INTERVAL_MS);
}

/** Serves `/realtime` and returns the function that stops it. */
export function startGateway(
  context: AppContext,
  httpServer: Server,
  features: Feature[],
): () => void {
  const commands = features.flatMap((feature) => feature.socketCommands ?? []);
  const gateway: GatewayDependencies = {
    context,
    broker: new ChannelBroker(),
    authorizers: new Map(features.flatMap((feature) => Object.entries(feature.channels ?? {}))),
    commands: new Map(commands.map((command) => [command.name, command])),
  };
  const reauthorizers = new Map<string, Set<() => void>>();
  const server = new WebSocketServer({
    server: httpServer,
    path: '/realtime',
    maxPayload: MAX_FRAME_BYTES,
  });
  server.on('connection', (socket) => acceptSocket(gateway, socket, reauthorizers));
  const heartbeatTimer = startHeartbeat(server);

  const unsubscribe = context.eventBus.subscribe((message) => {
    if (message.kind === 'event') gateway.broker.enqueueEvent(message.channel, message);
    if (message.kind === 'reauthorize')
      reauthorizers.get(message.userId)?.forEach((reauthorize) => reauthorize());
    if (message.kind === 'resynchronize')
      server.clients.forEach((socket) => socket.close(CLOSE_CODES.restart));
  });

  return () => {
    unsubscribe();
    clearInterval(heartbeatTimer);
    server.clients.forEach((socket) => socket.terminate());
    server.close();
  };
}
