import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { i18n } from '@/i18n';
import { parseAmount } from './parseAmount';

const MIN_PRICE_CENTS = 100;
const DECIMAL_COMMA_PATTERN = /,\d{2}\D*$/;

const getDecimalSeparator = () => getLocales()[0].decimalSeparator ?? '.';

/** Parses typed text; `message` says how to correct it. */
export function readAmount(
  text: string,
  decimalSeparator = getDecimalSeparator(),
): { amountCents: number } | { message: string } {
  const result = parseAmount(text, decimalSeparator);
  return 'problem' in result ? { message: i18n.t(`shop:amount.${result.problem}`) } : result;
}

/** The text that a price field starts with. */
export function toAmountText(amountCents: number | null | undefined): string {
  if (amountCents === null || amountCents === undefined) return '';
  const digitCount = amountCents % 100 === 0 ? 0 : 2;
  return (amountCents / 100).toFixed(digitCount).replace('.', getDecimalSeparator());
}

/** Turns typed text into cents. Unlike a binding bid, it reads "32,50" as 32.50 on any device. */
export const amountSchema = z.string().transform((text, context) => {
  const result = readAmount(text, DECIMAL_COMMA_PATTERN.test(text) ? ',' : undefined);
  if ('amountCents' in result) return result.amountCents;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

export function createPriceSchema(maximumCents: number) {
  const rangeMessage = i18n.t('shop:amount.range', { minimumCents: MIN_PRICE_CENTS, maximumCents });
  return amountSchema.pipe(
    z.number().min(MIN_PRICE_CENTS, rangeMessage).max(maximumCents, rangeMessage),
  );
}
