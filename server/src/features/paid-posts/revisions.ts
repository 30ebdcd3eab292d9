import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { paidPosts, type PaidPostRevision } from '../../db/schema/paid-posts.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { assertContentEditable } from '../cases/submit-content.js';
import { selectMediaRows, toMediaAsset } from '../media/assets.js';
import { attachMedia } from '../media/attachments.js';
import { selectUserSummary } from '../users/summary.js';
import { getPaidPost } from './queries.js';
import type { PaidPost } from './schemas.js';

const latestMediaIds = sql`case when ${paidPosts.revision} is null then ${paidPosts.mediaIds}
  else array(select jsonb_array_elements_text(${paidPosts.revision} -> 'mediaIds')::uuid) end`;

function selectRevisions({ db }: AppContext) {
  return db
    .select({
      post: paidPosts,
      star: selectUserSummary(paidPosts.starId),
      images: selectMediaRows(latestMediaIds),
    })
    .from(paidPosts);
}

function toRevision(
  context: AppContext,
  { post, star, images }: Awaited<ReturnType<typeof selectRevisions>>[number],
) {
  return {
    ...post,
    ...post.revision,
    star,
    isEdit: post.visibility === 'visible',
    images: images.map((row) => toMediaAsset(context, row)),
  };
}

export async function getLatestRevision(context: AppContext, starId: string, postId: string) {
  const [row] = await selectRevisions(context).where(
    and(eq(paidPosts.id, postId), eq(paidPosts.starId, starId)),
  );
  return toRevision(context, requireFound(row, `Paid post ${postId}`));
}

export async function listPendingRevisions(context: AppContext, query: PageQuery) {
  const keyset = buildKeyset(query, paidPosts.submittedAt, paidPosts.id, 'asc');
  const rows = await selectRevisions(context)
    .where(and(isNotNull(paidPosts.submittedAt), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(
    rows.map((row) => toRevision(context, row)),
    query,
    (revision) => revision.submittedAt ?? revision.publishedAt,
  );
}

/** Sends a new post or an edit to review. Fans keep seeing the approved version meanwhile. */
export function submitRevision(
  context: AppContext,
  starId: string,
  id: string,
  input: PaidPostRevision,
): Promise<PaidPost> {
  const { title, caption, mediaIds, priceCents } = input;
  const revision = { title, caption, mediaIds, priceCents };
  return runTransaction(context, async (context) => {
    await lockId(context, id);
    const [previous] = await context.db
      .select()
      .from(paidPosts)
      .where(eq(paidPosts.id, id))
      .for('no key update');
    if (previous)
      requireFound(previous.starId === starId ? previous : undefined, `Paid post ${id}`);
    assertContentEditable(id, previous?.visibility);
    await attachMedia(context, {
      ownerId: starId,
      purpose: 'paid_post',
      mediaIds,
      targetType: 'paid_post',
      targetId: id,
    });

    const submission = { revision, submittedAt: new Date(), rejectionReason: null };
    const unpublishedPost = { ...revision, ...submission, visibility: 'pending' as const };
    await context.db
      .insert(paidPosts)
      .values({ id, starId, ...unpublishedPost })
      .onConflictDoUpdate({
        target: paidPosts.id,
        set: previous?.visibility === 'visible' ? submission : unpublishedPost,
      });
    return getPaidPost(context, starId, id);
  });
}

/** Takes the post off sale. A post under review by staff cannot be withdrawn from under them. */
export async function withdrawPaidPost(
  context: AppContext,
  starId: string,
  postId: string,
): Promise<void> {
  await runTransaction(context, async ({ db }) => {
    const [post] = await db
      .select()
      .from(paidPosts)
      .where(and(eq(paidPosts.id, postId), eq(paidPosts.starId, starId)))
      .for('no key update');
    const { visibility } = requireFound(post, `Paid post ${postId}`);
    if (visibility === 'deleted') return;
    assertContentEditable(postId, visibility);
    await db
      .update(paidPosts)
      .set({ visibility: 'deleted', revision: null, submittedAt: null })
      .where(eq(paidPosts.id, postId));
  });
}
