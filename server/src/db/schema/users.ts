import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';

export const ROLES = ['fan', 'star', 'staff'] as const;
export const ACCOUNT_STATUSES = ['active', 'suspended', 'banned'] as const;
export const LANGUAGES = ['en', 'es'] as const;

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    /** Becomes `star` when staff verify the star profile. */
    role: text({ enum: ROLES }).notNull().default('fan'),
    displayName: text().notNull().default(''),
    /** `displayName` without case and accents. */
    searchName: text().notNull().default(''),
    email: text().unique(),
    phone: text().unique(),
    /** Null until onboarding is complete. */
    birthDate: date(),
    termsAcceptedAt: createTimeColumn(),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    /** Always an approved upload; a new one waits in `pendingAvatarMediaId`. */
    avatarMediaId: uuid(),
    pendingAvatarMediaId: uuid(),
    accountStatus: text({ enum: ACCOUNT_STATUSES }).notNull().default('active'),
    /** Until this time the text check refuses the user's text. */
    mutedUntil: createTimeColumn(),
    disabledNotificationCategories: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    createdAt: createNowColumn(),
    deletionRequestedAt: createTimeColumn(),
  },
  (table) => [
    index('users_hidden_index')
      .on(table.id)
      .where(sql`${table.deletionRequestedAt} is not null or ${table.accountStatus} = 'banned'`),
    index('users_search_name_index').using('gin', table.searchName.op('gin_trgm_ops')),
  ],
);

/** A required reference to a user. User rows are anonymized on deletion, never removed. */
export const createUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);
