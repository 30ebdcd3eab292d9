import { sql } from 'drizzle-orm';
import {
  bigint,
  bit,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** The text check's rule that text or a QR code in the image matched. */
    textRule: text(),
    /** 64 binary digits per sampled frame. */
    perceptualHashes: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** A code that the app translates. */
    rejectionReason: text(),
    /** The content that uses the upload; null until it is attached. */
    targetType: text({ enum: CONTENT_TYPES }),
    targetId: uuid(),
    /** The content was hidden or deleted, so even an approved file needs a signed URL. */
    isWithheld: boolean().notNull().default(false),
    reviewedAt: createTimeColumn(),
    createdAt: createNowColumn(),
    /**
     * The upload queue's ascending sort key: greetings, which have a deadline, then the highest
     * score in steps of 10%, where a text match counts as 60%, then the oldest.
     */
    reviewPriority: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(
        sql`((case when purpose = 'greeting' then 10 else 30 end) - floor(10 * greatest(nudity_score, case when text_rule is null then 0 else 0.6 end)))::bigint * 10000000000 + extract(epoch from created_at at time zone 'UTC')::bigint`,
      ),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.targetId),
    index()
      .on(table.reviewPriority, table.id)
      .where(sql`${table.status} = 'pending_review'`),
  ],
);

/** Hashes of removed media. `mediaId` is no foreign key, because a hash outlives a purged upload. */
export const blockedMediaHashes = pgTable(
  'blocked_media_hashes',
  { mediaId: uuid().notNull(), hash: bit({ dimensions: 64 }).notNull() },
  (table) => [primaryKey({ columns: [table.mediaId, table.hash] })],
);
