import { rm } from 'node:fs/promises';
import path from 'node:path';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { media } from '../../db/schema/media.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { recordUploadRejection } from '../cases/decisions.js';
import { findAutomaticRejection, isMediaFlagged, measureFrames } from './check-frames.js';
import { encodeImage, encodeVideo, SOURCE_DIRECTORY, type EncodedMedia } from './encode.js';
import { isProgramMissing } from './ffmpeg.js';
import { applyMediaDecisionJob } from './jobs.js';
import { PURPOSE_POLICIES } from './purposes.js';
import { findRejectionRule } from './rejections.js';

type Upload = typeof media.$inferSelect;
type MediaChanges = Partial<Upload> & Pick<Upload, 'status'>;

async function checkFrames(
  context: AppContext,
  upload: Upload,
  isStaffUpload: boolean,
  framePaths: string[],
): Promise<MediaChanges> {
  const signals = await measureFrames(context, framePaths);
  const rejectionReason = await findAutomaticRejection(context, signals);
  if (rejectionReason) return { ...signals, status: 'rejected', rejectionReason };
  const skipsReview = isStaffUpload || PURPOSE_POLICIES[upload.purpose].review === 'if_flagged';
  return {
    ...signals,
    status: skipsReview && !isMediaFlagged(signals) ? 'approved' : 'pending_review',
  };
}

/** A file that cannot be decoded is rejected. A failed check throws, so that the job is retried. */
async function encodeAndCheck(
  context: AppContext,
  upload: Upload,
  isStaffUpload: boolean,
  directory: string,
): Promise<MediaChanges> {
  let encoded: EncodedMedia;
  try {
    encoded =
      upload.kind === 'image'
        ? await encodeImage(context, directory)
        : await encodeVideo(directory);
  } catch (error) {
    if (isProgramMissing(error)) throw error;
    context.logger.warn({ err: error, mediaId: upload.id }, 'Media encoding failed');
    return {
      status: 'rejected',
      rejectionReason: error instanceof AppError ? error.code : 'file_unreadable',
    };
  }
  const { framePaths, ...dimensions } = encoded;
  return { ...dimensions, ...(await checkFrames(context, upload, isStaffUpload, framePaths)) };
}

export async function processMedia(
  context: AppContext,
  { mediaId }: { mediaId: string },
): Promise<void> {
  const isProcessing = and(eq(media.id, mediaId), eq(media.status, 'processing'));
  const [row] = await context.db
    .select({ upload: media, role: users.role })
    .from(media)
    .innerJoin(users, eq(users.id, media.ownerId))
    .where(isProcessing);
  if (!row) return;

  const directory = await context.adapters.mediaStorage.createDirectory(mediaId);
  const changes = await encodeAndCheck(context, row.upload, row.role === 'staff', directory);
  await runTransaction(context, async (context) => {
    const [upload] = await context.db.update(media).set(changes).where(isProcessing).returning();
    const rule = findRejectionRule(upload?.rejectionReason);
    // Telling its owner about a frame kept as evidence would reveal the report.
    if (upload && rule && upload.purpose !== 'call_evidence') {
      await recordUploadRejection(context, { mediaId, ownerId: upload.ownerId, rule });
    }
    if (changes.status !== 'pending_review')
      await enqueueJob(context, applyMediaDecisionJob, { mediaId });
  });
  await rm(path.join(directory, SOURCE_DIRECTORY), { recursive: true, force: true });
}
