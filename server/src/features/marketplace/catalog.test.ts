import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMarketItem } from '../../../dev/shop-factories.js';
import { approveMedia, createMedia } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { createPaidOrder, fetchBody, listIds } from '../../../test/shop.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';

const server = await startTestServer();
const fan = await createFan(server);

function sendItem(star: TestUser, itemId: string, mediaId: string) {
  return star.api.put(`/studio/market-items/${itemId}`).send({
    title: 'Tour poster',
    description: 'Signed in silver',
    mediaIds: [mediaId],
    priceCents: 2500,
    initialStock: 3,
  });
}

describe('marketplace catalog', () => {
  it('pages through the items by price', async () => {
    const star = await createStar(server);
    const itemIds = [];
    for (const priceCents of [900, 100, 500]) {
      itemIds.push(await createMarketItem(server.context, star.id, { priceCents }));
    }
    const path = `/market/items?starId=${star.id}&sort=price_low&limit=2`;

    const { nextCursor } = await fetchBody(fan, path);

    expect(await listIds(fan, path)).toEqual([itemIds[1], itemIds[2]]);
    expect(await listIds(fan, `${path}&cursor=${nextCursor}`)).toEqual([itemIds[0]]);
  });

  it("filters by the star's field", async () => {
    const chef = await createStar(server, { star: { field: 'cooking' } });
    const itemId = await createMarketItem(server.context, chef.id);

    expect(await listIds(fan, '/market/items?field=cooking')).toEqual([itemId]);
  });

  it('lists a new item only after its photo is approved', async () => {
    const [star, itemId] = [await createStar(server), randomUUID()];
    const mediaId = await createMedia(server, star.id, 'shop_item', { status: 'pending_review' });
    await sendItem(star, itemId, mediaId).expect(200);
    await fan.api.get(`/market/items/${itemId}`).expect(404);

    await approveMedia(server, [mediaId]);

    expect(await listIds(fan, `/market/items?starId=${star.id}`)).toEqual([itemId]);
  });

  it('omits a withdrawn item from the list and from a cart', async () => {
    const star = await createStar(server);
    const itemId = await createMarketItem(server.context, star.id);

    await star.api.put(`/studio/market-items/${itemId}/withdrawal`).send({ isWithdrawn: true });

    const quote = await fan.api.post('/market/cart-quote').send({ itemIds: [itemId] });
    expect(quote.body.items).toEqual([]);
    expect(await listIds(fan, `/market/items?starId=${star.id}`)).toEqual([]);
  });

  it('keeps the stock when the item is edited after a sale', async () => {
    const [star, itemId] = [await createStar(server), randomUUID()];
    const mediaId = await createMedia(server, star.id, 'shop_item');
    await sendItem(star, itemId, mediaId).expect(200);
    await createPaidOrder(server, { [itemId]: 1 });

    expect((await sendItem(star, itemId, mediaId)).body.stock).toBe(2);
  });

  it('refuses a restock that was counted before a sale', async () => {
    const star = await createStar(server);
    const itemId = await createMarketItem(server.context, star.id);
    await createPaidOrder(server, { [itemId]: 1 });

    const response = await star.api
      .put(`/studio/market-items/${itemId}/stock`)
      .send({ stock: 15, expectedStock: 5 });

    expect(response.body).toMatchObject({ code: 'stock_changed', details: { stock: 4 } });
  });

  it("lets no star change another star's item", async () => {
    const itemId = await createMarketItem(server.context, (await createStar(server)).id);
    const stranger = await createStar(server);
    const path = `/studio/market-items/${itemId}`;

    const responses = [
      await sendItem(stranger, itemId, await createMedia(server, stranger.id, 'shop_item')),
      await stranger.api.put(`${path}/stock`).send({ stock: 0, expectedStock: 5 }),
      await stranger.api.put(`${path}/withdrawal`).send({ isWithdrawn: true }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});
