import { z } from 'zod';

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('join'), channel: z.string().max(100) }),
  z.object({ type: z.literal('leave'), channel: z.string().max(100) }),
  z.object({
    type: z.literal('command'),
    requestId: z.number(),
    name: z.string().max(100),
    payload: z.unknown(),
  }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

const errorSchema = z.object({
  status: z.number(),
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

/** A server frame is a JSON array of these and of the features' events. */
export const gatewayEventSchemas = [
  z.object({ type: z.literal('ready') }).meta({ id: 'ReadyEvent' }),
  z.object({ type: z.literal('pong') }).meta({ id: 'PongEvent' }),
  z.object({ type: z.literal('joined'), channel: z.string() }).meta({ id: 'JoinedEvent' }),
  z
    .object({
      type: z.literal('channel_denied'),
      channel: z.string(),
      code: z.enum(['forbidden', 'channel_limit']),
    })
    .meta({ id: 'ChannelDeniedEvent' }),
  z
    .object({
      type: z.literal('command_result'),
      requestId: z.number(),
      result: z.unknown(),
      error: errorSchema.optional(),
    })
    .meta({ id: 'CommandResultEvent' }),
] as const;
export type GatewayEvent = z.infer<(typeof gatewayEventSchemas)[number]>;

export const CLOSE_CODES = {
  invalidFrame: 4400,
  unauthorized: 4401,
  authTimeout: 4408,
  rateLimited: 4429,
  internalError: 1011,
  /** Events may have been lost, so the client must reconnect and refetch. */
  restart: 1012,
};
