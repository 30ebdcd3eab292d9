/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  AuctionDetail,
  AuctionInput,
  AuctionPage,
  BidInput,
  BidPage,
  BiddingState,
  ListAuctionsParams,
  ListBidsParams,
  ListOwnAuctionsParams,
  ShipmentCancellationInput
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listAuctions = (
    params: ListAuctionsParams,
 options?: SecondParameter<typeof sendRequest<AuctionPage>>,) => {
      return sendRequest<AuctionPage>(
      {url: `/auctions`, method: 'GET',
        params
    },
      options);
    }
  export const getAuction = (
    auctionId: string,
 options?: SecondParameter<typeof sendRequest<AuctionDetail>>,) => {
      return sendRequest<AuctionDetail>(
      {url: `/auctions/${auctionId}`, method: 'GET'
    },
      options);
    }
  export const listBids = (
    auctionId: string,
    params?: ListBidsParams,
 options?: SecondParameter<typeof sendRequest<BidPage>>,) => {
      return sendRequest<BidPage>(
      {url: `/auctions/${auctionId}/bids`, method: 'GET',
        params
    },
      options);
    }
  export const placeBid = (
    auctionId: string,
    bidInput: BidInput,
 options?: SecondParameter<typeof sendRequest<BiddingState>>,) => {
      return sendRequest<BiddingState>(
      {url: `/auctions/${auctionId}/bids`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: bidInput
    },
      options);
    }
  export const acceptAuctionPolicy = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auction-policy/acceptance`, method: 'PUT'
    },
      options);
    }
  export const declineAuctionOffer = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auction-offers/${offerId}/refusal`, method: 'POST'
    },
      options);
    }
  export const listOwnAuctions = (
    params?: ListOwnAuctionsParams,
 options?: SecondParameter<typeof sendRequest<AuctionPage>>,) => {
      return sendRequest<AuctionPage>(
      {url: `/studio/auctions`, method: 'GET',
        params
    },
      options);
    }
  export const saveAuction = (
    auctionId: string,
    auctionInput: AuctionInput,
 options?: SecondParameter<typeof sendRequest<AuctionDetail>>,) => {
      return sendRequest<AuctionDetail>(
      {url: `/studio/auctions/${auctionId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: auctionInput
    },
      options);
    }
  export const withdrawAuction = (
    auctionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/auctions/${auctionId}/withdrawal`, method: 'POST'
    },
      options);
    }
  export const refundAuctionSale = (
    offerId: string,
    shipmentCancellationInput: ShipmentCancellationInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/auction-offers/${offerId}/cancellation`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: shipmentCancellationInput
    },
      options);
    }
  export type ListAuctionsResult = NonNullable<Awaited<ReturnType<typeof listAuctions>>>
export type GetAuctionResult = NonNullable<Awaited<ReturnType<typeof getAuction>>>
export type ListBidsResult = NonNullable<Awaited<ReturnType<typeof listBids>>>
export type PlaceBidResult = NonNullable<Awaited<ReturnType<typeof placeBid>>>
export type AcceptAuctionPolicyResult = NonNullable<Awaited<ReturnType<typeof acceptAuctionPolicy>>>
export type DeclineAuctionOfferResult = NonNullable<Awaited<ReturnType<typeof declineAuctionOffer>>>
export type ListOwnAuctionsResult = NonNullable<Awaited<ReturnType<typeof listOwnAuctions>>>
export type SaveAuctionResult = NonNullable<Awaited<ReturnType<typeof saveAuction>>>
export type WithdrawAuctionResult = NonNullable<Awaited<ReturnType<typeof withdrawAuction>>>
export type RefundAuctionSaleResult = NonNullable<Awaited<ReturnType<typeof refundAuctionSale>>>
