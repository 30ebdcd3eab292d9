import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ApiError, hasErrorCode } from '@/api/ApiError';
import { showError } from '@/api/errorMessage';
import type { GroupMessage } from '@/api/generated/api.schemas';
import { sendGroupMessage } from '@/api/generated/fan-groups';
import { sendCheckedRequest, type TextOptions } from '@/api/useAction';
import { getServerTime } from '@/lib/serverTime';
import { useAccount } from '@/stores/authStore';
import { createUserStore } from '@/stores/createUserStore';
import { createMessageCache } from './messageCache';

type UnsentMessage = GroupMessage & { groupId: string };

interface OutboxState {
  /** Kept until the server has them, so that neither a failure nor a restart loses one. */
  messages: UnsentMessage[];
  /** By group id. A request that outlives its render reads the present draft from here. */
  drafts: Record<string, string>;
}

const useOutboxStore = createUserStore<OutboxState>('groupOutbox', { messages: [], drafts: {} });

const getDraft = (groupId: string) => useOutboxStore.getState().drafts[groupId] ?? '';

function setDraft(groupId: string, text: string): void {
  useOutboxStore.setState(({ drafts }) => ({ drafts: { ...drafts, [groupId]: text } }));
}

/** Apart from `useOutbox`, so that typing does not render the message list. */
export function useChatDraft(groupId: string): [string, (text: string) => void] {
  const draft = useOutboxStore((state) => state.drafts[groupId] ?? '');
  return [draft, (text) => setDraft(groupId, text)];
}

function discardMessage(messageId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}

function storeMessage(message: UnsentMessage): void {
  discardMessage(message.id);
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

export type Outbox = ReturnType<typeof useOutbox>;

/** The reply target, and the messages that are being sent or have failed. Nothing is resent unasked. */
export function useOutbox(groupId: string) {
  const sender = useAccount();
  const cache = createMessageCache(useQueryClient(), groupId);
  const storedMessages = useOutboxStore((state) => state.messages);
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const [replyTarget, setReplyTarget] = useState<GroupMessage | null>(null);

  function setComposer(text: string, original: GroupMessage | null) {
    setDraft(groupId, text);
    setReplyTarget(original);
  }

  /** A refused message returns to the input, unless something new has been typed there. */
  function restoreDraft({ id, text, replyToId }: GroupMessage) {
    if (getDraft(groupId) !== '') return;
    discardMessage(id);
    setComposer(text, (replyToId !== null && cache.findMessage(replyToId)) || null);
  }

  async function requestSend(message: GroupMessage, textOptions: TextOptions) {
    const { id, text, replyToId } = message;
    if (getDraft(groupId).trim() === text) setComposer('', null);
    storeMessage({ ...message, groupId });
    setSendingIds((ids) => [...ids, id]);
    try {
      const body = { text, replyToId: replyToId ?? undefined, ...textOptions };
      cache.saveMessage(await sendGroupMessage(groupId, id, body));
      discardMessage(id);
    } catch (error) {
      if (isRefusal(error)) restoreDraft(message);
      throw error;
    } finally {
      setSendingIds((ids) => ids.filter((sendingId) => sendingId !== id));
    }
  }

  function sendMessage(message: GroupMessage) {
    sendCheckedRequest((textOptions) => requestSend(message, textOptions)).catch((error) => {
      // The prompt explains a refusal by the text check, and the bubble a failed request.
      const isExplained = isRefusal(error) ? error.code.startsWith('text_') : true;
      if (!isExplained || hasErrorCode(error, 'offline')) showError(error);
    });
  }

  function sendDraft() {
    const text = getDraft(groupId).trim();
    if (text === '') return;
    sendMessage({
      id: randomUUID(),
      sender,
      text,
      replyToId: replyTarget?.id ?? null,
      quote: replyTarget,
      reactionCounts: [],
      ownReactions: [],
      visibility: 'visible',
      createdAt: new Date(getServerTime()).toISOString(),
    });
  }

  return {
    replyTarget,
    setReplyTarget,
    unsentMessages: storedMessages.filter((message) => message.groupId === groupId),
    sendingIds,
    sendDraft,
    sendMessage,
    discardMessage,
  };
}
