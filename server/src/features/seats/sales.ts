import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { tickets } from '../../db/schema/meetups.js';
import { seats } from '../../db/schema/seats.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import type { ProductHandler, ProductQuote, Purchase } from '../ledger/product-handler.js';
import { cancelBookingPurchase } from '../ledger/refunds.js';
import { cancelReminders } from '../notifications/service.js';
import { updateRoomMember } from '../rooms/service.js';
import {
  getEventPath,
  notifyAboutEvent,
  scheduleEventReminders,
  seatNotifications,
} from './notifications.js';
import { findSeat, getEvent, getSeat, lockEvent, updateEvent, type Seat } from './records.js';
import { getRoomOpensAt, isEventUpcoming, type HostedEventRow } from './timing.js';

/** Locks the event, so that it can be neither edited nor cancelled before `reserveItem`. */
export async function quoteSeat(
  context: AppContext,
  kind: HostedEventRow['kind'],
  buyerId: string,
  eventId: string,
): Promise<ProductQuote> {
  const row = await lockEvent(context, eventId);
  const isListed = row.kind === kind && row.visibility === 'visible';
  const event = requireFound(isListed ? row : undefined, `Event ${eventId}`);
  if (await findSeat(context, eventId, buyerId)) {
    throw new AppError(
      409,
      'seat_already_booked',
      `User ${buyerId} has a seat at event ${eventId}`,
    );
  }
  if (!isEventUpcoming(event)) {
    throw new AppError(409, 'event_sales_closed', `Event ${eventId} has started or was cancelled`);
  }
  const tomorrow = addMilliseconds(new Date(), DAY_MS);
  return {
    sellerIds: [event.starId],
    title: event.title,
    imageMediaId: event.coverMediaId,
    path: getEventPath(event),
    amountCents: event.priceCents,
    paymentMethod: event.mode === 'online' ? 'store' : 'card',
    dueAt: event.startAt,
    paymentDueAt: event.startAt < tomorrow ? event.startAt : tomorrow,
  };
}

async function reserveSeat(context: AppContext, eventId: string): Promise<void> {
  const { takenCount, capacity } = await lockEvent(context, eventId);
  if (takenCount >= capacity) {
    throw new AppError(409, 'event_sold_out', `Event ${eventId} has reached capacity ${capacity}`);
  }
  await updateEvent(context, eventId, { takenCount: takenCount + 1 });
}

async function releaseSeat(context: AppContext, eventId: string): Promise<void> {
  const { takenCount } = await lockEvent(context, eventId);
  await updateEvent(context, eventId, { takenCount: takenCount - 1 });
}

/** Turns the buyer's reservation into a seat. */
export async function bookSeat(context: AppContext, purchase: Purchase) {
  const event = await getEvent(context, purchase.itemId);
  const [seat] = await context.db
    .insert(seats)
    .values({ eventId: event.id, userId: purchase.buyerId, purchaseId: purchase.id })
    .returning();
  await scheduleEventReminders(context, event, purchase.buyerId);
  await notifyAboutEvent(
    context,
    event,
    [event.starId],
    seatNotifications.seatBooked,
    purchase.buyerId,
  );
  return { event, seat: requireFound(seat, 'Inserted seat') };
}

/** Deletes the seat with its ticket or certificate. The caller settles the money. */
async function revokeSeat(context: AppContext, purchaseId: string): Promise<void> {
  const [seat] = await context.db.delete(seats).where(eq(seats.purchaseId, purchaseId)).returning();
  if (!seat) return;
  await releaseSeat(context, seat.eventId);
  await cancelReminders(context, seat.eventId, seat.userId);
  await updateRoomMember(
    context,
    { roomId: seat.eventId, userId: seat.userId },
    { isRemoved: true },
  );
}

/** The part of a `ProductHandler` that is the same for learning sessions and meetups. */
export const seatInventory = {
  reserveItem: (context, intent) => reserveSeat(context, intent.itemId),
  releaseItem: (context, intent) => releaseSeat(context, intent.itemId),
  async revokeItem(context, purchase) {
    await lockEvent(context, purchase.itemId);
    await revokeSeat(context, purchase.id);
  },
} satisfies Partial<ProductHandler>;

async function isSeatCancellable(context: AppContext, event: HostedEventRow, seat: Seat) {
  if (!isEventUpcoming(event)) return false;
  if (event.mode === 'online') return getRoomOpensAt(event) > new Date();
  const [ticket] = await context.db.select().from(tickets).where(eq(tickets.seatId, seat.id));
  return !ticket?.checkedInAt;
}

export async function cancelSeat(
  context: AppContext,
  userId: string,
  eventId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const event = await lockEvent(context, eventId);
    const seat = await getSeat(context, eventId, userId);
    if (!(await isSeatCancellable(context, event, seat))) {
      throw new AppError(409, 'seat_not_cancellable', `Admission to event ${eventId} has begun`);
    }
    await revokeSeat(context, seat.purchaseId);
    await cancelBookingPurchase(context, seat.purchaseId, event.startAt);
  });
}
