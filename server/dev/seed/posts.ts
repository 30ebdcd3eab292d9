import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import { activities } from '../../src/db/schema/activities.js';
import { paidPosts } from '../../src/db/schema/paid-posts.js';
import { addMilliseconds, HOUR_MS } from '../../src/lib/time.js';
import { createPurchase } from '../factories.js';
import { createArtworkMedia } from './artwork.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

interface DemoPost {
  star: keyof People['stars'];
  ageHours: number;
  artworks: string[];
  text: string;
  isPending?: true;
}

const ACTIVITIES: (DemoPost & { likeCount: number })[] = [
  {
    star: 'dev',
    ageHours: 0.4,
    artworks: ['scene-cricket-stadium'],
    likeCount: 12_412,
    text: 'Last nets before the final. Bring your voices.',
  },
  {
    star: 'lena',
    ageHours: 2,
    artworks: ['scene-concert', 'scene-backstage'],
    likeCount: 31_870,
    text: 'Chicago, you sang every word.',
  },
  {
    star: 'paolo',
    ageHours: 5,
    artworks: ['scene-kitchen'],
    likeCount: 8_204,
    text: 'If the pan isn’t a little frightening, it isn’t hot enough.',
  },
  {
    star: 'theo',
    ageHours: 9,
    artworks: [],
    likeCount: 3_118,
    text: 'Wrote a riff in the van at 3 a.m. The driver says it’s the best one yet, and he has heard all of them.',
  },
  {
    star: 'nina',
    ageHours: 20,
    artworks: ['scene-football-pitch'],
    likeCount: 15_650,
    text: 'Derby week. The grass is cut and the boots are ready.',
  },
  {
    star: 'amara',
    ageHours: 30,
    artworks: ['scene-film-set'],
    likeCount: 9_977,
    text: 'That’s a wrap on the lighthouse. I’m keeping the raincoat.',
  },
  {
    star: 'lena',
    ageHours: 52,
    artworks: ['scene-recording-studio'],
    likeCount: 22_045,
    text: 'Take 41. I think that’s the one.',
  },
  {
    star: 'paolo',
    ageHours: 70,
    artworks: ['scene-plated-dish', 'product-cookbook'],
    likeCount: 6_530,
    text: 'Sunday lunch, the way it looks for the four seconds before my grandchildren arrive.',
  },
  {
    star: 'lena',
    ageHours: 96,
    artworks: ['product-vinyl'],
    likeCount: 18_391,
    text: 'The first pressing of “Paper Moons” is here. I may have cried on one.',
  },
  {
    star: 'dev',
    ageHours: 110,
    artworks: ['product-cricket-bat'],
    likeCount: 7_722,
    text: 'Retiring this one after 2,140 runs. Thank you, old friend.',
  },
  {
    star: 'lena',
    ageHours: 140,
    artworks: [],
    likeCount: 11_204,
    text: 'Tour rehearsals start Monday. Which old song should come back?',
  },
  {
    star: 'amara',
    ageHours: 160,
    artworks: ['scene-awards-trophy'],
    likeCount: 27_309,
    text: 'Nominated. I read the email six times to be sure.',
  },
  {
    star: 'kiko',
    ageHours: 7,
    artworks: ['scene-concert'],
    likeCount: 5_480,
    text: 'Four hours, no breaks, and nobody went home.',
  },
  {
    star: 'julian',
    ageHours: 26,
    artworks: ['product-clapperboard'],
    likeCount: 4_061,
    text: 'Day one of film thirty-one. Still nervous.',
  },
  {
    star: 'sam',
    ageHours: 12,
    artworks: ['scene-backstage'],
    likeCount: 2_896,
    text: 'My dressing room has a mirror, a kettle and no door. I have made it.',
  },
  {
    star: 'maya',
    ageHours: 15,
    artworks: ['scene-plated-dish'],
    likeCount: 3_344,
    text: 'Testing the spring menu. The neighbors have been very brave.',
  },
  {
    star: 'theo',
    ageHours: 0.6,
    artworks: ['product-guitar'],
    likeCount: 0,
    text: 'New strings for the last night of the tour.',
    isPending: true,
  },
  {
    star: 'nina',
    ageHours: 1.5,
    artworks: ['product-boots', 'product-jersey'],
    likeCount: 0,
    text: 'Kit check before the derby.',
    isPending: true,
  },
];

const PAID_POSTS: (DemoPost & { title: string; priceCents: number })[] = [
  {
    star: 'amara',
    ageHours: 1,
    priceCents: 299,
    title: 'Premiere night, off camera',
    text: 'The car, the nerves, and the midnight pizza.',
    artworks: [
      'scene-red-carpet',
      'scene-backstage',
      'scene-awards-trophy',
      'scene-film-set',
      'portrait-actress',
      'scene-plated-dish',
    ],
  },
  {
    star: 'lena',
    ageHours: 40,
    priceCents: 499,
    title: 'Ten minutes before the show',
    text: 'Honey tea, a lucky scarf and the set list we changed twice.',
    artworks: ['scene-backstage', 'scene-concert', 'scene-recording-studio'],
  },
  {
    star: 'lena',
    ageHours: 120,
    priceCents: 199,
    title: 'Making “Paper Moons”',
    text: 'Three weeks in a room with no windows.',
    artworks: ['scene-recording-studio', 'product-vinyl'],
  },
  {
    star: 'dev',
    ageHours: 2,
    priceCents: 299,
    title: 'Inside the dressing room',
    text: 'What the cameras miss on match day.',
    artworks: ['scene-cricket-stadium', 'product-cricket-bat'],
    isPending: true,
  },
];

async function createPostValues(
  context: AppContext,
  people: People,
  post: DemoPost,
  type: 'activity' | 'paid_post',
) {
  const id = randomUUID();
  const starId = people.stars[post.star];
  const publishedAt = addMilliseconds(new Date(), -post.ageHours * HOUR_MS);
  const status = post.isPending ? 'pending_review' : 'approved';
  const mediaIds: string[] = [];
  for (const artwork of post.artworks) {
    mediaIds.push(
      await createArtworkMedia(context, artwork, {
        ownerId: starId,
        purpose: type,
        targetType: type,
        targetId: id,
        status,
        createdAt: publishedAt,
      }),
    );
  }
  return {
    id,
    starId,
    mediaIds,
    publishedAt,
    visibility: post.isPending ? ('pending' as const) : ('visible' as const),
  };
}

export const seedPosts: SeedStep = async (context, people) => {
  for (const post of ACTIVITIES) {
    const values = await createPostValues(context, people, post, 'activity');
    await context.db
      .insert(activities)
      .values({ ...values, text: post.text, likeCount: post.likeCount });
  }

  for (const post of PAID_POSTS) {
    const values = await createPostValues(context, people, post, 'paid_post');
    const revision = {
      title: post.title,
      caption: post.text,
      priceCents: post.priceCents,
      mediaIds: values.mediaIds,
    };
    await context.db.insert(paidPosts).values({
      ...values,
      ...revision,
      ...(post.isPending && { revision, submittedAt: values.publishedAt }),
    });
    if (post.priceCents === 199)
      await createPurchase(context, people.fans.niamh, 'post', values.id);
  }
};
