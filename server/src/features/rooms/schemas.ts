import { z } from 'zod';
import { ROOM_KINDS, ROOM_ROLES } from '../../db/schema/rooms.js';
import { userSummarySchema } from '../users/summary.js';

/** After `interrupted` the app joins again; the other reasons are final. */
const closeReasonSchema = z
  .enum(['ended', 'ended_by_staff', 'removed', 'replaced', 'forbidden', 'interrupted'])
  .meta({ id: 'RoomCloseReason' });
export type RoomCloseReason = z.infer<typeof closeReasonSchema>;

const roomPublisherSchema = z
  .object({
    user: userSummarySchema,
    feedId: z.string().nullable(),
    isConnected: z.boolean(),
    isMicrophoneOn: z.boolean(),
    isCameraOn: z.boolean(),
    isMutedByHost: z.boolean(),
  })
  .meta({ id: 'RoomPublisher' });

/** These events go to one socket, and name its session instead of a channel. */
const defineSessionEvent = <Type extends string, Shape extends z.ZodRawShape>(
  componentId: string,
  type: Type,
  shape: Shape,
) => z.object({ type: z.literal(type), sessionId: z.string(), ...shape }).meta({ id: componentId });

export const roomStateEvent = defineSessionEvent('RoomStateEvent', 'room_state', {
  role: z.enum(ROOM_ROLES),
  isConnected: z.boolean(),
  isMutedByHost: z.boolean(),
  isForwarding: z.boolean(),
  connectedCount: z.number(),
  /** The other publishers who are joined. */
  publishers: z.array(roomPublisherSchema),
});

export const roomOfferEvent = defineSessionEvent('RoomOfferEvent', 'room_offer', {
  sdp: z.string(),
  tracks: z.array(
    z.object({ mid: z.string(), feedId: z.string(), kind: z.enum(['audio', 'video']) }),
  ),
});

export const roomClosedEvent = defineSessionEvent('RoomClosedEvent', 'room_closed', {
  reason: closeReasonSchema,
});

export type RoomStateEvent = z.infer<typeof roomStateEvent>;
export type RoomEvent =
  RoomStateEvent | z.infer<typeof roomOfferEvent> | z.infer<typeof roomClosedEvent>;

export const deviceStateSchema = z.object({
  isMicrophoneOn: z.boolean(),
  isCameraOn: z.boolean(),
  isReady: z.boolean().default(true),
});

export const joinInputSchema = z.object({
  roomId: z.uuid(),
  /** Chosen by the app for each attempt, so that it can match events that precede the reply. */
  sessionId: z.uuid(),
  /** The same for every attempt of one visit. */
  clientId: z.uuid(),
  /** An automatic attempt, which never replaces another device. */
  isRejoin: z.boolean(),
  ...deviceStateSchema.shape,
});
export type JoinInput = z.infer<typeof joinInputSchema>;

export const iceServerSchema = z
  .object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })
  .meta({ id: 'IceServer' });

export const liveRoomSchema = z
  .object({
    id: z.string(),
    kind: z.enum(ROOM_KINDS),
    startsAt: z.date(),
    connectedCount: z.number(),
    publishers: z.array(userSummarySchema),
  })
  .meta({ id: 'LiveRoom' });
