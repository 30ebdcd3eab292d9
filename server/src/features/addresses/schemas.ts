import { z } from 'zod';
import { createExemptTextSchema } from '../text-check/schemas.js';

const createAddressTextSchema = (maxLength: number, minLength = 1) =>
  createExemptTextSchema('only staff and the carrier read an address', maxLength, minLength);

export const addressInputSchema = z
  .object({
    recipient: createAddressTextSchema(80),
    line: createAddressTextSchema(160),
    city: createAddressTextSchema(80),
    region: createAddressTextSchema(80, 0),
    /** Empty in a country without postcodes. */
    postcode: createAddressTextSchema(16, 0),
    country: z.string().regex(/^[A-Z]{2}$/),
    /** Without a country code it is read as a number of `country`. */
    phone: createAddressTextSchema(40),
  })
  .meta({ id: 'AddressInput' });

export const postalAddressSchema = z
  .object({
    recipient: z.string(),
    line: z.string(),
    city: z.string(),
    region: z.string(),
    postcode: z.string(),
    country: z.string(),
    phone: z.string(),
  })
  .meta({ id: 'PostalAddress' });

export const savedAddressSchema = z
  .object({ id: z.string(), address: postalAddressSchema })
  .meta({ id: 'SavedAddress' });

export const countrySchema = z
  .object({ code: z.string(), name: z.string() })
  .meta({ id: 'Country' });
