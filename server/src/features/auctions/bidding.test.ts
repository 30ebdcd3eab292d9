import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createAuction } from '../../../dev/shop-factories.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import { startTestServer } from '../../../test/server.js';
import { createBuyer, fetchBody, sendBid } from '../../../test/shop.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, createStar } from '../../../test/users.js';
import { bids } from '../../db/schema/auctions.js';
import { blocks } from '../../db/schema/blocks.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/time.js';

const server = await startTestServer();
const star = await createStar(server);

async function arrangeAuction(remainingMs = HOUR_MS) {
  const endsAt = addMilliseconds(new Date(), remainingMs);
  const auctionId = await createAuction(server.context, star.id, { endsAt });
  return { auctionId, endsAt, bidder: await createBuyer(server) };
}

describe('bidding', () => {
  it('rejects a bid below the minimum and names the minimum', async () => {
    const { auctionId, bidder } = await arrangeAuction();
    await sendBid(await createBuyer(server), auctionId, 500_000).expect(201);

    const response = await sendBid(bidder, auctionId, 520_000).expect(409);

    expect(response.body).toMatchObject({
      code: 'bid_too_low',
      details: { minimumCents: 550_000 },
    });
  });

  it('requires the policy to be accepted', async () => {
    const { auctionId } = await arrangeAuction();

    const response = await sendBid(await createFan(server), auctionId, 500_000);

    expect(response.body.code).toBe('policy_not_accepted');
  });

  it('refuses a minor', async () => {
    const { auctionId } = await arrangeAuction();
    const birthDate = `${new Date().getFullYear() - 15}-01-01`;

    const response = await sendBid(await createFan(server, { birthDate }), auctionId, 500_000);

    expect(response.body.code).toBe('adults_only');
  });

  it("refuses the star's bid on their own item", async () => {
    const { auctionId } = await arrangeAuction();

    expect((await sendBid(star, auctionId, 500_000)).body.code).toBe('own_item');
  });

  it('refuses a fan whom the star blocks', async () => {
    const { auctionId, bidder } = await arrangeAuction();
    await server.db.insert(blocks).values({ blockerId: star.id, blockedId: bidder.id });

    expect((await sendBid(bidder, auctionId, 500_000)).status).toBe(404);
  });

  it('records a retried bid once', async () => {
    const { auctionId, bidder } = await arrangeAuction(MINUTE_MS);
    const bidId = randomUUID();

    const first = await sendBid(bidder, auctionId, 500_000, bidId).expect(201);
    const retry = await sendBid(bidder, auctionId, 500_000, bidId).expect(201);

    expect(retry.body).toEqual(first.body);
  });

  it('sends a late bid with the extended end to every viewer', async () => {
    const { auctionId, bidder, endsAt } = await arrangeAuction(MINUTE_MS);
    const viewer = await connectSocket(server, await createFan(server));
    await viewer.joinChannel(`auction:${auctionId}`);

    await sendBid(bidder, auctionId, 500_000).expect(201);

    expect(await viewer.waitForEvent('bid')).toMatchObject({
      amountCents: 500_000,
      endsAt: addMilliseconds(endsAt, 2 * MINUTE_MS).toISOString(),
    });
    expect((await viewer.waitForEvent('bidder')).bidder.id).toBe(bidder.id);
  });

  it("sends a blocked bidder's amount without their identity", async () => {
    const { auctionId, bidder } = await arrangeAuction();
    const fan = await createFan(server);
    await server.db.insert(blocks).values({ blockerId: fan.id, blockedId: bidder.id });
    const viewer = await connectSocket(server, fan);
    await viewer.joinChannel(`auction:${auctionId}`);

    await sendBid(bidder, auctionId, 500_000).expect(201);
    await sendBid(await createBuyer(server), auctionId, 550_000).expect(201);

    await viewer.waitForEvent('bidder');
    const page = await fetchBody(fan, `/auctions/${auctionId}/bids`);
    expect(viewer.events.filter(({ type }) => type === 'bid')).toHaveLength(2);
    expect(page.items[1]).toMatchObject({ amountCents: 500_000, bidder: null });
    expect(JSON.stringify([viewer.events, page])).not.toContain(bidder.id);
  });

  it('rejects a first bid one second after the end, without an extension', async () => {
    const { auctionId, bidder, endsAt } = await arrangeAuction();
    vi.setSystemTime(addMilliseconds(endsAt, SECOND_MS));

    const response = await sendBid(bidder, auctionId, 500_000).expect(409);

    expect(response.body.code).toBe('auction_ended');
    expect(await fetchBody(bidder, `/auctions/${auctionId}`)).toMatchObject({
      bidCount: 0,
      endsAt: endsAt.toISOString(),
    });
  });

  it('rejects a bid exactly at the end', async () => {
    const { auctionId, bidder, endsAt } = await arrangeAuction();
    vi.useFakeTimers({ toFake: ['Date'], now: endsAt });

    expect((await sendBid(bidder, auctionId, 500_000)).body.code).toBe('auction_ended');
  });

  it('notifies the outbid fan', async () => {
    const { auctionId, bidder } = await arrangeAuction();
    await sendBid(bidder, auctionId, 500_000).expect(201);

    await sendBid(await createBuyer(server), auctionId, 550_000).expect(201);

    expect(await listNotificationTypes(bidder)).toEqual(['auctions.outbid']);
  });

  it('reminds a repeat bidder once, 15 minutes before the end', async () => {
    const { auctionId, bidder } = await arrangeAuction();
    await sendBid(bidder, auctionId, 500_000).expect(201);
    await sendBid(bidder, auctionId, 550_000).expect(201);

    await server.advanceTime(45 * MINUTE_MS);

    expect(await listNotificationTypes(bidder)).toEqual(['auctions.endingSoon']);
  });

  it('keeps every accepted bid a full step apart among 200 concurrent bidders', async () => {
    const bidders = await Promise.all(Array.from({ length: 200 }, () => createBuyer(server)));
    const auctionId = await createAuction(server.context, star.id, { minStepCents: 1000 });

    const responses = await Promise.all(
      bidders.map((bidder, index) => sendBid(bidder, auctionId, 500_000 + index * 400)),
    );

    const rows = await server.db.select().from(bids).where(eq(bids.auctionId, auctionId));
    const amounts = rows.map((bid) => bid.amountCents).sort((first, second) => first - second);
    const accepted = responses.filter(({ ok }) => ok).map(({ body }) => body);
    const refusalCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    expect(new Set(refusalCodes)).toEqual(new Set(['bid_too_low']));
    expect(accepted.map(({ bidCount }) => amounts[bidCount - 1])).toEqual(
      accepted.map(({ currentBidCents }) => currentBidCents),
    );
    expect(amounts.filter((amount, index) => amount - (amounts[index - 1] ?? 0) < 1000)).toEqual(
      [],
    );
    expect(await fetchBody(star, `/auctions/${auctionId}`)).toMatchObject({
      bidCount: accepted.length,
      currentBidCents: amounts.at(-1),
    });
  }, 120_000);
});
