import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { media } from '../../db/schema/media.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { enqueueJob } from '../../jobs/job.js';
import type { SessionUser } from '../users/session-user.js';
import { toMediaAsset } from './assets.js';
import { SOURCE_DIRECTORY, SOURCE_FILE } from './encode.js';
import { createFileSizeError, inspectUpload, MAX_VIDEO_MEGABYTES } from './inspect.js';
import { processMediaJob } from './jobs.js';
import { PURPOSE_POLICIES, type MediaPurpose } from './purposes.js';
import { mediaPurposeSchema, type MediaAsset } from './schemas.js';

/** For files on their way into `ingestMedia`; on the same volume, so that they can be renamed. */
export const getIncomingDirectory = (context: AppContext) =>
  path.join(context.config.MEDIA_DIRECTORY, 'incoming');

/** Moves the file at `filePath` into storage and enqueues its processing. */
export async function ingestMedia(
  context: AppContext,
  input: { ownerId: string; purpose: MediaPurpose; filePath: string },
): Promise<MediaAsset> {
  const { ownerId, purpose, filePath } = input;
  const kind = await inspectUpload(filePath, PURPOSE_POLICIES[purpose].kinds);
  const id = randomUUID();
  const directory = await context.adapters.mediaStorage.createDirectory(id);
  await mkdir(path.join(directory, SOURCE_DIRECTORY));
  await rename(filePath, path.join(directory, SOURCE_FILE));

  return runTransaction(context, async (context) => {
    const [row] = await context.db.insert(media).values({ id, ownerId, purpose, kind }).returning();
    // One queue for videos keeps transcoding from occupying every worker slot.
    await enqueueJob(
      context,
      processMediaJob,
      { mediaId: id },
      { queueName: kind === 'video' ? 'video' : undefined },
    );
    return toMediaAsset(context, requireFound(row, 'Inserted media'));
  });
}

async function receiveFile(
  context: AppContext,
  request: Request,
  response: Response,
): Promise<string> {
  const limits = { fileSize: MAX_VIDEO_MEGABYTES * 1e6, files: 1, fields: 4, fieldSize: 100 };
  try {
    await promisify(multer({ dest: getIncomingDirectory(context), limits }).single('file'))(
      request,
      response,
    );
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
      throw createFileSizeError(MAX_VIDEO_MEGABYTES);
    // An error with `syscall` comes from the disk, not from the request.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw new AppError(400, 'invalid_request', `Multipart body is invalid: ${error.message}`);
  }
  if (!request.file) throw new AppError(400, 'invalid_request', 'Multipart field file is missing');
  return request.file.path;
}

export async function uploadMedia(
  context: AppContext,
  user: SessionUser,
  request: Request,
  response: Response,
): Promise<MediaAsset> {
  const filePath = await receiveFile(context, request, response);
  try {
    const { purpose } = parseInput(z.object({ purpose: mediaPurposeSchema }), request.body);
    if (!PURPOSE_POLICIES[purpose].roles.includes(user.role)) {
      const message = `Role ${user.role} cannot upload purpose ${purpose}`;
      throw user.starStatus === 'pending'
        ? new AppError(403, 'star_not_verified', message)
        : new AppError(403, 'forbidden', message);
    }
    return await ingestMedia(context, { ownerId: user.id, purpose, filePath });
  } finally {
    await rm(filePath, { force: true });
  }
}
