/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Health
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getHealth = (
    
 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/health`, method: 'GET'
    },
      options);
    }
  export const getReadiness = (
    
 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/ready`, method: 'GET'
    },
      options);
    }
  export type GetHealthResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>
export type GetReadinessResult = NonNullable<Awaited<ReturnType<typeof getReadiness>>>
