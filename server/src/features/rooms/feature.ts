import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { roomCommands } from './commands.js';
import { startRoomNode } from './room-node.js';
import { liveRoomSchema, roomClosedEvent, roomOfferEvent, roomStateEvent } from './schemas.js';
import { destroyMediaRoomJob } from './service.js';
import { endRoomAsStaff, listLiveRooms } from './staff.js';

export const roomsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/staff/rooms',
      operationId: 'listLiveRooms',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(liveRoomSchema).meta({ id: 'LiveRoomPage' }),
      handler: ({ context, query }) => listLiveRooms(context, query),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/rooms/:roomId/end',
      operationId: 'endLiveRoom',
      access: 'staff',
      params: z.object({ roomId: z.uuid() }),
      handler: ({ context, user, params }) => endRoomAsStaff(context, user.id, params.roomId),
    }),
  ],
  socketCommands: roomCommands,
  events: [roomStateEvent, roomOfferEvent, roomClosedEvent],
  jobs: [
    handleJob(destroyMediaRoomJob, ({ adapters }, { roomId }) =>
      adapters.mediaServer.destroyRoom(roomId),
    ),
  ],
  start: (context) => Promise.resolve(startRoomNode(context)),
};
