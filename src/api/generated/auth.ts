/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  RequestCodeInput,
  SignInResult,
  VerifyCodeInput
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const requestCode = (
    requestCodeInput: RequestCodeInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/code`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: requestCodeInput
    },
      options);
    }
  export const verifyCode = (
    verifyCodeInput: VerifyCodeInput,
 options?: SecondParameter<typeof sendRequest<SignInResult>>,) => {
      return sendRequest<SignInResult>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: verifyCodeInput
    },
      options);
    }
  export const revokeCurrentSession = (
    
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/sign-out`, method: 'POST'
    },
      options);
    }
  export type RequestCodeResult = NonNullable<Awaited<ReturnType<typeof requestCode>>>
export type VerifyCodeResult = NonNullable<Awaited<ReturnType<typeof verifyCode>>>
export type RevokeCurrentSessionResult = NonNullable<Awaited<ReturnType<typeof revokeCurrentSession>>>
