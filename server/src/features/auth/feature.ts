import { lt } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { rateLimits, signInCodes } from '../../db/schema/auth.js';
import type { Feature } from '../../feature.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { parseIdentifier } from './identifier.js';
import { requestCodeInputSchema, signInResultSchema, verifyCodeInputSchema } from './schemas.js';
import { revokeAuthSessions } from './sessions.js';
import { sendSignInCode } from './sign-in-codes.js';
import { signIn } from './sign-in.js';

async function deleteExpiredCounters({ db }: AppContext): Promise<void> {
  await db
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, addMilliseconds(new Date(), -DAY_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

export const authFeature: Feature = {
  routes: [
    definePublicRoute({
      method: 'post',
      path: '/auth/code',
      operationId: 'requestCode',
      body: requestCodeInputSchema,
      handler: ({ context, body, request }) =>
        sendSignInCode(context, {
          identifier: parseIdentifier(body.identifier, body.region),
          language: body.language,
          ipAddress: request.ip ?? '',
        }),
    }),
    definePublicRoute({
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifyCode',
      body: verifyCodeInputSchema,
      response: signInResultSchema,
      handler: ({ context, body }) => signIn(context, body),
    }),
    defineRoute({
      method: 'post',
      path: '/auth/sign-out',
      operationId: 'revokeCurrentSession',
      access: 'account',
      handler: ({ context, user }) => revokeAuthSessions(context, user.id, user.authSessionId),
    }),
  ],
  jobs: [{ name: 'delete_expired_counters', schedule: '7 * * * *', runJob: deleteExpiredCounters }],
};
