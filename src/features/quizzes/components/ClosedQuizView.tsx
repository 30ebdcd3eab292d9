import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import ShareIcon from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizDetail } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useResultVisibility } from '../hooks/useResultVisibility';
import { AnswerDistribution } from './AnswerDistribution';
import { DisputeSection } from './DisputeSection';
import { QuizHistory, ResolutionCriteriaRow, ResultSourceRow } from './QuizFacts';
import { QuizHero } from './QuizHero';
import { ResultCard } from './ResultCard';
import { ShareResultSheet } from './ShareResultSheet';
import { StarAnswer } from './StarAnswer';

function QuizOutcome({ quiz }: { quiz: QuizDetail }) {
  const { t } = useTranslation('quizzes');
  const { isHidden, revealResult } = useResultVisibility(quiz);
  if (isHidden) {
    const revealButton = (
      <Button label={t('hidden.showResult')} variant="inverse" isCompact onPress={revealResult} />
    );
    return (
      <Notice
        icon={EyeOff}
        tone="warning"
        title={t('hidden.title')}
        message={t('hidden.message')}
        trailing={revealButton}
      />
    );
  }
  if (quiz.result) return <ResultCard quiz={quiz} />;
  if (quiz.status === 'void')
    return <Notice icon={Ban} title={t('result.void')} message={t('result.voidMessage')} />;
  return (
    <Notice
      icon={Lock}
      tone="warning"
      title={t('locked.title')}
      message={t(quiz.myChoice === null ? 'locked.skipped' : 'locked.answered')}
    />
  );
}

function QuizActions({ quiz }: { quiz: QuizDetail }) {
  const { t } = useTranslation('quizzes');
  const hasNextQuiz =
    quiz.status !== 'settled' && quiz.nextQuizId !== null && quiz.viewerRole !== 'staff';
  if (hasNextQuiz)
    return (
      <Button
        label={t('answer.next')}
        isFlexible
        onPress={() => router.replace(`/quizzes/${quiz.nextQuizId}`)}
      />
    );
  const query = quiz.status === 'settled' ? `?quizId=${quiz.id}` : '';
  return (
    <Button
      label={t('result.leaderboard')}
      icon={Trophy}
      isFlexible
      onPress={() => router.push(`/quizzes/leaderboard${query}`)}
    />
  );
}

/** A quiz whose answers are revealed: locked, settled or void. */
export function ClosedQuizView({
  quiz,
  onRefresh,
}: {
  quiz: QuizDetail;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation('quizzes');
  const [isSharing, setIsSharing] = useState(false);
  const { isHidden } = useResultVisibility(quiz);
  const result = isHidden ? null : quiz.result;
  const canDispute = quiz.myChoice !== null && quiz.status !== 'locked' && !isHidden;
  const eyebrow = `${t(`status.${quiz.status}`)} · ${t('answerCount', { count: quiz.answerCount })}`;

  return (
    <Screen
      title={t('quizTitle')}
      gap={14}
      onRefresh={onRefresh}
      headerRight={
        result && (
          <IconButton
            icon={ShareIcon}
            label={t('share.title')}
            variant="overlay"
            onPress={() => setIsSharing(true)}
          />
        )
      }
      hero={<QuizHero quiz={quiz} eyebrow={eyebrow} isCompact />}
      footer={
        <ActionBar>
          <QuizActions quiz={quiz} />
        </ActionBar>
      }
    >
      <QuizOutcome quiz={quiz} />
      <AnswerDistribution quiz={quiz} correctIndex={result?.correctIndex} />
      <StarAnswer quiz={quiz} />
      <ListGroup>
        {result && <ResultSourceRow quiz={quiz} result={result} />}
        <ResolutionCriteriaRow quiz={quiz} />
      </ListGroup>
      {!isHidden && <QuizHistory quiz={quiz} />}
      {canDispute && <DisputeSection quiz={quiz} />}
      <ShareResultSheet quiz={quiz} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}
