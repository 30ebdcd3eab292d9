import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../src/context.js';
import { callSlots } from '../../src/db/schema/calls.js';
import { purchases } from '../../src/db/schema/ledger.js';
import { scheduleEntries } from '../../src/db/schema/schedule.js';
import { users } from '../../src/db/schema/users.js';
import { runTransaction } from '../../src/db/transaction.js';
import { syncCall } from '../../src/features/calls/live/sync.js';
import { MIN_GAP_MIN } from '../../src/features/calls/slots.js';
import { refundItemPurchases } from '../../src/features/ledger/refunds.js';
import { removeScheduleEntries } from '../../src/features/schedule/service.js';
import { requireFound } from '../../src/http/errors.js';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../src/lib/time.js';
import { createBookedSlot, createOpenSlot } from '../call-factories.js';

const DEMO_STAR_EMAIL = 'star@footlight.test';

async function findUserId(context: AppContext, email: string): Promise<string> {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  return requireFound(user, `User ${email}`).id;
}

/** Frees the star's schedule, so that a demo call can be started again at any time. */
async function clearSchedule(context: AppContext, starId: string, from: Date, to: Date) {
  const entries = await context.db
    .select({ id: scheduleEntries.id })
    .from(scheduleEntries)
    .where(
      and(
        eq(scheduleEntries.starId, starId),
        lt(scheduleEntries.startAt, to),
        gt(scheduleEntries.endAt, from),
      ),
    );
  const ids = entries.map(({ id }) => id);
  // `lockCall` takes the purchase before the slot; the opposite order would deadlock with it.
  await context.db
    .select()
    .from(purchases)
    .where(inArray(purchases.itemId, ids))
    .for('no key update');
  await removeScheduleEntries(context, ids);
  const slots = await context.db
    .update(callSlots)
    .set({ status: 'cancelled', cancelledAt: new Date() })
    .where(and(inArray(callSlots.id, ids), inArray(callSlots.status, ['open', 'booked'])))
    .returning();
  for (const { id } of slots) {
    await refundItemPurchases(context, id, 'cancelled_by_seller');
    await syncCall(context, id);
  }
}

export const callsDevRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/dev/calls/next',
    operationId: 'getDemoCall',
    response: z.object({ id: z.string() }),
    async handler({ context }) {
      const starId = await findUserId(context, DEMO_STAR_EMAIL);
      const [slot] = await context.db
        .select()
        .from(callSlots)
        .where(and(eq(callSlots.starId, starId), eq(callSlots.status, 'booked')))
        .orderBy(callSlots.startAt)
        .limit(1);
      return requireFound(slot, `Booked call of ${DEMO_STAR_EMAIL}`);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/dev/calls',
    operationId: 'createDemoCall',
    body: z.object({
      starEmail: z.string().default(DEMO_STAR_EMAIL),
      /** `null` leaves the slot on sale. */
      fanEmail: z.string().nullable().default('fan@footlight.test'),
      startsInSeconds: z.number().default(60),
      lengthMin: z.number().default(3),
    }),
    response: z.object({ id: z.string(), startAt: z.date() }),
    async handler({ context, body: { starEmail, fanEmail, startsInSeconds, lengthMin } }) {
      const starId = await findUserId(context, starEmail);
      const startAt = addMilliseconds(new Date(), startsInSeconds * SECOND_MS);
      const endAt = addMilliseconds(startAt, (lengthMin + MIN_GAP_MIN) * MINUTE_MS);
      await runTransaction(context, (context) => clearSchedule(context, starId, startAt, endAt));
      if (fanEmail === null) return createOpenSlot(context, { starId, startAt, lengthMin });
      return createBookedSlot(context, {
        starId,
        startAt,
        lengthMin,
        fanId: await findUserId(context, fanEmail),
        note: '“Paper Moons” got me through nursing school. I’d love to hear how you wrote it.',
      });
    },
  }),
];
