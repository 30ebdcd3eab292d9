import type { ProductHandler } from '../ledger/product-handler.js';
import { bookSeat, quoteSeat, seatInventory } from '../seats/sales.js';

export const learningSessionProduct: ProductHandler = {
  ...seatInventory,
  getPrice: (context, buyer, itemId) => quoteSeat(context, 'session', buyer.id, itemId),
  async fulfillPurchase(context, purchase) {
    await bookSeat(context, purchase);
  },
};
