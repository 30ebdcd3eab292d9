import type { Request } from 'express';
import { z } from 'zod';
import type { CardGateway, StoreGateway } from '../../adapters/types.js';
import type { AppContext } from '../../context.js';
import type { Feature } from '../../feature.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { parseInput } from '../../http/validation.js';
import { handleJob } from '../../jobs/job.js';
import { expireOrderJob } from '../ledger/pending-orders.js';
import { createExemptTextSchema } from '../text-check/schemas.js';
import { expireOrder, revokePurchase } from './cancellations.js';
import { cancelIntent, createIntent, expireIntentJob } from './intents.js';
import { confirmCardPayment, expireIntent, payWithCredit, verifyReceipt } from './payments.js';
import { intentInputSchema, intentSchema, paymentResultSchema } from './schemas.js';

const intentParamsSchema = z.object({ intentId: z.uuid() });

async function receiveNotification(
  context: AppContext,
  gateway: StoreGateway | CardGateway,
  request: Request,
): Promise<void> {
  const transactionId = await gateway.parseRefundNotification({
    headers: request.headers,
    body: parseInput(z.string(), request.body),
  });
  if (transactionId) await revokePurchase(context, transactionId);
}

export const checkoutFeature: Feature = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/purchase-intents',
      operationId: 'createPurchaseIntent',
      access: 'user',
      body: intentInputSchema,
      response: intentSchema,
      status: 201,
      handler: ({ context, user, body }) => createIntent(context, user.id, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/purchase-intents/:intentId',
      operationId: 'cancelPurchaseIntent',
      access: 'user',
      params: intentParamsSchema,
      handler: ({ context, user, params }) => cancelIntent(context, user.id, params.intentId),
    }),
    defineRoute({
      method: 'post',
      path: '/purchase-intents/:intentId/card-confirmation',
      operationId: 'confirmCardPayment',
      access: 'account',
      params: intentParamsSchema,
      response: paymentResultSchema,
      handler: ({ context, user, params }) => confirmCardPayment(context, user.id, params.intentId),
    }),
    defineRoute({
      method: 'post',
      path: '/purchase-intents/:intentId/credit-payment',
      operationId: 'payWithCredit',
      access: 'user',
      params: intentParamsSchema,
      response: paymentResultSchema,
      handler: ({ context, user, params }) => payWithCredit(context, user.id, params.intentId),
    }),
    defineRoute({
      method: 'post',
      path: '/entitlements/verify',
      operationId: 'verifyReceipt',
      access: 'account',
      body: z.object({ receipt: createExemptTextSchema('opaque store data', 100_000) }),
      response: paymentResultSchema,
      handler: ({ context, user, body }) => verifyReceipt(context, user.id, body.receipt),
    }),
    definePublicRoute({
      method: 'post',
      path: '/provider-notifications/:provider',
      operationId: 'receiveProviderNotification',
      params: z.object({ provider: z.enum(['store', 'card']) }),
      handler: ({ context, params, request }) =>
        receiveNotification(context, context.adapters[`${params.provider}Gateway`], request),
    }),
  ],
  jobs: [handleJob(expireIntentJob, expireIntent), handleJob(expireOrderJob, expireOrder)],
};
