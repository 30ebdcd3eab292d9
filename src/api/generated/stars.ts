/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ApprovalInput,
  ListPendingStarApplicationsParams,
  ListStarsParams,
  PendingStarApplicationPage,
  Star,
  StarApplication,
  StarApplicationInput,
  StarDetailsInput,
  StarPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listStars = (
    params?: ListStarsParams,
 options?: SecondParameter<typeof sendRequest<StarPage>>,) => {
      return sendRequest<StarPage>(
      {url: `/stars`, method: 'GET',
        params
    },
      options);
    }
  export const getStar = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<Star>>,) => {
      return sendRequest<Star>(
      {url: `/stars/${starId}`, method: 'GET'
    },
      options);
    }
  export const followStar = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/stars/${starId}/follow`, method: 'PUT'
    },
      options);
    }
  export const unfollowStar = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/stars/${starId}/follow`, method: 'DELETE'
    },
      options);
    }
  export const getStarApplication = (
    
 options?: SecondParameter<typeof sendRequest<StarApplication>>,) => {
      return sendRequest<StarApplication>(
      {url: `/me/star-application`, method: 'GET'
    },
      options);
    }
  export const submitStarApplication = (
    starApplicationInput: StarApplicationInput,
 options?: SecondParameter<typeof sendRequest<StarApplication>>,) => {
      return sendRequest<StarApplication>(
      {url: `/me/star-application`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: starApplicationInput
    },
      options);
    }
  export const updateStarDetails = (
    starDetailsInput: StarDetailsInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/details`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: starDetailsInput
    },
      options);
    }
  export const listPendingStarApplications = (
    params?: ListPendingStarApplicationsParams,
 options?: SecondParameter<typeof sendRequest<PendingStarApplicationPage>>,) => {
      return sendRequest<PendingStarApplicationPage>(
      {url: `/staff/star-applications`, method: 'GET',
        params
    },
      options);
    }
  export const decideStarApplication = (
    starId: string,
    approvalInput: ApprovalInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/star-applications/${starId}/decision`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: approvalInput
    },
      options);
    }
  export type ListStarsResult = NonNullable<Awaited<ReturnType<typeof listStars>>>
export type GetStarResult = NonNullable<Awaited<ReturnType<typeof getStar>>>
export type FollowStarResult = NonNullable<Awaited<ReturnType<typeof followStar>>>
export type UnfollowStarResult = NonNullable<Awaited<ReturnType<typeof unfollowStar>>>
export type GetStarApplicationResult = NonNullable<Awaited<ReturnType<typeof getStarApplication>>>
export type SubmitStarApplicationResult = NonNullable<Awaited<ReturnType<typeof submitStarApplication>>>
export type UpdateStarDetailsResult = NonNullable<Awaited<ReturnType<typeof updateStarDetails>>>
export type ListPendingStarApplicationsResult = NonNullable<Awaited<ReturnType<typeof listPendingStarApplications>>>
export type DecideStarApplicationResult = NonNullable<Awaited<ReturnType<typeof decideStarApplication>>>
