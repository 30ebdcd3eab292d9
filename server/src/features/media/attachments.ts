import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { media } from '../../db/schema/media.js';
import { AppError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import type { ContentType } from '../visibility/schemas.js';
import { removeMediaFromBlocklist } from './blocklist.js';
import { applyMediaDecisionJob } from './jobs.js';
import type { MediaPurpose } from './purposes.js';

export interface Attachment {
  ownerId: string;
  purpose: MediaPurpose;
  mediaIds: string[];
  targetType: ContentType;
  targetId: string;
}

/**
 * Binds the owner's uploads to one item. Call it in the transaction that saves the item: the row
 * locks order it against a concurrent review decision.
 */
export async function attachMedia(context: AppContext, attachment: Attachment): Promise<void> {
  const { ownerId, purpose, mediaIds, targetType, targetId } = attachment;
  const isUnattached = and(isNull(media.targetId), eq(media.ownerId, ownerId));
  const rows = await context.db
    .update(media)
    .set({ targetType, targetId })
    .where(
      and(
        inArray(media.id, mediaIds),
        eq(media.purpose, purpose),
        or(isUnattached, eq(media.targetId, targetId)),
      ),
    )
    .returning({ status: media.status });
  if (rows.length !== mediaIds.length) {
    throw new AppError(
      400,
      'media_invalid',
      `mediaIds must be unused ${purpose} uploads of user ${ownerId}`,
    );
  }
  if (rows.some(({ status }) => status === 'rejected')) {
    throw new AppError(400, 'media_rejected', 'mediaIds contains a rejected upload');
  }
}

/** The visibility that an item has on account of its uploads. */
export async function getMediaVisibility(
  context: AppContext,
  mediaIds: string[],
): Promise<'visible' | 'pending' | 'rejected'> {
  const rows = await context.db
    .select({ status: media.status })
    .from(media)
    .where(inArray(media.id, mediaIds));
  if (rows.some(({ status }) => status === 'rejected')) return 'rejected';
  return rows.every(({ status }) => status === 'approved') ? 'visible' : 'pending';
}

/** Stops or resumes serving an item's files without a signature. */
export async function setMediaWithheld(
  context: AppContext,
  mediaIds: string[],
  isWithheld: boolean,
): Promise<void> {
  await context.db.update(media).set({ isWithheld }).where(inArray(media.id, mediaIds));
}

export type MediaDecision =
  { status: 'approved' } | { status: 'rejected'; rejectionReason: string };

/** Decides those of `mediaIds` that await review, and returns their ids. */
export async function decideMedia(
  context: AppContext,
  mediaIds: string[],
  decision: MediaDecision,
): Promise<string[]> {
  const rows = await context.db
    .update(media)
    .set({ ...decision, reviewedAt: new Date() })
    .where(and(inArray(media.id, mediaIds), eq(media.status, 'pending_review')))
    .returning({ id: media.id });
  for (const { id } of rows) await enqueueJob(context, applyMediaDecisionJob, { mediaId: id });
  return rows.map(({ id }) => id);
}

/** Approves rejected uploads after an appeal, which also releases the content that uses them. */
export async function reinstateMedia(context: AppContext, mediaIds: string[]): Promise<void> {
  await removeMediaFromBlocklist(context, mediaIds);
  const rows = await context.db
    .update(media)
    .set({ status: 'approved', rejectionReason: null, reviewedAt: new Date() })
    .where(and(inArray(media.id, mediaIds), eq(media.status, 'rejected')))
    .returning({ id: media.id });
  for (const { id } of rows) await enqueueJob(context, applyMediaDecisionJob, { mediaId: id });
}
