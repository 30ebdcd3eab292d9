/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ListSigningQueueParams,
  ListSouvenirTermsParams,
  ListSouvenirsParams,
  ListStaffSouvenirsParams,
  ShopQueueSummary,
  SouvenirDetail,
  SouvenirInput,
  SouvenirPage,
  SouvenirSettingsInput,
  SouvenirStatusInput,
  SouvenirTerms,
  SouvenirTermsPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listSouvenirTerms = (
    params?: ListSouvenirTermsParams,
 options?: SecondParameter<typeof sendRequest<SouvenirTermsPage>>,) => {
      return sendRequest<SouvenirTermsPage>(
      {url: `/souvenir-terms`, method: 'GET',
        params
    },
      options);
    }
  export const getSouvenirTerms = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<SouvenirTerms>>,) => {
      return sendRequest<SouvenirTerms>(
      {url: `/stars/${starId}/souvenir-terms`, method: 'GET'
    },
      options);
    }
  export const listSouvenirs = (
    params?: ListSouvenirsParams,
 options?: SecondParameter<typeof sendRequest<SouvenirPage>>,) => {
      return sendRequest<SouvenirPage>(
      {url: `/souvenirs`, method: 'GET',
        params
    },
      options);
    }
  export const getSouvenir = (
    souvenirId: string,
 options?: SecondParameter<typeof sendRequest<SouvenirDetail>>,) => {
      return sendRequest<SouvenirDetail>(
      {url: `/souvenirs/${souvenirId}`, method: 'GET'
    },
      options);
    }
  export const saveSouvenir = (
    souvenirId: string,
    souvenirInput: SouvenirInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/souvenirs/${souvenirId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: souvenirInput
    },
      options);
    }
  export const saveSouvenirSettings = (
    souvenirSettingsInput: SouvenirSettingsInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/souvenir-settings`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: souvenirSettingsInput
    },
      options);
    }
  export const listSigningQueue = (
    params?: ListSigningQueueParams,
 options?: SecondParameter<typeof sendRequest<SouvenirPage>>,) => {
      return sendRequest<SouvenirPage>(
      {url: `/studio/souvenirs`, method: 'GET',
        params
    },
      options);
    }
  export const reportSouvenirSigned = (
    souvenirId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/souvenirs/${souvenirId}/signing`, method: 'POST'
    },
      options);
    }
  export const listStaffSouvenirs = (
    params: ListStaffSouvenirsParams,
 options?: SecondParameter<typeof sendRequest<SouvenirPage>>,) => {
      return sendRequest<SouvenirPage>(
      {url: `/staff/souvenirs`, method: 'GET',
        params
    },
      options);
    }
  export const getStaffSouvenir = (
    souvenirId: string,
 options?: SecondParameter<typeof sendRequest<SouvenirDetail>>,) => {
      return sendRequest<SouvenirDetail>(
      {url: `/staff/souvenirs/${souvenirId}`, method: 'GET'
    },
      options);
    }
  export const setSouvenirStatus = (
    souvenirId: string,
    souvenirStatusInput: SouvenirStatusInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/souvenirs/${souvenirId}/status`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: souvenirStatusInput
    },
      options);
    }
  export const getSigningSummary = (
    
 options?: SecondParameter<typeof sendRequest<ShopQueueSummary>>,) => {
      return sendRequest<ShopQueueSummary>(
      {url: `/studio/signing-summary`, method: 'GET'
    },
      options);
    }
  export const getSouvenirSummary = (
    
 options?: SecondParameter<typeof sendRequest<ShopQueueSummary>>,) => {
      return sendRequest<ShopQueueSummary>(
      {url: `/staff/souvenir-summary`, method: 'GET'
    },
      options);
    }
  export type ListSouvenirTermsResult = NonNullable<Awaited<ReturnType<typeof listSouvenirTerms>>>
export type GetSouvenirTermsResult = NonNullable<Awaited<ReturnType<typeof getSouvenirTerms>>>
export type ListSouvenirsResult = NonNullable<Awaited<ReturnType<typeof listSouvenirs>>>
export type GetSouvenirResult = NonNullable<Awaited<ReturnType<typeof getSouvenir>>>
export type SaveSouvenirResult = NonNullable<Awaited<ReturnType<typeof saveSouvenir>>>
export type SaveSouvenirSettingsResult = NonNullable<Awaited<ReturnType<typeof saveSouvenirSettings>>>
export type ListSigningQueueResult = NonNullable<Awaited<ReturnType<typeof listSigningQueue>>>
export type ReportSouvenirSignedResult = NonNullable<Awaited<ReturnType<typeof reportSouvenirSigned>>>
export type ListStaffSouvenirsResult = NonNullable<Awaited<ReturnType<typeof listStaffSouvenirs>>>
export type GetStaffSouvenirResult = NonNullable<Awaited<ReturnType<typeof getStaffSouvenir>>>
export type SetSouvenirStatusResult = NonNullable<Awaited<ReturnType<typeof setSouvenirStatus>>>
export type GetSigningSummaryResult = NonNullable<Awaited<ReturnType<typeof getSigningSummary>>>
export type GetSouvenirSummaryResult = NonNullable<Awaited<ReturnType<typeof getSouvenirSummary>>>
