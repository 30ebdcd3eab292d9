import { describe, expect, it } from 'vitest';
import { createBookedSlot } from '../../../dev/call-factories.js';
import { canSeeActivity } from '../../../test/moderation.js';
import { createActivity, createPaidPost } from '../../../test/posts.js';
import { buyItem, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';

const server = await startTestServer();

const blockUser = (blocker: TestUser, blocked: TestUser) =>
  blocker.api.put(`/blocks/${blocked.id}`);
const listBlocks = async (user: TestUser) => (await user.api.get('/blocks').expect(200)).body.items;
const listPurchases = async (user: TestUser) =>
  (await user.api.get('/purchases').expect(200)).body.items;

async function createPair() {
  return { star: await createStar(server), fan: await createFan(server) };
}

async function createPairWithBooking() {
  const { star, fan } = await createPair();
  await createBookedSlot(server.context, {
    starId: star.id,
    fanId: fan.id,
    startAt: addMilliseconds(new Date(), 2 * HOUR_MS),
  });
  return { star, fan };
}

describe('a block', () => {
  it('is listed once, and only to the blocker', async () => {
    const { star, fan } = await createPair();
    await blockUser(fan, star).expect(204);
    await blockUser(fan, star).expect(204);
    expect(await listBlocks(fan)).toMatchObject([{ user: { id: star.id } }]);
    expect(await listBlocks(star)).toEqual([]);
  });

  it.each(['fan', 'star'] as const)(
    'hides the star’s posts when the %s blocks, until they unblock',
    async (blockerRole) => {
      const { star, fan } = await createPair();
      const [blocker, blocked] = blockerRole === 'fan' ? [fan, star] : [star, fan];
      const activityId = await createActivity(server, star.id);

      await blockUser(blocker, blocked).expect(204);
      expect(await canSeeActivity(fan, activityId)).toBe(false);

      await blocker.api.delete(`/blocks/${blocked.id}`).expect(204);
      expect(await canSeeActivity(fan, activityId)).toBe(true);
    },
  );

  it('cannot be removed by the blocked user', async () => {
    const { star, fan } = await createPair();
    await blockUser(star, fan).expect(204);
    await fan.api.delete(`/blocks/${star.id}`).expect(204);
    expect(await listBlocks(star)).toHaveLength(1);
  });

  it('is refused for oneself and for staff', async () => {
    const fan = await createFan(server);
    await blockUser(fan, fan).expect(403);
    expect((await blockUser(fan, await createStaff(server))).body.code).toBe('cannot_block_staff');
  });
});

describe('a star’s block', () => {
  it('refunds the fan’s undelivered purchases', async () => {
    const { star, fan } = await createPairWithBooking();
    await blockUser(star, fan).expect(204);
    expect(await listPurchases(fan)).toMatchObject([{ status: 'refunded' }]);
  });

  it('does not refund a delivered purchase', async () => {
    const { star, fan } = await createPair();
    await buyItem(server, fan, 'post', await createPaidPost(server, star.id));
    await blockUser(star, fan).expect(204);
    expect(await listPurchases(fan)).toMatchObject([{ status: 'delivered' }]);
  });

  it('stops new purchases', async () => {
    const { star, fan } = await createPair();
    await blockUser(star, fan).expect(204);
    expect((await requestIntent(fan, 'post', await createPaidPost(server, star.id))).ok).toBe(
      false,
    );
  });
});

describe('a fan’s block', () => {
  it('cancels nothing', async () => {
    const { star, fan } = await createPairWithBooking();
    await blockUser(fan, star).expect(204);
    expect(await listPurchases(fan)).toMatchObject([{ status: 'paid' }]);
  });
});
