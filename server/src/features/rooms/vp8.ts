const RTP_HEADER_BYTES = 12;
const SEQUENCE_MASK = 0xffff;

interface Vp8Packet {
  sequenceNumber: number;
  isKeyframeStart: boolean;
  isFrameEnd: boolean;
  data: Buffer;
}

/** RFC 3550, section 5.1. */
function getRtpPayload(packet: Buffer): Buffer {
  const flags = packet.readUInt8(0);
  let offset = RTP_HEADER_BYTES + (flags & 0x0f) * 4;
  if (flags & 0x10) offset += 4 + packet.readUInt16BE(offset + 2) * 4;
  const paddingBytes = flags & 0x20 ? packet.readUInt8(packet.length - 1) : 0;
  return packet.subarray(offset, packet.length - paddingBytes);
}

/** RFC 7741, section 4.2. */
function getDescriptorLength(payload: Buffer): number {
  if (!(payload.readUInt8(0) & 0x80)) return 1;
  const extensionFlags = payload.readUInt8(1);
  let length = 2;
  if (extensionFlags & 0x80) length += payload.readUInt8(length) & 0x80 ? 2 : 1;
  if (extensionFlags & 0x40) length += 1;
  if (extensionFlags & 0x30) length += 1;
  return length;
}

/** Returns `undefined` for a padding-only or truncated packet. */
function parsePacket(packet: Buffer): Vp8Packet | undefined {
  try {
    const payload = getRtpPayload(packet);
    const data = payload.subarray(getDescriptorLength(payload));
    const isFrameStart = (payload.readUInt8(0) & 0x17) === 0x10;
    return {
      sequenceNumber: packet.readUInt16BE(2),
      isKeyframeStart: isFrameStart && !(data.readUInt8(0) & 0x01),
      isFrameEnd: Boolean(packet.readUInt8(1) & 0x80),
      data,
    };
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/** Returns a function that takes RTP packets in any order and returns a keyframe once complete. */
export function createKeyframeAssembler(): (packet: Buffer) => Buffer | undefined {
  const packets = new Map<number, Vp8Packet>();
  let firstPacket: Vp8Packet | undefined;

  return (rtpPacket) => {
    const packet = parsePacket(rtpPacket);
    if (!packet) return undefined;
    packets.set(packet.sequenceNumber, packet);
    if (packet.isKeyframeStart) firstPacket = packet;

    const parts: Buffer[] = [];
    let part = firstPacket;
    while (part && parts.length < packets.size) {
      parts.push(part.data);
      if (part.isFrameEnd) return Buffer.concat(parts);
      part = packets.get((part.sequenceNumber + 1) & SEQUENCE_MASK);
    }
    return undefined;
  };
}

/** A lossy WebP file is one VP8 keyframe in a RIFF container (RFC 9649, section 2.5). */
export function wrapKeyframeAsWebp(keyframe: Buffer): Buffer {
  const padding = Buffer.alloc(keyframe.length % 2);
  const header = Buffer.from('RIFF....WEBPVP8 ....');
  header.writeUInt32LE(header.length - 8 + keyframe.length + padding.length, 4);
  header.writeUInt32LE(keyframe.length, 16);
  return Buffer.concat([header, keyframe, padding]);
}
