import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { createUserIdColumn, users } from './users.js';

export const NOTIFICATION_CATEGORIES = [
  'content',
  'bookings',
  'quizzes',
  'groups',
  'shop',
  'auditions',
  'account',
] as const;
export type NotificationParams = Record<string, string | number>;

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    /** The user who caused it. Their present name is the parameter `actorName`. */
    actorId: uuid().references(() => users.id),
    /** The content that it is about, if the recipient is not its author. */
    targetId: uuid(),
    type: text().notNull(),
    category: text({ enum: NOTIFICATION_CATEGORIES }).notNull(),
    params: jsonb().$type<NotificationParams>().notNull(),
    /** The app route that a tap opens. */
    path: text().notNull(),
    /** Set on a reminder; names the group that `cancelReminders` deletes. */
    reminderKey: text(),
    /** In the future for a reminder that is not due yet. */
    deliverAt: createNowColumn(),
    readAt: createTimeColumn(),
  },
  (table) => [
    index().on(table.userId, table.deliverAt, table.id),
    index()
      .on(table.reminderKey)
      .where(sql`${table.reminderKey} is not null`),
    index()
      .on(table.targetId)
      .where(sql`${table.targetId} is not null`),
  ],
);
