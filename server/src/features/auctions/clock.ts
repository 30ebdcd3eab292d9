import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { auctions, bids } from '../../db/schema/auctions.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import { cancelReminders, scheduleReminder } from '../notifications/service.js';
import { buildAuctionNotification } from './events.js';
import type { Auction } from './rules.js';

const ENDING_SOON_MS = 15 * MINUTE_MS;

export const closeAuctionJob = defineJob('close_auction', z.object({ auctionId: z.uuid() }));

const getReminderKey = (auctionId: string) => `auction:${auctionId}`;

/** A bid enqueues nothing: a job that finds `endsAt` moved schedules itself again. */
export function scheduleClose(
  context: AppContext,
  { id, endsAt }: Pick<Auction, 'id' | 'endsAt'>,
): Promise<void> {
  return enqueueJob(context, closeAuctionJob, { auctionId: id }, { runAt: endsAt, key: id });
}

export function scheduleEndingReminder(
  context: AppContext,
  auction: Auction,
  bidderIds: string[],
): Promise<void> {
  return scheduleReminder(context, bidderIds, {
    ...buildAuctionNotification(auction, 'endingSoon', { minutes: ENDING_SOON_MS / MINUTE_MS }),
    reminderKey: getReminderKey(auction.id),
    deliverAt: addMilliseconds(auction.endsAt, -ENDING_SOON_MS),
  });
}

export async function pauseAuction(context: AppContext, auction: Auction): Promise<void> {
  if (auction.status !== 'active' || auction.pausedAt) return;
  await context.db
    .update(auctions)
    .set({ pausedAt: new Date() })
    .where(eq(auctions.id, auction.id));
  await cancelReminders(context, getReminderKey(auction.id));
}

/** Gives back the time that the auction was paused. */
export async function resumeAuction(context: AppContext, auction: Auction): Promise<void> {
  if (auction.status !== 'active' || !auction.pausedAt) return;
  const endsAt = addMilliseconds(auction.endsAt, Date.now() - auction.pausedAt.getTime());
  await context.db
    .update(auctions)
    .set({ pausedAt: null, endsAt })
    .where(eq(auctions.id, auction.id));
  await scheduleClose(context, { id: auction.id, endsAt });

  const rows = await context.db
    .selectDistinct({ bidderId: bids.bidderId })
    .from(bids)
    .where(eq(bids.auctionId, auction.id));
  const bidderIds = rows.map(({ bidderId }) => bidderId);
  await scheduleEndingReminder(context, { ...auction, endsAt }, bidderIds);
}
