import type { auctions, bids } from '../../db/schema/auctions.js';
import { AppError } from '../../http/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';

export type Auction = typeof auctions.$inferSelect;
export type Bid = typeof bids.$inferSelect;
type BidTerms = Pick<Auction, 'currentBidCents' | 'minStepCents' | 'startPriceCents'>;

const EXTENSION_MS = 2 * MINUTE_MS;
/** A bid above this multiple of the minimum is probably a typo. */
const MAX_BID_FACTOR = 10;

export function getMinimumBidCents(terms: BidTerms): number {
  if (terms.currentBidCents === null) return terms.startPriceCents;
  return terms.currentBidCents + terms.minStepCents;
}

export function assertBidAmount(terms: BidTerms, amountCents: number): void {
  const minimumCents = getMinimumBidCents(terms);
  const maximumCents = minimumCents * MAX_BID_FACTOR;
  if (amountCents < minimumCents) {
    throw new AppError(
      409,
      'bid_too_low',
      `amountCents ${amountCents} is below minimumCents ${minimumCents}`,
      { minimumCents },
    );
  }
  if (amountCents > maximumCents) {
    throw new AppError(
      409,
      'bid_too_high',
      `amountCents ${amountCents} is above maximumCents ${maximumCents}`,
      { maximumCents },
    );
  }
}

function assertAuctionOpen(auction: Auction, now: Date): void {
  if (auction.pausedAt) {
    throw new AppError(409, 'auction_paused', `Auction ${auction.id} is ${auction.visibility}`);
  }
  if (auction.status !== 'active' || now >= auction.endsAt) {
    throw new AppError(409, 'auction_ended', `Auction ${auction.id} has ended`);
  }
}

/** A bid with `EXTENSION_MS` or less left adds that time to the end. */
export function getEndAfterBid(endsAt: Date, bidAt: Date): Date {
  const remainingMs = endsAt.getTime() - bidAt.getTime();
  return remainingMs <= EXTENSION_MS ? addMilliseconds(endsAt, EXTENSION_MS) : endsAt;
}

/** Returns the auction after the bid, or throws the reason for refusing it. */
export function applyBid(auction: Auction, bid: Bid): Auction {
  assertAuctionOpen(auction, bid.createdAt);
  assertBidAmount(auction, bid.amountCents);
  const endsAt = getEndAfterBid(auction.endsAt, bid.createdAt);
  return {
    ...auction,
    endsAt,
    extensionCount: auction.extensionCount + (endsAt > auction.endsAt ? 1 : 0),
    bidCount: auction.bidCount + 1,
    currentBidCents: bid.amountCents,
    highestBidderId: bid.bidderId,
  };
}

export const toBiddingState = (auction: Auction) => ({
  ...auction,
  minimumBidCents: getMinimumBidCents(auction),
});
