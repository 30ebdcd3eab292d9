import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { approveMedia, createImageBuffer, uploadFile, uploadImage } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar } from '../../../test/users.js';
import { createMediaAnalyzer } from '../../adapters/media-analyzer/analyzer.js';
import { MINUTE_MS } from '../../lib/time.js';

const server = await startTestServer();
const star = await createStar(server);

function createVideoFile(fileName: string, source: string, ...options: string[]): string {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'video-')), fileName);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, ...options, filePath]);
  return filePath;
}

async function processFile(file: Buffer | string, fileName?: string) {
  const { body } = await uploadFile(star, 'activity', file, fileName).expect(201);
  await server.runJobs();
  return (await star.api.get(`/media/${body.id}`)).body;
}

const downloadFile = async (url: string): Promise<Buffer> =>
  (await server.api.get(url).responseType('blob').expect(200)).body;

describe('upload limits', () => {
  it('refuses an SVG named as a JPEG with 415', async () => {
    const response = await uploadFile(
      star,
      'activity',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      'a.jpg',
    );

    expect([response.status, response.body.code]).toEqual([415, 'file_type_unsupported']);
  });

  it('refuses a small PNG of 144 megapixels with 413', async () => {
    const png = await sharp({
      create: { width: 12_000, height: 12_000, channels: 3, background: '#000' },
    })
      .png()
      .toBuffer();

    const response = await uploadFile(star, 'activity', png);

    expect([response.status, response.body.code]).toEqual([413, 'image_too_large']);
  });

  it('refuses an image above 25 MB with 413', async () => {
    const response = await uploadFile(
      star,
      'activity',
      Buffer.concat([await createImageBuffer(), Buffer.alloc(25_000_000)]),
    );

    expect([response.status, response.body.details]).toEqual([413, { maxMegabytes: 25 }]);
  });

  it('refuses a video above five minutes with 413', async () => {
    const response = await uploadFile(
      star,
      'activity',
      createVideoFile('long.mp4', 'color=duration=302:size=32x32:rate=1'),
    );

    expect([response.status, response.body.code]).toEqual([413, 'video_too_long']);
  });

  it('refuses a video where the purpose takes images', async () => {
    const response = await uploadFile(
      star,
      'avatar',
      createVideoFile('clip.mp4', 'color=duration=1:size=32x32'),
    );

    expect(response.body.code).toBe('image_required');
  });

  it('refuses the purpose activity from a fan', async () => {
    expect(
      (await uploadFile(await createFan(server), 'activity', await createImageBuffer())).status,
    ).toBe(403);
  });

  it('refuses a request without a file', async () => {
    expect((await star.api.post('/media').field('purpose', 'activity')).status).toBe(400);
  });
});

describe('processing', () => {
  it('serves a JPEG upright and without metadata', async () => {
    const photo = await sharp(await createImageBuffer(64, 48))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const { width, height, exif } = await sharp(
      await downloadFile((await processFile(photo)).url),
    ).metadata();

    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
  });

  it('converts HEIC bytes named a.jpg to an upright JPEG', async () => {
    const analyzer = createMediaAnalyzer();
    vi.spyOn(server.context.adapters.mediaAnalyzer, 'convertHeic').mockImplementation(
      analyzer.convertHeic,
    );

    const asset = await processFile('test/fixtures/rotated.heic', 'a.jpg').finally(analyzer.close);

    expect(await sharp(await downloadFile(asset.url)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 64,
      height: 96,
    });
  });

  it('transcodes a WebM to H.264 without its metadata', async () => {
    const asset = await processFile(
      createVideoFile(
        'clip.webm',
        'testsrc=duration=1:size=65x49:rate=5',
        '-metadata',
        'location=secret',
      ),
    );

    const content = (await downloadFile(asset.url)).toString('latin1');

    expect([content.includes('avc1'), content.includes('secret')]).toEqual([true, false]);
  });

  it('answers a range request for a video', async () => {
    const asset = await processFile(
      createVideoFile('clip.mov', 'testsrc=duration=1:size=64x48:rate=5'),
    );

    expect((await server.api.get(asset.url).set('Range', 'bytes=0-99')).status).toBe(206);
  });

  it('rejects an image that is truncated after its header', async () => {
    const photo = await sharp({
      create: {
        width: 400,
        height: 400,
        channels: 3,
        background: '#000',
        noise: { type: 'gaussian', mean: 128, sigma: 40 },
      },
    })
      .jpeg()
      .toBuffer();

    expect(await processFile(photo.subarray(0, 5000))).toMatchObject({
      status: 'rejected',
      rejectionReason: 'file_unreadable',
    });
  });
});

describe('access to files', () => {
  it('refuses an unsigned URL of an upload in review', async () => {
    expect(
      (await server.api.get(`/media/${await uploadImage(server, star, 'activity')}/large.jpg`))
        .status,
    ).toBe(403);
  });

  it('serves an approved public image without a signature', async () => {
    const mediaId = await uploadImage(server, star, 'activity');

    await approveMedia(server, [mediaId]);

    expect((await server.api.get(`/media/${mediaId}/large.jpg`)).status).toBe(200);
  });

  it.each([
    ['blurred.webp', 200],
    ['small.webp', 403],
    ['large.jpg', 403],
  ])(
    'answers the unsigned %s of an approved paid image with %i',
    async (fileName, expectedStatus) => {
      const mediaId = await uploadImage(server, star, 'paid_post');

      await approveMedia(server, [mediaId]);

      expect((await server.api.get(`/media/${mediaId}/${fileName}`)).status).toBe(expectedStatus);
    },
  );

  it('refuses a signed URL after five minutes', async () => {
    const { url } = await processFile(await createImageBuffer());

    await server.advanceTime(5 * MINUTE_MS);

    expect((await server.api.get(url)).status).toBe(403);
  });

  it('refuses the signature of another upload', async () => {
    const { id, url } = await processFile(await createImageBuffer());

    expect(
      (await server.api.get(url.replace(id, await uploadImage(server, star, 'activity')))).status,
    ).toBe(403);
  });

  it('does not describe an upload to another user', async () => {
    const fan = await createFan(server);

    expect(
      (await fan.api.get(`/media/${await uploadImage(server, star, 'activity')}`)).status,
    ).toBe(404);
  });
});
