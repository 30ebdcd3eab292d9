import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { cases } from '../../db/schema/cases.js';
import { requireFound } from '../../http/errors.js';

type CaseInput = Pick<
  typeof cases.$inferInsert,
  'source' | 'targetType' | 'targetId' | 'authorId' | 'snapshot'
>;

/** Returns the id of the item's open case, which is created if there is none. */
export async function openCase(context: AppContext, input: CaseInput): Promise<string> {
  const [row] = await context.db
    .insert(cases)
    .values(input)
    .onConflictDoUpdate({
      target: [cases.targetId, cases.authorId],
      targetWhere: sql`${cases.status} = 'open'`,
      set: { status: 'open' },
    })
    .returning({ id: cases.id });
  return requireFound(row, 'Upserted case').id;
}
