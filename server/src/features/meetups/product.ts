import { tickets } from '../../db/schema/meetups.js';
import type { ProductHandler } from '../ledger/product-handler.js';
import { generateCode } from '../seats/codes.js';
import { bookSeat, quoteSeat, seatInventory } from '../seats/sales.js';
import { assertAdult } from '../users/session-user.js';

export const meetupProduct: ProductHandler = {
  ...seatInventory,

  getPrice(context, buyer, itemId) {
    assertAdult(buyer);
    return quoteSeat(context, 'meetup', buyer.id, itemId);
  },

  async fulfillPurchase(context, purchase) {
    const { event, seat } = await bookSeat(context, purchase);
    if (event.mode === 'offline') {
      await context.db.insert(tickets).values({ seatId: seat.id, code: generateCode() });
    }
  },
};
