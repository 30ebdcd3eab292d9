import { pageQuerySchema } from '../../../db/pagination.js';
import { defineRoute, type Route } from '../../../http/route.js';
import { dismissDisputes, listOpenDisputes } from '../disputes.js';
import { quizParamsSchema } from '../schemas.js';
import { closeQuiz, getCloseImpact } from './closing.js';
import { deleteQuiz, duplicateQuiz, saveQuiz } from './editing.js';
import { getStaffQuiz, getStaffSummary, listStaffQuizzes } from './queries.js';
import { correctQuiz, settleQuiz, voidQuiz } from './results.js';
import {
  closeImpactQuerySchema,
  closeImpactSchema,
  closeInputSchema,
  correctionInputSchema,
  dismissalInputSchema,
  disputePageSchema,
  duplicateInputSchema,
  quizInputSchema,
  settlementInputSchema,
  staffListQuerySchema,
  staffQuizDetailSchema,
  staffQuizPageSchema,
  staffSummarySchema,
  voidInputSchema,
} from './schemas.js';

const quizOperation = { access: 'staff', params: quizParamsSchema } as const;

export const staffRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/staff/quiz-summary',
    operationId: 'getStaffQuizSummary',
    access: 'staff',
    response: staffSummarySchema,
    handler: ({ context }) => getStaffSummary(context),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/quizzes',
    operationId: 'listStaffQuizzes',
    access: 'staff',
    query: staffListQuerySchema,
    response: staffQuizPageSchema,
    handler: ({ context, user, query }) => listStaffQuizzes(context, user, query),
  }),
  defineRoute({
    ...quizOperation,
    method: 'get',
    path: '/staff/quizzes/:quizId',
    operationId: 'getStaffQuiz',
    response: staffQuizDetailSchema,
    handler: ({ context, user, params }) => getStaffQuiz(context, user, params.quizId),
  }),
  defineRoute({
    ...quizOperation,
    method: 'put',
    path: '/staff/quizzes/:quizId',
    operationId: 'saveQuiz',
    body: quizInputSchema,
    handler: ({ context, user, params, body }) => saveQuiz(context, user.id, params.quizId, body),
  }),
  defineRoute({
    ...quizOperation,
    method: 'delete',
    path: '/staff/quizzes/:quizId',
    operationId: 'deleteQuiz',
    handler: ({ context, user, params }) => deleteQuiz(context, user.id, params.quizId),
  }),
  defineRoute({
    ...quizOperation,
    method: 'post',
    path: '/staff/quizzes/:quizId/duplicates',
    operationId: 'duplicateQuiz',
    body: duplicateInputSchema,
    handler: ({ context, user, params, body }) =>
      duplicateQuiz(context, user.id, params.quizId, body.id),
  }),
  defineRoute({
    ...quizOperation,
    method: 'get',
    path: '/staff/quizzes/:quizId/close-impact',
    operationId: 'getQuizCloseImpact',
    query: closeImpactQuerySchema,
    response: closeImpactSchema,
    handler: ({ context, params, query }) =>
      getCloseImpact(context, params.quizId, new Date(query.closesAt)),
  }),
  defineRoute({
    ...quizOperation,
    method: 'post',
    path: '/staff/quizzes/:quizId/close',
    operationId: 'closeQuiz',
    body: closeInputSchema,
    handler: ({ context, user, params, body }) => closeQuiz(context, user.id, params.quizId, body),
  }),
  defineRoute({
    ...quizOperation,
    method: 'post',
    path: '/staff/quizzes/:quizId/settle',
    operationId: 'settleQuiz',
    body: settlementInputSchema,
    handler: ({ context, user, params, body }) => settleQuiz(context, user.id, params.quizId, body),
  }),
  defineRoute({
    ...quizOperation,
    method: 'post',
    path: '/staff/quizzes/:quizId/correct',
    operationId: 'correctQuiz',
    body: correctionInputSchema,
    handler: ({ context, user, params, body }) =>
      correctQuiz(context, user.id, params.quizId, body),
  }),
  defineRoute({
    ...quizOperation,
    method: 'post',
    path: '/staff/quizzes/:quizId/void',
    operationId: 'voidQuiz',
    body: voidInputSchema,
    handler: ({ context, user, params, body }) =>
      voidQuiz(context, user.id, params.quizId, body.reason),
  }),
  defineRoute({
    ...quizOperation,
    method: 'get',
    path: '/staff/quizzes/:quizId/disputes',
    operationId: 'listQuizDisputes',
    query: pageQuerySchema,
    response: disputePageSchema,
    handler: ({ context, params, query }) => listOpenDisputes(context, params.quizId, query),
  }),
  defineRoute({
    ...quizOperation,
    method: 'post',
    path: '/staff/quizzes/:quizId/disputes/dismiss',
    operationId: 'dismissQuizDisputes',
    body: dismissalInputSchema,
    handler: ({ context, user, params, body }) =>
      dismissDisputes(context, user.id, params.quizId, body.reply),
  }),
];
