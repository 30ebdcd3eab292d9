import { formatMoney } from '@/lib/format';

/** With cents, so that a column of amounts lines up. */
export const formatExactMoney = (amountCents: number) =>
  formatMoney(amountCents, { showsCents: true });

/** For an overview. Rounded down, so that it never overstates. */
export const formatWholeMoney = (amountCents: number) =>
  formatMoney(Math.floor(amountCents / 100) * 100);
