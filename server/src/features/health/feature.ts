import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { definePublicRoute } from '../../http/route.js';

export const healthFeature: Feature = {
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
      handler: () => ({ status: 'ok' as const }),
    }),
  ],
};
