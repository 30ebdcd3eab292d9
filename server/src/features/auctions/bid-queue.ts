import { eq, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { auctions, bids } from '../../db/schema/auctions.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { publishEvent } from '../../realtime/publish.js';
import type { UserSummary } from '../users/summary.js';
import { bidderEvent, bidEvent, getAuctionChannel } from './events.js';
import { lockAuction } from './queries.js';
import { applyBid, toBiddingState, type Auction, type Bid } from './rules.js';
import type { BidInput } from './schemas.js';

type BidRequest = BidInput & { bidder: UserSummary };

/** `before` and `after` are the same object for a repeated request. */
interface BidOutcome {
  before: Auction;
  after: Auction;
}

interface QueuedBid extends BidRequest {
  resolve: (outcome: BidOutcome) => void;
  reject: (error: unknown) => void;
}

const queuesByDatabase = new WeakMap<Database, Map<string, QueuedBid[]>>();

function publishBid(context: AppContext, auction: Auction, bid: Bid, bidder: UserSummary): void {
  const address = { channel: getAuctionChannel(auction.id), bidId: bid.id };
  publishEvent(context, bidEvent, { ...toBiddingState(auction), ...bid, ...address, type: 'bid' });
  publishEvent(context, bidderEvent, { ...address, type: 'bidder', bidder }, [bidder.id]);
}

function isRepeatedBid(bid: Bid, knownBids: Bid[]): boolean {
  const knownBid = knownBids.find(({ id }) => id === bid.id);
  if (!knownBid) return false;
  const keys = ['auctionId', 'bidderId', 'amountCents'] as const;
  if (keys.every((key) => knownBid[key] === bid[key])) return true;
  throw new AppError(409, 'bid_id_reused', `Bid ${bid.id} exists with other values`);
}

async function saveBids({ db }: AppContext, auction: Auction, newBids: Bid[]): Promise<void> {
  if (newBids.length === 0) return;
  const { endsAt, extensionCount, bidCount, currentBidCents, highestBidderId } = auction;
  await db.insert(bids).values(newBids);
  await db
    .update(auctions)
    .set({ endsAt, extensionCount, bidCount, currentBidCents, highestBidderId })
    .where(eq(auctions.id, auction.id));
}

/** Decides the bids in order. Returns the replies, which must wait for the commit. */
async function decideBids(context: AppContext, auctionId: string, batch: QueuedBid[]) {
  let auction = await lockAuction(context, auctionId);
  // Read under the lock, so that a bid and the close agree on which came first.
  const createdAt = new Date();
  const bidIds = batch.map(({ id }) => id);
  const storedBids = await context.db.select().from(bids).where(inArray(bids.id, bidIds));
  const newBids: Bid[] = [];

  const replies = batch.map(({ id, amountCents, bidder, resolve, reject }) => {
    const bid = { id, auctionId, amountCents, bidderId: bidder.id, createdAt };
    const before = auction;
    try {
      if (isRepeatedBid(bid, [...storedBids, ...newBids]))
        return () => resolve({ before, after: before });
      auction = applyBid(before, bid);
    } catch (error) {
      return () => reject(error);
    }
    const after = auction;
    newBids.push(bid);
    publishBid(context, after, bid, bidder);
    return () => resolve({ before, after });
  });
  await saveBids(context, auction, newBids);
  return replies;
}

async function recordBatch(context: AppContext, auctionId: string, batch: QueuedBid[]) {
  try {
    const replies = await runTransaction(context, (context) =>
      decideBids(context, auctionId, batch),
    );
    replies.forEach((sendReply) => sendReply());
  } catch (error) {
    batch.forEach(({ reject }) => reject(error));
  }
}

async function drainQueue(
  context: AppContext,
  auctionId: string,
  queues: Map<string, QueuedBid[]>,
) {
  const queue = queues.get(auctionId) ?? [];
  while (queue.length > 0) await recordBatch(context, auctionId, queue.splice(0));
  queues.delete(auctionId);
}

/**
 * Bids that arrive during an auction's transaction share the next one. A burst therefore holds one
 * connection instead of the whole pool, and reaches the viewers in few frames.
 */
export function recordBid(
  context: AppContext,
  auctionId: string,
  request: BidRequest,
): Promise<BidOutcome> {
  const queues = queuesByDatabase.get(context.db) ?? new Map<string, QueuedBid[]>();
  queuesByDatabase.set(context.db, queues);
  return new Promise((resolve, reject) => {
    const queue = queues.get(auctionId);
    if (queue) return void queue.push({ ...request, resolve, reject });
    queues.set(auctionId, [{ ...request, resolve, reject }]);
    void drainQueue(context, auctionId, queues);
  });
}
