import { and, eq, inArray } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { AppContext } from '../../../context.js';
import { roomMembers } from '../../../db/schema/rooms.js';
import { users } from '../../../db/schema/users.js';
import { runTransaction } from '../../../db/transaction.js';
import { AppError } from '../../../http/errors.js';
import { defineJob, enqueueJob } from '../../../jobs/job.js';
import { addMilliseconds, SECOND_MS } from '../../../lib/time.js';
import { captureMemberFrame } from '../../rooms/still-frame.js';
import type { Participant } from './actions.js';
import {
  assertCallRunning,
  changeCall,
  findCall,
  isCallRunning,
  lockCall,
  updateCall,
  type Call,
} from './call.js';
import { renderPhotoCard } from './photo-card.js';
import { saveCallImage } from './save-image.js';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const COUNTDOWN_MS = 3 * SECOND_MS;

export const takeCallPhotoJob = defineJob('take_call_photo', z.object({ slotId: z.uuid() }));

const isPhotoDue = ({ photoDueAt }: Call) => photoDueAt !== null && photoDueAt <= new Date();

export const getPhotoStatus = (call: Call) =>
  call.photoStatus === 'requested' && isPhotoDue(call) ? 'none' : call.photoStatus;

async function assertCamerasOn(context: AppContext, slotId: string): Promise<void> {
  const cameraCount = await context.db.$count(
    roomMembers,
    and(
      eq(roomMembers.roomId, slotId),
      eq(roomMembers.isConnected, true),
      eq(roomMembers.isCameraOn, true),
    ),
  );
  if (cameraCount === 2) return;
  throw new AppError(409, 'photo_needs_cameras', `Call ${slotId} has ${cameraCount} cameras on`);
}

/** The first side's consent is the request; the second side's starts the countdown. */
export async function consentToPhoto(context: AppContext, participant: Participant) {
  const { slotId, userId } = participant;
  await changeCall(context, participant, async (context, call) => {
    assertCallRunning(call);
    const status = getPhotoStatus(call);
    if (status === 'countdown' || status === 'taken') return;
    await assertCamerasOn(context, slotId);
    if (status !== 'requested' || call.photoRequestedBy === userId) {
      const photoDueAt = addMilliseconds(new Date(), REQUEST_TIMEOUT_MS);
      const request = { photoStatus: 'requested', photoRequestedBy: userId, photoDueAt } as const;
      return updateCall(context, call, request);
    }
    const photoDueAt = addMilliseconds(new Date(), COUNTDOWN_MS);
    await updateCall(context, call, { photoStatus: 'countdown', photoDueAt });
    await enqueueJob(context, takeCallPhotoJob, { slotId }, { runAt: photoDueAt, key: slotId });
  });
}

/** Declines a request, withdraws it, or stops the countdown. */
export async function declinePhoto(context: AppContext, participant: Participant) {
  await changeCall(context, participant, async (context, call) => {
    if (call.photoStatus === 'taken') return;
    await updateCall(context, call, { photoStatus: 'none', photoDueAt: null });
  });
}

async function buildCaption(context: AppContext, { userIds, photoDate, slot }: Call) {
  const rows = await context.db
    .select()
    .from(users)
    .where(inArray(users.id, Object.values(userIds)));
  const findUser = (userId: string) => rows.find(({ id }) => id === userId);
  const getFirstName = (userId: string) => findUser(userId)?.displayName.split(/\s/)[0] ?? '';
  const date = DateTime.fromISO(photoDate ?? slot.startAt.toISOString(), { zone: 'utc' })
    .setLocale(findUser(userIds.fan)?.language ?? 'en')
    .toLocaleString(DateTime.DATE_MED);
  return {
    title: `${getFirstName(userIds.star)} & ${getFirstName(userIds.fan)}`,
    date: date.toUpperCase(),
  };
}

async function captureCard(context: AppContext, call: Call): Promise<Buffer | undefined> {
  if (!isCallRunning(call)) return undefined;
  const [starFrame, fanFrame] = await Promise.all([
    captureMemberFrame(context, call.slotId, call.userIds.star),
    captureMemberFrame(context, call.slotId, call.userIds.fan),
  ]);
  if (!starFrame || !fanFrame) return undefined;
  return renderPhotoCard({ starFrame, fanFrame, ...(await buildCaption(context, call)) });
}

export async function takeCallPhoto(context: AppContext, { slotId }: { slotId: string }) {
  const isCaptureDue = (call: Call) => call.photoStatus === 'countdown' && isPhotoDue(call);
  const unlockedCall = await findCall(context, slotId);
  if (!unlockedCall || !isCaptureDue(unlockedCall)) return;
  const image = await captureCard(context, unlockedCall);

  await runTransaction(context, async (context) => {
    const call = await lockCall(context, slotId);
    if (!call || !isCaptureDue(call)) return;
    if (!image) return updateCall(context, call, { photoStatus: 'failed' });
    const photo = { slotId, image, ownerId: call.userIds.fan, purpose: 'call_photo' } as const;
    const photoMediaId = await saveCallImage(context, photo);
    await updateCall(context, call, { photoStatus: 'taken', photoMediaId });
  });
}
