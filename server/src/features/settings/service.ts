import { desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { authSessions } from '../../db/schema/auth.js';
import { users, type LANGUAGES } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import type { NotificationCategory } from '../notifications/schemas.js';
import { publishRemindersChange } from '../notifications/service.js';
import { getAccount, publishAccountChange } from '../users/account.js';
import type { SessionUser } from '../users/session-user.js';

export async function setLanguage(
  context: AppContext,
  userId: string,
  language: (typeof LANGUAGES)[number],
) {
  await context.db.update(users).set({ language }).where(eq(users.id, userId));
  publishAccountChange(context, userId);
  return getAccount(context, userId);
}

export async function getNotificationSettings(context: AppContext, userId: string) {
  const [row] = await context.db
    .select({ disabledCategories: users.disabledNotificationCategories })
    .from(users)
    .where(eq(users.id, userId));
  return requireFound(row, `User ${userId}`);
}

export async function setNotificationCategoryEnabled(
  context: AppContext,
  userId: string,
  category: NotificationCategory,
  isEnabled: boolean,
) {
  const otherCategories = sql`array_remove(${users.disabledNotificationCategories}, ${category})`;
  await context.db
    .update(users)
    .set({
      disabledNotificationCategories: isEnabled
        ? otherCategories
        : sql`array_append(${otherCategories}, ${category})`,
    })
    .where(eq(users.id, userId));
  publishRemindersChange(context, [userId]);
  return getNotificationSettings(context, userId);
}

export async function listDevices(context: AppContext, user: SessionUser) {
  const sessions = await context.db
    .select()
    .from(authSessions)
    .where(eq(authSessions.userId, user.id))
    .orderBy(desc(authSessions.createdAt));
  return sessions.map((session) => ({ ...session, isCurrent: session.id === user.authSessionId }));
}
