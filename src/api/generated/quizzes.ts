/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  GetQuizCloseImpactParams,
  GetQuizPeriodRangeParams,
  GetQuizStandingParams,
  LeaderboardPage,
  ListAnsweredQuizzesParams,
  ListFeaturedQuizzesParams,
  ListLeaderboardEntriesParams,
  ListOwnQuizGroupsParams,
  ListQuizDisputesParams,
  ListQuizGroupRankingsParams,
  ListQuizzesParams,
  ListStaffQuizzesParams,
  QuizAnswerInput,
  QuizCloseImpact,
  QuizCloseInput,
  QuizCorrectionInput,
  QuizDetail,
  QuizDisputeDismissalInput,
  QuizDisputeInput,
  QuizDisputePage,
  QuizDuplicateInput,
  QuizGroupPage,
  QuizGroupRankingPage,
  QuizInput,
  QuizOverview,
  QuizPage,
  QuizPeriodRange,
  QuizPreferences,
  QuizRecord,
  QuizSettlementInput,
  QuizStanding,
  QuizStarAnswerInput,
  QuizVoidInput,
  StaffQuizDetail,
  StaffQuizPage,
  StaffQuizSummary
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listQuizzes = (
    params: ListQuizzesParams,
 options?: SecondParameter<typeof sendRequest<QuizPage>>,) => {
      return sendRequest<QuizPage>(
      {url: `/quizzes`, method: 'GET',
        params
    },
      options);
    }
  export const getQuiz = (
    quizId: string,
 options?: SecondParameter<typeof sendRequest<QuizDetail>>,) => {
      return sendRequest<QuizDetail>(
      {url: `/quizzes/${quizId}`, method: 'GET'
    },
      options);
    }
  export const saveQuizAnswer = (
    quizId: string,
    quizAnswerInput: QuizAnswerInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/quizzes/${quizId}/answer`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quizAnswerInput
    },
      options);
    }
  export const disputeQuizResult = (
    quizId: string,
    quizDisputeInput: QuizDisputeInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/quizzes/${quizId}/dispute`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quizDisputeInput
    },
      options);
    }
  export const getQuizOverview = (
    
 options?: SecondParameter<typeof sendRequest<QuizOverview>>,) => {
      return sendRequest<QuizOverview>(
      {url: `/quiz-overview`, method: 'GET'
    },
      options);
    }
  export const getQuizRecord = (
    
 options?: SecondParameter<typeof sendRequest<QuizRecord>>,) => {
      return sendRequest<QuizRecord>(
      {url: `/quiz-record`, method: 'GET'
    },
      options);
    }
  export const listAnsweredQuizzes = (
    params?: ListAnsweredQuizzesParams,
 options?: SecondParameter<typeof sendRequest<QuizPage>>,) => {
      return sendRequest<QuizPage>(
      {url: `/quiz-record/quizzes`, method: 'GET',
        params
    },
      options);
    }
  export const getQuizPreferences = (
    
 options?: SecondParameter<typeof sendRequest<QuizPreferences>>,) => {
      return sendRequest<QuizPreferences>(
      {url: `/quiz-preferences`, method: 'GET'
    },
      options);
    }
  export const saveQuizPreferences = (
    quizPreferences: QuizPreferences,
 options?: SecondParameter<typeof sendRequest<QuizPreferences>>,) => {
      return sendRequest<QuizPreferences>(
      {url: `/quiz-preferences`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quizPreferences
    },
      options);
    }
  export const listLeaderboardEntries = (
    params?: ListLeaderboardEntriesParams,
 options?: SecondParameter<typeof sendRequest<LeaderboardPage>>,) => {
      return sendRequest<LeaderboardPage>(
      {url: `/quiz-leaderboard`, method: 'GET',
        params
    },
      options);
    }
  export const getQuizStanding = (
    params?: GetQuizStandingParams,
 options?: SecondParameter<typeof sendRequest<QuizStanding>>,) => {
      return sendRequest<QuizStanding>(
      {url: `/quiz-leaderboard/standing`, method: 'GET',
        params
    },
      options);
    }
  export const getQuizPeriodRange = (
    params?: GetQuizPeriodRangeParams,
 options?: SecondParameter<typeof sendRequest<QuizPeriodRange>>,) => {
      return sendRequest<QuizPeriodRange>(
      {url: `/quiz-leaderboard/period`, method: 'GET',
        params
    },
      options);
    }
  export const listOwnQuizGroups = (
    params?: ListOwnQuizGroupsParams,
 options?: SecondParameter<typeof sendRequest<QuizGroupPage>>,) => {
      return sendRequest<QuizGroupPage>(
      {url: `/quiz-leaderboard/own-groups`, method: 'GET',
        params
    },
      options);
    }
  export const listQuizGroupRankings = (
    params?: ListQuizGroupRankingsParams,
 options?: SecondParameter<typeof sendRequest<QuizGroupRankingPage>>,) => {
      return sendRequest<QuizGroupRankingPage>(
      {url: `/quiz-leaderboard/groups`, method: 'GET',
        params
    },
      options);
    }
  export const listFeaturedQuizzes = (
    params?: ListFeaturedQuizzesParams,
 options?: SecondParameter<typeof sendRequest<QuizPage>>,) => {
      return sendRequest<QuizPage>(
      {url: `/studio/quizzes`, method: 'GET',
        params
    },
      options);
    }
  export const saveQuizStarAnswer = (
    quizId: string,
    quizStarAnswerInput: QuizStarAnswerInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/quizzes/${quizId}/answer`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quizStarAnswerInput
    },
      options);
    }
  export const getStaffQuizSummary = (
    
 options?: SecondParameter<typeof sendRequest<StaffQuizSummary>>,) => {
      return sendRequest<StaffQuizSummary>(
      {url: `/staff/quiz-summary`, method: 'GET'
    },
      options);
    }
  export const listStaffQuizzes = (
    params: ListStaffQuizzesParams,
 options?: SecondParameter<typeof sendRequest<StaffQuizPage>>,) => {
      return sendRequest<StaffQuizPage>(
      {url: `/staff/quizzes`, method: 'GET',
        params
    },
      options);
    }
  export const getStaffQuiz = (
    quizId: string,
 options?: SecondParameter<typeof sendRequest<StaffQuizDetail>>,) => {
      return sendRequest<StaffQuizDetail>(
      {url: `/staff/quizzes/${quizId}`, method: 'GET'
    },
      options);
    }
  export const saveQuiz = (
    quizId: string,
    quizInput: QuizInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: quizInput
    },
      options);
    }
  export const deleteQuiz = (
    quizId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}`, method: 'DELETE'
    },
      options);
    }
  export const duplicateQuiz = (
    quizId: string,
    quizDuplicateInput: QuizDuplicateInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}/duplicates`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quizDuplicateInput
    },
      options);
    }
  export const getQuizCloseImpact = (
    quizId: string,
    params: GetQuizCloseImpactParams,
 options?: SecondParameter<typeof sendRequest<QuizCloseImpact>>,) => {
      return sendRequest<QuizCloseImpact>(
      {url: `/staff/quizzes/${quizId}/close-impact`, method: 'GET',
        params
    },
      options);
    }
  export const closeQuiz = (
    quizId: string,
    quizCloseInput: QuizCloseInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}/close`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quizCloseInput
    },
      options);
    }
  export const settleQuiz = (
    quizId: string,
    quizSettlementInput: QuizSettlementInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}/settle`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quizSettlementInput
    },
      options);
    }
  export const correctQuiz = (
    quizId: string,
    quizCorrectionInput: QuizCorrectionInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}/correct`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quizCorrectionInput
    },
      options);
    }
  export const voidQuiz = (
    quizId: string,
    quizVoidInput: QuizVoidInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}/void`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quizVoidInput
    },
      options);
    }
  export const listQuizDisputes = (
    quizId: string,
    params?: ListQuizDisputesParams,
 options?: SecondParameter<typeof sendRequest<QuizDisputePage>>,) => {
      return sendRequest<QuizDisputePage>(
      {url: `/staff/quizzes/${quizId}/disputes`, method: 'GET',
        params
    },
      options);
    }
  export const dismissQuizDisputes = (
    quizId: string,
    quizDisputeDismissalInput: QuizDisputeDismissalInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/quizzes/${quizId}/disputes/dismiss`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: quizDisputeDismissalInput
    },
      options);
    }
  export type ListQuizzesResult = NonNullable<Awaited<ReturnType<typeof listQuizzes>>>
