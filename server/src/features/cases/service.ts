import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { cases } from '../../db/schema/cases.js';
import { decisions } from '../../db/schema/sanctions.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { getDeadline, getHighestSeverity, rankCase, type Case, type Severity } from './ranking.js';

type CaseInput = Pick<Case, 'source' | 'targetType' | 'targetId' | 'authorId' | 'snapshot'> &
  Partial<Pick<Case, 'severity' | 'audienceCount' | 'status' | 'legalHoldAt'>>;

export async function insertCase(context: AppContext, input: CaseInput): Promise<Case> {
  const { severity = 'normal', audienceCount = 0 } = input;
  const createdAt = new Date();
  const [row] = await context.db
    .insert(cases)
    .values({
      ...input,
      severity,
      audienceCount,
      createdAt,
      closedAt: input.status === 'closed' ? createdAt : null,
      dueAt: getDeadline(severity, createdAt),
      priority: rankCase({ severity, audienceCount, createdAt }),
    })
    .returning();
  return requireFound(row, 'Inserted case');
}

export async function updateCase(
  context: AppContext,
  caseId: string,
  changes: Partial<typeof cases.$inferInsert>,
): Promise<Case> {
  const [row] = await context.db.update(cases).set(changes).where(eq(cases.id, caseId)).returning();
  return requireFound(row, `Case ${caseId}`);
}

export async function getCase(context: AppContext, caseId: string): Promise<Case> {
  const [row] = await context.db.select().from(cases).where(eq(cases.id, caseId));
  return requireFound(row, `Case ${caseId}`);
}

/** Every change of a case holds the lock of its item, as do edits and media decisions. */
export async function lockCase(context: AppContext, caseId: string): Promise<Case> {
  await lockId(context, (await getCase(context, caseId)).targetId);
  return getCase(context, caseId);
}

/** Severity only rises. A shorter deadline counts from the moment at which it rose. */
export function raiseSeverity(
  context: AppContext,
  row: Case,
  minimumSeverity: Severity,
): Promise<Case> {
  const severity = getHighestSeverity(row.severity, minimumSeverity);
  const deadline = getDeadline(severity, new Date());
  return updateCase(context, row.id, {
    severity,
    dueAt: deadline < row.dueAt ? deadline : row.dueAt,
    priority: rankCase({ ...row, severity }),
  });
}

/** An approval that is not final yet did not consider the new evidence, so it is withdrawn. */
async function mergeIntoCase(context: AppContext, row: Case, input: CaseInput): Promise<void> {
  const withdrawnApprovals = await context.db
    .delete(decisions)
    .where(and(eq(decisions.caseId, row.id), eq(decisions.outcome, 'approved')))
    .returning();
  const mergedCase = await updateCase(context, row.id, {
    status: withdrawnApprovals.length > 0 ? 'open' : row.status,
    audienceCount: Math.max(row.audienceCount, input.audienceCount ?? 0),
    snapshot: {
      ...row.snapshot,
      mediaIds: [...new Set([...row.snapshot.mediaIds, ...input.snapshot.mediaIds])],
    },
  });
  await raiseSeverity(context, mergedCase, input.severity ?? 'normal');
}

/** Returns the id of the item's unclosed case, which is created if there is none. */
export function openCase(context: AppContext, input: CaseInput): Promise<string> {
  return runTransaction(context, async (context) => {
    await lockId(context, input.targetId);
    const [row] = await context.db
      .select()
      .from(cases)
      .where(
        and(
          eq(cases.targetId, input.targetId),
          eq(cases.authorId, input.authorId),
          ne(cases.status, 'closed'),
          ne(cases.source, 'appeal'),
        ),
      );
    if (!row) return (await insertCase(context, input)).id;
    await mergeIntoCase(context, row, input);
    return row.id;
  });
}
