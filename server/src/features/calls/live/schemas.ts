import { IANAZone } from 'luxon';
import { z } from 'zod';
import { CALL_OUTCOMES, CALL_PHOTO_STATUSES } from '../../../db/schema/live-calls.js';
import { mediaAssetSchema } from '../../media/schemas.js';
import { userSummarySchema } from '../../users/summary.js';
import { MAX_EXTRA_MINUTES } from './actions.js';

export const lobbyInputSchema = z
  .object({
    timeZone: z
      .string()
      .regex(/^[\w/+:-]{1,64}$/)
      .refine((name) => IANAZone.isValidZone(name), 'timeZone must be an IANA zone name'),
  })
  .meta({ id: 'CallLobbyInput' });

export const extraMinutesInputSchema = z
  .object({ extraMinutes: z.number().int().min(1).max(MAX_EXTRA_MINUTES) })
  .meta({ id: 'CallExtraMinutesInput' });

export const liveCallSchema = z
  .object({
    slotId: z.string(),
    side: z.enum(['fan', 'star']),
    /** `interrupted`: media is down and the clock runs, because the pause allowance is spent. */
    status: z.enum(['waiting', 'running', 'paused', 'interrupted', 'over']),
    partner: userSummarySchema,
    partnerStatus: z.enum(['absent', 'connected', 'in_other_call']),
    lobbyOpensAt: z.date(),
    startAt: z.date(),
    absenceDeadline: z.date(),
    /** Includes the free minutes. */
    lengthMs: z.number(),
    remainingMs: z.number(),
    /** When the clock reaches zero if nobody connects or disconnects; null before it starts. */
    endsAt: z.date().nullable(),
    namePronunciation: z.string(),
    note: z.string(),
    excludedTopics: z.array(z.string()),
    extraMinutes: z.number(),
    canAddMinute: z.boolean(),
    topicPromptAt: z.date().nullable(),
    photo: z.object({
      status: z.enum(CALL_PHOTO_STATUSES),
      isOwnRequest: z.boolean(),
      dueAt: z.date().nullable(),
    }),
    /** For the star: the next booked call whose lobby is open. */
    nextCall: z
      .object({ slotId: z.string(), startAt: z.date(), fan: userSummarySchema })
      .nullable(),
  })
  .meta({ id: 'LiveCall' });

export const callRecordSchema = z
  .object({
    /** Null until the call is over. */
    outcome: z.enum(CALL_OUTCOMES).nullable(),
    connectedSeconds: z.number(),
    lengthSeconds: z.number(),
    isRefunded: z.boolean(),
    photo: mediaAssetSchema.nullable(),
    /** The photo is being processed, or was flagged and awaits staff. */
    isPhotoPending: z.boolean(),
  })
  .meta({ id: 'CallRecord' });
