import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createAuction, createBid } from '../../../dev/shop-factories.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import { buyItem, listRefunds, requestIntent } from '../../../test/purchases.js';
import { startTestNode, startTestServer } from '../../../test/server.js';
import { createBuyer, fetchBody, sendBid } from '../../../test/shop.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';
import { blocks } from '../../db/schema/blocks.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time.js';
import { cancelPurchases } from '../checkout/cancellations.js';
import type { Visibility } from '../visibility/schemas.js';
import { auctionContentHandlers } from './content.js';
import { closeAuction } from './offers.js';

const server = await startTestServer();
const star = await createStar(server);

const fetchAuction = (user: TestUser, auctionId: string) =>
  fetchBody(user, `/auctions/${auctionId}`);
const fetchOffer = async (user: TestUser, auctionId: string) =>
  (await fetchAuction(user, auctionId)).ownOffer;
const decline = (user: TestUser, offerId: string) =>
  user.api.post(`/auction-offers/${offerId}/refusal`);
const updateUser = (id: string, values: Partial<typeof users.$inferInsert>) =>
  server.db.update(users).set(values).where(eq(users.id, id));
const setVisibility = (auctionId: string, visibility: Visibility) =>
  auctionContentHandlers.auction.setVisibility?.(server.context, auctionId, visibility);

/** The winner has two bids, so that the second offer has to skip their lower one. */
async function createContestedAuction() {
  const auctionId = await createAuction(server.context, star.id);
  const winner = await createBuyer(server);
  const second = await createBuyer(server);
  const third = await createBuyer(server);
  for (const [index, bidder] of [second, third, second, winner, winner].entries()) {
    await createBid(server.context, bidder.id, auctionId, 500_000 + index * 50_000);
  }
  return { auctionId, winner, second, third };
}

async function createEndedAuction() {
  const contest = await createContestedAuction();
  await server.advanceTime(HOUR_MS);
  return { ...contest, offerId: (await fetchOffer(contest.winner, contest.auctionId)).id };
}

describe('closing an auction', () => {
  it('ends unsold without a bid', async () => {
    const auctionId = await createAuction(server.context, star.id);

    await server.advanceTime(HOUR_MS);

    expect((await fetchAuction(star, auctionId)).status).toBe('unsold');
  });

  it('gives the winner an unpaid order at their bid', async () => {
    const { winner } = await createEndedAuction();

    expect((await fetchBody(winner, '/purchases')).items).toMatchObject([
      { status: 'pending_payment', amountCents: 700_000 },
    ]);
    expect(await listNotificationTypes(winner)).toContain('auctions.won');
  });

  it('closes at the extended end', async () => {
    const auctionId = await createAuction(server.context, star.id);
    await server.advanceTime(59 * MINUTE_MS);
    await createBid(server.context, (await createFan(server)).id, auctionId, 500_000);

    await server.advanceTime(2 * MINUTE_MS);
    expect((await fetchAuction(star, auctionId)).status).toBe('active');
    await server.advanceTime(MINUTE_MS);

    expect((await fetchAuction(star, auctionId)).status).toBe('awaiting_payment');
  });

  it('stays open when the close waits behind an uncommitted last bid', async () => {
    const endsAt = addMilliseconds(new Date(), MINUTE_MS);
    const auctionId = await createAuction(server.context, star.id, { endsAt });
    const bidder = await createBuyer(server);

    const { closing } = await runTransaction(server.context, async (context) => {
      await createBid(context, bidder.id, auctionId, 500_000);
      vi.setSystemTime(endsAt);
      const closing = closeAuction(server.context, { auctionId });
      await waitUntilLockIsAwaited();
      return { closing };
    });
    await closing;

    expect(await fetchAuction(star, auctionId)).toMatchObject({ status: 'active', bidCount: 1 });
  });

  it('refuses a bid that waits behind an uncommitted close', async () => {
    const { auctionId, second } = await createContestedAuction();
    vi.setSystemTime(Date.now() + HOUR_MS);

    const { bidding } = await runTransaction(server.context, async (context) => {
      await closeAuction(context, { auctionId });
      const bidding = Promise.resolve(sendBid(second, auctionId, 900_000));
      await waitUntilLockIsAwaited();
      return { bidding };
    });

    expect((await bidding).body.code).toBe('auction_ended');
  });

  it('closes after a restart across the end', async () => {
    const databaseUrl = server.context.config.DATABASE_URL;
    const firstNode = await startTestNode(databaseUrl);
    const auctionId = await createAuction(firstNode.context, star.id);
    const bidder = await createBuyer(firstNode);
    await sendBid(bidder, auctionId, 500_000).expect(201);
    await firstNode.stop();
    vi.setSystemTime(Date.now() + 2 * HOUR_MS);

    const secondNode = await startTestNode(databaseUrl);
    await secondNode.runJobs();
    const response = await secondNode.api
      .get(`/auctions/${auctionId}`)
      .auth(bidder.token, { type: 'bearer' });
    await secondNode.stop();

    expect(response.body.ownOffer).toMatchObject({ status: 'open', isWinningBid: true });
  });
});

