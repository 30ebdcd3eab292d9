import { eq } from 'drizzle-orm';
import type { AppContext } from '../../../src/context.js';
import { auctions, bids } from '../../../src/db/schema/auctions.js';
import { closeAuction } from '../../../src/features/auctions/offers.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../../src/lib/time.js';
import { createAuction, createBid } from '../../shop-factories.js';
import type { People } from '../people.js';
import { createPhotos } from './listings.js';

interface DemoAuction {
  star: keyof People['stars'];
  title: string;
  description: string;
  artworks: string[];
  startPriceCents: number;
  minStepCents: number;
  /** Zero for an auction that has just ended. */
  remainingHours: number;
  /** In order; each bids the minimum. */
  bidders: (keyof People['fans'])[];
}

const AUCTIONS: DemoAuction[] = [
  {
    star: 'theo',
    title: 'Theo’s tour guitar',
    description:
      'Played at 84 shows. The scratch by the bridge is from Lisbon, and I’m not sorry. Signed on the body, and it comes in its road case.',
    artworks: ['product-guitar', 'scene-concert'],
    startPriceCents: 300_000,
    minStepCents: 50_000,
    remainingHours: 6,
    bidders: ['ines', 'rex', 'ruth', 'niamh', 'kofi'],
  },
  {
    star: 'nina',
    title: 'Cup final boots',
    description: 'The pair I wore for the 89th-minute winner. Cleaned once, signed on both heels.',
    artworks: ['product-boots', 'scene-football-pitch'],
    startPriceCents: 80_000,
    minStepCents: 5000,
    remainingHours: 52,
    bidders: ['ruth', 'kofi', 'ruth'],
  },
  {
    star: 'lena',
    title: 'Paper Moons test pressing',
    description: 'One of five test pressings, with my notes to the engineer on the sleeve.',
    artworks: ['product-vinyl', 'scene-recording-studio'],
    startPriceCents: 25_000,
    minStepCents: 2500,
    remainingHours: 70,
    bidders: [],
  },
  {
    star: 'kiko',
    title: 'Kiko’s tour jacket',
    description: 'Worn behind the decks in eleven cities, and signed on the lining.',
    artworks: ['product-jacket'],
    startPriceCents: 60_000,
    minStepCents: 2000,
    remainingHours: 0,
    bidders: ['ruth', 'kofi', 'niamh'],
  },
];

async function seedAuction(context: AppContext, people: People, demo: DemoAuction) {
  const { star, artworks, remainingHours, bidders, ...terms } = demo;
  const starId = people.stars[star];
  const auctionId = await createAuction(context, starId, {
    ...terms,
    ...(await createPhotos(context, 'auction', starId, artworks)),
    endsAt: addMilliseconds(new Date(), remainingHours * HOUR_MS || 10 * MINUTE_MS),
  });
  for (const [index, fan] of bidders.entries()) {
    const amountCents = terms.startPriceCents + index * terms.minStepCents;
    const bidId = await createBid(context, people.fans[fan], auctionId, amountCents);
    const createdAt = addMilliseconds(new Date(), -((bidders.length - index) ** 3) * 3 * MINUTE_MS);
    await context.db.update(bids).set({ createdAt }).where(eq(bids.id, bidId));
  }
  if (remainingHours > 0) return;
  await context.db.update(auctions).set({ endsAt: new Date() }).where(eq(auctions.id, auctionId));
  await closeAuction(context, { auctionId });
}

export async function seedAuctions(context: AppContext, people: People) {
  for (const demo of AUCTIONS) await seedAuction(context, people, demo);
}
