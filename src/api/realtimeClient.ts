import { ApiError } from './ApiError';
import { getApiClientOptions } from './client';
import type { RealtimeEvent, SocketCommands } from './generated/api.schemas';

const MIN_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 8000;
const FAST_MAX_BACKOFF_MS = 500;
const FAST_CONNECT_TIMEOUT_MS = 2500;
const PING_INTERVAL_MS = 5000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** `ready` follows every connection, and `disconnected` every loss of one. */
export type ClientEvent = RealtimeEvent | { type: 'disconnected' };
type Listener = (event: ClientEvent) => void;

interface PendingCommand {
  resolve: (result: unknown) => void;
  reject: (error: ApiError) => void;
}

const createDisconnectedError = () =>
  new ApiError(0, { code: 'network_error', message: 'The realtime socket is not connected' });

/** The app's one WebSocket. It reconnects with backoff and rejoins its channels. */
export class RealtimeClient {
  isReady = false;
  private socket: WebSocket | undefined;
  private isStarted = false;
  private failureCount = 0;
  private requestCount = 0;
  private fastReconnectCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private pingTimer: ReturnType<typeof setInterval> | undefined;
  private readonly listeners = new Set<Listener>();
  private readonly channelCounts = new Map<string, number>();
  private readonly pendingCommands = new Map<number, PendingCommand>();

  start(): void {
    this.isStarted = true;
    this.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.closeSocket();
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the function that leaves; the channel stays joined while anyone still uses it. */
  joinChannel(channel: string): () => void {
    this.channelCounts.set(channel, (this.channelCounts.get(channel) ?? 0) + 1);
    this.sendFrame({ type: 'join', channel });
    return () => {
      const remainingCount = (this.channelCounts.get(channel) ?? 1) - 1;
      if (remainingCount > 0) return void this.channelCounts.set(channel, remainingCount);
      this.channelCounts.delete(channel);
      this.sendFrame({ type: 'leave', channel });
    };
  }

  /** Replaces a socket that may be open on a network that is gone. */
  reconnect(): void {
    this.closeSocket();
    if (this.isStarted) this.connect();
  }

  /** Shortens the backoff and the connection timeout until the returned function is called. */
  holdFastReconnect(): () => void {
    this.fastReconnectCount += 1;
    return () => void (this.fastReconnectCount -= 1);
  }

  sendCommand<Name extends keyof SocketCommands>(
    name: Name,
    payload: SocketCommands[Name]['payload'],
  ): Promise<SocketCommands[Name]['result']>;
  sendCommand(name: string, payload: unknown): Promise<unknown> {
    if (!this.isReady) return Promise.reject(createDisconnectedError());
    const requestId = ++this.requestCount;
    this.sendFrame({ type: 'command', requestId, name, payload });
    return new Promise((resolve, reject) =>
      this.pendingCommands.set(requestId, { resolve, reject }),
    );
  }

  private sendFrame(frame: object): void {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
  }

  private connect(): void {
    if (this.socket) return;
    clearTimeout(this.reconnectTimer);
    const { baseUrl, getToken, onUnauthorized } = getApiClientOptions();
    const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/realtime`);
    this.socket = socket;

    // A socket on a lost network can stay open for minutes, so silence counts as a failure.
    let silentIntervalCount = 0;
    this.pingTimer = setInterval(() => {
      if (++silentIntervalCount > 2) this.closeSocket();
      else this.sendFrame({ type: 'ping' });
    }, PING_INTERVAL_MS);

    // TCP doubles the wait between its own attempts, so a new socket connects sooner after an outage.
    if (this.fastReconnectCount > 0) {
      this.reconnectTimer = setTimeout(() => this.reconnect(), FAST_CONNECT_TIMEOUT_MS);
    }

    socket.onopen = () => {
      clearTimeout(this.reconnectTimer);
      socket.send(JSON.stringify({ type: 'auth', token: getToken() }));
    };
    socket.onmessage = ({ data }) => {
      silentIntervalCount = 0;
      // eslint-disable-next-line @typescript-eslint/no-unsafe-assignment -- the server validates each event against its schema
      const events: RealtimeEvent[] = JSON.parse(String(data));
      events.forEach((event) => this.handleEvent(event));
    };
    socket.onclose = ({ code }) => {
      this.closeSocket();
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
    };
  }

  private handleEvent(event: ClientEvent): void {
    if (event.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
      this.channelCounts.forEach((_count, channel) => this.sendFrame({ type: 'join', channel }));
    }
    if (event.type === 'command_result') {
      const command = this.pendingCommands.get(event.requestId);
      this.pendingCommands.delete(event.requestId);
      if (event.error) command?.reject(new ApiError(event.error.status, event.error));
      else command?.resolve(event.result);
    }
    this.listeners.forEach((listener) => listener(event));
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.pingTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    this.pendingCommands.forEach((command) => command.reject(createDisconnectedError()));
    this.pendingCommands.clear();
    if (this.isReady) {
      this.isReady = false;
      this.handleEvent({ type: 'disconnected' });
    }
    if (!this.isStarted) return;
    // The jitter spreads the reconnections of all clients after a node restarts.
    const maxBackoffMs = this.fastReconnectCount > 0 ? FAST_MAX_BACKOFF_MS : MAX_BACKOFF_MS;
    const backoffMs = Math.min(maxBackoffMs, MIN_BACKOFF_MS * 2 ** this.failureCount++);
    this.reconnectTimer = setTimeout(() => this.connect(), backoffMs * (0.5 + Math.random() / 2));
  }
}

export const realtimeClient = new RealtimeClient();
