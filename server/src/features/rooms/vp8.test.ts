import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { RtpHeader, RtpPacket } from 'werift';
import { createKeyframe } from '../../../test/webrtc.js';
import { createKeyframeAssembler, wrapKeyframeAsWebp } from './vp8.js';

const keyframe = await createKeyframe('#00ff00');

/** Splits a frame into three packets with a header extension and a 15-bit picture id. */
function packetizeFrame(frame: Buffer, firstSequenceNumber: number): Buffer[] {
  const partLength = Math.ceil(frame.length / 3);
  return [0, 1, 2].map((index) => {
    const header = new RtpHeader({
      sequenceNumber: (firstSequenceNumber + index) & 0xffff,
      marker: index === 2,
      extensions: [{ id: 1, payload: Buffer.of(1, 2) }],
    });
    const descriptor = Buffer.of(index === 0 ? 0x90 : 0x80, 0x80, 0x81, 0x23);
    const data = frame.subarray(index * partLength, (index + 1) * partLength);
    return new RtpPacket(header, Buffer.concat([descriptor, data])).serialize();
  });
}

const assembleKeyframe = (packets: Buffer[]) => packets.map(createKeyframeAssembler()).at(-1);

describe('createKeyframeAssembler', () => {
  it('joins reordered packets across the sequence number wrap', () => {
    expect(assembleKeyframe(packetizeFrame(keyframe, 0xffff).reverse())).toEqual(keyframe);
  });

  it('returns nothing while a packet is missing', () => {
    expect(assembleKeyframe(packetizeFrame(keyframe, 1).toSpliced(1, 1))).toBeUndefined();
  });

  it('skips an interframe', () => {
    expect(assembleKeyframe(packetizeFrame(Buffer.alloc(30, 0x01), 1))).toBeUndefined();
  });

  it('skips a truncated packet', () => {
    expect(assembleKeyframe([Buffer.of(0x90), ...packetizeFrame(keyframe, 1)])).toEqual(keyframe);
  });
});

describe('wrapKeyframeAsWebp', () => {
  it('produces an image of the size of the frame', async () => {
    const metadata = await sharp(wrapKeyframeAsWebp(keyframe)).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 120, height: 160 });
  });
});
