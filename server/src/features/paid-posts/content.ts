import { eq } from 'drizzle-orm';
import { paidPosts } from '../../db/schema/paid-posts.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { refundItemPurchases } from '../ledger/refunds.js';
import { isReportable } from '../visibility/reportable.js';

export const paidPostContentHandlers: ContentHandlers<'paid_post'> = {
  paid_post: {
    async findContent(context, id, reporterId) {
      const [post] = await context.db.select().from(paidPosts).where(eq(paidPosts.id, id));
      if (!post || (reporterId && !isReportable(post.visibility))) return undefined;
      return {
        ...post,
        authorId: post.starId,
        text: `${post.title}\n${post.caption}`.trim(),
        path: `/paid-posts/${id}`,
      };
    },

    async setVisibility(context, id, visibility) {
      await context.db.update(paidPosts).set({ visibility }).where(eq(paidPosts.id, id));
      if (visibility === 'removed') await refundItemPurchases(context, id, 'content_removed');
    },

    // Only `decideRevision` publishes a paid post.
    onMediaDecided: () => Promise.resolve(),
  },
};
