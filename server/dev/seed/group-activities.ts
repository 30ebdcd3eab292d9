import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import { groupActivities, groupEntries, groupVotes } from '../../src/db/schema/group-activities.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/lib/time.js';
import { createArtworkMedia } from './artwork.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

type StarName = keyof People['stars'];
type FanName = keyof People['fans'];
type DemoSide = [star: StarName, voteCount: number, stance?: string];
type DemoEntry = [author: FanName, side: StarName, likeCount: number, text: string, art?: string];

interface DemoActivity {
  title: string;
  description?: string;
  sides: [DemoSide, DemoSide];
  hours: [start: number, end: number];
  entries?: DemoEntry[];
  /** The side that Niamh voted for. */
  vote?: StarName;
}

const ACTIVITIES: DemoActivity[] = [
  {
    title: 'What makes a song: the words or the riff?',
    sides: [
      ['lena', 4536, 'The words'],
      ['theo', 3864, 'The riff'],
    ],
    hours: [-21, 3.2],
    entries: [
      ['ruth', 'lena', 612, 'Nobody ever got a riff tattooed on their arm.'],
      ['kofi', 'theo', 548, 'Four notes and a whole stadium knows.'],
      ['ines', 'lena', 377, 'One line got me through a whole winter. I can’t say that of a chord.'],
      ['tomas', 'theo', 290, 'I sang along for years before I spoke English. That was the riff.'],
    ],
  },
  {
    title: 'The Sunday cook-off',
    description: 'Post a photo of what you cooked this weekend. Burnt edges welcome.',
    sides: [
      ['paolo', 1211],
      ['maya', 1302],
    ],
    hours: [-30, 42],
    entries: [
      [
        'ines',
        'paolo',
        204,
        'Third attempt, and the first that I let anyone see.',
        'scene-plated-dish',
      ],
      [
        'ruth',
        'maya',
        188,
        'My kitchen at five in the morning, before the flour storm.',
        'scene-kitchen',
      ],
    ],
  },
  {
    title: 'Which is harder: a last-ball six or a last-minute penalty?',
    sides: [
      ['dev', 0, 'The six'],
      ['nina', 0, 'The penalty'],
    ],
    hours: [26, 74],
  },
  {
    title: 'Best seat at a concert: front row or by the speakers?',
    sides: [
      ['lena', 5120, 'Front row'],
      ['kiko', 3348, 'By the speakers'],
    ],
    hours: [-220, -172],
    entries: [['tomas', 'lena', 731, 'You can’t catch a set list from beside a speaker.']],
    vote: 'lena',
  },
  {
    title: 'The homemade poster contest',
    description: 'One poster for your star’s next night. Glitter counts.',
    sides: [
      ['amara', 2981],
      ['lena', 2760],
    ],
    hours: [-560, -490],
    vote: 'lena',
  },
];

async function seedEntries(context: AppContext, people: People, id: string, demo: DemoActivity) {
  for (const [author, side, likeCount, text, artwork] of demo.entries ?? []) {
    const entryId = randomUUID();
    const authorId = people.fans[author];
    const upload = { ownerId: authorId, targetType: 'group_entry', targetId: entryId } as const;
    await context.db.insert(groupEntries).values({
      id: entryId,
      activityId: id,
      groupId: people.stars[side],
      authorId,
      text,
      likeCount,
      mediaIds: artwork
        ? [await createArtworkMedia(context, artwork, { ...upload, purpose: 'group_entry' })]
        : [],
      visibility: 'visible',
      createdAt: addMilliseconds(new Date(), demo.hours[0] * HOUR_MS + likeCount * MINUTE_MS),
    });
  }
}

export const seedGroupActivities: SeedStep = async (context, people) => {
  for (const demo of ACTIVITIES) {
    const id = randomUUID();
    const [[starA, votesA, stanceA = ''], [starB, votesB, stanceB = '']] = demo.sides;
    await context.db.insert(groupActivities).values({
      id,
      type: stanceA ? 'debate' : 'competition',
      title: demo.title,
      description: demo.description ?? '',
      groupAId: people.stars[starA],
      groupBId: people.stars[starB],
      stanceA,
      stanceB,
      votesA,
      votesB,
      startAt: addMilliseconds(new Date(), demo.hours[0] * HOUR_MS),
      endAt: addMilliseconds(new Date(), demo.hours[1] * HOUR_MS),
    });
    await seedEntries(context, people, id, demo);
    if (demo.vote) {
      const vote = { activityId: id, userId: people.fans.niamh, groupId: people.stars[demo.vote] };
      await context.db.insert(groupVotes).values(vote);
    }
  }
};
