/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  DecideUploadsBody,
  ListPendingUploadsParams,
  PendingUploadPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listPendingUploads = (
    params?: ListPendingUploadsParams,
 options?: SecondParameter<typeof sendRequest<PendingUploadPage>>,) => {
      return sendRequest<PendingUploadPage>(
      {url: `/staff/uploads`, method: 'GET',
        params
    },
      options);
    }
  export const decideUploads = (
    decideUploadsBody: DecideUploadsBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/uploads/decisions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: decideUploadsBody
    },
      options);
    }
  export type ListPendingUploadsResult = NonNullable<Awaited<ReturnType<typeof listPendingUploads>>>
export type DecideUploadsResult = NonNullable<Awaited<ReturnType<typeof decideUploads>>>
