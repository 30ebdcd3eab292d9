import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { cancelEventAsUser } from './cancellation.js';
import { attendeesChangedEvent, hostedEventChangedEvent } from './events.js';
import { endEvent, syncEvent, syncEventJob } from './lifecycle.js';
import { seatNotifications } from './notifications.js';
import { canReadEvent, listAttendees, listHostedEvents } from './queries.js';
import { enterEventRoom, getEventRoster, moderateParticipant } from './room.js';
import { cancelSeat } from './sales.js';
import {
  attendeePageSchema,
  eventRosterSchema,
  hostedEventPageSchema,
  hostedEventQuerySchema,
  participantChangesSchema,
} from './schemas.js';

const eventParamsSchema = z.object({ eventId: z.uuid() });

export const seatsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/events',
      operationId: 'listHostedEvents',
      access: 'user',
      query: hostedEventQuerySchema,
      response: hostedEventPageSchema,
      handler: ({ context, user, query }) => listHostedEvents(context, user.id, query),
    }),
    defineRoute({
      method: 'delete',
      path: '/events/:eventId/seat',
      operationId: 'cancelSeat',
      access: 'user',
      params: eventParamsSchema,
      handler: ({ context, user, params }) => cancelSeat(context, user.id, params.eventId),
    }),
    defineRoute({
      method: 'post',
      path: '/events/:eventId/room-entry',
      operationId: 'enterEventRoom',
      access: 'user',
      params: eventParamsSchema,
      handler: ({ context, user, params }) => enterEventRoom(context, user.id, params.eventId),
    }),
    // The next two serve the host and staff.
    defineRoute({
      method: 'get',
      path: '/events/:eventId/attendees',
      operationId: 'listEventAttendees',
      access: 'user',
      params: eventParamsSchema,
      query: pageQuerySchema,
      response: attendeePageSchema,
      handler: ({ context, user, params, query }) =>
        listAttendees(context, user, params.eventId, query),
    }),
    defineRoute({
      method: 'post',
      path: '/events/:eventId/cancellation',
      operationId: 'cancelHostedEvent',
      access: 'user',
      params: eventParamsSchema,
      handler: ({ context, user, params }) => cancelEventAsUser(context, user, params.eventId),
    }),
    defineRoute({
      method: 'post',
      path: '/studio/events/:eventId/end',
      operationId: 'endHostedEvent',
      access: 'star',
      params: eventParamsSchema,
      handler: ({ context, user, params }) => endEvent(context, user.id, params.eventId),
    }),
    defineRoute({
      method: 'get',
      path: '/studio/events/:eventId/roster',
      operationId: 'getEventRoster',
      access: 'star',
      params: eventParamsSchema,
      response: eventRosterSchema,
      handler: ({ context, user, params }) => getEventRoster(context, user.id, params.eventId),
    }),
    defineRoute({
      method: 'patch',
      path: '/studio/events/:eventId/participants/:userId',
      operationId: 'moderateEventParticipant',
      access: 'star',
      params: eventParamsSchema.extend({ userId: z.uuid() }),
      body: participantChangesSchema,
      handler: ({ context, user, params, body }) =>
        moderateParticipant(context, user.id, params, body),
    }),
  ],
  jobs: [handleJob(syncEventJob, (context, { roomId }) => syncEvent(context, roomId))],
  channels: { event: (context, user, eventId) => canReadEvent(context, user.id, eventId) },
  events: [hostedEventChangedEvent, attendeesChangedEvent],
  notifications: seatNotifications,
};
