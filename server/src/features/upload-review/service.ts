import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { media } from '../../db/schema/media.js';
import { runTransaction } from '../../db/transaction.js';
import { recordAuditEntry } from '../audit/service.js';
import { toMediaAsset } from '../media/assets.js';
import { decideMedia, getMediaVisibility, type MediaDecision } from '../media/attachments.js';
import { MEDIA_PURPOSES, PURPOSE_POLICIES } from '../media/purposes.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { selectUserSummary } from '../users/summary.js';
import { contentHandlers } from '../review/content-handlers.js';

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
  const keyset = buildKeyset(query, media.createdAt, media.id, 'asc');
  const rows = await context.db
    .select({ upload: media, owner: selectUserSummary(media.ownerId) })
    .from(media)
    .where(and(isQueuedUpload, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map(({ upload, owner }) => ({
    ...upload,
    owner,
    asset: toMediaAsset(context, upload),
  }));
  return buildPage(items, query, (item) => item.createdAt);
}

export async function decideUploads(
  context: AppContext,
  staffId: string,
  mediaIds: string[],
  decision: MediaDecision,
): Promise<void> {
  await runTransaction(context, async (context) => {
    for (const mediaId of await decideMedia(context, mediaIds, decision)) {
      const action = decision.status === 'approved' ? 'upload.approve' : 'upload.reject';
      await recordAuditEntry(context, { actorId: staffId, action, targetId: mediaId });
    }
  });
}

/** Moves the content that uses an upload out of `pending` once all its uploads are decided. */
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
    if (content?.visibility !== 'pending') return;
    const visibility = await getMediaVisibility(context, content.mediaIds);
    if (visibility === 'pending') return;
    await handler.setVisibility?.(context, targetId, visibility);
    await notifyUsers(context, [content.authorId], {
      kind: uploadNotifications[visibility],
      path: content.path,
    });
  });
}
