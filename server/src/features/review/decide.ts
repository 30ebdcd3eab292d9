import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { decisions } from '../../db/schema/sanctions.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, SECOND_MS } from '../../lib/time.js';
import { recordAuditEntry } from '../audit/service.js';
import { insertDecision } from '../cases/decisions.js';
import type { Case } from '../cases/ranking.js';
import { lockCase, updateCase } from '../cases/service.js';
import { buildSanctionValues } from '../sanctions/enforcement.js';
import { claimCase, claimNextCase } from './claims.js';
import { hideContent, releaseContent } from './content.js';
import { getQueueName } from './queue.js';
import type { DecisionInput } from './schemas.js';

export const UNDO_WINDOW_MS = 8 * SECOND_MS;

export const finalizeDecisionJob = defineJob(
  'finalize_decision',
  z.object({ caseId: z.uuid(), decisionId: z.uuid() }),
);

/** An appeal confirms or reverses the earlier rule and sanction, so it takes neither. */
async function buildRemovalValues(
  context: AppContext,
  row: Case,
  { outcome, rule, sanction }: DecisionInput,
) {
  if (outcome === 'approved' || row.source === 'appeal') return {};
  if (!rule)
    throw new AppError(400, 'rule_required', 'rule is required when outcome is removed', {
      field: 'rule',
    });
  return { rule, ...(sanction && (await buildSanctionValues(context, row.authorId, sanction))) };
}

/**
 * Records a pending decision. A removal hides the item at once; refunds, sanctions and
 * notifications, which cannot be taken back, wait for `finalizeDecision`.
 */
function recordDecision(
  context: AppContext,
  staffId: string,
  caseId: string,
  input: DecisionInput,
) {
  return runTransaction(context, async (context) => {
    const row = await claimCase(context, staffId, caseId);
    const decision = await insertDecision(context, {
      ...(await buildRemovalValues(context, row, input)),
      caseId,
      staffId,
      userId: row.authorId,
      outcome: input.outcome,
      note: input.note,
      status: 'pending',
    });
    await updateCase(context, caseId, { status: 'decided' });
    if (decision.rule) await hideContent(context, row);

    const undoExpiresAt = addMilliseconds(decision.createdAt, UNDO_WINDOW_MS);
    await enqueueJob(
      context,
      finalizeDecisionJob,
      { caseId, decisionId: decision.id },
      { runAt: undoExpiresAt },
    );
    await recordAuditEntry(context, {
      actorId: staffId,
      action: row.source === 'appeal' ? 'appeal.decide' : 'case.decide',
      targetId: caseId,
      details: {
        caseNumber: row.number,
        outcome: decision.outcome,
        rule: decision.rule,
        sanction: decision.sanction,
      },
    });
    return { undoExpiresAt, queue: getQueueName(row) };
  });
}

export async function decideCase(
  context: AppContext,
  staffId: string,
  caseId: string,
  input: DecisionInput,
) {
  const { undoExpiresAt, queue } = await recordDecision(context, staffId, caseId, input);
  return { undoExpiresAt, nextCaseId: await claimNextCase(context, staffId, queue) };
}

export function undoDecision(context: AppContext, staffId: string, caseId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const row = await lockCase(context, caseId);
    const [decision] = await context.db
      .delete(decisions)
      .where(
        and(
          eq(decisions.caseId, caseId),
          eq(decisions.staffId, staffId),
          eq(decisions.status, 'pending'),
          gt(decisions.createdAt, addMilliseconds(new Date(), -UNDO_WINDOW_MS)),
        ),
      )
      .returning();
    if (!decision)
      throw new AppError(
        409,
        'undo_expired',
        `User ${staffId} has no decision on case ${caseId} from the last ${UNDO_WINDOW_MS} ms`,
      );

    await updateCase(context, caseId, { status: 'open' });
    if (decision.rule && !row.isAutoHidden && !row.legalHoldAt)
      await releaseContent(context, row, ['hidden']);
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'case.undo',
      targetId: caseId,
      details: { caseNumber: row.number },
    });
  });
}
