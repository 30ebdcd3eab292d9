import { DAY_MS, MINUTE_MS } from '../../lib/time.js';

export const COORDINATION_SIGNALS = ['new_accounts', 'rival_group', 'one_minute'] as const;
type CoordinationSignal = (typeof COORDINATION_SIGNALS)[number];

const MIN_REPORT_COUNT = 3;
const NEW_ACCOUNT_AGE_MS = 7 * DAY_MS;

export interface ReportEvidence {
  createdAt: Date;
  reporterCreatedAt: Date;
  /** The reporter's fan groups, without those that the author belongs to or owns. */
  rivalGroupIds: string[];
}

function countNewAccounts(reports: ReportEvidence[]): number {
  return reports.filter(
    (report) =>
      report.createdAt.getTime() - report.reporterCreatedAt.getTime() < NEW_ACCOUNT_AGE_MS,
  ).length;
}

function countLargestRivalGroup(reports: ReportEvidence[]): number {
  const reporterCounts = new Map<string, number>();
  for (const groupId of reports.flatMap((report) => report.rivalGroupIds)) {
    reporterCounts.set(groupId, (reporterCounts.get(groupId) ?? 0) + 1);
  }
  return Math.max(0, ...reporterCounts.values());
}

function countBusiestMinute(reports: ReportEvidence[]): number {
  const times = reports.map((report) => report.createdAt.getTime());
  return Math.max(
    0,
    ...times.map(
      (start) => times.filter((time) => time >= start && time - start <= MINUTE_MS).length,
    ),
  );
}

/** A signal is raised when it covers at least three reports, and more than half of them. */
export function detectCoordination(reports: ReportEvidence[]): CoordinationSignal[] {
  const reportCounts: Record<CoordinationSignal, number> = {
    new_accounts: countNewAccounts(reports),
    rival_group: countLargestRivalGroup(reports),
    one_minute: countBusiestMinute(reports),
  };
  return COORDINATION_SIGNALS.filter(
    (signal) =>
      reportCounts[signal] >= MIN_REPORT_COUNT && reportCounts[signal] > reports.length / 2,
  );
}
