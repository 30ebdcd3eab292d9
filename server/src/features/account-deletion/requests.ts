import { and, eq, inArray, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { credits, purchases } from '../../db/schema/ledger.js';
import { hostedEvents } from '../../db/schema/seats.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { revokeAuthSessions } from '../auth/sessions.js';
import { buildPartiesFilter, cancelPurchases } from '../checkout/cancellations.js';
import { cancelEvent } from '../seats/cancellation.js';
import { lockEvent } from '../seats/records.js';
import { getAccount, publishAccountChange } from '../users/account.js';

export const PURGE_DELAY_MS = 30 * DAY_MS;

export const purgeAccountJob = defineJob('purge_account', z.object({ userId: z.uuid() }));

/** What deleting the account now would affect. */
export async function getDeletionImpact({ db }: AppContext, userId: string) {
  const countPurchases = (
    parties: Parameters<typeof buildPartiesFilter>[0],
    status: 'paid' | 'shipped',
  ) => db.$count(purchases, and(buildPartiesFilter(parties), eq(purchases.status, status)));
  const [openPurchaseCount, shippedPurchaseCount, openSaleCount, creditCount] = await Promise.all([
    countPurchases({ buyerId: userId }, 'paid'),
    countPurchases({ buyerId: userId }, 'shipped'),
    countPurchases({ sellerId: userId }, 'paid'),
    db.$count(credits, and(eq(credits.userId, userId), isNull(credits.spentAt))),
  ]);
  return { openPurchaseCount, shippedPurchaseCount, openSaleCount, creditCount };
}

async function cancelHostedEvents(context: AppContext, starId: string): Promise<void> {
  const events = await context.db
    .select()
    .from(hostedEvents)
    .where(
      and(eq(hostedEvents.starId, starId), inArray(hostedEvents.status, ['scheduled', 'live'])),
    );
  for (const { id } of events) await cancelEvent(context, await lockEvent(context, id), 'host');
}

/** Hides the account and its content, signs it out everywhere, and schedules the purge. */
export async function requestDeletion(context: AppContext, userId: string): Promise<void> {
  await runTransaction(context, async (context) => {
    const now = new Date();
    const changedRows = await context.db
      .update(users)
      .set({ deletionRequestedAt: now })
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
      .returning({ id: users.id });
    await revokeAuthSessions(context, userId);
    if (changedRows.length === 0) return;

    await cancelHostedEvents(context, userId);
    await cancelPurchases(context, { sellerId: userId }, 'cancelled_by_seller');
    await cancelPurchases(context, { buyerId: userId }, 'cancelled_by_buyer');
    await enqueueJob(
      context,
      purgeAccountJob,
      { userId },
      { runAt: addMilliseconds(now, PURGE_DELAY_MS), key: userId },
    );
  });
}

/** The purge job then finds no request and does nothing. Cancelled purchases stay cancelled. */
export async function cancelDeletion(context: AppContext, userId: string) {
  await context.db.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, userId));
  publishAccountChange(context, userId);
  return getAccount(context, userId);
}
