import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { findSessionUser } from '../features/auth/sessions.js';
import { isUserActive, type SessionUser } from '../features/users/session-user.js';
import { listBlockedUserIds } from '../features/visibility/blocks.js';
import { assertAccess } from '../http/access.js';
import { toAppError } from '../http/error-handler.js';
import { requireFound } from '../http/errors.js';
import type { ChannelBroker, Subscriber } from './channel-broker.js';
import { CLOSE_CODES, type ClientFrame, type GatewayEvent } from './frames.js';
import { getUserChannel } from './publish.js';
import type { ChannelAuthorizer, SocketCommand, SocketConnection } from './types.js';

const MAX_CHANNEL_COUNT = 50;
const MAX_BUFFERED_BYTES = 1_000_000;
const NO_USER_IDS: ReadonlySet<string> = new Set();
const channelSchema = z.tuple([z.string(), z.uuid()]);

export interface GatewayDependencies {
  context: AppContext;
  broker: ChannelBroker;
  authorizers: Map<string, ChannelAuthorizer>;
  commands: Map<string, SocketCommand>;
}

/** The subscriptions and commands of one authenticated socket. */
export class ClientConnection implements SocketConnection, Subscriber {
  readonly id = randomUUID();
  private readonly channels = new Map<string, { ignoresBlocks: boolean }>();
  private blockedUserIds = NO_USER_IDS;

  constructor(
    private readonly gateway: GatewayDependencies,
    private readonly socket: WebSocket,
    private readonly token: string,
    public user: SessionUser,
  ) {
    const userChannel = getUserChannel(user.id);
    gateway.broker.addSubscriber(userChannel, this);
    this.onClose(() =>
      [userChannel, ...this.channels.keys()].forEach((channel) => this.leaveChannel(channel)),
    );
  }

  onClose(listener: () => void): void {
    if (this.socket.readyState === this.socket.CLOSED) listener();
    else this.socket.once('close', listener);
  }

  getBlockedUserIds(channel: string): ReadonlySet<string> {
    return this.blockedUserIds.size > 0 && this.channels.get(channel)?.ignoresBlocks
      ? NO_USER_IDS
      : this.blockedUserIds;
  }

  sendFrame(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(frame, { binary: false });
  }

  sendEvent(event: GatewayEvent | { type: string }): void {
    this.sendFrame(Buffer.from(JSON.stringify([event])));
  }

  async loadBlocks(): Promise<void> {
    if (this.user.role === 'staff') return;
    this.blockedUserIds = new Set(await listBlockedUserIds(this.gateway.context, this.user.id));
  }

  async handleFrame(frame: Exclude<ClientFrame, { type: 'auth' }>): Promise<void> {
    switch (frame.type) {
      case 'ping':
        return this.sendEvent({ type: 'pong' });
      case 'join':
        return this.joinChannel(frame.channel);
      case 'leave':
        if (this.channels.has(frame.channel)) this.leaveChannel(frame.channel);
        return;
      case 'command':
        return this.runCommand(frame);
    }
  }

  async reauthorize(): Promise<void> {
    const user = await findSessionUser(this.gateway.context, this.token);
    if (!user) return this.socket.close(CLOSE_CODES.unauthorized);
    this.user = user;
    await this.loadBlocks();
    for (const channel of this.channels.keys()) await this.authorizeChannel(channel);
  }

  private async joinChannel(channel: string): Promise<void> {
    if (this.channels.size >= MAX_CHANNEL_COUNT && !this.channels.has(channel)) {
      return this.sendEvent({ type: 'channel_denied', channel, code: 'channel_limit' });
    }
    if (await this.authorizeChannel(channel)) this.sendEvent({ type: 'joined', channel });
  }

  /** Adds or removes the subscription, according to the user's present access. */
  private async authorizeChannel(channel: string): Promise<boolean> {
    if (channel === getUserChannel(this.user.id)) return true;
    const [prefix = '', id = ''] = channelSchema.safeParse(channel.split(':')).data ?? [];
    const authorize = this.gateway.authorizers.get(prefix);
    const grant =
      isUserActive(this.user) && (await authorize?.(this.gateway.context, this.user, id));
    if (!grant || this.socket.readyState !== this.socket.OPEN) {
      this.leaveChannel(channel);
      this.sendEvent({ type: 'channel_denied', channel, code: 'forbidden' });
      return false;
    }
    this.channels.set(channel, { ignoresBlocks: grant !== true });
    this.gateway.broker.addSubscriber(channel, this);
    return true;
  }

  private leaveChannel(channel: string): void {
    this.channels.delete(channel);
    this.gateway.broker.removeSubscriber(channel, this);
  }

  private async runCommand({
    requestId,
    name,
    payload,
  }: Extract<ClientFrame, { type: 'command' }>): Promise<void> {
    const { context, commands } = this.gateway;
    try {
      assertAccess(this.user, 'user');
      const result = await requireFound(commands.get(name), `Command ${name}`).runCommand(
        context,
        this,
        payload,
      );
      this.sendEvent({ type: 'command_result', requestId, result });
    } catch (error) {
      const { status, code, message, details } = toAppError(error, context.logger);
      this.sendEvent({
        type: 'command_result',
        requestId,
        result: null,
        error: { status, code, message, details },
      });
    }
  }
}
