import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAuction, createBid } from '../../../dev/shop-factories.js';
import { approveMedia, createMedia } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { fetchBody, listIds } from '../../../test/shop.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { DAY_MS, HOUR_MS } from '../../lib/time.js';

const server = await startTestServer();
const star = await createStar(server);
const fan = await createFan(server);

async function sendAuction(seller: TestUser, auctionId: string, mediaId?: string) {
  return seller.api.put(`/studio/auctions/${auctionId}`).send({
    title: 'Stage jacket',
    description: '',
    mediaIds: [mediaId ?? (await createMedia(server, seller.id, 'shop_item'))],
    startPriceCents: 10_000,
    minStepCents: 1000,
    durationHours: 72,
  });
}

const withdraw = (seller: TestUser, auctionId: string) =>
  seller.api.post(`/studio/auctions/${auctionId}/withdrawal`);

describe('auctions in Studio', () => {
  it('starts the clock when the photos are approved', async () => {
    const auctionId = randomUUID();
    const mediaId = await createMedia(server, star.id, 'shop_item', { status: 'pending_review' });
    await sendAuction(star, auctionId, mediaId);
    await server.advanceTime(5 * DAY_MS);

    await approveMedia(server, [mediaId]);

    const { endsAt } = await fetchBody(fan, `/auctions/${auctionId}`);
    expect((Date.parse(endsAt) - Date.now()) / HOUR_MS).toBeCloseTo(72, 1);
  });

  it('keeps the end when an edit leaves the duration alone', async () => {
    const auctionId = await createAuction(server.context, star.id);
    const { endsAt } = await fetchBody(star, `/auctions/${auctionId}`);

    expect((await sendAuction(star, auctionId)).body).toMatchObject({ minStepCents: 1000, endsAt });
  });

  it('freezes the terms at the first bid', async () => {
    const auctionId = await createAuction(server.context, star.id);

    await createBid(server.context, fan.id, auctionId, 500_000);

    expect((await sendAuction(star, auctionId)).body.code).toBe('auction_terms_frozen');
    expect((await withdraw(star, auctionId)).body.code).toBe('auction_terms_frozen');
  });

  it('omits a withdrawn auction from the live list', async () => {
    const auctionId = await createAuction(server.context, star.id);
    expect(await listIds(fan, '/auctions?filter=live')).toContain(auctionId);

    await withdraw(star, auctionId).expect(204);

    expect(await listIds(fan, '/auctions?filter=live')).not.toContain(auctionId);
  });

  it("lets no star change another star's auction", async () => {
    const auctionId = await createAuction(server.context, star.id);
    const stranger = await createStar(server);

    expect((await sendAuction(stranger, auctionId)).status).toBe(404);
    expect((await withdraw(stranger, auctionId)).status).toBe(404);
  });
});
