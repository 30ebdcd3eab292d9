import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { approveMedia, uploadImage } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, type TestUser } from '../../../test/users.js';

const server = await startTestServer();

const createNewUser = () => createFan(server, { birthDate: null, displayName: '' });

function completeOnboarding(user: TestUser, overrides: object = {}) {
  return user.api
    .post('/me/onboarding')
    .send({ displayName: 'Hana Sato', birthDate: '1995-04-12', acceptsTerms: true, ...overrides });
}

describe('onboarding', () => {
  it('is required before the feed', async () => {
    const user = await createNewUser();

    expect((await user.api.get('/feed')).body.code).toBe('onboarding_required');
  });

  it.each([
    [0, 200],
    [1, 403],
  ])('answers a 13th birthday in %i days with status %i', async (days, expectedStatus) => {
    const birthDate = DateTime.utc().minus({ years: 13 }).plus({ days }).toISODate();

    expect((await completeOnboarding(await createNewUser(), { birthDate })).status).toBe(
      expectedStatus,
    );
  });

  it('does not let a second request change the birth date', async () => {
    const user = await createNewUser();
    await completeOnboarding(user, { birthDate: DateTime.utc().minus({ years: 15 }).toISODate() });

    expect((await completeOnboarding(user)).body.isAdult).toBe(false);
  });

  it('collapses the spaces of a name', async () => {
    const response = await completeOnboarding(await createNewUser(), {
      displayName: '  Hana \u00a0 Sato ',
    });

    expect(response.body.displayName).toBe('Hana Sato');
  });
});

describe('avatar', () => {
  async function submitAvatar() {
    const fan = await createFan(server);
    const avatarMediaId = await uploadImage(server, fan, 'avatar');
    const response = await fan.api.put('/me/profile').send({ displayName: 'Hana', avatarMediaId });
    return { fan, avatarMediaId, response };
  }

  it('is not shown before approval', async () => {
    const { response } = await submitAvatar();

    expect(response.body).toMatchObject({ avatarUrl: null, isAvatarInReview: true });
  });

  it('is public after approval', async () => {
    const { fan, avatarMediaId } = await submitAvatar();

    await approveMedia(server, [avatarMediaId]);

    expect((await server.api.get((await fan.api.get('/me')).body.avatarUrl)).status).toBe(200);
  });

  it('cannot be the upload of another user', async () => {
    const avatarMediaId = await uploadImage(server, await createFan(server), 'avatar');

    const response = await (
      await createFan(server)
    ).api
      .put('/me/profile')
      .send({ displayName: 'Hana', avatarMediaId });

    expect(response.body.code).toBe('media_invalid');
  });
});
