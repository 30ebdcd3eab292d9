import { MINUTE_MS } from '../../../lib/time.js';

export const ABSENCE_TIMEOUT_MS = 5 * MINUTE_MS;
export const MAX_PAUSE_MS = MINUTE_MS;

const SIDES = ['fan', 'star'] as const;
export type Side = (typeof SIDES)[number];
type LossCause = Side | 'server';

/** Times are epoch milliseconds. `to` is `Infinity` while the side is connected. */
export interface SideInterval {
  side: Side;
  from: number;
  to: number;
  isServerFault: boolean;
}

export interface TimelineInput {
  startAt: number;
  lengthMs: number;
  intervals: SideInterval[];
  hangUp?: { side: Side; at: number };
}

export interface Timeline {
  startedAt?: number;
  /** Without `startedAt`, this is the absence deadline. */
  endedAt?: number;
  remainingMs: number;
  connectedMs: number;
  pausedMs: number;
  isPaused: boolean;
  /** Time that the clock spent while media was down. Paused time is not lost. */
  lostMs: Record<LossCause, number>;
}

function clipAtHangUp({ intervals, hangUp }: TimelineInput): SideInterval[] {
  return intervals.flatMap((interval) => {
    if (interval.side !== hangUp?.side || interval.to <= hangUp.at) return [interval];
    return interval.from > hangUp.at ? [] : [{ ...interval, to: hangUp.at, isServerFault: false }];
  });
}

const isConnectedAt = (intervals: SideInterval[], side: Side, time: number) =>
  intervals.some((item) => item.side === side && item.from <= time && time < item.to);

/** The interval whose end caused the outage at `time`: of two absent sides, the first to drop. */
function findOutageCause(intervals: SideInterval[], time: number): SideInterval | undefined {
  const lastIntervals = SIDES.filter((side) => !isConnectedAt(intervals, side, time)).flatMap(
    (side) => intervals.findLast((item) => item.side === side && item.to <= time) ?? [],
  );
  return lastIntervals.sort((first, second) => first.to - second.to)[0];
}

function findStart(intervals: SideInterval[], times: number[], startAt: number) {
  return times.find(
    (time) =>
      time >= startAt &&
      time < startAt + ABSENCE_TIMEOUT_MS &&
      SIDES.every((side) => isConnectedAt(intervals, side, time)),
  );
}

/** Advances over a period in which nobody connects or disconnects. */
function advanceTimeline(
  timeline: Timeline,
  { from, to }: { from: number; to: number },
  outage: SideInterval | undefined,
  hangUpSide: Side | undefined,
): void {
  // A side that hangs up during the other's outage is not to blame unless the other returns.
  const canPause = outage !== undefined && outage.side !== hangUpSide;
  const pausedMs = canPause ? Math.min(to - from, MAX_PAUSE_MS - timeline.pausedMs) : 0;
  timeline.pausedMs += pausedMs;
  timeline.isPaused = canPause && timeline.pausedMs < MAX_PAUSE_MS;
  if (timeline.isPaused) return;

  const runningMs = hangUpSide ? 0 : Math.min(to - from - pausedMs, timeline.remainingMs);
  const spentMs = hangUpSide ? timeline.remainingMs : runningMs;
  timeline.remainingMs -= spentMs;
  if (outage) timeline.lostMs[outage.isServerFault ? 'server' : outage.side] += spentMs;
  else timeline.connectedMs += spentMs;
  if (timeline.remainingMs === 0) timeline.endedAt = from + pausedMs + runningMs;
}

/**
 * The state of the call clock at `until`; `intervals` are oldest first. With `Infinity`, it
 * projects the start and end that follow if nobody connects or disconnects again.
 */
export function computeTimeline(input: TimelineInput, until: number): Timeline {
  const { startAt, hangUp } = input;
  const intervals = clipAtHangUp(input);
  const times = [startAt, hangUp?.at ?? startAt, ...intervals.flatMap(({ from, to }) => [from, to])]
    .filter((time) => time <= until && Number.isFinite(time))
    .sort((first, second) => first - second);
  const timeline: Timeline = {
    startedAt: findStart(intervals, times, startAt),
    remainingMs: input.lengthMs,
    connectedMs: 0,
    pausedMs: 0,
    isPaused: false,
    lostMs: { fan: 0, star: 0, server: 0 },
  };
  if (timeline.startedAt === undefined) {
    const deadline = startAt + ABSENCE_TIMEOUT_MS;
    return { ...timeline, endedAt: until >= deadline ? deadline : undefined };
  }

  for (const [index, from] of times.entries()) {
    if (from < timeline.startedAt || timeline.endedAt !== undefined) continue;
    const period = { from, to: times[index + 1] ?? until };
    const hangUpSide = hangUp && from >= hangUp.at ? hangUp.side : undefined;
    advanceTimeline(timeline, period, findOutageCause(intervals, from), hangUpSide);
  }
  return timeline;
}

/** Whether the side was connected at any time between `startAt` and the absence deadline. */
export function wasSidePresent({ startAt, intervals }: TimelineInput, side: Side): boolean {
  return intervals.some(
    (item) => item.side === side && item.to > startAt && item.from < startAt + ABSENCE_TIMEOUT_MS,
  );
}

/** Free minutes make up for lost time first, so cutting one short never causes a refund. */
export function isLossRefundable({ lostMs }: Timeline, paidMs: number, freeMs: number): boolean {
  return lostMs.star + lostMs.server - freeMs > paidMs / 5;
}
