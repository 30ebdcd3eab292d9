import { randomUUID } from 'node:crypto';
import type { AppContext } from '../src/context.js';
import type { PostalAddress } from '../src/db/schema/addresses.js';
import { auctions } from '../src/db/schema/auctions.js';
import { marketItems } from '../src/db/schema/marketplace.js';
import { saveAddress } from '../src/features/addresses/service.js';
import { acceptAuctionPolicy, placeBid } from '../src/features/auctions/bidding.js';
import { scheduleClose } from '../src/features/auctions/clock.js';
import { saveSouvenir } from '../src/features/souvenirs/requests.js';
import type { SouvenirInput } from '../src/features/souvenirs/schemas.js';
import { addMilliseconds, HOUR_MS } from '../src/lib/time.js';
import { createPurchase } from './factories.js';

export const SAMPLE_ADDRESS: PostalAddress = {
  recipient: 'Niamh Carter',
  line: '418 Alder Street',
  city: 'Chicago',
  region: 'IL',
  postcode: '60614',
  country: 'US',
  phone: '+13125550142',
};

const toAdult = (id: string) => ({ id, birthDate: '1994-05-17' });

export async function createAddress(
  context: AppContext,
  userId: string,
  overrides: Partial<PostalAddress> = {},
): Promise<string> {
  const saved = await saveAddress(context, userId, randomUUID(), {
    ...SAMPLE_ADDRESS,
    ...overrides,
  });
  return saved.id;
}

/** Inserts a visible item at $65 with 5 in stock, and returns its id. */
export async function createMarketItem(
  context: AppContext,
  starId: string,
  { id = randomUUID(), ...overrides }: Partial<typeof marketItems.$inferInsert> = {},
): Promise<string> {
  await context.db.insert(marketItems).values({
    id,
    starId,
    title: 'Signed vinyl',
    description: '',
    visibility: 'visible',
    priceCents: 6500,
    stock: 5,
    ...overrides,
  });
  return id;
}

/** Inserts a running auction from $5,000 in steps of $500, and returns its id. */
export async function createAuction(
  context: AppContext,
  starId: string,
  {
    id = randomUUID(),
    endsAt = addMilliseconds(new Date(), HOUR_MS),
    ...overrides
  }: Partial<typeof auctions.$inferInsert> = {},
): Promise<string> {
  await context.db.insert(auctions).values({
    id,
    starId,
    title: 'Tour guitar',
    description: '',
    visibility: 'visible',
    startPriceCents: 500_000,
    minStepCents: 50_000,
    durationHours: 72,
    endsAt,
    ...overrides,
  });
  await scheduleClose(context, { id, endsAt });
  return id;
}

/** Accepts the policy, places the bid and returns its id. */
export async function createBid(
  context: AppContext,
  bidderId: string,
  auctionId: string,
  amountCents: number,
): Promise<string> {
  const id = randomUUID();
  await acceptAuctionPolicy(context, toAdult(bidderId));
  await placeBid(context, toAdult(bidderId), auctionId, { id, amountCents });
  return id;
}

/** Saves and pays a request, which is then `requested`. Returns the purchase id. */
export async function createSouvenir(
  context: AppContext,
  fanId: string,
  souvenirId: string,
  input: SouvenirInput,
): Promise<string> {
  await saveSouvenir(context, toAdult(fanId), souvenirId, input);
  return createPurchase(context, fanId, 'souvenir', souvenirId);
}
