import type { AppContext } from '../../context.js';
import { ACCOUNT_STATUS_PATH } from '../cases/decisions.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';

export const sanctionNotifications = {
  removed: { type: 'sanctions.removed', category: 'account' },
  warning: { type: 'sanctions.warning', category: 'account' },
  mute: { type: 'sanctions.mute', category: 'account' },
  suspension: { type: 'sanctions.suspension', category: 'account' },
  ban: { type: 'sanctions.ban', category: 'account' },
  report_restriction: { type: 'sanctions.reportRestriction', category: 'account' },
  lifted: { type: 'sanctions.lifted', category: 'account' },
  appealGranted: { type: 'sanctions.appealGranted', category: 'account' },
  appealDenied: { type: 'sanctions.appealDenied', category: 'account' },
} satisfies Record<string, NotificationKind>;

export function notifyAccountOwner(
  context: AppContext,
  userId: string,
  name: keyof typeof sanctionNotifications,
): Promise<void> {
  return notifyUsers(context, [userId], {
    kind: sanctionNotifications[name],
    path: ACCOUNT_STATUS_PATH,
  });
}
