import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { cases, reports } from '../../db/schema/cases.js';
import { appeals, decisions } from '../../db/schema/sanctions.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import { selectGroupName, selectSnapshotMedia } from '../cases/selections.js';
import { toMediaAsset } from '../media/assets.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAdverseDecisionFilter, getAppealDeadline, isAppealPeriodOpen } from './appeals.js';
import { getRestrictions, suggestSanction } from './violations.js';

export async function listDecisions(context: AppContext, userId: string, query: PageQuery) {
  const keyset = buildKeyset(query, decisions.createdAt, decisions.id);
  const rows = await context.db
    .select({
      decision: decisions,
      item: cases,
      appeal: appeals,
      mediaRows: selectSnapshotMedia(),
      groupName: selectGroupName(),
    })
    .from(decisions)
    .innerJoin(cases, eq(cases.id, decisions.caseId))
    .leftJoin(appeals, eq(appeals.decisionId, decisions.id))
    .where(and(buildAdverseDecisionFilter(userId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);

  const items = rows.map(({ decision, item, appeal, mediaRows, groupName }) => {
    // The evidence of a call belongs to its reporter.
    const isDisclosed = item.legalHoldAt === null && item.targetType !== 'call';
    return {
      ...item,
      ...decision,
      appeal,
      groupName,
      rule: requireFound(decision.rule, `rule of decision ${decision.id}`),
      text: isDisclosed ? item.snapshot.text : '',
      previewUrls: isDisclosed ? mediaRows.map((row) => toMediaAsset(context, row).smallUrl) : [],
      isAutomatic: decision.staffId === null,
      isReversed: decision.status === 'reversed',
      canAppeal: appeal === null && isAppealPeriodOpen(decision),
      appealDeadline: getAppealDeadline(decision),
    };
  });
  return buildPage(items, query, (item) => item.createdAt);
}

/** What staff weigh before they sanction a user. */
export async function getUserHistory(context: AppContext, userId: string) {
  const { db } = context;
  const countReports = (status: 'upheld' | 'dismissed') =>
    db.$count(reports, and(eq(reports.reporterId, userId), eq(reports.status, status)));
  const [row] = await db
    .select({
      user: selectUserSummary(users.id),
      role: users.role,
      createdAt: users.createdAt,
      removalCount: db.$count(
        decisions,
        and(buildAdverseDecisionFilter(userId), eq(decisions.status, 'final')),
      ),
      upheldReportCount: countReports('upheld'),
      dismissedReportCount: countReports('dismissed'),
    })
    .from(users)
    .where(eq(users.id, userId));
  const { role, ...history } = requireFound(row, `User ${userId}`);
  const restrictions = await getRestrictions(context, userId);
  return {
    ...history,
    restrictions,
    isStaff: role === 'staff',
    suggestedSanction: suggestSanction(restrictions.violationCount),
  };
}
