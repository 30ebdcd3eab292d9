import { and, asc, eq, gt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../../context.js';
import { scheduleEntries } from '../../../db/schema/schedule.js';
import { AppError } from '../../../http/errors.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../../lib/time.js';
import { admitRoomMember, createRoom, updateRoomMember } from '../../rooms/service.js';
import type { CallSlot } from '../slots.js';
import {
  assertCallRunning,
  changeCall,
  isCallOver,
  isCallRunning,
  updateCall,
  type Call,
} from './call.js';
import { syncCall, syncCallJob } from './sync.js';
import { computeTimeline, type Side } from './timeline.js';

export const MAX_EXTRA_MINUTES = 5;
const LOBBY_DURATION_MS = 10 * MINUTE_MS;
/** What a free minute must leave before the star's next appointment. */
const MIN_BREAK_MS = 30 * SECOND_MS;

export interface Participant {
  slotId: string;
  userId: string;
}

export const getLobbyOpensAt = (slot: CallSlot) =>
  addMilliseconds(slot.startAt, -LOBBY_DURATION_MS);

export async function enterLobby(
  context: AppContext,
  participant: Participant,
  timeZone: string,
): Promise<void> {
  const { slotId, userId } = participant;
  await changeCall(context, participant, async (context, call, side) => {
    if (getLobbyOpensAt(call.slot) > new Date()) {
      throw new AppError(409, 'lobby_not_open', `Lobby of call ${slotId} is not open yet`);
    }
    if (isCallOver(call) || call.stoppedBy === userId) {
      throw new AppError(409, 'call_over', `Call ${slotId} is over`);
    }
    await createRoom(context, { id: slotId, kind: 'call', changeJob: syncCallJob });
    await admitRoomMember(context, { roomId: slotId, userId, role: 'publisher' });
    if (side === 'star') return;
    const photoDate = DateTime.fromJSDate(call.slot.startAt, { zone: timeZone }).toISODate();
    await updateCall(context, call, { photoDate });
  });
}

/** Does nothing in the lobby, where leaving is not final. */
export async function hangUp(context: AppContext, participant: Participant): Promise<void> {
  const { slotId, userId } = participant;
  await changeCall(context, participant, async (context, call) => {
    if (!isCallRunning(call)) return;
    const stop = { stopCause: 'hang_up', stoppedBy: userId, stoppedAt: new Date() } as const;
    await updateCall(context, call, stop);
    await updateRoomMember(context, { roomId: slotId, userId }, { isRemoved: true });
    await syncCall(context, slotId);
  });
}

function assertStar(call: Call, side: Side): void {
  if (side === 'star') return;
  throw new AppError(403, 'forbidden', `Only the star of call ${call.slotId} may do this`);
}

export async function promptNextTopic(context: AppContext, participant: Participant) {
  await changeCall(context, participant, async (context, call, side) => {
    assertStar(call, side);
    assertCallRunning(call);
    await updateCall(context, call, { topicPromptAt: new Date() });
  });
}

export async function canAddMinute(context: AppContext, call: Call): Promise<boolean> {
  if (!isCallRunning(call) || call.extraMinutes >= MAX_EXTRA_MINUTES) return false;
  const { starId, startAt } = call.slot;
  const [nextEntry] = await context.db
    .select()
    .from(scheduleEntries)
    .where(and(eq(scheduleEntries.starId, starId), gt(scheduleEntries.startAt, startAt)))
    .orderBy(asc(scheduleEntries.startAt))
    .limit(1);
  const { endedAt = Infinity } = computeTimeline(call.timelineInput, Infinity);
  return !nextEntry || endedAt + MINUTE_MS + MIN_BREAK_MS <= nextEntry.startAt.getTime();
}

/** `extraMinutes` is the total that the star expects, so a repeated request adds nothing. */
export async function addMinute(
  context: AppContext,
  participant: Participant,
  extraMinutes: number,
): Promise<void> {
  await changeCall(context, participant, async (context, call, side) => {
    assertStar(call, side);
    if (extraMinutes <= call.extraMinutes) return;
    assertCallRunning(call);
    if (!(await canAddMinute(context, call))) {
      const message = `Another minute of call ${call.slotId} would reach the next schedule entry`;
      throw new AppError(409, 'extra_minute_unavailable', message);
    }
    await updateCall(context, call, { extraMinutes: call.extraMinutes + 1 });
    await syncCall(context, call.slotId);
  });
}
