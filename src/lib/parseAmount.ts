export type AmountResult = { amountCents: number } | { problem: 'invalid' | 'ambiguous' };

/** A currency sign or code before or after the number, such as "$", "US$" or "EUR". */
const CURRENCY_PATTERN = /^(?:[A-Z]{0,2}[$€£¥₹৳]|[A-Z]{3})|(?:[A-Z]{0,2}[$€£¥₹৳]|[A-Z]{3})$/gi;
const PLAIN_PATTERN = /^(\d*)(?:([.,])(\d{0,2}))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

function toCents(wholeText: string, fractionText = ''): AmountResult {
  const whole = Number(wholeText.replace(/\D/g, ''));
  return { amountCents: whole * 100 + Number(fractionText.padEnd(2, '0')) };
}

/**
 * Reads "5500", "5,500" and "$5,500.00" alike. "5.500" and "5,50" are read only when the device's
 * `decimalSeparator` is a comma; elsewhere each could be a mistyping of another amount.
 */
export function parseAmount(input: string, decimalSeparator: string): AmountResult {
  const text = input.normalize('NFKC').trim().replace(CURRENCY_PATTERN, '').trim();
  if (!/\d/.test(text)) return { problem: 'invalid' };
  if (decimalSeparator !== ',' && /^(\d+\.\d{3}|\d*,\d{1,2})$/.test(text)) {
    return { problem: 'ambiguous' };
  }

  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) return toCents(grouped[1] ?? '', grouped[3]);
  const plain = PLAIN_PATTERN.exec(text);
  return plain ? toCents(plain[1] ?? '', plain[3]) : { problem: 'invalid' };
}
