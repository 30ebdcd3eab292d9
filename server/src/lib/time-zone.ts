import { IANAZone } from 'luxon';
import { z } from 'zod';

/** An IANA name, such as `America/New_York`. */
export const ianaTimeZoneSchema = z
  .string()
  .regex(/^[\w+\-/]{1,64}$/)
  .refine((name) => IANAZone.isValidZone(name), 'timeZone is not an IANA time zone');
