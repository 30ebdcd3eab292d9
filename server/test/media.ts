import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { media } from '../src/db/schema/media.js';
import { decideMedia } from '../src/features/media/attachments.js';
import type { MediaPurpose } from '../src/features/media/purposes.js';
import type { TestServer } from './server.js';
import type { TestUser } from './users.js';

export function createImageBuffer(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#3366cc' } })
    .jpeg()
    .toBuffer();
}

export function uploadFile(
  user: TestUser,
  purpose: MediaPurpose,
  file: Buffer | string,
  fileName = 'upload',
) {
  return user.api.post('/media').field('purpose', purpose).attach('file', file, fileName);
}

/** Uploads and processes a real image, which then awaits review. Returns its id. */
export async function uploadImage(
  server: TestServer,
  user: TestUser,
  purpose: MediaPurpose,
): Promise<string> {
  const response = await uploadFile(user, purpose, await createImageBuffer()).expect(201);
  await server.runJobs();
  return response.body.id;
}

/** Inserts a media row without files; approved unless `overrides` says otherwise. */
export async function createMedia(
  server: TestServer,
  ownerId: string,
  purpose: MediaPurpose,
  overrides: Partial<typeof media.$inferInsert> = {},
) {
  const id = randomUUID();
  await server.db.insert(media).values({
    id,
    ownerId,
    purpose,
    kind: 'image',
    status: 'approved',
    width: 64,
    height: 48,
    ...overrides,
  });
  return id;
}

/** Approves uploads and applies the decision to the content that uses them. */
export async function approveMedia(server: TestServer, mediaIds: string[]): Promise<void> {
  await decideMedia(server.context, mediaIds, { status: 'approved' });
  await server.runJobs();
}
