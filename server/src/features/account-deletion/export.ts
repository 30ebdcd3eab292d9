import { and, eq, ne, notInArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { media } from '../../db/schema/media.js';
import { users } from '../../db/schema/users.js';
import { toMediaAsset } from '../media/assets.js';
import { FAN_DATA_SETS } from './fan-data.js';
import { STAR_DATA_SETS } from './star-data.js';

/** Rejected and withheld files, and evidence from a reported call, are not handed out again. */
async function listFiles(context: AppContext, userId: string) {
  const rows = await context.db
    .select()
    .from(media)
    .where(
      and(
        eq(media.ownerId, userId),
        ne(media.purpose, 'call_evidence'),
        eq(media.isWithheld, false),
        notInArray(media.status, ['rejected', 'processing']),
      ),
    );
  return rows.map((row) => ({
    id: row.id,
    purpose: row.purpose,
    createdAt: row.createdAt,
    url: new URL(toMediaAsset(context, row).url, context.config.PUBLIC_URL).href,
  }));
}

/** The rows that the purge would erase or anonymize, by table name. Empty tables are omitted. */
export async function exportPersonalData(
  context: AppContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const [account] = await context.db.select().from(users).where(eq(users.id, userId));
  const document: Record<string, unknown> = { account, files: await listFiles(context, userId) };
  for (const { name, listRows } of [...FAN_DATA_SETS, ...STAR_DATA_SETS]) {
    const rows = await listRows?.(context.db, userId);
    if (rows?.length) document[name] = rows;
  }
  return document;
}
