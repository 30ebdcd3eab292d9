/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Activity,
  ActivityInput,
  ActivityPage,
  ListStarActivitiesParams,
  SetActivityLikedBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listStarActivities = (
    starId: string,
    params?: ListStarActivitiesParams,
 options?: SecondParameter<typeof sendRequest<ActivityPage>>,) => {
      return sendRequest<ActivityPage>(
      {url: `/stars/${starId}/activities`, method: 'GET',
        params
    },
      options);
    }
  export const getActivity = (
    activityId: string,
 options?: SecondParameter<typeof sendRequest<Activity>>,) => {
      return sendRequest<Activity>(
      {url: `/activities/${activityId}`, method: 'GET'
    },
      options);
    }
  export const saveActivity = (
    activityId: string,
    activityInput: ActivityInput,
 options?: SecondParameter<typeof sendRequest<Activity>>,) => {
      return sendRequest<Activity>(
      {url: `/activities/${activityId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: activityInput
    },
      options);
    }
  export const deleteActivity = (
    activityId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/activities/${activityId}`, method: 'DELETE'
    },
      options);
    }
  export const setActivityLiked = (
    activityId: string,
    setActivityLikedBody: SetActivityLikedBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/activities/${activityId}/like`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: setActivityLikedBody
    },
      options);
    }
  export type ListStarActivitiesResult = NonNullable<Awaited<ReturnType<typeof listStarActivities>>>
export type GetActivityResult = NonNullable<Awaited<ReturnType<typeof getActivity>>>
export type SaveActivityResult = NonNullable<Awaited<ReturnType<typeof saveActivity>>>
export type DeleteActivityResult = NonNullable<Awaited<ReturnType<typeof deleteActivity>>>
export type SetActivityLikedResult = NonNullable<Awaited<ReturnType<typeof setActivityLiked>>>
