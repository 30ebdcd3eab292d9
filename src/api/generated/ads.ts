/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  AdEventInput,
  AdInput,
  AdInventory,
  ListStaffAdsParams,
  StaffAd,
  StaffAdPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listAds = (
    
 options?: SecondParameter<typeof sendRequest<AdInventory>>,) => {
      return sendRequest<AdInventory>(
      {url: `/ads`, method: 'GET'
    },
      options);
    }
  export const countAdEvent = (
    adId: string,
    adEventInput: AdEventInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/ads/${adId}/events`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: adEventInput
    },
      options);
    }
  export const listStaffAds = (
    params?: ListStaffAdsParams,
 options?: SecondParameter<typeof sendRequest<StaffAdPage>>,) => {
      return sendRequest<StaffAdPage>(
      {url: `/staff/ads`, method: 'GET',
        params
    },
      options);
    }
  export const getStaffAd = (
    adId: string,
 options?: SecondParameter<typeof sendRequest<StaffAd>>,) => {
      return sendRequest<StaffAd>(
      {url: `/staff/ads/${adId}`, method: 'GET'
    },
      options);
    }
  export const saveAd = (
    adId: string,
    adInput: AdInput,
 options?: SecondParameter<typeof sendRequest<StaffAd>>,) => {
      return sendRequest<StaffAd>(
      {url: `/staff/ads/${adId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: adInput
    },
      options);
    }
  export const deleteAd = (
    adId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/ads/${adId}`, method: 'DELETE'
    },
      options);
    }
  export type ListAdsResult = NonNullable<Awaited<ReturnType<typeof listAds>>>
export type CountAdEventResult = NonNullable<Awaited<ReturnType<typeof countAdEvent>>>
export type ListStaffAdsResult = NonNullable<Awaited<ReturnType<typeof listStaffAds>>>
export type GetStaffAdResult = NonNullable<Awaited<ReturnType<typeof getStaffAd>>>
export type SaveAdResult = NonNullable<Awaited<ReturnType<typeof saveAd>>>
export type DeleteAdResult = NonNullable<Awaited<ReturnType<typeof deleteAd>>>
