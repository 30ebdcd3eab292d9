import type { AppContext } from '../../context.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';

export const reviewNotifications = {
  hidden: { type: 'review.hidden', category: 'account' },
  approved: { type: 'review.approved', category: 'account' },
  escalated: { type: 'review.escalated', category: 'account' },
  upheld: { type: 'review.reportUpheld', category: 'account' },
  dismissed: { type: 'review.reportDismissed', category: 'account' },
} satisfies Record<string, NotificationKind>;

/** The notification names neither the author nor the sanction. */
export function notifyReporters(
  context: AppContext,
  reporterIds: string[],
  status: 'upheld' | 'dismissed',
): Promise<void> {
  return notifyUsers(context, reporterIds, {
    kind: reviewNotifications[status],
    path: '/legal/rules',
  });
}
