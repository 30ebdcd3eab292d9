import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import {
  declineQuestion,
  expireQuestion,
  expireQuestionJob,
  refundBundleJob,
  refundUnansweredBundle,
} from './deadlines.js';
import { qaEvents, qaNotifications } from './events.js';
import { getInboxSummary, listInbox } from './inbox.js';
import { sendQuestion, sendReply } from './messages.js';
import { createOffer, getCatalog, withdrawOffer } from './offers.js';
import {
  catalogSchema,
  inboxPageSchema,
  inboxQuerySchema,
  inboxSummarySchema,
  messagePageSchema,
  messageSchema,
  offerInputSchema,
  questionInputSchema,
  replyInputSchema,
  threadSchema,
} from './schemas.js';
import { findThread, getThread, listMessages } from './threads.js';

const threadParamsSchema = z.object({ threadId: z.uuid() });
const messageParamsSchema = threadParamsSchema.extend({ messageId: z.uuid() });
const offerParamsSchema = z.object({ offerId: z.uuid() });

const threadRoutes = [
  defineRoute({
    method: 'get',
    path: '/stars/:starId/qa-catalog',
    operationId: 'getQaCatalog',
    access: 'user',
    params: z.object({ starId: z.uuid() }),
    response: catalogSchema,
    handler: ({ context, user, params }) => getCatalog(context, user.id, params.starId),
  }),
  defineRoute({
    method: 'get',
    path: '/qa-threads/:threadId',
    operationId: 'getQaThread',
    access: 'user',
    params: threadParamsSchema,
    response: threadSchema,
    handler: ({ context, user, params }) => getThread(context, user.id, params.threadId),
  }),
  defineRoute({
    method: 'get',
    path: '/qa-threads/:threadId/messages',
    operationId: 'listQaMessages',
    access: 'user',
    params: threadParamsSchema,
    query: pageQuerySchema,
    response: messagePageSchema,
    handler: ({ context, user, params, query }) =>
      listMessages(context, user.id, params.threadId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/qa-threads/:threadId/questions/:messageId',
    operationId: 'sendQaQuestion',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: messageParamsSchema,
    body: questionInputSchema,
    response: messageSchema,
    handler: ({ context, user, params, body, isTextHeld }) =>
      sendQuestion(context, { ...params, ...body, senderId: user.id, isTextHeld }),
  }),
];

const studioRoutes = [
  defineRoute({
    method: 'put',
    path: '/studio/qa-threads/:threadId/replies/:messageId',
    operationId: 'sendQaReply',
    access: 'star',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: messageParamsSchema,
    body: replyInputSchema,
    response: messageSchema,
    handler: ({ context, user, params, body, isTextHeld }) =>
      sendReply(context, { ...params, ...body, senderId: user.id, isTextHeld }),
  }),
  defineRoute({
    method: 'post',
    path: '/studio/qa-questions/:messageId/decline',
    operationId: 'declineQaQuestion',
    access: 'star',
    params: z.object({ messageId: z.uuid() }),
    handler: ({ context, user, params }) => declineQuestion(context, user.id, params.messageId),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/qa-threads',
    operationId: 'listQaInbox',
    access: 'star',
    query: inboxQuerySchema,
    response: inboxPageSchema,
    handler: ({ context, user, query }) => listInbox(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/qa-summary',
    operationId: 'getQaInboxSummary',
    access: 'star',
    response: inboxSummarySchema,
    handler: ({ context, user }) => getInboxSummary(context, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/studio/qa-offers/:offerId',
    operationId: 'createQaOffer',
    access: 'star',
    params: offerParamsSchema,
    body: offerInputSchema,
    handler: ({ context, user, params, body }) =>
      createOffer(context, user.id, params.offerId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/studio/qa-offers/:offerId',
    operationId: 'withdrawQaOffer',
    access: 'star',
    params: offerParamsSchema,
    handler: ({ context, user, params }) => withdrawOffer(context, user.id, params.offerId),
  }),
];

export const qaFeature: Feature = {
  routes: [...threadRoutes, ...studioRoutes],
  jobs: [
    handleJob(expireQuestionJob, expireQuestion),
    handleJob(refundBundleJob, refundUnansweredBundle),
  ],
  channels: {
    qa: async (context, user, threadId) => !!(await findThread(context, user.id, threadId)),
  },
  events: qaEvents,
  notifications: qaNotifications,
};
