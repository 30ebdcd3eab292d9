import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../src/context.js';
import { callSettings } from '../../src/db/schema/calls.js';
import { scheduleEntries } from '../../src/db/schema/schedule.js';
import { insertSlots } from '../../src/features/calls/slots.js';
import { createBookedSlot } from '../call-factories.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

const SLOT_INTERVAL_MIN = 15;

const NOTES: Record<keyof People['fans'], { namePronunciation: string; note: string }> = {
  niamh: {
    namePronunciation: 'NEEV',
    note: '“Paper Moons” got me through nursing school. I’d love to hear how you wrote it.',
  },
  tomas: { namePronunciation: 'TOO-mas', note: 'I start my first band next month. Any advice?' },
  ines: { namePronunciation: 'ee-NESS', note: 'Friday is my first concert on my own!' },
  kofi: { namePronunciation: 'KOH-fee', note: 'We had our first dance to “Long Drive Home”.' },
  ruth: { namePronunciation: '', note: 'Please say hello to your dog from me.' },
  rex: { namePronunciation: '', note: '' },
};

interface DemoRun {
  star: keyof People['stars'];
  dayOffsets: number[];
  hour: number;
  lengthMin: number;
  priceCents: number;
  /** One entry per slot of the day: its fan, or null while it is open. */
  fans: (keyof People['fans'] | null)[];
}

const createOpenRun = (slotCount: number) => Array.from({ length: slotCount }, () => null);
const LENA_RUN = { star: 'lena', hour: 22, lengthMin: 10, priceCents: 4999 } as const;

const RUNS: DemoRun[] = [
  { ...LENA_RUN, dayOffsets: [1], fans: ['ruth', 'rex'] },
  { ...LENA_RUN, dayOffsets: [2], fans: ['ines', null, null, null, 'kofi', null] },
  { ...LENA_RUN, dayOffsets: [3], fans: [null, 'tomas', null] },
  { ...LENA_RUN, dayOffsets: [4, 5, 8], fans: createOpenRun(6) },
  {
    star: 'dev',
    dayOffsets: [1, 4],
    hour: 7,
    lengthMin: 5,
    priceCents: 2999,
    fans: createOpenRun(4),
  },
  {
    star: 'amara',
    dayOffsets: [2, 6],
    hour: 22,
    lengthMin: 10,
    priceCents: 5999,
    fans: createOpenRun(3),
  },
  {
    star: 'paolo',
    dayOffsets: [3, 5],
    hour: 7,
    lengthMin: 10,
    priceCents: 3499,
    fans: createOpenRun(4),
  },
  {
    star: 'nina',
    dayOffsets: [5],
    hour: 7,
    lengthMin: 5,
    priceCents: 2499,
    fans: createOpenRun(5),
  },
];

async function seedRun(context: AppContext, people: People, run: DemoRun, firstStart: DateTime) {
  const starId = people.stars[run.star];
  const entries = await context.db
    .select()
    .from(scheduleEntries)
    .where(eq(scheduleEntries.starId, starId));
  for (const [index, fan] of run.fans.entries()) {
    const start = firstStart.plus({ minutes: index * SLOT_INTERVAL_MIN });
    const startAt = start.toJSDate();
    const endAt = start.plus({ minutes: SLOT_INTERVAL_MIN }).toJSDate();
    // Other demo events are relative to now as well, so any time of day can be taken.
    if (entries.some((entry) => entry.startAt < endAt && entry.endAt > startAt)) continue;
    const slot = { starId, startAt, lengthMin: run.lengthMin, priceCents: run.priceCents };
    if (fan) await createBookedSlot(context, { ...slot, ...NOTES[fan], fanId: people.fans[fan] });
    else await insertSlots(context, [slot]);
  }
}

export const seedCalls: SeedStep = async (context, people) => {
  await context.db.insert(callSettings).values([
    { starId: people.stars.lena, excludedTopics: ['Relationships', 'Where I live', 'Politics'] },
    { starId: people.stars.dev, excludedTopics: ['Team selection', 'Betting'] },
  ]);

  const now = DateTime.now();
  const nextRunStart = now.startOf('hour').plus({ minutes: now.minute < 30 ? 60 : 90 });
  await seedRun(
    context,
    people,
    { ...LENA_RUN, dayOffsets: [], fans: ['niamh', 'tomas', 'ines', 'kofi'] },
    nextRunStart,
  );
  for (const run of RUNS) {
    for (const days of run.dayOffsets) {
      await seedRun(
        context,
        people,
        run,
        now.startOf('day').plus({ days }).set({ hour: run.hour }),
      );
    }
  }
};
