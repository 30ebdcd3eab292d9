import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { cases } from '../../db/schema/cases.js';
import { decisions } from '../../db/schema/sanctions.js';
import type { Case, Severity } from '../cases/ranking.js';
import type { ReportCategory } from '../cases/schemas.js';
import { raiseSeverity, updateCase } from '../cases/service.js';
import { notifyUsers } from '../notifications/service.js';
import { findCaseContent, hideContent } from '../review/content.js';
import { reviewNotifications } from '../review/notifications.js';
import { quarantineCase } from '../review/quarantine.js';

const AUTO_HIDE_REPORT_COUNT = 3;

const CATEGORIES_BY_SEVERITY: ReportCategory[] = [
  'child_safety',
  'violence',
  'sexual',
  'harassment',
  'scam',
  'impersonation',
  'other',
];
const CATEGORY_SEVERITIES: Record<ReportCategory, Severity> = {
  child_safety: 'urgent',
  violence: 'urgent',
  sexual: 'high',
  harassment: 'high',
  scam: 'high',
  impersonation: 'normal',
  other: 'normal',
};

export function getReportSeverity(
  targetType: Case['targetType'],
  category: ReportCategory,
): Severity {
  return targetType === 'call' ? 'urgent' : CATEGORY_SEVERITIES[category];
}

/** The item's latest final decision, with its case. */
export async function findLatestDecision(
  { db }: AppContext,
  item: Pick<Case, 'targetId' | 'authorId'>,
) {
  const rows = await db
    .select({ caseId: cases.id, outcome: decisions.outcome, snapshot: cases.snapshot })
    .from(cases)
    .innerJoin(decisions, eq(decisions.caseId, cases.id))
    .where(
      and(
        eq(cases.targetId, item.targetId),
        eq(cases.authorId, item.authorId),
        eq(decisions.status, 'final'),
      ),
    )
    .orderBy(cases.number);
  return rows.at(-1);
}

/** One report must not be able to take down again what staff have approved in the same form. */
async function wasApproved(context: AppContext, row: Case): Promise<boolean> {
  const decision = await findLatestDecision(context, row);
  return (
    decision?.outcome === 'approved' &&
    decision.snapshot.text === row.snapshot.text &&
    decision.snapshot.mediaIds.join() === row.snapshot.mediaIds.join()
  );
}

async function hideReportedContent(context: AppContext, row: Case): Promise<void> {
  await hideContent(context, row);
  const content = await findCaseContent(context, row);
  if (content?.visibility !== 'hidden') return;
  await raiseSeverity(context, await updateCase(context, row.id, { isAutoHidden: true }), 'urgent');
  await notifyUsers(context, [row.authorId], {
    kind: reviewNotifications.hidden,
    path: content.path,
  });
}

/** Counts a new report on its case, and hides or quarantines the item if that is due. */
export async function triageReport(
  context: AppContext,
  previous: Case,
  category: ReportCategory,
): Promise<void> {
  const row = await updateCase(context, previous.id, {
    reportCount: previous.reportCount + 1,
    category: CATEGORIES_BY_SEVERITY.find(
      (value) => value === category || value === previous.category,
    ),
  });
  if (category === 'child_safety' && !(await wasApproved(context, row)))
    await quarantineCase(context, row);
  if (row.reportCount >= AUTO_HIDE_REPORT_COUNT && !row.isAutoHidden)
    await hideReportedContent(context, row);
}
