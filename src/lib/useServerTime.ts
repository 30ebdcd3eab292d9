import { useEffect, useState } from 'react';
import { getServerTime } from './serverTime';

/** The server's time, updated every `intervalMs`. Use it in the smallest component possible. */
export function useServerTime(intervalMs = 1000): number {
  const [time, setTime] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}

/** `setTimeout` overflows above 2^31 ms, and the clock offset can change meanwhile. */
const MAX_TIMEOUT_MS = 30_000;

/** Whether `deadline` has passed by the server's time; re-renders at that instant. */
export function useHasPassed(deadline: string | number | null | undefined): boolean {
  const deadlineTime =
    deadline === null || deadline === undefined ? Infinity : new Date(deadline).getTime();
  const [checkCount, setCheckCount] = useState(0);
  const hasPassed = getServerTime() >= deadlineTime;
  useEffect(() => {
    if (hasPassed || deadlineTime === Infinity) return;
    const timer = setTimeout(
      () => setCheckCount(checkCount + 1),
      Math.min(deadlineTime - getServerTime(), MAX_TIMEOUT_MS),
    );
    return () => clearTimeout(timer);
  }, [deadlineTime, hasPassed, checkCount]);
  return hasPassed;
}
