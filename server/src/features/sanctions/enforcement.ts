import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';
import { banIdentifiers, unbanIdentifiers } from '../cases/banned-identifiers.js';
import type { Decision } from '../cases/decisions.js';
import { cancelPurchases } from '../checkout/cancellations.js';
import { lockBuyer } from '../checkout/intents.js';
import { publishAccountChange } from '../users/account.js';
import { notifyAccountOwner } from './notifications.js';
import type { SanctionInput } from './schemas.js';
import { getRestrictions } from './violations.js';

export const expireSanctionJob = defineJob('expire_sanction', z.object({ userId: z.uuid() }));

/** Validates a sanction and returns its columns of `decisions`. */
export async function buildSanctionValues(
  context: AppContext,
  userId: string,
  { kind, durationHours }: SanctionInput,
): Promise<Pick<Decision, 'sanction' | 'sanctionEndsAt'>> {
  if ((await context.db.$count(users, and(eq(users.id, userId), eq(users.role, 'staff')))) > 0) {
    throw new AppError(403, 'cannot_sanction_staff', `User ${userId} is staff`);
  }
  if (kind === 'warning' || kind === 'ban') return { sanction: kind, sanctionEndsAt: null };
  if (durationHours === undefined)
    throw new AppError(400, 'invalid_request', `durationHours is required for kind ${kind}`);
  return { sanction: kind, sanctionEndsAt: addMilliseconds(new Date(), durationHours * HOUR_MS) };
}

/** Copies the restrictions in force to the user's row, and applies them to open sockets. */
export function updateRestrictions(context: AppContext, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    const user = await lockBuyer(context, userId);
    const { accountStatus, mutedUntil } = await getRestrictions(context, userId);
    await context.db.update(users).set({ accountStatus, mutedUntil }).where(eq(users.id, userId));
    await (accountStatus === 'banned'
      ? banIdentifiers(context, user)
      : unbanIdentifiers(context, userId));
    publishAccountChange(context, userId);
  });
}

/** Applies a removal that has become final to its author's account, and tells them. */
export async function enforceDecision(
  context: AppContext,
  { userId, sanction, sanctionEndsAt }: Decision,
): Promise<void> {
  await updateRestrictions(context, userId);
  if (sanction === 'suspension' || sanction === 'ban')
    await cancelPurchases(context, { sellerId: userId }, 'cancelled_by_staff');
  // A banned fan can never attend, so no star is left waiting for them.
  if (sanction === 'ban') await cancelPurchases(context, { buyerId: userId }, 'cancelled_by_staff');
  if (sanctionEndsAt)
    await enqueueJob(context, expireSanctionJob, { userId }, { runAt: sanctionEndsAt });
  await notifyAccountOwner(context, userId, sanction ?? 'removed');
}
