/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  AccountDecisionPage,
  AccountRestrictions,
  AccountSanctionInput,
  AppealInput,
  ListOwnDecisionsParams,
  ListUserDecisionsParams,
  UserModerationHistory
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getOwnRestrictions = (
    
 options?: SecondParameter<typeof sendRequest<AccountRestrictions>>,) => {
      return sendRequest<AccountRestrictions>(
      {url: `/me/restrictions`, method: 'GET'
    },
      options);
    }
  export const listOwnDecisions = (
    params?: ListOwnDecisionsParams,
 options?: SecondParameter<typeof sendRequest<AccountDecisionPage>>,) => {
      return sendRequest<AccountDecisionPage>(
      {url: `/me/decisions`, method: 'GET',
        params
    },
      options);
    }
  export const appealDecision = (
    decisionId: string,
    appealInput: AppealInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/decisions/${decisionId}/appeal`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: appealInput
    },
      options);
    }
  export const getUserModerationHistory = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<UserModerationHistory>>,) => {
      return sendRequest<UserModerationHistory>(
      {url: `/staff/users/${userId}/moderation-history`, method: 'GET'
    },
      options);
    }
  export const listUserDecisions = (
    userId: string,
    params?: ListUserDecisionsParams,
 options?: SecondParameter<typeof sendRequest<AccountDecisionPage>>,) => {
      return sendRequest<AccountDecisionPage>(
      {url: `/staff/users/${userId}/decisions`, method: 'GET',
        params
    },
      options);
    }
  export const issueSanction = (
    userId: string,
    accountSanctionInput: AccountSanctionInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/users/${userId}/sanctions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: accountSanctionInput
    },
      options);
    }
  export const liftSanction = (
    decisionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/decisions/${decisionId}/sanction`, method: 'DELETE'
    },
      options);
    }
  export type GetOwnRestrictionsResult = NonNullable<Awaited<ReturnType<typeof getOwnRestrictions>>>
export type ListOwnDecisionsResult = NonNullable<Awaited<ReturnType<typeof listOwnDecisions>>>
export type AppealDecisionResult = NonNullable<Awaited<ReturnType<typeof appealDecision>>>
export type GetUserModerationHistoryResult = NonNullable<Awaited<ReturnType<typeof getUserModerationHistory>>>
export type ListUserDecisionsResult = NonNullable<Awaited<ReturnType<typeof listUserDecisions>>>
export type IssueSanctionResult = NonNullable<Awaited<ReturnType<typeof issueSanction>>>
export type LiftSanctionResult = NonNullable<Awaited<ReturnType<typeof liftSanction>>>
