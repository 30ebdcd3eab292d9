import { pgTable, text } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns.js';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  /** The id under which a graphile-worker pool locks jobs. */
  poolId: text().primaryKey(),
  reportedAt: createTimeColumn().notNull(),
});
