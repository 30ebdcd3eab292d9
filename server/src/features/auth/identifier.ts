import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { AppError } from '../../http/errors.js';
import { createSignature } from '../../lib/signature.js';

export interface Identifier {
  kind: 'email' | 'phone';
  /** A lower-case address or an E.164 number. */
  value: string;
}

/** `region` is an ISO 3166 code, used for a number without a country code. */
export function parseIdentifier(input: string, region = ''): Identifier {
  // Text pasted from a contacts app carries invisible direction marks (category Cf).
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  if (z.email().safeParse(text).success) return { kind: 'email', value: text };

  const country = region.toUpperCase();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (phoneNumber?.isPossible()) return { kind: 'phone', value: phoneNumber.number };

  throw new AppError(
    400,
    'invalid_identifier',
    'identifier is neither an email address nor a phone number',
  );
}

/** Tables that outlive an account store this hash instead of the identifier. */
export function hashIdentifier(context: AppContext, identifierValue: string): string {
  return createSignature(context.config.SIGNING_SECRET, `identifier:${identifierValue}`);
}
