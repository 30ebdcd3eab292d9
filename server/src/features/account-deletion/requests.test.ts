import { describe, expect, it } from 'vitest';
import { createBookedSlot } from '../../../dev/call-factories.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import { createActivity } from '../../../test/posts.js';
import { listRefunds } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createApiClient, createFan, createStar, type TestUser } from '../../../test/users.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.js';
import { createAuthSession } from '../auth/sessions.js';

const server = await startTestServer();

const requestDeletion = (user: TestUser) => user.api.put('/me/deletion').expect(204);
const signInAgain = async (user: TestUser) =>
  createApiClient(server, await createAuthSession(server.context, user.id));

async function createCallBooking(startsInMs: number) {
  const [fan, star] = [await createFan(server), await createStar(server)];
  const slot = await createBookedSlot(server.context, {
    starId: star.id,
    fanId: fan.id,
    startAt: addMilliseconds(new Date(), startsInMs),
  });
  return { fan, star, purchaseId: slot.purchaseId ?? '' };
}

describe('deletion request', () => {
  it('signs out every device', async () => {
    const fan = await createFan(server);
    const otherDevice = await signInAgain(fan);

    await requestDeletion(fan);

    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('hides the content of the account', async () => {
    const star = await createStar(server);
    const activityId = await createActivity(server, star.id);

    await requestDeletion(star);

    expect((await (await createFan(server)).api.get(`/activities/${activityId}`)).status).toBe(404);
  });

  it('closes the app to a new session', async () => {
    const fan = await createFan(server);

    await requestDeletion(fan);

    expect((await (await signInAgain(fan)).get('/feed')).body.code).toBe(
      'account_deletion_scheduled',
    );
  });

  it.each([
    [48, 1],
    [2, 0],
  ])('gives a fan whose call is in %i hours %i refunds', async (hours, refundCount) => {
    const { fan, purchaseId } = await createCallBooking(hours * HOUR_MS);

    await requestDeletion(fan);

    expect(await listRefunds(server, purchaseId)).toHaveLength(refundCount);
  });

  it('refunds and tells the fans of a star', async () => {
    const { fan, star } = await createCallBooking(2 * HOUR_MS);

    await requestDeletion(star);

    expect(await listNotificationTypes(fan)).toContain('payments.refunded');
  });

  it('purges nothing after it is cancelled', async () => {
    const fan = await createFan(server);
    await requestDeletion(fan);
    const api = await signInAgain(fan);

    await api.delete('/me/deletion');
    await server.advanceTime(31 * DAY_MS);

    expect((await api.get('/me')).body).toMatchObject({
      email: fan.email,
      deletionRequestedAt: null,
    });
  });

  it('purges nothing before 30 days', async () => {
    const fan = await createFan(server);
    await requestDeletion(fan);

    await server.advanceTime(29 * DAY_MS);

    expect((await (await signInAgain(fan)).get('/me')).body.email).toBe(fan.email);
  });

  it('escapes the identifier on the public page', async () => {
    const response = await server.api
      .post('/delete-account')
      .type('form')
      .send({ identifier: '"><script>' });

    expect(response.text).toContain('value="&quot;&gt;&lt;script&gt;"');
  });
});
