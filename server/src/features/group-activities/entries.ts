import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { groupEntries, groupEntryLikes } from '../../db/schema/group-activities.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { publishEvent } from '../../realtime/publish.js';
import { submitContent } from '../cases/submit-content.js';
import { checkPostingRules, lockAuthorPosts } from '../group-access/posting-rules.js';
import { authorizePostDeletion } from '../group-access/removal.js';
import { setMediaWithheld } from '../media/attachments.js';
import type { SessionUser } from '../users/session-user.js';
import type { Visibility } from '../visibility/schemas.js';
import { findEntry, getEntry } from './entry-queries.js';
import { entryChangedEvent, getActivityChannel, getActivityPath } from './events.js';
import { assertActivityLive, getActivity } from './queries.js';
import type { EntryInput, EntryKey, GroupEntry } from './schemas.js';
import { requireSide } from './votes.js';

interface EntrySubmission extends EntryKey, EntryInput {
  isTextHeld: boolean;
}

function publishEntryChange(context: AppContext, entry: typeof groupEntries.$inferSelect): void {
  publishEvent(context, entryChangedEvent, {
    type: 'group_entry_changed',
    channel: getActivityChannel(entry.activityId),
    entryId: entry.id,
    isVisible: entry.visibility === 'visible',
  });
}

async function insertEntry(context: AppContext, author: SessionUser, submission: EntrySubmission) {
  const { entryId, activityId, groupId, text, mediaIds } = submission;
  const isOwnEntry = and(eq(groupEntries.authorId, author.id), eq(groupEntries.groupId, groupId));
  const { isHeld } = await checkPostingRules(context, {
    author,
    groupId,
    text,
    listPostsSince: (since) =>
      context.db
        .select()
        .from(groupEntries)
        .where(and(isOwnEntry, gt(groupEntries.createdAt, since))),
  });
  const visibility = await submitContent(context, {
    targetType: 'group_entry',
    targetId: entryId,
    authorId: author.id,
    text,
    isTextHeld: submission.isTextHeld || isHeld,
    media: { purpose: 'group_entry', mediaIds },
  });
  const [entry] = await context.db
    .insert(groupEntries)
    .values({ id: entryId, activityId, groupId, authorId: author.id, text, mediaIds, visibility })
    .onConflictDoNothing()
    .returning();
  if (!entry) throw new AppError(409, 'content_locked', `entryId ${entryId} is already in use`);
  if (visibility === 'visible') publishEntryChange(context, entry);
}

/** The app chooses `entryId`, so a retried request returns the stored entry. */
export function postEntry(
  context: AppContext,
  author: SessionUser,
  submission: EntrySubmission,
): Promise<GroupEntry> {
  return runTransaction(context, async (context) => {
    await lockAuthorPosts(context, author.id);
    const storedEntry = await findEntry(context, author, submission);
    if (storedEntry?.author.id === author.id) return storedEntry;

    const activity = await getActivity(context, author, submission.activityId);
    assertActivityLive(activity);
    requireSide(activity, submission.groupId);
    await insertEntry(context, author, submission);
    return getEntry(context, author, submission);
  });
}

/** An entry that its author deleted stays deleted, whatever staff decide about it. */
export async function setEntryVisibility(
  context: AppContext,
  entryId: string,
  visibility: Visibility,
): Promise<void> {
  const [entry] = await context.db
    .update(groupEntries)
    .set({ visibility })
    .where(and(eq(groupEntries.id, entryId), ne(groupEntries.visibility, 'deleted')))
    .returning();
  if (!entry) return;
  await setMediaWithheld(context, entry.mediaIds, visibility !== 'visible');
  publishEntryChange(context, entry);
}

export async function deleteEntry(
  context: AppContext,
  user: SessionUser,
  key: EntryKey,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const entry = await getEntry(context, user, key);
    const visibility = await authorizePostDeletion(context, user, {
      ...entry,
      type: 'group_entry',
      authorId: entry.author.id,
      path: getActivityPath(key.activityId),
    });
    await setEntryVisibility(context, entry.id, visibility);
  });
}

export async function setEntryLiked(
  context: AppContext,
  user: SessionUser,
  key: EntryKey,
  isLiked: boolean,
): Promise<void> {
  const { entryId } = key;
  const { sideA, sideB } = await getActivity(context, user, key.activityId);
  if (sideA.viewerRole === 'visitor' && sideB.viewerRole === 'visitor') {
    throw new AppError(403, 'not_group_member', `User ${user.id} is in neither group`);
  }
  await getEntry(context, user, key);
  await runTransaction(context, async ({ db }) => {
    const isOwnLike = and(
      eq(groupEntryLikes.userId, user.id),
      eq(groupEntryLikes.entryId, entryId),
    );
    const { rowCount } = isLiked
      ? await db.insert(groupEntryLikes).values({ userId: user.id, entryId }).onConflictDoNothing()
      : await db.delete(groupEntryLikes).where(isOwnLike);
    if (!rowCount) return;
    await db
      .update(groupEntries)
      .set({ likeCount: sql`${groupEntries.likeCount} + ${isLiked ? 1 : -1}` })
      .where(eq(groupEntries.id, entryId));
  });
}
