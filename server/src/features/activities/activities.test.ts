import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { approveMedia, uploadImage } from '../../../test/media.js';
import { createActivity } from '../../../test/posts.js';
import { startTestServer } from '../../../test/server.js';
import { createApplicant, createFan, createStar, type TestUser } from '../../../test/users.js';

const server = await startTestServer();
const fan = await createFan(server);
const star = await createStar(server);

function saveActivity(author: TestUser, overrides: object = {}, id: string = randomUUID()) {
  return author.api
    .put(`/activities/${id}`)
    .send({ text: 'Rehearsal day', mediaIds: [], ...overrides });
}

describe('activities', () => {
  it('publishes text at once', async () => {
    const { body } = await saveActivity(star);

    expect((await fan.api.get(`/activities/${body.id}`)).body.text).toBe('Rehearsal day');
  });

  it('refuses a pending applicant', async () => {
    expect((await saveActivity(await createApplicant(server))).body.code).toBe('star_not_verified');
  });

  it('creates one activity for a repeated request', async () => {
    const author = await createStar(server);
    const id = randomUUID();

    await Promise.all([saveActivity(author, {}, id), saveActivity(author, {}, id)]);

    expect((await fan.api.get(`/stars/${author.id}/activities`)).body.items).toMatchObject([
      { id, editedAt: null },
    ]);
  });

  it('shows an activity in review to its author', async () => {
    const { body } = await saveActivity(star, {
      mediaIds: [await uploadImage(server, star, 'activity')],
    });

    expect((await star.api.get(`/activities/${body.id}`)).body.visibility).toBe('pending');
  });

  it('stays hidden until every upload is approved', async () => {
    const mediaIds = [
      await uploadImage(server, star, 'activity'),
      await uploadImage(server, star, 'activity'),
    ];
    const { body } = await saveActivity(star, { mediaIds });

    await approveMedia(server, mediaIds.slice(0, 1));

    expect((await fan.api.get(`/activities/${body.id}`)).status).toBe(404);
  });

  it('returns to review when an edit adds an upload', async () => {
    const id = await createActivity(server, star.id);

    await saveActivity(star, { mediaIds: [await uploadImage(server, star, 'activity')] }, id);

    expect((await fan.api.get(`/activities/${id}`)).status).toBe(404);
  });

  it('does not let an edit release a hidden activity', async () => {
    const id = await createActivity(server, star.id, { visibility: 'hidden' });

    expect((await saveActivity(star, {}, id)).body.code).toBe('content_locked');
  });

  it('stops serving the photo of a deleted activity', async () => {
    const mediaId = await uploadImage(server, star, 'activity');
    const { body } = await saveActivity(star, { mediaIds: [mediaId] });
    await approveMedia(server, [mediaId]);

    await star.api.delete(`/activities/${body.id}`);

    expect((await server.api.get(`/media/${mediaId}/large.jpg`)).status).toBe(403);
  });

  it('does not let another star edit it', async () => {
    expect(
      (await saveActivity(await createStar(server), {}, await createActivity(server, star.id)))
        .status,
    ).toBe(404);
  });

  it('does not let another star delete it', async () => {
    const otherStar = await createStar(server);

    expect(
      (await otherStar.api.delete(`/activities/${await createActivity(server, star.id)}`)).status,
    ).toBe(404);
  });

  it('counts a repeated like once', async () => {
    const id = await createActivity(server, star.id);

    await Promise.all(
      [1, 2].map(() => fan.api.put(`/activities/${id}/like`).send({ isLiked: true })),
    );

    expect((await fan.api.get(`/activities/${id}`)).body).toMatchObject({
      likeCount: 1,
      isLiked: true,
    });
  });

  it.each([
    ['blank text', '  '],
    ['2,001 characters', 'la '.repeat(666) + 'lal'],
    ['a NUL character', 'Hello\u0000'],
  ])('refuses %s with 400', async (_description, text) => {
    expect((await saveActivity(star, { text })).status).toBe(400);
  });

  it('refuses a body above 128 kB with 413', async () => {
    expect((await saveActivity(star, { text: 'a'.repeat(130_000) })).body.code).toBe(
      'body_too_large',
    );
  });
});
