import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { auctions, bidders } from '../../db/schema/auctions.js';
import { users } from '../../db/schema/users.js';
import { AppError, requireFound } from '../../http/errors.js';
import { notifyUsers } from '../notifications/service.js';
import { assertAdult, type SessionUser } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { recordBid } from './bid-queue.js';
import { scheduleEndingReminder } from './clock.js';
import { buildAuctionNotification } from './events.js';
import { selectOwnHighestBid } from './queries.js';
import { toBiddingState } from './rules.js';
import type { BidInput } from './schemas.js';

type Bidder = Pick<SessionUser, 'id' | 'birthDate'>;

export async function acceptAuctionPolicy(context: AppContext, user: Bidder): Promise<void> {
  assertAdult(user);
  await context.db.insert(bidders).values({ userId: user.id }).onConflictDoNothing();
}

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

export async function placeBid(
  context: AppContext,
  user: Bidder,
  auctionId: string,
  input: BidInput,
) {
  const { bidder, ownHighestBidCents } = await authorizeBid(context, user, auctionId);
  const { before, after } = await recordBid(context, auctionId, { ...input, bidder });
  if (after === before) return toBiddingState(after);

  // After the commit, so that the next bidder does not wait for notifications.
  if (before.highestBidderId && before.highestBidderId !== user.id) {
    const outbid = buildAuctionNotification(after, 'outbid', { amountCents: input.amountCents });
    await notifyUsers(context, [before.highestBidderId], outbid);
  }
  if (ownHighestBidCents === null) await scheduleEndingReminder(context, after, [user.id]);
  return toBiddingState(after);
}
