import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { greetingOrders } from '../../db/schema/greetings.js';
import { purchases } from '../../db/schema/ledger.js';
import { media } from '../../db/schema/media.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { defineJob } from '../../jobs/job.js';
import { submitContent } from '../cases/submit-content.js';
import { deliverPurchase } from '../ledger/earnings.js';
import { refundPurchase } from '../ledger/refunds.js';
import { cancelReminders } from '../notifications/service.js';
import {
  getReminderKey,
  notifyFan,
  notifyStar,
  publishOrderChange,
  type GreetingOrder,
} from './events.js';
import type { DeclineReason } from './schemas.js';

export type PurchasedOrder = GreetingOrder & { purchaseId: string };

export const settleOrderJob = defineJob('settle_greeting_order', z.object({ orderId: z.uuid() }));

/** Locks the purchase first, as checkout does when it revokes one. A draft is never found. */
export async function lockOrder(
  { db }: AppContext,
  filter: SQL | undefined,
): Promise<PurchasedOrder | undefined> {
  const [row] = await db
    .select({ order: greetingOrders, purchaseId: purchases.id })
    .from(purchases)
    .innerJoin(greetingOrders, eq(greetingOrders.purchaseId, purchases.id))
    .where(filter)
    .for('no key update');
  return row && { ...row.order, purchaseId: row.purchaseId };
}

export async function updateOrder(
  context: AppContext,
  order: GreetingOrder,
  changes: Partial<GreetingOrder>,
): Promise<void> {
  await context.db.update(greetingOrders).set(changes).where(eq(greetingOrders.id, order.id));
  publishOrderChange(context, order);
}

/** The caller settles the money. An undecided video is detached, so it leaves the staff queue. */
export async function closeOrder(
  context: AppContext,
  order: GreetingOrder,
  changes: Partial<GreetingOrder> & Pick<GreetingOrder, 'status'>,
): Promise<void> {
  await updateOrder(context, order, { ...changes, closedAt: new Date() });
  await cancelReminders(context, getReminderKey(order.id));
  if (!order.videoMediaId) return;
  await context.db
    .update(media)
    .set({ targetType: null, targetId: null })
    .where(
      and(
        eq(media.id, order.videoMediaId),
        inArray(media.status, ['processing', 'pending_review']),
      ),
    );
}

async function lockStarOrder(context: AppContext, starId: string, orderId: string) {
  const isOwnOrder = and(eq(greetingOrders.id, orderId), eq(greetingOrders.starId, starId));
  return requireFound(await lockOrder(context, isOwnOrder), `Greeting order ${orderId}`);
}

function assertOrderOpen(order: GreetingOrder): void {
  if (order.status === 'paid' && order.dueAt > new Date()) return;
  throw new AppError(409, 'greeting_closed', `Greeting order ${order.id} is closed or past dueAt`);
}

/** Sends a video to review. After a rejection the star can submit another one until `dueAt`. */
export async function submitVideo(
  context: AppContext,
  starId: string,
  orderId: string,
  mediaId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const order = await lockStarOrder(context, starId, orderId);
    if (order.videoMediaId === mediaId) return;
    assertOrderOpen(order);
    if (order.videoVisibility === 'pending') {
      throw new AppError(409, 'greeting_in_review', `Order ${orderId} has a video in review`);
    }
    if (await context.db.$count(media, and(eq(media.id, mediaId), eq(media.targetId, mediaId)))) {
      throw new AppError(400, 'media_invalid', `mediaId ${mediaId} was submitted before`);
    }
    await submitContent(context, {
      targetType: 'greeting',
      targetId: mediaId,
      authorId: starId,
      text: '',
      isTextHeld: false,
      media: { purpose: 'greeting', mediaIds: [mediaId] },
    });
    await updateOrder(context, order, { videoMediaId: mediaId, videoVisibility: 'pending' });
  });
}

export async function declineOrder(
  context: AppContext,
  starId: string,
  orderId: string,
  declineReason: DeclineReason,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const order = await lockStarOrder(context, starId, orderId);
    if (order.status === 'declined') return;
    assertOrderOpen(order);
    await closeOrder(context, order, { status: 'declined', declineReason });
    await refundPurchase(context, order.purchaseId, 'cancelled_by_seller');
    await notifyFan(context, order, 'declined');
  });
}

async function deliverOrder(context: AppContext, order: PurchasedOrder): Promise<void> {
  await closeOrder(context, order, { status: 'delivered', videoVisibility: 'visible' });
  await deliverPurchase(context, order.purchaseId);
  await notifyFan(context, order, 'delivered');
  await notifyStar(context, order, 'videoApproved');
}

async function refundOverdueOrder(context: AppContext, order: PurchasedOrder): Promise<void> {
  await closeOrder(context, order, { status: 'overdue' });
  await refundPurchase(context, order.purchaseId, 'not_delivered');
  await notifyFan(context, order, 'overdue');
  await notifyStar(context, order, 'deadlineMissed');
}

/**
 * Runs after a review decision and at `dueAt`. The time of the approval decides between delivery
 * and refund, so the order in which the two jobs run makes no difference.
 */
export async function settleOrder(context: AppContext, filter: SQL): Promise<void> {
  await runTransaction(context, async (context) => {
    const order = await lockOrder(context, filter);
    if (order?.status !== 'paid') return;
    const [video] = order.videoMediaId
      ? await context.db.select().from(media).where(eq(media.id, order.videoMediaId))
      : [];

    const isApproved = video?.status === 'approved' && order.videoVisibility !== 'removed';
    if (isApproved && (video.reviewedAt ?? new Date()) <= order.dueAt) {
      await deliverOrder(context, order);
    } else if (order.dueAt <= new Date()) {
      await refundOverdueOrder(context, order);
    } else if (video?.status === 'rejected' && order.videoVisibility === 'pending') {
      await updateOrder(context, order, { videoVisibility: 'rejected' });
      await notifyStar(context, order, 'videoRejected');
    }
  });
}
