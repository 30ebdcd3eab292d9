import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { getNotificationSummary, listNotifications, markNotificationsRead } from './inbox.js';
import {
  notificationEvent,
  notificationPageSchema,
  notificationSummarySchema,
  remindersChangedEvent,
} from './schemas.js';
import { publishNotifications, publishRemindersJob } from './service.js';

export const notificationsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/notifications',
      operationId: 'listNotifications',
      access: 'account',
      query: pageQuerySchema,
      response: notificationPageSchema,
      handler: ({ context, user, query }) => listNotifications(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/notifications/summary',
      operationId: 'getNotificationSummary',
      access: 'account',
      response: notificationSummarySchema,
      handler: ({ context, user }) => getNotificationSummary(context, user.id),
    }),
    defineRoute({
      method: 'post',
      path: '/notifications/read',
      operationId: 'markNotificationsRead',
      access: 'account',
      handler: ({ context, user }) => markNotificationsRead(context, user.id),
    }),
  ],
  jobs: [
    handleJob(publishRemindersJob, (context, { notificationIds }) =>
      publishNotifications(context, notificationIds),
    ),
  ],
  events: [notificationEvent, remindersChangedEvent],
};
