import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { greetingOrders, greetingSettings } from '../../db/schema/greetings.js';
import { purchases } from '../../db/schema/ledger.js';
import { AppError, requireFound } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, HOUR_MS } from '../../lib/time.js';
import type { ProductHandler } from '../ledger/product-handler.js';
import { scheduleReminder } from '../notifications/service.js';
import { assertEnoughNotice, getDueAt } from './drafts.js';
import { buildNotification, getGreetingPath, getReminderKey, notifyStar } from './events.js';
import { closeOrder, lockOrder, settleOrderJob, updateOrder } from './fulfillment.js';
import { getSettings, isQueueFull } from './offer.js';

const DUE_REMINDER_MS = 12 * HOUR_MS;

async function getOrderRow({ db }: AppContext, orderId: string) {
  const [order] = await db.select().from(greetingOrders).where(eq(greetingOrders.id, orderId));
  return requireFound(order, `Greeting order ${orderId}`);
}

async function setReserved({ db }: AppContext, orderId: string, isReserved: boolean) {
  await db.update(greetingOrders).set({ isReserved }).where(eq(greetingOrders.id, orderId));
}

export const greetingProduct: ProductHandler = {
  async getPrice(context, buyer, itemId) {
    const row = await getOrderRow(context, itemId);
    const order = requireFound(row.fanId === buyer.id ? row : null, `Greeting order ${itemId}`);
    if (order.status !== 'draft') {
      throw new AppError(409, 'already_purchased', `Greeting order ${itemId} is ${order.status}`);
    }
    const { isEnabled, priceCents } = await getSettings(context, order.starId);
    if (!isEnabled) {
      throw new AppError(409, 'item_unavailable', `Star ${order.starId} takes no greeting orders`);
    }
    assertEnoughNotice(order.dueAt);
    return {
      sellerIds: [order.starId],
      // The purchase outlives the fan's data, so it must not hold the recipient's name.
      title: '',
      path: getGreetingPath(itemId),
      amountCents: priceCents,
      paymentMethod: 'store',
      dueAt: getDueAt(order.dueAt),
    };
  },

  async reserveItem(context, { itemId }) {
    const { starId } = await getOrderRow(context, itemId);
    // The lock serializes the reservations that count against one star's cap.
    await context.db
      .select()
      .from(greetingSettings)
      .where(eq(greetingSettings.starId, starId))
      .for('no key update');
    if (await isQueueFull(context, starId)) {
      throw new AppError(409, 'greeting_queue_full', `Star ${starId} has reached maxOpenOrders`);
    }
    await setReserved(context, itemId, true);
  },

  releaseItem: (context, { itemId }) => setReserved(context, itemId, false),

  async fulfillPurchase(context, purchase) {
    const draft = await getOrderRow(context, purchase.itemId);
    const dueAt = getDueAt(draft.dueAt);
    const order = { ...draft, dueAt };
    await updateOrder(context, order, {
      status: 'paid',
      isReserved: false,
      purchaseId: purchase.id,
      dueAt,
    });
    await context.db.update(purchases).set({ dueAt }).where(eq(purchases.id, purchase.id));
    await enqueueJob(context, settleOrderJob, { orderId: order.id }, { runAt: dueAt });
    await notifyStar(context, order, 'ordered');
    await scheduleReminder(context, [order.starId], {
      ...buildNotification(order, 'dueSoon'),
      actorId: order.fanId,
      reminderKey: getReminderKey(order.id),
      deliverAt: addMilliseconds(dueAt, -DUE_REMINDER_MS),
    });
  },

  async revokeItem(context, purchase) {
    const order = await lockOrder(context, eq(greetingOrders.purchaseId, purchase.id));
    if (order) await closeOrder(context, order, { status: 'refunded' });
  },
};
