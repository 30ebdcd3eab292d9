import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT, type RateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { cancellationInputSchema } from '../shipments/schemas.js';
import { acceptAuctionPolicy, placeBid } from './bidding.js';
import { closeAuctionJob } from './clock.js';
import { auctionChangedEvent, auctionNotifications, bidderEvent, bidEvent } from './events.js';
import { cancelSaleAsStaff, closeAuction, declineOffer } from './offers.js';
import { canViewAuction, getAuction, listAuctions, listBids, listOwnAuctions } from './queries.js';
import {
  auctionDetailSchema,
  auctionInputSchema,
  auctionPageSchema,
  auctionQuerySchema,
  biddingStateSchema,
  bidInputSchema,
  bidPageSchema,
} from './schemas.js';
import { saveAuction, withdrawAuction } from './studio.js';

const BID_RATE_LIMIT: RateLimit = { name: 'bids', maxCount: 60, windowSeconds: 60 };

const auctionParamsSchema = z.object({ auctionId: z.uuid() });
const offerParamsSchema = z.object({ offerId: z.uuid() });

export const auctionsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/auctions',
      operationId: 'listAuctions',
      access: 'user',
      query: auctionQuerySchema,
      response: auctionPageSchema,
      handler: ({ context, user, query }) => listAuctions(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/auctions/:auctionId',
      operationId: 'getAuction',
      access: 'user',
      params: auctionParamsSchema,
      response: auctionDetailSchema,
      handler: ({ context, user, params }) => getAuction(context, user.id, params.auctionId),
    }),
    defineRoute({
      method: 'get',
      path: '/auctions/:auctionId/bids',
      operationId: 'listBids',
      access: 'user',
      params: auctionParamsSchema,
      query: pageQuerySchema,
      response: bidPageSchema,
      handler: ({ context, user, params, query }) =>
        listBids(context, user.id, params.auctionId, query),
    }),
    defineRoute({
      method: 'post',
      path: '/auctions/:auctionId/bids',
      operationId: 'placeBid',
      access: 'user',
      rateLimit: BID_RATE_LIMIT,
      params: auctionParamsSchema,
      body: bidInputSchema,
      response: biddingStateSchema,
      status: 201,
      handler: ({ context, user, params, body }) => placeBid(context, user, params.auctionId, body),
    }),
    defineRoute({
      method: 'put',
      path: '/auction-policy/acceptance',
      operationId: 'acceptAuctionPolicy',
      access: 'user',
      handler: ({ context, user }) => acceptAuctionPolicy(context, user),
    }),
    defineRoute({
      method: 'post',
      path: '/auction-offers/:offerId/refusal',
      operationId: 'declineAuctionOffer',
      access: 'user',
      params: offerParamsSchema,
      handler: ({ context, user, params }) => declineOffer(context, user.id, params.offerId),
    }),
    defineRoute({
      method: 'get',
      path: '/studio/auctions',
      operationId: 'listOwnAuctions',
      access: 'user',
      query: pageQuerySchema,
      response: auctionPageSchema,
      handler: ({ context, user, query }) => listOwnAuctions(context, user.id, query),
    }),
    defineRoute({
      method: 'put',
      path: '/studio/auctions/:auctionId',
      operationId: 'saveAuction',
      access: 'star',
      rateLimit: MESSAGE_RATE_LIMIT,
      params: auctionParamsSchema,
      body: auctionInputSchema,
      response: auctionDetailSchema,
      handler: ({ context, user, params, body }) =>
        saveAuction(context, user.id, params.auctionId, body),
    }),
    defineRoute({
      method: 'post',
      path: '/studio/auctions/:auctionId/withdrawal',
      operationId: 'withdrawAuction',
      access: 'star',
      params: auctionParamsSchema,
      handler: ({ context, user, params }) => withdrawAuction(context, user.id, params.auctionId),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/auction-offers/:offerId/cancellation',
      operationId: 'refundAuctionSale',
      access: 'staff',
      params: offerParamsSchema,
      body: cancellationInputSchema,
      handler: ({ context, user, params, body }) =>
        cancelSaleAsStaff(context, user.id, params.offerId, body.note),
    }),
  ],
  jobs: [handleJob(closeAuctionJob, closeAuction)],
  channels: { auction: (context, user, auctionId) => canViewAuction(context, user.id, auctionId) },
  events: [bidEvent, bidderEvent, auctionChangedEvent],
  notifications: auctionNotifications,
};
