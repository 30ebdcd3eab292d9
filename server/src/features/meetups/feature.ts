import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { checkInTicket, getCheckInCounts } from './check-in.js';
import {
  checkInCountsSchema,
  checkInInputSchema,
  checkInSchema,
  meetupInputSchema,
  meetupSchema,
} from './schemas.js';
import { getMeetup, saveMeetup } from './service.js';

const meetupParamsSchema = z.object({ meetupId: z.uuid() });

export const meetupsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/meetups/:meetupId',
      operationId: 'getMeetup',
      access: 'user',
      params: meetupParamsSchema,
      response: meetupSchema,
      handler: ({ context, user, params }) => getMeetup(context, user.id, params.meetupId),
    }),
    defineRoute({
      method: 'put',
      path: '/studio/meetups/:meetupId',
      operationId: 'saveMeetup',
      access: 'star',
      rateLimit: MESSAGE_RATE_LIMIT,
      params: meetupParamsSchema,
      body: meetupInputSchema,
      response: meetupSchema,
      handler: ({ context, user, params, body, isTextHeld }) =>
        saveMeetup(context, { ...body, id: params.meetupId, starId: user.id, isTextHeld }),
    }),
    // Hermes has no `Intl.supportedValuesOf`, so the app cannot list the zones itself.
    defineRoute({
      method: 'get',
      path: '/studio/time-zones',
      operationId: 'listTimeZones',
      access: 'star',
      response: z.array(z.string()),
      handler: () => Intl.supportedValuesOf('timeZone'),
    }),
    // The next two serve the host and staff.
    defineRoute({
      method: 'get',
      path: '/meetups/:meetupId/check-ins',
      operationId: 'getCheckInCounts',
      access: 'user',
      params: meetupParamsSchema,
      response: checkInCountsSchema,
      handler: ({ context, user, params }) => getCheckInCounts(context, user, params.meetupId),
    }),
    defineRoute({
      method: 'post',
      path: '/meetups/:meetupId/check-ins',
      operationId: 'checkInTicket',
      access: 'user',
      params: meetupParamsSchema,
      body: checkInInputSchema,
      response: checkInSchema,
      handler: ({ context, user, params, body }) =>
        checkInTicket(context, user, params.meetupId, body.code),
    }),
  ],
};
