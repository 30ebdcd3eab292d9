/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ListTextTermsParams,
  TextSample,
  TextTermInput,
  TextTermPage,
  TextVerdict
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listTextTerms = (
    params: ListTextTermsParams,
 options?: SecondParameter<typeof sendRequest<TextTermPage>>,) => {
      return sendRequest<TextTermPage>(
      {url: `/staff/terms`, method: 'GET',
        params
    },
      options);
    }
  export const saveTextTerm = (
    textTermInput: TextTermInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/terms`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: textTermInput
    },
      options);
    }
  export const deleteTextTerm = (
    termId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/terms/${termId}`, method: 'DELETE'
    },
      options);
    }
  export const previewTextCheck = (
    textSample: TextSample,
 options?: SecondParameter<typeof sendRequest<TextVerdict>>,) => {
      return sendRequest<TextVerdict>(
      {url: `/staff/text-checks`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: textSample
    },
      options);
    }
  export type ListTextTermsResult = NonNullable<Awaited<ReturnType<typeof listTextTerms>>>
export type SaveTextTermResult = NonNullable<Awaited<ReturnType<typeof saveTextTerm>>>
export type DeleteTextTermResult = NonNullable<Awaited<ReturnType<typeof deleteTextTerm>>>
export type PreviewTextCheckResult = NonNullable<Awaited<ReturnType<typeof previewTextCheck>>>
