import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { paidPosts, type PaidPostRevision } from '../../db/schema/paid-posts.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import type { ApprovalInput } from '../cases/approval.js';
import { decideMedia, getMediaVisibility } from '../media/attachments.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';

type PaidPostRow = typeof paidPosts.$inferSelect;

export const paidPostNotifications = {
  approve: { type: 'paidPosts.approved', category: 'content' },
  reject: { type: 'paidPosts.rejected', category: 'content' },
} satisfies Record<string, NotificationKind>;

async function approveRevision(
  context: AppContext,
  post: PaidPostRow,
  revision: PaidPostRevision,
): Promise<Partial<PaidPostRow>> {
  await decideMedia(context, revision.mediaIds, { status: 'approved' });
  if ((await getMediaVisibility(context, revision.mediaIds)) !== 'visible') {
    throw new AppError(
      409,
      'media_not_ready',
      `An image of paid post ${post.id} has not passed the automated check`,
    );
  }
  const publication = post.visibility === 'pending' && {
    visibility: 'visible' as const,
    publishedAt: new Date(),
  };
  return { ...revision, ...publication, revision: null };
}

/** `submittedAt` names the revision that the reviewer saw, so a later edit is not approved unseen. */
export async function decideRevision(
  context: AppContext,
  staffId: string,
  postId: string,
  submittedAt: Date,
  input: ApprovalInput,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const [post] = await context.db
      .select()
      .from(paidPosts)
      .where(eq(paidPosts.id, postId))
      .for('no key update');
    if (!post?.revision || post.submittedAt?.getTime() !== submittedAt.getTime()) {
      throw new AppError(
        409,
        'already_decided',
        `Paid post ${postId} has no pending revision with submittedAt ${submittedAt.toISOString()}`,
      );
    }

    const changes: Partial<PaidPostRow> =
      input.decision === 'approve'
        ? await approveRevision(context, post, post.revision)
        : {
            rejectionReason: input.reason,
            visibility: post.visibility === 'pending' ? 'rejected' : post.visibility,
          };
    await context.db
      .update(paidPosts)
      .set({ ...changes, submittedAt: null })
      .where(eq(paidPosts.id, postId));
    await recordAuditEntry(context, {
      actorId: staffId,
      action: `paid_post.${input.decision}`,
      targetId: postId,
    });
    await notifyUsers(context, [post.starId], {
      kind: paidPostNotifications[input.decision],
      params: { title: post.revision.title },
      path:
        input.decision === 'approve'
          ? `/paid-posts/${postId}`
          : `/studio/paid-post?postId=${postId}`,
    });
  });
}
