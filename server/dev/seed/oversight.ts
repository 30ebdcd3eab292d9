import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import { activities } from '../../src/db/schema/activities.js';
import type { media } from '../../src/db/schema/media.js';
import { saveTerm } from '../../src/features/text-check/terms.js';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/time.js';
import { createArtworkMedia } from './artwork.js';
import type { SeedStep } from './types.js';

const TERMS = {
  allowed: ['Coon Rapids', 'Kill the Lights', 'death bowling'],
  blocked: ['leaked setlist', 'presale code for sale', 'fanpass generator', 'ticket bot'],
} as const;

type Signals = Partial<Pick<typeof media.$inferInsert, 'nudityScore' | 'textRule'>>;

/** A post whose pictures wait in the upload queue. */
async function createPendingPost(
  context: AppContext,
  starId: string,
  text: string,
  artworks: Record<string, Signals>,
  ageMinutes: number,
) {
  const id = randomUUID();
  const mediaIds: string[] = [];
  for (const [name, signals] of Object.entries(artworks)) {
    mediaIds.push(
      await createArtworkMedia(context, name, {
        ownerId: starId,
        purpose: 'activity',
        status: 'pending_review',
        targetType: 'activity',
        targetId: id,
        nudityScore: 0.01,
        createdAt: addMilliseconds(new Date(), -ageMinutes * MINUTE_MS),
        ...signals,
      }),
    );
  }
  await context.db.insert(activities).values({ id, starId, text, mediaIds, visibility: 'pending' });
}

export const seedOversight: SeedStep = async (context, { stars, staff }) => {
  for (const text of TERMS.allowed) await saveTerm(context, staff.jo, { kind: 'allowed', text });
  for (const text of TERMS.blocked) await saveTerm(context, staff.jo, { kind: 'blocked', text });

  await createPendingPost(
    context,
    stars.paolo,
    'Tonight’s menu, start to finish.',
    { 'scene-kitchen': {}, 'scene-plated-dish': {}, 'product-cookbook': {} },
    52,
  );
  await createPendingPost(
    context,
    stars.dev,
    'Nets before sunrise.',
    { 'scene-cricket-stadium': {}, 'product-cricket-bat': {} },
    34,
  );
  await createPendingPost(
    context,
    stars.amara,
    'What a night.',
    { 'scene-red-carpet': { nudityScore: 0.41 }, 'scene-awards-trophy': {} },
    21,
  );
  await createPendingPost(
    context,
    stars.theo,
    'Scan for the dates.',
    { 'scene-concert': { textRule: 'scam' }, 'scene-backstage': {} },
    9,
  );
};
