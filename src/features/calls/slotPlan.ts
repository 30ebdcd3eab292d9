import dayjs from 'dayjs';
import type { CallBatchInput, PriceTier } from '@/api/generated/api.schemas';
import { getDeviceTimeZone, toCalendarDate } from '@/lib/timeZone';

export const MAX_DAYS_AHEAD = 89;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The values of the slot editor. */
export interface SlotPlan {
  startAt: Date;
  isRepeating: boolean;
  lastDay: Date;
  weekdays: number[];
  slotsPerDay: number;
  lengthMin: number;
  gapMin: number;
  priceCents: PriceTier;
}

export function createDefaultPlan(): SlotPlan {
  const start = dayjs().add(1, 'day').hour(19).startOf('hour');
  return {
    startAt: start.toDate(),
    isRepeating: false,
    lastDay: start.add(6, 'day').toDate(),
    weekdays: ISO_WEEKDAYS,
    slotsPerDay: 1,
    lengthMin: 10,
    gapMin: 5,
    priceCents: 4999,
  };
}

export function toBatchInput(plan: SlotPlan): CallBatchInput {
  const { startAt, isRepeating, lastDay, weekdays, ...slotOptions } = plan;
  return {
    ...slotOptions,
    timeZone: getDeviceTimeZone(),
    firstDate: toCalendarDate(startAt),
    lastDate: toCalendarDate(isRepeating ? lastDay : startAt),
    weekdays: isRepeating ? weekdays : ISO_WEEKDAYS,
    startTime: dayjs(startAt).format('HH:mm'),
  };
}

export function countSlots(plan: SlotPlan): number {
  if (!plan.isRepeating) return plan.slotsPerDay;
  const firstDay = dayjs(plan.startAt).startOf('day');
  const dayCount = dayjs(plan.lastDay).startOf('day').diff(firstDay, 'day') + 1;
  const days = Array.from({ length: Math.min(dayCount, MAX_DAYS_AHEAD + 2) }, (_, index) =>
    firstDay.add(index, 'day'),
  );
  // dayjs numbers Sunday 0, and ISO 8601 numbers it 7.
  return plan.slotsPerDay * days.filter((day) => plan.weekdays.includes(day.day() || 7)).length;
}

/** When the last call of a day ends. */
export function getRunEndTime({ startAt, slotsPerDay, lengthMin, gapMin }: SlotPlan): Date {
  return dayjs(startAt)
    .add(slotsPerDay * (lengthMin + gapMin) - gapMin, 'minute')
    .toDate();
}
