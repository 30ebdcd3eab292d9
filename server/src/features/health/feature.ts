import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Feature } from '../../feature.js';
import { AppError } from '../../http/errors.js';
import { definePublicRoute } from '../../http/route.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
const HEALTHY = { status: 'ok' } as const;

async function checkReadiness({ pool }: AppContext) {
  await pool.query('select from users limit 0').catch(() => {
    throw new AppError(503, 'internal_error', 'The database is unreachable or not migrated');
  });
  return HEALTHY;
}

export const healthFeature: Feature = {
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      response: healthSchema,
      handler: () => HEALTHY,
    }),
    definePublicRoute({
      method: 'get',
      path: '/ready',
      operationId: 'getReadiness',
      response: healthSchema,
      handler: ({ context }) => checkReadiness(context),
    }),
  ],
};
