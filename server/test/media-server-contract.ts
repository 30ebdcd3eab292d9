import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import type {
  MediaConnectionState,
  MediaServer,
  SubscriberOffer,
} from '../src/adapters/media-server.js';
import { captureFeedFrame } from '../src/features/rooms/still-frame.js';
import { answerSdpSchema, offerSdpSchema } from '../src/features/rooms/sdp.js';
import { createTestReceiver, createTestSender, WAIT_OPTIONS } from './webrtc.js';

export async function publishFeed(server: MediaServer, roomId: string, color?: string) {
  const feedId = randomUUID();
  const states: MediaConnectionState[] = [];
  const sender = await createTestSender(color);
  const publisher = await server.createPublisher({
    roomId,
    feedId,
    offerSdp: offerSdpSchema.parse(sender.offerSdp),
    onStateChange: (state) => states.push(state),
  });
  await sender.acceptAnswer(publisher.answerSdp);
  await vi.waitUntil(() => states.includes('up'), WAIT_OPTIONS);
  return { feedId, sender, publisher, states };
}

async function subscribeToFeed(server: MediaServer, roomId: string, feedId: string) {
  const receiver = createTestReceiver();
  const offers: SubscriberOffer[] = [];
  const states: MediaConnectionState[] = [];
  const answerOffer = async (offer: SubscriberOffer) => {
    await subscriber.acceptAnswer(answerSdpSchema.parse(await receiver.createAnswer(offer.sdp)));
    offers.push(offer);
  };
  const subscriber = await server.createSubscriber({
    roomId,
    onOffer: (offer) => void answerOffer(offer),
    onStateChange: (state) => states.push(state),
  });
  onTestFinished(() => subscriber.close());
  await subscriber.addFeed(feedId);
  await vi.waitUntil(() => states.includes('up'), WAIT_OPTIONS);
  const listFeedIds = () => [...new Set(offers.at(-1)?.tracks.map((track) => track.feedId))];
  return { receiver, subscriber, listFeedIds };
}

/** Declares the tests that every `MediaServer` passes. */
export function testMediaServerContract(createServer: () => MediaServer): void {
  async function createRoom() {
    const server = createServer();
    onTestFinished(() => server.close());
    const roomId = randomUUID();
    const feed = await publishFeed(server, roomId);
    const subscription = await subscribeToFeed(server, roomId, feed.feedId);
    const getArrivingKinds = () => subscription.receiver.getArrivingKinds(feed.sender);
    return { server, roomId, ...feed, ...subscription, getArrivingKinds };
  }

  async function createForwardingRoom() {
    const room = await createRoom();
    await room.subscriber.setForwarding(true);
    await expect.poll(room.getArrivingKinds).toEqual(['audio', 'video']);
    return room;
  }

  it('forwards nothing to a connected subscriber until forwarding is on', async () => {
    const { sender, receiver } = await createRoom();
    await sender.waitForSentPackets();
    expect(receiver.counts).toEqual({ audio: 0, video: 0 });
  });

  it('stops forwarding audio and video', async () => {
    const { subscriber, getArrivingKinds } = await createForwardingRoom();
    await subscriber.setForwarding(false);
    expect(await getArrivingKinds()).toEqual([]);
  });

  it('withholds the audio of a muted publisher', async () => {
    const { publisher, getArrivingKinds } = await createForwardingRoom();
    await publisher.setAudioMuted(true);
    expect(await getArrivingKinds()).toEqual(['video']);
  });

  it('keeps audio for a subscriber that disables video', async () => {
    const { subscriber, getArrivingKinds } = await createForwardingRoom();
    await subscriber.setVideoEnabled(false);
    expect(await getArrivingKinds()).toEqual(['audio']);
  });

  it('replaces an ended feed on the same connection', async () => {
    const room = await createForwardingRoom();
    await room.publisher.close();
    const nextFeed = await publishFeed(room.server, room.roomId);
    await room.subscriber.addFeed(nextFeed.feedId);

    await expect.poll(room.listFeedIds).toEqual([nextFeed.feedId]);
    expect(await room.receiver.getArrivingKinds(nextFeed.sender)).toEqual(['audio', 'video']);
  });

  it('forwards nothing from a feed that is added while forwarding is off', async () => {
    const room = await createRoom();
    const nextFeed = await publishFeed(room.server, room.roomId);
    await room.subscriber.addFeed(nextFeed.feedId);

    await expect.poll(room.listFeedIds).toHaveLength(2);
    await nextFeed.sender.waitForSentPackets();
    expect(room.receiver.counts).toEqual({ audio: 0, video: 0 });
  });

  it('ignores a feed of another room', async () => {
    const room = await createRoom();
    const otherFeed = await publishFeed(room.server, randomUUID());
    await room.subscriber.addFeed(otherFeed.feedId);
    await otherFeed.sender.waitForSentPackets();
    expect(room.listFeedIds()).toEqual([room.feedId]);
  });

  it('reports a publisher down while its packets stop, and up when they resume', async () => {
    const { sender, states } = await createRoom();
    sender.setSending(false);
    await expect.poll(() => states.at(-1)).toBe('down');
    sender.setSending(true);
    await expect.poll(() => states.at(-1)).toBe('up');
  });

  it('captures a still frame while nothing is forwarded', async () => {
    const { server, roomId } = await createRoom();
    const { feedId } = await publishFeed(server, roomId, '#0000ff');

    const frame = await captureFeedFrame(server, { roomId, feedId });

    const { dominant } = await sharp(frame).stats();
    expect(dominant).toEqual({ r: 8, g: 8, b: 248 });
  });

  it('stops the media of a destroyed room', async () => {
    const { server, roomId, getArrivingKinds } = await createForwardingRoom();
    await server.destroyRoom(roomId);
    await expect.poll(getArrivingKinds).toEqual([]);
  });
}
