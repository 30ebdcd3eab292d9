import { SEVERITIES, type cases } from '../../db/schema/cases.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time.js';

export type Case = typeof cases.$inferSelect;
export type Severity = Case['severity'];

/** Exceeds any timestamp, so that severity outranks reach and age. */
const SEVERITY_WEIGHT = 1e13;
/** Each tenfold increase of the audience counts as this much time in the queue. */
const REACH_BONUS_MS = 30 * MINUTE_MS;

export function getHighestSeverity(first: Severity, second: Severity): Severity {
  return SEVERITIES.indexOf(first) <= SEVERITIES.indexOf(second) ? first : second;
}

export function getDeadline(severity: Severity, startAt: Date): Date {
  return addMilliseconds(startAt, severity === 'urgent' ? HOUR_MS : DAY_MS);
}

/** Returns the sort key: severity, then age with a bonus for reach. It does not depend on the time. */
export function rankCase(row: Pick<Case, 'severity' | 'audienceCount' | 'createdAt'>): number {
  const reachBonusMs = Math.round(Math.log10(row.audienceCount + 1) * REACH_BONUS_MS);
  return (
    SEVERITIES.indexOf(row.severity) * SEVERITY_WEIGHT + row.createdAt.getTime() - reachBonusMs
  );
}
