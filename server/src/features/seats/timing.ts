import { DateTime } from 'luxon';
import type { hostedEvents } from '../../db/schema/seats.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';

export type HostedEventRow = typeof hostedEvents.$inferSelect;
type EventTimes = Pick<HostedEventRow, 'startAt' | 'startedAt' | 'durationMin'>;

const LOBBY_MS = 10 * MINUTE_MS;
const MAX_START_DELAY_MS = 15 * MINUTE_MS;
const REQUIRED_PRESENCE_PERCENT = 80;

export const getRoomOpensAt = (event: EventTimes) => addMilliseconds(event.startAt, -LOBBY_MS);

export const getStartDeadline = (event: EventTimes) =>
  addMilliseconds(event.startAt, MAX_START_DELAY_MS);

/** An online event that starts late keeps its full length. */
export const getEndAt = (event: EventTimes) =>
  addMilliseconds(event.startedAt ?? event.startAt, event.durationMin * MINUTE_MS);

/** How long a host must be connected to be paid, and a learner to earn a certificate. */
export const getRequiredSeconds = (event: EventTimes) =>
  (event.durationMin * 60 * REQUIRED_PRESENCE_PERCENT) / 100;

export const formatLocalTime = (time: Date, zone: string) =>
  DateTime.fromJSDate(time, { zone }).toFormat("yyyy-MM-dd'T'HH:mm");

export const isEventFinished = ({ status }: Pick<HostedEventRow, 'status'>) =>
  status === 'ended' || status === 'cancelled';

export const isEventUpcoming = (event: HostedEventRow) =>
  event.status === 'scheduled' && event.startAt > new Date();
