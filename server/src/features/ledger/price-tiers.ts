import { z } from 'zod';

/** The digital products registered with the app stores. */
export const PRICE_TIERS_CENTS = [
  99, 199, 299, 499, 799, 999, 1499, 1999, 2499, 2999, 3499, 3999, 4999, 5999, 7999, 8999, 9999,
  14999, 19999, 29999, 49999, 99999,
] as const;

export const priceTierSchema = z
  .literal(PRICE_TIERS_CENTS)
  .meta({ id: 'PriceTier', type: 'integer', enum: [...PRICE_TIERS_CENTS] });

export const getStoreProductId = (amountCents: number) => `footlight.tier.${amountCents}`;
