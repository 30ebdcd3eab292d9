/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Account,
  DeletionImpact,
  PersonalDataExport,
  SubmitDeletionPageBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getDeletionImpact = (
    
 options?: SecondParameter<typeof sendRequest<DeletionImpact>>,) => {
      return sendRequest<DeletionImpact>(
      {url: `/me/deletion`, method: 'GET'
    },
      options);
    }
  export const requestDeletion = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/deletion`, method: 'PUT'
    },
      options);
    }
  export const cancelDeletion = (
    
 options?: SecondParameter<typeof sendRequest<Account>>,) => {
      return sendRequest<Account>(
      {url: `/me/deletion`, method: 'DELETE'
    },
      options);
    }
  export const exportPersonalData = (
    
 options?: SecondParameter<typeof sendRequest<PersonalDataExport>>,) => {
      return sendRequest<PersonalDataExport>(
      {url: `/me/export`, method: 'GET'
    },
      options);
    }
  export const getDeletionPage = (
    
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/delete-account`, method: 'GET'
    },
      options);
    }
  export const submitDeletionPage = (
    submitDeletionPageBody: SubmitDeletionPageBody,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/delete-account`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: submitDeletionPageBody
    },
      options);
    }
  export type GetDeletionImpactResult = NonNullable<Awaited<ReturnType<typeof getDeletionImpact>>>
export type RequestDeletionResult = NonNullable<Awaited<ReturnType<typeof requestDeletion>>>
export type CancelDeletionResult = NonNullable<Awaited<ReturnType<typeof cancelDeletion>>>
export type ExportPersonalDataResult = NonNullable<Awaited<ReturnType<typeof exportPersonalData>>>
export type GetDeletionPageResult = NonNullable<Awaited<ReturnType<typeof getDeletionPage>>>
export type SubmitDeletionPageResult = NonNullable<Awaited<ReturnType<typeof submitDeletionPage>>>
