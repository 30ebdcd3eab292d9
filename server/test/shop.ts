import { randomUUID } from 'node:crypto';
import { createAddress } from '../dev/shop-factories.js';
import { buyItem } from './purchases.js';
import type { TestServer } from './server.js';
import { createFan, type TestUser } from './users.js';

export type TestBuyer = Awaited<ReturnType<typeof createBuyer>>;

/** A fan with a saved address who has accepted the auction policy. */
export async function createBuyer(server: TestServer) {
  const fan = await createFan(server);
  await fan.api.put('/auction-policy/acceptance').expect(204);
  return { ...fan, addressId: await createAddress(server.context, fan.id) };
}

/** Saves an unpaid marketplace order of `quantities` by item id, and returns its id. */
export async function createOrder(buyer: TestBuyer, quantities: Record<string, number>) {
  const orderId = randomUUID();
  const lines = Object.entries(quantities).map(([itemId, quantity]) => ({ itemId, quantity }));
  await buyer.api
    .put(`/market/orders/${orderId}`)
    .send({ addressId: buyer.addressId, lines })
    .expect(204);
  return orderId;
}

export async function createPaidOrder(server: TestServer, quantities: Record<string, number>) {
  const buyer = await createBuyer(server);
  const orderId = await createOrder(buyer, quantities);
  return { buyer, orderId, purchaseId: await buyItem(server, buyer, 'market', orderId) };
}

export function sendBid(
  bidder: TestUser,
  auctionId: string,
  amountCents: number,
  id = randomUUID(),
) {
  return bidder.api.post(`/auctions/${auctionId}/bids`).send({ id, amountCents });
}

export async function fetchBody(user: TestUser, path: string) {
  const response = await user.api.get(path).expect(200);
  return response.body;
}

export async function listIds(user: TestUser, path: string): Promise<string[]> {
  const { items } = await fetchBody(user, path);
  return items.map((item: { id: string }) => item.id);
}
