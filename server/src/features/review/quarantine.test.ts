import { describe, expect, it } from 'vitest';
import { approveMedia, uploadImage } from '../../../test/media.js';
import { reportItem } from '../../../test/moderation.js';
import { createActivity } from '../../../test/posts.js';
import { startTestServer } from '../../../test/server.js';
import { createStaff, createStar } from '../../../test/users.js';

const server = await startTestServer();

async function createQuarantinedPhoto() {
  const star = await createStar(server);
  const mediaId = await uploadImage(server, star, 'activity');
  await approveMedia(server, [mediaId]);
  const activityId = await createActivity(server, star.id, { mediaIds: [mediaId] });
  return { star, mediaId, ...(await reportItem(server, activityId, { category: 'child_safety' })) };
}

describe('a quarantined file', () => {
  it('is not served to its author', async () => {
    const { star, mediaId } = await createQuarantinedPhoto();

    const { body } = await star.api.get(`/media/${mediaId}`);

    expect((await server.api.get(body.url)).status).toBe(403);
  });

  it('opens from the staff case', async () => {
    const { caseId } = await createQuarantinedPhoto();

    const { body } = await (await createStaff(server)).api.get(`/staff/cases/${caseId}`);

    expect((await server.api.get(body.media[0].url)).status).toBe(200);
  });
});
