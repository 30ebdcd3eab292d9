import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { blocks } from '../../db/schema/blocks.js';
import { cases, reports } from '../../db/schema/cases.js';
import { appeals, decisions } from '../../db/schema/sanctions.js';

/** The content rows and uploads that must survive the purge of their author's account. */
interface LegalHold {
  targetIds: string[];
  mediaIds: string[];
}

async function getLegalHold({ db }: AppContext, userId: string): Promise<LegalHold> {
  const rows = await db
    .select()
    .from(cases)
    .where(and(eq(cases.authorId, userId), isNotNull(cases.legalHoldAt)));
  return {
    targetIds: rows.map((row) => row.targetId),
    mediaIds: rows.flatMap((row) => row.snapshot.mediaIds),
  };
}

/** Erases the user's text from every case that is not under a legal hold, and their blocks. */
export async function purgeModerationData(context: AppContext, userId: string): Promise<LegalHold> {
  const { db } = context;
  const isUnheld = isNull(cases.legalHoldAt);
  const isOwnUnheld = and(eq(cases.authorId, userId), isUnheld);
  const unheldCaseIds = db.select({ id: cases.id }).from(cases).where(isUnheld);
  const ownCaseIds = db.select({ id: cases.id }).from(cases).where(isOwnUnheld);

  await db
    .update(cases)
    .set({ snapshot: { text: '', mediaIds: [] } })
    .where(isOwnUnheld);
  await db.update(decisions).set({ note: '' }).where(inArray(decisions.caseId, ownCaseIds));
  await db
    .update(appeals)
    .set({ statement: '', reply: '' })
    .where(inArray(appeals.caseId, ownCaseIds));
  await db
    .update(reports)
    .set({ note: '', editedText: null })
    .where(inArray(reports.caseId, ownCaseIds));
  await db
    .update(reports)
    .set({ note: '' })
    .where(and(eq(reports.reporterId, userId), inArray(reports.caseId, unheldCaseIds)));
  await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  return getLegalHold(context, userId);
}
