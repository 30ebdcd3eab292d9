import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { groupMessageReactions, groupMessages } from '../../db/schema/fan-groups.js';
import { runTransaction } from '../../db/transaction.js';
import { publishEvent } from '../../realtime/publish.js';
import { requireGroupReader, type Viewer } from '../group-access/access.js';
import { getGroupChannel, reactionsEvent } from './events.js';
import { getMessage, toReactionCounts } from './message-queries.js';
import type { MessageKey, ReactionInput } from './schemas.js';

/** Returns whether a row was inserted or deleted. */
async function saveReaction(
  { db }: AppContext,
  userId: string,
  messageId: string,
  { reaction, isSelected }: ReactionInput,
): Promise<boolean> {
  const isOwnReaction = and(
    eq(groupMessageReactions.userId, userId),
    eq(groupMessageReactions.messageId, messageId),
    eq(groupMessageReactions.reaction, reaction),
  );
  const changedRows = isSelected
    ? await db
        .insert(groupMessageReactions)
        .values({ userId, messageId, reaction })
        .onConflictDoNothing()
        .returning()
    : await db.delete(groupMessageReactions).where(isOwnReaction).returning();
  return changedRows.length > 0;
}

export async function setReaction(
  context: AppContext,
  user: Viewer,
  key: MessageKey,
  input: ReactionInput,
): Promise<void> {
  const { groupId, messageId } = key;
  await requireGroupReader(context, user, groupId);
  await getMessage(context, user, key);
  await runTransaction(context, async (context) => {
    if (!(await saveReaction(context, user.id, messageId, input))) return;
    const counts = groupMessages.reactionCounts;
    const count = sql`coalesce((${counts} ->> ${input.reaction})::int, 0) + ${input.isSelected ? 1 : -1}`;
    const [message] = await context.db
      .update(groupMessages)
      .set({
        reactionCounts: sql`${counts} || jsonb_build_object(${input.reaction}::text, ${count})`,
      })
      .where(eq(groupMessages.id, messageId))
      .returning();
    if (message?.visibility !== 'visible') return;
    publishEvent(context, reactionsEvent, {
      type: 'group_reactions',
      channel: getGroupChannel(groupId),
      messageId,
      reactionCounts: toReactionCounts(message.reactionCounts),
    });
  });
}
