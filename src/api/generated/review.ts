/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  CaseDecisionInput,
  CaseDecisionResult,
  CaseDetail,
  CasePage,
  ListCasesParams,
  NextCase,
  NextCaseInput,
  ReviewQueueSummary
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listCases = (
    params?: ListCasesParams,
 options?: SecondParameter<typeof sendRequest<CasePage>>,) => {
      return sendRequest<CasePage>(
      {url: `/staff/cases`, method: 'GET',
        params
    },
      options);
    }
  export const getReviewQueueSummary = (
    
 options?: SecondParameter<typeof sendRequest<ReviewQueueSummary>>,) => {
      return sendRequest<ReviewQueueSummary>(
      {url: `/staff/cases/summary`, method: 'GET'
    },
      options);
    }
  export const claimNextCase = (
    nextCaseInput: NextCaseInput,
 options?: SecondParameter<typeof sendRequest<NextCase>>,) => {
      return sendRequest<NextCase>(
      {url: `/staff/case-claims`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: nextCaseInput
    },
      options);
    }
  export const getCase = (
    caseId: string,
 options?: SecondParameter<typeof sendRequest<CaseDetail>>,) => {
      return sendRequest<CaseDetail>(
      {url: `/staff/cases/${caseId}`, method: 'GET'
    },
      options);
    }
  export const claimCase = (
    caseId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/cases/${caseId}/claim`, method: 'PUT'
    },
      options);
    }
  export const releaseCaseClaim = (
    caseId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/cases/${caseId}/claim`, method: 'DELETE'
    },
      options);
    }
  export const decideCase = (
    caseId: string,
    caseDecisionInput: CaseDecisionInput,
 options?: SecondParameter<typeof sendRequest<CaseDecisionResult>>,) => {
      return sendRequest<CaseDecisionResult>(
      {url: `/staff/cases/${caseId}/decision`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: caseDecisionInput
    },
      options);
    }
  export const undoCaseDecision = (
    caseId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/cases/${caseId}/decision`, method: 'DELETE'
    },
      options);
    }
  export const escalateCase = (
    caseId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/cases/${caseId}/escalation`, method: 'PUT'
    },
      options);
    }
  export type ListCasesResult = NonNullable<Awaited<ReturnType<typeof listCases>>>
export type GetReviewQueueSummaryResult = NonNullable<Awaited<ReturnType<typeof getReviewQueueSummary>>>
export type ClaimNextCaseResult = NonNullable<Awaited<ReturnType<typeof claimNextCase>>>
export type GetCaseResult = NonNullable<Awaited<ReturnType<typeof getCase>>>
export type ClaimCaseResult = NonNullable<Awaited<ReturnType<typeof claimCase>>>
export type ReleaseCaseClaimResult = NonNullable<Awaited<ReturnType<typeof releaseCaseClaim>>>
export type DecideCaseResult = NonNullable<Awaited<ReturnType<typeof decideCase>>>
export type UndoCaseDecisionResult = NonNullable<Awaited<ReturnType<typeof undoCaseDecision>>>
export type EscalateCaseResult = NonNullable<Awaited<ReturnType<typeof escalateCase>>>
