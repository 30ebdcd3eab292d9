import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import {
  adEventSchema,
  adInputSchema,
  adInventorySchema,
  staffAdPageSchema,
  staffAdSchema,
} from './schemas.js';
import {
  countAdEvent,
  deleteAd,
  getStaffAd,
  listRunningAds,
  listStaffAds,
  saveAd,
} from './service.js';

const adParamsSchema = z.object({ adId: z.uuid() });

export const adsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/ads',
      operationId: 'listAds',
      access: 'user',
      response: adInventorySchema,
      handler: async ({ context, user }) => ({ items: await listRunningAds(context, user.id) }),
    }),
    defineRoute({
      method: 'post',
      path: '/ads/:adId/events',
      operationId: 'countAdEvent',
      access: 'user',
      rateLimit: { name: 'ad_events', maxCount: 30, windowSeconds: 60 },
      params: adParamsSchema,
      body: adEventSchema,
      handler: ({ context, params, body }) => countAdEvent(context, params.adId, body),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/ads',
      operationId: 'listStaffAds',
      access: 'staff',
      query: pageQuerySchema,
      response: staffAdPageSchema,
      handler: ({ context, query }) => listStaffAds(context, query),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/ads/:adId',
      operationId: 'getStaffAd',
      access: 'staff',
      params: adParamsSchema,
      response: staffAdSchema,
      handler: ({ context, params }) => getStaffAd(context, params.adId),
    }),
    defineRoute({
      method: 'put',
      path: '/staff/ads/:adId',
      operationId: 'saveAd',
      access: 'staff',
      params: adParamsSchema,
      body: adInputSchema,
      response: staffAdSchema,
      handler: ({ context, user, params, body }) => saveAd(context, user.id, params.adId, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/staff/ads/:adId',
      operationId: 'deleteAd',
      access: 'staff',
      params: adParamsSchema,
      handler: ({ context, user, params }) => deleteAd(context, user.id, params.adId),
    }),
  ],
};
