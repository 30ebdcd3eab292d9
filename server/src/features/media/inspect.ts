import { stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { AppError } from '../../http/errors.js';
import { isProgramMissing, MAX_VIDEO_SECONDS, probeDurationSeconds } from './ffmpeg.js';
import type { MediaKind } from './purposes.js';

export const MAX_VIDEO_MEGABYTES = 500;
export const MAX_IMAGE_PIXELS = 50_000_000;
const MAX_IMAGE_MEGABYTES = 25;

const KINDS_BY_MIME_TYPE: Record<string, MediaKind> = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/apng': 'image',
  'image/webp': 'image',
  'image/gif': 'image',
  'image/heic': 'image',
  'image/heif': 'image',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/quicktime': 'video',
  'video/webm': 'video',
};

export function createFileSizeError(maxMegabytes: number): AppError {
  return new AppError(413, 'file_too_large', `file exceeds ${maxMegabytes} MB`, { maxMegabytes });
}

const createUnreadableError = () =>
  new AppError(415, 'file_unreadable', 'file is truncated or corrupt');

/** Reads the header only, so that an oversized image is refused before it is decoded. */
async function inspectImage(filePath: string): Promise<void> {
  if ((await stat(filePath)).size > MAX_IMAGE_MEGABYTES * 1e6)
    throw createFileSizeError(MAX_IMAGE_MEGABYTES);
  const { width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(createUnreadableError()));
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new AppError(
      413,
      'image_too_large',
      `Image of ${width}x${height} exceeds ${MAX_IMAGE_PIXELS} pixels`,
      { maxMegapixels: MAX_IMAGE_PIXELS / 1e6 },
    );
  }
}

export function assertVideoDuration(durationSeconds: number): void {
  if (Math.floor(durationSeconds) > MAX_VIDEO_SECONDS) {
    throw new AppError(
      413,
      'video_too_long',
      `Video of ${durationSeconds} seconds exceeds ${MAX_VIDEO_SECONDS}`,
      { maxMinutes: MAX_VIDEO_SECONDS / 60 },
    );
  }
}

async function inspectVideo(filePath: string): Promise<void> {
  const durationSeconds = await probeDurationSeconds(filePath).catch((error) => {
    throw isProgramMissing(error)
      ? new AppError(503, 'video_unavailable', 'ffprobe is not on PATH')
      : createUnreadableError();
  });
  assertVideoDuration(durationSeconds);
}

/** Decides the kind from the file's content and enforces that kind's limits. */
export async function inspectUpload(
  filePath: string,
  allowedKinds: MediaKind[],
): Promise<MediaKind> {
  const mimeType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  const kind = KINDS_BY_MIME_TYPE[mimeType];
  if (!kind) {
    throw new AppError(
      415,
      'file_type_unsupported',
      `File type ${mimeType} is not JPEG, PNG, WebP, GIF, HEIC, MP4, MOV or WebM`,
    );
  }
  if (!allowedKinds.includes(kind)) {
    throw kind === 'video'
      ? new AppError(415, 'image_required', 'purpose accepts images only')
      : new AppError(415, 'video_required', 'purpose accepts videos only');
  }
  await (kind === 'image' ? inspectImage(filePath) : inspectVideo(filePath));
  return kind;
}
