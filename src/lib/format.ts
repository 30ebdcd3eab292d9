import dayjs, { extend, locale as setDayjsLocale, type ConfigType } from 'dayjs';
import 'dayjs/locale/es';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getServerTime } from './serverTime';

extend(localizedFormat);
extend(relativeTime);

const DATE_PATTERNS = {
  en: { day: 'MMM D', weekday: 'ddd, MMM D' },
  es: { day: 'D MMM', weekday: 'ddd, D MMM' },
};

let language: keyof typeof DATE_PATTERNS = 'en';
let currency = 'USD';
const numberFormats = new Map<string, Intl.NumberFormat>();

export function setFormatLanguage(nextLanguage: typeof language): void {
  language = nextLanguage;
  setDayjsLocale(nextLanguage);
}

export function setFormatCurrency(nextCurrency: string): void {
  currency = nextCurrency;
}

/** Constructing an `Intl.NumberFormat` is slow on Hermes, so each one is kept. */
function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = `${language} ${JSON.stringify(options)}`;
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(language, options);
  numberFormats.set(key, format);
  return format;
}

/** "$2.99", and "$65" for a whole amount unless `showsCents` is set. */
export function formatMoney(amountCents: number, { showsCents = false } = {}): string {
  const digitCount = showsCents || amountCents % 100 !== 0 ? 2 : 0;
  return getNumberFormat({
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(amountCents / 100);
}

export const formatNumber = (value: number) => getNumberFormat({}).format(value);

/** "950", "12.4K", "1.2M". Hermes has no compact notation. */
export function formatCompactNumber(value: number): string {
  if (value < 10_000) return formatNumber(value);
  const [divisor, suffix] = value < 1_000_000 ? [1000, 'K'] : [1_000_000, 'M'];
  return `${formatNumber(Math.floor((value * 10) / divisor) / 10)}${suffix}`;
}

/** "7:30 PM" */
export const formatTime = (time: ConfigType) => dayjs(time).format('LT');
/** "Jan 14". A calendar date such as "2027-01-14" is not shifted by the time zone. */
export const formatDay = (time: ConfigType) => dayjs(time).format(DATE_PATTERNS[language].day);
/** "Thu, Jan 14" */
export const formatWeekday = (time: ConfigType) =>
  dayjs(time).format(DATE_PATTERNS[language].weekday);
/** "January 14, 2027" */
export const formatDate = (time: ConfigType) => dayjs(time).format('LL');
/** "Thu, Jan 14, 7:30 PM" */
export const formatDateTime = (time: ConfigType) => `${formatWeekday(time)}, ${formatTime(time)}`;

/** "24 minutes ago", "in 3 hours" */
export function formatRelativeTime(time: ConfigType): string {
  // The margin keeps an item created this instant from reading as "in a few seconds".
  return dayjs(time).from(getServerTime() + 1000);
}

/** "08:42", or "02:14:09" from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [
    ...(hours > 0 ? [hours] : []),
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export const getFirstName = (displayName: string) => displayName.split(' ')[0] ?? displayName;
