import { z } from 'zod';
import type { PeerConnection } from '@/services/webrtc';
import type { ConnectionQuality } from './types';

export const SAMPLE_INTERVAL_MS = 500;
const CONNECT_TIMEOUT_MS = 10_000;
const LOSS_WINDOW_SAMPLE_COUNT = 6;
const MIN_WINDOW_PACKET_COUNT = 50;

const statsEntrySchema = z.object({
  type: z.string(),
  totalAudioEnergy: z.number().default(0),
  bytesReceived: z.number().default(0),
  responsesReceived: z.number().default(0),
  currentRoundTripTime: z.number().default(0),
  fractionLost: z.number().default(0),
  packetsLost: z.number().default(0),
  packetsReceived: z.number().default(0),
});
type StatsEntry = z.infer<typeof statsEntrySchema>;

export interface LinkSample {
  /** Grows while anything at all arrives from the media server. */
  activityCount: number;
  roundTripMs: number;
  sentLossRate: number;
  packetsLost: number;
  packetsReceived: number;
  /** The microphone's squared level, summed over time in seconds. */
  audioEnergy: number;
}

export async function readLinkSample(connection: PeerConnection): Promise<LinkSample> {
  const entries: StatsEntry[] = [];
  (await connection.getStats()).forEach((entry) => {
    const result = statsEntrySchema.safeParse(entry);
    if (result.success) entries.push(result.data);
  });
  const listValues = (type: string, key: Exclude<keyof StatsEntry, 'type'>) =>
    entries.filter((entry) => entry.type === type).map((entry) => entry[key]);
  const sumValues = (...parameters: Parameters<typeof listValues>) =>
    listValues(...parameters).reduce((sum, value) => sum + value, 0);
  return {
    activityCount:
      sumValues('candidate-pair', 'bytesReceived') +
      sumValues('candidate-pair', 'responsesReceived'),
    roundTripMs: Math.max(0, ...listValues('candidate-pair', 'currentRoundTripTime')) * 1000,
    sentLossRate: Math.max(0, ...listValues('remote-inbound-rtp', 'fractionLost')),
    packetsLost: sumValues('inbound-rtp', 'packetsLost'),
    packetsReceived: sumValues('inbound-rtp', 'packetsReceived'),
    audioEnergy: sumValues('media-source', 'totalAudioEnergy'),
  };
}

/**
 * Judges one peer connection by its counters, because ICE takes 16 seconds to report a failure.
 * It counts samples instead of time, so a suspended app does not look like a dead link.
 */
export class LinkMonitor {
  private samples: LinkSample[] = [];
  private idleSampleCount = 0;
  private hasConnected = false;

  constructor(private readonly stallTimeoutMs: number) {}

  addSample(sample: LinkSample): void {
    const isActive = sample.activityCount !== (this.samples.at(-1)?.activityCount ?? 0);
    this.hasConnected ||= isActive;
    this.idleSampleCount = isActive ? 0 : this.idleSampleCount + 1;
    this.samples = [...this.samples, sample].slice(-LOSS_WINDOW_SAMPLE_COUNT);
  }

  get isStalled(): boolean {
    const timeoutMs = this.hasConnected ? this.stallTimeoutMs : CONNECT_TIMEOUT_MS;
    return this.idleSampleCount * SAMPLE_INTERVAL_MS >= timeoutMs;
  }

  get receivedLossRate(): number {
    const [first, last] = [this.samples[0], this.samples.at(-1)];
    if (!first || !last) return 0;
    const lostCount = Math.max(0, last.packetsLost - first.packetsLost);
    const packetCount = lostCount + last.packetsReceived - first.packetsReceived;
    return packetCount < MIN_WINDOW_PACKET_COUNT ? 0 : lostCount / packetCount;
  }

  /** Over the whole last interval: the instantaneous `audioLevel` misses sounds between samples. */
  get microphoneLevel(): number {
    const energy =
      (this.samples.at(-1)?.audioEnergy ?? 0) - (this.samples.at(-2)?.audioEnergy ?? 0);
    return Math.min(1, Math.sqrt(Math.max(0, energy) / (SAMPLE_INTERVAL_MS / 1000)));
  }

  get latestSample(): LinkSample | undefined {
    return this.hasConnected ? this.samples.at(-1) : undefined;
  }
}

export function rateConnection(monitors: LinkMonitor[]): ConnectionQuality | undefined {
  const samples = monitors.flatMap(({ latestSample }) => latestSample ?? []);
  if (samples.length === 0) return undefined;
  const roundTripMs = Math.max(...samples.map((sample) => sample.roundTripMs));
  const lossRate = Math.max(
    ...samples.map((sample) => sample.sentLossRate),
    ...monitors.map((monitor) => monitor.receivedLossRate),
  );
  if (lossRate > 0.1 || roundTripMs > 600) return 'poor';
  return lossRate > 0.03 || roundTripMs > 300 ? 'fair' : 'good';
}
