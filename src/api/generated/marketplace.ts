/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  CartInput,
  CartQuote,
  ListMarketItemsParams,
  ListOwnMarketItemsParams,
  MarketItem,
  MarketItemInput,
  MarketItemPage,
  MarketOrderInput,
  MarketStockInput,
  MarketWithdrawalInput,
  ShipmentCancellationInput
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listMarketItems = (
    params?: ListMarketItemsParams,
 options?: SecondParameter<typeof sendRequest<MarketItemPage>>,) => {
      return sendRequest<MarketItemPage>(
      {url: `/market/items`, method: 'GET',
        params
    },
      options);
    }
  export const getMarketItem = (
    itemId: string,
 options?: SecondParameter<typeof sendRequest<MarketItem>>,) => {
      return sendRequest<MarketItem>(
      {url: `/market/items/${itemId}`, method: 'GET'
    },
      options);
    }
  export const quoteCart = (
    cartInput: CartInput,
 options?: SecondParameter<typeof sendRequest<CartQuote>>,) => {
      return sendRequest<CartQuote>(
      {url: `/market/cart-quote`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: cartInput
    },
      options);
    }
  export const saveMarketOrder = (
    orderId: string,
    marketOrderInput: MarketOrderInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/market/orders/${orderId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: marketOrderInput
    },
      options);
    }
  export const cancelMarketOrder = (
    orderId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/market/orders/${orderId}/cancellation`, method: 'POST'
    },
      options);
    }
  export const listOwnMarketItems = (
    params?: ListOwnMarketItemsParams,
 options?: SecondParameter<typeof sendRequest<MarketItemPage>>,) => {
      return sendRequest<MarketItemPage>(
      {url: `/studio/market-items`, method: 'GET',
        params
    },
      options);
    }
  export const saveMarketItem = (
    itemId: string,
    marketItemInput: MarketItemInput,
 options?: SecondParameter<typeof sendRequest<MarketItem>>,) => {
      return sendRequest<MarketItem>(
      {url: `/studio/market-items/${itemId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: marketItemInput
    },
      options);
    }
  export const setMarketItemStock = (
    itemId: string,
    marketStockInput: MarketStockInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/market-items/${itemId}/stock`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: marketStockInput
    },
      options);
    }
  export const setMarketItemWithdrawn = (
    itemId: string,
    marketWithdrawalInput: MarketWithdrawalInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/market-items/${itemId}/withdrawal`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: marketWithdrawalInput
    },
      options);
    }
  export const refundMarketOrder = (
    orderId: string,
    shipmentCancellationInput: ShipmentCancellationInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/market-orders/${orderId}/cancellation`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: shipmentCancellationInput
    },
      options);
    }
  export type ListMarketItemsResult = NonNullable<Awaited<ReturnType<typeof listMarketItems>>>
export type GetMarketItemResult = NonNullable<Awaited<ReturnType<typeof getMarketItem>>>
export type QuoteCartResult = NonNullable<Awaited<ReturnType<typeof quoteCart>>>
export type SaveMarketOrderResult = NonNullable<Awaited<ReturnType<typeof saveMarketOrder>>>
export type CancelMarketOrderResult = NonNullable<Awaited<ReturnType<typeof cancelMarketOrder>>>
export type ListOwnMarketItemsResult = NonNullable<Awaited<ReturnType<typeof listOwnMarketItems>>>
export type SaveMarketItemResult = NonNullable<Awaited<ReturnType<typeof saveMarketItem>>>
export type SetMarketItemStockResult = NonNullable<Awaited<ReturnType<typeof setMarketItemStock>>>
export type SetMarketItemWithdrawnResult = NonNullable<Awaited<ReturnType<typeof setMarketItemWithdrawn>>>
export type RefundMarketOrderResult = NonNullable<Awaited<ReturnType<typeof refundMarketOrder>>>
