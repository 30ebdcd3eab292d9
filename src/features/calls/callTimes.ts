import dayjs from 'dayjs';
import type { CallBooking, OfferedCallSlot } from '@/api/generated/api.schemas';
import { getDeviceTimeZone, toCalendarDate } from '@/lib/timeZone';

const LOBBY_DURATION_MIN = 10;
const REFUND_NOTICE_HOURS = 24;

type Slot = Pick<CallBooking, 'startAt'>;

export interface SlotDay {
  date: string;
  slots: OfferedCallSlot[];
  availableCount: number;
}

export const getLobbyOpenTime = (slot: Slot) =>
  dayjs(slot.startAt).subtract(LOBBY_DURATION_MIN, 'minute').valueOf();

/** A fan who cancels until this time is refunded. */
export const getRefundDeadline = (slot: Slot) =>
  dayjs(slot.startAt).subtract(REFUND_NOTICE_HOURS, 'hour').valueOf();

export const isAvailable = (slot: OfferedCallSlot) => slot.availability === 'available';

/** "New York" for `America/New_York`. */
export const getZoneCity = () => getDeviceTimeZone().replace(/.*\//, '').replaceAll('_', ' ');

/** Groups slots, which are in time order, by the device's calendar date. */
export function groupSlotsByDay(slots: OfferedCallSlot[]): SlotDay[] {
  const days = new Map<string, OfferedCallSlot[]>();
  for (const slot of slots) {
    const date = toCalendarDate(slot.startAt);
    days.set(date, [...(days.get(date) ?? []), slot]);
  }
  return [...days].map(([date, daySlots]) => ({
    date,
    slots: daySlots,
    availableCount: daySlots.filter(isAvailable).length,
  }));
}
