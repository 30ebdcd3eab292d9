import { lt, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { workerHeartbeats } from '../db/schema/jobs.js';
import { runTransaction } from '../db/transaction.js';
import { addMilliseconds, SECOND_MS } from '../lib/time.js';

export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
export const HEARTBEAT_TIMEOUT_MS = 30 * SECOND_MS;

export async function recordHeartbeat({ db }: AppContext, poolId: string): Promise<void> {
  const reportedAt = new Date();
  await db
    .insert(workerHeartbeats)
    .values({ poolId, reportedAt })
    .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { reportedAt } });
}

/** graphile-worker itself leaves the jobs of a killed process locked for four hours. */
export async function unlockAbandonedJobs(context: AppContext): Promise<void> {
  await runTransaction(context, async ({ db }) => {
    const isSilent = lt(
      workerHeartbeats.reportedAt,
      addMilliseconds(new Date(), -HEARTBEAT_TIMEOUT_MS),
    );
    const poolIds = (await db.delete(workerHeartbeats).where(isSilent).returning()).map(
      (row) => row.poolId,
    );
    if (poolIds.length > 0)
      await db.execute(sql`select graphile_worker.force_unlock_workers(${sql.param(poolIds)})`);
  });
}
