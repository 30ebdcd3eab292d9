import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { callSettings, callSlots } from '../../db/schema/calls.js';
import { requireFound } from '../../http/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import { addScheduleEntries } from '../schedule/service.js';

export const MIN_GAP_MIN = 2;

export type CallSlot = typeof callSlots.$inferSelect;
export type NewCallSlot = Pick<
  typeof callSlots.$inferInsert,
  'starId' | 'startAt' | 'lengthMin' | 'priceCents' | 'batchId'
>;

export const getCallPath = (slotId: string) => `/calls/${slotId}`;

export const getSlotEndAt = (slot: Pick<CallSlot, 'startAt' | 'lengthMin'>) =>
  addMilliseconds(slot.startAt, slot.lengthMin * MINUTE_MS);

/** Slots that a fan can start to buy now. */
export function buildOnSaleFilter() {
  return and(
    eq(callSlots.status, 'open'),
    isNull(callSlots.reservedBy),
    gt(callSlots.startAt, new Date()),
    sql`${callSlots.starId} not in (select star_id from call_settings where is_paused)`,
  );
}

/** A slot's schedule entry includes the gap after it, so the exclusion constraint enforces both. */
export async function insertSlots(context: AppContext, values: NewCallSlot[]): Promise<CallSlot[]> {
  const slots = await context.db.insert(callSlots).values(values).returning();
  await addScheduleEntries(
    context,
    slots.map((slot) => ({
      id: slot.id,
      starId: slot.starId,
      kind: 'call',
      startAt: slot.startAt,
      endAt: addMilliseconds(getSlotEndAt(slot), MIN_GAP_MIN * MINUTE_MS),
    })),
  );
  return slots;
}

export async function lockSlot(context: AppContext, slotId: string): Promise<CallSlot> {
  const [slot] = await context.db
    .select()
    .from(callSlots)
    .where(eq(callSlots.id, slotId))
    .for('no key update');
  return requireFound(slot, `Call slot ${slotId}`);
}

export async function getCallSettings(context: AppContext, starId: string) {
  const [settings] = await context.db
    .select()
    .from(callSettings)
    .where(eq(callSettings.starId, starId));
  return settings ?? { starId, excludedTopics: [], isPaused: false };
}
