import { inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { blockedMediaHashes, media } from '../../db/schema/media.js';

/** The largest Hamming distance, of 64 bits, at which two images count as copies. */
const MAX_HASH_DISTANCE = 10;

/** Makes later copies of these uploads fail the automated check. */
export async function addMediaToBlocklist(context: AppContext, mediaIds: string[]): Promise<void> {
  await context.db
    .insert(blockedMediaHashes)
    .select(
      sql`select ${media.id}, unnest(${media.perceptualHashes})::bit(64) from ${media} where ${inArray(media.id, mediaIds)}`,
    )
    .onConflictDoNothing();
}

export async function removeMediaFromBlocklist(
  context: AppContext,
  mediaIds: string[],
): Promise<void> {
  await context.db.delete(blockedMediaHashes).where(inArray(blockedMediaHashes.mediaId, mediaIds));
}

/** How many of `hashes` are near a hash of removed media. */
export async function countBlocklistMatches(
  context: AppContext,
  hashes: string[],
): Promise<number> {
  return context.db.$count(
    sql`unnest(${sql.param(hashes)}::bit(64)[]) candidate`,
    sql`exists (
      select from ${blockedMediaHashes}
      where bit_count(candidate # ${blockedMediaHashes.hash}) <= ${MAX_HASH_DISTANCE}
    )`,
  );
}
