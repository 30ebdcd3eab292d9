import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { GROUP_ACTIVITY_TYPES } from '../../db/schema/group-activities.js';
import { timeInputSchema } from '../../http/validation.js';
import { groupRoleSchema, groupSummarySchema } from '../group-access/schemas.js';
import { createMediaIdsSchema, mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

const typeSchema = z.enum(GROUP_ACTIVITY_TYPES).meta({ id: 'GroupActivityType' });

const statusSchema = z
  .enum(['scheduled', 'live', 'ended', 'cancelled'])
  .meta({ id: 'GroupActivityStatus' });
export type ActivityStatus = z.infer<typeof statusSchema>;

const sideSchema = z
  .object({
    group: groupSummarySchema,
    stance: z.string(),
    voteCount: z.number(),
    viewerRole: groupRoleSchema,
  })
  .meta({ id: 'GroupActivitySide' });

export const activitySchema = z
  .object({
    id: z.string(),
    type: typeSchema,
    title: z.string(),
    description: z.string(),
    status: statusSchema,
    startAt: z.date(),
    endAt: z.date(),
    sideA: sideSchema,
    sideB: sideSchema,
    /** Null before the end, and after a draw. */
    winnerGroupId: z.string().nullable(),
    votedGroupId: z.string().nullable(),
    voteEligibility: z.enum(['eligible', 'not_member', 'account_too_new']),
  })
  .meta({ id: 'GroupActivity' });
export type GroupActivity = z.infer<typeof activitySchema>;

export const activityPageSchema = createPageSchema(activitySchema).meta({
  id: 'GroupActivityPage',
});

export const activityQuerySchema = pageQuerySchema.extend({
  groupId: z.uuid().optional(),
  period: z.enum(['current', 'past']),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const activityParamsSchema = z.object({ activityId: z.uuid() });

export const activityInputSchema = z
  .object({
    type: typeSchema,
    title: createCheckedTextSchema(80, 1, 'label'),
    description: createCheckedTextSchema(500, 0),
    groupAId: z.uuid(),
    groupBId: z.uuid(),
    stanceA: createCheckedTextSchema(24, 0, 'label'),
    stanceB: createCheckedTextSchema(24, 0, 'label'),
    startAt: timeInputSchema,
    endAt: timeInputSchema,
  })
  .refine((input) => input.groupAId !== input.groupBId, {
    path: ['groupBId'],
    message: 'groupBId must differ from groupAId',
  })
  .refine((input) => input.startAt < input.endAt, {
    path: ['endAt'],
    message: 'endAt must be after startAt',
  })
  .refine((input) => input.type !== 'debate' || (input.stanceA !== '' && input.stanceB !== ''), {
    path: ['stanceA'],
    message: 'stanceA and stanceB are required for a debate',
  })
  .meta({ id: 'GroupActivityInput' });
export type ActivityInput = z.infer<typeof activityInputSchema>;

export const voteInputSchema = z.object({ groupId: z.uuid() }).meta({ id: 'GroupVoteInput' });

export const recordSchema = z
  .object({ winCount: z.number(), drawCount: z.number(), lossCount: z.number() })
  .meta({ id: 'FanGroupRecord' });

export const entrySchema = z
  .object({
    id: z.string(),
    groupId: z.string(),
    author: userSummarySchema,
    text: z.string(),
    media: z.array(mediaAssetSchema),
    likeCount: z.number(),
    isLiked: z.boolean(),
    visibility: visibilitySchema,
    createdAt: z.date(),
  })
  .meta({ id: 'GroupEntry' });
export type GroupEntry = z.infer<typeof entrySchema>;

export const entryPageSchema = createPageSchema(entrySchema).meta({ id: 'GroupEntryPage' });

export const entryQuerySchema = pageQuerySchema.extend({ order: z.enum(['top', 'newest']) });
export type EntryQuery = z.infer<typeof entryQuerySchema>;

export const entryParamsSchema = activityParamsSchema.extend({ entryId: z.uuid() });
export type EntryKey = z.infer<typeof entryParamsSchema>;

export const entryInputSchema = z
  .object({
    groupId: z.uuid(),
    text: createCheckedTextSchema(1000),
    mediaIds: createMediaIdsSchema(0, 1),
    ...holdableTextShape,
  })
  .meta({ id: 'GroupEntryInput' });
export type EntryInput = z.infer<typeof entryInputSchema>;

export const entryLikeInputSchema = z
  .object({ isLiked: z.boolean() })
  .meta({ id: 'GroupEntryLikeInput' });
