/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Account,
  OnboardingInput,
  ProfileInput
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getAccount = (
    
 options?: SecondParameter<typeof sendRequest<Account>>,) => {
      return sendRequest<Account>(
      {url: `/me`, method: 'GET'
    },
      options);
    }
  export const completeOnboarding = (
    onboardingInput: OnboardingInput,
 options?: SecondParameter<typeof sendRequest<Account>>,) => {
      return sendRequest<Account>(
      {url: `/me/onboarding`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: onboardingInput
    },
      options);
    }
  export const updateProfile = (
    profileInput: ProfileInput,
 options?: SecondParameter<typeof sendRequest<Account>>,) => {
      return sendRequest<Account>(
      {url: `/me/profile`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: profileInput
    },
      options);
    }
  export type GetAccountResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>
export type CompleteOnboardingResult = NonNullable<Awaited<ReturnType<typeof completeOnboarding>>>
export type UpdateProfileResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>
