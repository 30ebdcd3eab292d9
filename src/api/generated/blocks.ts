/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ListBlocksParams,
  UserBlockPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listBlocks = (
    params?: ListBlocksParams,
 options?: SecondParameter<typeof sendRequest<UserBlockPage>>,) => {
      return sendRequest<UserBlockPage>(
      {url: `/blocks`, method: 'GET',
        params
    },
      options);
    }
  export const blockUser = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/blocks/${userId}`, method: 'PUT'
    },
      options);
    }
  export const unblockUser = (
    userId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/blocks/${userId}`, method: 'DELETE'
    },
      options);
    }
  export type ListBlocksResult = NonNullable<Awaited<ReturnType<typeof listBlocks>>>
export type BlockUserResult = NonNullable<Awaited<ReturnType<typeof blockUser>>>
export type UnblockUserResult = NonNullable<Awaited<ReturnType<typeof unblockUser>>>
