import { eq } from 'drizzle-orm';
import { marketItems } from '../../db/schema/marketplace.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { toListingContent } from '../shipments/listings.js';
import { listUnshippedShipmentIds } from '../shipments/queries.js';
import { cancelOrder } from './orders.js';

export const marketplaceContentHandlers: ContentHandlers<'market_item'> = {
  market_item: {
    async findContent(context, id, reporterId) {
      const [item] = await context.db.select().from(marketItems).where(eq(marketItems.id, id));
      return toListingContent(item, `/market/${id}`, reporterId);
    },

    async setVisibility(context, id, visibility) {
      await context.db.update(marketItems).set({ visibility }).where(eq(marketItems.id, id));
      if (visibility !== 'removed') return;
      for (const orderId of await listUnshippedShipmentIds(context, id)) {
        await cancelOrder(context, orderId, 'content_removed');
      }
    },
  },
};
