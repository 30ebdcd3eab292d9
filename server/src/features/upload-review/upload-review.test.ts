import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { getArtworkPath } from '../../../dev/seed/artwork.js';
import { createImageBuffer, createMedia, uploadFile } from '../../../test/media.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import {
  APPROVAL,
  canSeeActivity,
  closeCase,
  getLatestCase,
  getLatestDecision,
} from '../../../test/moderation.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';
import { blockedMediaHashes, media } from '../../db/schema/media.js';

const server = await startTestServer();
const staff = await createStaff(server);
const fan = await createFan(server);
const { mediaAnalyzer } = server.context.adapters;
const picture = await readFile(getArtworkPath('scene-kitchen'));
const videoPath = getArtworkPath('greeting-comedian').replace('.webp', '.mp4');

const mockNudityScore = (nudityScore: number) =>
  vi.spyOn(mediaAnalyzer, 'analyzeImage').mockResolvedValue({ nudityScore });
const getAsset = async (mediaId: string) => (await staff.api.get(`/media/${mediaId}`)).body;
const listQueue = async (query = '') =>
  (await staff.api.get(`/staff/uploads${query}`).expect(200)).body;

function decideUploads(mediaIds: string[], rejectionReason?: string) {
  const decision = rejectionReason
    ? { status: 'rejected', rejectionReason }
    : { status: 'approved' };
  return staff.api.post('/staff/uploads/decisions').send({ mediaIds, decision }).expect(204);
}

/** Posts the file as a new star and runs the automated check. */
async function postFile(file: Buffer | string = picture) {
  const star = await createStar(server);
  const mediaId: string = (await uploadFile(star, 'activity', file).expect(201)).body.id;
  const activityId = randomUUID();
  await star.api.put(`/activities/${activityId}`).send({ text: '', mediaIds: [mediaId] });
  await server.runJobs();
  return { star, mediaId, activityId };
}

async function grantAppeal(owner: TestUser, mediaId: string): Promise<void> {
  const decision = await getLatestDecision(owner);
  await owner.api
    .put(`/me/decisions/${decision.id}/appeal`)
    .send({ statement: 'It is a kitchen.' })
    .expect(204);
  await closeCase(
    server,
    await createStaff(server),
    (await getLatestCase(server, mediaId)).id,
    APPROVAL,
  );
}

beforeEach(async () => {
  await server.db.delete(blockedMediaHashes);
  await server.db.update(media).set({ status: 'approved' });
});

describe('the nudity score', () => {
  it('rejects an upload at 0.95', async () => {
    mockNudityScore(0.95);
    expect(await getAsset((await postFile()).mediaId)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'nudity',
    });
  });

  it('only flags an upload at 0.94', async () => {
    mockNudityScore(0.94);
    const { mediaId } = await postFile();
    expect((await listQueue()).items).toMatchObject([{ id: mediaId, isFlagged: true }]);
  });

  it('is the highest of a video’s frames', async () => {
    mockNudityScore(0)
      .mockResolvedValueOnce({ nudityScore: 0 })
      .mockResolvedValueOnce({ nudityScore: 0.99 });
    expect((await getAsset((await postFile(videoPath)).mediaId)).status).toBe('rejected');
  });

  it('sends a staff member’s flagged upload to the queue', async () => {
    mockNudityScore(0.3);
    const { body } = await uploadFile(staff, 'ad', picture);
    await server.runJobs();
    expect((await getAsset(body.id)).status).toBe('pending_review');
  });
});

describe('an automatic rejection', () => {
  it('is announced once', async () => {
    mockNudityScore(1);
    expect(await listNotificationTypes((await postFile()).star)).toEqual([
      'sanctions.uploadRejected',
    ]);
  });

  it('is undone by a granted appeal, which publishes the post', async () => {
    mockNudityScore(1);
    const { star, mediaId, activityId } = await postFile();
    await grantAppeal(star, mediaId);
    expect(await canSeeActivity(fan, activityId)).toBe(true);
  });
});

describe('text in an image', () => {
  it('flags the upload with the rule, and does not reject it', async () => {
    vi.spyOn(mediaAnalyzer, 'readImageText').mockResolvedValue([
      'Spring tour',
      'https://bit.ly/prize',
    ]);
    await postFile();
    expect((await listQueue()).items).toMatchObject([{ textRule: 'scam', isFlagged: true }]);
  });
});

describe('a copy of removed media', () => {
  it.each([
    ['resized and recompressed', sharp(picture).resize(500).jpeg({ quality: 40 })],
    ['mirrored', sharp(picture).flop()],
  ])('is rejected when %s', async (_description, copy) => {
    await decideUploads([(await postFile()).mediaId], 'violence');
    const { mediaId } = await postFile(await copy.toBuffer());
    expect((await getAsset(mediaId)).rejectionReason).toBe('removed_media_match');
  });

  it('is rejected when it is a video', async () => {
    await decideUploads([(await postFile(videoPath)).mediaId], 'nudity');
    expect((await getAsset((await postFile(videoPath)).mediaId)).rejectionReason).toBe(
      'removed_media_match',
    );
  });

  it('is not confused with another picture', async () => {
    await decideUploads([(await postFile()).mediaId], 'violence');
    const { mediaId } = await postFile(getArtworkPath('scene-concert'));
    expect((await getAsset(mediaId)).status).toBe('pending_review');
  });

  it('is never found among blank images', async () => {
    await decideUploads([(await postFile(await createImageBuffer())).mediaId], 'violence');
    const { mediaId } = await postFile(await createImageBuffer());
    expect((await getAsset(mediaId)).status).toBe('pending_review');
  });

  it('is accepted again after the original’s appeal is granted', async () => {
    const original = await postFile();
    await decideUploads([original.mediaId], 'violence');
    await grantAppeal(original.star, original.mediaId);
    expect((await getAsset((await postFile()).mediaId)).status).toBe('pending_review');
  });
});

describe('the upload queue', () => {
  it('lists greetings first, then by score, then the oldest, across pages', async () => {
    const createPending = (purpose: 'avatar' | 'greeting', nudityScore: number, ageMs = 0) =>
      createMedia(server, fan.id, purpose, {
        status: 'pending_review',
        targetId: randomUUID(),
        nudityScore,
        createdAt: new Date(Date.now() - ageMs),
      });
    const newId = await createPending('avatar', 0.02);
    const oldId = await createPending('avatar', 0.01, 60_000);
    const flaggedId = await createPending('avatar', 0.9);
    const greetingId = await createPending('greeting', 0);
    const firstPage = await listQueue('?limit=3');
    const secondPage = await listQueue(`?cursor=${firstPage.nextCursor}`);
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
      greetingId,
      flaggedId,
      oldId,
      newId,
    ]);
  });

  it('publishes every post of a bulk approval', async () => {
    const posts = [await postFile(), await postFile()];
    await decideUploads(posts.map(({ mediaId }) => mediaId));
    await server.runJobs();
    for (const { activityId } of posts) expect(await canSeeActivity(fan, activityId)).toBe(true);
  });

  it('gives the owner of a rejected upload the rule and an appeal', async () => {
    const { star, mediaId } = await postFile();
    await decideUploads([mediaId], 'scam');
    expect(await getLatestDecision(star)).toMatchObject({ rule: 'scam', canAppeal: true });
  });

  it('keeps the first of two decisions', async () => {
    const { mediaId } = await postFile();
    await decideUploads([mediaId], 'scam');
    await decideUploads([mediaId]);
    expect((await getAsset(mediaId)).status).toBe('rejected');
  });
});
