import { and, eq, like, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { payouts } from '../../db/schema/payouts.js';
import { starProfiles } from '../../db/schema/stars.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { toSearchName } from '../users/search-name.js';
import { selectUserSummary } from '../users/summary.js';
import type { balanceQuerySchema, PayoutInput } from './schemas.js';

export const earningsNotifications = {
  payoutRecorded: { type: 'earnings.payoutRecorded', category: 'account' },
} satisfies Record<string, NotificationKind>;

const earnedCents = sql`(
  select coalesce(sum(net_cents), 0) from earnings where star_id = ${users.id} and reversed_at is null
)`.mapWith(Number);
const paidOutCents = sql`(
  select coalesce(sum(amount_cents), 0) from payouts where star_id = ${users.id}
)`.mapWith(Number);
const balanceCents = sql`(${earnedCents} - ${paidOutCents})`.mapWith(Number);

function selectBalances({ db }: AppContext) {
  return db
    .select({
      id: users.id,
      star: selectUserSummary(users.id),
      earnedCents,
      paidOutCents,
      balanceCents,
    })
    .from(users)
    .innerJoin(starProfiles, eq(starProfiles.userId, users.id));
}

export async function getBalance(context: AppContext, starId: string) {
  const [balance] = await selectBalances(context).where(eq(users.id, starId));
  return requireFound(balance, `Star ${starId}`);
}

/** The stars who have earned anything, largest balance first. */
export async function listBalances(context: AppContext, query: z.infer<typeof balanceQuerySchema>) {
  const keyset = buildKeyset(query, balanceCents, users.id);
  const rows = await selectBalances(context)
    .where(
      and(
        sql`exists (select from earnings where star_id = ${users.id})`,
        query.search ? like(users.searchName, `%${toSearchName(query.search)}%`) : undefined,
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.balanceCents);
}

export async function listPayouts(context: AppContext, starId: string, query: PageQuery) {
  const keyset = buildKeyset(query, payouts.createdAt, payouts.id);
  const rows = await context.db
    .select()
    .from(payouts)
    .where(and(eq(payouts.starId, starId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (payout) => payout.createdAt);
}

/** The app chooses `id`, so a retried request records one payout. */
export function recordPayout(
  context: AppContext,
  staffId: string,
  input: PayoutInput & { id: string },
) {
  const { id, starId, amountCents } = input;
  return runTransaction(context, async (context) => {
    await lockId(context, `payouts:${starId}`);
    const [previous] = await context.db.select().from(payouts).where(eq(payouts.id, id));
    if (previous) return previous;

    const { balanceCents } = await getBalance(context, starId);
    if (amountCents > balanceCents) {
      throw new AppError(
        409,
        'payout_exceeds_balance',
        `amountCents ${amountCents} exceeds balanceCents ${balanceCents}`,
        { balanceCents },
      );
    }
    const [payout] = await context.db.insert(payouts).values(input).returning();
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'payout.record',
      targetId: id,
      details: { starId, amountCents },
    });
    await notifyUsers(context, [starId], {
      kind: earningsNotifications.payoutRecorded,
      params: { amountCents },
      path: '/studio/earnings/payouts',
    });
    return requireFound(payout, 'Inserted payout');
  });
}
