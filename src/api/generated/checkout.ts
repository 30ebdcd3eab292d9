/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  PaymentResult,
  PurchaseIntent,
  PurchaseIntentInput,
  VerifyReceiptBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const createPurchaseIntent = (
    purchaseIntentInput: PurchaseIntentInput,
 options?: SecondParameter<typeof sendRequest<PurchaseIntent>>,) => {
      return sendRequest<PurchaseIntent>(
      {url: `/purchase-intents`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: purchaseIntentInput
    },
      options);
    }
  export const cancelPurchaseIntent = (
    intentId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/purchase-intents/${intentId}`, method: 'DELETE'
    },
      options);
    }
  export const confirmCardPayment = (
    intentId: string,
 options?: SecondParameter<typeof sendRequest<PaymentResult>>,) => {
      return sendRequest<PaymentResult>(
      {url: `/purchase-intents/${intentId}/card-confirmation`, method: 'POST'
    },
      options);
    }
  export const payWithCredit = (
    intentId: string,
 options?: SecondParameter<typeof sendRequest<PaymentResult>>,) => {
      return sendRequest<PaymentResult>(
      {url: `/purchase-intents/${intentId}/credit-payment`, method: 'POST'
    },
      options);
    }
  export const verifyReceipt = (
    verifyReceiptBody: VerifyReceiptBody,
 options?: SecondParameter<typeof sendRequest<PaymentResult>>,) => {
      return sendRequest<PaymentResult>(
      {url: `/entitlements/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: verifyReceiptBody
    },
      options);
    }
  export const receiveProviderNotification = (
    provider: 'store' | 'card',
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/provider-notifications/${provider}`, method: 'POST'
    },
      options);
    }
  export type CreatePurchaseIntentResult = NonNullable<Awaited<ReturnType<typeof createPurchaseIntent>>>
export type CancelPurchaseIntentResult = NonNullable<Awaited<ReturnType<typeof cancelPurchaseIntent>>>
export type ConfirmCardPaymentResult = NonNullable<Awaited<ReturnType<typeof confirmCardPayment>>>
export type PayWithCreditResult = NonNullable<Awaited<ReturnType<typeof payWithCredit>>>
export type VerifyReceiptResult = NonNullable<Awaited<ReturnType<typeof verifyReceipt>>>
export type ReceiveProviderNotificationResult = NonNullable<Awaited<ReturnType<typeof receiveProviderNotification>>>
