import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns.js';
import { callSlots } from './calls.js';
import { media } from './media.js';
import { users } from './users.js';

/**
 * - `cut_short`: the star's side or the server lost more than a fifth of the length.
 * - `reported`: a report ended the call, and its decision settles the money.
 */
export const CALL_OUTCOMES = [
  'completed',
  'cut_short',
  'star_absent',
  'fan_absent',
  'reported',
  'ended_by_staff',
  'cancelled',
] as const;
export const CALL_PHOTO_STATUSES = ['none', 'requested', 'countdown', 'taken', 'failed'] as const;

/** The clock is not stored: `computeTimeline` derives it from the room's presence intervals. */
export const liveCalls = pgTable('live_calls', {
  slotId: uuid()
    .primaryKey()
    .references(() => callSlots.id),
  extraMinutes: integer().notNull().default(0),
  topicPromptAt: createTimeColumn(),
  /** Set when a participant ends the call before zero. */
  stopCause: text({ enum: ['hang_up', 'report'] }),
  stoppedBy: uuid().references(() => users.id),
  stoppedAt: createTimeColumn(),
  /** A frame of the participant whom `stoppedBy` reported. */
  evidenceMediaId: uuid().references(() => media.id, { onDelete: 'set null' }),
  photoStatus: text({ enum: CALL_PHOTO_STATUSES }).notNull().default('none'),
  photoRequestedBy: uuid().references(() => users.id),
  /** When the request expires, or when the countdown reaches zero. */
  photoDueAt: createTimeColumn(),
  photoMediaId: uuid().references(() => media.id, { onDelete: 'set null' }),
  /** The date printed on the photo, in the fan's time zone. */
  photoDate: text(),
  /** The remaining columns are written once, when the call is over. */
  outcome: text({ enum: CALL_OUTCOMES }),
  startedAt: createTimeColumn(),
  endedAt: createTimeColumn(),
  connectedSeconds: integer().notNull().default(0),
});
