import { randomUUID } from 'node:crypto';
import { and, desc, eq, inArray, notInArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { auctionOffers, auctions, bidders, bids } from '../../db/schema/auctions.js';
import { shipmentLines, shipments } from '../../db/schema/shipments.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { listAddresses } from '../addresses/service.js';
import { savePendingOrder } from '../ledger/pending-orders.js';
import type { ProductQuote } from '../ledger/product-handler.js';
import { notifyUsers } from '../notifications/service.js';
import { cancelShipment, cancelShipmentAsStaff, lockShipment } from '../shipments/lifecycle.js';
import { isUserActive } from '../users/session-user.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { scheduleClose } from './clock.js';
import { buildAuctionNotification, getAuctionPath, publishAuctionChange } from './events.js';
import { lockAuction } from './queries.js';
import type { Auction } from './rules.js';

const PAYMENT_WINDOW_MS = DAY_MS;
const NON_PAYMENT_SUSPENSION_MS = 90 * DAY_MS;

type Offer = typeof auctionOffers.$inferSelect;

export function toOfferQuote(auction: Auction, offer: Offer): ProductQuote {
  return {
    sellerIds: [auction.starId],
    title: auction.title,
    imageMediaId: auction.mediaIds[0],
    path: getAuctionPath(auction.id),
    amountCents: offer.amountCents,
    paymentMethod: 'card',
    paymentDueAt: offer.expiresAt,
  };
}

export async function getOffer(context: AppContext, offerId: string) {
  const [row] = await context.db
    .select({ offer: auctionOffers, auction: auctions })
    .from(auctionOffers)
    .innerJoin(auctions, eq(auctions.id, auctionOffers.auctionId))
    .where(eq(auctionOffers.id, offerId));
  return requireFound(row, `Auction offer ${offerId}`);
}

export async function setOfferStatus(context: AppContext, id: string, status: Offer['status']) {
  await context.db.update(auctionOffers).set({ status }).where(eq(auctionOffers.id, id));
}

export async function setAuctionStatus(context: AppContext, id: string, status: Auction['status']) {
  await context.db.update(auctions).set({ status }).where(eq(auctions.id, id));
  publishAuctionChange(context, id);
}

async function isSellerActive({ db }: AppContext, auction: Auction): Promise<boolean> {
  const [star] = await db.select().from(users).where(eq(users.id, auction.starId));
  return star !== undefined && isUserActive(star);
}

/** The highest bid of a bidder who has had no offer yet and can still buy from the star. */
async function findNextBid({ db }: AppContext, auction: Auction) {
  const offeredBidderIds = db
    .select({ id: auctionOffers.bidderId })
    .from(auctionOffers)
    .where(eq(auctionOffers.auctionId, auction.id));
  const [bid] = await db
    .select({ bidderId: bids.bidderId, amountCents: bids.amountCents })
    .from(bids)
    .innerJoin(users, eq(users.id, bids.bidderId))
    .where(
      and(
        eq(bids.auctionId, auction.id),
        notInArray(bids.bidderId, offeredBidderIds),
        eq(users.accountStatus, 'active'),
        buildAuthorFilter(auction.starId, bids.bidderId),
      ),
    )
    .orderBy(desc(bids.amountCents))
    .limit(1);
  return bid;
}

/** The price includes delivery, and the bidder's default address is preselected. */
async function insertOffer(context: AppContext, auction: Auction, offer: Offer): Promise<void> {
  const [defaultAddress] = await listAddresses(context, offer.bidderId);
  const key = { buyerId: offer.bidderId, productKind: 'auction' as const };
  await context.db.insert(auctionOffers).values(offer);
  await context.db
    .insert(shipments)
    .values({ ...key, id: offer.id, address: defaultAddress?.address, deliveryFeeCents: 0 });
  await context.db.insert(shipmentLines).values({
    shipmentId: offer.id,
    listingId: auction.id,
    starId: auction.starId,
    title: auction.title,
    imageMediaId: auction.mediaIds[0],
    unitPriceCents: offer.amountCents,
    quantity: 1,
  });
  await savePendingOrder(context, { ...key, itemId: offer.id }, toOfferQuote(auction, offer));
}

/** Offers a locked auction's item to the next bidder, or ends it unsold. */
async function offerToNextBidder(context: AppContext, auction: Auction): Promise<void> {
  const canSell = await isSellerActive(context, auction);
  const bid = canSell ? await findNextBid(context, auction) : undefined;
  await setAuctionStatus(context, auction.id, bid ? 'awaiting_payment' : 'unsold');
  if (!bid) {
    return notifyUsers(context, [auction.starId], buildAuctionNotification(auction, 'unsold'));
  }

  await insertOffer(context, auction, {
    ...bid,
    id: randomUUID(),
    auctionId: auction.id,
    status: 'open',
    expiresAt: addMilliseconds(new Date(), PAYMENT_WINDOW_MS),
  });
  const name = bid.bidderId === auction.highestBidderId ? 'won' : 'offered';
  const notification = buildAuctionNotification(auction, name, { amountCents: bid.amountCents });
  await notifyUsers(context, [bid.bidderId], notification);
}

export function closeAuction(context: AppContext, { auctionId }: { auctionId: string }) {
  return runTransaction(context, async (context) => {
    const auction = await lockAuction(context, auctionId);
    if (auction.status !== 'active' || auction.pausedAt) return;
    if (auction.endsAt > new Date()) return scheduleClose(context, auction);
    await offerToNextBidder(context, auction);
  });
}

async function suspendBidder(context: AppContext, auction: Auction, userId: string) {
  const suspendedUntil = addMilliseconds(new Date(), NON_PAYMENT_SUSPENSION_MS);
  await context.db.update(bidders).set({ suspendedUntil }).where(eq(bidders.userId, userId));
  const params = { suspendedUntil: suspendedUntil.toISOString() };
  await notifyUsers(context, [userId], buildAuctionNotification(auction, 'suspended', params));
}

/** A winner is suspended only if the deadline passed while they were able to pay. */
export async function expireOffer(context: AppContext, offerId: string): Promise<void> {
  const { offer } = await getOffer(context, offerId);
  if (offer.status !== 'open') return;
  const auction = await lockAuction(context, offer.auctionId);
  const isOverdue = offer.expiresAt <= new Date();
  await setOfferStatus(context, offerId, isOverdue ? 'expired' : 'cancelled');
  const isWinner = offer.bidderId === auction.highestBidderId;
  if (isOverdue && isWinner && (await isSellerActive(context, auction))) {
    await suspendBidder(context, auction, offer.bidderId);
  }
  await offerToNextBidder(context, auction);
}

export function declineOffer(context: AppContext, bidderId: string, offerId: string) {
  return runTransaction(context, async (context) => {
    const shipment = await lockShipment(context, offerId, bidderId);
    const { offer, auction } = await getOffer(context, offerId);
    if (offer.status === 'declined') return;
    assertOfferOpen(offer);
    if (auction.highestBidderId === bidderId) {
      throw new AppError(409, 'winning_bid_binding', `Offer ${offerId} is for the winning bid`);
    }
    await setOfferStatus(context, offerId, 'declined');
    await cancelShipment(context, shipment, 'cancelled_by_buyer');
    await offerToNextBidder(context, await lockAuction(context, auction.id));
  });
}

export function assertOfferOpen(offer: Offer): void {
  if (offer.status === 'open' && offer.expiresAt > new Date()) return;
  throw new AppError(409, 'offer_closed', `Offer ${offer.id} is ${offer.status} or overdue`);
}

/** Ends an offer without passing it on: the auction stays unsold. The caller settles the money. */
export async function cancelSale(context: AppContext, offerId: string): Promise<void> {
  const [offer] = await context.db
    .update(auctionOffers)
    .set({ status: 'cancelled' })
    .where(and(eq(auctionOffers.id, offerId), inArray(auctionOffers.status, ['open', 'paid'])))
    .returning();
  if (offer) await setAuctionStatus(context, offer.auctionId, 'unsold');
}

export function cancelSaleAsStaff(context: AppContext, staffId: string, id: string, note: string) {
  return runTransaction(context, async (context) => {
    await cancelShipmentAsStaff(context, staffId, { productKind: 'auction', id }, note);
    await cancelSale(context, id);
  });
}
