/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Account,
  NotificationSettings,
  OptionalNotificationCategory,
  SetLanguageBody,
  SetNotificationCategoryEnabledBody,
  SignedInDevice
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const setLanguage = (
    setLanguageBody: SetLanguageBody,
 options?: SecondParameter<typeof sendRequest<Account>>,) => {
      return sendRequest<Account>(
      {url: `/me/language`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: setLanguageBody
    },
      options);
    }
  export const getNotificationSettings = (
    
 options?: SecondParameter<typeof sendRequest<NotificationSettings>>,) => {
      return sendRequest<NotificationSettings>(
      {url: `/me/notification-settings`, method: 'GET'
    },
      options);
    }
  export const setNotificationCategoryEnabled = (
    category: OptionalNotificationCategory,
    setNotificationCategoryEnabledBody: SetNotificationCategoryEnabledBody,
 options?: SecondParameter<typeof sendRequest<NotificationSettings>>,) => {
      return sendRequest<NotificationSettings>(
      {url: `/me/notification-settings/${category}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: setNotificationCategoryEnabledBody
    },
      options);
    }
  export const listDevices = (
    
 options?: SecondParameter<typeof sendRequest<SignedInDevice[]>>,) => {
      return sendRequest<SignedInDevice[]>(
      {url: `/me/devices`, method: 'GET'
    },
      options);
    }
  export const signOutDevice = (
    deviceId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/devices/${deviceId}`, method: 'DELETE'
    },
      options);
    }
  export type SetLanguageResult = NonNullable<Awaited<ReturnType<typeof setLanguage>>>
export type GetNotificationSettingsResult = NonNullable<Awaited<ReturnType<typeof getNotificationSettings>>>
export type SetNotificationCategoryEnabledResult = NonNullable<Awaited<ReturnType<typeof setNotificationCategoryEnabled>>>
export type ListDevicesResult = NonNullable<Awaited<ReturnType<typeof listDevices>>>
export type SignOutDeviceResult = NonNullable<Awaited<ReturnType<typeof signOutDevice>>>
