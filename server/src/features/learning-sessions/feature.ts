import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { createExemptTextSchema } from '../text-check/schemas.js';
import {
  certificateNotifications,
  getCertificate,
  listCertificates,
  passLearners,
} from './certificates.js';
import {
  askQuestion,
  listQuestions,
  sessionQuestionsChangedEvent,
  setQuestionAnswered,
} from './questions.js';
import {
  certificatePageSchema,
  certificateSchema,
  learningSessionInputSchema,
  learningSessionSchema,
  passInputSchema,
  sessionParamsSchema,
  sessionQuestionInputSchema,
  sessionQuestionPageSchema,
} from './schemas.js';
import { getLearningSession, saveLearningSession, setPublishRequest } from './service.js';
import { sendVerificationPage } from './verification-page.js';

const sessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/sessions/:sessionId',
    operationId: 'getLearningSession',
    access: 'user',
    params: sessionParamsSchema,
    response: learningSessionSchema,
    handler: ({ context, user, params }) => getLearningSession(context, user.id, params.sessionId),
  }),
  defineRoute({
    method: 'put',
    path: '/studio/sessions/:sessionId',
    operationId: 'saveLearningSession',
    access: 'star',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: sessionParamsSchema,
    body: learningSessionInputSchema,
    response: learningSessionSchema,
    handler: ({ context, user, params, body, isTextHeld }) =>
      saveLearningSession(context, { ...body, id: params.sessionId, starId: user.id, isTextHeld }),
  }),
  defineRoute({
    method: 'put',
    path: '/sessions/:sessionId/publish-request',
    operationId: 'setPublishRequest',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: sessionParamsSchema,
    body: z.object({ isRequested: z.boolean() }).meta({ id: 'PublishRequestInput' }),
    handler: ({ context, user, params, body }) =>
      setPublishRequest(context, user, params.sessionId, body.isRequested),
  }),
];

const questionRoutes = [
  defineRoute({
    method: 'get',
    path: '/sessions/:sessionId/questions',
    operationId: 'listSessionQuestions',
    access: 'user',
    params: sessionParamsSchema,
    query: pageQuerySchema,
    response: sessionQuestionPageSchema,
    handler: ({ context, user, params, query }) =>
      listQuestions(context, user.id, params.sessionId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/sessions/:sessionId/questions/:questionId',
    operationId: 'askSessionQuestion',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: sessionParamsSchema.extend({ questionId: z.uuid() }),
    body: sessionQuestionInputSchema,
    handler: ({ context, user, params, body, isTextHeld }) =>
      askQuestion(context, {
        id: params.questionId,
        sessionId: params.sessionId,
        authorId: user.id,
        text: body.text,
        isTextHeld,
      }),
  }),
  defineRoute({
    method: 'put',
    path: '/studio/session-questions/:questionId/answered',
    operationId: 'setSessionQuestionAnswered',
    access: 'star',
    params: z.object({ questionId: z.uuid() }),
    body: z.object({ isAnswered: z.boolean() }).meta({ id: 'SessionQuestionAnsweredInput' }),
    handler: ({ context, user, params, body }) =>
      setQuestionAnswered(context, user.id, params.questionId, body.isAnswered),
  }),
];

const certificateRoutes = [
  defineRoute({
    method: 'post',
    path: '/studio/sessions/:sessionId/passes',
    operationId: 'passLearners',
    access: 'star',
    params: sessionParamsSchema,
    body: passInputSchema,
    handler: ({ context, user, params, body }) =>
      passLearners(context, user.id, params.sessionId, body.userIds),
  }),
  defineRoute({
    method: 'get',
    path: '/certificates',
    operationId: 'listCertificates',
    access: 'user',
    query: pageQuerySchema,
    response: certificatePageSchema,
    handler: ({ context, user, query }) => listCertificates(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/certificates/:certificateId',
    operationId: 'getCertificate',
    access: 'user',
    params: z.object({ certificateId: z.uuid() }),
    response: certificateSchema,
    handler: ({ context, user, params }) => getCertificate(context, user.id, params.certificateId),
  }),
  definePublicRoute({
    method: 'get',
    path: '/verify',
    operationId: 'getCertificateVerificationPage',
    query: z.object({ code: createExemptTextSchema('lookup key', 40, 0).default('') }),
    contentType: 'text/html',
    handler: ({ context, query, request, response }) =>
      sendVerificationPage(context, query.code, { request, response }),
  }),
];

export const learningSessionsFeature: Feature = {
  routes: [...sessionRoutes, ...questionRoutes, ...certificateRoutes],
  events: [sessionQuestionsChangedEvent],
  notifications: certificateNotifications,
};
