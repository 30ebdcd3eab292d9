import { eq, or } from 'drizzle-orm';
import { greetingOrders } from '../../db/schema/greetings.js';
import type { ContentHandlers, ContentRecord } from '../cases/content-handler.js';
import { refundPurchase } from '../ledger/refunds.js';
import { isReportable } from '../visibility/reportable.js';
import { getGreetingPath, type GreetingOrder } from './events.js';
import { closeOrder, lockOrder, settleOrder, updateOrder } from './fulfillment.js';

/** A `greeting` content id is an order's, for the fan's request, or its video's. */
const buildContentFilter = (id: string) =>
  or(eq(greetingOrders.id, id), eq(greetingOrders.videoMediaId, id));

function toContent(order: GreetingOrder, id: string): ContentRecord {
  const shared = { path: getGreetingPath(order.id), audienceCount: 1 };
  if (id === order.id) {
    return {
      ...shared,
      authorId: order.fanId,
      text: `${order.recipient}\n${order.note}`,
      mediaIds: [],
      visibility: order.requestVisibility,
    };
  }
  return {
    ...shared,
    authorId: order.starId,
    text: '',
    mediaIds: [id],
    visibility: order.videoVisibility ?? 'pending',
  };
}

export const greetingContentHandlers: ContentHandlers<'greeting'> = {
  greeting: {
    async findContent(context, id, reporterId) {
      const [order] = await context.db.select().from(greetingOrders).where(buildContentFilter(id));
      if (!order || order.status === 'draft') return undefined;
      const content = toContent(order, id);
      if (!reporterId) return content;
      const isParticipant = reporterId === order.fanId || reporterId === order.starId;
      return isParticipant && isReportable(content.visibility) ? content : undefined;
    },

    async setVisibility(context, id, visibility) {
      const order = await lockOrder(context, buildContentFilter(id));
      if (!order) return;
      const isRequest = id === order.id;
      await updateOrder(
        context,
        order,
        isRequest ? { requestVisibility: visibility } : { videoVisibility: visibility },
      );

      // A removed request cannot be recorded, and a removed video is no longer the fan's to keep.
      if (visibility !== 'removed' || order.status !== (isRequest ? 'paid' : 'delivered')) return;
      await closeOrder(context, order, { status: 'refunded' });
      await refundPurchase(context, order.purchaseId, 'content_removed');
    },

    onMediaDecided: (context, id) => settleOrder(context, eq(greetingOrders.videoMediaId, id)),
  },
};
