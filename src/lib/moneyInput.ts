/** Whole units, plain or grouped by thousands, then up to two decimals after a point or a comma. */
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{0,2}))?$/;

/** Reads "45", "$1,250.50" and "1.250,5 €" as cents. Returns `undefined` for anything else. */
export function parseMoney(text: string): number | undefined {
  const match = AMOUNT_PATTERN.exec(text.replace(/[\s$€£¥]/g, ''));
  if (!match || !/\d/.test(text)) return undefined;
  const [, units = '', decimals = ''] = match;
  return Number(units.replace(/[.,]/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
}

export const formatMoneyInput = (amountCents: number) => (amountCents / 100).toFixed(2);
