import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { earnings, purchases } from '../../db/schema/ledger.js';
import { publishPurchaseChange } from './events.js';

export interface EarningShare {
  starId: string;
  grossCents: number;
}

/** The commission is taken from what remains after the store's or card processor's fee. */
export function splitEarning(grossCents: number, feeRate: number, commissionRate: number) {
  const feeCents = Math.round(grossCents * feeRate);
  const commissionCents = Math.round((grossCents - feeCents) * commissionRate);
  return {
    grossCents,
    feeCents,
    commissionCents,
    netCents: grossCents - feeCents - commissionCents,
  };
}

/**
 * Marks a paid or shipped purchase delivered and records its earnings; does nothing otherwise.
 * Without `shares`, the seller earns the whole amount.
 */
export async function deliverPurchase(
  context: AppContext,
  purchaseId: string,
  shares?: EarningShare[],
): Promise<void> {
  const [purchase] = await context.db
    .update(purchases)
    .set({ status: 'delivered', deliveredAt: new Date() })
    .where(and(eq(purchases.id, purchaseId), inArray(purchases.status, ['paid', 'shipped'])))
    .returning();
  if (!purchase) return;

  const { STORE_FEE_RATE, CARD_FEE_RATE, COMMISSION_RATE } = context.config;
  const feeRate = purchase.provider === 'card' ? CARD_FEE_RATE : STORE_FEE_RATE;
  const starShares =
    shares ?? purchase.sellerIds.map((starId) => ({ starId, grossCents: purchase.amountCents }));
  for (const { starId, grossCents } of starShares) {
    await context.db
      .insert(earnings)
      .values({ purchaseId, starId, ...splitEarning(grossCents, feeRate, COMMISSION_RATE) });
  }
  publishPurchaseChange(context, purchase);
}

/** Goods in transit: `cancelPurchases` leaves a shipped purchase alone. */
export async function markPurchaseShipped(context: AppContext, purchaseId: string): Promise<void> {
  const [purchase] = await context.db
    .update(purchases)
    .set({ status: 'shipped' })
    .where(and(eq(purchases.id, purchaseId), eq(purchases.status, 'paid')))
    .returning();
  if (purchase) publishPurchaseChange(context, purchase);
}

export async function reverseEarnings(context: AppContext, purchaseId: string): Promise<void> {
  await context.db
    .update(earnings)
    .set({ reversedAt: new Date() })
    .where(and(eq(earnings.purchaseId, purchaseId), isNull(earnings.reversedAt)));
}
