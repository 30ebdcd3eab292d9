/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Credit,
  ListPurchasesParams,
  Purchase,
  PurchasePage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listPurchases = (
    params?: ListPurchasesParams,
 options?: SecondParameter<typeof sendRequest<PurchasePage>>,) => {
      return sendRequest<PurchasePage>(
      {url: `/purchases`, method: 'GET',
        params
    },
      options);
    }
  export const getPurchase = (
    purchaseId: string,
 options?: SecondParameter<typeof sendRequest<Purchase>>,) => {
      return sendRequest<Purchase>(
      {url: `/purchases/${purchaseId}`, method: 'GET'
    },
      options);
    }
  export const listCredits = (
    
 options?: SecondParameter<typeof sendRequest<Credit[]>>,) => {
      return sendRequest<Credit[]>(
      {url: `/credits`, method: 'GET'
    },
      options);
    }
  export type ListPurchasesResult = NonNullable<Awaited<ReturnType<typeof listPurchases>>>
export type GetPurchaseResult = NonNullable<Awaited<ReturnType<typeof getPurchase>>>
export type ListCreditsResult = NonNullable<Awaited<ReturnType<typeof listCredits>>>
