import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMedia } from '../../../test/media.js';
import { createPaidPost } from '../../../test/posts.js';
import { buyItem, listRefunds, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar } from '../../../test/users.js';
import { paidPostContentHandlers } from './content.js';

const server = await startTestServer();
const fan = await createFan(server);
const star = await createStar(server);
const staff = await createStaff(server);

async function submitPost(overrides: object = {}, id: string = randomUUID(), author = star) {
  const mediaIds = [
    await createMedia(server, author.id, 'paid_post', { status: 'pending_review' }),
  ];
  return author.api
    .put(`/paid-posts/${id}`)
    .send({ title: 'Opening night', caption: '', priceCents: 499, mediaIds, ...overrides });
}

const getSubmittedAt = async (id: string) =>
  (await star.api.get(`/paid-posts/${id}/revision`)).body.submittedAt;

async function decidePost(id: string, approval: object, submittedAt?: string) {
  return staff.api
    .post(`/staff/paid-posts/${id}/decision`)
    .send({ submittedAt: submittedAt ?? (await getSubmittedAt(id)), approval });
}

describe('paid posts', () => {
  it('is not on sale before approval', async () => {
    const { body } = await submitPost();

    expect((await requestIntent(fan, 'post', body.id)).status).toBe(404);
  });

  it('shows a fan only the blurred preview after approval', async () => {
    const { body } = await submitPost();

    await decidePost(body.id, { decision: 'approve' });

    expect((await fan.api.get(`/paid-posts/${body.id}`)).body).toMatchObject({
      images: null,
      previewUrls: [expect.stringMatching(/blurred\.webp$/)],
    });
  });

  it('cannot be approved while an image is still being checked', async () => {
    const { body } = await submitPost({
      mediaIds: [await createMedia(server, star.id, 'paid_post', { status: 'processing' })],
    });

    expect((await decidePost(body.id, { decision: 'approve' })).body.code).toBe('media_not_ready');
  });

  it('refuses a price that is not a store tier', async () => {
    expect((await submitPost({ priceCents: 500 })).body.details.fields).toEqual(['priceCents']);
  });

  it('gives a buyer signed URLs', async () => {
    const id = await createPaidPost(server, star.id);

    await buyItem(server, fan, 'post', id);

    expect((await fan.api.get(`/paid-posts/${id}`)).body.images[0].url).toContain('signature=');
  });

  it('stays locked for a fan when another fan bought it', async () => {
    const id = await createPaidPost(server, star.id);

    await buyItem(server, await createFan(server), 'post', id);

    expect((await fan.api.get(`/paid-posts/${id}`)).body.images).toBeNull();
  });

  it('keeps the approved version while an edit is in review', async () => {
    const id = await createPaidPost(server, star.id, { title: 'Backstage' });

    await submitPost({ title: 'Edited' }, id);

    expect((await fan.api.get(`/paid-posts/${id}`)).body).toMatchObject({
      title: 'Backstage',
      reviewStatus: null,
    });
  });

  it('applies an approved edit', async () => {
    const id = await createPaidPost(server, star.id);
    await submitPost({ title: 'Edited' }, id);

    await decidePost(id, { decision: 'approve' });

    expect((await fan.api.get(`/paid-posts/${id}`)).body.title).toBe('Edited');
  });

  it('does not approve an edit that the reviewer has not seen', async () => {
    const { body } = await submitPost();
    const seenSubmittedAt = await getSubmittedAt(body.id);
    await server.advanceTime(1000);
    await submitPost({ title: 'Swapped' }, body.id);

    expect((await decidePost(body.id, { decision: 'approve' }, seenSubmittedAt)).status).toBe(409);
  });

  it('stays open for a buyer after the star withdraws it', async () => {
    const id = await createPaidPost(server, star.id);
    await buyItem(server, fan, 'post', id);

    await star.api.delete(`/paid-posts/${id}`).expect(204);

    expect((await fan.api.get(`/paid-posts/${id}`)).body.images).toHaveLength(1);
  });

  it('refunds buyers when staff remove it', async () => {
    const id = await createPaidPost(server, star.id);
    const purchaseId = await buyItem(server, fan, 'post', id);

    await paidPostContentHandlers.paid_post.setVisibility?.(server.context, id, 'removed');

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'content_removed' }]);
  });

  it('does not let another star edit it', async () => {
    expect(
      (await submitPost({}, await createPaidPost(server, star.id), await createStar(server)))
        .status,
    ).toBe(404);
  });

  it('does not show another star its images through the revision', async () => {
    const otherStar = await createStar(server);

    expect(
      (await otherStar.api.get(`/paid-posts/${await createPaidPost(server, star.id)}/revision`))
        .status,
    ).toBe(404);
  });
});
