import { and, eq, gt, inArray } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { callSettings, callSlots } from '../../db/schema/calls.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { sendSlotAlertsJob } from './alerts.js';
import type { BatchInput, SettingsInput } from './schemas.js';
import { insertSlots } from './slots.js';

const MAX_DAYS_AHEAD = 90;
/** Bounds the slot picker's response, which is not paginated. */
const MAX_UPCOMING_SLOTS = 500;

export const buildUpcomingFilter = (starId: string) =>
  and(
    eq(callSlots.starId, starId),
    inArray(callSlots.status, ['open', 'booked']),
    gt(callSlots.startAt, new Date()),
  );

function listDates({ firstDate, lastDate, weekdays }: BatchInput): string[] {
  const firstDay = DateTime.fromISO(firstDate, { zone: 'utc' });
  const lastDay = DateTime.fromISO(lastDate, { zone: 'utc' });
  if (firstDay < DateTime.utc().minus({ days: 2 })) {
    throw new AppError(400, 'slot_in_past', `firstDate ${firstDate} has passed`);
  }
  if (lastDay > DateTime.utc().plus({ days: MAX_DAYS_AHEAD })) {
    throw new AppError(
      400,
      'slot_too_far_ahead',
      `lastDate ${lastDate} is more than ${MAX_DAYS_AHEAD} days ahead`,
      { maxDays: MAX_DAYS_AHEAD },
    );
  }
  const dates: string[] = [];
  for (let day = firstDay; day <= lastDay; day = day.plus({ days: 1 })) {
    if (weekdays.includes(day.weekday)) dates.push(day.toFormat('yyyy-MM-dd'));
  }
  return dates;
}

/** Each day starts at the same wall-clock time, also across a daylight saving change. */
function listStartTimes(input: BatchInput): Date[] {
  const startTimes = listDates(input).flatMap((date) => {
    const firstStart = DateTime.fromISO(`${date}T${input.startTime}`, { zone: input.timeZone });
    return Array.from({ length: input.slotsPerDay }, (_, index) =>
      firstStart.plus({ minutes: index * (input.lengthMin + input.gapMin) }).toJSDate(),
    );
  });
  const [firstStartAt] = startTimes;
  if (!firstStartAt) {
    throw new AppError(
      400,
      'slot_batch_empty',
      'No date from firstDate to lastDate is in weekdays',
    );
  }
  if (firstStartAt <= new Date()) {
    throw new AppError(400, 'slot_in_past', `startAt ${firstStartAt.toISOString()} has passed`);
  }
  return startTimes;
}

async function assertSlotLimit(context: AppContext, starId: string, addedCount: number) {
  const slotCount = addedCount + (await context.db.$count(callSlots, buildUpcomingFilter(starId)));
  if (slotCount <= MAX_UPCOMING_SLOTS) return;
  throw new AppError(
    400,
    'too_many_slots',
    `slotCount ${slotCount} exceeds the limit of ${MAX_UPCOMING_SLOTS} upcoming slots`,
    { maxCount: MAX_UPCOMING_SLOTS },
  );
}

/** Creates every slot of the batch or none. The app chooses `batchId`, so a retry acts once. */
export function createSlotBatch(
  context: AppContext,
  starId: string,
  batchId: string,
  input: BatchInput,
): Promise<{ slotCount: number }> {
  return runTransaction(context, async (context) => {
    await lockId(context, starId);
    const isInBatch = and(eq(callSlots.batchId, batchId), eq(callSlots.starId, starId));
    const previousCount = await context.db.$count(callSlots, isInBatch);
    if (previousCount > 0) return { slotCount: previousCount };

    const startTimes = listStartTimes(input);
    await assertSlotLimit(context, starId, startTimes.length);
    const { lengthMin, priceCents } = input;
    await insertSlots(
      context,
      startTimes.map((startAt) => ({ starId, batchId, startAt, lengthMin, priceCents })),
    );
    await enqueueJob(context, sendSlotAlertsJob, { starId });
    return { slotCount: startTimes.length };
  });
}

/** Pausing stops new sales; existing bookings stand. */
export async function saveCallSettings(
  context: AppContext,
  starId: string,
  settings: SettingsInput,
): Promise<SettingsInput> {
  await runTransaction(context, async (context) => {
    await context.db
      .insert(callSettings)
      .values({ starId, ...settings })
      .onConflictDoUpdate({ target: callSettings.starId, set: settings });
    if (!settings.isPaused) await enqueueJob(context, sendSlotAlertsJob, { starId });
  });
  return settings;
}
