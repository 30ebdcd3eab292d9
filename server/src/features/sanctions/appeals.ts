import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { appeals, decisions } from '../../db/schema/sanctions.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import type { Decision } from '../cases/decisions.js';
import { getCase, insertCase } from '../cases/service.js';
import { selectUserSummary } from '../users/summary.js';

const APPEAL_PERIOD_MS = 14 * DAY_MS;

/** The decisions against a user that they are shown: removals, once they can no longer be undone. */
export function buildAdverseDecisionFilter(userId: string) {
  return and(
    eq(decisions.userId, userId),
    isNotNull(decisions.rule),
    ne(decisions.status, 'pending'),
  );
}

/** A sanction can be appealed for as long as it lasts, so a ban has no deadline. */
export function getAppealDeadline({ createdAt, sanction, sanctionEndsAt }: Decision): Date | null {
  if (sanction === 'ban') return null;
  const deadline = addMilliseconds(createdAt, APPEAL_PERIOD_MS);
  return sanctionEndsAt && sanctionEndsAt > deadline ? sanctionEndsAt : deadline;
}

export function isAppealPeriodOpen(decision: Decision): boolean {
  const deadline = getAppealDeadline(decision);
  return decision.status === 'final' && (deadline === null || deadline > new Date());
}

/** The appeal that `caseId` reviews, with the appealed decision. */
export async function findAppeal({ db }: AppContext, caseId: string) {
  const [row] = await db
    .select({
      statement: appeals.statement,
      decision: decisions,
      staff: selectUserSummary(decisions.staffId),
    })
    .from(appeals)
    .innerJoin(decisions, eq(decisions.id, appeals.decisionId))
    .where(eq(appeals.caseId, caseId));
  return row;
}

export function createAppeal(
  context: AppContext,
  userId: string,
  decisionId: string,
  statement: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const [row] = await context.db
      .select()
      .from(decisions)
      .where(and(eq(decisions.id, decisionId), buildAdverseDecisionFilter(userId)))
      .for('no key update');
    const decision = requireFound(row, `Decision ${decisionId}`);
    const [previous] = await context.db
      .select()
      .from(appeals)
      .where(eq(appeals.decisionId, decisionId));
    const isRetry = previous?.status === 'open' && previous.statement === statement;
    if (isRetry) return;
    if (previous)
      throw new AppError(409, 'already_appealed', `Decision ${decisionId} has an appeal`);
    if (!isAppealPeriodOpen(decision))
      throw new AppError(
        409,
        'appeal_period_ended',
        `Decision ${decisionId} can no longer be appealed`,
      );

    const { targetType, targetId, snapshot, legalHoldAt } = await getCase(context, decision.caseId);
    const isLockedOut = decision.sanction === 'suspension' || decision.sanction === 'ban';
    const { id: caseId } = await insertCase(context, {
      source: 'appeal',
      authorId: userId,
      severity: isLockedOut ? 'high' : 'normal',
      targetType,
      targetId,
      snapshot,
      legalHoldAt,
    });
    await context.db.insert(appeals).values({ decisionId, caseId, statement });
  });
}
