import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';

/** Serializes transactions on `id`, also when no row with that id exists yet. */
export async function lockId(context: AppContext, id: string): Promise<void> {
  await context.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);
}
