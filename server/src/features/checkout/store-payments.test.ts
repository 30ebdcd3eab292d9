import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createPaidPost } from '../../../test/posts.js';
import { buyItem, listEarnings, payIntent, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { entitlements } from '../../db/schema/ledger.js';
import { paidPosts } from '../../db/schema/paid-posts.js';
import { MINUTE_MS } from '../../lib/time.js';

const server = await startTestServer();
const star = await createStar(server);

async function createOpenIntent() {
  const fan = await createFan(server);
  const postId = await createPaidPost(server, star.id);
  const intent = (await requestIntent(fan, 'post', postId).expect(201)).body;
  const createReceipt = (productId = intent.productId) =>
    server.storeGateway.createTransaction({ store: 'google_play', productId, intentId: intent.id })
      .receipt;
  return { fan, postId, intent, createReceipt };
}

const verifyReceipt = (user: TestUser, receipt: string) =>
  user.api.post('/entitlements/verify').send({ receipt });
const countEntitlements = (user: TestUser) =>
  server.db.$count(entitlements, eq(entitlements.userId, user.id));

describe('receipt verification', () => {
  it('grants exactly one entitlement for concurrent submissions', async () => {
    const { fan, createReceipt } = await createOpenIntent();
    const receipt = createReceipt();

    const responses = await Promise.all([1, 2, 3].map(() => verifyReceipt(fan, receipt)));

    expect(new Set(responses.map(({ body }) => body.entitlement.id)).size).toBe(1);
    expect(await countEntitlements(fan)).toBe(1);
  });

  it('answers 409 to the receipt of another user', async () => {
    const { createReceipt } = await createOpenIntent();

    expect((await verifyReceipt(await createFan(server), createReceipt())).status).toBe(409);
  });

  it('grants nothing for a receipt that the store does not confirm', async () => {
    const { fan, createReceipt } = await createOpenIntent();

    await verifyReceipt(fan, `${createReceipt()}x`).expect(400);

    expect(await countEntitlements(fan)).toBe(0);
  });

  it('grants nothing for the receipt of a cheaper product', async () => {
    const { fan, createReceipt } = await createOpenIntent();

    await verifyReceipt(fan, createReceipt('footlight.tier.99')).expect(400);

    expect(await countEntitlements(fan)).toBe(0);
  });

  it('refunds a second payment for the same intent', async () => {
    const { fan, createReceipt } = await createOpenIntent();
    await verifyReceipt(fan, createReceipt());

    expect((await verifyReceipt(fan, createReceipt())).body.status).toBe('refunded');
  });

  it('grants a late payment while the item is available', async () => {
    const { fan, intent } = await createOpenIntent();

    await server.advanceTime(11 * MINUTE_MS);

    expect((await payIntent(server, fan, intent)).body.status).toBe('granted');
  });

  it.each([
    ['google_play', 'refunded'],
    ['app_store', 'credited'],
  ] as const)(
    'answers a %s payment for a withdrawn item with %s',
    async (store, expectedStatus) => {
      const { fan, postId, intent } = await createOpenIntent();
      await star.api.delete(`/paid-posts/${postId}`);

      expect((await payIntent(server, fan, intent, store)).body.status).toBe(expectedStatus);
    },
  );

  it('records the earning on delivery', async () => {
    const purchaseId = await buyItem(
      server,
      await createFan(server),
      'post',
      await createPaidPost(server, star.id),
    );

    expect(await listEarnings(server, purchaseId)).toMatchObject([
      { grossCents: 299, feeCents: 90, commissionCents: 42, netCents: 167 },
    ]);
  });
});

describe('purchase intents', () => {
  it('returns the open intent for a repeated request', async () => {
    const { fan, postId, intent } = await createOpenIntent();

    expect((await requestIntent(fan, 'post', postId)).body.id).toBe(intent.id);
  });

  it('leaves no order behind when it is cancelled', async () => {
    const { fan, intent } = await createOpenIntent();

    await fan.api.delete(`/purchase-intents/${intent.id}`).expect(204);

    expect((await fan.api.get('/purchases')).body.items).toEqual([]);
  });

  it('refuses a fourth open intent', async () => {
    const fan = await createFan(server);
    for (let index = 0; index < 3; index += 1)
      await requestIntent(fan, 'post', await createPaidPost(server, star.id)).expect(201);

    expect(
      (await requestIntent(fan, 'post', await createPaidPost(server, star.id))).body.code,
    ).toBe('too_many_intents');
  });

  it('refuses a price other than the one that the buyer saw', async () => {
    const fan = await createFan(server);
    const itemId = await createPaidPost(server, star.id);
    await server.db.update(paidPosts).set({ priceCents: 999 }).where(eq(paidPosts.id, itemId));

    const response = await fan.api
      .post('/purchase-intents')
      .send({ productKind: 'post', itemId, expectedAmountCents: 299 });

    expect(response.body).toMatchObject({ code: 'price_changed', details: { amountCents: 999 } });
  });

  it('refuses a purchase from oneself', async () => {
    expect(
      (await requestIntent(star, 'post', await createPaidPost(server, star.id))).body.code,
    ).toBe('own_item');
  });

  it('refuses an item that the buyer owns', async () => {
    const { fan, postId, intent } = await createOpenIntent();
    await payIntent(server, fan, intent);

    expect((await requestIntent(fan, 'post', postId)).body.code).toBe('already_purchased');
  });

  it('cannot be cancelled by another user', async () => {
    const { intent } = await createOpenIntent();

    expect(
      (await (await createFan(server)).api.delete(`/purchase-intents/${intent.id}`)).status,
    ).toBe(404);
  });
});