export type GetQuizResult = NonNullable<Awaited<ReturnType<typeof getQuiz>>>
export type SaveQuizAnswerResult = NonNullable<Awaited<ReturnType<typeof saveQuizAnswer>>>
export type DisputeQuizResultResult = NonNullable<Awaited<ReturnType<typeof disputeQuizResult>>>
export type GetQuizOverviewResult = NonNullable<Awaited<ReturnType<typeof getQuizOverview>>>
export type GetQuizRecordResult = NonNullable<Awaited<ReturnType<typeof getQuizRecord>>>
export type ListAnsweredQuizzesResult = NonNullable<Awaited<ReturnType<typeof listAnsweredQuizzes>>>
export type GetQuizPreferencesResult = NonNullable<Awaited<ReturnType<typeof getQuizPreferences>>>
export type SaveQuizPreferencesResult = NonNullable<Awaited<ReturnType<typeof saveQuizPreferences>>>
export type ListLeaderboardEntriesResult = NonNullable<Awaited<ReturnType<typeof listLeaderboardEntries>>>
export type GetQuizStandingResult = NonNullable<Awaited<ReturnType<typeof getQuizStanding>>>
export type GetQuizPeriodRangeResult = NonNullable<Awaited<ReturnType<typeof getQuizPeriodRange>>>
export type ListOwnQuizGroupsResult = NonNullable<Awaited<ReturnType<typeof listOwnQuizGroups>>>
export type ListQuizGroupRankingsResult = NonNullable<Awaited<ReturnType<typeof listQuizGroupRankings>>>
export type ListFeaturedQuizzesResult = NonNullable<Awaited<ReturnType<typeof listFeaturedQuizzes>>>
export type SaveQuizStarAnswerResult = NonNullable<Awaited<ReturnType<typeof saveQuizStarAnswer>>>
export type GetStaffQuizSummaryResult = NonNullable<Awaited<ReturnType<typeof getStaffQuizSummary>>>
export type ListStaffQuizzesResult = NonNullable<Awaited<ReturnType<typeof listStaffQuizzes>>>
export type GetStaffQuizResult = NonNullable<Awaited<ReturnType<typeof getStaffQuiz>>>
export type SaveQuizResult = NonNullable<Awaited<ReturnType<typeof saveQuiz>>>
export type DeleteQuizResult = NonNullable<Awaited<ReturnType<typeof deleteQuiz>>>
export type DuplicateQuizResult = NonNullable<Awaited<ReturnType<typeof duplicateQuiz>>>
export type GetQuizCloseImpactResult = NonNullable<Awaited<ReturnType<typeof getQuizCloseImpact>>>
export type CloseQuizResult = NonNullable<Awaited<ReturnType<typeof closeQuiz>>>
export type SettleQuizResult = NonNullable<Awaited<ReturnType<typeof settleQuiz>>>
export type CorrectQuizResult = NonNullable<Awaited<ReturnType<typeof correctQuiz>>>
export type VoidQuizResult = NonNullable<Awaited<ReturnType<typeof voidQuiz>>>
export type ListQuizDisputesResult = NonNullable<Awaited<ReturnType<typeof listQuizDisputes>>>
export type DismissQuizDisputesResult = NonNullable<Awaited<ReturnType<typeof dismissQuizDisputes>>>
