import { and, eq, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { attachMedia, getMediaVisibility } from '../media/attachments.js';
import { getAccount, publishAccountChange } from '../users/account.js';
import { toSearchName } from '../users/search-name.js';
import { hasMinimumAge } from '../users/session-user.js';
import type { onboardingInputSchema, profileInputSchema } from './schemas.js';

const MINIMUM_AGE = 13;

/** The birth date is set once, so a repeated request cannot change it. */
export async function completeOnboarding(
  context: AppContext,
  userId: string,
  { displayName, birthDate }: z.infer<typeof onboardingInputSchema>,
) {
  if (!hasMinimumAge(birthDate, MINIMUM_AGE)) {
    throw new AppError(403, 'below_minimum_age', `birthDate gives an age below ${MINIMUM_AGE}`, {
      field: 'birthDate',
    });
  }
  await context.db
    .update(users)
    .set({
      displayName,
      searchName: toSearchName(displayName),
      birthDate,
      termsAcceptedAt: new Date(),
    })
    .where(and(eq(users.id, userId), isNull(users.birthDate)));
  publishAccountChange(context, userId);
  return getAccount(context, userId);
}

/** Replaces the avatar with the pending one once that is approved; drops a rejected one. */
export async function applyPendingAvatar(
  context: AppContext,
  userId: string,
  mediaId: string,
): Promise<void> {
  const visibility = await getMediaVisibility(context, [mediaId]);
  if (visibility === 'pending') return;
  await context.db
    .update(users)
    .set({
      pendingAvatarMediaId: null,
      avatarMediaId: visibility === 'visible' ? mediaId : undefined,
    })
    .where(and(eq(users.id, userId), eq(users.pendingAvatarMediaId, mediaId)));
  publishAccountChange(context, userId);
}

export function updateProfile(
  context: AppContext,
  userId: string,
  { displayName, avatarMediaId }: z.infer<typeof profileInputSchema>,
) {
  return runTransaction(context, async (context) => {
    await context.db
      .update(users)
      .set({
        displayName,
        searchName: toSearchName(displayName),
        pendingAvatarMediaId: avatarMediaId,
      })
      .where(eq(users.id, userId));
    if (avatarMediaId) {
      await attachMedia(context, {
        ownerId: userId,
        purpose: 'avatar',
        mediaIds: [avatarMediaId],
        targetType: 'profile',
        targetId: userId,
      });
      await applyPendingAvatar(context, userId, avatarMediaId);
    }
    publishAccountChange(context, userId);
    return getAccount(context, userId);
  });
}
