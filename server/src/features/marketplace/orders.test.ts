import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createMarketItem } from '../../../dev/shop-factories.js';
import { buyItem, listRefunds, payIntent, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createBuyer, createOrder, createPaidOrder, fetchBody } from '../../../test/shop.js';
import { createStar } from '../../../test/users.js';
import { marketItems } from '../../db/schema/marketplace.js';
import { DAY_MS, MINUTE_MS } from '../../lib/time.js';
import { cancelPurchases } from '../checkout/cancellations.js';
import { marketplaceContentHandlers } from './content.js';

const server = await startTestServer();
const star = await createStar(server);

const createItem = (stock = 5) => createMarketItem(server.context, star.id, { stock });
const setPrice = (itemId: string, priceCents: number) =>
  server.db.update(marketItems).set({ priceCents }).where(eq(marketItems.id, itemId));
const getAvailableCount = async (itemId: string) =>
  (await fetchBody(star, `/market/items/${itemId}`)).availableCount;

async function startCheckout(itemId: string, quantity = 1) {
  const buyer = await createBuyer(server);
  const orderId = await createOrder(buyer, { [itemId]: quantity });
  const { body: intent } = await requestIntent(buyer, 'market', orderId).expect(201);
  return { buyer, orderId, intent };
}

describe('marketplace checkout', () => {
  it('charges the lines and one delivery fee', async () => {
    const { intent } = await startCheckout(await createItem(), 2);

    expect(intent.amountCents).toBe(2 * 6500 + 800);
  });

  it('sells the last unit to one of two simultaneous buyers', async () => {
    const itemId = await createItem(1);
    const buyers = [await createBuyer(server), await createBuyer(server)];

    const responses = await Promise.all(
      buyers.map(async (buyer) => {
        const intent = await requestIntent(
          buyer,
          'market',
          await createOrder(buyer, { [itemId]: 1 }),
        );
        return intent.ok ? payIntent(server, buyer, intent.body) : intent;
      }),
    );

    const outcomes = responses.map(({ body }) => body.status ?? body.code);
    expect(outcomes.sort()).toEqual(['granted', 'out_of_stock']);
    expect(await fetchBody(star, `/market/items/${itemId}`)).toMatchObject({ stock: 0 });
  });

  it('reserves nothing when one line is sold out', async () => {
    const [itemId, soldOutId] = [await createItem(), await createItem(0)];
    const buyer = await createBuyer(server);
    const orderId = await createOrder(buyer, { [itemId]: 1, [soldOutId]: 1 });

    const response = await requestIntent(buyer, 'market', orderId).expect(409);

    expect(response.body.details).toMatchObject({ itemId: soldOutId, availableCount: 0 });
    expect(await getAvailableCount(itemId)).toBe(5);
  });

  it('puts the last unit of an abandoned checkout on sale again after 10 minutes', async () => {
    const itemId = await createItem(1);
    await startCheckout(itemId);

    await server.advanceTime(9 * MINUTE_MS);
    expect(await getAvailableCount(itemId)).toBe(0);
    await server.advanceTime(MINUTE_MS);

    expect(await getAvailableCount(itemId)).toBe(1);
  });

  it("counts a buyer's own reservation as available in their cart", async () => {
    const itemId = await createItem(1);
    const { buyer, orderId } = await startCheckout(itemId);

    const quote = await buyer.api.post('/market/cart-quote').send({ itemIds: [itemId], orderId });

    expect(quote.body.items).toMatchObject([{ availableCount: 1 }]);
  });

  it('refunds a payment that arrives after its unit was resold', async () => {
    const itemId = await createItem(1);
    const { buyer, intent } = await startCheckout(itemId);
    await server.advanceTime(10 * MINUTE_MS);
    await createPaidOrder(server, { [itemId]: 1 });

    const payment = await payIntent(server, buyer, intent).expect(200);

    expect(payment.body.status).toBe('refunded');
  });

  it('stops a buyer from holding an item through a series of new orders', async () => {
    const itemId = await createItem(1);
    const buyer = await createBuyer(server);
    const reserveItem = async () =>
      requestIntent(buyer, 'market', await createOrder(buyer, { [itemId]: 1 }));
    for (let index = 0; index < 2; index++) {
      await reserveItem();
      await server.advanceTime(10 * MINUTE_MS);
    }

    expect((await reserveItem()).body.code).toBe('reservation_limit');
  });

  it('keeps the reserved price when the star raises it during payment', async () => {
    const itemId = await createItem();
    const { buyer, orderId, intent } = await startCheckout(itemId);
    await setPrice(itemId, 9000);

    await payIntent(server, buyer, intent).expect(200);

    expect(await fetchBody(buyer, `/shipments/${orderId}`)).toMatchObject({
      status: 'paid',
      totalCents: 7300,
    });
  });

  it('prices an unpaid order again when it is paid later', async () => {
    const itemId = await createItem();
    const { buyer, orderId, intent } = await startCheckout(itemId);
    await buyer.api.delete(`/purchase-intents/${intent.id}`).expect(204);
    await setPrice(itemId, 9000);

    const purchaseId = await buyItem(server, buyer, 'market', orderId);

    expect((await fetchBody(buyer, '/purchases')).items).toMatchObject([
      { id: purchaseId, amountCents: 9800 },
    ]);
    expect((await fetchBody(buyer, `/shipments/${orderId}`)).totalCents).toBe(9800);
  });

  it('expires an unpaid order after 24 hours', async () => {
    const { buyer, orderId } = await startCheckout(await createItem());

    await server.advanceTime(DAY_MS);

    expect((await fetchBody(buyer, `/shipments/${orderId}`)).status).toBe('cancelled');
    await requestIntent(buyer, 'market', orderId).expect(409);
  });

  it('refuses other lines for an existing order', async () => {
    const itemId = await createItem();
    const { buyer, orderId } = await startCheckout(itemId);

    const response = await buyer.api
      .put(`/market/orders/${orderId}`)
      .send({ addressId: buyer.addressId, lines: [{ itemId, quantity: 5 }] });

    expect(response.body.code).toBe('order_lines_differ');
  });

  it("lets nobody pay or cancel another buyer's order", async () => {
    const { orderId } = await startCheckout(await createItem());
    const stranger = await createBuyer(server);

    expect((await requestIntent(stranger, 'market', orderId)).status).toBe(404);
    expect((await stranger.api.post(`/market/orders/${orderId}/cancellation`)).status).toBe(404);
  });
});

