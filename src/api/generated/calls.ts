/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  CallBatch,
  CallBatchInput,
  CallBooking,
  CallBookingDetail,
  CallBookingPage,
  CallHostPage,
  CallNoteInput,
  CallOffer,
  CallRating,
  CallRatingSummary,
  CallSettings,
  CallSettingsInput,
  ListCallBookingsParams,
  ListCallHostsParams,
  ListStudioCallSlotsParams,
  ListTodayCallsParams,
  SetCallSlotAlertBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listCallHosts = (
    params?: ListCallHostsParams,
 options?: SecondParameter<typeof sendRequest<CallHostPage>>,) => {
      return sendRequest<CallHostPage>(
      {url: `/call-hosts`, method: 'GET',
        params
    },
      options);
    }
  export const getCallOffer = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<CallOffer>>,) => {
      return sendRequest<CallOffer>(
      {url: `/stars/${starId}/call-offer`, method: 'GET'
    },
      options);
    }
  export const setCallSlotAlert = (
    starId: string,
    setCallSlotAlertBody: SetCallSlotAlertBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/stars/${starId}/call-alert`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: setCallSlotAlertBody
    },
      options);
    }
  export const acceptCallRules = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/call-rules/acceptance`, method: 'PUT'
    },
      options);
    }
  export const listCallBookings = (
    params?: ListCallBookingsParams,
 options?: SecondParameter<typeof sendRequest<CallBookingPage>>,) => {
      return sendRequest<CallBookingPage>(
      {url: `/calls`, method: 'GET',
        params
    },
      options);
    }
  export const getCallBooking = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<CallBookingDetail>>,) => {
      return sendRequest<CallBookingDetail>(
      {url: `/calls/${slotId}`, method: 'GET'
    },
      options);
    }
  export const saveCallNote = (
    slotId: string,
    callNoteInput: CallNoteInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/note`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: callNoteInput
    },
      options);
    }
  export const cancelCall = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/cancellation`, method: 'POST'
    },
      options);
    }
  export const rateCall = (
    slotId: string,
    callRating: CallRating,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/rating`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: callRating
    },
      options);
    }
  export const createCallSlots = (
    batchId: string,
    callBatchInput: CallBatchInput,
 options?: SecondParameter<typeof sendRequest<CallBatch>>,) => {
      return sendRequest<CallBatch>(
      {url: `/studio/call-batches/${batchId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: callBatchInput
    },
      options);
    }
  export const listStudioCallSlots = (
    params?: ListStudioCallSlotsParams,
 options?: SecondParameter<typeof sendRequest<CallBookingPage>>,) => {
      return sendRequest<CallBookingPage>(
      {url: `/studio/call-slots`, method: 'GET',
        params
    },
      options);
    }
  export const listTodayCalls = (
    params: ListTodayCallsParams,
 options?: SecondParameter<typeof sendRequest<CallBooking[]>>,) => {
      return sendRequest<CallBooking[]>(
      {url: `/studio/call-agenda`, method: 'GET',
        params
    },
      options);
    }
  export const getCallSettings = (
    
 options?: SecondParameter<typeof sendRequest<CallSettings>>,) => {
      return sendRequest<CallSettings>(
      {url: `/studio/call-settings`, method: 'GET'
    },
      options);
    }
  export const saveCallSettings = (
    callSettingsInput: CallSettingsInput,
 options?: SecondParameter<typeof sendRequest<CallSettings>>,) => {
      return sendRequest<CallSettings>(
      {url: `/studio/call-settings`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: callSettingsInput
    },
      options);
    }
  export const getCallRatingSummary = (
    
 options?: SecondParameter<typeof sendRequest<CallRatingSummary>>,) => {
      return sendRequest<CallRatingSummary>(
      {url: `/studio/call-rating`, method: 'GET'
    },
      options);
    }
  export type ListCallHostsResult = NonNullable<Awaited<ReturnType<typeof listCallHosts>>>
export type GetCallOfferResult = NonNullable<Awaited<ReturnType<typeof getCallOffer>>>
export type SetCallSlotAlertResult = NonNullable<Awaited<ReturnType<typeof setCallSlotAlert>>>
export type AcceptCallRulesResult = NonNullable<Awaited<ReturnType<typeof acceptCallRules>>>
export type ListCallBookingsResult = NonNullable<Awaited<ReturnType<typeof listCallBookings>>>
export type GetCallBookingResult = NonNullable<Awaited<ReturnType<typeof getCallBooking>>>
export type SaveCallNoteResult = NonNullable<Awaited<ReturnType<typeof saveCallNote>>>
export type CancelCallResult = NonNullable<Awaited<ReturnType<typeof cancelCall>>>
export type RateCallResult = NonNullable<Awaited<ReturnType<typeof rateCall>>>
export type CreateCallSlotsResult = NonNullable<Awaited<ReturnType<typeof createCallSlots>>>
export type ListStudioCallSlotsResult = NonNullable<Awaited<ReturnType<typeof listStudioCallSlots>>>
export type ListTodayCallsResult = NonNullable<Awaited<ReturnType<typeof listTodayCalls>>>
export type GetCallSettingsResult = NonNullable<Awaited<ReturnType<typeof getCallSettings>>>
export type SaveCallSettingsResult = NonNullable<Awaited<ReturnType<typeof saveCallSettings>>>
export type GetCallRatingSummaryResult = NonNullable<Awaited<ReturnType<typeof getCallRatingSummary>>>
