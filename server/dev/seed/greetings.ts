import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../src/context.js';
import { greetingOrders, greetingSettings } from '../../src/db/schema/greetings.js';
import { saveDraft } from '../../src/features/greetings/drafts.js';
import { settleOrder, submitVideo } from '../../src/features/greetings/fulfillment.js';
import type { DraftInput } from '../../src/features/greetings/schemas.js';
import { createPurchase } from '../factories.js';
import { createArtworkMedia } from './artwork.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

const VIDEO_URL = new URL('../art/greeting-comedian.mp4', import.meta.url);
const VIDEO_DURATION_MS = 6000;

interface DemoOrder extends Pick<DraftInput, 'recipient' | 'occasion' | 'note'> {
  fan: keyof People['fans'];
  star: keyof People['stars'];
  dayOffset: number;
}

const PRICES_CENTS: [keyof People['stars'], number][] = [
  ['lena', 7999],
  ['sam', 3999],
  ['dev', 5999],
  ['paolo', 2999],
  ['amara', 5999],
  ['nina', 3499],
  ['theo', 2999],
  ['julian', 4999],
];

const OPEN_ORDERS: DemoOrder[] = [
  {
    fan: 'kofi',
    star: 'lena',
    dayOffset: 1,
    recipient: 'Abena',
    occasion: 'anniversary',
    note: 'Ten years married! Our first dance was “Long Drive Home”. Could you sing one line?',
  },
  {
    fan: 'ines',
    star: 'lena',
    dayOffset: 3,
    recipient: 'Yasmin',
    occasion: 'congratulations',
    note: 'My sister passed her driving test on the fourth try. She blames your songs.',
  },
  {
    fan: 'ruth',
    star: 'lena',
    dayOffset: 5,
    recipient: 'Miriam',
    occasion: 'birthday',
    note: 'She turns 16 and knows every word of the new record.',
  },
  {
    fan: 'niamh',
    star: 'lena',
    dayOffset: 12,
    recipient: 'Ward 7',
    occasion: 'other',
    note: 'The night shift plays you at 4 a.m. A thank-you would make their winter.',
  },
];

const DELIVERED_ORDER: DemoOrder = {
  fan: 'niamh',
  star: 'sam',
  dayOffset: 4,
  recipient: 'Rosa',
  occasion: 'birthday',
  note: 'My mom turns 60. She quotes your airport bit at every family dinner. Please tease her about her three suitcases.',
};

async function createOrder(context: AppContext, people: People, order: DemoOrder): Promise<string> {
  const { fan, star, dayOffset, ...request } = order;
  const orderId = randomUUID();
  const occasionDay = DateTime.now().plus({ days: dayOffset, hours: 2 });
  await saveDraft(context, people.fans[fan], orderId, {
    ...request,
    starId: people.stars[star],
    occasionDate: occasionDay.toISODate(),
    timeZone: occasionDay.zoneName,
  });
  await createPurchase(context, people.fans[fan], 'greeting', orderId);
  return orderId;
}

async function deliverDemoVideo(context: AppContext, starId: string, orderId: string) {
  const mediaId = await createArtworkMedia(context, 'portrait-comedian', {
    ownerId: starId,
    purpose: 'greeting',
    kind: 'video',
    durationMs: VIDEO_DURATION_MS,
  });
  const directory = await context.adapters.mediaStorage.createDirectory(mediaId);
  await copyFile(VIDEO_URL, path.join(directory, 'video.mp4'));
  await submitVideo(context, starId, orderId, mediaId);
  await settleOrder(context, eq(greetingOrders.id, orderId));
}

export const seedGreetings: SeedStep = async (context, people) => {
  await context.db.insert(greetingSettings).values(
    PRICES_CENTS.map(([star, priceCents]) => ({
      starId: people.stars[star],
      isEnabled: true,
      priceCents,
      maxOpenOrders: 20,
    })),
  );
  for (const order of OPEN_ORDERS) await createOrder(context, people, order);
  const orderId = await createOrder(context, people, DELIVERED_ORDER);
  await deliverDemoVideo(context, people.stars[DELIVERED_ORDER.star], orderId);
};
