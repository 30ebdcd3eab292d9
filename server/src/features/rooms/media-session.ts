import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type {
  MediaConnectionState,
  MediaPublisher,
  MediaSubscriber,
} from '../../adapters/media-server.js';
import type { AppContext } from '../../context.js';
import { AppError } from '../../http/errors.js';
import { HOUR_MS } from '../../lib/time.js';
import type { SocketConnection } from '../../realtime/types.js';
import { recordConnection, recordSessionEnd, updateSession, type SessionKey } from './presence.js';
import type { RoomCloseReason, RoomEvent } from './schemas.js';
import {
  buildStateEvent,
  findCloseReason,
  findNextTransition,
  isRoomForwarding,
  listOtherPublishers,
  type RoomSnapshot,
  type SnapshotMember,
} from './snapshot.js';

interface Upstream {
  feedId: string;
  publisher: MediaPublisher;
  isUp: boolean;
  isAudioMuted: boolean;
  isAnnounced: boolean;
}

interface Downstream {
  subscriber: MediaSubscriber;
  feedIds: Set<string>;
  isUp: boolean;
  isForwarding: boolean;
}

interface SessionOptions {
  context: AppContext;
  connection: SocketConnection;
  key: SessionKey;
  clientId: string;
  snapshot: RoomSnapshot;
  onClose: () => void;
}

/** One member's media-server handles. Its operations run one at a time. */
export class MediaSession {
  private readonly queue = pLimit(1);
  private snapshot: RoomSnapshot;
  private upstream: Upstream | undefined;
  private downstream: Downstream | undefined;
  private transitionTimer: NodeJS.Timeout | undefined;
  private sentStateJson = '';
  private isConnected = false;
  private closePromise: Promise<void> | undefined;

  constructor(readonly options: SessionOptions) {
    this.snapshot = options.snapshot;
  }

  /** `snapshot` is `undefined` when the room was deleted. */
  applySnapshot(snapshot: RoomSnapshot | undefined): void {
    if (!snapshot) return void this.close('ended');
    this.snapshot = snapshot;
    this.enqueueReconciliation();
  }

  /** Returns the answer's SDP. */
  publish(offerSdp: string): Promise<string> {
    return this.runOperation(async () => {
      const { context, key } = this.options;
      if (this.findMember()?.role !== 'publisher' || this.upstream) {
        throw new AppError(403, 'forbidden', `Session ${key.sessionId} cannot publish`);
      }
      const feedId = randomUUID();
      const publisher = await context.adapters.mediaServer.createPublisher({
        roomId: key.roomId,
        feedId,
        offerSdp,
        onStateChange: (state) => {
          if (this.upstream?.feedId === feedId) this.handleState(this.upstream, state);
        },
      });
      this.upstream = { feedId, publisher, isUp: false, isAudioMuted: false, isAnnounced: false };
      return publisher.answerSdp;
    });
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.runOperation(async () => this.downstream?.subscriber.acceptAnswer(sdp));
  }

  async setVideoEnabled(isEnabled: boolean): Promise<void> {
    await this.runOperation(async () => this.downstream?.subscriber.setVideoEnabled(isEnabled));
  }

  /** Never rejects. */
  close(reason: RoomCloseReason, { isServerFault = false } = {}): Promise<void> {
    if (this.closePromise) return this.closePromise;
    const { context, key, onClose } = this.options;
    const end = { time: new Date(), isServerFault };
    clearTimeout(this.transitionTimer);
    this.closePromise = this.queue(async () => {
      const results = await Promise.allSettled([
        this.downstream?.subscriber.close(),
        this.upstream?.publisher.close(),
        recordSessionEnd(context, key, end),
      ]);
      for (const result of results) {
        if (result.status === 'rejected') this.logError(result.reason);
      }
      this.sendEvent({ type: 'room_closed', sessionId: key.sessionId, reason });
      onClose();
    });
    return this.closePromise;
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.queue(() => {
      if (!this.closePromise) return operation();
      throw new AppError(404, 'not_found', `Session ${this.options.key.sessionId} is closed`);
    });
  }

  private findMember(): SnapshotMember | undefined {
    return this.snapshot.members.find(({ userId }) => userId === this.options.key.userId);
  }

  private sendEvent(event: RoomEvent): void {
    this.options.connection.sendEvent(event);
  }

  private logError(error: unknown): void {
    this.options.context.logger.error({ err: error, ...this.options.key }, 'Media session failed');
  }

  private handleState(stream: Upstream | Downstream, state: MediaConnectionState): void {
    if (state === 'closed' || state === 'failed') {
      return void this.close('interrupted', { isServerFault: state === 'failed' });
    }
    stream.isUp = state === 'up';
    this.enqueueReconciliation();
  }

