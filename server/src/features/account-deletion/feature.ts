import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { createExemptTextSchema } from '../text-check/schemas.js';
import { accountSchema } from '../users/account.js';
import { exportPersonalData } from './export.js';
import { sendDeletionForm, submitDeletionForm } from './page.js';
import { purgeAccount } from './purge.js';
import { cancelDeletion, getDeletionImpact, purgeAccountJob, requestDeletion } from './requests.js';

const impactSchema = z
  .object({
    openPurchaseCount: z.number(),
    shippedPurchaseCount: z.number(),
    openSaleCount: z.number(),
    creditCount: z.number(),
  })
  .meta({ id: 'DeletionImpact' });

const deletionFormSchema = z.object({
  identifier: createExemptTextSchema('parsed as an email address or a phone number', 254, 0),
  code: createExemptTextSchema('compared with the sign-in code', 20, 0).optional(),
});

export const accountDeletionFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/me/deletion',
      operationId: 'getDeletionImpact',
      access: 'account',
      response: impactSchema,
      handler: ({ context, user }) => getDeletionImpact(context, user.id),
    }),
    defineRoute({
      method: 'put',
      path: '/me/deletion',
      operationId: 'requestDeletion',
      access: 'account',
      handler: ({ context, user }) => requestDeletion(context, user.id),
    }),
    defineRoute({
      method: 'delete',
      path: '/me/deletion',
      operationId: 'cancelDeletion',
      access: 'account',
      response: accountSchema,
      handler: ({ context, user }) => cancelDeletion(context, user.id),
    }),
    defineRoute({
      method: 'get',
      path: '/me/export',
      operationId: 'exportPersonalData',
      access: 'account',
      rateLimit: { name: 'data_exports', maxCount: 5, windowSeconds: 3600 },
      response: z.record(z.string(), z.unknown()).meta({ id: 'PersonalDataExport' }),
      handler: ({ context, user }) => exportPersonalData(context, user.id),
    }),
    definePublicRoute({
      method: 'get',
      path: '/delete-account',
      operationId: 'getDeletionPage',
      contentType: 'text/html',
      handler: ({ request, response }) => sendDeletionForm(request, response),
    }),
    definePublicRoute({
      method: 'post',
      path: '/delete-account',
      operationId: 'submitDeletionPage',
      body: deletionFormSchema,
      contentType: 'text/html',
      handler: ({ context, body, request, response }) =>
        submitDeletionForm(context, body, request, response),
    }),
  ],
  jobs: [handleJob(purgeAccountJob, purgeAccount)],
};
