import { z } from 'zod';
import type { AppContext } from '../context.js';

/** Declares a realtime event. `componentId` names its OpenAPI component and its type in the app. */
export function defineEvent<Type extends string, Shape extends z.ZodRawShape>(
  componentId: string,
  type: Type,
  shape: Shape,
) {
  return z
    .object({ type: z.literal(type), channel: z.string(), ...shape })
    .meta({ id: componentId });
}

/** Every authenticated socket is subscribed to this channel. */
export const getUserChannel = (userId: string) => `user:${userId}`;

/** Subscribers who block, or are blocked by, one of `authorIds` do not receive the event. */
export function publishEvent<Schema extends z.ZodType<{ type: string; channel: string }>>(
  context: AppContext,
  schema: Schema,
  event: z.input<Schema>,
  authorIds: string[] = [],
): void {
  const parsedEvent = schema.parse(event);
  context.eventBus.publish({
    kind: 'event',
    channel: parsedEvent.channel,
    json: JSON.stringify(parsedEvent),
    authorIds,
  });
}

/** Makes every node reload the user's session, blocks and channel access. */
export function reauthorizeUser(context: AppContext, userId: string): void {
  context.eventBus.publish({ kind: 'reauthorize', userId });
}
