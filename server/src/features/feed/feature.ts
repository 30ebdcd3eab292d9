import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { activitySchema } from '../activities/schemas.js';
import { paidPostSchema } from '../paid-posts/schemas.js';
import { listFeed } from './service.js';

const feedItemSchema = z
  .discriminatedUnion('type', [activitySchema, paidPostSchema])
  .meta({ id: 'FeedItem' });

export const feedFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/feed',
      operationId: 'listFeed',
      access: 'user',
      query: pageQuerySchema,
      response: createPageSchema(feedItemSchema).meta({ id: 'FeedPage' }),
      handler: ({ context, user, query }) => listFeed(context, user.id, query),
    }),
  ],
};
