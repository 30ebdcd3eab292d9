import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import type { AppContext } from '../../src/context.js';
import {
  auditionEntries,
  auditionRounds,
  auditions,
  auditionSubmissions,
} from '../../src/db/schema/auditions.js';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.js';
import { createArtworkMedia } from './artwork.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

const ARTWORK_NAMES = { niamh: 'fan-1', ines: 'fan-3', kofi: 'fan-4', ruth: 'fan-5' };
const VIDEO_DURATION_MS = 4000;

type Entry = typeof auditionEntries.$inferInsert;

interface DemoEntry extends Pick<Entry, 'status' | 'round' | 'isShowcased'> {
  fan: keyof typeof ARTWORK_NAMES;
  /** The first round's feedback. */
  feedback?: string;
}

interface DemoAudition extends Pick<typeof auditions.$inferInsert, 'field' | 'title' | 'brief'> {
  artwork: string;
  openDay: number;
  rounds: [closeDay: number, task: string][];
  publishedRoundCount: number;
  entries: DemoEntry[];
}

const AUDITIONS: DemoAudition[] = [
  {
    field: 'music',
    title: 'Open for Lena Marlowe',
    brief:
      'One singer opens the last night of Lena’s summer tour. No band or studio needed: a quiet room and a phone will do. We listen for a voice that we would know again.',
    artwork: 'scene-concert',
    openDay: -2,
    rounds: [
      [6, 'Sing a verse and a chorus of any song, unaccompanied.'],
      [16, 'Make one of Lena’s songs your own.'],
      [26, 'Perform a full song as you would on the night.'],
    ],
    publishedRoundCount: 0,
    entries: [{ fan: 'ines' }, { fan: 'kofi' }],
  },
  {
    field: 'cooking',
    title: 'A seat in Paolo’s kitchen',
    brief: 'Cook beside Paolo for a week, and put one dish of your own on his spring menu.',
    artwork: 'scene-kitchen',
    openDay: -12,
    rounds: [
      [-3, 'Cook the dish that tastes like home, and tell us why.'],
      [5, 'Make fresh pasta from flour to plate in five minutes of video.'],
    ],
    publishedRoundCount: 1,
    entries: [
      {
        fan: 'niamh',
        status: 'shortlisted',
        round: 2,
        feedback: 'Calm hands and a lovely story. Next time, show us the seasoning.',
      },
      { fan: 'ruth', status: 'submitted', round: 2 },
      { fan: 'kofi', status: 'eliminated' },
    ],
  },
  {
    field: 'acting',
    title: 'One line in “The Last Lighthouse”',
    brief: 'Season two needs a ferry passenger with one unforgettable line. It could be yours.',
    artwork: 'scene-film-set',
    openDay: -14,
    rounds: [
      [-1, 'Say “I thought you’d left” three ways.'],
      [9, 'Play the scene that we send with your results.'],
    ],
    publishedRoundCount: 0,
    entries: [{ fan: 'ruth' }, { fan: 'kofi' }, { fan: 'ines' }],
  },
  {
    field: 'sports',
    title: 'Train with Nina Duarte',
    brief: 'Two players join Nina for a full day of preseason training.',
    artwork: 'scene-football-pitch',
    openDay: -40,
    rounds: [[-20, 'Show us your best minute with a ball.']],
    publishedRoundCount: 1,
    entries: [
      { fan: 'kofi', status: 'winner', isShowcased: true },
      { fan: 'ines', status: 'winner' },
      { fan: 'niamh', status: 'eliminated', feedback: 'Great first touch. Keep your head up.' },
    ],
  },
];

const getDayTime = (day: number) => addMilliseconds(new Date(), day * DAY_MS);

async function createVideo(context: AppContext, name: string, ownerId: string, targetId: string) {
  const id = await createArtworkMedia(context, `portrait-${name}`, {
    ownerId,
    purpose: 'audition',
    kind: 'video',
    durationMs: VIDEO_DURATION_MS,
    targetType: 'audition_entry',
    targetId,
  });
  await copyFile(
    new URL(`../art/audition-${name}.mp4`, import.meta.url),
    context.adapters.mediaStorage.getFilePath(id, 'video.mp4'),
  );
  return id;
}

async function seedEntry(context: AppContext, people: People, auditionId: string, demo: DemoEntry) {
  const { fan, feedback, ...values } = demo;
  const entryId = randomUUID();
  const userId = people.fans[fan];
  await context.db.insert(auditionEntries).values({ ...values, id: entryId, auditionId, userId });

  const videoCount = (demo.round ?? 1) - (demo.status === 'shortlisted' ? 1 : 0);
  for (let round = 1; round <= videoCount; round++) {
    const id = randomUUID();
    await context.db.insert(auditionSubmissions).values({
      id,
      entryId,
      round,
      videoMediaId: await createVideo(context, ARTWORK_NAMES[fan], userId, id),
      visibility: 'visible',
      decision: getDecision(demo, round),
      feedback: round === 1 ? feedback : undefined,
    });
  }
}

function getDecision({ status, round: lastRound = 1 }: DemoEntry, round: number) {
  if (round < lastRound || status === 'winner') return 'shortlist';
  return status === 'eliminated' ? 'eliminate' : null;
}

export const seedAuditions: SeedStep = async (context, people) => {
  for (const { artwork, openDay, rounds, publishedRoundCount, entries, ...values } of AUDITIONS) {
    const id = randomUUID();
    const creatorId = people.staff.jo;
    const cover = { ownerId: creatorId, targetType: 'audition', targetId: id } as const;
    await context.db.insert(auditions).values({
      ...values,
      id,
      creatorId,
      coverMediaId: await createArtworkMedia(context, artwork, { ...cover, purpose: 'cover' }),
      opensAt: getDayTime(openDay),
      currentRound: Math.min(publishedRoundCount + 1, rounds.length),
      completedAt: publishedRoundCount === rounds.length ? getDayTime(-1) : null,
      visibility: 'visible',
    });
    await context.db.insert(auditionRounds).values(
      rounds.map(([closeDay, task], index) => ({
        auditionId: id,
        round: index + 1,
        task,
        closesAt: getDayTime(closeDay),
        publishedAt: index < publishedRoundCount ? getDayTime(closeDay + 1) : null,
      })),
    );
    for (const entry of entries) await seedEntry(context, people, id, entry);
  }
};
