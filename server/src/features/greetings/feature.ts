import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { greetingOrders } from '../../db/schema/greetings.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { deleteStaleDrafts, saveDraft } from './drafts.js';
import { greetingChangedEvent, greetingNotifications } from './events.js';
import { declineOrder, settleOrder, settleOrderJob, submitVideo } from './fulfillment.js';
import { getOffer, getSettings, saveSettings } from './offer.js';
import { getOrder, getQueueSummary, listFanOrders, listStarOrders } from './queries.js';
import {
  declineReasonSchema,
  draftInputSchema,
  fanOrderQuerySchema,
  offerSchema,
  orderPageSchema,
  orderSchema,
  queueQuerySchema,
  queueSummarySchema,
  settingsSchema,
} from './schemas.js';

const orderParamsSchema = z.object({ orderId: z.uuid() });

const fanRoutes = [
  defineRoute({
    method: 'get',
    path: '/stars/:starId/greeting-offer',
    operationId: 'getGreetingOffer',
    access: 'user',
    params: z.object({ starId: z.uuid() }),
    response: offerSchema,
    handler: ({ context, user, params }) => getOffer(context, user.id, params.starId),
  }),
  defineRoute({
    method: 'get',
    path: '/greetings',
    operationId: 'listGreetingOrders',
    access: 'user',
    query: fanOrderQuerySchema,
    response: orderPageSchema,
    handler: ({ context, user, query }) => listFanOrders(context, user.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/greetings/:orderId',
    operationId: 'saveGreetingDraft',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: orderParamsSchema,
    body: draftInputSchema,
    handler: ({ context, user, params, body }) => saveDraft(context, user.id, params.orderId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/greetings/:orderId',
    operationId: 'getGreetingOrder',
    access: 'user',
    params: orderParamsSchema,
    response: orderSchema,
    handler: ({ context, user, params }) => getOrder(context, user.id, params.orderId),
  }),
];

const studioRoutes = [
  defineRoute({
    method: 'get',
    path: '/studio/greeting-settings',
    operationId: 'getGreetingSettings',
    access: 'star',
    response: settingsSchema,
    handler: ({ context, user }) => getSettings(context, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/studio/greeting-settings',
    operationId: 'saveGreetingSettings',
    access: 'star',
    body: settingsSchema,
    response: settingsSchema,
    handler: ({ context, user, body }) => saveSettings(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/greeting-summary',
    operationId: 'getGreetingQueueSummary',
    access: 'star',
    response: queueSummarySchema,
    handler: ({ context, user }) => getQueueSummary(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/greetings',
    operationId: 'listStudioGreetings',
    access: 'star',
    query: queueQuerySchema,
    response: orderPageSchema,
    handler: ({ context, user, query }) => listStarOrders(context, user.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/studio/greetings/:orderId/video',
    operationId: 'submitGreetingVideo',
    access: 'star',
    params: orderParamsSchema,
    body: z.object({ mediaId: z.uuid() }),
    handler: ({ context, user, params, body }) =>
      submitVideo(context, user.id, params.orderId, body.mediaId),
  }),
  defineRoute({
    method: 'post',
    path: '/studio/greetings/:orderId/decline',
    operationId: 'declineGreeting',
    access: 'star',
    params: orderParamsSchema,
    body: z.object({ reason: declineReasonSchema }),
    handler: ({ context, user, params, body }) =>
      declineOrder(context, user.id, params.orderId, body.reason),
  }),
];

export const greetingsFeature: Feature = {
  routes: [...fanRoutes, ...studioRoutes],
  jobs: [
    handleJob(settleOrderJob, (context, { orderId }) =>
      settleOrder(context, eq(greetingOrders.id, orderId)),
    ),
    { name: 'delete_stale_greeting_drafts', schedule: '20 3 * * *', runJob: deleteStaleDrafts },
  ],
  events: [greetingChangedEvent],
  notifications: greetingNotifications,
};
