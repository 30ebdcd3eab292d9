import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import type { ContentHandler, ContentRecord } from '../cases/content-handler.js';
import type { Case } from '../cases/ranking.js';
import { getMediaVisibility, setMediaWithheld } from '../media/attachments.js';
import { deleteTargetNotifications } from '../notifications/service.js';
import { publishAccountChange } from '../users/account.js';
import type { Visibility } from '../visibility/schemas.js';
import { contentHandlers } from './content-handlers.js';
import { publishWithdrawal } from './events.js';

export function findCaseHandler({ targetType }: Case): ContentHandler | undefined {
  return targetType === 'upload' ? undefined : contentHandlers[targetType];
}

export async function findCaseContent(
  context: AppContext,
  row: Case,
): Promise<ContentRecord | undefined> {
  return findCaseHandler(row)?.findContent(context, row.targetId);
}

/** Returns the item if it had one of `fromVisibilities` and has been changed. */
async function changeVisibility(
  context: AppContext,
  row: Case,
  fromVisibilities: Visibility[],
  target: 'hidden' | 'removed' | 'released',
): Promise<ContentRecord | undefined> {
  const handler = findCaseHandler(row);
  const content = await findCaseContent(context, row);
  if (!handler?.setVisibility || !content || !fromVisibilities.includes(content.visibility))
    return undefined;

  const isWithheld = target !== 'released';
  // The media comes first, because `setVisibility` may publish an event with its URLs.
  await setMediaWithheld(context, content.mediaIds, isWithheld);
  if (isWithheld) await deleteTargetNotifications(context, row.targetId);
  const visibility = isWithheld ? target : await getMediaVisibility(context, content.mediaIds);
  await handler.setVisibility(context, row.targetId, visibility);
  if (isWithheld && content.visibility === 'visible') publishWithdrawal(context, row);
  return content;
}

/** A profile is never hidden as a whole: moderation takes down the reported avatar. */
export async function removeAvatar(context: AppContext, row: Case): Promise<void> {
  if (row.targetType !== 'profile') return;
  await setMediaWithheld(context, row.snapshot.mediaIds, true);
  await context.db
    .update(users)
    .set({ avatarMediaId: null })
    .where(and(eq(users.id, row.authorId), inArray(users.avatarMediaId, row.snapshot.mediaIds)));
  publishAccountChange(context, row.authorId);
}

async function restoreAvatar(context: AppContext, row: Case): Promise<void> {
  const avatarMediaId = row.snapshot.mediaIds.at(-1);
  if (row.targetType !== 'profile' || !avatarMediaId) return;
  await setMediaWithheld(context, [avatarMediaId], false);
  await context.db
    .update(users)
    .set({ avatarMediaId })
    .where(and(eq(users.id, row.authorId), isNull(users.avatarMediaId)));
  publishAccountChange(context, row.authorId);
}

/** Has no consequence that `releaseContent` cannot undo. */
export async function hideContent(context: AppContext, row: Case): Promise<void> {
  await changeVisibility(context, row, ['visible'], 'hidden');
}

/** Refunds the item's buyers. An item that its author deleted stays `deleted`. */
export async function removeContent(context: AppContext, row: Case): Promise<void> {
  await changeVisibility(
    context,
    row,
    ['visible', 'pending', 'rejected', 'held', 'hidden'],
    'removed',
  );
  await removeAvatar(context, row);
}

/** Makes the item as visible as its uploads allow. Returns it if that changed anything. */
export async function releaseContent(
  context: AppContext,
  row: Case,
  fromVisibilities: Visibility[],
): Promise<ContentRecord | undefined> {
  await restoreAvatar(context, row);
  return changeVisibility(context, row, fromVisibilities, 'released');
}
