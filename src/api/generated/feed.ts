/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  FeedPage,
  ListFeedParams
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listFeed = (
    params?: ListFeedParams,
 options?: SecondParameter<typeof sendRequest<FeedPage>>,) => {
      return sendRequest<FeedPage>(
      {url: `/feed`, method: 'GET',
        params
    },
      options);
    }
  export type ListFeedResult = NonNullable<Awaited<ReturnType<typeof listFeed>>>
