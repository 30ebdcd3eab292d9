import { eq } from 'drizzle-orm';
import { souvenirs } from '../../db/schema/souvenirs.js';
import { requireFound } from '../../http/errors.js';
import type { ProductHandler } from '../ledger/product-handler.js';
import { assertAdult } from '../users/session-user.js';
import { getSigningFeeCents } from './terms.js';
import { abortSouvenir, lockSouvenir, recordStatus } from './transitions.js';

export const souvenirProduct: ProductHandler = {
  async getPrice(context, buyer, souvenirId) {
    assertAdult(buyer);
    const souvenir = await lockSouvenir(context, souvenirId);
    const isPayable = souvenir.fanId === buyer.id && souvenir.status === 'unpaid';
    requireFound(isPayable ? souvenir : null, `Unpaid souvenir ${souvenirId}`);
    const signingFeeCents = await getSigningFeeCents(context, buyer.id, souvenir.starId);
    return {
      sellerIds: [souvenir.starId],
      title: souvenir.title,
      imageMediaId: souvenir.mediaIds[0],
      path: `/souvenirs/${souvenirId}`,
      amountCents: signingFeeCents + souvenir.courierFeeCents,
      paymentMethod: 'card',
    };
  },

  async fulfillPurchase(context, purchase) {
    const souvenir = await lockSouvenir(context, purchase.itemId);
    await context.db
      .update(souvenirs)
      .set({
        purchaseId: purchase.id,
        signingFeeCents: purchase.amountCents - souvenir.courierFeeCents,
      })
      .where(eq(souvenirs.id, souvenir.id));
    await recordStatus(context, souvenir, { status: 'requested' });
  },

  async revokeItem(context, purchase) {
    await abortSouvenir(context, await lockSouvenir(context, purchase.itemId));
  },

  async expireOrder(context, purchase) {
    const souvenir = await lockSouvenir(context, purchase.itemId);
    await recordStatus(context, souvenir, { status: 'cancelled' });
  },
};
