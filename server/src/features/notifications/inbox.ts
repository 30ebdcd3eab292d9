import { and, asc, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { notifications } from '../../db/schema/notifications.js';
import { users } from '../../db/schema/users.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_UPCOMING_REMINDERS = 50;

export function selectNotifications({ db }: AppContext) {
  return db
    .select({
      id: notifications.id,
      userId: notifications.userId,
      type: notifications.type,
      category: notifications.category,
      params: notifications.params,
      path: notifications.path,
      actor: selectUserSummary(notifications.actorId),
      isReminder: sql<boolean>`${notifications.reminderKey} is not null`,
      deliverAt: notifications.deliverAt,
      readAt: notifications.readAt,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId));
}

/** For `selectNotifications`: honors the recipient's category switches and blocks. */
export function buildDeliveryFilter() {
  return and(
    sql`${notifications.category} <> all(${users.disabledNotificationCategories})`,
    or(
      isNull(notifications.actorId),
      buildAuthorFilter(notifications.userId, notifications.actorId),
    ),
  );
}

const buildDueFilter = (userId: string) =>
  and(eq(notifications.userId, userId), lte(notifications.deliverAt, new Date()));

export async function listNotifications(context: AppContext, userId: string, query: PageQuery) {
  const keyset = buildKeyset(query, notifications.deliverAt, notifications.id);
  const rows = await selectNotifications(context)
    .where(and(buildDueFilter(userId), buildDeliveryFilter(), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.deliverAt);
}

export async function getNotificationSummary(context: AppContext, userId: string) {
  const unread = selectNotifications(context).where(
    and(buildDueFilter(userId), buildDeliveryFilter(), isNull(notifications.readAt)),
  );
  const [unreadCount, upcomingReminders] = await Promise.all([
    context.db.$count(sql`(${unread}) unread`),
    selectNotifications(context)
      .where(
        and(
          eq(notifications.userId, userId),
          gt(notifications.deliverAt, new Date()),
          buildDeliveryFilter(),
        ),
      )
      .orderBy(asc(notifications.deliverAt))
      .limit(MAX_UPCOMING_REMINDERS),
  ]);
  return { unreadCount, upcomingReminders };
}

export async function markNotificationsRead(context: AppContext, userId: string): Promise<void> {
  await context.db
    .update(notifications)
    .set({ readAt: new Date() })
    .where(and(buildDueFilter(userId), isNull(notifications.readAt)));
}
