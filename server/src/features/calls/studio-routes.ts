import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { ianaTimeZoneSchema } from '../../lib/time-zone.js';
import { listStarSlots, listTodayBookings } from './bookings.js';
import { getRatingSummary } from './ratings.js';
import { createSlotBatch, saveCallSettings } from './scheduling.js';
import {
  batchInputSchema,
  bookingListSchema,
  bookingPageSchema,
  ratingSummarySchema,
  settingsInputSchema,
  settingsSchema,
} from './schemas.js';
import { getCallSettings } from './slots.js';

export const studioRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/studio/call-batches/:batchId',
    operationId: 'createCallSlots',
    access: 'star',
    params: z.object({ batchId: z.uuid() }),
    body: batchInputSchema,
    response: z.object({ slotCount: z.number() }).meta({ id: 'CallBatch' }),
    handler: ({ context, user, params, body }) =>
      createSlotBatch(context, user.id, params.batchId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/call-slots',
    operationId: 'listStudioCallSlots',
    access: 'star',
    query: pageQuerySchema,
    response: bookingPageSchema,
    handler: ({ context, user, query }) => listStarSlots(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/call-agenda',
    operationId: 'listTodayCalls',
    access: 'star',
    query: z.object({ timeZone: ianaTimeZoneSchema }),
    response: bookingListSchema,
    handler: ({ context, user, query }) => listTodayBookings(context, user.id, query.timeZone),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/call-settings',
    operationId: 'getCallSettings',
    access: 'star',
    response: settingsSchema,
    handler: ({ context, user }) => getCallSettings(context, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/studio/call-settings',
    operationId: 'saveCallSettings',
    access: 'star',
    body: settingsInputSchema,
    response: settingsSchema,
    handler: ({ context, user, body }) => saveCallSettings(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/call-rating',
    operationId: 'getCallRatingSummary',
    access: 'star',
    response: ratingSummarySchema,
    handler: ({ context, user }) => getRatingSummary(context, user.id),
  }),
];
