import { and, eq, gt, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { notifications, type NotificationParams } from '../../db/schema/notifications.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { getUserChannel, publishEvent } from '../../realtime/publish.js';
import { buildDeliveryFilter, selectNotifications } from './inbox.js';
import { notificationEvent, remindersChangedEvent, type NotificationCategory } from './schemas.js';

/** Keeps one statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 2000;

export interface NotificationKind {
  /** `<translation namespace>.<name>`: the app shows `<namespace>:notifications.<name>`. */
  type: `${string}.${string}`;
  category: NotificationCategory;
}

export interface NotificationInput {
  kind: NotificationKind;
  /** Never a person's name: pass `actorId`, so that blocks and deletion apply. */
  params?: NotificationParams;
  path: string;
  actorId?: string;
  targetId?: string;
}

export const publishRemindersJob = defineJob(
  'publish_reminders',
  z.object({ notificationIds: z.array(z.uuid()) }),
);

export async function publishNotifications(
  context: AppContext,
  notificationIds: string[],
): Promise<void> {
  const rows = await selectNotifications(context).where(
    and(inArray(notifications.id, notificationIds), buildDeliveryFilter()),
  );
  for (const notification of rows) {
    publishEvent(context, notificationEvent, {
      type: 'notification',
      channel: getUserChannel(notification.userId),
      notification,
    });
  }
}

/** Yields the ids of each inserted batch. */
async function* insertNotifications(
  context: AppContext,
  userIds: string[],
  input: NotificationInput & { reminderKey?: string; deliverAt?: Date },
) {
  const { kind, params = {}, ...values } = input;
  for (let index = 0; index < userIds.length; index += BATCH_SIZE) {
    const rows = await context.db
      .insert(notifications)
      .values(
        userIds
          .slice(index, index + BATCH_SIZE)
          .map((userId) => ({ ...values, ...kind, params, userId })),
      )
      .returning({ id: notifications.id });
    yield rows.map(({ id }) => id);
  }
}

/** Adds a notification to each user's inbox and sends it to their open sockets. */
export async function notifyUsers(
  context: AppContext,
  userIds: string[],
  input: NotificationInput,
): Promise<void> {
  for await (const ids of insertNotifications(context, userIds, input))
    await publishNotifications(context, ids);
}

export function publishRemindersChange(context: AppContext, userIds: string[]): void {
  for (const userId of new Set(userIds)) {
    publishEvent(context, remindersChangedEvent, {
      type: 'reminders_changed',
      channel: getUserChannel(userId),
    });
  }
}

/**
 * Notifies at `deliverAt`; does nothing if that time has passed. The app also schedules the
 * reminder on the device, so that it fires while the app is closed.
 */
export async function scheduleReminder(
  context: AppContext,
  userIds: string[],
  input: NotificationInput & { reminderKey: string; deliverAt: Date },
): Promise<void> {
  if (input.deliverAt <= new Date()) return;
  for await (const notificationIds of insertNotifications(context, userIds, input)) {
    await enqueueJob(context, publishRemindersJob, { notificationIds }, { runAt: input.deliverAt });
  }
  publishRemindersChange(context, userIds);
}

/** Deletes the reminders of `reminderKey` that are not due yet: everyone's, or one user's. */
export async function cancelReminders(
  context: AppContext,
  reminderKey: string,
  userId?: string,
): Promise<void> {
  const isUser = userId === undefined ? undefined : eq(notifications.userId, userId);
  const rows = await context.db
    .delete(notifications)
    .where(
      and(
        eq(notifications.reminderKey, reminderKey),
        gt(notifications.deliverAt, new Date()),
        isUser,
      ),
    )
    .returning({ userId: notifications.userId });
  publishRemindersChange(
    context,
    rows.map((row) => row.userId),
  );
}

/** Deletes the notifications about content that is no longer visible. */
export async function deleteTargetNotifications(
  context: AppContext,
  targetId: string,
): Promise<void> {
  await context.db.delete(notifications).where(eq(notifications.targetId, targetId));
}
