/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ReportInput
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const createReport = (
    reportInput: ReportInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/reports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reportInput
    },
      options);
    }
  export type CreateReportResult = NonNullable<Awaited<ReturnType<typeof createReport>>>
