import { z } from 'zod';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import type { FakeProviders } from '../fakes/providers.js';
import { fakeTransactionSchema } from '../fakes/store-gateway.js';

/** What the app's fake payment sheets call in place of a store or a card processor. */
export function createPaymentDevRoutes({ storeGateway, cardGateway }: FakeProviders): Route[] {
  return [
    definePublicRoute({
      method: 'post',
      path: '/dev/store/transactions',
      operationId: 'createStoreTransaction',
      body: fakeTransactionSchema,
      response: z.object({ storeTxId: z.string(), receipt: z.string() }),
      handler: ({ body }) => storeGateway.createTransaction(body),
    }),
    definePublicRoute({
      method: 'post',
      path: '/dev/card/payments',
      operationId: 'setCardPaymentStatus',
      body: z.object({ clientSecret: z.string(), status: z.enum(['succeeded', 'pending']) }),
      handler: ({ body }) => cardGateway.setPaymentStatus(body.clientSecret, body.status),
    }),
  ];
}
