import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { ianaTimeZoneSchema } from '../../lib/time-zone.js';
import { writeEarningsCsv } from './csv-export.js';
import { listTodayEntries } from './day-schedule.js';
import { listEarningLines } from './lines.js';
import {
  earningsNotifications,
  getBalance,
  listBalances,
  listPayouts,
  recordPayout,
} from './payouts.js';
import {
  balancePageSchema,
  balanceQuerySchema,
  balanceSchema,
  dayScheduleSchema,
  earningPageQuerySchema,
  earningPageSchema,
  earningsQuerySchema,
  earningsSummarySchema,
  payoutInputSchema,
  payoutPageSchema,
  payoutSchema,
} from './schemas.js';
import { getEarningsSummary } from './summary.js';

const starParamsSchema = z.object({ starId: z.uuid() });

const studioRoutes = [
  defineRoute({
    method: 'get',
    path: '/studio/schedule',
    operationId: 'listTodaySchedule',
    access: 'star',
    query: z.object({ timeZone: ianaTimeZoneSchema }),
    response: dayScheduleSchema,
    handler: ({ context, user, query }) => listTodayEntries(context, user.id, query.timeZone),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/earnings/summary',
    operationId: 'getEarningsSummary',
    access: 'star',
    query: earningsQuerySchema,
    response: earningsSummarySchema,
    handler: ({ context, user, query }) => getEarningsSummary(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/earnings',
    operationId: 'listEarnings',
    access: 'star',
    query: earningPageQuerySchema,
    response: earningPageSchema,
    handler: ({ context, user, query }) => listEarningLines(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/earnings/export',
    operationId: 'exportEarnings',
    access: 'star',
    query: earningsQuerySchema,
    contentType: 'text/csv',
    handler: ({ context, user, query, response }) =>
      writeEarningsCsv(context, user.id, query, response),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/balance',
    operationId: 'getOwnBalance',
    access: 'star',
    response: balanceSchema,
    handler: ({ context, user }) => getBalance(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/studio/payouts',
    operationId: 'listOwnPayouts',
    access: 'star',
    query: pageQuerySchema,
    response: payoutPageSchema,
    handler: ({ context, user, query }) => listPayouts(context, user.id, query),
  }),
];

const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/staff/balances',
    operationId: 'listStarBalances',
    access: 'staff',
    query: balanceQuerySchema,
    response: balancePageSchema,
    handler: ({ context, query }) => listBalances(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/balances/:starId',
    operationId: 'getStarBalance',
    access: 'staff',
    params: starParamsSchema,
    response: balanceSchema,
    handler: ({ context, params }) => getBalance(context, params.starId),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/balances/:starId/payouts',
    operationId: 'listStarPayouts',
    access: 'staff',
    params: starParamsSchema,
    query: pageQuerySchema,
    response: payoutPageSchema,
    handler: ({ context, params, query }) => listPayouts(context, params.starId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/payouts/:payoutId',
    operationId: 'recordPayout',
    access: 'staff',
    params: z.object({ payoutId: z.uuid() }),
    body: payoutInputSchema,
    response: payoutSchema,
    handler: ({ context, user, params, body }) =>
      recordPayout(context, user.id, { ...body, id: params.payoutId }),
  }),
];

export const earningsFeature: Feature = {
  routes: [...studioRoutes, ...staffRoutes],
  notifications: earningsNotifications,
};
