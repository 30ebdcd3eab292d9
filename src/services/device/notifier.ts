import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, NotifierMessage } from '../types';

const CHANNEL_ID = 'default';
/** Android 14 denies exact alarms by default and delivers an inexact one late. */
const REMINDER_LEAD_MS = Platform.OS === 'android' ? 2 * 60_000 : 0;

function scheduleMessage(
  { id, title, body, path }: NotifierMessage,
  trigger: Notifications.NotificationTriggerInput,
) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger,
  });
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    async register() {
      // Android 13 shows the permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Footlight',
        importance: Notifications.AndroidImportance.HIGH,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    showMessage: async (message) =>
      void (await scheduleMessage(message, { channelId: CHANNEL_ID })),

    async scheduleReminders(reminders) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) {
        const date = reminder.deliverAt.getTime() - REMINDER_LEAD_MS;
        if (date <= Date.now()) continue;
        await scheduleMessage(reminder, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        });
      }
    },

    async clearMessages() {
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },

    onMessage(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener({ path });
      }
      // The tap that launched the app happened before this subscription.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
