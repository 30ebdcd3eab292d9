import Reply from 'lucide-react-native/icons/reply';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QaMessage, QaThread } from '@/api/generated/api.schemas';
import { declineQaQuestion, sendQaReply } from '@/api/generated/qa';
import { useAction } from '@/api/useAction';
import { AppText } from '@/components/ui/AppText';
import { MessageComposer } from '@/components/ui/MessageComposer';
import { Screen } from '@/components/ui/Screen';
import { HStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { Byline } from '@/components/ui/UserName';
import { getFirstName } from '@/lib/format';
import { confirmAction, type MenuAction } from '@/stores/dialogStore';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { qaKeys, useQaMessages } from '../hooks/useQa';
import { QaMessageList } from './QaMessageList';
import { ThreadMenuButton } from './ThreadMenuButton';

const isWaiting = (message: QaMessage) => message.questionStatus === 'waiting';

function useDeclinePrompt(name: string): (question: QaMessage) => void {
  const { t } = useTranslation('qa');
  const decline = useAction((messageId: string) => declineQaQuestion(messageId), {
    invalidates: [qaKeys.all],
  });
  return (question) =>
    confirmAction(
      {
        title: t('decline.title'),
        message: t('decline.message', { name }),
        confirmLabel: t('decline.confirm'),
        isDestructive: true,
      },
      () => decline.run(question.id),
    );
}

export function StarThread({ thread }: { thread: QaThread }) {
  const { t } = useTranslation('qa');
  const name = getFirstName(thread.fan.displayName);
  const query = useQaMessages(thread.id);
  const promptDecline = useDeclinePrompt(name);
  const [chosenId, setChosenId] = useState<string>();
  const waitingQuestions = query.data?.filter(isWaiting) ?? [];
  const question = waitingQuestions.find(({ id }) => id === chosenId) ?? waitingQuestions.at(-1);
  const draft = useMessageDraft(thread.id, (messageId, input) =>
    sendQaReply(thread.id, messageId, { ...input, questionId: question?.id }),
  );

  const getMenuActions = (message: QaMessage): MenuAction[] =>
    isWaiting(message)
      ? [
          { label: t('composer.answerThis'), icon: Reply, onPress: () => setChosenId(message.id) },
          { label: t('decline.open'), icon: Undo, onPress: () => promptDecline(message) },
        ]
      : [];
  const header = question && (
    <HStack gap={12}>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} isFlexible>
        {t('composer.answering', { text: question.text })}
      </AppText>
      <TextLink label={t('decline.open')} color="danger" onPress={() => promptDecline(question)} />
    </HStack>
  );
  const subtitle =
    thread.remaining === 0 ? t('counter.none') : t('counter.left', { count: thread.remaining });

  return (
    <Screen
      layout="fill"
      headerContent={<Byline user={thread.fan} subtitle={subtitle} />}
      headerRight={<ThreadMenuButton partner={thread.fan} />}
      footer={
        <MessageComposer
          {...draft}
          label={t('composer.reply')}
          isDisabled={query.data?.length === 0}
          header={header}
        />
      }
    >
      <QaMessageList
        thread={thread}
        query={query}
        emptyMessage={t('thread.emptyForStar', { name })}
        getMenuActions={getMenuActions}
      />
    </Screen>
  );
}
