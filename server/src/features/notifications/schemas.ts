import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { NOTIFICATION_CATEGORIES } from '../../db/schema/notifications.js';
import { defineEvent } from '../../realtime/publish.js';
import { userSummarySchema } from '../users/summary.js';

export const notificationCategorySchema = z
  .enum(NOTIFICATION_CATEGORIES)
  .meta({ id: 'NotificationCategory' });
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

export const notificationSchema = z
  .object({
    id: z.string(),
    /** A `NotificationType`. The app translates it with `params`. */
    type: z.string(),
    category: notificationCategorySchema,
    params: z.record(z.string(), z.union([z.string(), z.number()])),
    path: z.string(),
    actor: userSummarySchema.nullable(),
    isReminder: z.boolean(),
    deliverAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: 'InboxNotification' });

export const notificationPageSchema = createPageSchema(notificationSchema).meta({
  id: 'NotificationPage',
});

export const notificationSummarySchema = z
  .object({ unreadCount: z.number(), upcomingReminders: z.array(notificationSchema) })
  .meta({ id: 'NotificationSummary' });

export const notificationEvent = defineEvent('NotificationEvent', 'notification', {
  notification: notificationSchema,
});
export const remindersChangedEvent = defineEvent('RemindersChangedEvent', 'reminders_changed', {});
