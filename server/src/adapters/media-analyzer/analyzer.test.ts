import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { getArtworkPath } from '../../../dev/seed/artwork.js';
import { createMediaAnalyzer } from './analyzer.js';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
);

const analyzer = createMediaAnalyzer();
const directory = await mkdtemp(path.join(tmpdir(), 'footlight-analyzer-'));

afterAll(async () => {
  await analyzer.close();
  await rm(directory, { recursive: true });
});

async function writePoster(name: string, overlay: Buffer): Promise<string> {
  const filePath = path.join(directory, `${name}.jpg`);
  await sharp({ create: { width: 900, height: 600, channels: 3, background: '#f3efe8' } })
    .composite([{ input: overlay }])
    .toFile(filePath);
  return filePath;
}

describe('the media analyzer', () => {
  it('gives a harmless picture a low nudity score', async () => {
    expect((await analyzer.analyzeImage(getArtworkPath('scene-kitchen'))).nudityScore).toBeLessThan(
      0.3,
    );
  });

  it('reads printed text', async () => {
    const text = {
      text: 'Message me on Telegram',
      font: 'DM Serif Display',
      fontfile: FONT_PATH,
      dpi: 300,
      rgba: true,
    };
    const posterPath = await writePoster('text', await sharp({ text }).png().toBuffer());
    expect(await analyzer.readImageText(posterPath)).toEqual(['Message me on Telegram']);
  });

  it('reads a QR code', async () => {
    const posterPath = await writePoster(
      'code',
      await QRCode.toBuffer('https://example.org/prize', { width: 300 }),
    );
    expect(await analyzer.readImageText(posterPath)).toContain('https://example.org/prize');
  });
});
