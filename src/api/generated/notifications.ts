/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ListNotificationsParams,
  NotificationPage,
  NotificationSummary
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest<NotificationPage>>,) => {
      return sendRequest<NotificationPage>(
      {url: `/notifications`, method: 'GET',
        params
    },
      options);
    }
  export const getNotificationSummary = (
    
 options?: SecondParameter<typeof sendRequest<NotificationSummary>>,) => {
      return sendRequest<NotificationSummary>(
      {url: `/notifications/summary`, method: 'GET'
    },
      options);
    }
  export const markNotificationsRead = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST'
    },
      options);
    }
  export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type GetNotificationSummaryResult = NonNullable<Awaited<ReturnType<typeof getNotificationSummary>>>
export type MarkNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationsRead>>>
