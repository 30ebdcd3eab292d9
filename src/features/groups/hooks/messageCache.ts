import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { GroupMessage } from '@/api/generated/api.schemas';
import { getGroupMessage } from '@/api/generated/fan-groups';
import { mapPageItems, type Page } from '@/api/usePagedQuery';
import { groupKeys } from './useGroups';

type MessageUpdate = (messages: GroupMessage[], pageIndex: number) => GroupMessage[];

/** The cached history of one group. Every change is idempotent, so it can be applied twice. */
export function createMessageCache(queryClient: QueryClient, groupId: string) {
  const queryKey = groupKeys.messages(groupId);

  function getPendingFetch(): Promise<unknown> | undefined {
    const query = queryClient.getQueryCache().find({ queryKey });
    return query?.state.fetchStatus === 'fetching'
      ? query.promise?.catch(() => undefined)
      : undefined;
  }

  function updateMessages(update: MessageUpdate): void {
    const applyUpdate = () => queryClient.setQueryData(queryKey, mapPageItems(update));
    applyUpdate();
    // A response that is already on its way predates the change and would overwrite it.
    void getPendingFetch()?.then(applyUpdate);
  }

  function findMessage(messageId: string): GroupMessage | undefined {
    return queryClient
      .getQueryData<InfiniteData<Page<GroupMessage>>>(queryKey)
      ?.pages.flatMap((page) => page.items)
      .find(({ id }) => id === messageId);
  }

  function saveMessage(message: GroupMessage): void {
    updateMessages((messages, pageIndex) => [
      ...(pageIndex === 0 ? [message] : []),
      ...messages.filter(({ id }) => id !== message.id),
    ]);
  }

  function patchMessage(messageId: string, changes: Partial<GroupMessage>): void {
    updateMessages((messages) =>
      messages.map((message) => (message.id === messageId ? { ...message, ...changes } : message)),
    );
  }

  function removeMessage(messageId: string): void {
    updateMessages((messages) =>
      messages
        .filter(({ id }) => id !== messageId)
        .map((message) =>
          message.replyToId === messageId ? { ...message, quote: null } : message,
        ),
    );
  }

  /** A message that this viewer may not see is refused by the server, and stays absent. */
  function fetchMessage(messageId: string): void {
    getGroupMessage(groupId, messageId).then(saveMessage, () => undefined);
  }

  async function refetchMessages(): Promise<void> {
    await getPendingFetch();
    await queryClient.invalidateQueries({ queryKey });
  }

  return { findMessage, saveMessage, patchMessage, removeMessage, fetchMessage, refetchMessages };
}

export type MessageCache = ReturnType<typeof createMessageCache>;
