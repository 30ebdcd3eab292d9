import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { QaQuestionInput } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { useDraft } from '@/stores/draftStore';
import { qaKeys } from './useQa';

/**
 * The props of a `MessageComposer`. The id is stored with the draft, so that sending the same text
 * after a lost response, even after a restart, is not charged again.
 */
export function useMessageDraft(
  threadId: string,
  sendMessage: (messageId: string, input: QaQuestionInput) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  const [text, setText] = useDraft(`qa:${threadId}`);
  const [storedMessageId, setStoredMessageId] = useDraft(`qa:${threadId}:messageId`);

  function changeText(nextText: string) {
    setText(nextText);
    setStoredMessageId('');
  }
  const sending = useAction(
    (messageId: string, textOptions) => sendMessage(messageId, { text, ...textOptions }),
    {
      onSuccess(_message, messageId) {
        // Text that was edited during the request is a new draft.
        if (messageId === storedMessageId) changeText('');
        return queryClient.invalidateQueries({ queryKey: qaKeys.all });
      },
    },
  );
  function sendDraft() {
    const messageId = storedMessageId || randomUUID();
    setStoredMessageId(messageId);
    sending.run(messageId);
  }

  return { value: text, onChangeText: changeText, onSend: sendDraft, isSending: sending.isPending };
}
