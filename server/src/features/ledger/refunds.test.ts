import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { buildNotificationHeaders } from '../../../dev/fakes/store-gateway.js';
import { createPaidPost } from '../../../test/posts.js';
import { buyItem, listEarnings, listRefunds, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import type { Store } from '../../adapters/types.js';
import { purchases } from '../../db/schema/ledger.js';
import { MINUTE_MS } from '../../lib/time.js';
import { splitEarning } from './earnings.js';
import { refundPurchase } from './refunds.js';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const star = await createStar(server);

async function createPostPurchase(store: Store = 'google_play') {
  const fan = await createFan(server);
  const postId = await createPaidPost(server, star.id);
  const purchaseId = await buyItem(server, fan, 'post', postId, store);
  const [purchase] = await server.db.select().from(purchases).where(eq(purchases.id, purchaseId));
  const refund = () => refundPurchase(server.context, purchaseId, 'cancelled_by_staff');
  return { fan, postId, purchaseId, refund, storeTxId: purchase?.transactionId ?? '' };
}

async function createCreditedFan() {
  const purchase = await createPostPurchase('app_store');
  await purchase.refund();
  return purchase;
}

async function createPostIntent(fan: TestUser, priceCents = 299) {
  return (await requestIntent(fan, 'post', await createPaidPost(server, star.id, { priceCents })))
    .body;
}

const payWithCredit = (fan: TestUser, intent: { id: string }) =>
  fan.api.post(`/purchase-intents/${intent.id}/credit-payment`);
const listCredits = async (fan: TestUser) => (await fan.api.get('/credits')).body;
const countStoreRefunds = (storeTxId: string) =>
  server.storeGateway.refundedTransactionIds.filter((id) => id === storeTxId).length;

function sendStoreNotification(
  storeTxId: string,
  headers: Record<string, string> = buildNotificationHeaders(storeTxId),
) {
  return server.api.post('/provider-notifications/store').set(headers).type('text').send(storeTxId);
}

describe('refunds', () => {
  it('returns the money once for concurrent refunds', async () => {
    const { refund, storeTxId } = await createPostPurchase();

    await Promise.all([refund(), refund()]);
    await server.runJobs();

    expect(countStoreRefunds(storeTxId)).toBe(1);
  });

  it('retries after the store fails', async () => {
    const { refund, storeTxId } = await createPostPurchase();
    vi.spyOn(server.storeGateway, 'refundTransaction').mockRejectedValueOnce(new Error('timeout'));
    await refund();
    await server.runJobs();

    await server.advanceTime(MINUTE_MS);

    expect(countStoreRefunds(storeTxId)).toBe(1);
  });

  it('locks the item again', async () => {
    const { fan, postId, refund } = await createPostPurchase();

    await refund();

    expect((await fan.api.get(`/paid-posts/${postId}`)).body.images).toBeNull();
  });

  it('reverses the earning', async () => {
    const { purchaseId, refund } = await createPostPurchase();

    await refund();

    expect(await listEarnings(server, purchaseId)).toMatchObject([
      { reversedAt: expect.any(Date) },
    ]);
  });

  it('is not shown to another user', async () => {
    const { purchaseId } = await createPostPurchase();

    expect((await (await createFan(server)).api.get(`/purchases/${purchaseId}`)).status).toBe(404);
  });
});

describe('credits', () => {
  it.each([
    [299, true],
    [499, false],
  ])('offers a 299 credit at priceCents %i: %s', async (priceCents, hasCredit) => {
    const { fan } = await createCreditedFan();

    expect((await createPostIntent(fan, priceCents)).hasCredit).toBe(hasCredit);
  });

  it('spends one credit on only one of two concurrent purchases', async () => {
    const { fan } = await createCreditedFan();
    const intents = [await createPostIntent(fan), await createPostIntent(fan)];

    const responses = await Promise.all(intents.map((intent) => payWithCredit(fan, intent)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refunds a purchase paid by credit as credit', async () => {
    const { fan } = await createCreditedFan();
    const { purchaseId } = (await payWithCredit(fan, await createPostIntent(fan))).body;

    await refundPurchase(server.context, purchaseId, 'cancelled_by_staff');

    expect(await listCredits(fan)).toMatchObject([
      { amountCents: 299, sourcePurchaseId: purchaseId },
    ]);
  });
});

describe('a refund that the store reports', () => {
  it('removes the entitlement', async () => {
    const { fan, postId, storeTxId } = await createPostPurchase();

    await sendStoreNotification(storeTxId).expect(204);

    expect((await fan.api.get(`/paid-posts/${postId}`)).body.images).toBeNull();
  });

  it('removes the unspent credit of that purchase', async () => {
    const { fan, storeTxId } = await createCreditedFan();

    await sendStoreNotification(storeTxId);

    expect(await listCredits(fan)).toEqual([]);
  });

  it('replaces our own pending refund', async () => {
    const { refund, storeTxId } = await createPostPurchase();
    await refund();

    await sendStoreNotification(storeTxId);
    await server.runJobs();

    expect(countStoreRefunds(storeTxId)).toBe(0);
  });

  it('is ignored without a valid signature', async () => {
    const { purchaseId, storeTxId } = await createPostPurchase();

    await sendStoreNotification(storeTxId, {}).expect(401);

    expect(await listRefunds(server, purchaseId)).toEqual([]);
  });
});

describe('splitEarning', () => {
  it('splits any amount into non-negative whole cents that add up', () => {
    const rate = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100_000_000 }),
        rate,
        rate,
        (grossCents, feeRate, commissionRate) => {
          const { feeCents, commissionCents, netCents } = splitEarning(
            grossCents,
            feeRate,
            commissionRate,
          );
          const parts = [feeCents, commissionCents, netCents];
          return (
            parts.every((part) => Number.isInteger(part) && part >= 0) &&
            feeCents + commissionCents + netCents === grossCents
          );
        },
      ),
      { seed: 20270111 },
    );
  });
});
