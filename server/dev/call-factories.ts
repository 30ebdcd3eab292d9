import { eq } from 'drizzle-orm';
import type { AppContext } from '../src/context.js';
import { callSlots } from '../src/db/schema/calls.js';
import { runTransaction } from '../src/db/transaction.js';
import { acceptCallRules } from '../src/features/calls/book-slot.js';
import { insertSlots, type CallSlot, type NewCallSlot } from '../src/features/calls/slots.js';
import { requireFound } from '../src/http/errors.js';
import { createPurchase } from './factories.js';

type SlotOptions = Pick<NewCallSlot, 'starId' | 'startAt'> & Partial<NewCallSlot>;
type BookingOptions = SlotOptions & { fanId: string; namePronunciation?: string; note?: string };

export async function createOpenSlot(context: AppContext, options: SlotOptions): Promise<CallSlot> {
  const [slot] = await runTransaction(context, (context) =>
    insertSlots(context, [{ lengthMin: 10, priceCents: 4999, ...options }]),
  );
  return requireFound(slot, 'Inserted call slot');
}

/** Creates a slot and buys it through checkout, so `startAt` must be in the future. */
export async function createBookedSlot(
  context: AppContext,
  { fanId, namePronunciation = '', note = '', ...options }: BookingOptions,
): Promise<CallSlot & { bookedBy: string; purchaseId: string }> {
  const slot = await createOpenSlot(context, options);
  await acceptCallRules(context, fanId);
  const purchaseId = await createPurchase(context, fanId, 'call', slot.id);
  const details = { namePronunciation, note };
  await context.db.update(callSlots).set(details).where(eq(callSlots.id, slot.id));
  return { ...slot, ...details, status: 'booked', bookedBy: fanId, purchaseId };
}
