import type { AppContext } from '../../context.js';
import { AppError, requireFound } from '../../http/errors.js';
import type { BusMessage } from '../../realtime/event-bus.js';
import type { SocketConnection } from '../../realtime/types.js';
import { publishRoomChange, ROOM_CHANGE_TOPIC } from './changes.js';
import { claimSession } from './join.js';
import { MediaSession } from './media-session.js';
import { acquireNodeLease, type NodeLease } from './node-lease.js';
import type { JoinInput } from './schemas.js';
import { loadSnapshot } from './snapshot.js';

/** The media sessions of the sockets on this API node. A socket is in at most one room. */
export class RoomNode {
  private readonly sessions = new Set<MediaSession>();
  private readonly sessionsByConnection = new WeakMap<SocketConnection, MediaSession>();
  /** Rooms being reloaded, and whether they changed again meanwhile. */
  private readonly reloadingRooms = new Map<string, { isStale: boolean }>();
  private readonly unsubscribe: () => void;
  private leasePromise: Promise<NodeLease> | undefined;
  private isStopped = false;

  constructor(private readonly context: AppContext) {
    this.unsubscribe = context.eventBus.subscribe((message) => this.handleMessage(message));
  }

  async joinRoom(connection: SocketConnection, input: JoinInput): Promise<void> {
    const { context } = this;
    const { roomId, sessionId, clientId } = input;
    const userId = connection.user.id;
    const { nodeId } = await this.getLease();
    const previousSession = this.sessionsByConnection.get(connection);
    await previousSession?.close('replaced');

    const session: MediaSession = new MediaSession({
      context,
      connection,
      clientId,
      key: { roomId, userId, sessionId },
      snapshot: await claimSession(context, { userId, nodeId }, input),
      onClose: () => this.sessions.delete(session),
    });
    this.sessions.add(session);
    this.sessionsByConnection.set(connection, session);
    connection.onClose(() => void this.sessionsByConnection.get(connection)?.close('interrupted'));
    if (this.isStopped) await this.interruptSessions();
    publishRoomChange(context, roomId);
  }

  /** Only the socket that joined can reach a session. */
  getSession(connection: SocketConnection, sessionId: string): MediaSession {
    const session = this.sessionsByConnection.get(connection);
    const isMatch = session?.options.key.sessionId === sessionId;
    return requireFound(isMatch ? session : undefined, `Room session ${sessionId}`);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe();
    await this.interruptSessions();
    const lease = await this.leasePromise?.catch(() => undefined);
    await lease?.release();
  }

  private getLease(): Promise<NodeLease> {
    if (this.isStopped) throw new AppError(503, 'rooms_unavailable', 'The node is stopping');
    const discardLease = () => {
      this.leasePromise = undefined;
      void this.interruptSessions();
    };
    this.leasePromise ??= acquireNodeLease(this.context, discardLease).catch((error: unknown) => {
      discardLease();
      throw error;
    });
    return this.leasePromise;
  }

  private async interruptSessions(sessions = [...this.sessions]): Promise<void> {
    await Promise.all(
      sessions.map((session) => session.close('interrupted', { isServerFault: true })),
    );
  }

  private handleMessage(message: BusMessage): void {
    // The gateway closes every socket next, which is not the members' fault.
    if (message.kind === 'resynchronize') return void this.interruptSessions();
    if (message.kind === 'event') return;
    const roomIds = new Set<string>();
    for (const { options } of this.sessions) {
      const isAffected =
        message.kind === 'reauthorize'
          ? message.userId === options.key.userId
          : message.topic === ROOM_CHANGE_TOPIC && message.payload === options.key.roomId;
      if (isAffected) roomIds.add(options.key.roomId);
    }
    roomIds.forEach((roomId) => void this.reloadRoom(roomId));
  }

  /** Changes that arrive during a reload share the next one. */
  private async reloadRoom(roomId: string): Promise<void> {
    const runningReload = this.reloadingRooms.get(roomId);
    if (runningReload) {
      runningReload.isStale = true;
      return;
    }
    const reload = { isStale: true };
    this.reloadingRooms.set(roomId, reload);
    while (reload.isStale) {
      reload.isStale = false;
      await this.applySnapshot(roomId);
    }
    this.reloadingRooms.delete(roomId);
  }

  private async applySnapshot(roomId: string): Promise<void> {
    // Listed before the query, so that no session receives a snapshot older than its own join.
    const sessions = [...this.sessions].filter(({ options }) => options.key.roomId === roomId);
    try {
      const userIds = sessions.map(({ options }) => options.key.userId);
      const snapshot = await loadSnapshot(this.context, roomId, userIds);
      sessions.forEach((session) => session.applySnapshot(snapshot));
    } catch (error) {
      this.context.logger.error({ err: error, roomId }, 'Room reload failed');
      await this.interruptSessions(sessions);
    }
  }
}

const roomNodes = new WeakMap<AppContext, RoomNode>();

/** Returns the function that stops the node. */
export function startRoomNode(context: AppContext): () => Promise<void> {
  const node = new RoomNode(context);
  roomNodes.set(context, node);
  return async () => {
    await node.stop();
    await context.adapters.mediaServer.close();
  };
}

export const getRoomNode = (context: AppContext) =>
  requireFound(roomNodes.get(context), 'RoomNode');
