import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import { earnings, purchases } from '../../src/db/schema/ledger.js';
import { payouts } from '../../src/db/schema/payouts.js';
import { splitEarning } from '../../src/features/ledger/earnings.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { listAudienceIds } from './audience.js';
import type { SeedStep } from './types.js';

const PRODUCTS = [
  { productKind: 'call', title: '10 min', amountCents: 8999, provider: 'app_store' },
  {
    productKind: 'greeting',
    title: '',
    amountCents: 5999,
    provider: 'google_play',
  },
  {
    productKind: 'market',
    title: 'Signed “Paper Moons” vinyl',
    amountCents: 6500,
    provider: 'card',
  },
  { productKind: 'call', title: '5 min', amountCents: 4999, provider: 'google_play' },
  {
    productKind: 'post',
    title: 'Ten minutes before the show',
    amountCents: 499,
    provider: 'app_store',
  },
  {
    productKind: 'greeting',
    title: '',
    amountCents: 5999,
    provider: 'app_store',
  },
  { productKind: 'qa', title: '× 3', amountCents: 1499, provider: 'app_store' },
] as const;

/** Sales on each of the last seven days, today first. Earlier days repeat it at a lower volume. */
const DAILY_SALE_COUNTS = [22, 19, 15, 8, 13, 17, 10];
const HISTORY_DAYS = 150;
const PAYOUT_AGES_DAYS = [105, 75, 45, 15];

/** How long ago each sale happened. */
function listSaleAgesMs(dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_, day) => {
    const volume = 1 / (1 + Math.floor(day / 7) / 4);
    const saleCount = Math.ceil((DAILY_SALE_COUNTS[day % 7] ?? 0) * volume);
    return Array.from(
      { length: saleCount },
      (_, index) => day * DAY_MS + ((index + 1) * 3 * HOUR_MS) / saleCount,
    );
  }).flat();
}

async function seedSales(context: AppContext, starId: string, dayCount: number) {
  const { CARD_FEE_RATE, STORE_FEE_RATE, COMMISSION_RATE } = context.config;
  const buyerIds = await listAudienceIds(context);
  const sales = listSaleAgesMs(dayCount).map((ageMs, index) => ({
    ...(PRODUCTS[index % PRODUCTS.length] ?? PRODUCTS[0]),
    id: randomUUID(),
    buyerId: buyerIds[index % buyerIds.length] ?? starId,
    sellerIds: [starId],
    itemId: randomUUID(),
    path: `/stars/${starId}`,
    status: 'delivered' as const,
    createdAt: addMilliseconds(new Date(), -ageMs),
  }));
  await context.db.insert(purchases).values(sales);
  const lines = sales.map(({ id, amountCents, provider, createdAt }) => ({
    ...splitEarning(
      amountCents,
      provider === 'card' ? CARD_FEE_RATE : STORE_FEE_RATE,
      COMMISSION_RATE,
    ),
    purchaseId: id,
    starId,
    createdAt,
  }));
  await context.db.insert(earnings).values(lines);
  return lines;
}

export const seedEarnings: SeedStep = async (context, { stars }) => {
  await seedSales(context, stars.dev, 5);
  await seedSales(context, stars.amara, 3);
  const lines = await seedSales(context, stars.lena, HISTORY_DAYS);

  let paidOutCents = 0;
  for (const ageDays of PAYOUT_AGES_DAYS) {
    const createdAt = addMilliseconds(new Date(), -ageDays * DAY_MS);
    const earnedCents = lines
      .filter((line) => line.createdAt < createdAt)
      .reduce((sum, line) => sum + line.netCents, 0);
    await context.db.insert(payouts).values({
      starId: stars.lena,
      amountCents: earnedCents - paidOutCents,
      reference: `WIRE-${createdAt.toISOString().slice(0, 10).replaceAll('-', '')}`,
      createdAt,
    });
    paidOutCents = earnedCents;
  }
};
