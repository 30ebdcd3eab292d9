import { z } from 'zod';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { defineSocketCommand } from '../../realtime/types.js';
import { updateSession } from './presence.js';
import { getRoomNode } from './room-node.js';
import { deviceStateSchema, iceServerSchema, joinInputSchema } from './schemas.js';
import { answerSdpSchema, offerSdpSchema } from './sdp.js';

const JOIN_RATE_LIMIT = { name: 'room_joins', maxCount: 60, windowSeconds: 60 };

const sessionSchema = z.object({ sessionId: z.uuid() });
const emptyResultSchema = z.object({});

export const roomCommands = [
  defineSocketCommand({
    name: 'room_join',
    payload: joinInputSchema,
    result: z.object({ iceServers: z.array(iceServerSchema) }),
    async handler({ context, connection, payload }) {
      await consumeRateLimit(context, JOIN_RATE_LIMIT, connection.user.id);
      await getRoomNode(context).joinRoom(connection, payload);
      return { iceServers: context.adapters.mediaServer.createIceServers(connection.user.id) };
    },
  }),
  defineSocketCommand({
    name: 'room_publish',
    payload: sessionSchema.extend({ sdp: offerSdpSchema }),
    result: z.object({ sdp: z.string() }),
    async handler({ context, connection, payload }) {
      const session = getRoomNode(context).getSession(connection, payload.sessionId);
      return { sdp: await session.publish(payload.sdp) };
    },
  }),
  defineSocketCommand({
    name: 'room_answer',
    payload: sessionSchema.extend({ sdp: answerSdpSchema }),
    result: emptyResultSchema,
    async handler({ context, connection, payload }) {
      const session = getRoomNode(context).getSession(connection, payload.sessionId);
      await session.acceptAnswer(payload.sdp);
      return {};
    },
  }),
  defineSocketCommand({
    name: 'room_set_devices',
    payload: sessionSchema.extend(deviceStateSchema.shape),
    result: emptyResultSchema,
    async handler({ context, connection, payload: { sessionId, ...devices } }) {
      const session = getRoomNode(context).getSession(connection, sessionId);
      await updateSession(context, session.options.key, devices);
      return {};
    },
  }),
  defineSocketCommand({
    name: 'room_receive_video',
    payload: sessionSchema.extend({ isEnabled: z.boolean() }),
    result: emptyResultSchema,
    async handler({ context, connection, payload }) {
      const session = getRoomNode(context).getSession(connection, payload.sessionId);
      await session.setVideoEnabled(payload.isEnabled);
      return {};
    },
  }),
  defineSocketCommand({
    name: 'room_leave',
    payload: sessionSchema,
    result: emptyResultSchema,
    async handler({ context, connection, payload }) {
      await getRoomNode(context).getSession(connection, payload.sessionId).close('interrupted');
      return {};
    },
  }),
];
