import { and, eq, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { decisions } from '../../db/schema/sanctions.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { insertDecision } from '../cases/decisions.js';
import { getCase, insertCase } from '../cases/service.js';
import { lockBuyer } from '../checkout/intents.js';
import { buildSanctionValues, enforceDecision, updateRestrictions } from './enforcement.js';
import { notifyAccountOwner } from './notifications.js';
import type { AccountSanctionInput } from './schemas.js';

/** A sanction for the account's conduct as a whole. It is final at once; a retry acts once. */
export function issueSanction(
  context: AppContext,
  staffId: string,
  userId: string,
  { id, rule, sanction, note }: AccountSanctionInput,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockBuyer(context, userId);
    if ((await context.db.$count(decisions, eq(decisions.id, id))) > 0) return;
    const { id: caseId } = await insertCase(context, {
      source: 'staff',
      targetType: 'profile',
      targetId: userId,
      authorId: userId,
      snapshot: { text: '', mediaIds: [] },
      status: 'closed',
      legalHoldAt: rule === 'child_safety' ? new Date() : null,
    });
    const decision = await insertDecision(context, {
      ...(await buildSanctionValues(context, userId, sanction)),
      id,
      caseId,
      userId,
      staffId,
      rule,
      note,
      outcome: 'removed',
      status: 'final',
    });
    await enforceDecision(context, decision);
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'sanction.issue',
      targetId: userId,
      details: { rule, ...sanction },
    });
  });
}

/** Ends the sanction and removes its violation. Removed content stays removed. */
export function liftSanction(
  context: AppContext,
  staffId: string,
  decisionId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const isSanction = and(
      eq(decisions.id, decisionId),
      eq(decisions.status, 'final'),
      isNotNull(decisions.sanction),
    );
    const [row] = await context.db.select().from(decisions).where(isSanction).for('no key update');
    const { caseId, userId, sanction } = requireFound(row, `Sanction ${decisionId}`);
    const hasContent = (await getCase(context, caseId)).source !== 'staff';
    await context.db
      .update(decisions)
      .set(hasContent ? { sanction: null, sanctionEndsAt: null } : { status: 'reversed' })
      .where(isSanction);
    await updateRestrictions(context, userId);
    await notifyAccountOwner(context, userId, 'lifted');
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'sanction.lift',
      targetId: userId,
      details: { kind: sanction },
    });
  });
}
