import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { userSummarySchema } from '../users/summary.js';
import { blockUser, listBlocks, unblockUser } from './service.js';

const userParamsSchema = z.object({ userId: z.uuid() });
const blockSchema = z
  .object({ id: z.string(), user: userSummarySchema, createdAt: z.date() })
  .meta({ id: 'UserBlock' });

export const blocksFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/blocks',
      operationId: 'listBlocks',
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(blockSchema).meta({ id: 'UserBlockPage' }),
      handler: ({ context, user, query }) => listBlocks(context, user.id, query),
    }),
    defineRoute({
      method: 'put',
      path: '/blocks/:userId',
      operationId: 'blockUser',
      access: 'user',
      rateLimit: { name: 'blocks', maxCount: 300, windowSeconds: 3600 },
      params: userParamsSchema,
      handler: ({ context, user, params }) => blockUser(context, user.id, params.userId),
    }),
    defineRoute({
      method: 'delete',
      path: '/blocks/:userId',
      operationId: 'unblockUser',
      access: 'user',
      params: userParamsSchema,
      handler: ({ context, user, params }) => unblockUser(context, user.id, params.userId),
    }),
  ],
};
