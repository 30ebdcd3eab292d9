import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { cases } from '../../db/schema/cases.js';
import { media } from '../../db/schema/media.js';
import { runTransaction } from '../../db/transaction.js';
import { recordAuditEntry } from '../audit/service.js';
import { recordUploadRejection } from '../cases/decisions.js';
import { toMediaAsset } from '../media/assets.js';
import { decideMedia, getMediaVisibility, type MediaDecision } from '../media/attachments.js';
import { addMediaToBlocklist } from '../media/blocklist.js';
import { isMediaFlagged } from '../media/check-frames.js';
import { MEDIA_PURPOSES, PURPOSE_POLICIES } from '../media/purposes.js';
import { findRejectionRule } from '../media/rejections.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { contentHandlers } from '../review/content-handlers.js';
import { selectUserSummary } from '../users/summary.js';

const QUEUED_PURPOSES = MEDIA_PURPOSES.filter(
  (purpose) => PURPOSE_POLICIES[purpose].review !== 'with_content',
);

export const uploadNotifications = {
  visible: { type: 'media.approved', category: 'content' },
  rejected: { type: 'media.rejected', category: 'content' },
} satisfies Record<string, NotificationKind>;

export const isQueuedUpload = and(
  eq(media.status, 'pending_review'),
  inArray(media.purpose, QUEUED_PURPOSES),
  isNotNull(media.targetId),
);

export async function listPendingUploads(context: AppContext, query: PageQuery) {
  const keyset = buildKeyset(query, media.reviewPriority, media.id, 'asc');
  const rows = await context.db
    .select({ upload: media, owner: selectUserSummary(media.ownerId) })
    .from(media)
    .where(and(isQueuedUpload, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map(({ upload, owner }) => ({
    ...upload,
    owner,
    isFlagged: isMediaFlagged(upload),
    asset: toMediaAsset(context, upload),
  }));
  return buildPage(items, query, (item) => item.reviewPriority);
}

async function recordRejections(
  context: AppContext,
  staffId: string,
  mediaIds: string[],
  reason: string,
) {
  const rule = findRejectionRule(reason) ?? 'other';
  // Under the other rules the image itself may be harmless, for example someone else's portrait.
  if (rule === 'sexual' || rule === 'violence') await addMediaToBlocklist(context, mediaIds);
  const uploads = await context.db
    .select({ mediaId: media.id, ownerId: media.ownerId })
    .from(media)
    .where(inArray(media.id, mediaIds));
  for (const upload of uploads) await recordUploadRejection(context, { ...upload, rule, staffId });
}

/** Skips the uploads that are already decided. */
export async function decideUploads(
  context: AppContext,
  staffId: string,
  mediaIds: string[],
  decision: MediaDecision,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const decidedIds = await decideMedia(context, mediaIds, decision);
    const action = decision.status === 'approved' ? 'upload.approve' : 'upload.reject';
    for (const targetId of decidedIds)
      await recordAuditEntry(context, { actorId: staffId, action, targetId });
    if (decision.status === 'rejected')
      await recordRejections(context, staffId, decidedIds, decision.rejectionReason);
  });
}

/** Whether the upload is approved although a decision once rejected it. */
async function isUploadReinstated(
  context: AppContext,
  upload: typeof media.$inferSelect,
): Promise<boolean> {
  const isUploadCase = and(eq(cases.targetType, 'upload'), eq(cases.targetId, upload.id));
  return upload.status === 'approved' && (await context.db.$count(cases, isUploadCase)) > 0;
}

/** Updates the visibility of the content that uses an upload, once all its uploads are decided. */
export async function applyMediaDecision(
  context: AppContext,
  { mediaId }: { mediaId: string },
): Promise<void> {
  const [upload] = await context.db.select().from(media).where(eq(media.id, mediaId));
  if (!upload?.targetType || !upload.targetId) return;
  const { targetType, targetId } = upload;
  const handler = contentHandlers[targetType];

  await runTransaction(context, async (context) => {
    await lockId(context, targetId);
    if (handler.onMediaDecided) return handler.onMediaDecided(context, targetId, mediaId);
    const content = await handler.findContent(context, targetId);
    const isRestorable =
      content?.visibility === 'rejected' && (await isUploadReinstated(context, upload));
    if (!content || (content.visibility !== 'pending' && !isRestorable)) return;
    const visibility = await getMediaVisibility(context, content.mediaIds);
    if (visibility === content.visibility) return;
    await handler.setVisibility?.(context, targetId, visibility);
    // A rejection under a rule has already been announced, with its appeal.
    if (visibility === 'pending' || findRejectionRule(upload.rejectionReason)) return;
    await notifyUsers(context, [content.authorId], {
      kind: uploadNotifications[visibility],
      path: content.path,
    });
  });
}
