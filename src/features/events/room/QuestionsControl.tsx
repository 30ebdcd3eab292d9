import { randomUUID } from 'expo-crypto';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostedEvent, SessionQuestion } from '@/api/generated/api.schemas';
import { askSessionQuestion, setSessionQuestionAnswered } from '@/api/generated/learning-sessions';
import { useAction } from '@/api/useAction';
import { useIsOnline } from '@/api/useIsOnline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { PagedSection } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { VisibilityPill } from '@/components/VisibilityPill';
import { openReportSheet } from '@/features/reports/reportStore';
import { RoomControl } from '@/features/rooms/components/RoomControls';
import { formatTime, getFirstName } from '@/lib/format';
import { useDraft } from '@/stores/draftStore';
import { eventKeys, useSessionQuestions } from '../hooks/useEvents';

function QuestionForm({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('events');
  const isOnline = useIsOnline();
  const [text, setText] = useDraft(`sessionQuestion:${sessionId}`);
  const [questionId, setQuestionId] = useState(randomUUID);
  const submission = useAction(
    (_: void, textOptions) => askSessionQuestion(sessionId, questionId, { text, ...textOptions }),
    {
      invalidates: [eventKeys.questions(sessionId)],
      onSuccess() {
        setText('');
        setQuestionId(randomUUID());
      },
    },
  );
  return (
    <>
      <TextField
        label={t('questions.label')}
        value={text}
        onChangeText={setText}
        multiline
        maxLength={300}
      />
      <Button
        label={t('questions.send')}
        isDisabled={!isOnline || text.trim() === ''}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}

function OwnQuestion({ question }: { question: SessionQuestion }) {
  const { t } = useTranslation('events');
  return (
    <Card gap={8}>
      <AppText>{question.text}</AppText>
      <HStack>
        {question.visibility === 'visible' ? (
          <StatusPill
            label={t(question.isAnswered ? 'questions.answered' : 'questions.sent')}
            tone={question.isAnswered ? 'success' : 'neutral'}
          />
        ) : (
          <VisibilityPill visibility={question.visibility} />
        )}
      </HStack>
    </Card>
  );
}

export function AskControl({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const questions = useSessionQuestions(event.id);
  const [isOpen, setIsOpen] = useState(false);
  const name = getFirstName(event.star.displayName);
  return (
    <>
      <RoomControl
        icon={MessageCircle}
        label={t('questions.ask')}
        actionLabel={t('questions.askName', { name })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('questions.askName', { name })}
        subtitle={t('questions.private', { name })}
      >
        <QuestionForm sessionId={event.id} />
        <PagedSection
          query={questions}
          gap={8}
          renderItem={(question) => <OwnQuestion question={question} />}
          empty={<></>}
        />
      </Sheet>
    </>
  );
}

function ReceivedQuestion({
  sessionId,
  question,
}: {
  sessionId: string;
  question: SessionQuestion;
}) {
  const { t } = useTranslation(['events', 'common']);
  const { id, author, text, isAnswered, createdAt } = question;
  const toggle = useAction(() => setSessionQuestionAnswered(id, { isAnswered: !isAnswered }), {
    invalidates: [eventKeys.questions(sessionId)],
  });
  return (
    <HStack gap={4}>
      <VStack isFlexible>
        <OptionRow
          role="checkbox"
          label={text}
          description={`${author.displayName} · ${formatTime(createdAt)}`}
          isSelected={isAnswered}
          onPress={toggle.run}
        />
      </VStack>
      <IconButton
        icon={Flag}
        label={t('common:report')}
        variant="plain"
        onPress={() =>
          openReportSheet({ targetType: 'session_question', targetId: id, author, text })
        }
      />
    </HStack>
  );
}

export function QuestionInboxControl({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const questions = useSessionQuestions(event.id);
  const [isOpen, setIsOpen] = useState(false);
  const count = questions.data?.filter(({ isAnswered }) => !isAnswered).length ?? 0;
  return (
    <>
      <RoomControl
        icon={MessageCircle}
        label={count > 0 ? t('questions.open', { count }) : t('questions.title')}
        actionLabel={t('questions.inboxLabel', { count })}
        variant={count > 0 ? 'inverse' : 'filled'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('questions.title')}
        subtitle={t('questions.inboxHint')}
      >
        <PagedSection
          query={questions}
          gap={8}
          renderItem={(question) => <ReceivedQuestion sessionId={event.id} question={question} />}
          empty={<AppText color="textSecondary">{t('questions.empty')}</AppText>}
        />
      </Sheet>
    </>
  );
}