describe('marketplace cancellation', () => {
  it('refunds and restocks once when the buyer cancels twice', async () => {
    const itemId = await createItem();
    const { buyer, orderId, purchaseId } = await createPaidOrder(server, { [itemId]: 2 });

    await buyer.api.post(`/market/orders/${orderId}/cancellation`).expect(204);
    await buyer.api.post(`/market/orders/${orderId}/cancellation`).expect(204);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ amountCents: 13_800 }]);
    expect(await getAvailableCount(itemId)).toBe(5);
  });

  it('releases the reservation of a cancelled unpaid order', async () => {
    const itemId = await createItem(1);
    const { buyer, orderId } = await startCheckout(itemId);

    await buyer.api.post(`/market/orders/${orderId}/cancellation`).expect(204);
    await server.runJobs();

    expect(await getAvailableCount(itemId)).toBe(1);
    expect((await fetchBody(buyer, '/purchases')).items).toMatchObject([{ status: 'cancelled' }]);
  });

  it.each([
    { isPaid: false, expectedStatus: 'cancelled' },
    { isPaid: true, expectedStatus: 'paid' },
  ])('leaves a replaced order $expectedStatus', async ({ isPaid, expectedStatus }) => {
    const itemId = await createItem();
    const { buyer, orderId, intent } = await startCheckout(itemId);
    if (isPaid) await payIntent(server, buyer, intent).expect(200);

    await buyer.api.put(`/market/orders/${randomUUID()}`).send({
      addressId: buyer.addressId,
      lines: [{ itemId, quantity: 2 }],
      replacesOrderId: orderId,
    });

    expect((await fetchBody(buyer, `/shipments/${orderId}`)).status).toBe(expectedStatus);
  });

  it('restocks an order that a block cancels', async () => {
    const itemId = await createItem();
    const { buyer } = await createPaidOrder(server, { [itemId]: 1 });

    const parties = { buyerId: buyer.id, sellerId: star.id };
    await cancelPurchases(server.context, parties, 'cancelled_by_seller');

    expect(await getAvailableCount(itemId)).toBe(5);
  });

  it('refunds the unshipped orders of an item that staff remove', async () => {
    const itemId = await createItem();
    const { purchaseId } = await createPaidOrder(server, { [itemId]: 1 });

    await marketplaceContentHandlers.market_item.setVisibility?.(server.context, itemId, 'removed');

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'content_removed' }]);
  });
});
