import { z } from 'zod';

const streamSchema = z.object({
  mid: z.string(),
  type: z.string(),
  feed_id: z.string().optional(),
});

/** The properties of Janus API and VideoRoom messages that the adapter reads. */
export const janusMessageSchema = z.object({
  janus: z.string(),
  transaction: z.string().optional(),
  sender: z.number().optional(),
  data: z.object({ id: z.number() }).optional(),
  error: z.object({ code: z.number(), reason: z.string() }).optional(),
  jsep: z.object({ type: z.string(), sdp: z.string() }).optional(),
  type: z.string().optional(),
  receiving: z.boolean().optional(),
  plugindata: z
    .object({
      data: z.object({
        error_code: z.number().optional(),
        error: z.string().optional(),
        streams: z.array(streamSchema).optional(),
        rtp_stream: z.object({ video_stream_id: z.number() }).optional(),
      }),
    })
    .optional(),
});
export type JanusMessage = z.infer<typeof janusMessageSchema>;

export const VIDEOROOM_ERRORS = { noSuchRoom: 426, roomExists: 427, noSuchFeed: 428 };

export class JanusError extends Error {
  constructor(
    readonly code: number,
    reason: string | undefined,
  ) {
    super(`Janus error ${code}: ${reason}`);
  }
}

export function findJanusError({ error, plugindata }: JanusMessage): JanusError | undefined {
  if (error) return new JanusError(error.code, error.reason);
  const code = plugindata?.data.error_code;
  return code === undefined ? undefined : new JanusError(code, plugindata?.data.error);
}

/** A rejection handler that resolves to `undefined` for the given error codes. */
export const ignoreJanusErrors =
  (...codes: number[]) =>
  (error: unknown): undefined => {
    if (!(error instanceof JanusError && codes.includes(error.code))) throw error;
  };
