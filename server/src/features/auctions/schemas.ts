import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { AUCTION_STATUSES, OFFER_STATUSES } from '../../db/schema/auctions.js';
import { listingInputShape, listingShape } from '../shipments/listings.js';
import { userSummarySchema } from '../users/summary.js';

const priceSchema = z.int().min(100).max(100_000_000);

/** What a bid changes. `bidCount` only grows, so it orders two copies of this state. */
export const biddingStateShape = {
  bidCount: z.number(),
  currentBidCents: z.number().nullable(),
  minimumBidCents: z.number(),
  endsAt: z.date(),
  extensionCount: z.number(),
};

export const auctionSchema = z
  .object({
    ...listingShape,
    ...biddingStateShape,
    status: z.enum(AUCTION_STATUSES).meta({ id: 'AuctionStatus' }),
    startPriceCents: z.number(),
    minStepCents: z.number(),
    durationHours: z.number(),
    /** Set while the auction is in review or hidden; its clock is stopped. */
    pausedAt: z.date().nullable(),
    ownHighestBidCents: z.number().nullable(),
    soldPriceCents: z.number().nullable(),
  })
  .meta({ id: 'Auction' });

export const auctionPageSchema = createPageSchema(auctionSchema).meta({ id: 'AuctionPage' });

const offerSchema = z
  .object({
    /** The `itemId` to buy, and the id of its shipment. */
    id: z.string(),
    purchaseId: z.string(),
    amountCents: z.number(),
    status: z.enum(OFFER_STATUSES),
    /** The winner has to pay; any other bidder may decline. */
    isWinningBid: z.boolean(),
    expiresAt: z.date(),
  })
  .meta({ id: 'AuctionOffer' });

export const auctionDetailSchema = z
  .object({
    ...auctionSchema.shape,
    ownOffer: offerSchema.or(z.null()),
    isPolicyAccepted: z.boolean(),
    biddingSuspendedUntil: z.date().nullable(),
  })
  .meta({ id: 'AuctionDetail' });

export const auctionQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['live', 'own_bids', 'ended']).meta({ id: 'AuctionFilter' }),
  starId: z.uuid().optional(),
});

export const auctionInputSchema = z
  .object({
    ...listingInputShape,
    startPriceCents: priceSchema,
    minStepCents: priceSchema,
    /** Counted from the moment when the auction becomes visible. */
    durationHours: z.int().min(1).max(336),
  })
  .meta({ id: 'AuctionInput' });
export type AuctionInput = z.infer<typeof auctionInputSchema>;

export const bidInputSchema = z
  .object({ id: z.uuid(), amountCents: z.int().min(1).max(2_000_000_000) })
  .meta({ id: 'BidInput' });
export type BidInput = z.infer<typeof bidInputSchema>;

export const biddingStateSchema = z.object(biddingStateShape).meta({ id: 'BiddingState' });

const bidSchema = z
  .object({
    id: z.string(),
    amountCents: z.number(),
    /** Null when a block or a deletion hides the bidder from the viewer. */
    bidder: userSummarySchema.or(z.null()),
    createdAt: z.date(),
  })
  .meta({ id: 'Bid' });

export const bidPageSchema = createPageSchema(bidSchema).meta({ id: 'BidPage' });
