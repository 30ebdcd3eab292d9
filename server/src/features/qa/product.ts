import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { qaBundles, qaOffers, qaThreads } from '../../db/schema/qa.js';
import { AppError, requireFound } from '../../http/errors.js';
import type { ProductHandler } from '../ledger/product-handler.js';
import { closeBundle } from './deadlines.js';
import { publishCounter } from './events.js';
import { getThreadPath, lockThread } from './threads.js';

/** The purchase links to the thread, so the thread exists from the first quote on. */
async function getOfferThread({ db }: AppContext, fanId: string, offerId: string) {
  const [row] = await db.select().from(qaOffers).where(eq(qaOffers.id, offerId));
  const offer = requireFound(row, `Offer ${offerId}`);
  const [thread] = await db
    .insert(qaThreads)
    .values({ fanId, starId: offer.starId })
    .onConflictDoUpdate({ target: [qaThreads.fanId, qaThreads.starId], set: { fanId } })
    .returning();
  return { offer, threadId: requireFound(thread, 'Upserted thread').id };
}

export const qaProduct: ProductHandler = {
  async getPrice(context, buyer, itemId) {
    const { offer, threadId } = await getOfferThread(context, buyer.id, itemId);
    if (offer.isWithdrawn) throw new AppError(409, 'item_unavailable', `Offer ${itemId} has ended`);
    return {
      sellerIds: [offer.starId],
      title: `× ${offer.questionCount}`,
      path: getThreadPath(threadId),
      amountCents: offer.priceCents,
      paymentMethod: 'store',
    };
  },

  async fulfillPurchase(context, purchase) {
    const { offer, threadId } = await getOfferThread(context, purchase.buyerId, purchase.itemId);
    await context.db.insert(qaBundles).values({
      threadId,
      purchaseId: purchase.id,
      total: offer.questionCount,
      remaining: offer.questionCount,
    });
    await publishCounter(context, threadId);
  },

  async revokeItem(context, purchase) {
    const [bundle] = await context.db
      .select()
      .from(qaBundles)
      .where(eq(qaBundles.purchaseId, purchase.id));
    if (!bundle) return;
    await lockThread(context, bundle.threadId);
    await closeBundle(context, bundle);
  },
};
