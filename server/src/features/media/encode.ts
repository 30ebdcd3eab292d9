import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { encode as encodeBlurhash } from 'blurhash';
import sharp from 'sharp';
import type { AppContext } from '../../context.js';
import { extractFrames, probeDurationSeconds, transcodeVideo } from './ffmpeg.js';
import { assertVideoDuration, MAX_IMAGE_PIXELS } from './inspect.js';

/** Holds the uploaded file and intermediate files. It is never served, and deleted at the end. */
export const SOURCE_DIRECTORY = 'source';
export const SOURCE_FILE = path.join(SOURCE_DIRECTORY, 'upload');

const BLURHASH_SIZE = 24;
/** The blurred preview is enlarged from this width, so it holds no recoverable detail. */
const PREVIEW_SOURCE_WIDTH = 20;

export interface EncodedMedia {
  width: number;
  height: number;
  blurhash: string;
  durationMs: number | null;
  /** The images that the automated check inspects. */
  framePaths: string[];
}

/** Writes the upright, metadata-free variants. sharp drops metadata unless told to keep it. */
export async function writeImageVariants(inputPath: string, outputDirectory: string) {
  const large = await sharp(inputPath, { limitInputPixels: MAX_IMAGE_PIXELS })
    .rotate()
    .flatten({ background: '#ffffff' })
    .resize(1600, 3200, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 86 })
    .toFile(path.join(outputDirectory, 'large.jpg'));
  const resizeImage = (width: number) =>
    sharp(path.join(outputDirectory, 'large.jpg')).resize({ width, withoutEnlargement: true });

  await resizeImage(900).webp({ effort: 2 }).toFile(path.join(outputDirectory, 'medium.webp'));
  await resizeImage(360).webp({ effort: 2 }).toFile(path.join(outputDirectory, 'small.webp'));
  const thumbnail = await resizeImage(PREVIEW_SOURCE_WIDTH).png().toBuffer();
  await sharp(thumbnail)
    .resize(360, 720, { fit: 'inside' })
    .blur(12)
    .webp({ quality: 90 })
    .toFile(path.join(outputDirectory, 'blurred.webp'));

  const pixels = await sharp(thumbnail)
    .resize(BLURHASH_SIZE, BLURHASH_SIZE, { fit: 'fill' })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  const blurhash = encodeBlurhash(
    new Uint8ClampedArray(pixels),
    BLURHASH_SIZE,
    BLURHASH_SIZE,
    4,
    3,
  );
  return { width: large.width, height: large.height, blurhash };
}

export async function encodeImage(context: AppContext, directory: string): Promise<EncodedMedia> {
  let inputPath = path.join(directory, SOURCE_FILE);
  if ((await sharp(inputPath).metadata()).format === 'heif') {
    const jpegPath = path.join(directory, SOURCE_DIRECTORY, 'converted.jpg');
    await context.adapters.mediaAnalyzer.convertHeic(inputPath, jpegPath);
    inputPath = jpegPath;
  }
  const image = await writeImageVariants(inputPath, directory);
  return { ...image, durationMs: null, framePaths: [path.join(directory, 'large.jpg')] };
}

export async function encodeVideo(directory: string): Promise<EncodedMedia> {
  const videoPath = path.join(directory, 'video.mp4');
  await transcodeVideo(path.join(directory, SOURCE_FILE), videoPath);
  const durationSeconds = await probeDurationSeconds(videoPath);
  assertVideoDuration(durationSeconds);

  const frameDirectory = path.join(directory, SOURCE_DIRECTORY, 'frames');
  await mkdir(frameDirectory, { recursive: true });
  await extractFrames(videoPath, path.join(frameDirectory, '%04d.jpg'));
  const framePaths = (await readdir(frameDirectory))
    .sort()
    .map((name) => path.join(frameDirectory, name));
  const poster = await writeImageVariants(path.join(frameDirectory, '0001.jpg'), directory);
  return { ...poster, durationMs: Math.round(durationSeconds * 1000), framePaths };
}
