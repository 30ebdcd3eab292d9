import type { AppContext } from '../../../context.js';
import { liveCalls } from '../../../db/schema/live-calls.js';
import { runTransaction } from '../../../db/transaction.js';
import { enqueueJob } from '../../../jobs/job.js';
import { addMilliseconds, SECOND_MS } from '../../../lib/time.js';
import { defineRoomJob } from '../../rooms/changes.js';
import { setForwardingWindow } from '../../rooms/service.js';
import type { CallSlot } from '../slots.js';
import { isCallOver, lockCall, publishCallChange, type Call } from './call.js';
import { finishCall } from './settlement.js';
import { ABSENCE_TIMEOUT_MS, computeTimeline } from './timeline.js';

/** After a report the room stays open this long at most, unforwarded, for the still frame. */
const EVIDENCE_TIMEOUT_MS = 10 * SECOND_MS;

export const syncCallJob = defineRoomJob('sync_call');

function scheduleSync(context: AppContext, slotId: string, runAt: Date): Promise<void> {
  return enqueueJob(context, syncCallJob, { roomId: slotId }, { runAt, key: `deadline:${slotId}` });
}

/** Call it when the slot is booked, so that the call is marked missed even if nobody comes. */
export async function scheduleLiveCall(
  context: AppContext,
  slot: Pick<CallSlot, 'id' | 'startAt'>,
): Promise<void> {
  await context.db.insert(liveCalls).values({ slotId: slot.id }).onConflictDoNothing();
  await scheduleSync(context, slot.id, addMilliseconds(slot.startAt, ABSENCE_TIMEOUT_MS));
}

/** With both sides in the lobby the window is set in advance, so media starts on the millisecond. */
async function applyProjection(context: AppContext, call: Call): Promise<void> {
  const { startedAt, endedAt = Date.now() } = computeTimeline(call.timelineInput, Infinity);
  const startsAt = startedAt === undefined ? null : new Date(startedAt);
  const endsAt = new Date(endedAt);
  await setForwardingWindow(context, call.slotId, { startsAt, endsAt: call.stoppedAt ?? endsAt });
  await scheduleSync(context, call.slotId, startsAt && startsAt > new Date() ? startsAt : endsAt);
  publishCallChange(context, call);
}

/** Brings the room, the deadline job and the money in line with the call's timeline. */
export async function syncCall(context: AppContext, slotId: string): Promise<void> {
  await runTransaction(context, async (context) => {
    const call = await lockCall(context, slotId);
    if (!call || call.outcome) return;
    if (isCallOver(call)) return finishCall(context, call);
    if (call.stopCause !== 'report' || !call.stoppedAt) return applyProjection(context, call);

    const evidenceDeadline = addMilliseconds(call.stoppedAt, EVIDENCE_TIMEOUT_MS);
    if (evidenceDeadline <= new Date()) return finishCall(context, call);
    const startsAt = call.room?.startsAt ?? null;
    await setForwardingWindow(context, slotId, { startsAt, endsAt: call.stoppedAt });
    await scheduleSync(context, slotId, evidenceDeadline);
  });
}
