import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { reports } from '../../db/schema/cases.js';
import { appeals, decisions } from '../../db/schema/sanctions.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import type { Decision, DecisionRule } from '../cases/decisions.js';
import type { Case } from '../cases/ranking.js';
import { lockCase, updateCase } from '../cases/service.js';
import { reinstateMedia } from '../media/attachments.js';
import { addMediaToBlocklist, removeMediaFromBlocklist } from '../media/blocklist.js';
import { notifyUsers } from '../notifications/service.js';
import { findAppeal } from '../sanctions/appeals.js';
import { enforceDecision, updateRestrictions } from '../sanctions/enforcement.js';
import { notifyAccountOwner } from '../sanctions/notifications.js';
import { findCaseHandler, releaseContent, removeContent } from './content.js';
import { notifyReporters, reviewNotifications } from './notifications.js';

/** Under the other rules the image itself may be harmless, such as a star's photo on a fake profile. */
const BLOCKLIST_RULES: (DecisionRule | null)[] = ['sexual', 'violence', 'child_safety', 'privacy'];

async function closeReports(context: AppContext, row: Case, isUpheld: boolean): Promise<void> {
  const status = isUpheld ? 'upheld' : 'dismissed';
  const rows = await context.db
    .update(reports)
    .set({ status })
    .where(and(eq(reports.caseId, row.id), eq(reports.status, 'open')))
    .returning({ reporterId: reports.reporterId, targetId: reports.targetId });
  for (const report of rows)
    await findCaseHandler(row)?.onReportDecided?.(context, { ...report, isUpheld });
  await notifyReporters(
    context,
    rows.map((report) => report.reporterId),
    status,
  );
}

async function applyApproval(context: AppContext, row: Case): Promise<void> {
  await updateCase(context, row.id, { legalHoldAt: null });
  const content = await releaseContent(context, row, ['held', 'hidden']);
  if (content)
    await notifyUsers(context, [row.authorId], {
      kind: reviewNotifications.approved,
      path: content.path,
    });
  await closeReports(context, row, false);
}

async function applyRemoval(context: AppContext, row: Case, decision: Decision): Promise<void> {
  const legalHoldAt = decision.rule === 'child_safety' ? (row.legalHoldAt ?? new Date()) : null;
  await updateCase(context, row.id, { legalHoldAt });
  await removeContent(context, row);
  if (row.targetType !== 'call' && BLOCKLIST_RULES.includes(decision.rule))
    await addMediaToBlocklist(context, row.snapshot.mediaIds);
  await closeReports(context, row, true);
  await enforceDecision(context, decision);
}

async function reverseDecision(context: AppContext, row: Case, appealed: Decision): Promise<void> {
  await context.db
    .update(decisions)
    .set({ status: 'reversed' })
    .where(eq(decisions.id, appealed.id));
  await updateRestrictions(context, row.authorId);
  for (const caseId of [row.id, appealed.caseId])
    await updateCase(context, caseId, { legalHoldAt: null });
  // A report that led to a reversed decision no longer counts toward its reporter's accuracy.
  await context.db
    .update(reports)
    .set({ status: 'dismissed' })
    .where(eq(reports.caseId, appealed.caseId));

  if (row.targetType === 'upload') return reinstateMedia(context, row.snapshot.mediaIds);
  await removeMediaFromBlocklist(context, row.snapshot.mediaIds);
  await releaseContent(context, row, ['removed']);
}

async function applyAppealDecision(
  context: AppContext,
  row: Case,
  decision: Decision,
): Promise<void> {
  const appeal = requireFound(await findAppeal(context, row.id), `Appeal of case ${row.id}`);
  const status = decision.outcome === 'approved' ? 'granted' : 'denied';
  await context.db
    .update(appeals)
    .set({ status, reply: decision.note })
    .where(eq(appeals.caseId, row.id));
  if (status === 'granted') await reverseDecision(context, row, appeal.decision);
  await notifyAccountOwner(
    context,
    row.authorId,
    status === 'granted' ? 'appealGranted' : 'appealDenied',
  );
}

/** Carries out a decision whose undo window has passed. Does nothing if it was undone. */
export function finalizeDecision(
  context: AppContext,
  { caseId, decisionId }: { caseId: string; decisionId: string },
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockCase(context, caseId);
    const [decision] = await context.db
      .update(decisions)
      .set({ status: 'final' })
      .where(and(eq(decisions.id, decisionId), eq(decisions.status, 'pending')))
      .returning();
    if (!decision) return;

    const row = await updateCase(context, caseId, {
      status: 'closed',
      closedAt: decision.createdAt,
      claimedById: null,
      claimExpiresAt: null,
    });
    if (row.source === 'appeal') return applyAppealDecision(context, row, decision);
    return decision.outcome === 'approved'
      ? applyApproval(context, row)
      : applyRemoval(context, row, decision);
  });
}
