import { hash, randomBytes } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { definePreparedQuery } from '../../db/client.js';
import { authSessions } from '../../db/schema/auth.js';
import { starProfiles } from '../../db/schema/stars.js';
import { users } from '../../db/schema/users.js';
import { reauthorizeUser } from '../../realtime/publish.js';
import type { SessionUser } from '../users/session-user.js';

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

const getSessionUserQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      role: users.role,
      displayName: users.displayName,
      birthDate: users.birthDate,
      accountStatus: users.accountStatus,
      mutedUntil: users.mutedUntil,
      createdAt: users.createdAt,
      deletionRequestedAt: users.deletionRequestedAt,
      authSessionId: authSessions.id,
      starStatus: starProfiles.status,
    })
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .leftJoin(starProfiles, eq(starProfiles.userId, users.id))
    .where(eq(authSessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session_user'),
);

export async function findSessionUser(
  context: AppContext,
  token: string,
): Promise<SessionUser | undefined> {
  const [user] = await getSessionUserQuery(context.db).execute({ tokenHash: hashToken(token) });
  return user;
}

/** Returns the token; only its hash is stored. */
export async function createAuthSession(
  context: AppContext,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await context.db.insert(authSessions).values({ userId, deviceName, tokenHash: hashToken(token) });
  return token;
}

/** Without `authSessionId`, signs the user out on every device. */
export async function revokeAuthSessions(
  context: AppContext,
  userId: string,
  authSessionId?: string,
): Promise<void> {
  const isSession = authSessionId === undefined ? undefined : eq(authSessions.id, authSessionId);
  await context.db.delete(authSessions).where(and(eq(authSessions.userId, userId), isSession));
  reauthorizeUser(context, userId);
}
