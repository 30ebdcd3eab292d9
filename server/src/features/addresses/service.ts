import { and, desc, eq, ne } from 'drizzle-orm';
import { getCountries, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { addresses, type PostalAddress } from '../../db/schema/addresses.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';

const MAX_ADDRESS_COUNT = 20;

const buildOwnerFilter = (userId: string, addressId: string) =>
  and(eq(addresses.id, addressId), eq(addresses.userId, userId));

function normalizeAddress(input: PostalAddress): PostalAddress {
  if (!isSupportedCountry(input.country)) {
    throw new AppError(400, 'invalid_request', `country ${input.country} is unknown`, {
      fields: ['country'],
    });
  }
  // Text pasted from a contacts app carries invisible direction marks (category Cf).
  const phoneText = input.phone.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phoneNumber = parsePhoneNumberFromString(phoneText, input.country);
  if (!phoneNumber?.isPossible()) {
    throw new AppError(400, 'invalid_phone', `phone is not a number of country ${input.country}`, {
      fields: ['phone'],
    });
  }
  return { ...input, postcode: input.postcode.toUpperCase(), phone: phoneNumber.number };
}

/** The default address comes first. */
export function listAddresses(context: AppContext, userId: string) {
  return context.db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.lastUsedAt));
}

export function saveAddress(context: AppContext, userId: string, id: string, input: PostalAddress) {
  const values = { address: normalizeAddress(input), lastUsedAt: new Date() };
  return runTransaction(context, async (context) => {
    await lockId(context, `addresses:${userId}`);
    const isOtherAddress = and(eq(addresses.userId, userId), ne(addresses.id, id));
    if ((await context.db.$count(addresses, isOtherAddress)) >= MAX_ADDRESS_COUNT) {
      throw new AppError(
        400,
        'address_limit',
        `User ${userId} has ${MAX_ADDRESS_COUNT} addresses`,
        {
          maxCount: MAX_ADDRESS_COUNT,
        },
      );
    }
    const [row] = await context.db
      .insert(addresses)
      .values({ id, userId, ...values })
      .onConflictDoUpdate({
        target: addresses.id,
        set: values,
        setWhere: eq(addresses.userId, userId),
      })
      .returning();
    return requireFound(row, `Address ${id}`);
  });
}

export async function deleteAddress(
  context: AppContext,
  userId: string,
  addressId: string,
): Promise<void> {
  await context.db.delete(addresses).where(buildOwnerFilter(userId, addressId));
}

/** Returns the copy that an order keeps, and makes the address the user's default. */
export async function copyAddress(
  context: AppContext,
  userId: string,
  addressId: string,
): Promise<PostalAddress> {
  const [row] = await context.db
    .update(addresses)
    .set({ lastUsedAt: new Date() })
    .where(buildOwnerFilter(userId, addressId))
    .returning();
  return requireFound(row, `Address ${addressId}`).address;
}

/** The server names the countries because Hermes has no `Intl.DisplayNames`. */
export function listCountries(language: string) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  return getCountries()
    .map((code) => ({ code, name: displayNames.of(code) ?? code }))
    .sort((first, second) => first.name.localeCompare(second.name, language));
}
