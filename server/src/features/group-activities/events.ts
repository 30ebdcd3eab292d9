import { z } from 'zod';
import { defineEvent } from '../../realtime/publish.js';
import type { NotificationKind } from '../notifications/service.js';

export const getActivityChannel = (activityId: string) => `group_activity:${activityId}`;
export const getActivityPath = (activityId: string) => `/group-activities/${activityId}`;

export const votesEvent = defineEvent('GroupVotesEvent', 'group_votes', {
  votesA: z.number(),
  votesB: z.number(),
});

/** The activity was edited or cancelled, or has started or ended. */
export const activityChangedEvent = defineEvent(
  'GroupActivityChangedEvent',
  'group_activity_changed',
  {},
);

/** Carries no text, because each viewer's blocks and reports decide whether they see the entry. */
export const entryChangedEvent = defineEvent('GroupEntryChangedEvent', 'group_entry_changed', {
  entryId: z.string(),
  isVisible: z.boolean(),
});

export const activityNotifications = {
  live: { type: 'groupActivities.started', category: 'groups' },
  ended: { type: 'groupActivities.ended', category: 'groups' },
  cancelled: { type: 'groupActivities.cancelled', category: 'groups' },
} satisfies Record<string, NotificationKind>;
