import { and, asc, eq, isNull, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { cases } from '../../db/schema/cases.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import type { Case } from '../cases/ranking.js';
import { lockCase } from '../cases/service.js';
import { buildQueueFilter } from './queue.js';
import type { QueueName } from './schemas.js';

const CLAIM_DURATION_MS = 10 * MINUTE_MS;

/** The staff member wrote the item, or made the decision under appeal. */
function buildConflictFilter(staffId: string | SQLWrapper): SQL {
  return sql`(${cases.authorId} = ${staffId} or exists (
    select from appeals appeal join decisions appealed on appealed.id = appeal.decision_id
    where appeal.case_id = ${cases.id} and appealed.staff_id = ${staffId}
  ))`;
}

/** A staff member with a conflict may decide a case only if every colleague has one too. */
function buildEligibilityFilter(staffId: string): SQL {
  return sql`(not ${buildConflictFilter(staffId)} or not exists (
    select from users colleague
    where colleague.role = 'staff' and colleague.deletion_requested_at is null
      and not ${buildConflictFilter(sql`colleague.id`)}
  ))`;
}

export async function isEligibleReviewer(
  context: AppContext,
  staffId: string,
  caseId: string,
): Promise<boolean> {
  return (
    (await context.db.$count(cases, and(eq(cases.id, caseId), buildEligibilityFilter(staffId)))) > 0
  );
}

function buildClaimableFilter(staffId: string) {
  return and(
    eq(cases.status, 'open'),
    or(
      isNull(cases.claimedById),
      eq(cases.claimedById, staffId),
      lte(cases.claimExpiresAt, new Date()),
    ),
  );
}

/** Compare-and-set: returns `undefined` if the case is decided or a colleague holds it. */
async function takeClaim(
  { db }: AppContext,
  staffId: string,
  caseId: string,
): Promise<Case | undefined> {
  const [row] = await db
    .update(cases)
    .set({ claimedById: staffId, claimExpiresAt: addMilliseconds(new Date(), CLAIM_DURATION_MS) })
    .where(and(eq(cases.id, caseId), buildClaimableFilter(staffId)))
    .returning();
  return row;
}

/** Takes or renews the claim. In a transaction, the case stays locked until it ends. */
export function claimCase(context: AppContext, staffId: string, caseId: string): Promise<Case> {
  return runTransaction(context, async (context) => {
    const { status } = await lockCase(context, caseId);
    if (status !== 'open') throw new AppError(409, 'case_decided', `Case ${caseId} is ${status}`);
    if (!(await isEligibleReviewer(context, staffId, caseId))) {
      throw new AppError(403, 'reviewer_conflict', `User ${staffId} is a party to case ${caseId}`);
    }
    const row = await takeClaim(context, staffId, caseId);
    if (!row) throw new AppError(409, 'case_claimed', `Another staff member holds case ${caseId}`);
    return row;
  });
}

export async function releaseClaim(
  { db }: AppContext,
  staffId: string,
  caseId: string,
): Promise<void> {
  await db
    .update(cases)
    .set({ claimedById: null, claimExpiresAt: null })
    .where(and(eq(cases.id, caseId), eq(cases.claimedById, staffId)));
}

/** Claims the first case of `queue` that the staff member may decide, and returns its id. */
export function claimNextCase(
  context: AppContext,
  staffId: string,
  queue: QueueName,
): Promise<string | null> {
  return runTransaction(context, async (context) => {
    const [candidate] = await context.db
      .select({ id: cases.id })
      .from(cases)
      .where(
        and(
          buildQueueFilter(queue),
          buildClaimableFilter(staffId),
          buildEligibilityFilter(staffId),
        ),
      )
      .orderBy(asc(cases.priority), asc(cases.id))
      .limit(1)
      .for('no key update', { skipLocked: true });
    if (!candidate) return null;
    return requireFound(
      await takeClaim(context, staffId, candidate.id),
      `Locked case ${candidate.id}`,
    ).id;
  });
}
