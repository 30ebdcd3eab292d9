import { randomUUID } from 'node:crypto';
import { ads } from '../../src/db/schema/ads.js';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.js';
import { createArtworkMedia } from './artwork.js';
import type { SeedStep } from './types.js';

const ADS = [
  {
    advertiser: 'Groove Cellar',
    text: 'Records worth the shelf space. New pressings every Friday.',
    linkUrl: 'https://groovecellar.example/new',
    artwork: 'product-vinyl',
    startDay: -9,
    endDay: 21,
    viewCount: 184_302,
    tapCount: 3_127,
  },
  {
    advertiser: 'Stride Athletic',
    text: 'Boots for wet pitches and late winners. Try a pair for 30 days.',
    linkUrl: 'https://stride.example/boots',
    artwork: 'product-boots',
    startDay: -3,
    endDay: 11,
    viewCount: 61_845,
    tapCount: 1_390,
  },
  {
    advertiser: 'Pantry Post',
    text: 'Restaurant dinners from your own stove, in under 30 minutes.',
    linkUrl: 'https://pantrypost.example/menu',
    artwork: 'scene-plated-dish',
    startDay: -40,
    endDay: -10,
    viewCount: 402_118,
    tapCount: 8_764,
  },
];

export const seedAds: SeedStep = async (context, people) => {
  for (const { artwork, startDay, endDay, ...ad } of ADS) {
    const id = randomUUID();
    const creatorId = people.staff.marek;
    await context.db.insert(ads).values({
      ...ad,
      id,
      creatorId,
      mediaId: await createArtworkMedia(context, artwork, {
        ownerId: creatorId,
        purpose: 'ad',
        targetType: 'ad',
        targetId: id,
      }),
      startAt: addMilliseconds(new Date(), startDay * DAY_MS),
      endAt: addMilliseconds(new Date(), endDay * DAY_MS),
      visibility: 'visible',
    });
  }
};
