import { DateTime } from 'luxon';
import type { STAR_STATUSES } from '../../db/schema/stars.js';
import type { users } from '../../db/schema/users.js';
import { AppError } from '../../http/errors.js';

export const ADULT_AGE = 18;

type UserRow = typeof users.$inferSelect;

/** The caller of an authenticated request. */
export interface SessionUser extends Pick<
  UserRow,
  | 'id'
  | 'role'
  | 'displayName'
  | 'birthDate'
  | 'accountStatus'
  | 'mutedUntil'
  | 'createdAt'
  | 'deletionRequestedAt'
> {
  authSessionId: string;
  starStatus: (typeof STAR_STATUSES)[number] | null;
}

export function isUserActive(
  user: Pick<UserRow, 'accountStatus' | 'birthDate' | 'deletionRequestedAt'>,
): boolean {
  return user.accountStatus === 'active' && user.birthDate !== null && !user.deletionRequestedAt;
}

export function hasMinimumAge(birthDate: string | null, minimumAge: number): boolean {
  if (birthDate === null) return false;
  return DateTime.fromISO(birthDate, { zone: 'utc' }).plus({ years: minimumAge }) <= DateTime.utc();
}

export function assertAdult(user: Pick<UserRow, 'id' | 'birthDate'>): void {
  if (!hasMinimumAge(user.birthDate, ADULT_AGE)) {
    throw new AppError(403, 'adults_only', `User ${user.id} is younger than ${ADULT_AGE}`);
  }
}
