import { eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { paidPosts } from '../../db/schema/paid-posts.js';
import { starProfiles } from '../../db/schema/stars.js';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';

async function countSubmissions({ db }: AppContext) {
  return {
    starApplicationCount: await db.$count(starProfiles, eq(starProfiles.status, 'pending')),
    paidPostCount: await db.$count(paidPosts, isNotNull(paidPosts.submittedAt)),
  };
}

export const consoleFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/staff/submission-counts',
      operationId: 'getSubmissionCounts',
      access: 'staff',
      response: z
        .object({ starApplicationCount: z.number(), paidPostCount: z.number() })
        .meta({ id: 'SubmissionCounts' }),
      handler: ({ context }) => countSubmissions(context),
    }),
  ],
};
