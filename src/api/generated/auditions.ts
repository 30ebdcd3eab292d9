/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Audition,
  AuditionDecisionInput,
  AuditionInput,
  AuditionJudgingProgress,
  AuditionPage,
  AuditionQueue,
  AuditionShowcaseInput,
  AuditionSubmissionPage,
  AuditionVideoInput,
  ListAuditionSubmissionsParams,
  ListAuditionsParams
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listAuditions = (
    params: ListAuditionsParams,
 options?: SecondParameter<typeof sendRequest<AuditionPage>>,) => {
      return sendRequest<AuditionPage>(
      {url: `/auditions`, method: 'GET',
        params
    },
      options);
    }
  export const getAudition = (
    auditionId: string,
 options?: SecondParameter<typeof sendRequest<Audition>>,) => {
      return sendRequest<Audition>(
      {url: `/auditions/${auditionId}`, method: 'GET'
    },
      options);
    }
  export const submitAuditionVideo = (
    auditionId: string,
    auditionVideoInput: AuditionVideoInput,
 options?: SecondParameter<typeof sendRequest<Audition>>,) => {
      return sendRequest<Audition>(
      {url: `/auditions/${auditionId}/video`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: auditionVideoInput
    },
      options);
    }
  export const setAuditionShowcase = (
    auditionId: string,
    auditionShowcaseInput: AuditionShowcaseInput,
 options?: SecondParameter<typeof sendRequest<Audition>>,) => {
      return sendRequest<Audition>(
      {url: `/auditions/${auditionId}/showcase`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: auditionShowcaseInput
    },
      options);
    }
  export const getAuditionQueue = (
    
 options?: SecondParameter<typeof sendRequest<AuditionQueue>>,) => {
      return sendRequest<AuditionQueue>(
      {url: `/staff/auditions/queue`, method: 'GET'
    },
      options);
    }
  export const saveAudition = (
    auditionId: string,
    auditionInput: AuditionInput,
 options?: SecondParameter<typeof sendRequest<Audition>>,) => {
      return sendRequest<Audition>(
      {url: `/staff/auditions/${auditionId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: auditionInput
    },
      options);
    }
  export const cancelAudition = (
    auditionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/auditions/${auditionId}`, method: 'DELETE'
    },
      options);
    }
  export const getAuditionProgress = (
    auditionId: string,
 options?: SecondParameter<typeof sendRequest<AuditionJudgingProgress>>,) => {
      return sendRequest<AuditionJudgingProgress>(
      {url: `/staff/auditions/${auditionId}/progress`, method: 'GET'
    },
      options);
    }
  export const listAuditionSubmissions = (
    auditionId: string,
    params: ListAuditionSubmissionsParams,
 options?: SecondParameter<typeof sendRequest<AuditionSubmissionPage>>,) => {
      return sendRequest<AuditionSubmissionPage>(
      {url: `/staff/auditions/${auditionId}/submissions`, method: 'GET',
        params
    },
      options);
    }
  export const decideAuditionSubmission = (
    auditionId: string,
    submissionId: string,
    auditionDecisionInput: AuditionDecisionInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/auditions/${auditionId}/submissions/${submissionId}/decision`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: auditionDecisionInput
    },
      options);
    }
  export const publishAuditionRound = (
    auditionId: string,
    round: number,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/auditions/${auditionId}/rounds/${round}/results`, method: 'PUT'
    },
      options);
    }
  export type ListAuditionsResult = NonNullable<Awaited<ReturnType<typeof listAuditions>>>
export type GetAuditionResult = NonNullable<Awaited<ReturnType<typeof getAudition>>>
export type SubmitAuditionVideoResult = NonNullable<Awaited<ReturnType<typeof submitAuditionVideo>>>
export type SetAuditionShowcaseResult = NonNullable<Awaited<ReturnType<typeof setAuditionShowcase>>>
export type GetAuditionQueueResult = NonNullable<Awaited<ReturnType<typeof getAuditionQueue>>>
export type SaveAuditionResult = NonNullable<Awaited<ReturnType<typeof saveAudition>>>
export type CancelAuditionResult = NonNullable<Awaited<ReturnType<typeof cancelAudition>>>
export type GetAuditionProgressResult = NonNullable<Awaited<ReturnType<typeof getAuditionProgress>>>
export type ListAuditionSubmissionsResult = NonNullable<Awaited<ReturnType<typeof listAuditionSubmissions>>>
export type DecideAuditionSubmissionResult = NonNullable<Awaited<ReturnType<typeof decideAuditionSubmission>>>
export type PublishAuditionRoundResult = NonNullable<Awaited<ReturnType<typeof publishAuditionRound>>>
