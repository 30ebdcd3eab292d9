import { z } from 'zod';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import { addMilliseconds, SECOND_MS } from '../../src/lib/time.js';
import {
  buildMeetupInput,
  createLearningSession,
  createMeetup,
  moveEvent,
} from '../event-factories.js';
import { createPurchase } from '../factories.js';
import { createArtworkMedia } from '../seed/artwork.js';

export const eventsDevRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/dev/events',
    operationId: 'createDevEvent',
    body: z.object({
      starId: z.uuid(),
      type: z.enum(['session', 'online', 'offline']),
      buyerIds: z.array(z.uuid()).default([]),
    }),
    response: z.object({ id: z.string(), title: z.string() }),
    async handler({ context, body: { starId, type, buyerIds } }) {
      const artwork = type === 'session' ? 'scene-kitchen' : 'scene-backstage';
      const coverMediaId = await createArtworkMedia(context, artwork, {
        ownerId: starId,
        purpose: 'cover',
      });
      const event = await (type === 'session'
        ? createLearningSession(context, starId, { coverMediaId })
        : createMeetup(context, starId, { ...buildMeetupInput(type), coverMediaId }));
      for (const buyerId of buyerIds) await createPurchase(context, buyerId, event.kind, event.id);
      return event;
    },
  }),
  definePublicRoute({
    method: 'put',
    path: '/dev/events/:eventId/start',
    operationId: 'moveDevEvent',
    params: z.object({ eventId: z.uuid() }),
    body: z.object({ startsInSeconds: z.number() }),
    handler: ({ context, params, body }) =>
      moveEvent(
        context,
        params.eventId,
        addMilliseconds(new Date(), body.startsInSeconds * SECOND_MS),
      ),
  }),
];
