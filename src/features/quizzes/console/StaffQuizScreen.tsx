import { router, useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizStatus, StaffQuizDetail } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListRow';
import { IconText } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { AnswerDistribution } from '../components/AnswerDistribution';
import { QuizHistory, ResolutionCriteriaRow, ResultSourceRow } from '../components/QuizFacts';
import { useQuizSynchronization } from '../hooks/useQuizSynchronization';
import { useQuizStatus } from '../hooks/useQuizzes';
import { useStaffQuiz } from '../hooks/useStaffQuizzes';
import { CloseSheet, DismissSheet, RetroactiveCloseSheet, VoidSheet } from './ActionSheets';
import { DisputeList } from './DisputeList';
import { ResultSheet } from './ResultSheet';
import { StaffQuizActions, type StaffSheetName } from './StaffQuizActions';
import { StaffQuizRow } from './StaffQuizzesScreen';

function MainAction({
  quizId,
  status,
  onOpenSheet,
}: {
  quizId: string;
  status: QuizStatus;
  onOpenSheet: (name: StaffSheetName) => void;
}) {
  const { t } = useTranslation('quizzes');
  switch (status) {
    case 'locked':
      return <Button label={t('settle.open')} isFlexible onPress={() => onOpenSheet('settle')} />;
    case 'settled':
    case 'void':
      return (
        <Button
          label={t('correct.open')}
          variant="secondary"
          isFlexible
          onPress={() => onOpenSheet('correct')}
        />
      );
    default:
      return (
        <Button
          label={t(status === 'draft' ? 'console.editAndPublish' : 'console.edit')}
          icon={Pencil}
          isFlexible
          onPress={() => router.push(`/console/quizzes/${quizId}/edit`)}
        />
      );
  }
}

function StaffQuizView({
  quiz,
  onRefresh,
}: {
  quiz: StaffQuizDetail;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation('quizzes');
  const status = useQuizStatus(quiz);
  const [sheetName, setSheetName] = useState<StaffSheetName | null>(null);
  const getSheetProps = (name: StaffSheetName) => ({
    quiz,
    isOpen: sheetName === name,
    onClose: () => setSheetName(null),
  });

  return (
    <Screen
      title={t('console.title')}
      onRefresh={onRefresh}
      footer={
        <ActionBar>
          <MainAction quizId={quiz.id} status={status} onOpenSheet={setSheetName} />
        </ActionBar>
      }
    >
      <StaffQuizRow quiz={quiz} onPress={() => router.push(`/quizzes/${quiz.id}`)} />
      {quiz.openDisputeCount > 0 && (
        <DisputeList quiz={quiz} onDismiss={() => setSheetName('dismiss')} />
      )}
      {quiz.answerDistribution ? (
        <AnswerDistribution quiz={quiz} correctIndex={quiz.result?.correctIndex} />
      ) : (
        <Card gap={8}>
          {quiz.options.map((option, index) => (
            <AppText key={option}>{`${index + 1}. ${option}`}</AppText>
          ))}
          <Divider />
          <IconText icon={EyeOff} text={t('console.distributionHidden')} />
        </Card>
      )}
      <ListGroup>
        {quiz.result && <ResultSourceRow quiz={quiz} result={quiz.result} />}
        <ResolutionCriteriaRow quiz={quiz} />
      </ListGroup>
      <StaffQuizActions quiz={quiz} status={status} onOpenSheet={setSheetName} />
      <QuizHistory quiz={quiz} />
      <ResultSheet mode="settle" {...getSheetProps('settle')} />
      <ResultSheet mode="correct" {...getSheetProps('correct')} />
      <CloseSheet {...getSheetProps('close')} />
      <RetroactiveCloseSheet {...getSheetProps('retroactive')} />
      <VoidSheet {...getSheetProps('void')} />
      <DismissSheet {...getSheetProps('dismiss')} />
    </Screen>
  );
}

export function StaffQuizScreen() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const { quizId } = useLocalSearchParams<{ quizId: string }>();
  const query = useStaffQuiz(quizId);
  return (
    <QueryScreen title={t('console.title')} query={query} skeleton={{ heights: [72, 180, 180] }}>
      {(quiz) => <StaffQuizView key={quiz.id} quiz={quiz} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
