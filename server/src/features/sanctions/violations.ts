import { and, asc, eq, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { decisions } from '../../db/schema/sanctions.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import type { Decision } from '../cases/decisions.js';
import type { Restrictions, SanctionInput, SanctionKind } from './schemas.js';

const VIOLATION_LIFETIME_MS = 90 * DAY_MS;

/** Indexed by the number of active violations. A ban follows the last entry. */
const SANCTION_SEQUENCE: SanctionInput[] = [
  { kind: 'warning' },
  { kind: 'mute', durationHours: 24 },
  { kind: 'suspension', durationHours: 7 * 24 },
];

export function suggestSanction(violationCount: number): SanctionInput {
  return SANCTION_SEQUENCE[violationCount] ?? { kind: 'ban' };
}

function findLatestEnd(violations: Decision[], kind: SanctionKind): Date | null {
  const endTimes = violations
    .filter((row) => row.sanction === kind)
    .map((row) => row.sanctionEndsAt?.getTime() ?? 0);
  const latestEndTime = Math.max(0, ...endTimes);
  return latestEndTime > Date.now() ? new Date(latestEndTime) : null;
}

/** Derived from all final decisions, so that ending one sanction leaves the others in force. */
export async function getRestrictions({ db }: AppContext, userId: string): Promise<Restrictions> {
  const violations = await db
    .select()
    .from(decisions)
    .where(
      and(
        eq(decisions.userId, userId),
        eq(decisions.status, 'final'),
        isNotNull(decisions.sanction),
      ),
    )
    .orderBy(asc(decisions.createdAt));
  const expiryTimes = violations
    .map((row) => addMilliseconds(row.createdAt, VIOLATION_LIFETIME_MS))
    .filter((expiresAt) => expiresAt > new Date());
  const suspendedUntil = findLatestEnd(violations, 'suspension');
  const unbannedStatus = suspendedUntil ? 'suspended' : 'active';
  return {
    accountStatus: violations.some((row) => row.sanction === 'ban') ? 'banned' : unbannedStatus,
    suspendedUntil,
    mutedUntil: findLatestEnd(violations, 'mute'),
    reportingRestrictedUntil: findLatestEnd(violations, 'report_restriction'),
    violationCount: expiryTimes.length,
    violationsExpireAt: expiryTimes.at(-1) ?? null,
  };
}
