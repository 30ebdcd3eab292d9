import { asc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { auditionRounds, auditions } from '../../db/schema/auditions.js';
import { requireFound } from '../../http/errors.js';
import type { AuditionStatus } from './schemas.js';

type AuditionRow = typeof auditions.$inferSelect;

export function getAuditionStatus(audition: AuditionRow, closesAt: Date): AuditionStatus {
  const now = new Date();
  if (audition.completedAt) return 'completed';
  if (now < audition.opensAt) return 'upcoming';
  return now < closesAt ? 'open' : 'judging';
}

export type AuditionState = NonNullable<Awaited<ReturnType<typeof findAuditionState>>>;

/**
 * Locks the audition until the transaction ends. Videos and decisions take the `share` lock and
 * publication the exclusive one, so nothing changes in a round while its results are computed.
 */
export async function findAuditionState(
  { db }: AppContext,
  auditionId: string,
  lockStrength: 'share' | 'no key update',
) {
  const [audition] = await db
    .select()
    .from(auditions)
    .where(eq(auditions.id, auditionId))
    .for(lockStrength);
  if (!audition) return undefined;
  const rounds = await db
    .select()
    .from(auditionRounds)
    .where(eq(auditionRounds.auditionId, auditionId))
    .orderBy(asc(auditionRounds.round));
  const { closesAt } = requireFound(rounds[audition.currentRound - 1], 'Current round');
  return { ...audition, rounds, status: getAuditionStatus(audition, closesAt) };
}

export async function lockAudition(
  context: AppContext,
  auditionId: string,
  lockStrength: 'share' | 'no key update',
): Promise<AuditionState> {
  const audition = await findAuditionState(context, auditionId, lockStrength);
  return requireFound(audition, `Audition ${auditionId}`);
}
