import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { isConstraintViolation } from '../../db/errors.js';
import { scheduleEntries } from '../../db/schema/schedule.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';

type ScheduleEntry = typeof scheduleEntries.$inferInsert;

/** Inserts all entries or none: a star's calls, sessions and meetups never overlap. */
export async function addScheduleEntries(
  context: AppContext,
  entries: ScheduleEntry[],
): Promise<void> {
  try {
    await runTransaction(context, ({ db }) => db.insert(scheduleEntries).values(entries));
  } catch (error) {
    if (!isConstraintViolation(error, 'schedule_entries_no_overlap')) throw error;
    throw new AppError(409, 'schedule_conflict', 'An entry overlaps another entry of the star');
  }
}

export async function removeScheduleEntries(context: AppContext, ids: string[]): Promise<void> {
  await context.db.delete(scheduleEntries).where(inArray(scheduleEntries.id, ids));
}

export async function replaceScheduleEntry(
  context: AppContext,
  entry: ScheduleEntry,
): Promise<void> {
  await runTransaction(context, async (context) => {
    await context.db.delete(scheduleEntries).where(eq(scheduleEntries.id, entry.id));
    await addScheduleEntries(context, [entry]);
  });
}
