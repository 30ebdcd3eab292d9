import { randomUUID } from 'node:crypto';
import { activities } from '../src/db/schema/activities.js';
import { paidPosts } from '../src/db/schema/paid-posts.js';
import { createMedia } from './media.js';
import type { TestServer } from './server.js';

/** Inserts a visible activity and returns its id. */
export async function createActivity(
  server: TestServer,
  starId: string,
  overrides: Partial<typeof activities.$inferInsert> = {},
) {
  const id = randomUUID();
  await server.db
    .insert(activities)
    .values({ id, starId, text: 'Hello from the studio', visibility: 'visible', ...overrides });
  return id;
}

/** Inserts an approved paid post at 299 cents and returns its id. */
export async function createPaidPost(
  server: TestServer,
  starId: string,
  overrides: Partial<typeof paidPosts.$inferInsert> = {},
) {
  const id = randomUUID();
  const mediaIds = [
    await createMedia(server, starId, 'paid_post', { targetType: 'paid_post', targetId: id }),
  ];
  await server.db.insert(paidPosts).values({
    id,
    starId,
    title: 'Backstage',
    caption: '',
    priceCents: 299,
    mediaIds,
    visibility: 'visible',
    ...overrides,
  });
  return id;
}
