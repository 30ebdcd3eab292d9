import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { paidPosts } from '../../src/db/schema/paid-posts.js';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import { createArtworkMedia } from '../seed/artwork.js';

export const postsDevRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/dev/paid-posts',
    operationId: 'createDevPaidPost',
    body: z.object({ starId: z.uuid(), title: z.string() }),
    response: z.object({ id: z.string() }),
    async handler({ context, body }) {
      const id = randomUUID();
      const mediaId = await createArtworkMedia(context, 'scene-backstage', {
        ownerId: body.starId,
        purpose: 'paid_post',
        targetType: 'paid_post',
        targetId: id,
      });
      await context.db.insert(paidPosts).values({
        ...body,
        id,
        caption: '',
        priceCents: 299,
        mediaIds: [mediaId],
        visibility: 'visible',
      });
      return { id };
    },
  }),
];
