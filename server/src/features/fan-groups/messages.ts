import { and, eq, gt, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { groupMessages } from '../../db/schema/fan-groups.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { publishEvent } from '../../realtime/publish.js';
import { submitContent } from '../cases/submit-content.js';
import type { Viewer } from '../group-access/access.js';
import { checkPostingRules, lockAuthorPosts } from '../group-access/posting-rules.js';
import { authorizePostDeletion } from '../group-access/removal.js';
import { deleteTargetNotifications, notifyUsers } from '../notifications/service.js';
import type { Visibility } from '../visibility/schemas.js';
import {
  getGroupChannel,
  getGroupPath,
  groupNotifications,
  messageEvent,
  messageRestoredEvent,
  messageWithdrawnEvent,
} from './events.js';
import { findMessage, getMessage } from './message-queries.js';
import type { GroupMessage, MessageInput, MessageKey } from './schemas.js';

interface MessageSubmission extends MessageKey, MessageInput {
  isTextHeld: boolean;
}

/** A reply to a message that has been withdrawn in the meantime is sent as a plain message. */
async function findReplyTargetId(
  context: AppContext,
  sender: Viewer,
  { groupId, replyToId }: MessageSubmission,
): Promise<string | undefined> {
  if (replyToId === undefined) return undefined;
  return (await findMessage(context, sender, { groupId, messageId: replyToId }))?.id;
}

async function insertMessage(context: AppContext, sender: Viewer, submission: MessageSubmission) {
  const { groupId, messageId, text } = submission;
  const isOwnMessage = and(
    eq(groupMessages.senderId, sender.id),
    eq(groupMessages.groupId, groupId),
  );
  const { isHeld } = await checkPostingRules(context, {
    author: sender,
    groupId,
    text,
    listPostsSince: (since) =>
      context.db
        .select()
        .from(groupMessages)
        .where(and(isOwnMessage, gt(groupMessages.createdAt, since))),
  });
  const visibility = await submitContent(context, {
    targetType: 'group_message',
    targetId: messageId,
    authorId: sender.id,
    text,
    isTextHeld: submission.isTextHeld || isHeld,
  });
  const replyToId = await findReplyTargetId(context, sender, submission);
  const insertedRows = await context.db
    .insert(groupMessages)
    .values({ id: messageId, groupId, senderId: sender.id, text, replyToId, visibility })
    .onConflictDoNothing()
    .returning({ id: groupMessages.id });
  if (insertedRows.length === 0) {
    throw new AppError(409, 'content_locked', `messageId ${messageId} is already in use`);
  }
}

async function publishMessage(context: AppContext, groupId: string, message: GroupMessage) {
  // The quote depends on the viewer's blocks and reports, so the shared event omits it.
  publishEvent(
    context,
    messageEvent,
    { type: 'message', channel: getGroupChannel(groupId), message: { ...message, quote: null } },
    [message.sender.id],
  );

  const quotedUserId = message.quote?.sender.id;
  // Every message of the star draws many replies, so the star is not notified of them.
  if (!quotedUserId || quotedUserId === message.sender.id || quotedUserId === groupId) return;
  await notifyUsers(context, [quotedUserId], {
    kind: groupNotifications.replied,
    path: getGroupPath(groupId),
    actorId: message.sender.id,
    targetId: message.id,
  });
}

/** The app chooses `messageId`, so a retried request returns the stored message. */
export function sendMessage(
  context: AppContext,
  sender: Viewer,
  submission: MessageSubmission,
): Promise<GroupMessage> {
  return runTransaction(context, async (context) => {
    await lockAuthorPosts(context, sender.id);
    const storedMessage = await findMessage(context, sender, submission);
    if (storedMessage?.sender.id === sender.id) return storedMessage;

    await insertMessage(context, sender, submission);
    const message = await getMessage(context, sender, submission);
    if (message.visibility === 'visible')
      await publishMessage(context, submission.groupId, message);
    return message;
  });
}

/** A message that its sender deleted stays deleted, whatever staff decide about it. */
export async function setMessageVisibility(
  context: AppContext,
  messageId: string,
  visibility: Visibility,
): Promise<void> {
  const [message] = await context.db
    .update(groupMessages)
    .set({ visibility })
    .where(and(eq(groupMessages.id, messageId), ne(groupMessages.visibility, 'deleted')))
    .returning();
  if (!message) return;

  const event = { channel: getGroupChannel(message.groupId), messageId };
  if (visibility === 'visible') {
    publishEvent(context, messageRestoredEvent, { type: 'group_message_restored', ...event }, [
      message.senderId,
    ]);
    return;
  }
  publishEvent(context, messageWithdrawnEvent, { type: 'group_message_withdrawn', ...event });
  await deleteTargetNotifications(context, messageId);
}

/** The row stays, so that a report filed at the same moment still has its snapshot. */
export async function deleteMessage(
  context: AppContext,
  user: Viewer,
  key: MessageKey,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const message = await getMessage(context, user, key);
    const visibility = await authorizePostDeletion(context, user, {
      ...message,
      type: 'group_message',
      groupId: key.groupId,
      authorId: message.sender.id,
      path: getGroupPath(key.groupId),
    });
    await setMessageVisibility(context, message.id, visibility);
  });
}
