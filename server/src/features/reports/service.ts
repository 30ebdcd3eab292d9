import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { reports } from '../../db/schema/cases.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import type { ContentRecord } from '../cases/content-handler.js';
import { getCase, openCase } from '../cases/service.js';
import { contentHandlers } from '../review/content-handlers.js';
import { notifyReporters } from '../review/notifications.js';
import { getRestrictions } from '../sanctions/violations.js';
import type { ReportInput } from './schemas.js';
import { findLatestDecision, getReportSeverity, triageReport } from './triage.js';

type NewReport = ReportInput & { reporterId: string };

async function getReportedContent(
  context: AppContext,
  { targetType, targetId, reporterId }: NewReport,
): Promise<ContentRecord> {
  const content = await contentHandlers[targetType].findContent(context, targetId, reporterId);
  return requireFound(content, `${targetType} ${targetId}`);
}

async function hasReported(
  { db }: AppContext,
  { reporterId, targetId }: NewReport,
): Promise<boolean> {
  return (
    (await db.$count(
      reports,
      and(eq(reports.reporterId, reporterId), eq(reports.targetId, targetId)),
    )) > 0
  );
}

async function saveReport(context: AppContext, report: NewReport): Promise<void> {
  const { targetType, targetId, category } = report;
  await lockId(context, targetId);
  if (await hasReported(context, report)) return;
  const { authorId, text, mediaIds, audienceCount, visibility } = await getReportedContent(
    context,
    report,
  );

  // A second case on an item that staff removed would cost its author a second violation.
  const decision = await findLatestDecision(context, { targetId, authorId });
  if (visibility === 'removed' && decision?.outcome === 'removed' && category !== 'child_safety') {
    await context.db
      .insert(reports)
      .values({ ...report, caseId: decision.caseId, status: 'upheld' });
    return notifyReporters(context, [report.reporterId], 'upheld');
  }

  const caseId = await openCase(context, {
    source: 'report',
    targetType,
    targetId,
    authorId,
    audienceCount,
    snapshot: { text, mediaIds },
    severity: getReportSeverity(targetType, category),
  });
  const row = await getCase(context, caseId);
  await context.db
    .insert(reports)
    .values({ ...report, caseId, editedText: text === row.snapshot.text ? null : text });
  await triageReport(context, row, category);
}

/** The report row itself hides the item from the reporter: see `buildItemFilter`. A repeat does nothing. */
export async function createReport(
  context: AppContext,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  const report = { ...input, reporterId };
  const { reportingRestrictedUntil } = await getRestrictions(context, reporterId);
  if (reportingRestrictedUntil) {
    throw new AppError(
      403,
      'reporting_restricted',
      `User ${reporterId} cannot report until ${reportingRestrictedUntil.toISOString()}`,
      { reportingRestrictedUntil },
    );
  }
  if (await hasReported(context, report)) return;
  if ((await getReportedContent(context, report)).authorId === reporterId) {
    throw new AppError(403, 'own_item', `User ${reporterId} is the author of ${input.targetId}`);
  }

  await contentHandlers[input.targetType].onReported?.(context, {
    targetId: input.targetId,
    reporterId,
  });
  await runTransaction(context, (context) => saveReport(context, report));
}
