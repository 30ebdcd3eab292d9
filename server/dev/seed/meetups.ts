import type { AppContext } from '../../src/context.js';
import { buildMeetupInput, createMeetup } from '../event-factories.js';
import { createPurchase } from '../factories.js';
import { createArtworkMedia } from './artwork.js';
import { findFreeStartAt, sellAudienceSeats, type DemoTime } from './audience.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

interface DemoMeetup extends DemoTime {
  star: keyof People['stars'];
  artwork: string;
  title: string;
  description: string;
  venue?: { name: string; address: string; timeZone: string };
  capacity: number;
  audienceCount: number;
  fans: (keyof People['fans'])[];
}

const MEETUPS: DemoMeetup[] = [
  {
    star: 'lena',
    artwork: 'scene-backstage',
    dayOffset: 4,
    hour: 16,
    durationMin: 90,
    title: 'Coffee before the soundcheck',
    description:
      'Two new songs on the piano, your questions, and a photo with everyone. Coffee is on me.',
    venue: {
      name: 'The Harbor Room',
      address: '214 Canal Street, Chicago',
      timeZone: 'America/Chicago',
    },
    capacity: 25,
    audienceCount: 16,
    fans: ['niamh', 'ruth'],
  },
  {
    star: 'lena',
    artwork: 'product-vinyl',
    dayOffset: 8,
    hour: 19,
    durationMin: 45,
    title: '“Paper Moons” listening party',
    description: 'Twelve of us, side A, and the story behind each song.',
    capacity: 12,
    audienceCount: 7,
    fans: ['ines'],
  },
  {
    star: 'nina',
    artwork: 'scene-football-pitch',
    dayOffset: 12,
    hour: 10,
    durationMin: 120,
    title: 'Kickabout at the training ground',
    description: 'Five-a-side, then shirts and boots signed. Bring trainers.',
    venue: {
      name: 'Campo da Ribeira',
      address: 'Rua do Estádio 7, Lisbon',
      timeZone: 'Europe/Lisbon',
    },
    capacity: 30,
    audienceCount: 26,
    fans: [],
  },
  {
    star: 'theo',
    artwork: 'product-guitar',
    dayOffset: 2,
    hour: 20,
    durationMin: 45,
    title: 'Show me your guitar',
    description: 'Everyone plays thirty seconds. I promise to say something useful.',
    capacity: 10,
    audienceCount: 5,
    fans: ['kofi'],
  },
];

async function seedMeetup(context: AppContext, people: People, demo: DemoMeetup): Promise<void> {
  const { title, description, durationMin, capacity, venue } = demo;
  const starId = people.stars[demo.star];
  const timeZone = venue?.timeZone;
  const startAt = await findFreeStartAt(context, starId, demo, timeZone);
  const { terms } = buildMeetupInput(venue ? 'offline' : 'online', { startAt, capacity, timeZone });
  const { id } = await createMeetup(context, starId, {
    title,
    description,
    durationMin,
    terms: { ...terms, ...(venue && { venue }) },
    coverMediaId: await createArtworkMedia(context, demo.artwork, {
      ownerId: starId,
      purpose: 'cover',
    }),
  });
  for (const fan of demo.fans) await createPurchase(context, people.fans[fan], 'meetup', id);
  await sellAudienceSeats(context, id, demo.audienceCount);
}

export const seedMeetups: SeedStep = async (context, people) => {
  for (const demo of MEETUPS) await seedMeetup(context, people, demo);
};
