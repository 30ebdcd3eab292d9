import { and, eq, or, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { paidPosts } from '../../db/schema/paid-posts.js';
import { requireFound } from '../../http/errors.js';
import { selectIsEntitled } from '../ledger/entitlements.js';
import {
  getLockedPreviewUrl,
  selectMediaRows,
  toMediaAsset,
  type MediaRow,
} from '../media/assets.js';
import { selectUserSummary } from '../users/summary.js';
import { buildVisibilityFilter, type ViewerId } from '../visibility/filter.js';
import type { PaidPost } from './schemas.js';

export const paidPostContentColumns = {
  id: paidPosts.id,
  authorId: paidPosts.starId,
  visibility: paidPosts.visibility,
};

export function buildPaidPostSelection(viewerId: ViewerId) {
  const isAuthor = sql`${paidPosts.starId} = ${viewerId}`;
  return {
    id: paidPosts.id,
    star: selectUserSummary(paidPosts.starId),
    title: paidPosts.title,
    caption: paidPosts.caption,
    priceCents: paidPosts.priceCents,
    mediaIds: paidPosts.mediaIds,
    images: sql<
      MediaRow[] | null
    >`case when ${isAuthor} or ${selectIsEntitled(viewerId, paidPosts.id)}
      then ${selectMediaRows(paidPosts.mediaIds)} end`,
    visibility: paidPosts.visibility,
    reviewStatus: sql<PaidPost['reviewStatus']>`case when not ${isAuthor} then null
      when ${paidPosts.submittedAt} is not null then 'pending'
      when ${paidPosts.revision} is not null then 'rejected' end`,
    publishedAt: paidPosts.publishedAt,
  };
}

export type PaidPostRow = SelectResultFields<ReturnType<typeof buildPaidPostSelection>>;

export function toPaidPost(context: AppContext, row: PaidPostRow): PaidPost {
  const images = row.images?.map((mediaRow) => toMediaAsset(context, mediaRow)) ?? null;
  return {
    ...row,
    type: 'paid_post',
    images,
    previewUrls: images?.map((image) => image.blurredUrl) ?? row.mediaIds.map(getLockedPreviewUrl),
  };
}

/** A buyer keeps a post that its star has withdrawn, and one whose star is blocked. */
export async function getPaidPost(
  context: AppContext,
  viewerId: string,
  postId: string,
): Promise<PaidPost> {
  const isPurchased = and(
    sql`${paidPosts.visibility} in ('visible', 'deleted')`,
    selectIsEntitled(viewerId, paidPosts.id),
  );
  const [row] = await context.db
    .select(buildPaidPostSelection(viewerId))
    .from(paidPosts)
    .where(
      and(
        eq(paidPosts.id, postId),
        or(buildVisibilityFilter(viewerId, paidPostContentColumns), isPurchased),
      ),
    );
  return toPaidPost(context, requireFound(row, `Paid post ${postId}`));
}

export async function listStarPaidPosts(
  context: AppContext,
  viewerId: string,
  starId: string,
  query: PageQuery,
) {
  const keyset = buildKeyset(query, paidPosts.publishedAt, paidPosts.id);
  const rows = await context.db
    .select(buildPaidPostSelection(viewerId))
    .from(paidPosts)
    .where(
      and(
        eq(paidPosts.starId, starId),
        buildVisibilityFilter(viewerId, paidPostContentColumns),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(
    rows.map((row) => toPaidPost(context, row)),
    query,
    (post) => post.publishedAt,
  );
}
