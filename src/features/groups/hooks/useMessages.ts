import { useQueryClient } from '@tanstack/react-query';
import { GroupReaction, type GroupMessage } from '@/api/generated/api.schemas';
import { listGroupMessages, setGroupReaction } from '@/api/generated/fan-groups';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useChannel, useRealtimeEvents } from '@/api/useRealtime';
import { playHaptic } from '@/lib/haptics';
import { useAccount } from '@/stores/authStore';
import { createMessageCache, type MessageCache } from './messageCache';
import { groupKeys } from './useGroups';

const PAGE_SIZE = 40;

/** An event has no quote. A cached original is one that this viewer may see. */
function receiveMessage(cache: MessageCache, message: GroupMessage): void {
  if (cache.findMessage(message.id)) return;
  const original = message.replyToId === null ? undefined : cache.findMessage(message.replyToId);
  cache.saveMessage({ ...message, quote: original ?? null });
  if (message.replyToId !== null && !original) cache.fetchMessage(message.id);
}

/** The sender still sees a message that is hidden for review, with its new status. */
function withdrawMessage(cache: MessageCache, messageId: string, viewerId: string): void {
  const isOwnMessage = cache.findMessage(messageId)?.sender.id === viewerId;
  cache.removeMessage(messageId);
  if (isOwnMessage) cache.fetchMessage(messageId);
}

/** The history of the group, kept current by its channel. */
export function useMessages(groupId: string) {
  const queryClient = useQueryClient();
  const viewerId = useAccount().id;
  const cache = createMessageCache(queryClient, groupId);
  const refetchGroup = () => queryClient.invalidateQueries({ queryKey: groupKeys.group(groupId) });

  useChannel(`group:${groupId}`, (event) => {
    switch (event.type) {
      case 'joined':
        return void cache.refetchMessages();
      case 'channel_denied':
        return void refetchGroup();
      case 'message':
        // Q&A threads use the same event name.
        return 'message' in event ? receiveMessage(cache, event.message) : undefined;
      case 'group_message_withdrawn':
        return withdrawMessage(cache, event.messageId, viewerId);
      case 'group_message_restored':
        return cache.fetchMessage(event.messageId);
      case 'group_reactions':
        return cache.patchMessage(event.messageId, { reactionCounts: event.reactionCounts });
    }
  });
  // A mute arrives on the user's own channel.
  useRealtimeEvents((event) => {
    if (event.type === 'group_changed' && event.groupId === groupId) void refetchGroup();
  });

  return usePagedQuery(groupKeys.messages(groupId), (cursor) =>
    listGroupMessages(groupId, { cursor, limit: PAGE_SIZE }),
  );
}

function toggleReaction(message: GroupMessage, reaction: GroupReaction): Partial<GroupMessage> {
  const wasSelected = message.ownReactions.includes(reaction);
  const hasCount = message.reactionCounts.some((entry) => entry.reaction === reaction);
  const reactionCounts = [...message.reactionCounts, ...(hasCount ? [] : [{ reaction, count: 0 }])];
  return {
    ownReactions: wasSelected
      ? message.ownReactions.filter((ownReaction) => ownReaction !== reaction)
      : [...message.ownReactions, reaction],
    reactionCounts: reactionCounts
      .map((entry) =>
        entry.reaction === reaction
          ? { reaction, count: entry.count + (wasSelected ? -1 : 1) }
          : entry,
      )
      .filter(({ count }) => count > 0),
  };
}

/** Returns the function that adds or takes back the viewer's reaction, shown at once. */
export function useReactionToggle(groupId: string) {
  const cache = createMessageCache(useQueryClient(), groupId);
  const toggle = useAction(
    ({ message, reaction }: { message: GroupMessage; reaction: GroupReaction }) => {
      playHaptic('selection');
      cache.patchMessage(message.id, toggleReaction(message, reaction));
      const isSelected = !message.ownReactions.includes(reaction);
      return setGroupReaction(groupId, message.id, { reaction, isSelected });
    },
    {
      onError: (_error, { message: { id, ownReactions, reactionCounts } }) =>
        cache.patchMessage(id, { ownReactions, reactionCounts }),
    },
  );
  return (message: GroupMessage, reaction: GroupReaction) => toggle.run({ message, reaction });
}
