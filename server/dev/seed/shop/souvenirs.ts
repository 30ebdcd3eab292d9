import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../../src/context.js';
import { purchases } from '../../../src/db/schema/ledger.js';
import { souvenirEvents, souvenirs } from '../../../src/db/schema/souvenirs.js';
import type { StatusInput } from '../../../src/features/souvenirs/schemas.js';
import { saveSettings } from '../../../src/features/souvenirs/terms.js';
import { setSouvenirStatus } from '../../../src/features/souvenirs/transitions.js';
import { createSouvenir } from '../../shop-factories.js';
import type { People } from '../people.js';
import { createPhotos, getPastTime, type AddressIds } from './listings.js';

interface DemoSouvenir {
  fan: keyof AddressIds;
  star: keyof People['stars'];
  title: string;
  description: string;
  artwork: string;
  steps: StatusInput[];
}

const SIGNING_FEES: [keyof People['stars'], number][] = [
  ['paolo', 2500],
  ['theo', 3500],
  ['lena', 4000],
  ['nina', 4500],
  ['dev', 5000],
  ['amara', 6000],
];

const SOUVENIRS: DemoSouvenir[] = [
  {
    fan: 'niamh',
    star: 'dev',
    title: 'Grandpa’s bat',
    description: 'He played with it for thirty summers. Please sign the blade, above the star.',
    artwork: 'product-cricket-bat',
    steps: [
      { status: 'picked_up' },
      { status: 'inspected' },
      {
        status: 'rejected',
        note: 'There’s a crack along the handle, and more travel could split it. We’re sorry. It’s a lovely bat, and we’ve packed it with care.',
      },
    ],
  },
  {
    fan: 'niamh',
    star: 'lena',
    title: 'My first guitar',
    description: 'I learned “Paper Moons” on it. Could you write “Keep playing” on the body?',
    artwork: 'product-guitar',
    steps: [{ status: 'picked_up' }, { status: 'inspected' }, { status: 'at_star' }],
  },
  {
    fan: 'kofi',
    star: 'nina',
    title: 'My daughter’s boots',
    description: 'She scored her first goal in them. Please sign the left one, to Abena.',
    artwork: 'product-boots',
    steps: [{ status: 'picked_up' }],
  },
  {
    fan: 'tomas',
    star: 'paolo',
    title: 'Mom’s cookbook',
    description: 'A surprise for her seventieth birthday. Please sign the first page, to Karin.',
    artwork: 'product-cookbook',
    steps: [],
  },
];

/** Spreads the steps two days apart, the last one yesterday. */
async function backdateSouvenir(context: AppContext, id: string, steps: StatusInput[]) {
  const statuses = ['requested' as const, ...steps.map(({ status }) => status)];
  const getStepTime = (index: number) => getPastTime(2 * (steps.length - index) + 1);
  for (const [index, status] of statuses.entries()) {
    await context.db
      .update(souvenirEvents)
      .set({ createdAt: getStepTime(index) })
      .where(and(eq(souvenirEvents.souvenirId, id), eq(souvenirEvents.status, status)));
  }
  await context.db
    .update(souvenirs)
    .set({ statusChangedAt: getStepTime(steps.length) })
    .where(eq(souvenirs.id, id));
  await context.db
    .update(purchases)
    .set({ createdAt: getStepTime(0), paidAt: getStepTime(0) })
    .where(eq(purchases.itemId, id));
}

export async function seedSouvenirs(context: AppContext, people: People, addressIds: AddressIds) {
  for (const [star, signingFeeCents] of SIGNING_FEES) {
    await saveSettings(context, people.stars[star], { signingFeeCents, isAccepting: true });
  }
  for (const { fan, star, artwork, steps, ...text } of SOUVENIRS) {
    const { id, mediaIds } = await createPhotos(context, 'souvenir', people.fans[fan], [artwork]);
    await createSouvenir(context, people.fans[fan], id, {
      ...text,
      mediaIds,
      starId: people.stars[star],
      addressId: addressIds[fan],
    });
    for (const step of steps) await setSouvenirStatus(context, people.staff.jo, id, step);
    await backdateSouvenir(context, id, steps);
  }
}