function waitUntilLockIsAwaited() {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await server.context.pool.query(query)).rowCount, 10_000);
}

describe('auction offers', () => {
  it('sells the item when the winner pays', async () => {
    const { auctionId, winner, offerId } = await createEndedAuction();

    await buyItem(server, winner, 'auction', offerId);
    await server.advanceTime(DAY_MS);

    expect(await fetchAuction(star, auctionId)).toMatchObject({
      status: 'sold',
      soldPriceCents: 700_000,
    });
    expect((await fetchBody(winner, `/shipments/${offerId}`)).status).toBe('paid');
  });

  it('offers each next distinct bidder their own highest bid, then ends unsold', async () => {
    const { auctionId, second, third } = await createEndedAuction();

    await server.advanceTime(DAY_MS);
    const secondOffer = await fetchOffer(second, auctionId);
    await decline(second, secondOffer.id).expect(204);
    const thirdOffer = await fetchOffer(third, auctionId);
    await server.advanceTime(DAY_MS);

    expect(secondOffer).toMatchObject({ amountCents: 600_000, isWinningBid: false });
    expect(thirdOffer).toMatchObject({ amountCents: 550_000, status: 'open' });
    expect((await fetchBody(second, '/purchases')).items).toMatchObject([{ status: 'cancelled' }]);
    expect((await fetchAuction(star, auctionId)).status).toBe('unsold');
  });

  it('suspends a winner who does not pay for 90 days', async () => {
    const { winner } = await createEndedAuction();
    const bidOnNewAuction = async () =>
      sendBid(winner, await createAuction(server.context, star.id), 500_000);
    await server.advanceTime(DAY_MS);

    await server.advanceTime(89 * DAY_MS);
    expect((await bidOnNewAuction()).body.code).toBe('bidding_suspended');
    await server.advanceTime(DAY_MS);

    expect((await bidOnNewAuction()).status).toBe(201);
  });

  it('does not suspend a bidder who lets a second offer expire', async () => {
    const { auctionId, second } = await createEndedAuction();

    await server.advanceTime(DAY_MS);
    await server.advanceTime(DAY_MS);

    expect(await fetchAuction(second, auctionId)).toMatchObject({
      ownOffer: { status: 'expired' },
      biddingSuspendedUntil: null,
    });
  });

  it('passes the offer on without a suspension when a block ends it', async () => {
    const { auctionId, winner, second } = await createEndedAuction();

    const parties = { buyerId: winner.id, sellerId: star.id };
    await cancelPurchases(server.context, parties, 'cancelled_by_seller');

    expect((await fetchAuction(winner, auctionId)).biddingSuspendedUntil).toBeNull();
    expect((await fetchOffer(second, auctionId)).status).toBe('open');
  });

  it('skips a bidder whom the star has blocked since', async () => {
    const { auctionId, winner, second } = await createContestedAuction();
    await server.db.insert(blocks).values({ blockerId: star.id, blockedId: winner.id });

    await server.advanceTime(HOUR_MS);

    expect((await fetchOffer(second, auctionId)).status).toBe('open');
  });

  it('skips a bidder who has requested deletion', async () => {
    const { auctionId, second, third } = await createEndedAuction();
    await updateUser(second.id, { deletionRequestedAt: new Date() });

    await server.advanceTime(DAY_MS);

    expect((await fetchOffer(third, auctionId)).status).toBe('open');
  });

  it('does not suspend the winner when the star can no longer sell', async () => {
    const [seller, winner] = [await createStar(server), await createBuyer(server)];
    const auctionId = await createAuction(server.context, seller.id);
    await createBid(server.context, winner.id, auctionId, 500_000);
    await server.advanceTime(HOUR_MS);
    await updateUser(seller.id, { accountStatus: 'suspended' });

    await server.advanceTime(DAY_MS);

    expect(await fetchAuction(winner, auctionId)).toMatchObject({
      status: 'unsold',
      biddingSuspendedUntil: null,
    });
  });

  it('does not let the winner decline', async () => {
    const { winner, offerId } = await createEndedAuction();

    expect((await decline(winner, offerId)).body.code).toBe('winning_bid_binding');
  });

  it("lets nobody pay or decline another bidder's offer", async () => {
    const { second, offerId } = await createEndedAuction();

    expect((await requestIntent(second, 'auction', offerId)).status).toBe(404);
    expect((await decline(second, offerId)).status).toBe(404);
  });

  it('refuses payment after the deadline, before the job has run', async () => {
    const { winner, offerId } = await createEndedAuction();
    vi.setSystemTime(Date.now() + DAY_MS);

    expect((await requestIntent(winner, 'auction', offerId)).body.code).toBe('offer_closed');
  });

  it('asks a winner without an address for one', async () => {
    const [auctionId, fan] = [
      await createAuction(server.context, star.id),
      await createFan(server),
    ];
    await createBid(server.context, fan.id, auctionId, 500_000);
    await server.advanceTime(HOUR_MS);

    const response = await requestIntent(fan, 'auction', (await fetchOffer(fan, auctionId)).id);

    expect(response.body.code).toBe('address_required');
  });

  it('ends unsold when staff refund the sale', async () => {
    const { auctionId, winner, offerId } = await createEndedAuction();
    const purchaseId = await buyItem(server, winner, 'auction', offerId);
    const staff = await createStaff(server);

    await staff.api
      .post(`/staff/auction-offers/${offerId}/cancellation`)
      .send({ note: 'Damaged in storage' })
      .expect(204);

    expect(await listRefunds(server, purchaseId)).toHaveLength(1);
    expect((await fetchAuction(star, auctionId)).status).toBe('unsold');
  });
});

describe('a hidden auction', () => {
  it('takes no bids', async () => {
    const { auctionId, second } = await createContestedAuction();

    await setVisibility(auctionId, 'hidden');

    expect((await sendBid(second, auctionId, 900_000)).body.code).toBe('auction_paused');
  });

  it('does not close, and gets its time back when it is restored', async () => {
    const { auctionId } = await createContestedAuction();
    await setVisibility(auctionId, 'hidden');
    await server.advanceTime(5 * HOUR_MS);

    await setVisibility(auctionId, 'visible');

    await server.advanceTime(59 * MINUTE_MS);
    expect((await fetchAuction(star, auctionId)).status).toBe('active');
    await server.advanceTime(MINUTE_MS);
    expect((await fetchAuction(star, auctionId)).status).toBe('awaiting_payment');
  });

  it("cancels the winner's order when staff remove it", async () => {
    const { auctionId, winner, second } = await createEndedAuction();

    await setVisibility(auctionId, 'removed');
    await server.runJobs();

    expect((await fetchBody(winner, '/purchases')).items).toMatchObject([{ status: 'cancelled' }]);
    expect((await fetchBody(second, '/purchases')).items).toEqual([]);
  });
});
