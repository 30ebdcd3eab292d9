import dayjs, { type ConfigType } from 'dayjs';

/** An IANA name, such as `America/Chicago`. */
export const getDeviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The date on the device's calendar, as `2027-02-21`. `toISOString` would give the UTC date. */
export const toCalendarDate = (time: ConfigType) => dayjs(time).format('YYYY-MM-DD');
