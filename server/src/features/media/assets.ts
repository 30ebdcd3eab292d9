import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { media } from '../../db/schema/media.js';
import { createSignature, isSignatureValid } from '../../lib/signature.js';
import { MINUTE_MS } from '../../lib/time.js';
import { qualifyColumn } from '../users/summary.js';
import { PURPOSE_POLICIES } from './purposes.js';
import type { MediaAsset } from './schemas.js';

const URL_LIFETIME_MS = 5 * MINUTE_MS;

/** A file under a legal hold opens only with the scope `evidence`, which a staff case signs. */
type SignatureScope = 'media' | 'evidence';

export type MediaRow = Pick<
  typeof media.$inferSelect,
  | 'id'
  | 'kind'
  | 'purpose'
  | 'status'
  | 'width'
  | 'height'
  | 'durationMs'
  | 'blurhash'
  | 'rejectionReason'
  | 'isWithheld'
>;

/** A selection that yields the rows of a `uuid[]` column in its order, for `toMediaAsset`. */
export function selectMediaRows(mediaIds: SQLWrapper): SQL<MediaRow[]> {
  return sql`(
    select coalesce(json_agg((
      select json_build_object(
        'id', upload.id, 'kind', upload.kind, 'purpose', upload.purpose, 'status', upload.status,
        'width', upload.width, 'height', upload.height, 'durationMs', upload.duration_ms,
        'blurhash', upload.blurhash, 'rejectionReason', upload.rejection_reason,
        'isWithheld', upload.is_withheld
      ) from media upload where upload.id = upload_id
    )), '[]') from unnest(${qualifyColumn(mediaIds)}) upload_id
  )`;
}

/** `selectMediaRows` for a nullable `uuid` column. */
export function selectMediaRow(mediaId: SQLWrapper): SQL<MediaRow | null> {
  return sql`(${selectMediaRows(sql`array[${mediaId}]`)} -> 0)`;
}

export function isMediaReleased(row: Pick<MediaRow, 'status' | 'isWithheld'>): boolean {
  return row.status === 'approved' && !row.isWithheld;
}

/** The expiry is rounded down to a minute, so that repeated responses carry the same URL. */
function createSignedQuery(context: AppContext, scope: SignatureScope, mediaId: string): string {
  const expires = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS + URL_LIFETIME_MS;
  return `?expires=${expires}&signature=${createSignature(context.config.SIGNING_SECRET, `${scope}:${mediaId}:${expires}`)}`;
}

export function isSignedQueryValid(
  context: AppContext,
  scope: SignatureScope,
  mediaId: string,
  { expires = 0, signature = '' },
): boolean {
  return (
    expires > Date.now() &&
    isSignatureValid(context.config.SIGNING_SECRET, `${scope}:${mediaId}:${expires}`, signature)
  );
}

/** Grants access to the files: call it only for a viewer who may see them. */
export function toMediaAsset(
  context: AppContext,
  row: MediaRow,
  scope: SignatureScope = 'media',
): MediaAsset {
  const isPublic = isMediaReleased(row) && PURPOSE_POLICIES[row.purpose].isPublic;
  const query = isPublic ? '' : createSignedQuery(context, scope, row.id);
  return {
    ...row,
    url: `/media/${row.id}/${row.kind === 'video' ? 'video.mp4' : 'large.jpg'}${query}`,
    mediumUrl: `/media/${row.id}/medium.webp${query}`,
    smallUrl: `/media/${row.id}/small.webp${query}`,
    blurredUrl: `/media/${row.id}/blurred.webp${query}`,
  };
}

/** The only file of an approved paid image that is served without a signature. */
export const getLockedPreviewUrl = (mediaId: string) => `/media/${mediaId}/blurred.webp`;

export async function loadMediaAssets(
  context: AppContext,
  mediaIds: string[],
  scope?: SignatureScope,
): Promise<MediaAsset[]> {
  const rows = await context.db.select().from(media).where(inArray(media.id, mediaIds));
  return mediaIds
    .flatMap((id) => rows.filter((row) => row.id === id))
    .map((row) => toMediaAsset(context, row, scope));
}
