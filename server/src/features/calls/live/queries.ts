import { and, asc, eq, gt, isNull, lte, ne } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../../context.js';
import { callSlots } from '../../../db/schema/calls.js';
import { purchases } from '../../../db/schema/ledger.js';
import { media } from '../../../db/schema/media.js';
import { roomMembers, rooms } from '../../../db/schema/rooms.js';
import { users } from '../../../db/schema/users.js';
import { requireFound } from '../../../http/errors.js';
import { addMilliseconds } from '../../../lib/time.js';
import { isMediaReleased, toMediaAsset } from '../../media/assets.js';
import { selectUserSummary } from '../../users/summary.js';
import { getCallSettings } from '../slots.js';
import { canAddMinute, getLobbyOpensAt, type Participant } from './actions.js';
import { findCall, getOtherSide, isCallOver, requireParticipant, type Call } from './call.js';
import { getPhotoStatus } from './photo.js';
import type { callRecordSchema, liveCallSchema } from './schemas.js';
import { ABSENCE_TIMEOUT_MS, computeTimeline, type Side } from './timeline.js';

type LiveCall = z.infer<typeof liveCallSchema>;

const isSideConnected = ({ timelineInput }: Call, side: Side) =>
  timelineInput.intervals.some((interval) => interval.side === side && interval.to === Infinity);

function getStatus(call: Call, side: Side): LiveCall['status'] {
  // The other side's app carries on until the outcome is decided: a still frame needs its feed,
  // and its return from an outage decides who lost the remaining time.
  if (isCallOver(call) || call.stoppedBy === call.userIds[side]) return 'over';
  if (call.timeline.startedAt === undefined) return 'waiting';
  if (call.timeline.isPaused) return 'paused';
  return isSideConnected(call, 'fan') && isSideConnected(call, 'star') ? 'running' : 'interrupted';
}

async function getPartnerStatus(
  context: AppContext,
  call: Call,
  partnerSide: Side,
): Promise<LiveCall['partnerStatus']> {
  if (isSideConnected(call, partnerSide)) return 'connected';
  const [otherRoom] = await context.db
    .select({ id: rooms.id })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(
      and(
        eq(roomMembers.userId, call.userIds[partnerSide]),
        eq(roomMembers.isConnected, true),
        ne(rooms.id, call.slotId),
        eq(rooms.kind, 'call'),
        lte(rooms.startsAt, new Date()),
        isNull(rooms.endedAt),
      ),
    )
    .limit(1);
  return otherRoom ? 'in_other_call' : 'absent';
}

async function findNextCall(context: AppContext, { slot }: Call): Promise<LiveCall['nextCall']> {
  const [row] = await context.db
    .select({ slot: callSlots, fan: selectUserSummary(callSlots.bookedBy) })
    .from(callSlots)
    .where(
      and(
        eq(callSlots.starId, slot.starId),
        eq(callSlots.status, 'booked'),
        gt(callSlots.startAt, slot.startAt),
      ),
    )
    .orderBy(asc(callSlots.startAt))
    .limit(1);
  if (!row || getLobbyOpensAt(row.slot) > new Date()) return null;
  return { slotId: row.slot.id, startAt: row.slot.startAt, fan: row.fan };
}

async function getUserSummary(context: AppContext, userId: string) {
  const [row] = await context.db
    .select({ summary: selectUserSummary(users.id) })
    .from(users)
    .where(eq(users.id, userId));
  return requireFound(row, `User ${userId}`).summary;
}

export async function getLiveCall(
  context: AppContext,
  { slotId, userId }: Participant,
): Promise<LiveCall> {
  const { call, side } = requireParticipant(await findCall(context, slotId), userId);
  const { slot, timeline, timelineInput } = call;
  const partnerSide = getOtherSide(side);
  const projection = computeTimeline(timelineInput, Infinity);
  const endsAt = projection.startedAt === undefined ? undefined : projection.endedAt;
  return {
    ...slot,
    ...call,
    side,
    status: getStatus(call, side),
    partner: await getUserSummary(context, call.userIds[partnerSide]),
    partnerStatus: await getPartnerStatus(context, call, partnerSide),
    lobbyOpensAt: getLobbyOpensAt(slot),
    absenceDeadline: addMilliseconds(slot.startAt, ABSENCE_TIMEOUT_MS),
    lengthMs: timelineInput.lengthMs,
    remainingMs: timeline.remainingMs,
    endsAt: endsAt === undefined ? null : new Date(endsAt),
    excludedTopics: (await getCallSettings(context, slot.starId)).excludedTopics,
    canAddMinute: side === 'star' && (await canAddMinute(context, call)),
    photo: {
      status: getPhotoStatus(call),
      isOwnRequest: call.photoRequestedBy === userId,
      dueAt: call.photoDueAt,
    },
    nextCall: side === 'star' ? await findNextCall(context, call) : null,
  };
}

export async function getCallRecord(
  context: AppContext,
  { slotId, userId }: Participant,
): Promise<z.infer<typeof callRecordSchema>> {
  const { call } = requireParticipant(await findCall(context, slotId), userId);
  const [purchase] = await context.db
    .select()
    .from(purchases)
    .where(eq(purchases.id, call.purchaseId));
  const [photo] = call.photoMediaId
    ? await context.db.select().from(media).where(eq(media.id, call.photoMediaId))
    : [];
  return {
    outcome: call.outcome,
    connectedSeconds: call.outcome
      ? call.connectedSeconds
      : Math.round(call.timeline.connectedMs / 1000),
    lengthSeconds: call.timelineInput.lengthMs / 1000,
    isRefunded: purchase?.status === 'refunded',
    photo: photo && isMediaReleased(photo) ? toMediaAsset(context, photo) : null,
    isPhotoPending:
      call.photoStatus === 'countdown' ||
      photo?.status === 'processing' ||
      photo?.status === 'pending_review',
  };
}
