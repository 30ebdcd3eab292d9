import { and, asc, eq, getTableColumns, gte, isNotNull, isNull, lt, or } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { callRatings, callSlots } from '../../db/schema/calls.js';
import { refunds } from '../../db/schema/ledger.js';
import { AppError, requireFound } from '../../http/errors.js';
import { selectUserSummary } from '../users/summary.js';
import { listBlockedUserIds } from '../visibility/blocks.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { publishBookingChange } from './events.js';
import { buildUpcomingFilter } from './scheduling.js';
import type { NoteInput } from './schemas.js';
import { getCallSettings } from './slots.js';

function selectBookings({ db }: AppContext) {
  return db
    .select({
      ...getTableColumns(callSlots),
      star: selectUserSummary(callSlots.starId),
      fan: selectUserSummary(callSlots.bookedBy),
    })
    .from(callSlots);
}

export async function getOwnSlot(context: AppContext, userId: string, slotId: string) {
  const isParticipant = or(eq(callSlots.starId, userId), eq(callSlots.bookedBy, userId));
  const [slot] = await selectBookings(context).where(and(eq(callSlots.id, slotId), isParticipant));
  return requireFound(slot, `Call slot ${slotId}`);
}

async function findRefundMethod({ db }: AppContext, purchaseId: string | null) {
  if (!purchaseId) return null;
  const [refund] = await db.select().from(refunds).where(eq(refunds.purchaseId, purchaseId));
  return refund?.method ?? null;
}

export async function getBookingDetail(context: AppContext, viewerId: string, slotId: string) {
  const slot = await getOwnSlot(context, viewerId, slotId);
  const [rating] = await context.db
    .select()
    .from(callRatings)
    .where(and(eq(callRatings.slotId, slotId), eq(callRatings.raterId, viewerId)));
  const blockedUserIds = await listBlockedUserIds(context, viewerId);
  const isFanBlocked = blockedUserIds.some((userId) => userId === slot.bookedBy);
  const purchaseId = slot.bookedBy === viewerId ? slot.purchaseId : null;
  return {
    ...slot,
    ...(isFanBlocked && { note: '', namePronunciation: '' }),
    excludedTopics: (await getCallSettings(context, slot.starId)).excludedTopics,
    purchaseId,
    refundMethod: await findRefundMethod(context, purchaseId),
    rating: rating ?? null,
  };
}

/** The fan's calls that have no outcome yet, the soonest first. */
export async function listFanBookings(context: AppContext, fanId: string, query: PageQuery) {
  const keyset = buildKeyset(query, callSlots.startAt, callSlots.id, 'asc');
  const slots = await selectBookings(context)
    .where(and(eq(callSlots.bookedBy, fanId), eq(callSlots.status, 'booked'), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(slots, query, (slot) => slot.startAt);
}

/** The star's future slots, and the booked ones that are under way. */
export async function listStarSlots(context: AppContext, starId: string, query: PageQuery) {
  const keyset = buildKeyset(query, callSlots.startAt, callSlots.id, 'asc');
  const isBooked = and(eq(callSlots.starId, starId), eq(callSlots.status, 'booked'));
  const slots = await selectBookings(context)
    .where(and(or(buildUpcomingFilter(starId), isBooked), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(slots, query, (slot) => slot.startAt);
}

/**
 * Today's bookings in `timeZone`, finished ones included. The day is extended by an hour at its
 * end, and by any call still under way, so that a run of calls continues across midnight.
 */
export function listTodayBookings(context: AppContext, starId: string, timeZone: string) {
  const now = DateTime.now().setZone(timeZone);
  const endAt = DateTime.max(now.endOf('day'), now.plus({ hours: 1 }));
  return selectBookings(context)
    .where(
      and(
        eq(callSlots.starId, starId),
        isNotNull(callSlots.bookedBy),
        isNull(callSlots.cancelledAt),
        or(gte(callSlots.startAt, now.startOf('day').toJSDate()), eq(callSlots.status, 'booked')),
        lt(callSlots.startAt, endAt.toJSDate()),
        buildAuthorFilter(starId, callSlots.bookedBy),
      ),
    )
    .orderBy(asc(callSlots.startAt));
}

export async function saveCallNote(
  context: AppContext,
  fanId: string,
  slotId: string,
  input: NoteInput,
): Promise<void> {
  const isOwnBooking = and(eq(callSlots.id, slotId), eq(callSlots.bookedBy, fanId));
  const [row] = await context.db.select().from(callSlots).where(isOwnBooking);
  const slot = requireFound(row, `Call slot ${slotId}`);
  if (slot.status !== 'booked') {
    throw new AppError(409, 'call_closed', `Call slot ${slotId} has status ${slot.status}`);
  }
  await context.db.update(callSlots).set(input).where(isOwnBooking);
  publishBookingChange(context, slot);
}
