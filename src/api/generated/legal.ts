/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  GetLegalPageParams,
  LegalPage,
  LegalPageName
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getLegalPage = (
    page: LegalPageName,
    params?: GetLegalPageParams,
 options?: SecondParameter<typeof sendRequest<LegalPage>>,) => {
      return sendRequest<LegalPage>(
      {url: `/legal-pages/${page}`, method: 'GET',
        params
    },
      options);
    }
  export const showLegalWebPage = (
    page: LegalPageName,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/legal/${page}`, method: 'GET'
    },
      options);
    }
  export type GetLegalPageResult = NonNullable<Awaited<ReturnType<typeof getLegalPage>>>
export type ShowLegalWebPageResult = NonNullable<Awaited<ReturnType<typeof showLegalWebPage>>>
