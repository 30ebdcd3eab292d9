import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { purchases } from '../../db/schema/ledger.js';
import { souvenirEvents, souvenirs } from '../../db/schema/souvenirs.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { defineEvent, getUserChannel, publishEvent } from '../../realtime/publish.js';
import { recordAuditEntry } from '../audit/service.js';
import { deliverPurchase, markPurchaseShipped } from '../ledger/earnings.js';
import { refundPurchase, type RefundReason } from '../ledger/refunds.js';
import { attachMedia } from '../media/attachments.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import type { StatusInput } from './schemas.js';

export type Souvenir = typeof souvenirs.$inferSelect;
type Status = Souvenir['status'];

/** The statuses that staff can set from each status; the first is the ordinary next step. */
export const TRANSITIONS: Record<Status, Status[]> = {
  unpaid: [],
  requested: ['picked_up', 'cancelled'],
  picked_up: ['inspected', 'rejected'],
  inspected: ['at_star', 'rejected'],
  at_star: ['signed', 'rejected'],
  signed: ['out_for_delivery'],
  rejected: ['out_for_delivery'],
  out_for_delivery: ['delivered'],
  delivered: [],
  cancelled: [],
};

const isAbortStatus = (status: Status) => status === 'rejected' || status === 'cancelled';

export const souvenirNotifications = {
  picked_up: { type: 'souvenirs.pickedUp', category: 'shop' },
  inspected: { type: 'souvenirs.inspected', category: 'shop' },
  rejected: { type: 'souvenirs.rejected', category: 'shop' },
  at_star: { type: 'souvenirs.atStar', category: 'shop' },
  signed: { type: 'souvenirs.signed', category: 'shop' },
  out_for_delivery: { type: 'souvenirs.outForDelivery', category: 'shop' },
  delivered: { type: 'souvenirs.delivered', category: 'shop' },
  cancelled: { type: 'souvenirs.cancelled', category: 'shop' },
  awaitingSignature: { type: 'souvenirs.awaitingSignature', category: 'shop' },
} satisfies Record<string, NotificationKind>;

export const souvenirChangedEvent = defineEvent('SouvenirChangedEvent', 'souvenir_changed', {
  souvenirId: z.string(),
});

/** Locks the purchase first, in the order of `cancelPurchases`, so that the two cannot deadlock. */
export async function lockSouvenir({ db }: AppContext, id: string): Promise<Souvenir> {
  await db.select().from(purchases).where(eq(purchases.itemId, id)).for('no key update');
  const [souvenir] = await db
    .select()
    .from(souvenirs)
    .where(eq(souvenirs.id, id))
    .for('no key update');
  return requireFound(souvenir, `Souvenir ${id}`);
}

/** Stores a status, dates it on the timeline and tells the fan. It moves no money. */
export async function recordStatus(
  context: AppContext,
  souvenir: Souvenir,
  { tracking, ...event }: StatusInput & { staffId?: string },
): Promise<void> {
  const { id, fanId, title } = souvenir;
  const { status } = event;
  const isRejected = souvenir.isRejected || status === 'rejected';
  await context.db
    .update(souvenirs)
    .set({ ...tracking, status, isRejected, statusChangedAt: new Date() })
    .where(eq(souvenirs.id, id));
  await context.db.insert(souvenirEvents).values({ ...event, souvenirId: id });
  publishEvent(context, souvenirChangedEvent, {
    type: 'souvenir_changed',
    channel: getUserChannel(fanId),
    souvenirId: id,
  });
  if (status === 'unpaid' || status === 'requested') return;
  await notifyUsers(context, [fanId], {
    kind: souvenirNotifications[status],
    params: { title },
    path: `/souvenirs/${id}`,
  });
}

/**
 * Stops a request that is not signed yet: it is cancelled before the pickup and rejected after it,
 * so that its return is tracked. Returns the new status, if there is one.
 */
export async function abortSouvenir(context: AppContext, souvenir: Souvenir) {
  const status = TRANSITIONS[souvenir.status].find(isAbortStatus);
  if (status) await recordStatus(context, souvenir, { status });
  return status;
}

/** A cancellation refunds everything; a rejection keeps the courier fee, since the item travels. */
export async function settlePayment(
  context: AppContext,
  { id, purchaseId, starId, signingFeeCents }: Souvenir,
  status: Status,
  reason: RefundReason,
): Promise<void> {
  const paymentId = requireFound(purchaseId, `Purchase of souvenir ${id}`);
  switch (status) {
    case 'cancelled':
      return refundPurchase(context, paymentId, reason);
    case 'rejected':
      return refundPurchase(context, paymentId, reason, signingFeeCents);
    case 'out_for_delivery':
      return markPurchaseShipped(context, paymentId);
    case 'delivered':
      return deliverPurchase(context, paymentId, [{ starId, grossCents: signingFeeCents }]);
    default:
      return;
  }
}

function assertTransition(souvenir: Souvenir, { status, note }: StatusInput): void {
  if (!TRANSITIONS[souvenir.status].includes(status)) {
    throw new AppError(
      409,
      'souvenir_status_conflict',
      `Souvenir ${souvenir.id} cannot move from ${souvenir.status} to ${status}`,
    );
  }
  if (isAbortStatus(status) && !note) {
    throw new AppError(400, 'invalid_request', `note is required for status ${status}`, {
      fields: ['note'],
    });
  }
}

/** Setting the present status again does nothing, so a retried request acts once. */
export function setSouvenirStatus(
  context: AppContext,
  staffId: string,
  souvenirId: string,
  input: StatusInput,
): Promise<void> {
  const { status, mediaId } = input;
  return runTransaction(context, async (context) => {
    const souvenir = await lockSouvenir(context, souvenirId);
    if (souvenir.status === status) return;
    assertTransition(souvenir, input);
    await attachSouvenirMedia(context, staffId, souvenirId, mediaId ? [mediaId] : []);
    await recordStatus(context, souvenir, { ...input, staffId });
    await settlePayment(context, souvenir, status, 'cancelled_by_staff');
    if (status === 'at_star') {
      await notifyUsers(context, [souvenir.starId], {
        kind: souvenirNotifications.awaitingSignature,
        path: '/studio/souvenirs',
      });
    }
    await recordAuditEntry(context, {
      actorId: staffId,
      action: 'souvenir.set_status',
      targetId: souvenirId,
      details: { status },
    });
  });
}

export function attachSouvenirMedia(
  context: AppContext,
  ownerId: string,
  targetId: string,
  mediaIds: string[],
): Promise<void> {
  const target = { purpose: 'souvenir', targetType: 'souvenir', targetId } as const;
  return attachMedia(context, { ...target, ownerId, mediaIds });
}
