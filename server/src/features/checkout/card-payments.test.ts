import { describe, expect, it } from 'vitest';
import { createMarketItem } from '../../../dev/shop-factories.js';
import { requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createBuyer, createOrder } from '../../../test/shop.js';
import { createStar } from '../../../test/users.js';
import { MINUTE_MS } from '../../lib/time.js';

const server = await startTestServer();
const star = await createStar(server);

async function createCardIntent() {
  const buyer = await createBuyer(server);
  const orderId = await createOrder(buyer, {
    [await createMarketItem(server.context, star.id)]: 1,
  });
  const intent = (await requestIntent(buyer, 'market', orderId).expect(201)).body;
  const getOrderStatus = async () => (await buyer.api.get('/purchases')).body.items[0].status;
  return { buyer, orderId, intent, getOrderStatus };
}

describe('card payments', () => {
  it('does not count a payment that the gateway has not confirmed', async () => {
    const { buyer, intent, getOrderStatus } = await createCardIntent();

    await buyer.api.post(`/purchase-intents/${intent.id}/card-confirmation`).expect(402);

    expect(await getOrderStatus()).toBe('pending_payment');
  });

  it('completes a charge that the app never reported', async () => {
    const { intent, getOrderStatus } = await createCardIntent();
    server.cardGateway.setPaymentStatus(intent.cardClientSecret, 'succeeded');

    await server.advanceTime(11 * MINUTE_MS);

    expect(await getOrderStatus()).toBe('paid');
  });

  it('completes a pending charge that clears after the reservation', async () => {
    const { intent, getOrderStatus } = await createCardIntent();
    server.cardGateway.setPaymentStatus(intent.cardClientSecret, 'pending');
    await server.advanceTime(11 * MINUTE_MS);
    server.cardGateway.setPaymentStatus(intent.cardClientSecret, 'succeeded');

    await server.advanceTime(6 * MINUTE_MS);

    expect(await getOrderStatus()).toBe('paid');
  });

  it('refuses a third full reservation of one item', async () => {
    const { buyer, orderId } = await createCardIntent();
    await server.advanceTime(11 * MINUTE_MS);
    await requestIntent(buyer, 'market', orderId).expect(201);
    await server.advanceTime(11 * MINUTE_MS);

    expect((await requestIntent(buyer, 'market', orderId)).body.code).toBe('reservation_limit');
  });
});
