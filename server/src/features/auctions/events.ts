import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineEvent, publishEvent } from '../../realtime/publish.js';
import type { NotificationInput, NotificationKind } from '../notifications/service.js';
import { userSummarySchema } from '../users/summary.js';
import type { Auction } from './rules.js';
import { biddingStateShape } from './schemas.js';

export const getAuctionChannel = (auctionId: string) => `auction:${auctionId}`;
export const getAuctionPath = (auctionId: string) => `/auctions/${auctionId}`;

/** Names nobody, so that it reaches every viewer whatever their blocks. */
export const bidEvent = defineEvent('BidEvent', 'bid', {
  ...biddingStateShape,
  bidId: z.string(),
  amountCents: z.number(),
  createdAt: z.date(),
});

/** Follows `bid`, for the viewers who may see the bidder. */
export const bidderEvent = defineEvent('BidderEvent', 'bidder', {
  bidId: z.string(),
  bidder: userSummarySchema,
});

export const auctionChangedEvent = defineEvent('AuctionChangedEvent', 'auction_changed', {});

export function publishAuctionChange(context: AppContext, auctionId: string): void {
  publishEvent(context, auctionChangedEvent, {
    type: 'auction_changed',
    channel: getAuctionChannel(auctionId),
  });
}

export const auctionNotifications = {
  outbid: { type: 'auctions.outbid', category: 'shop' },
  endingSoon: { type: 'auctions.endingSoon', category: 'shop' },
  won: { type: 'auctions.won', category: 'shop' },
  offered: { type: 'auctions.offered', category: 'shop' },
  sold: { type: 'auctions.sold', category: 'shop' },
  unsold: { type: 'auctions.unsold', category: 'shop' },
  suspended: { type: 'auctions.suspended', category: 'account' },
} satisfies Record<string, NotificationKind>;

export function buildAuctionNotification(
  auction: Pick<Auction, 'id' | 'title'>,
  name: keyof typeof auctionNotifications,
  params?: NotificationInput['params'],
): NotificationInput {
  return {
    kind: auctionNotifications[name],
    params: { title: auction.title, ...params },
    path: getAuctionPath(auction.id),
  };
}
