/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  SubmissionCounts
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getSubmissionCounts = (
    
 options?: SecondParameter<typeof sendRequest<SubmissionCounts>>,) => {
      return sendRequest<SubmissionCounts>(
      {url: `/staff/submission-counts`, method: 'GET'
    },
      options);
    }
  export type GetSubmissionCountsResult = NonNullable<Awaited<ReturnType<typeof getSubmissionCounts>>>
