import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../src/context.js';
import { callSettings, callSlots } from '../../src/db/schema/calls.js';
import { purchases } from '../../src/db/schema/ledger.js';
import { liveCalls } from '../../src/db/schema/live-calls.js';
import { media } from '../../src/db/schema/media.js';
import { notifications } from '../../src/db/schema/notifications.js';
import { scheduleEntries } from '../../src/db/schema/schedule.js';
import { renderPhotoCard } from '../../src/features/calls/live/photo-card.js';
import { getCallPath, insertSlots } from '../../src/features/calls/slots.js';
import { deliverPurchase } from '../../src/features/ledger/earnings.js';
import { writeImageVariants } from '../../src/features/media/encode.js';
import { removeScheduleEntries } from '../../src/features/schedule/service.js';
import { createBookedSlot } from '../call-factories.js';
import { getArtworkPath } from './artwork.js';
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

async function createPhoto(
  context: AppContext,
  slot: { id: string; bookedBy: string },
  day: DateTime,
) {
  const card = await renderPhotoCard({
    starFrame: await readFile(getArtworkPath('portrait-singer')),
    fanFrame: await readFile(getArtworkPath('portrait-fan-1')),
    title: 'Lena & Niamh',
    date: day.toFormat('MMM d, yyyy', { locale: 'en' }).toUpperCase(),
  });
  const id = randomUUID();
  const directory = await context.adapters.mediaStorage.createDirectory(id);
  const cardPath = path.join(directory, 'card.jpg');
  await writeFile(cardPath, card);
  await context.db.insert(media).values({
    ...(await writeImageVariants(cardPath, directory)),
    id,
    ownerId: slot.bookedBy,
    purpose: 'call_photo',
    kind: 'image',
    status: 'approved',
    targetType: 'call',
    targetId: slot.id,
  });
  await rm(cardPath);
  return id;
}

/** Checkout sells only future slots, so the call is bought first and then moved into the past. */
async function seedCompletedCall(context: AppContext, { stars, fans }: People): Promise<void> {
  const start = DateTime.now().minus({ days: 6 }).set({ hour: 19 }).startOf('hour');
  const startAt = start.toJSDate();
  const slot = await createBookedSlot(context, {
    ...NOTES.niamh,
    starId: stars.lena,
    fanId: fans.niamh,
    startAt: start.plus({ days: 60 }).toJSDate(),
  });
  await removeScheduleEntries(context, [slot.id]);
  await context.db
    .update(callSlots)
    .set({ startAt, status: 'done' })
    .where(eq(callSlots.id, slot.id));
  await context.db
    .update(purchases)
    .set({ dueAt: startAt })
    .where(eq(purchases.id, slot.purchaseId));
  await context.db
    .update(liveCalls)
    .set({
      outcome: 'completed',
      startedAt: startAt,
      endedAt: start.plus({ minutes: slot.lengthMin }).toJSDate(),
      connectedSeconds: slot.lengthMin * 60,
      photoStatus: 'taken',
      photoMediaId: await createPhoto(context, slot, start),
    })
    .where(eq(liveCalls.slotId, slot.id));
  await context.db.delete(notifications).where(eq(notifications.path, getCallPath(slot.id)));
  await deliverPurchase(context, slot.purchaseId);
}

export const seedCalls: SeedStep = async (context, people) => {
  await context.db.insert(callSettings).values([
    { starId: people.stars.lena, excludedTopics: ['Relationships', 'Where I live', 'Politics'] },
    { starId: people.stars.dev, excludedTopics: ['Team selection', 'Betting'] },
  ]);

  await seedCompletedCall(context, people);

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
