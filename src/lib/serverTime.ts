/** Network delay makes single samples noisy, so only a larger drift replaces the offset. */
const MIN_CORRECTION_MS = 500;
const MAX_ROUND_TRIP_MS = 2000;

let offsetMs = 0;

/** `serverTime` was read by the server between the device times `sentAt` and `receivedAt`. */
export function recordServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
  if (!Number.isFinite(serverTime) || receivedAt - sentAt > MAX_ROUND_TRIP_MS) return;
  const measuredOffsetMs = serverTime - (sentAt + receivedAt) / 2;
  const uncertaintyMs = Math.max(MIN_CORRECTION_MS, (receivedAt - sentAt) / 2);
  if (Math.abs(measuredOffsetMs - offsetMs) > uncertaintyMs) offsetMs = measuredOffsetMs;
}

/** The server's clock, in epoch milliseconds. Every deadline is compared with this. */
export const getServerTime = () => Date.now() + offsetMs;
