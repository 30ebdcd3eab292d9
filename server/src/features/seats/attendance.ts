import { SECOND_MS } from '../../lib/time.js';

export interface Interval {
  connectedAt: Date;
  /** Null while connected. */
  disconnectedAt: Date | null;
}

/** The length of the union of `intervals` between `from` and `to`, rounded down. */
export function measureConnectedSeconds(intervals: Interval[], from: Date, to: Date): number {
  const sortedIntervals = intervals.toSorted(
    (first, second) => first.connectedAt.getTime() - second.connectedAt.getTime(),
  );
  let countedUntilMs = from.getTime();
  let totalMs = 0;
  for (const { connectedAt, disconnectedAt } of sortedIntervals) {
    const startMs = Math.max(connectedAt.getTime(), countedUntilMs);
    const endMs = Math.min((disconnectedAt ?? to).getTime(), to.getTime());
    if (endMs <= startMs) continue;
    totalMs += endMs - startMs;
    countedUntilMs = endMs;
  }
  return Math.floor(totalMs / SECOND_MS);
}

/** The first moment between `from` and `to` at which one of `intervals`, oldest first, is open. */
export function findFirstConnection(intervals: Interval[], from: Date, to: Date): Date | undefined {
  const interval = intervals.find(({ disconnectedAt }) => !disconnectedAt || disconnectedAt > from);
  if (!interval) return undefined;
  const time = interval.connectedAt > from ? interval.connectedAt : from;
  return time <= to ? time : undefined;
}
