/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Certificate,
  CertificatePage,
  GetCertificateVerificationPageParams,
  LearningSession,
  LearningSessionInput,
  ListCertificatesParams,
  ListSessionQuestionsParams,
  PassInput,
  PublishRequestInput,
  SessionQuestionAnsweredInput,
  SessionQuestionInput,
  SessionQuestionPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getLearningSession = (
    sessionId: string,
 options?: SecondParameter<typeof sendRequest<LearningSession>>,) => {
      return sendRequest<LearningSession>(
      {url: `/sessions/${sessionId}`, method: 'GET'
    },
      options);
    }
  export const saveLearningSession = (
    sessionId: string,
    learningSessionInput: LearningSessionInput,
 options?: SecondParameter<typeof sendRequest<LearningSession>>,) => {
      return sendRequest<LearningSession>(
      {url: `/studio/sessions/${sessionId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: learningSessionInput
    },
      options);
    }
  export const setPublishRequest = (
    sessionId: string,
    publishRequestInput: PublishRequestInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/sessions/${sessionId}/publish-request`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: publishRequestInput
    },
      options);
    }
  export const listSessionQuestions = (
    sessionId: string,
    params?: ListSessionQuestionsParams,
 options?: SecondParameter<typeof sendRequest<SessionQuestionPage>>,) => {
      return sendRequest<SessionQuestionPage>(
      {url: `/sessions/${sessionId}/questions`, method: 'GET',
        params
    },
      options);
    }
  export const askSessionQuestion = (
    sessionId: string,
    questionId: string,
    sessionQuestionInput: SessionQuestionInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/sessions/${sessionId}/questions/${questionId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: sessionQuestionInput
    },
      options);
    }
  export const setSessionQuestionAnswered = (
    questionId: string,
    sessionQuestionAnsweredInput: SessionQuestionAnsweredInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/session-questions/${questionId}/answered`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: sessionQuestionAnsweredInput
    },
      options);
    }
  export const passLearners = (
    sessionId: string,
    passInput: PassInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/sessions/${sessionId}/passes`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passInput
    },
      options);
    }
  export const listCertificates = (
    params?: ListCertificatesParams,
 options?: SecondParameter<typeof sendRequest<CertificatePage>>,) => {
      return sendRequest<CertificatePage>(
      {url: `/certificates`, method: 'GET',
        params
    },
      options);
    }
  export const getCertificate = (
    certificateId: string,
 options?: SecondParameter<typeof sendRequest<Certificate>>,) => {
      return sendRequest<Certificate>(
      {url: `/certificates/${certificateId}`, method: 'GET'
    },
      options);
    }
  export const getCertificateVerificationPage = (
    params?: GetCertificateVerificationPageParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/verify`, method: 'GET',
        params
    },
      options);
    }
  export type GetLearningSessionResult = NonNullable<Awaited<ReturnType<typeof getLearningSession>>>
export type SaveLearningSessionResult = NonNullable<Awaited<ReturnType<typeof saveLearningSession>>>
export type SetPublishRequestResult = NonNullable<Awaited<ReturnType<typeof setPublishRequest>>>
export type ListSessionQuestionsResult = NonNullable<Awaited<ReturnType<typeof listSessionQuestions>>>
export type AskSessionQuestionResult = NonNullable<Awaited<ReturnType<typeof askSessionQuestion>>>
export type SetSessionQuestionAnsweredResult = NonNullable<Awaited<ReturnType<typeof setSessionQuestionAnswered>>>
export type PassLearnersResult = NonNullable<Awaited<ReturnType<typeof passLearners>>>
export type ListCertificatesResult = NonNullable<Awaited<ReturnType<typeof listCertificates>>>
export type GetCertificateResult = NonNullable<Awaited<ReturnType<typeof getCertificate>>>
export type GetCertificateVerificationPageResult = NonNullable<Awaited<ReturnType<typeof getCertificateVerificationPage>>>
