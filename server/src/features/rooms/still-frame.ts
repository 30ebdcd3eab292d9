import { EventEmitter, once } from 'node:events';
import sharp from 'sharp';
import type { FeedKey, MediaServer } from '../../adapters/media-server.js';
import type { AppContext } from '../../context.js';
import { roomMembers } from '../../db/schema/rooms.js';
import { matchMember } from './service.js';
import { createKeyframeAssembler, wrapKeyframeAsWebp } from './vp8.js';

const ATTEMPT_COUNT = 3;
const ATTEMPT_TIMEOUT_MS = 1500;
const MAX_PIXEL_COUNT = 3840 * 2160;

async function receiveKeyframe(server: MediaServer, feed: FeedKey): Promise<Buffer | undefined> {
  const addPacket = createKeyframeAssembler();
  const emitter = new EventEmitter();
  const signal = AbortSignal.timeout(ATTEMPT_TIMEOUT_MS);
  let keyframe: Buffer | undefined;
  const completion = once(emitter, 'complete', { signal }).catch(() => undefined);
  const stopCopy = await server.copyVideo(feed, (packet) => {
    keyframe ??= addPacket(packet);
    if (keyframe) emitter.emit('complete');
  });
  await completion;
  await stopCopy();
  return keyframe;
}

/** Returns a JPEG of the feed's next keyframe, or `undefined` if it sends no video. */
export async function captureFeedFrame(
  server: MediaServer,
  feed: FeedKey,
): Promise<Buffer | undefined> {
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
    const keyframe = await receiveKeyframe(server, feed);
    if (!keyframe) continue;
    const image = sharp(wrapKeyframeAsWebp(keyframe), { limitInputPixels: MAX_PIXEL_COUNT });
    return image.jpeg({ quality: 95 }).toBuffer();
  }
  return undefined;
}

/** Also works outside the forwarding window. Returns `undefined` when no frame can be had. */
export async function captureMemberFrame(
  context: AppContext,
  roomId: string,
  userId: string,
): Promise<Buffer | undefined> {
  const [member] = await context.db
    .select()
    .from(roomMembers)
    .where(matchMember({ roomId, userId }));
  if (!member?.feedId) return undefined;
  try {
    return await captureFeedFrame(context.adapters.mediaServer, { roomId, feedId: member.feedId });
  } catch (error) {
    context.logger.warn({ err: error, roomId, userId }, 'Frame capture failed');
    return undefined;
  }
}
