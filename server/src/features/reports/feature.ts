import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { reportInputSchema } from './schemas.js';
import { createReport } from './service.js';

export const reportsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/reports',
      operationId: 'createReport',
      access: 'user',
      rateLimit: { name: 'reports', maxCount: 30, windowSeconds: 3600 },
      body: reportInputSchema,
      handler: ({ context, user, body }) => createReport(context, user.id, body),
    }),
  ],
};
