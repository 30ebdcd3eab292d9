/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  DeclineGreetingBody,
  GreetingDraftInput,
  GreetingOffer,
  GreetingOrder,
  GreetingOrderPage,
  GreetingQueueSummary,
  GreetingSettings,
  ListGreetingOrdersParams,
  ListStudioGreetingsParams,
  SubmitGreetingVideoBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getGreetingOffer = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<GreetingOffer>>,) => {
      return sendRequest<GreetingOffer>(
      {url: `/stars/${starId}/greeting-offer`, method: 'GET'
    },
      options);
    }
  export const listGreetingOrders = (
    params: ListGreetingOrdersParams,
 options?: SecondParameter<typeof sendRequest<GreetingOrderPage>>,) => {
      return sendRequest<GreetingOrderPage>(
      {url: `/greetings`, method: 'GET',
        params
    },
      options);
    }
  export const saveGreetingDraft = (
    orderId: string,
    greetingDraftInput: GreetingDraftInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/greetings/${orderId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: greetingDraftInput
    },
      options);
    }
  export const getGreetingOrder = (
    orderId: string,
 options?: SecondParameter<typeof sendRequest<GreetingOrder>>,) => {
      return sendRequest<GreetingOrder>(
      {url: `/greetings/${orderId}`, method: 'GET'
    },
      options);
    }
  export const getGreetingSettings = (
    
 options?: SecondParameter<typeof sendRequest<GreetingSettings>>,) => {
      return sendRequest<GreetingSettings>(
      {url: `/studio/greeting-settings`, method: 'GET'
    },
      options);
    }
  export const saveGreetingSettings = (
    greetingSettings: GreetingSettings,
 options?: SecondParameter<typeof sendRequest<GreetingSettings>>,) => {
      return sendRequest<GreetingSettings>(
      {url: `/studio/greeting-settings`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: greetingSettings
    },
      options);
    }
  export const getGreetingQueueSummary = (
    
 options?: SecondParameter<typeof sendRequest<GreetingQueueSummary>>,) => {
      return sendRequest<GreetingQueueSummary>(
      {url: `/studio/greeting-summary`, method: 'GET'
    },
      options);
    }
  export const listStudioGreetings = (
    params: ListStudioGreetingsParams,
 options?: SecondParameter<typeof sendRequest<GreetingOrderPage>>,) => {
      return sendRequest<GreetingOrderPage>(
      {url: `/studio/greetings`, method: 'GET',
        params
    },
      options);
    }
  export const submitGreetingVideo = (
    orderId: string,
    submitGreetingVideoBody: SubmitGreetingVideoBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/greetings/${orderId}/video`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: submitGreetingVideoBody
    },
      options);
    }
  export const declineGreeting = (
    orderId: string,
    declineGreetingBody: DeclineGreetingBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/greetings/${orderId}/decline`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: declineGreetingBody
    },
      options);
    }
  export type GetGreetingOfferResult = NonNullable<Awaited<ReturnType<typeof getGreetingOffer>>>
export type ListGreetingOrdersResult = NonNullable<Awaited<ReturnType<typeof listGreetingOrders>>>
export type SaveGreetingDraftResult = NonNullable<Awaited<ReturnType<typeof saveGreetingDraft>>>
export type GetGreetingOrderResult = NonNullable<Awaited<ReturnType<typeof getGreetingOrder>>>
export type GetGreetingSettingsResult = NonNullable<Awaited<ReturnType<typeof getGreetingSettings>>>
export type SaveGreetingSettingsResult = NonNullable<Awaited<ReturnType<typeof saveGreetingSettings>>>
export type GetGreetingQueueSummaryResult = NonNullable<Awaited<ReturnType<typeof getGreetingQueueSummary>>>
export type ListStudioGreetingsResult = NonNullable<Awaited<ReturnType<typeof listStudioGreetings>>>
export type SubmitGreetingVideoResult = NonNullable<Awaited<ReturnType<typeof submitGreetingVideo>>>
export type DeclineGreetingResult = NonNullable<Awaited<ReturnType<typeof declineGreeting>>>
