import { IANAZone } from 'luxon';
import { z } from 'zod';

export const timeZoneSchema = z
  .string()
  .regex(/^[\w+\-/]{1,64}$/)
  .refine((name) => IANAZone.isValidZone(name), 'timeZone must be an IANA time zone name');
