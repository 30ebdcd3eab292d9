import type { AppContext } from '../../context.js';
import { decisions } from '../../db/schema/sanctions.js';
import { requireFound } from '../../http/errors.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { insertCase } from './service.js';

export type Decision = typeof decisions.$inferSelect;
export type DecisionRule = NonNullable<Decision['rule']>;

export const ACCOUNT_STATUS_PATH = '/account-standing';

export const decisionNotifications = {
  uploadRejected: { type: 'sanctions.uploadRejected', category: 'account' },
} satisfies Record<string, NotificationKind>;

export async function insertDecision(
  context: AppContext,
  values: typeof decisions.$inferInsert,
): Promise<Decision> {
  const [row] = await context.db.insert(decisions).values(values).returning();
  return requireFound(row, 'Inserted decision');
}

interface UploadRejection {
  mediaId: string;
  ownerId: string;
  rule: DecisionRule;
  /** Omitted when the automated check rejected the upload. */
  staffId?: string;
}

/**
 * Tells the owner why an upload was rejected and lets them appeal. It is not a violation. Call it
 * in the transaction that rejects the upload.
 */
export async function recordUploadRejection(
  context: AppContext,
  { mediaId, ownerId, rule, staffId }: UploadRejection,
): Promise<void> {
  const { id: caseId } = await insertCase(context, {
    source: staffId ? 'staff' : 'automated_check',
    targetType: 'upload',
    targetId: mediaId,
    authorId: ownerId,
    snapshot: { text: '', mediaIds: [mediaId] },
    status: 'closed',
  });
  await insertDecision(context, {
    caseId,
    userId: ownerId,
    staffId,
    outcome: 'removed',
    rule,
    status: 'final',
  });
  await notifyUsers(context, [ownerId], {
    kind: decisionNotifications.uploadRejected,
    path: ACCOUNT_STATUS_PATH,
  });
}
