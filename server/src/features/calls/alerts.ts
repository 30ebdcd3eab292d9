import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { callSlotAlerts, callSlots } from '../../db/schema/calls.js';
import { runTransaction } from '../../db/transaction.js';
import { defineJob } from '../../jobs/job.js';
import { notifyUsers } from '../notifications/service.js';
import { callNotifications } from './events.js';
import { buildOnSaleFilter } from './slots.js';

export const sendSlotAlertsJob = defineJob('send_call_slot_alerts', z.object({ starId: z.uuid() }));

const buildAlertFilter = (fanId: string, starId: string) =>
  and(eq(callSlotAlerts.starId, starId), eq(callSlotAlerts.fanId, fanId));

export async function hasSlotAlert(context: AppContext, fanId: string, starId: string) {
  return (await context.db.$count(callSlotAlerts, buildAlertFilter(fanId, starId))) > 0;
}

export async function setSlotAlert(
  { db }: AppContext,
  fanId: string,
  starId: string,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await db.insert(callSlotAlerts).values({ fanId, starId }).onConflictDoNothing();
  else await db.delete(callSlotAlerts).where(buildAlertFilter(fanId, starId));
}

/** Each alert fires once, and only while a slot is on sale. */
export async function sendSlotAlerts(
  context: AppContext,
  { starId }: { starId: string },
): Promise<void> {
  const isOnSale = and(eq(callSlots.starId, starId), buildOnSaleFilter());
  if ((await context.db.$count(callSlots, isOnSale)) === 0) return;
  await runTransaction(context, async (context) => {
    const alerts = await context.db
      .delete(callSlotAlerts)
      .where(eq(callSlotAlerts.starId, starId))
      .returning();
    await notifyUsers(
      context,
      alerts.map(({ fanId }) => fanId),
      { kind: callNotifications.slotsOpened, actorId: starId, path: `/stars/${starId}/book-call` },
    );
  });
}
