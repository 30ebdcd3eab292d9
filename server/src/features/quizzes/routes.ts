import { pageQuerySchema } from '../../db/pagination.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute, type Route } from '../../http/route.js';
import { saveAnswer } from './answers.js';
import { createDispute } from './disputes.js';
import { getQuiz, listAnsweredQuizzes, listFeaturedQuizzes, listQuizzes } from './queries.js';
import { getOverview, getRecord } from './record.js';
import { getPreferences, savePreferences } from './reminders.js';
import {
  answerInputSchema,
  disputeInputSchema,
  overviewSchema,
  preferencesSchema,
  quizDetailSchema,
  quizListQuerySchema,
  quizPageSchema,
  quizParamsSchema,
  recordSchema,
  starAnswerInputSchema,
} from './schemas.js';
import { saveStarAnswer } from './star-answers.js';

export const playerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/quizzes',
    operationId: 'listQuizzes',
    access: 'user',
    query: quizListQuerySchema,
    response: quizPageSchema,
    handler: ({ context, user, query }) => listQuizzes(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/quizzes/:quizId',
    operationId: 'getQuiz',
    access: 'user',
    params: quizParamsSchema,
    response: quizDetailSchema,
    handler: ({ context, user, params }) => getQuiz(context, user, params.quizId),
  }),
  defineRoute({
    method: 'put',
    path: '/quizzes/:quizId/answer',
    operationId: 'saveQuizAnswer',
    access: 'user',
    params: quizParamsSchema,
    body: answerInputSchema,
    handler: ({ context, user, params, body }) => saveAnswer(context, user, params.quizId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/quizzes/:quizId/dispute',
    operationId: 'disputeQuizResult',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: quizParamsSchema,
    body: disputeInputSchema,
    handler: ({ context, user, params, body }) =>
      createDispute(context, user.id, params.quizId, body.reason),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-overview',
    operationId: 'getQuizOverview',
    access: 'user',
    response: overviewSchema,
    handler: ({ context, user }) => getOverview(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-record',
    operationId: 'getQuizRecord',
    access: 'user',
    response: recordSchema,
    handler: ({ context, user }) => getRecord(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-record/quizzes',
    operationId: 'listAnsweredQuizzes',
    access: 'user',
    query: pageQuerySchema,
    response: quizPageSchema,
    handler: ({ context, user, query }) => listAnsweredQuizzes(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-preferences',
    operationId: 'getQuizPreferences',
    access: 'user',
    response: preferencesSchema,
    handler: ({ context, user }) => getPreferences(context, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/quiz-preferences',
    operationId: 'saveQuizPreferences',
    access: 'user',
    body: preferencesSchema,
    response: preferencesSchema,
    handler: ({ context, user, body }) => savePreferences(context, user.id, body),
  }),
];

export const studioRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/studio/quizzes',
    operationId: 'listFeaturedQuizzes',
    access: 'star',
    query: pageQuerySchema,
    response: quizPageSchema,
    handler: ({ context, user, query }) => listFeaturedQuizzes(context, user, query),
  }),
  defineRoute({
    method: 'put',
    path: '/studio/quizzes/:quizId/answer',
    operationId: 'saveQuizStarAnswer',
    access: 'star',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: quizParamsSchema,
    body: starAnswerInputSchema,
    handler: ({ context, user, params, body, isTextHeld }) =>
      saveStarAnswer(context, { ...body, quizId: params.quizId, starId: user.id, isTextHeld }),
  }),
];
