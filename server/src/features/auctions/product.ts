import { AppError } from '../../http/errors.js';
import type { ProductHandler } from '../ledger/product-handler.js';
import { notifyUsers } from '../notifications/service.js';
import { lockShipment, markShipmentCancelled, markShipmentPaid } from '../shipments/lifecycle.js';
import { buildAuctionNotification } from './events.js';
import {
  assertOfferOpen,
  cancelSale,
  expireOffer,
  getOffer,
  setAuctionStatus,
  setOfferStatus,
  toOfferQuote,
} from './offers.js';

/** The item that checkout sells is one bidder's offer. */
export const auctionProduct: ProductHandler = {
  async getPrice(context, buyer, offerId) {
    const shipment = await lockShipment(context, offerId, buyer.id);
    const { offer, auction } = await getOffer(context, offerId);
    assertOfferOpen(offer);
    if (!shipment.address) {
      throw new AppError(409, 'address_required', `Shipment ${offerId} has no address`);
    }
    return toOfferQuote(auction, offer);
  },

  async fulfillPurchase(context, purchase) {
    const { auction } = await getOffer(context, purchase.itemId);
    await markShipmentPaid(context, purchase);
    await setOfferStatus(context, purchase.itemId, 'paid');
    await setAuctionStatus(context, auction.id, 'sold');
    const sale = buildAuctionNotification(auction, 'sold', { amountCents: purchase.amountCents });
    await notifyUsers(context, [auction.starId], sale);
  },

  async revokeItem(context, purchase) {
    await markShipmentCancelled(context, purchase.itemId);
    await cancelSale(context, purchase.itemId);
  },

  async expireOrder(context, purchase) {
    await markShipmentCancelled(context, purchase.itemId);
    await expireOffer(context, purchase.itemId);
  },
};
