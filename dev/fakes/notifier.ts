import { showToast } from '@/lib/toast';
import type { Notifier, NotifierMessage } from '@/services/types';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const listeners = new Set<(message: NotifierMessage) => void>();
let reminderTimers: ReturnType<typeof setTimeout>[] = [];

function showMessage(message: NotifierMessage): Promise<void> {
  showToast({
    message: message.title,
    action: { label: 'Open', onPress: () => listeners.forEach((listener) => listener(message)) },
  });
  return Promise.resolve();
}

/** Shows each message as a toast whose action is the tap. */
export const fakeNotifier: Notifier = {
  register: () => Promise.resolve(true),
  showMessage,
  scheduleReminders(reminders) {
    reminderTimers.forEach(clearTimeout);
    reminderTimers = reminders.map((reminder) =>
      setTimeout(
        () => void showMessage(reminder),
        Math.min(MAX_TIMEOUT_MS, reminder.deliverAt.getTime() - Date.now()),
      ),
    );
    return Promise.resolve();
  },
  clearMessages: () => fakeNotifier.scheduleReminders([]),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
