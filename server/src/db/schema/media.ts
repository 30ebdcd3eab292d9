import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';
import { MEDIA_KINDS, MEDIA_PURPOSES, MEDIA_STATUSES } from '../../features/media/purposes.js';
import { CONTENT_TYPES } from '../../features/visibility/schemas.js';
import { createIdColumn, createNowColumn, createTimeColumn } from '../columns.js';
import { createUserIdColumn } from './users.js';

export const media = pgTable(
  'media',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn(),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    status: text({ enum: MEDIA_STATUSES }).notNull().default('processing'),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    durationMs: integer(),
    blurhash: text(),
    nudityScore: real(),
    /** A code that the app translates. */
    rejectionReason: text(),
    /** The content that uses the upload; null until it is attached. */
    targetType: text({ enum: CONTENT_TYPES }),
    targetId: uuid(),
    /** The content was hidden or deleted, so even an approved file needs a signed URL. */
    isWithheld: boolean().notNull().default(false),
    reviewedAt: createTimeColumn(),
    createdAt: createNowColumn(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.targetId),
    index()
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'pending_review'`),
  ],
);
