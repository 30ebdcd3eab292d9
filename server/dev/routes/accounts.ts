import { eq, like } from 'drizzle-orm';
import { z } from 'zod';
import { rateLimits, signInCodes } from '../../src/db/schema/auth.js';
import { users } from '../../src/db/schema/users.js';
import { hashIdentifier } from '../../src/features/auth/identifier.js';
import { createAuthSession } from '../../src/features/auth/sessions.js';
import { requireFound } from '../../src/http/errors.js';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import { createUser } from '../factories.js';
import type { FakeProviders } from '../fakes/providers.js';
import { setArtworkAvatar } from '../seed/artwork.js';

export function createAccountDevRoutes({ outbox }: FakeProviders): Route[] {
  return [
    definePublicRoute({
      method: 'get',
      path: '/dev/outbox',
      operationId: 'listOutboxMessages',
      query: z.object({ recipient: z.string() }),
      response: z.array(z.object({ recipient: z.string(), body: z.string() })),
      // An unescaped "+" in a query string arrives as a space.
      handler: ({ query }) => outbox.listMessages(query.recipient.replace(' ', '+').toLowerCase()),
    }),
    definePublicRoute({
      method: 'delete',
      path: '/dev/sign-in-limits',
      operationId: 'resetSignInLimits',
      query: z.object({ identifier: z.string() }),
      async handler({ context, query }) {
        const identifierHash = hashIdentifier(context, query.identifier);
        await context.db.delete(rateLimits).where(like(rateLimits.key, `%:${identifierHash}`));
        await context.db.delete(signInCodes).where(eq(signInCodes.identifierHash, identifierHash));
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/dev/users',
      operationId: 'createDevUser',
      body: z.object({
        role: z.enum(['fan', 'star', 'applicant', 'staff']),
        displayName: z.string(),
        portrait: z
          .string()
          .regex(/^[\w-]+$/)
          .optional(),
      }),
      response: z.object({ id: z.string(), email: z.string() }),
      async handler({ context, body }) {
        const user = await createUser(context, body.role, { displayName: body.displayName });
        if (body.portrait) await setArtworkAvatar(context, user.id, body.portrait);
        return user;
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/dev/sessions',
      operationId: 'createDevSession',
      body: z.object({ email: z.string() }),
      response: z.object({ userId: z.string(), token: z.string() }),
      async handler({ context, body }) {
        const [user] = await context.db.select().from(users).where(eq(users.email, body.email));
        const userId = requireFound(user, `User ${body.email}`).id;
        return { userId, token: await createAuthSession(context, userId) };
      },
    }),
  ];
}
