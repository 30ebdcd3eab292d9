/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  DecidePaidPostBody,
  ListPendingPaidPostsParams,
  ListStarPaidPostsParams,
  PaidPost,
  PaidPostInput,
  PaidPostPage,
  PaidPostRevision,
  PaidPostRevisionPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listStarPaidPosts = (
    starId: string,
    params?: ListStarPaidPostsParams,
 options?: SecondParameter<typeof sendRequest<PaidPostPage>>,) => {
      return sendRequest<PaidPostPage>(
      {url: `/stars/${starId}/paid-posts`, method: 'GET',
        params
    },
      options);
    }
  export const getPaidPost = (
    postId: string,
 options?: SecondParameter<typeof sendRequest<PaidPost>>,) => {
      return sendRequest<PaidPost>(
      {url: `/paid-posts/${postId}`, method: 'GET'
    },
      options);
    }
  export const submitPaidPost = (
    postId: string,
    paidPostInput: PaidPostInput,
 options?: SecondParameter<typeof sendRequest<PaidPost>>,) => {
      return sendRequest<PaidPost>(
      {url: `/paid-posts/${postId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: paidPostInput
    },
      options);
    }
  export const withdrawPaidPost = (
    postId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/paid-posts/${postId}`, method: 'DELETE'
    },
      options);
    }
  export const getPaidPostRevision = (
    postId: string,
 options?: SecondParameter<typeof sendRequest<PaidPostRevision>>,) => {
      return sendRequest<PaidPostRevision>(
      {url: `/paid-posts/${postId}/revision`, method: 'GET'
    },
      options);
    }
  export const listPendingPaidPosts = (
    params?: ListPendingPaidPostsParams,
 options?: SecondParameter<typeof sendRequest<PaidPostRevisionPage>>,) => {
      return sendRequest<PaidPostRevisionPage>(
      {url: `/staff/paid-posts`, method: 'GET',
        params
    },
      options);
    }
  export const decidePaidPost = (
    postId: string,
    decidePaidPostBody: DecidePaidPostBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/paid-posts/${postId}/decision`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: decidePaidPostBody
    },
      options);
    }
  export type ListStarPaidPostsResult = NonNullable<Awaited<ReturnType<typeof listStarPaidPosts>>>
export type GetPaidPostResult = NonNullable<Awaited<ReturnType<typeof getPaidPost>>>
export type SubmitPaidPostResult = NonNullable<Awaited<ReturnType<typeof submitPaidPost>>>
export type WithdrawPaidPostResult = NonNullable<Awaited<ReturnType<typeof withdrawPaidPost>>>
export type GetPaidPostRevisionResult = NonNullable<Awaited<ReturnType<typeof getPaidPostRevision>>>
export type ListPendingPaidPostsResult = NonNullable<Awaited<ReturnType<typeof listPendingPaidPosts>>>
export type DecidePaidPostResult = NonNullable<Awaited<ReturnType<typeof decidePaidPost>>>
