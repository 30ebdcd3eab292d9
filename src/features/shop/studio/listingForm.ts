import { z } from 'zod';
import { i18n } from '@/i18n';
import { createRequiredTextSchema } from '../components/requiredText';

const MAX_STOCK = 100_000;

export const createListingShape = () => ({
  title: createRequiredTextSchema(),
  description: z.string(),
});

/** Turns the text of a stock field into a count; "1,200" and "1 200" are 1200. */
export function createStockSchema() {
  const message = i18n.t('marketplace:studio.stockRange', { maxCount: MAX_STOCK });
  return z
    .string()
    .trim()
    .regex(/^(\d+|\d{1,3}[,. ]\d{3})$/, message)
    .transform((text) => Number(text.replace(/\D/g, '')))
    .pipe(z.number().max(MAX_STOCK, message));
}
