import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { recordAuditEntry } from '../audit/service.js';
import type { Case } from '../cases/ranking.js';
import { raiseSeverity, updateCase } from '../cases/service.js';
import { notifyUsers } from '../notifications/service.js';
import { claimCase } from './claims.js';
import { hideContent, removeAvatar } from './content.js';
import { reviewNotifications } from './notifications.js';

/** For suspected child abuse: hides the item, starts a legal hold and alerts all staff, but not the author. */
export async function quarantineCase(context: AppContext, row: Case): Promise<void> {
  if (row.legalHoldAt) return;
  await updateCase(context, row.id, { legalHoldAt: new Date(), category: 'child_safety' });
  await raiseSeverity(context, row, 'urgent');
  await hideContent(context, row);
  await removeAvatar(context, row);

  const staff = await context.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'staff'), isNull(users.deletionRequestedAt)));
  await notifyUsers(
    context,
    staff.map(({ id }) => id).filter((id) => id !== row.authorId),
    {
      kind: reviewNotifications.escalated,
      params: { caseNumber: row.number },
      path: `/console/cases/${row.id}`,
    },
  );
}

export function escalateCase(context: AppContext, staffId: string, caseId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await quarantineCase(context, await claimCase(context, staffId, caseId));
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'case.escalate',
      targetId: caseId,
    });
  });
}
