import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { STAR_STATUSES, starProfiles } from '../../db/schema/stars.js';
import { ACCOUNT_STATUSES, LANGUAGES, ROLES, users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import {
  defineEvent,
  getUserChannel,
  publishEvent,
  reauthorizeUser,
} from '../../realtime/publish.js';
import { ADULT_AGE, hasMinimumAge } from './session-user.js';
import { selectUserSummary, userSummarySchema } from './summary.js';

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const starStatusSchema = z.enum(STAR_STATUSES).meta({ id: 'StarStatus' });

/** The signed-in user's own record. */
export const accountSchema = z
  .object({
    ...userSummarySchema.shape,
    role: z.enum(ROLES),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    language: languageSchema,
    isOnboarded: z.boolean(),
    isAdult: z.boolean(),
    isAvatarInReview: z.boolean(),
    starStatus: z.enum(STAR_STATUSES).nullable(),
    accountStatus: z.enum(ACCOUNT_STATUSES),
    mutedUntil: z.date().nullable(),
    deletionRequestedAt: z.date().nullable(),
    createdAt: z.date(),
    /** The ISO 4217 code of every amount on this installation. */
    currency: z.string(),
  })
  .meta({ id: 'Account' });

export const accountChangedEvent = defineEvent('AccountChangedEvent', 'account_changed', {});

export async function getAccount(
  context: AppContext,
  userId: string,
): Promise<z.infer<typeof accountSchema>> {
  const [row] = await context.db
    .select({ user: users, summary: selectUserSummary(users.id), starStatus: starProfiles.status })
    .from(users)
    .leftJoin(starProfiles, eq(starProfiles.userId, users.id))
    .where(eq(users.id, userId));
  const { user, summary, starStatus } = requireFound(row, `User ${userId}`);
  return {
    ...user,
    ...summary,
    starStatus,
    isOnboarded: user.birthDate !== null,
    isAdult: hasMinimumAge(user.birthDate, ADULT_AGE),
    isAvatarInReview: user.pendingAvatarMediaId !== null,
    currency: context.config.CURRENCY,
  };
}

/** Applies a change of role, status or profile to the user's open sockets and running apps. */
export function publishAccountChange(context: AppContext, userId: string): void {
  publishEvent(context, accountChangedEvent, {
    type: 'account_changed',
    channel: getUserChannel(userId),
  });
  reauthorizeUser(context, userId);
}
