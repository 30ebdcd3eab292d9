import { promisify } from 'node:util';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Response } from 'express';
import type { AppContext } from '../../context.js';
import { definePreparedQuery } from '../../db/client.js';
import { cases } from '../../db/schema/cases.js';
import { media } from '../../db/schema/media.js';
import { users } from '../../db/schema/users.js';
import { AppError, requireFound } from '../../http/errors.js';
import type { SessionUser } from '../users/session-user.js';
import { isMediaReleased, isSignedQueryValid, toMediaAsset } from './assets.js';
import { PURPOSE_POLICIES } from './purposes.js';
import type { MediaAsset, MediaFileName } from './schemas.js';

interface FileRequest {
  mediaId: string;
  fileName: MediaFileName;
  expires?: number;
  signature?: string;
}

const getFileQuery = definePreparedQuery((db) =>
  db
    .select({
      purpose: media.purpose,
      status: media.status,
      isWithheld: media.isWithheld,
      ownerDeletionRequestedAt: users.deletionRequestedAt,
    })
    .from(media)
    .innerJoin(users, eq(users.id, media.ownerId))
    .where(eq(media.id, sql.placeholder('mediaId')))
    .prepare('find_media_file'),
);

export async function getOwnMedia(
  context: AppContext,
  user: SessionUser,
  mediaId: string,
): Promise<MediaAsset> {
  const [row] = await context.db.select().from(media).where(eq(media.id, mediaId));
  const isAllowed = row?.ownerId === user.id || user.role === 'staff';
  return toMediaAsset(context, requireFound(isAllowed ? row : undefined, `Media ${mediaId}`));
}

async function isSignatureAccepted(context: AppContext, request: FileRequest): Promise<boolean> {
  const { mediaId } = request;
  if (isSignedQueryValid(context, 'evidence', mediaId, request)) return true;
  if (!isSignedQueryValid(context, 'media', mediaId, request)) return false;
  const isHoldOnMedia = and(
    isNotNull(cases.legalHoldAt),
    sql`${cases.snapshot} -> 'mediaIds' ? ${mediaId}`,
  );
  return (await context.db.$count(cases, isHoldOnMedia)) === 0;
}

export async function sendMediaFile(
  context: AppContext,
  request: FileRequest,
  response: Response,
): Promise<void> {
  const { mediaId, fileName } = request;
  const [foundRow] = await getFileQuery(context.db).execute({ mediaId });
  const row = requireFound(foundRow, `Media ${mediaId}`);
  const isLockedPreview = row.purpose === 'paid_post' && fileName === 'blurred.webp';
  const isPublic =
    isMediaReleased(row) &&
    row.ownerDeletionRequestedAt === null &&
    (PURPOSE_POLICIES[row.purpose].isPublic || isLockedPreview);
  if (!isPublic && !(await isSignatureAccepted(context, request))) {
    throw new AppError(
      403,
      'forbidden',
      `signature for media ${mediaId} is missing, invalid or expired`,
    );
  }

  const headers = {
    'Cache-Control': isPublic ? 'public, max-age=3600' : 'private, max-age=240',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  };
  const filePath = context.adapters.mediaStorage.getFilePath(mediaId, fileName);
  const sendFile = promisify<void>((callback) =>
    response.sendFile(filePath, { headers, cacheControl: false, dotfiles: 'allow' }, callback),
  );
  await sendFile().catch((error) => {
    // A video player aborts range requests as a matter of course.
    if (!response.destroyed) throw error;
  });
}
