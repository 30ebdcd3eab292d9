import { eq } from 'drizzle-orm';
import type { AppContext } from '../../../context.js';
import { callSlots } from '../../../db/schema/calls.js';
import { purchases } from '../../../db/schema/ledger.js';
import { liveCalls } from '../../../db/schema/live-calls.js';
import { rooms } from '../../../db/schema/rooms.js';
import { runTransaction } from '../../../db/transaction.js';
import { AppError, requireFound } from '../../../http/errors.js';
import { MINUTE_MS } from '../../../lib/time.js';
import { getUserChannel, publishEvent } from '../../../realtime/publish.js';
import { listPresenceIntervals, lockRoom } from '../../rooms/presence.js';
import type { Room } from '../../rooms/service.js';
import { lockSlot, type CallSlot } from '../slots.js';
import { liveCallChangedEvent } from './events.js';
import { computeTimeline, type Side, type Timeline, type TimelineInput } from './timeline.js';

type LiveCallRow = typeof liveCalls.$inferSelect;
export type CallOutcome = NonNullable<LiveCallRow['outcome']>;

/** A booked slot with its live state. */
export interface Call extends LiveCallRow {
  slot: CallSlot;
  purchaseId: string;
  userIds: Record<Side, string>;
  /** Absent until someone enters the lobby. */
  room: Room | null;
  timelineInput: TimelineInput;
  /** As of now, or of the report or staff action that stopped the call. */
  timeline: Timeline;
}

export const getOtherSide = (side: Side): Side => (side === 'fan' ? 'star' : 'fan');

export async function findCall(context: AppContext, slotId: string): Promise<Call | undefined> {
  const [row] = await context.db
    .select({ live: liveCalls, slot: callSlots, room: rooms })
    .from(liveCalls)
    .innerJoin(callSlots, eq(callSlots.id, liveCalls.slotId))
    .leftJoin(rooms, eq(rooms.id, liveCalls.slotId))
    .where(eq(liveCalls.slotId, slotId));
  if (!row?.slot.bookedBy || !row.slot.purchaseId) return undefined;
  const { live, slot, room } = row;
  const toSide = (userId: string | null): Side => (userId === slot.starId ? 'star' : 'fan');
  const stoppedAt = live.stoppedAt?.getTime() ?? Infinity;
  const timelineInput: TimelineInput = {
    startAt: slot.startAt.getTime(),
    lengthMs: (slot.lengthMin + live.extraMinutes) * MINUTE_MS,
    hangUp:
      live.stopCause === 'hang_up' ? { side: toSide(live.stoppedBy), at: stoppedAt } : undefined,
    intervals: (await listPresenceIntervals(context, slotId)).map((interval) => ({
      side: toSide(interval.userId),
      from: interval.connectedAt.getTime(),
      to: interval.disconnectedAt?.getTime() ?? Infinity,
      isServerFault: interval.isServerFault,
    })),
  };
  const until = Math.min(
    Date.now(),
    room?.endedAt?.getTime() ?? Infinity,
    live.stopCause === 'report' ? stoppedAt : Infinity,
  );
  return {
    ...live,
    slot,
    room,
    purchaseId: row.slot.purchaseId,
    userIds: { fan: row.slot.bookedBy, star: slot.starId },
    timelineInput,
    timeline: computeTimeline(timelineInput, until),
  };
}

/** Locks in checkout's order, purchase before slot, and then the room. */
export async function lockCall(context: AppContext, slotId: string): Promise<Call | undefined> {
  await context.db
    .select({ id: purchases.id })
    .from(purchases)
    .where(eq(purchases.itemId, slotId))
    .for('no key update');
  await lockSlot(context, slotId);
  await lockRoom(context, slotId);
  return findCall(context, slotId);
}

export function findSide(call: Call, userId: string): Side | undefined {
  if (userId === call.userIds.star) return 'star';
  return userId === call.userIds.fan ? 'fan' : undefined;
}

/** To anyone but its two participants, a call does not exist. */
export function requireParticipant(call: Call | undefined, userId: string) {
  const side = call && findSide(call, userId);
  return requireFound(call && side && { call, side }, 'Call');
}

/** Runs `callback` in a transaction that holds the call's locks. */
export function changeCall<Result>(
  context: AppContext,
  { slotId, userId }: { slotId: string; userId: string },
  callback: (context: AppContext, call: Call, side: Side) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (context) => {
    const { call, side } = requireParticipant(await lockCall(context, slotId), userId);
    return callback(context, call, side);
  });
}

export function publishCallChange(context: AppContext, call: Call): void {
  for (const userId of Object.values(call.userIds)) {
    publishEvent(context, liveCallChangedEvent, {
      type: 'live_call_changed',
      channel: getUserChannel(userId),
      slotId: call.slotId,
    });
  }
}

export async function updateCall(
  context: AppContext,
  call: Call,
  changes: Partial<LiveCallRow>,
): Promise<void> {
  await context.db.update(liveCalls).set(changes).where(eq(liveCalls.slotId, call.slotId));
  publishCallChange(context, call);
}

/** True from the moment the call is decided, even before its job has stored the outcome. */
export const isCallOver = ({ outcome, slot, room, timeline }: Call) =>
  outcome !== null ||
  slot.status !== 'booked' ||
  Boolean(room?.endedAt) ||
  timeline.endedAt !== undefined;

export const isCallRunning = (call: Call) =>
  call.timeline.startedAt !== undefined && call.stopCause === null && !isCallOver(call);

export function assertCallRunning(call: Call): void {
  if (isCallRunning(call)) return;
  throw new AppError(409, 'call_not_running', `Call ${call.slotId} has not started or is over`);
}
