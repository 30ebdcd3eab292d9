import { and, eq } from 'drizzle-orm';
import { paidPosts } from '../../db/schema/paid-posts.js';
import { AppError, requireFound } from '../../http/errors.js';
import { deliverPurchase } from '../ledger/earnings.js';
import { hasEntitlement } from '../ledger/entitlements.js';
import type { ProductHandler } from '../ledger/product-handler.js';

export const paidPostProduct: ProductHandler = {
  async getPrice(context, buyer, itemId) {
    const [row] = await context.db
      .select()
      .from(paidPosts)
      .where(and(eq(paidPosts.id, itemId), eq(paidPosts.visibility, 'visible')));
    const post = requireFound(row, `Paid post ${itemId}`);
    if (await hasEntitlement(context, buyer.id, itemId)) {
      throw new AppError(409, 'already_purchased', `User ${buyer.id} owns paid post ${itemId}`);
    }
    return {
      sellerIds: [post.starId],
      title: post.title,
      imageMediaId: post.mediaIds[0],
      path: `/paid-posts/${itemId}`,
      amountCents: post.priceCents,
      paymentMethod: 'store',
    };
  },

  fulfillPurchase: (context, purchase) => deliverPurchase(context, purchase.id),
};
