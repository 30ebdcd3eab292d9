import { and, eq, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { callSlots } from '../../db/schema/calls.js';
import { AppError, requireFound } from '../../http/errors.js';
import type { ProductHandler } from '../ledger/product-handler.js';
import { assertAdult } from '../users/session-user.js';
import { bookSlot, hasAcceptedCallRules } from './book-slot.js';
import { revokeBooking } from './cancellation.js';
import { buildOnSaleFilter, getCallPath, getSlotEndAt, type CallSlot } from './slots.js';

async function assertNoOverlappingBooking(context: AppContext, fanId: string, slot: CallSlot) {
  const isOverlapping = and(
    eq(callSlots.bookedBy, fanId),
    eq(callSlots.status, 'booked'),
    lt(callSlots.startAt, getSlotEndAt(slot)),
    sql`${callSlots.startAt} + make_interval(mins => ${callSlots.lengthMin}) > ${slot.startAt}`,
  );
  if ((await context.db.$count(callSlots, isOverlapping)) > 0) {
    throw new AppError(409, 'call_overlap', `User ${fanId} has a call during slot ${slot.id}`);
  }
}

export const callProduct: ProductHandler = {
  async getPrice(context, buyer, itemId) {
    const [row] = await context.db.select().from(callSlots).where(eq(callSlots.id, itemId));
    const slot = requireFound(row, `Call slot ${itemId}`);
    assertAdult(buyer);
    if (!(await hasAcceptedCallRules(context, buyer.id))) {
      throw new AppError(403, 'call_rules_required', `User ${buyer.id} has not accepted the rules`);
    }
    await assertNoOverlappingBooking(context, buyer.id, slot);
    return {
      sellerIds: [slot.starId],
      title: `${slot.lengthMin} min`,
      path: getCallPath(itemId),
      amountCents: slot.priceCents,
      paymentMethod: 'store',
      dueAt: slot.startAt,
    };
  },

  async reserveItem({ db }, { itemId, buyerId }) {
    const reservedSlots = await db
      .update(callSlots)
      .set({ reservedBy: buyerId })
      .where(and(eq(callSlots.id, itemId), buildOnSaleFilter()))
      .returning({ id: callSlots.id });
    if (reservedSlots.length === 0) {
      throw new AppError(409, 'slot_unavailable', `Call slot ${itemId} is not on sale`);
    }
  },

  async releaseItem({ db }, { itemId, buyerId }) {
    await db
      .update(callSlots)
      .set({ reservedBy: null })
      .where(and(eq(callSlots.id, itemId), eq(callSlots.reservedBy, buyerId)));
  },

  fulfillPurchase: bookSlot,
  revokeItem: revokeBooking,
};
