import type { InboxNotification } from '@/api/generated/api.schemas';
import { i18n } from '@/i18n';

/** The type `calls.booked` is translated by `notifications.booked` in the namespace `calls`. */
export function getNotificationText({ type, params, actor }: InboxNotification) {
  const key = type.replace('.', ':notifications.');
  const options = {
    replace: { ...params, actorName: actor?.displayName },
    count: Number(params.count ?? 1),
  };
  return {
    // A newer server can send a type that this version of the app does not know.
    title: i18n.t(`${key}.title`, {
      ...options,
      defaultValue: i18n.t('notifications:unknownTitle'),
    }),
    body: i18n.t(`${key}.body`, { ...options, defaultValue: '' }),
  };
}
