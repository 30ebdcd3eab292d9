import dayjs from 'dayjs';
import { getServerTime } from '@/lib/serverTime';

const MAX_DELIVERY_DAYS = 7;
const URGENT_HOURS = 24;

/** The earliest date that ends at least 24 hours from now. */
export const getEarliestOccasionDate = () =>
  dayjs(getServerTime()).add(24, 'hour').startOf('day').toDate();

/** The day that the order form promises. The server computes `dueAt` itself on payment. */
export function estimateDeliveryDay(occasionDate: Date): Date {
  const latestDay = dayjs(getServerTime()).add(MAX_DELIVERY_DAYS, 'day');
  return latestDay.isBefore(occasionDate) ? latestDay.toDate() : occasionDate;
}

/** A deadline at midnight would read as the start of the next day, so it is shown as 11:59 PM. */
export const toDisplayedDeadline = (dueAt: string) => dayjs(dueAt).subtract(1, 'second').valueOf();

export const isUrgent = (dueAt: string) =>
  dayjs(dueAt).diff(getServerTime(), 'hour') < URGENT_HOURS;
