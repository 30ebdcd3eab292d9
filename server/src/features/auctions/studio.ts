import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { auctions } from '../../db/schema/auctions.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';
import { submitListing } from '../shipments/listings.js';
import { scheduleClose } from './clock.js';
import { publishAuctionChange } from './events.js';
import { setAuctionStatus } from './offers.js';
import { getAuction, lockAuction } from './queries.js';
import type { Auction } from './rules.js';
import type { AuctionInput } from './schemas.js';

function assertTermsEditable(auction: Auction): void {
  if (auction.bidCount > 0) {
    throw new AppError(409, 'auction_terms_frozen', `Auction ${auction.id} has a bid`);
  }
  if (auction.status !== 'active') {
    throw new AppError(409, 'auction_ended', `Auction ${auction.id} is ${auction.status}`);
  }
}

/** An edit keeps the time that is left, unless it changes the duration. */
function getRemainingMs(input: AuctionInput, previous: Auction | undefined, now: Date): number {
  if (previous?.durationHours !== input.durationHours) return input.durationHours * HOUR_MS;
  return previous.endsAt.getTime() - (previous.pausedAt ?? now).getTime();
}

/** Creates or edits the auction. Its clock runs only while it is visible. */
export function saveAuction(context: AppContext, starId: string, id: string, input: AuctionInput) {
  return runTransaction(context, async (context) => {
    await lockId(context, id);
    const [previous] = await context.db
      .select()
      .from(auctions)
      .where(eq(auctions.id, id))
      .for('no key update');
    const visibility = await submitListing(context, 'auction', { ...input, id, starId }, previous);
    if (previous) assertTermsEditable(previous);

    const now = new Date();
    const endsAt = addMilliseconds(now, getRemainingMs(input, previous, now));
    const values = {
      ...input,
      visibility,
      endsAt,
      pausedAt: visibility === 'visible' ? null : now,
    };
    await context.db
      .insert(auctions)
      .values({ ...values, id, starId })
      .onConflictDoUpdate({ target: auctions.id, set: values });
    await scheduleClose(context, { id, endsAt });
    publishAuctionChange(context, id);
    return getAuction(context, starId, id);
  });
}

export function withdrawAuction(context: AppContext, starId: string, auctionId: string) {
  return runTransaction(context, async (context) => {
    const auction = await lockAuction(context, auctionId);
    requireFound(auction.starId === starId ? auction : null, `Auction ${auctionId}`);
    if (auction.status === 'withdrawn') return;
    assertTermsEditable(auction);
    await setAuctionStatus(context, auctionId, 'withdrawn');
  });
}
