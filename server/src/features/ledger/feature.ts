import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { ledgerNotifications, purchaseChangedEvent } from './events.js';
import { getPurchase, listCredits, listPurchases } from './orders.js';
import { executeRefund, executeRefundJob } from './refunds.js';
import {
  creditListSchema,
  purchasePageSchema,
  purchaseQuerySchema,
  purchaseSchema,
} from './schemas.js';

export const ledgerFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/purchases',
      operationId: 'listPurchases',
      access: 'account',
      query: purchaseQuerySchema,
      response: purchasePageSchema,
      handler: ({ context, user, query }) => listPurchases(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/purchases/:purchaseId',
      operationId: 'getPurchase',
      access: 'account',
      params: z.object({ purchaseId: z.uuid() }),
      response: purchaseSchema,
      handler: ({ context, user, params }) => getPurchase(context, user.id, params.purchaseId),
    }),
    defineRoute({
      method: 'get',
      path: '/credits',
      operationId: 'listCredits',
      access: 'account',
      response: creditListSchema,
      handler: ({ context, user }) => listCredits(context, user.id),
    }),
  ],
  jobs: [handleJob(executeRefundJob, executeRefund)],
  events: [purchaseChangedEvent],
  notifications: ledgerNotifications,
};
