import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { auctions } from '../../db/schema/auctions.js';
import { runTransaction } from '../../db/transaction.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { cancelShipment, lockShipment } from '../shipments/lifecycle.js';
import { toListingContent } from '../shipments/listings.js';
import { listUnshippedShipmentIds } from '../shipments/queries.js';
import { pauseAuction, resumeAuction } from './clock.js';
import { getAuctionPath, publishAuctionChange } from './events.js';
import { cancelSale } from './offers.js';
import { lockAuction } from './queries.js';

async function cancelUnshippedSale(context: AppContext, auctionId: string): Promise<void> {
  for (const offerId of await listUnshippedShipmentIds(context, auctionId)) {
    await cancelShipment(context, await lockShipment(context, offerId), 'content_removed');
    await cancelSale(context, offerId);
  }
}

export const auctionContentHandlers: ContentHandlers<'auction'> = {
  auction: {
    async findContent(context, id, reporterId) {
      const [auction] = await context.db.select().from(auctions).where(eq(auctions.id, id));
      return toListingContent(auction, getAuctionPath(id), reporterId);
    },

    // A removed auction stays paused, so that a successful appeal can resume it.
    setVisibility: (context, id, visibility) =>
      runTransaction(context, async (context) => {
        const auction = await lockAuction(context, id);
        await context.db.update(auctions).set({ visibility }).where(eq(auctions.id, id));
        if (visibility === 'visible') await resumeAuction(context, auction);
        else await pauseAuction(context, auction);
        if (visibility === 'removed') await cancelUnshippedSale(context, id);
        publishAuctionChange(context, id);
      }),
  },
};
