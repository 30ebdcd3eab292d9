import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { groupMessages, REACTIONS, type Reaction } from '../../db/schema/fan-groups.js';
import { requireFound } from '../../http/errors.js';
import { buildGroupContentFilter, type Viewer } from '../group-access/access.js';
import { selectUserSummary } from '../users/summary.js';
import type { GroupMessage, MessageKey } from './schemas.js';

const quotedMessages = alias(groupMessages, 'quoted_message');

export function buildMessageFilter(
  viewer: Viewer,
  table: Record<'id' | 'senderId' | 'visibility' | 'groupId', SQLWrapper> = groupMessages,
) {
  const { id, senderId, visibility, groupId } = table;
  return buildGroupContentFilter(viewer, { id, authorId: senderId, visibility, groupId });
}

export function toReactionCounts(counts: Partial<Record<Reaction, number>>) {
  return REACTIONS.map((reaction) => ({ reaction, count: counts[reaction] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}

function selectMessages({ db }: AppContext, viewer: Viewer) {
  return db
    .select({
      message: groupMessages,
      sender: selectUserSummary(groupMessages.senderId),
      quotedText: quotedMessages.text,
      quotedSender: selectUserSummary(quotedMessages.senderId),
      ownReactions: sql<Reaction[]>`array(
        select reaction from group_message_reactions
        where user_id = ${viewer.id} and message_id = ${groupMessages.id}
      )`,
    })
    .from(groupMessages)
    .leftJoin(
      quotedMessages,
      and(
        eq(quotedMessages.id, groupMessages.replyToId),
        buildMessageFilter(viewer, quotedMessages),
      ),
    );
}

function toMessage(row: Awaited<ReturnType<typeof selectMessages>>[number]): GroupMessage {
  return {
    ...row.message,
    sender: row.sender,
    quote: row.quotedText === null ? null : { sender: row.quotedSender, text: row.quotedText },
    reactionCounts: toReactionCounts(row.message.reactionCounts),
    ownReactions: row.ownReactions,
  };
}

export async function findMessage(
  context: AppContext,
  viewer: Viewer,
  { groupId, messageId }: MessageKey,
): Promise<GroupMessage | undefined> {
  const [row] = await selectMessages(context, viewer).where(
    and(
      eq(groupMessages.id, messageId),
      eq(groupMessages.groupId, groupId),
      buildMessageFilter(viewer),
    ),
  );
  return row && toMessage(row);
}

export async function getMessage(
  context: AppContext,
  viewer: Viewer,
  key: MessageKey,
): Promise<GroupMessage> {
  return requireFound(await findMessage(context, viewer, key), `Message ${key.messageId}`);
}

/** Newest first. */
export async function listMessages(
  context: AppContext,
  viewer: Viewer,
  groupId: string,
  query: PageQuery,
) {
  const keyset = buildKeyset(query, groupMessages.createdAt, groupMessages.id);
  const rows = await selectMessages(context, viewer)
    .where(and(eq(groupMessages.groupId, groupId), buildMessageFilter(viewer), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows.map(toMessage), query, (message) => message.createdAt);
}
