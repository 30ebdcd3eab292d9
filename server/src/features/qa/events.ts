import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineEvent, publishEvent } from '../../realtime/publish.js';
import type { NotificationKind } from '../notifications/service.js';
import { counterShape, messageSchema } from './schemas.js';
import { getCounter, getMessage } from './threads.js';

export const qaNotifications = {
  asked: { type: 'qa.asked', category: 'bookings' },
  replied: { type: 'qa.replied', category: 'bookings' },
  declined: { type: 'qa.declined', category: 'bookings' },
  expired: { type: 'qa.expired', category: 'bookings' },
  unanswered: { type: 'qa.unanswered', category: 'bookings' },
} satisfies Record<string, NotificationKind>;

const messageEvent = defineEvent('QaMessageEvent', 'message', { qaMessage: messageSchema });
const counterEvent = defineEvent('QaCounterEvent', 'counter', counterShape);
/** Carries no text, because the message may have become invisible. */
const messageChangedEvent = defineEvent('QaMessageChangedEvent', 'qa_message_changed', {
  messageId: z.string(),
});

export const qaEvents = [messageEvent, counterEvent, messageChangedEvent];

const getThreadChannel = (threadId: string) => `qa:${threadId}`;

export async function publishMessage(context: AppContext, messageId: string): Promise<void> {
  const qaMessage = await getMessage(context, messageId);
  const channel = getThreadChannel(qaMessage.threadId);
  publishEvent(context, messageEvent, { type: 'message', channel, qaMessage }, [
    qaMessage.senderId,
  ]);
}

export function publishMessageChange(
  context: AppContext,
  message: { id: string; threadId: string },
): void {
  publishEvent(context, messageChangedEvent, {
    type: 'qa_message_changed',
    channel: getThreadChannel(message.threadId),
    messageId: message.id,
  });
}

export async function publishCounter(context: AppContext, threadId: string): Promise<void> {
  publishEvent(context, counterEvent, {
    type: 'counter',
    channel: getThreadChannel(threadId),
    ...(await getCounter(context, threadId)),
  });
}
