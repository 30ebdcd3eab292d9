/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  CallExtraMinutesInput,
  CallLobbyInput,
  CallRecord,
  LiveCall
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getLiveCall = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<LiveCall>>,) => {
      return sendRequest<LiveCall>(
      {url: `/calls/${slotId}/live`, method: 'GET'
    },
      options);
    }
  export const getCallRecord = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<CallRecord>>,) => {
      return sendRequest<CallRecord>(
      {url: `/calls/${slotId}/record`, method: 'GET'
    },
      options);
    }
  export const enterCallLobby = (
    slotId: string,
    callLobbyInput: CallLobbyInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/lobby`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: callLobbyInput
    },
      options);
    }
  export const hangUpCall = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/hang-up`, method: 'POST'
    },
      options);
    }
  export const promptNextTopic = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/topic-prompts`, method: 'POST'
    },
      options);
    }
  export const addCallMinute = (
    slotId: string,
    callExtraMinutesInput: CallExtraMinutesInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/extra-minutes`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: callExtraMinutesInput
    },
      options);
    }
  export const consentToCallPhoto = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/photo-consent`, method: 'PUT'
    },
      options);
    }
  export const declineCallPhoto = (
    slotId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/calls/${slotId}/photo-consent`, method: 'DELETE'
    },
      options);
    }
  export type GetLiveCallResult = NonNullable<Awaited<ReturnType<typeof getLiveCall>>>
export type GetCallRecordResult = NonNullable<Awaited<ReturnType<typeof getCallRecord>>>
export type EnterCallLobbyResult = NonNullable<Awaited<ReturnType<typeof enterCallLobby>>>
export type HangUpCallResult = NonNullable<Awaited<ReturnType<typeof hangUpCall>>>
export type PromptNextTopicResult = NonNullable<Awaited<ReturnType<typeof promptNextTopic>>>
export type AddCallMinuteResult = NonNullable<Awaited<ReturnType<typeof addCallMinute>>>
export type ConsentToCallPhotoResult = NonNullable<Awaited<ReturnType<typeof consentToCallPhoto>>>
export type DeclineCallPhotoResult = NonNullable<Awaited<ReturnType<typeof declineCallPhoto>>>
