/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ListQaInboxParams,
  ListQaMessagesParams,
  QaCatalog,
  QaInboxPage,
  QaInboxSummary,
  QaMessage,
  QaMessagePage,
  QaOfferInput,
  QaQuestionInput,
  QaReplyInput,
  QaThread
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getQaCatalog = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<QaCatalog>>,) => {
      return sendRequest<QaCatalog>(
      {url: `/stars/${starId}/qa-catalog`, method: 'GET'
    },
      options);
    }
  export const getQaThread = (
    threadId: string,
 options?: SecondParameter<typeof sendRequest<QaThread>>,) => {
      return sendRequest<QaThread>(
      {url: `/qa-threads/${threadId}`, method: 'GET'
    },
      options);
    }
  export const listQaMessages = (
    threadId: string,
    params?: ListQaMessagesParams,
 options?: SecondParameter<typeof sendRequest<QaMessagePage>>,) => {
      return sendRequest<QaMessagePage>(
      {url: `/qa-threads/${threadId}/messages`, method: 'GET',
        params
    },
      options);
    }
  export const sendQaQuestion = (
    threadId: string,
    messageId: string,
    qaQuestionInput: QaQuestionInput,
 options?: SecondParameter<typeof sendRequest<QaMessage>>,) => {
      return sendRequest<QaMessage>(
      {url: `/qa-threads/${threadId}/questions/${messageId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: qaQuestionInput
    },
      options);
    }
  export const sendQaReply = (
    threadId: string,
    messageId: string,
    qaReplyInput: QaReplyInput,
 options?: SecondParameter<typeof sendRequest<QaMessage>>,) => {
      return sendRequest<QaMessage>(
      {url: `/studio/qa-threads/${threadId}/replies/${messageId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: qaReplyInput
    },
      options);
    }
  export const declineQaQuestion = (
    messageId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/qa-questions/${messageId}/decline`, method: 'POST'
    },
      options);
    }
  export const listQaInbox = (
    params: ListQaInboxParams,
 options?: SecondParameter<typeof sendRequest<QaInboxPage>>,) => {
      return sendRequest<QaInboxPage>(
      {url: `/studio/qa-threads`, method: 'GET',
        params
    },
      options);
    }
  export const getQaInboxSummary = (
    
 options?: SecondParameter<typeof sendRequest<QaInboxSummary>>,) => {
      return sendRequest<QaInboxSummary>(
      {url: `/studio/qa-summary`, method: 'GET'
    },
      options);
    }
  export const createQaOffer = (
    offerId: string,
    qaOfferInput: QaOfferInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/qa-offers/${offerId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: qaOfferInput
    },
      options);
    }
  export const withdrawQaOffer = (
    offerId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/qa-offers/${offerId}`, method: 'DELETE'
    },
      options);
    }
  export type GetQaCatalogResult = NonNullable<Awaited<ReturnType<typeof getQaCatalog>>>
export type GetQaThreadResult = NonNullable<Awaited<ReturnType<typeof getQaThread>>>
export type ListQaMessagesResult = NonNullable<Awaited<ReturnType<typeof listQaMessages>>>
export type SendQaQuestionResult = NonNullable<Awaited<ReturnType<typeof sendQaQuestion>>>
export type SendQaReplyResult = NonNullable<Awaited<ReturnType<typeof sendQaReply>>>
export type DeclineQaQuestionResult = NonNullable<Awaited<ReturnType<typeof declineQaQuestion>>>
export type ListQaInboxResult = NonNullable<Awaited<ReturnType<typeof listQaInbox>>>
export type GetQaInboxSummaryResult = NonNullable<Awaited<ReturnType<typeof getQaInboxSummary>>>
export type CreateQaOfferResult = NonNullable<Awaited<ReturnType<typeof createQaOffer>>>
export type WithdrawQaOfferResult = NonNullable<Awaited<ReturnType<typeof withdrawQaOffer>>>
