import type { AppContext } from '../../context.js';
import { recordAuditEntry } from '../audit/service.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { requireGroupModerator, type Viewer } from './access.js';

const EXCERPT_LENGTH = 60;

export const postRemovedNotification: NotificationKind = {
  type: 'fanGroups.postRemoved',
  category: 'account',
};

interface GroupPost {
  id: string;
  type: 'group_message' | 'group_entry';
  groupId: string;
  authorId: string;
  text: string;
  path: string;
}

function toExcerpt(text: string): string {
  const characters = [...text];
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…`
    : text;
}

/**
 * Returns the visibility to store when `user` deletes `post`. Anyone but the author must moderate
 * the group; that removal is audited and the author is notified.
 */
export async function authorizePostDeletion(
  context: AppContext,
  user: Viewer,
  post: GroupPost,
): Promise<'deleted' | 'removed'> {
  if (post.authorId === user.id) return 'deleted';
  await requireGroupModerator(context, user, post.groupId);
  await recordAuditEntry(context, {
    actorId: user.id,
    action: `${post.type}.remove`,
    targetId: post.id,
    details: { groupId: post.groupId },
  });
  await notifyUsers(context, [post.authorId], {
    kind: postRemovedNotification,
    params: { excerpt: toExcerpt(post.text) },
    path: post.path,
  });
  return 'removed';
}
