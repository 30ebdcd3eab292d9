import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { queueSummarySchema } from '../shipments/schemas.js';
import {
  getSigningSummary,
  getSouvenir,
  getStaffSummary,
  listFanSouvenirs,
  listSigningQueue,
  listStaffSouvenirs,
} from './queries.js';
import { reportSigning, saveSouvenir } from './requests.js';
import {
  settingsInputSchema,
  souvenirDetailSchema,
  souvenirInputSchema,
  souvenirPageSchema,
  staffQuerySchema,
  statusInputSchema,
  termsPageSchema,
  termsSchema,
} from './schemas.js';
import { getTerms, listTerms, saveSettings } from './terms.js';
import { setSouvenirStatus, souvenirChangedEvent, souvenirNotifications } from './transitions.js';

const souvenirParamsSchema = z.object({ souvenirId: z.uuid() });

export const souvenirsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/souvenir-terms',
      operationId: 'listSouvenirTerms',
      access: 'user',
      query: pageQuerySchema,
      response: termsPageSchema,
      handler: ({ context, user, query }) => listTerms(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/stars/:starId/souvenir-terms',
      operationId: 'getSouvenirTerms',
      access: 'user',
      params: z.object({ starId: z.uuid() }),
      response: termsSchema,
      handler: ({ context, user, params }) => getTerms(context, user.id, params.starId),
    }),
    defineRoute({
      method: 'get',
      path: '/souvenirs',
      operationId: 'listSouvenirs',
      access: 'user',
      query: pageQuerySchema,
      response: souvenirPageSchema,
      handler: ({ context, user, query }) => listFanSouvenirs(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/souvenirs/:souvenirId',
      operationId: 'getSouvenir',
      access: 'account',
      params: souvenirParamsSchema,
      response: souvenirDetailSchema,
      handler: ({ context, user, params }) => getSouvenir(context, params.souvenirId, user.id),
    }),
    defineRoute({
      method: 'put',
      path: '/souvenirs/:souvenirId',
      operationId: 'saveSouvenir',
      access: 'user',
      rateLimit: MESSAGE_RATE_LIMIT,
      params: souvenirParamsSchema,
      body: souvenirInputSchema,
      handler: ({ context, user, params, body }) =>
        saveSouvenir(context, user, params.souvenirId, body),
    }),
    defineRoute({
      method: 'put',
      path: '/studio/souvenir-settings',
      operationId: 'saveSouvenirSettings',
      access: 'star',
      body: settingsInputSchema,
      handler: ({ context, user, body }) => saveSettings(context, user.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/studio/souvenirs',
      operationId: 'listSigningQueue',
      access: 'user',
      query: pageQuerySchema,
      response: souvenirPageSchema,
      handler: ({ context, user, query }) => listSigningQueue(context, user.id, query),
    }),
    defineRoute({
      method: 'post',
      path: '/studio/souvenirs/:souvenirId/signing',
      operationId: 'reportSouvenirSigned',
      access: 'star',
      params: souvenirParamsSchema,
      handler: ({ context, user, params }) => reportSigning(context, user.id, params.souvenirId),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/souvenirs',
      operationId: 'listStaffSouvenirs',
      access: 'staff',
      query: staffQuerySchema,
      response: souvenirPageSchema,
      handler: ({ context, query }) => listStaffSouvenirs(context, query),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/souvenirs/:souvenirId',
      operationId: 'getStaffSouvenir',
      access: 'staff',
      params: souvenirParamsSchema,
      response: souvenirDetailSchema,
      handler: ({ context, params }) => getSouvenir(context, params.souvenirId),
    }),
    defineRoute({
      method: 'put',
      path: '/staff/souvenirs/:souvenirId/status',
      operationId: 'setSouvenirStatus',
      access: 'staff',
      params: souvenirParamsSchema,
      body: statusInputSchema,
      handler: ({ context, user, params, body }) =>
        setSouvenirStatus(context, user.id, params.souvenirId, body),
    }),
    defineRoute({
      method: 'get',
      path: '/studio/signing-summary',
      operationId: 'getSigningSummary',
      access: 'user',
      response: queueSummarySchema,
      handler: ({ context, user }) => getSigningSummary(context, user.id),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/souvenir-summary',
      operationId: 'getSouvenirSummary',
      access: 'staff',
      response: queueSummarySchema,
      handler: ({ context }) => getStaffSummary(context),
    }),
  ],
  events: [souvenirChangedEvent],
  notifications: souvenirNotifications,
};
