import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeTimeline,
  isLossRefundable,
  MAX_PAUSE_MS,
  type Side,
  type SideInterval,
  type TimelineInput,
} from './timeline.js';

const LENGTH_MS = 600_000;

/** `from` and `to` are seconds after `startAt`. */
const buildInterval = (side: Side, from: number, to = Infinity, isServerFault = false) => ({
  side,
  from: from * 1000,
  to: to * 1000,
  isServerFault,
});

const projectTimeline = (intervals: SideInterval[], hangUp?: TimelineInput['hangUp']) =>
  computeTimeline({ startAt: 0, lengthMs: LENGTH_MS, intervals, hangUp }, Infinity);

const STAR_THROUGHOUT = buildInterval('star', -60);
const FAN_THROUGHOUT = buildInterval('fan', -60);

describe('computeTimeline', () => {
  it('never starts before startAt', () => {
    const timeline = projectTimeline([STAR_THROUGHOUT, FAN_THROUGHOUT]);
    expect(timeline).toMatchObject({ startedAt: 0, endedAt: LENGTH_MS, connectedMs: LENGTH_MS });
  });

  it('runs for the full length after a late arrival', () => {
    const timeline = projectTimeline([FAN_THROUGHOUT, buildInterval('star', 299)]);
    expect(timeline).toMatchObject({ startedAt: 299_000, endedAt: 899_000 });
  });

  it('does not start for an arrival at the absence deadline', () => {
    const timeline = projectTimeline([FAN_THROUGHOUT, buildInterval('star', 300)]);
    expect(timeline).toMatchObject({ startedAt: undefined, endedAt: 300_000 });
  });

  it('pauses for 60 seconds in all, and then counts the loss against the absent side', () => {
    const timeline = projectTimeline([
      buildInterval('fan', 0, 100),
      buildInterval('star', 0, 200),
      buildInterval('fan', 140),
      buildInterval('star', 250),
    ]);
    expect(timeline).toMatchObject({
      endedAt: 660_000,
      connectedMs: 570_000,
      lostMs: { fan: 0, star: 30_000, server: 0 },
    });
  });

  it('counts an outage of both against the side that dropped first', () => {
    const timeline = projectTimeline([buildInterval('star', 0, 100), buildInterval('fan', 0, 130)]);
    expect(timeline.lostMs).toEqual({ fan: 0, star: 500_000, server: 0 });
  });

  it("counts the fan's outage against the server when the server caused it", () => {
    const timeline = projectTimeline([STAR_THROUGHOUT, buildInterval('fan', 0, 100, true)]);
    expect(timeline.lostMs).toEqual({ fan: 0, star: 0, server: 500_000 });
  });

  it('ends at a hang-up and counts the rest against that side', () => {
    const hangUp = { side: 'star', at: 100_000 } as const;
    const timeline = projectTimeline([STAR_THROUGHOUT, FAN_THROUGHOUT], hangUp);
    expect(timeline).toMatchObject({ endedAt: 100_000, lostMs: { star: 500_000 } });
  });

  it('blames the star when the fan hangs up during an outage that lasts', () => {
    const hangUp = { side: 'fan', at: 110_000 } as const;
    const timeline = projectTimeline([FAN_THROUGHOUT, buildInterval('star', 0, 100)], hangUp);
    expect(timeline).toMatchObject({ endedAt: 160_000, lostMs: { fan: 0, star: 500_000 } });
  });

  it('blames the fan who hangs up during a short outage of the star', () => {
    const intervals = [FAN_THROUGHOUT, buildInterval('star', 0, 100), buildInterval('star', 105)];
    const timeline = projectTimeline(intervals, { side: 'fan', at: 101_000 });
    expect(timeline).toMatchObject({ endedAt: 105_000, lostMs: { fan: 500_000, star: 0 } });
  });
});

describe('isLossRefundable', () => {
  it.each([
    [120, 0, false],
    [121, 0, true],
    [180, 60, false],
  ])('for %i lost and %i free seconds of 600 is %s', (lostSeconds, freeSeconds, expected) => {
    const hangUp = { side: 'star', at: LENGTH_MS - lostSeconds * 1000 } as const;
    const timeline = projectTimeline([STAR_THROUGHOUT, FAN_THROUGHOUT], hangUp);
    expect(isLossRefundable(timeline, LENGTH_MS, freeSeconds * 1000)).toBe(expected);
  });
});

describe('timeline properties', () => {
  const buildArbitrary = (side: Side) =>
    fc.uniqueArray(fc.integer({ min: 1, max: 700 }), { maxLength: 12 }).map((seconds) => {
      const times = [0, ...seconds.sort((first, second) => first - second)];
      return times.flatMap((time, index) =>
        index % 2 === 0 ? buildInterval(side, time, times[index + 1]) : [],
      );
    });

  it('accounts for every millisecond of the length exactly once', () => {
    const property = fc.property(buildArbitrary('fan'), buildArbitrary('star'), (fan, star) => {
      const { connectedMs, lostMs, pausedMs, endedAt } = projectTimeline([...fan, ...star]);
      expect(connectedMs + lostMs.fan + lostMs.star + lostMs.server).toBe(LENGTH_MS);
      expect(endedAt).toBe(LENGTH_MS + pausedMs);
      expect(pausedMs).toBeLessThanOrEqual(MAX_PAUSE_MS);
    });
    fc.assert(property, { seed: 3 });
  });

  it("never refunds for the fan's own outages", () => {
    const property = fc.property(buildArbitrary('fan'), (fan) => {
      expect(isLossRefundable(projectTimeline([STAR_THROUGHOUT, ...fan]), LENGTH_MS, 0)).toBe(
        false,
      );
    });
    fc.assert(property, { seed: 3 });
  });
});
