import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { findJanusError, janusMessageSchema, type JanusMessage } from './messages.js';

const REQUEST_TIMEOUT_MS = 10_000;
/** Janus drops a session after 60 seconds without a request. */
const KEEPALIVE_INTERVAL_MS = 5000;

export interface JanusHandle {
  /** Sends a VideoRoom request and resolves with its result. */
  sendMessage: (body: object, jsep?: JanusMessage['jsep']) => Promise<JanusMessage>;
  detach: () => Promise<void>;
}

interface HandleListener {
  /** Receives every message from the handle, results included. */
  onMessage?: (message: JanusMessage) => void;
  onSessionLost?: () => void;
}

interface PendingRequest {
  /** A plugin message is acknowledged first and answered later. */
  skipsAck: boolean;
  settle: (result: JanusMessage | Error) => void;
}

/** One Janus API session on one WebSocket. Janus drops its handles when the socket closes. */
export class JanusSession {
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private readonly listeners = new Map<number | undefined, HandleListener>();
  private sessionId: number | undefined;

  private constructor(
    private readonly socket: WebSocket,
    private readonly apiSecret: string,
  ) {
    const keepaliveTimer = setInterval(() => {
      this.sendRequest({ janus: 'keepalive' }).catch(() => socket.terminate());
    }, KEEPALIVE_INTERVAL_MS);
    socket.on('message', (data: Buffer) => this.handleMessage(data));
    socket.on('error', () => socket.terminate());
    socket.once('close', () => {
      clearInterval(keepaliveTimer);
      this.pendingRequests.forEach(({ settle }) => settle(new Error('Janus socket closed')));
      this.listeners.forEach((listener) => listener.onSessionLost?.());
    });
  }

  static async connect(url: string, apiSecret: string): Promise<JanusSession> {
    const socket = new WebSocket(url, 'janus-protocol', { handshakeTimeout: REQUEST_TIMEOUT_MS });
    await once(socket, 'open');
    const session = new JanusSession(socket, apiSecret);
    try {
      session.sessionId = (await session.sendRequest({ janus: 'create' })).data?.id;
    } catch (error) {
      session.close();
      throw error;
    }
    return session;
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  async attachHandle(listener: HandleListener = {}): Promise<JanusHandle> {
    const { data } = await this.sendRequest({ janus: 'attach', plugin: 'janus.plugin.videoroom' });
    const handleId = data?.id;
    this.listeners.set(handleId, listener);
    return {
      sendMessage: (body, jsep) =>
        this.sendRequest({ janus: 'message', handle_id: handleId, body, jsep }),
      detach: async () => {
        this.listeners.delete(handleId);
        if (this.isOpen) await this.sendRequest({ janus: 'detach', handle_id: handleId });
      },
    };
  }

  close(): void {
    this.socket.terminate();
  }

  private sendRequest(request: { janus: string } & Record<string, unknown>): Promise<JanusMessage> {
    return new Promise((resolve, reject) => {
      const transaction = randomUUID();
      const settle = (result: JanusMessage | Error) => {
        clearTimeout(timer);
        this.pendingRequests.delete(transaction);
        if (result instanceof Error) reject(result);
        else resolve(result);
      };
      const timer = setTimeout(
        () => settle(new Error(`Janus ${request.janus} exceeded ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
      this.pendingRequests.set(transaction, { skipsAck: request.janus === 'message', settle });
      const envelope = { transaction, session_id: this.sessionId, apisecret: this.apiSecret };
      this.socket.send(JSON.stringify({ ...request, ...envelope }), (error) => {
        if (error) settle(error);
      });
    });
  }

  private handleMessage(data: Buffer): void {
    const message = janusMessageSchema.safeParse(JSON.parse(data.toString())).data;
    if (!message) return;
    if (message.janus === 'timeout') return this.close();
    if (message.sender) this.listeners.get(message.sender)?.onMessage?.(message);
    const request = this.pendingRequests.get(message.transaction ?? '');
    if (message.janus === 'ack' && request?.skipsAck) return;
    request?.settle(findJanusError(message) ?? message);
  }
}
