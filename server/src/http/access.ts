import type { AppContext } from '../context.js';
import { findSessionUser } from '../features/auth/sessions.js';
import type { SessionUser } from '../features/users/session-user.js';
import { AppError } from './errors.js';

/**
 * - `account`: any session, also before onboarding, while suspended or scheduled for deletion.
 * - `user`: an onboarded account without a restriction.
 * - `star`: a verified star.
 */
export type Access = 'account' | 'user' | 'star' | 'staff';

export function assertAccess(user: SessionUser, access: Access): void {
  if (access === 'account') return;
  if (user.deletionRequestedAt) {
    throw new AppError(403, 'account_deletion_scheduled', `User ${user.id} requested deletion`);
  }
  if (user.accountStatus !== 'active') {
    throw new AppError(403, 'account_suspended', `User ${user.id} is ${user.accountStatus}`);
  }
  if (user.birthDate === null) {
    throw new AppError(403, 'onboarding_required', `User ${user.id} has not completed onboarding`);
  }
  if (access === 'user' || access === user.role) return;
  if (access === 'star' && user.starStatus === 'pending') {
    throw new AppError(403, 'star_not_verified', `Star application of user ${user.id} is pending`);
  }
  throw new AppError(403, 'forbidden', `Role ${user.role} lacks ${access} access`);
}

export async function authenticateToken(
  context: AppContext,
  token: string | undefined,
  access: Access,
): Promise<SessionUser> {
  const user = token ? await findSessionUser(context, token) : undefined;
  if (!user) throw new AppError(401, 'unauthorized', 'Session token is missing or invalid');
  assertAccess(user, access);
  return user;
}
