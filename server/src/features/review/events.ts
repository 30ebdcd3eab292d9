import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineEvent, publishEvent } from '../../realtime/publish.js';
import type { Case } from '../cases/ranking.js';

/** The one channel with the prefix `moderation`. Every running app joins it. */
export const MODERATION_CHANNEL = 'moderation:00000000-0000-0000-0000-000000000000';

export const contentWithdrawnEvent = defineEvent('ContentWithdrawnEvent', 'content_withdrawn', {
  targetId: z.string(),
});

/** Lets open feeds and lists drop the item. Chat messages are withdrawn on their group's channel. */
export function publishWithdrawal(context: AppContext, { targetType, targetId }: Case): void {
  if (targetType === 'group_message') return;
  publishEvent(context, contentWithdrawnEvent, {
    type: 'content_withdrawn',
    channel: MODERATION_CHANNEL,
    targetId,
  });
}
