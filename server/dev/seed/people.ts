import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { starProfiles, type FIELDS } from '../../src/db/schema/stars.js';
import { followStar } from '../../src/features/stars/follows.js';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.js';
import { createUser, type UserKind, type UserOverrides } from '../factories.js';
import { createArtworkMedia, setArtworkAvatar } from './artwork.js';

export const TEST_LOGINS = ['fan', 'fan2', 'star', 'applicant', 'staff', 'staff2'].map(
  (name) => `${name}@footlight.test`,
);

/** User ids by first name. Lena is `star@`, Niamh `fan@`, Tomas `fan2@`, Jo `staff@`. */
export type People = Awaited<ReturnType<typeof seedPeople>>;

async function createPerson(
  context: AppContext,
  kind: UserKind,
  portrait: string | null,
  overrides: UserOverrides,
): Promise<string> {
  const { id } = await createUser(context, kind, {
    createdAt: addMilliseconds(new Date(), -240 * DAY_MS),
    ...overrides,
  });
  if (portrait) await setArtworkAvatar(context, id, `portrait-${portrait}`);
  return id;
}

async function seedStars(context: AppContext) {
  const createStar = (
    displayName: string,
    portrait: string,
    field: (typeof FIELDS)[number],
    occupation: string,
    followerCount: number,
    bio: string,
    email?: string,
  ) =>
    createPerson(context, 'star', portrait, {
      displayName,
      email,
      star: { field, occupation, followerCount, bio },
    });
  return {
    lena: await createStar(
      'Lena Marlowe',
      'singer',
      'music',
      'Singer',
      1_204_310,
      'Songs for the long drive home. Ask me about the new record, or my dog.',
      'star@footlight.test',
    ),
    dev: await createStar(
      'Dev Rathore',
      'cricketer',
      'sports',
      'Cricketer',
      986_420,
      'Opening batter for the Coastal XI. Happiest in the nets at sunrise.',
    ),
    paolo: await createStar(
      'Paolo Serra',
      'chef',
      'cooking',
      'Chef',
      742_880,
      'Forty years at the stove. I will teach you my nonna’s pasta, and her opinions.',
    ),
    amara: await createStar(
      'Amara Voss',
      'actress',
      'acting',
      'Actor',
      688_150,
      'Stage first, screen second, snacks always. Now in “The Last Lighthouse”.',
    ),
    nina: await createStar(
      'Nina Duarte',
      'footballer',
      'sports',
      'Footballer',
      512_730,
      'Number 7. Left foot for goals, right foot for standing on.',
    ),
    theo: await createStar(
      'Theo Vance',
      'guitarist',
      'music',
      'Guitarist',
      431_090,
      'Six strings, one hat, eighty-four shows this year.',
    ),
    kiko: await createStar(
      'Kiko Tanaka',
      'dj',
      'music',
      'DJ',
      356_270,
      'I make the songs that keep you out past the last train.',
    ),
    julian: await createStar(
      'Julián Reyes',
      'actor',
      'acting',
      'Actor',
      298_540,
      'Thirty films and still nervous on the first day. Happy to talk auditions.',
    ),
    sam: await createStar(
      'Sam Okoro',
      'comedian',
      'other',
      'Comedian',
      214_960,
      'Yes, the airport story is true. No, I never got the suitcase back.',
    ),
    maya: await createStar(
      'Maya Lindqvist',
      'baker',
      'cooking',
      'Baker',
      168_300,
      'Up at four so that your cardamom buns are warm at eight.',
    ),
  };
}

async function seedFans(context: AppContext) {
  return {
    niamh: await createPerson(context, 'fan', 'fan-1', {
      displayName: 'Niamh Carter',
      email: 'fan@footlight.test',
    }),
    tomas: await createPerson(context, 'fan', 'fan-2', {
      displayName: 'Tomas Berg',
      email: 'fan2@footlight.test',
    }),
    ines: await createPerson(context, 'fan', 'fan-3', { displayName: 'Ines Haddad' }),
    kofi: await createPerson(context, 'fan', 'fan-4', { displayName: 'Kofi Mensah' }),
    ruth: await createPerson(context, 'fan', 'fan-5', { displayName: 'Ruth Adler' }),
    rex: await createPerson(context, 'fan', 'fan-6', { displayName: 'Rex Calder' }),
  };
}

async function seedApplicant(context: AppContext): Promise<string> {
  const star = {
    occupation: 'Songwriter',
    bio: 'Two albums, one van, and a residency at the Harbor Room every Thursday.',
  };
  const id = await createPerson(context, 'applicant', null, {
    displayName: 'Noor Bellamy',
    email: 'applicant@footlight.test',
    star,
  });
  const proof = {
    ownerId: id,
    purpose: 'proof',
    status: 'pending_review',
    targetType: 'profile',
    targetId: id,
  } as const;
  const proofMediaIds = [
    await createArtworkMedia(context, 'scene-concert', proof),
    await createArtworkMedia(context, 'scene-recording-studio', proof),
  ];
  await context.db.update(starProfiles).set({ proofMediaIds }).where(eq(starProfiles.userId, id));
  return id;
}

export async function seedPeople(context: AppContext) {
  const stars = await seedStars(context);
  const fans = await seedFans(context);
  const followedStarIds = [stars.lena, stars.dev, stars.paolo, stars.amara, stars.theo, stars.nina];
  for (const fanId of Object.values(fans)) {
    for (const starId of followedStarIds) await followStar(context, fanId, starId);
  }
  return {
    stars,
    fans,
    applicant: await seedApplicant(context),
    staff: {
      jo: await createPerson(context, 'staff', null, {
        displayName: 'Jo Whitfield',
        email: 'staff@footlight.test',
      }),
      marek: await createPerson(context, 'staff', null, {
        displayName: 'Marek Novak',
        email: 'staff2@footlight.test',
      }),
    },
  };
}
