import { readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import workerpool from 'workerpool';
import { readImageText } from './image-text.js';
import { scoreNudity } from './nudity.js';
import { hashImage } from './perceptual-hash.js';
import type { ImageAnalysis } from './types.js';

async function analyzeImage(imagePath: string): Promise<ImageAnalysis> {
  return { nudityScore: await scoreNudity(imagePath) };
}

async function convertHeic(inputPath: string, outputPath: string): Promise<void> {
  const { width, height, data } = await decodeHeic({ buffer: await readFile(inputPath) });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 95 })
    .toFile(outputPath);
}

workerpool.worker({ analyzeImage, hashImage, readImageText, convertHeic });
