import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { certificates } from '../../src/db/schema/learning-sessions.js';
import { purchases } from '../../src/db/schema/ledger.js';
import { notifications } from '../../src/db/schema/notifications.js';
import { presenceIntervals } from '../../src/db/schema/rooms.js';
import { passLearners } from '../../src/features/learning-sessions/certificates.js';
import type { LearningSessionInput } from '../../src/features/learning-sessions/schemas.js';
import { openEventRoom } from '../../src/features/seats/lifecycle.js';
import { getEventPath } from '../../src/features/seats/notifications.js';
import { getEvent, listSeats } from '../../src/features/seats/records.js';
import { getEndAt } from '../../src/features/seats/timing.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/lib/time.js';
import { createLearningSession, moveEvent } from '../event-factories.js';
import { createPurchase } from '../factories.js';
import { createArtworkMedia } from './artwork.js';
import { findFreeStartAt, sellAudienceSeats, type DemoTime } from './audience.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

interface DemoSession
  extends
    DemoTime,
    Pick<LearningSessionInput, 'title' | 'description' | 'objectives' | 'capacity' | 'priceCents'> {
  star: keyof People['stars'];
  artwork: string;
  audienceCount: number;
  fans: (keyof People['fans'])[];
  /** For a past session: the fans whom the star has passed. */
  passedFans?: (keyof People['fans'])[];
}

/** Minutes that each attendee of a past session missed, in booking order and repeating. */
const MISSED_MINUTES = [3, 0, 21, 1, 6];

const SESSIONS: DemoSession[] = [
  {
    star: 'paolo',
    artwork: 'scene-kitchen',
    dayOffset: 6,
    hour: 11,
    durationMin: 60,
    title: 'Fresh pasta, from flour to plate',
    description:
      'Cook along with me. You need 00 flour, four eggs, a rolling pin and a clear table.',
    objectives: ['Mix and rest a silky egg dough', 'Roll and cut tagliatelle by hand'],
    capacity: 40,
    priceCents: 2499,
    audienceCount: 34,
    fans: [],
  },
  {
    star: 'lena',
    artwork: 'scene-recording-studio',
    dayOffset: 0,
    hour: 20,
    durationMin: 45,
    title: 'Write a chorus that sticks',
    description: 'We take “Paper Moons” apart, then write a new chorus together. Bring a notebook.',
    objectives: [
      'Find the one line a song is about',
      'Shape a melody around it',
      'Know when to stop',
    ],
    capacity: 30,
    priceCents: 1999,
    audienceCount: 19,
    fans: ['niamh', 'ines', 'kofi'],
  },
  {
    star: 'dev',
    artwork: 'scene-cricket-stadium',
    dayOffset: 3,
    hour: 9,
    durationMin: 60,
    title: 'The cover drive, step by step',
    description: 'A bat, a tennis ball and two meters of space are enough.',
    objectives: [
      'Set your stance and grip',
      'Read the length early',
      'Practice alone with three drills',
    ],
    capacity: 60,
    priceCents: 1499,
    audienceCount: 27,
    fans: [],
  },
  {
    star: 'amara',
    artwork: 'scene-film-set',
    dayOffset: 9,
    hour: 18,
    durationMin: 90,
    title: 'Self-tapes that get a callback',
    description: 'I’ll show the tape that got me the lighthouse, and the eleven that didn’t.',
    objectives: [
      'Light and frame yourself with a phone',
      'Make a choice in the first five seconds',
    ],
    capacity: 20,
    priceCents: 3499,
    audienceCount: 20,
    fans: [],
  },
  {
    star: 'paolo',
    artwork: 'scene-plated-dish',
    dayOffset: -5,
    hour: 11,
    durationMin: 60,
    title: 'Risotto without fear',
    description: 'Hot stock, a wide pan and eighteen minutes of attention.',
    objectives: ['Toast the rice', 'Finish with butter, off the heat'],
    capacity: 40,
    priceCents: 2499,
    audienceCount: 24,
    fans: ['niamh', 'ruth'],
    passedFans: ['niamh', 'ruth'],
  },
  {
    star: 'lena',
    artwork: 'scene-concert',
    dayOffset: -1,
    hour: 17,
    durationMin: 60,
    title: 'Warm up like a touring singer',
    description: 'The twenty minutes I do before every show, and why each exercise is there.',
    objectives: ['Breathe from the ribs', 'Cross your break without strain'],
    capacity: 30,
    priceCents: 1999,
    audienceCount: 4,
    fans: ['tomas', 'ines', 'rex', 'ruth', 'kofi'],
  },
];

/** Records presence in a future session, then moves it into the past, which ends it. */
async function holdSession(context: AppContext, sessionId: string, startAt: Date): Promise<void> {
  const session = await getEvent(context, sessionId);
  const seats = (await listSeats(context, sessionId)).toSorted(
    (a, b) => +a.createdAt - +b.createdAt,
  );
  const buildInterval = (userId: string, missedMin = 0) => ({
    roomId: sessionId,
    userId,
    connectedAt: addMilliseconds(session.startAt, missedMin * MINUTE_MS),
    disconnectedAt: addMilliseconds(session.startAt, session.durationMin * MINUTE_MS),
  });
  await openEventRoom(context, session);
  await context.db
    .insert(presenceIntervals)
    .values([
      buildInterval(session.starId),
      ...seats.map(({ userId }, index) =>
        buildInterval(userId, MISSED_MINUTES[index % MISSED_MINUTES.length]),
      ),
    ]);
  const paidAt = addMilliseconds(startAt, -2 * DAY_MS);
  await context.db
    .update(purchases)
    .set({ dueAt: startAt, paidAt, createdAt: paidAt })
    .where(eq(purchases.itemId, sessionId));
  await moveEvent(context, sessionId, startAt);
  await context.db.delete(notifications).where(eq(notifications.path, getEventPath(session)));
}

async function seedSession(context: AppContext, people: People, demo: DemoSession): Promise<void> {
  const starId = people.stars[demo.star];
  const isPast = demo.dayOffset < 0;
  // Seats are sold only for the future, so a past session begins its life there.
  const salesTime = isPast ? { ...demo, dayOffset: 100 } : demo;
  const { id } = await createLearningSession(context, starId, {
    ...demo,
    startAt: (await findFreeStartAt(context, starId, salesTime)).toISOString(),
    coverMediaId: await createArtworkMedia(context, demo.artwork, {
      ownerId: starId,
      purpose: 'cover',
    }),
  });
  for (const fan of demo.fans) await createPurchase(context, people.fans[fan], 'session', id);
  await sellAudienceSeats(context, id, demo.audienceCount);
  if (isPast) await holdSession(context, id, await findFreeStartAt(context, starId, demo));
  if (!demo.passedFans) return;
  await passLearners(
    context,
    starId,
    id,
    demo.passedFans.map((fan) => people.fans[fan]),
  );
  const seatIds = (await listSeats(context, id)).map((seat) => seat.id);
  await context.db
    .update(certificates)
    .set({ issuedAt: getEndAt(await getEvent(context, id)) })
    .where(inArray(certificates.seatId, seatIds));
}

export const seedLearningSessions: SeedStep = async (context, people) => {
  for (const demo of SESSIONS) await seedSession(context, people, demo);
};
