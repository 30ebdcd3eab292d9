import { z } from 'zod';
import { defineEvent } from '../../realtime/publish.js';
import type { NotificationKind } from '../notifications/service.js';
import { messageSchema, reactionCountsSchema } from './schemas.js';

export const getGroupChannel = (groupId: string) => `group:${groupId}`;
export const getGroupPath = (groupId: string) => `/groups/${groupId}`;

export const messageEvent = defineEvent('GroupMessageEvent', 'message', { message: messageSchema });

export const messageWithdrawnEvent = defineEvent(
  'GroupMessageWithdrawnEvent',
  'group_message_withdrawn',
  { messageId: z.string() },
);

/** Carries no text: each client requests the message, which stays hidden from its reporters. */
export const messageRestoredEvent = defineEvent(
  'GroupMessageRestoredEvent',
  'group_message_restored',
  { messageId: z.string() },
);

export const reactionsEvent = defineEvent('GroupReactionsEvent', 'group_reactions', {
  messageId: z.string(),
  reactionCounts: reactionCountsSchema,
});

/** On the group's channel for its settings, and on a user's channel for their mute. */
export const groupChangedEvent = defineEvent('FanGroupChangedEvent', 'group_changed', {
  groupId: z.string(),
});

export const groupNotifications = {
  replied: { type: 'fanGroups.replied', category: 'groups' },
  muted: { type: 'fanGroups.muted', category: 'account' },
} satisfies Record<string, NotificationKind>;
