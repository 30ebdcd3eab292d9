import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { InboxNotification } from '@/api/generated/api.schemas';
import { useRealtimeEvents } from '@/api/useRealtime';
import { useServices } from '@/services/ServicesContext';
import { getNotificationText } from '../notificationText';
import { notificationKeys, useNotificationSummary } from './useNotifications';

const toMessage = (notification: InboxNotification) => ({
  id: notification.id,
  path: notification.path,
  ...getNotificationText(notification),
});

/** Shows live notifications, mirrors the server's reminders on the device, and opens tapped ones. */
export function useNotificationDelivery(): void {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const reminders = useNotificationSummary().data?.upcomingReminders;

  useEffect(() => notifier.onMessage(({ path }) => router.push(path)), [notifier]);

  useEffect(() => {
    if (!reminders) return;
    const messages = reminders.map((reminder) => ({
      ...toMessage(reminder),
      deliverAt: new Date(reminder.deliverAt),
    }));
    // The first reminder is the moment at which the permission prompt makes sense.
    const registration = messages.length > 0 ? notifier.register() : Promise.resolve();
    void registration.then(() => notifier.scheduleReminders(messages));
  }, [notifier, reminders]);

  useRealtimeEvents((event) => {
    if (event.type === 'reminders_changed')
      void queryClient.invalidateQueries({ queryKey: notificationKeys.summary() });
    if (event.type !== 'notification') return;
    // A notification means that some record of this user has changed.
    void queryClient.invalidateQueries();
    // The device fires reminders by itself.
    if (!event.notification.isReminder) void notifier.showMessage(toMessage(event.notification));
  });
}
