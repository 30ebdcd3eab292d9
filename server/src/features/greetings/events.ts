import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { greetingOrders } from '../../db/schema/greetings.js';
import { defineEvent, getUserChannel, publishEvent } from '../../realtime/publish.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';

export type GreetingOrder = typeof greetingOrders.$inferSelect;

export const greetingNotifications = {
  ordered: { type: 'greetings.ordered', category: 'bookings' },
  dueSoon: { type: 'greetings.dueSoon', category: 'bookings' },
  videoRejected: { type: 'greetings.videoRejected', category: 'bookings' },
  videoApproved: { type: 'greetings.videoApproved', category: 'bookings' },
  deadlineMissed: { type: 'greetings.deadlineMissed', category: 'bookings' },
  delivered: { type: 'greetings.delivered', category: 'bookings' },
  declined: { type: 'greetings.declined', category: 'bookings' },
  overdue: { type: 'greetings.overdue', category: 'bookings' },
} satisfies Record<string, NotificationKind>;

type NotificationName = keyof typeof greetingNotifications;

export const greetingChangedEvent = defineEvent('GreetingChangedEvent', 'greeting_changed', {
  orderId: z.string(),
});

export const getGreetingPath = (orderId: string) => `/greetings/${orderId}`;
export const getReminderKey = (orderId: string) => `greeting:${orderId}`;

export function publishOrderChange(context: AppContext, order: GreetingOrder): void {
  for (const userId of [order.fanId, order.starId]) {
    publishEvent(context, greetingChangedEvent, {
      type: 'greeting_changed',
      channel: getUserChannel(userId),
      orderId: order.id,
    });
  }
}

export const buildNotification = (order: GreetingOrder, name: NotificationName) => ({
  kind: greetingNotifications[name],
  params: { dueAt: order.dueAt.toISOString() },
  path: getGreetingPath(order.id),
});

export const notifyFan = (context: AppContext, order: GreetingOrder, name: NotificationName) =>
  notifyUsers(context, [order.fanId], { ...buildNotification(order, name), actorId: order.starId });

export const notifyStar = (context: AppContext, order: GreetingOrder, name: NotificationName) =>
  notifyUsers(context, [order.starId], { ...buildNotification(order, name), actorId: order.fanId });
