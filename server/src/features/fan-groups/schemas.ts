import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { REACTIONS } from '../../db/schema/fan-groups.js';
import { MAX_SLOW_MODE_SECONDS } from '../group-access/posting-rules.js';
import { groupRoleSchema, groupSummarySchema } from '../group-access/schemas.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

const MAX_MUTE_MINUTES = 30 * 24 * 60;

const messagePreviewSchema = z.object({ sender: userSummarySchema, text: z.string() });
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

export const groupSchema = z
  .object({
    ...groupSummarySchema.shape,
    memberCount: z.number(),
    slowModeSeconds: z.number(),
    isRaidModeOn: z.boolean(),
    /** This and the remaining properties describe the viewer. */
    role: groupRoleSchema,
    mutedUntil: z.date().nullable(),
    isHeldByRaidMode: z.boolean(),
    /** At most 100. */
    unreadCount: z.number(),
    lastMessage: messagePreviewSchema.nullable(),
  })
  .meta({ id: 'FanGroup' });
export type FanGroup = z.infer<typeof groupSchema>;

export const groupPageSchema = createPageSchema(groupSchema).meta({ id: 'FanGroupPage' });

export const groupQuerySchema = pageQuerySchema.extend({ scope: z.enum(['joined', 'other']) });
export type GroupQuery = z.infer<typeof groupQuerySchema>;

export const groupSettingsSchema = z
  .object({
    name: createCheckedTextSchema(40, 2, 'label').optional(),
    slowModeSeconds: z.number().int().min(0).max(MAX_SLOW_MODE_SECONDS).optional(),
    isRaidModeOn: z.boolean().optional(),
  })
  .meta({ id: 'FanGroupSettingsInput' });
export type GroupSettings = z.infer<typeof groupSettingsSchema>;

export const muteInputSchema = z
  .object({ durationMinutes: z.number().int().min(1).max(MAX_MUTE_MINUTES) })
  .meta({ id: 'GroupMuteInput' });

export const mutePageSchema = createPageSchema(
  z
    .object({ id: z.string(), user: userSummarySchema, mutedUntil: z.date() })
    .meta({ id: 'GroupMute' }),
).meta({ id: 'GroupMutePage' });

const reactionSchema = z.enum(REACTIONS).meta({ id: 'GroupReaction' });

export const reactionCountsSchema = z.array(
  z.object({ reaction: reactionSchema, count: z.number() }).meta({ id: 'GroupReactionCount' }),
);

export const reactionInputSchema = z
  .object({ reaction: reactionSchema, isSelected: z.boolean() })
  .meta({ id: 'GroupReactionInput' });
export type ReactionInput = z.infer<typeof reactionInputSchema>;

export const messageSchema = z
  .object({
    id: z.string(),
    sender: userSummarySchema,
    text: z.string(),
    replyToId: z.string().nullable(),
    /** The message of `replyToId`, if the viewer may see it. Always null in an event. */
    quote: messagePreviewSchema.nullable(),
    reactionCounts: reactionCountsSchema,
    ownReactions: z.array(reactionSchema),
    visibility: visibilitySchema,
    createdAt: z.date(),
  })
  .meta({ id: 'GroupMessage' });
export type GroupMessage = z.infer<typeof messageSchema>;

export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'GroupMessagePage' });

export const messageInputSchema = z
  .object({
    text: createCheckedTextSchema(1000),
    replyToId: z.uuid().optional(),
    ...holdableTextShape,
  })
  .meta({ id: 'GroupMessageInput' });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageParamsSchema = z.object({ groupId: z.uuid(), messageId: z.uuid() });
export type MessageKey = z.infer<typeof messageParamsSchema>;
