const BATCH_INTERVAL_MS = 50;

export interface Subscriber {
  /** Users whose events this subscriber must not receive on `channel`. */
  getBlockedUserIds: (channel: string) => ReadonlySet<string>;
  sendFrame: (frame: Buffer) => void;
}

interface QueuedEvent {
  json: string;
  authorIds: string[];
}

const encodeFrame = (events: QueuedEvent[]) =>
  Buffer.from(`[${events.map((event) => event.json).join(',')}]`);

/**
 * Fans events out to the sockets of this node. An event after an idle period is written at once;
 * those that follow within `BATCH_INTERVAL_MS` share one frame, encoded once per channel.
 */
export class ChannelBroker {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  private queuedEvents = new Map<string, QueuedEvent[]>();
  private batchTimer: NodeJS.Timeout | undefined;

  addSubscriber(channel: string, subscriber: Subscriber): void {
    this.subscribers.set(channel, (this.subscribers.get(channel) ?? new Set()).add(subscriber));
  }

  removeSubscriber(channel: string, subscriber: Subscriber): void {
    const subscribers = this.subscribers.get(channel);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribers.delete(channel);
  }

  enqueueEvent(channel: string, event: QueuedEvent): void {
    if (!this.subscribers.has(channel)) return;
    const events = this.queuedEvents.get(channel) ?? [];
    events.push(event);
    this.queuedEvents.set(channel, events);
    this.batchTimer ??= setTimeout(() => this.flushEvents(), 0);
  }

  private flushEvents(): void {
    const batch = this.queuedEvents;
    this.queuedEvents = new Map();
    batch.forEach((events, channel) => this.sendEvents(channel, events));
    this.batchTimer =
      batch.size > 0 ? setTimeout(() => this.flushEvents(), BATCH_INTERVAL_MS).unref() : undefined;
  }

  private sendEvents(channel: string, events: QueuedEvent[]): void {
    const sharedFrame = encodeFrame(events);
    for (const subscriber of this.subscribers.get(channel) ?? []) {
      const blockedUserIds = subscriber.getBlockedUserIds(channel);
      if (blockedUserIds.size === 0) {
        subscriber.sendFrame(sharedFrame);
        continue;
      }
      const allowedEvents = events.filter(
        (event) => !event.authorIds.some((id) => blockedUserIds.has(id)),
      );
      if (allowedEvents.length > 0) subscriber.sendFrame(encodeFrame(allowedEvents));
    }
  }
}
