import { getServerTime } from '@/lib/serverTime';

const NO_VALUE = '–';
const MINUTES_PER_HOUR = 60;
const MAX_HOUR_COUNT = 48;

export const formatPercent = (fraction: number | null) =>
  fraction === null ? NO_VALUE : `${Math.round(fraction * 100)}%`;

/** "18min", "5h", "3d": the symbols are the same in English and Spanish. */
export function formatShortDuration(durationMs: number | null): string {
  if (durationMs === null) return NO_VALUE;
  const minuteCount = Math.max(1, Math.round(durationMs / 60_000));
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount}min`;
  const hourCount = Math.round(minuteCount / MINUTES_PER_HOUR);
  return hourCount < MAX_HOUR_COUNT ? `${hourCount}h` : `${Math.round(hourCount / 24)}d`;
}

export const formatAge = (time: string | null) =>
  formatShortDuration(time === null ? null : getServerTime() - Date.parse(time));