  private enqueueReconciliation(): void {
    this.queue(() => this.reconcile()).catch((error) => {
      this.logError(error);
      void this.close('interrupted', { isServerFault: true });
    });
  }

  private async reconcile(): Promise<void> {
    if (this.closePromise) return;
    const { snapshot } = this;
    const { key, clientId } = this.options;
    const member = this.findMember();
    if (!member) return void this.close('removed');
    const closeReason = findCloseReason(snapshot.room, member, clientId);
    if (closeReason || member.sessionId !== key.sessionId) {
      return void this.close(closeReason ?? 'interrupted');
    }
    this.scheduleTransition(snapshot);
    await this.reconcileDownstream(snapshot);
    await this.reconcileUpstream(member);
    await this.reconcilePresence(snapshot, member);
    this.sendState(snapshot, member);
  }

  private scheduleTransition({ room }: RoomSnapshot): void {
    clearTimeout(this.transitionTimer);
    const time = findNextTransition(room);
    if (!time) return;
    const delayMs = Math.min(time.getTime() - Date.now(), HOUR_MS);
    this.transitionTimer = setTimeout(() => this.enqueueReconciliation(), delayMs);
  }

  private listFeedIds(snapshot: RoomSnapshot): string[] {
    const publishers = listOtherPublishers(snapshot, this.options.key.userId);
    return publishers.flatMap(({ feedId }) => feedId ?? []);
  }

  private async createDownstream(): Promise<Downstream> {
    const { context, key } = this.options;
    const subscriber = await context.adapters.mediaServer.createSubscriber({
      roomId: key.roomId,
      onOffer: (offer) =>
        this.sendEvent({ type: 'room_offer', sessionId: key.sessionId, ...offer }),
      onStateChange: (state) => this.downstream && this.handleState(this.downstream, state),
    });
    return { subscriber, feedIds: new Set(), isUp: false, isForwarding: false };
  }

  private async reconcileDownstream(snapshot: RoomSnapshot): Promise<void> {
    const feedIds = this.listFeedIds(snapshot);
    if (feedIds.length > 0) this.downstream ??= await this.createDownstream();
    const { downstream } = this;
    if (!downstream) return;
    const isForwarding = isRoomForwarding(snapshot.room);
    if (downstream.isForwarding !== isForwarding) {
      await downstream.subscriber.setForwarding(isForwarding);
      downstream.isForwarding = isForwarding;
    }
    for (const feedId of feedIds.filter((id) => !downstream.feedIds.has(id))) {
      downstream.feedIds.add(feedId);
      await downstream.subscriber.addFeed(feedId);
    }
  }

  /** A host's mute is applied before the feed is announced, so a rejoin cannot undo it. */
  private async reconcileUpstream(member: SnapshotMember): Promise<void> {
    const { context, key } = this.options;
    const { upstream } = this;
    if (upstream && member.role !== 'publisher') {
      this.upstream = undefined;
      await upstream.publisher.close();
      return updateSession(context, key, { feedId: null });
    }
    if (!upstream?.isUp) return;
    if (upstream.isAudioMuted !== member.isMutedByHost) {
      await upstream.publisher.setAudioMuted(member.isMutedByHost);
      upstream.isAudioMuted = member.isMutedByHost;
    }
    if (upstream.isAnnounced) return;
    upstream.isAnnounced = true;
    await updateSession(context, key, { feedId: upstream.feedId });
  }

  /** A call needs media from both sides. Elsewhere, receiving is enough until one publishes. */
  private isMediaUp(snapshot: RoomSnapshot, member: SnapshotMember): boolean {
    if (!member.isReady && !isRoomForwarding(snapshot.room)) return false;
    if (this.upstream?.isAnnounced) return this.upstream.isUp;
    if (snapshot.room.kind === 'call') return false;
    return this.downstream?.isUp || this.listFeedIds(snapshot).length === 0;
  }

  private async reconcilePresence(snapshot: RoomSnapshot, member: SnapshotMember): Promise<void> {
    const isConnected = this.isMediaUp(snapshot, member);
    if (this.isConnected === isConnected) return;
    this.isConnected = isConnected;
    await recordConnection(this.options.context, this.options.key, isConnected);
  }

  private sendState(snapshot: RoomSnapshot, member: SnapshotMember): void {
    const event = buildStateEvent(snapshot, member, this.options.key.sessionId);
    const json = JSON.stringify(event);
    if (json !== this.sentStateJson) this.sendEvent(event);
    this.sentStateJson = json;
  }
}
