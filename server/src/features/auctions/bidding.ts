import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { auctions, bidders, bids } from '../../db/schema/auctions.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { publishEvent } from '../../realtime/publish.js';
import { notifyUsers } from '../notifications/service.js';
import { assertAdult, type SessionUser } from '../users/session-user.js';
import { selectUserSummary, type UserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { scheduleEndingReminder } from './clock.js';
import { bidderEvent, bidEvent, buildAuctionNotification, getAuctionChannel } from './events.js';
import { lockAuction, selectOwnHighestBid } from './queries.js';
import {
  assertAuctionOpen,
  assertBidAmount,
  getEndAfterBid,
  getMinimumBidCents,
  type Auction,
} from './rules.js';
import type { BidInput } from './schemas.js';

type Bidder = Pick<SessionUser, 'id' | 'birthDate'>;

export async function acceptAuctionPolicy(context: AppContext, user: Bidder): Promise<void> {
  assertAdult(user);
  await context.db.insert(bidders).values({ userId: user.id }).onConflictDoNothing();
}

const toBiddingState = (auction: Auction) => ({
  ...auction,
  minimumBidCents: getMinimumBidCents(auction),
});

/** Everything that can be checked without the auction's lock, which all bidders wait for. */
async function authorizeBid(context: AppContext, user: Bidder, auctionId: string) {
  assertAdult(user);
  const [row] = await context.db
    .select({
      starId: auctions.starId,
      starStatus: users.accountStatus,
      bidderRecord: bidders,
      bidder: selectUserSummary(bidders.userId),
      ownHighestBidCents: selectOwnHighestBid(user.id),
    })
    .from(auctions)
    .innerJoin(users, eq(users.id, auctions.starId))
    .leftJoin(bidders, eq(bidders.userId, user.id))
    .where(and(eq(auctions.id, auctionId), buildAuthorFilter(user.id, auctions.starId)));
  const { starId, starStatus, bidderRecord, ...grant } = requireFound(row, `Auction ${auctionId}`);

  if (starId === user.id) {
    throw new AppError(403, 'own_item', `User ${user.id} sells auction ${auctionId}`);
  }
  if (starStatus !== 'active') {
    throw new AppError(409, 'item_unavailable', `Star ${starId} is ${starStatus}`);
  }
  if (!bidderRecord) {
    throw new AppError(403, 'policy_not_accepted', `User ${user.id} has not accepted the policy`);
  }
  const { suspendedUntil } = bidderRecord;
  if (suspendedUntil && suspendedUntil > new Date()) {
    throw new AppError(403, 'bidding_suspended', `User ${user.id} did not pay for a won auction`, {
      suspendedUntil,
    });
  }
  return grant;
}

function publishBid(
  context: AppContext,
  auction: Auction,
  bid: typeof bids.$inferSelect,
  bidder: UserSummary,
): void {
  const address = { channel: getAuctionChannel(auction.id), bidId: bid.id };
  publishEvent(context, bidEvent, { ...toBiddingState(auction), ...bid, ...address, type: 'bid' });
  publishEvent(context, bidderEvent, { ...address, type: 'bidder', bidder }, [bidder.id]);
}

async function isBidRecorded(context: AppContext, bid: typeof bids.$inferSelect) {
  const [stored] = await context.db.select().from(bids).where(eq(bids.id, bid.id));
  if (!stored) return false;
  const keys = ['auctionId', 'bidderId', 'amountCents'] as const;
  if (keys.every((key) => stored[key] === bid[key])) return true;
  throw new AppError(409, 'bid_id_reused', `Bid ${bid.id} exists with other values`);
}

/** Returns the auction before and after the bid; the same object for a repeated request. */
function recordBid(context: AppContext, bidder: UserSummary, auctionId: string, input: BidInput) {
  return runTransaction(context, async (context) => {
    const before = await lockAuction(context, auctionId);
    // Read under the lock, so that the bid and the close agree on which came first.
    const bid = { ...input, auctionId, bidderId: bidder.id, createdAt: new Date() };
    if (await isBidRecorded(context, bid)) return { before, after: before };
    assertAuctionOpen(before, bid.createdAt);
    assertBidAmount(before, bid.amountCents);

    const endsAt = getEndAfterBid(before.endsAt, bid.createdAt);
    const changes = {
      endsAt,
      extensionCount: before.extensionCount + (endsAt > before.endsAt ? 1 : 0),
      bidCount: before.bidCount + 1,
      currentBidCents: bid.amountCents,
      highestBidderId: bidder.id,
    };
    await context.db.insert(bids).values(bid);
    await context.db.update(auctions).set(changes).where(eq(auctions.id, auctionId));
    const after = { ...before, ...changes };
    publishBid(context, after, bid, bidder);
    return { before, after };
  });
}

export async function placeBid(
  context: AppContext,
  user: Bidder,
  auctionId: string,
  input: BidInput,
) {
  const { bidder, ownHighestBidCents } = await authorizeBid(context, user, auctionId);
  const { before, after } = await recordBid(context, bidder, auctionId, input);
  if (after === before) return toBiddingState(after);

  // After the commit, so that the next bidder does not wait for notifications.
  if (before.highestBidderId && before.highestBidderId !== user.id) {
    const outbid = buildAuctionNotification(after, 'outbid', { amountCents: input.amountCents });
    await notifyUsers(context, [before.highestBidderId], outbid);
  }
  if (ownHighestBidCents === null) await scheduleEndingReminder(context, after, [user.id]);
  return toBiddingState(after);
}
