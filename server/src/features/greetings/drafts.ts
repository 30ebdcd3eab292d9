import { and, eq, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { AppContext } from '../../context.js';
import { greetingOrders } from '../../db/schema/greetings.js';
import { AppError } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { getSellingStar } from '../users/selling-star.js';
import type { DraftInput } from './schemas.js';

const MIN_NOTICE_MS = DAY_MS;
const MAX_DELIVERY_MS = 7 * DAY_MS;
const DRAFT_RETENTION_MS = 30 * DAY_MS;

/** The deadline of an order that is paid now. */
export function getDueAt(occasionEndAt: Date): Date {
  return new Date(Math.min(occasionEndAt.getTime(), Date.now() + MAX_DELIVERY_MS));
}

export function assertEnoughNotice(occasionEndAt: Date): void {
  if (occasionEndAt.getTime() - Date.now() >= MIN_NOTICE_MS) return;
  throw new AppError(
    400,
    'greeting_date_too_soon',
    `occasionDate ends at ${occasionEndAt.toISOString()}, less than ${MIN_NOTICE_MS} ms from now`,
    { field: 'occasionDate' },
  );
}

/** Saves the request that checkout then sells. The fan can edit it until it is paid. */
export async function saveDraft(
  context: AppContext,
  fanId: string,
  orderId: string,
  { starId, timeZone, ...request }: DraftInput,
): Promise<void> {
  await getSellingStar(context, fanId, starId);
  const dueAt = DateTime.fromISO(request.occasionDate, { zone: timeZone })
    .plus({ days: 1 })
    .startOf('day')
    .toJSDate();
  assertEnoughNotice(dueAt);

  const savedOrders = await context.db
    .insert(greetingOrders)
    .values({ id: orderId, fanId, starId, dueAt, requestVisibility: 'visible', ...request })
    .onConflictDoUpdate({
      target: greetingOrders.id,
      set: { ...request, dueAt },
      setWhere: and(
        eq(greetingOrders.fanId, fanId),
        eq(greetingOrders.starId, starId),
        eq(greetingOrders.status, 'draft'),
      ),
    })
    .returning({ id: greetingOrders.id });
  if (savedOrders.length === 0) {
    throw new AppError(409, 'already_purchased', `Order ${orderId} is not a draft of ${fanId}`);
  }
}

/** An unpaid draft holds a third person's name, so it is not kept. */
export async function deleteStaleDrafts({ db }: AppContext): Promise<void> {
  const isStale = lt(greetingOrders.createdAt, addMilliseconds(new Date(), -DRAFT_RETENTION_MS));
  await db
    .delete(greetingOrders)
    .where(and(eq(greetingOrders.status, 'draft'), eq(greetingOrders.isReserved, false), isStale));
}
