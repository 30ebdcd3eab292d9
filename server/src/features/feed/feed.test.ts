import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { approveMedia, uploadImage } from '../../../test/media.js';
import { createActivity, createPaidPost } from '../../../test/posts.js';
import { buyItem } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { blocks } from '../../db/schema/blocks.js';

const server = await startTestServer();

async function createFollowedStar() {
  const fan = await createFan(server);
  const star = await createStar(server);
  await fan.api.put(`/stars/${star.id}/follow`).expect(204);
  return { fan, star };
}

async function listFeedIds(fan: TestUser) {
  const response = await fan.api.get('/feed').expect(200);
  return response.body.items.map((item: { id: string }) => item.id);
}

describe('feed', () => {
  it('omits stars whom the fan does not follow', async () => {
    const fan = await createFan(server);
    await createActivity(server, (await createStar(server)).id);

    expect(await listFeedIds(fan)).toEqual([]);
  });

  it('merges activities and paid posts, newest first', async () => {
    const { fan, star } = await createFollowedStar();
    const oldestId = await createActivity(server, star.id, { publishedAt: new Date('2027-01-01') });
    const postId = await createPaidPost(server, star.id, { publishedAt: new Date('2027-01-02') });
    const newestId = await createActivity(server, star.id, { publishedAt: new Date('2027-01-03') });

    expect(await listFeedIds(fan)).toEqual([newestId, postId, oldestId]);
  });

  it('returns items with equal times exactly once across pages', async () => {
    const { fan, star } = await createFollowedStar();
    const publishedAt = new Date('2027-01-01');
    const ids = await Promise.all(
      [1, 2, 3].map(() => createActivity(server, star.id, { publishedAt })),
    );

    const firstPage = (await fan.api.get('/feed?limit=2')).body;
    const secondPage = (
      await fan.api.get('/feed').query({ limit: 2, cursor: firstPage.nextCursor })
    ).body;

    expect([...firstPage.items, ...secondPage.items].map((item) => item.id)).toEqual(
      ids.sort().reverse(),
    );
  });

  it('shows an activity with a photo only after staff approve the photo', async () => {
    const { fan, star } = await createFollowedStar();
    const activityId = randomUUID();
    const mediaId = await uploadImage(server, star, 'activity');
    await star.api
      .put(`/activities/${activityId}`)
      .send({ text: '', mediaIds: [mediaId] })
      .expect(200);
    expect(await listFeedIds(fan)).toEqual([]);

    await approveMedia(server, [mediaId]);

    expect(await listFeedIds(fan)).toEqual([activityId]);
  });

  it('includes the images of a paid post that the fan bought', async () => {
    const { fan, star } = await createFollowedStar();
    await buyItem(server, fan, 'post', await createPaidPost(server, star.id));

    const response = await fan.api.get('/feed');

    expect(response.body.items[0].images).toHaveLength(1);
  });

  it('omits an item that the fan reported', async () => {
    const { fan, star } = await createFollowedStar();
    const targetId = await createActivity(server, star.id);

    await fan.api.post('/reports').send({ targetType: 'activity', targetId, category: 'scam' });

    expect(await listFeedIds(fan)).toEqual([]);
  });

  it('omits a star who blocks the fan', async () => {
    const { fan, star } = await createFollowedStar();
    await createActivity(server, star.id);

    await server.db.insert(blocks).values({ blockerId: star.id, blockedId: fan.id });

    expect(await listFeedIds(fan)).toEqual([]);
  });

  it.each(['limit=51', 'cursor=abc'])('refuses the query %s', async (query) => {
    const fan = await createFan(server);

    const response = await fan.api.get(`/feed?${query}`);

    expect(response.status).toBe(400);
  });
});
