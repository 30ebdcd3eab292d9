import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute, type Route } from '../../http/route.js';
import { getSellingStar } from '../users/selling-star.js';
import { setSlotAlert } from './alerts.js';
import { acceptCallRules } from './book-slot.js';
import { getBookingDetail, listFanBookings, saveCallNote } from './bookings.js';
import { cancelSlot } from './cancellation.js';
import { getCallOffer, listCallHosts } from './offers.js';
import { rateCall } from './ratings.js';
import {
  bookingDetailSchema,
  bookingPageSchema,
  callHostPageSchema,
  callOfferSchema,
  noteInputSchema,
  ratingSchema,
} from './schemas.js';

const starParamsSchema = z.object({ starId: z.uuid() });
const slotParamsSchema = z.object({ slotId: z.uuid() });

export const bookingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/call-hosts',
    operationId: 'listCallHosts',
    access: 'user',
    query: pageQuerySchema,
    response: callHostPageSchema,
    handler: ({ context, user, query }) => listCallHosts(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/stars/:starId/call-offer',
    operationId: 'getCallOffer',
    access: 'user',
    params: starParamsSchema,
    response: callOfferSchema,
    handler: ({ context, user, params }) => getCallOffer(context, user.id, params.starId),
  }),
  defineRoute({
    method: 'put',
    path: '/stars/:starId/call-alert',
    operationId: 'setCallSlotAlert',
    access: 'user',
    params: starParamsSchema,
    body: z.object({ isEnabled: z.boolean() }),
    async handler({ context, user, params, body }) {
      const star = await getSellingStar(context, user.id, params.starId);
      await setSlotAlert(context, user.id, star.id, body.isEnabled);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/call-rules/acceptance',
    operationId: 'acceptCallRules',
    access: 'user',
    handler: ({ context, user }) => acceptCallRules(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/calls',
    operationId: 'listCallBookings',
    access: 'user',
    query: pageQuerySchema,
    response: bookingPageSchema,
    handler: ({ context, user, query }) => listFanBookings(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/calls/:slotId',
    operationId: 'getCallBooking',
    access: 'user',
    params: slotParamsSchema,
    response: bookingDetailSchema,
    handler: ({ context, user, params }) => getBookingDetail(context, user.id, params.slotId),
  }),
  defineRoute({
    method: 'put',
    path: '/calls/:slotId/note',
    operationId: 'saveCallNote',
    access: 'user',
    rateLimit: MESSAGE_RATE_LIMIT,
    params: slotParamsSchema,
    body: noteInputSchema,
    handler: ({ context, user, params, body }) =>
      saveCallNote(context, user.id, params.slotId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/calls/:slotId/cancellation',
    operationId: 'cancelCall',
    access: 'user',
    params: slotParamsSchema,
    handler: ({ context, user, params }) => cancelSlot(context, user.id, params.slotId),
  }),
  defineRoute({
    method: 'put',
    path: '/calls/:slotId/rating',
    operationId: 'rateCall',
    access: 'user',
    params: slotParamsSchema,
    body: ratingSchema,
    handler: ({ context, user, params, body }) => rateCall(context, user.id, params.slotId, body),
  }),
];
