import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { QuizThumbnail } from '../components/QuizRow';
import { StarAnswer } from '../components/StarAnswer';
import { useQuizSynchronization } from '../hooks/useQuizSynchronization';
import { useFeaturedQuizzes, useQuizStatus } from '../hooks/useQuizzes';
import { StarAnswerSheet } from './StarAnswerSheet';

function FeaturedQuizCard({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quizzes');
  const [isAnswering, setIsAnswering] = useState(false);
  const status = useQuizStatus(quiz);
  const canAnswer = status === 'open' || status === 'scheduled';
  return (
    <Card>
      <HStack gap={12}>
        <QuizThumbnail cover={quiz.cover} />
        <VStack gap={2} isFlexible>
          <AppText variant="label" color={canAnswer ? 'accent' : 'textTertiary'}>
            {t(`status.${status}`)}
          </AppText>
          <AppText variant="productName">{quiz.question}</AppText>
          <AppText variant="caption" color="textTertiary">
            {canAnswer
              ? t('closesAt', { time: quiz.closesAt })
              : t('answerCount', { count: quiz.answerCount })}
          </AppText>
        </VStack>
      </HStack>
      <StarAnswer quiz={quiz} />
      {canAnswer ? (
        <Button
          label={t(quiz.starAnswer ? 'card.changeAnswer' : 'card.answer')}
          variant={quiz.starAnswer ? 'secondary' : 'primary'}
          isCompact
          onPress={() => setIsAnswering(true)}
        />
      ) : (
        <Button
          label={t('studio.viewDistribution')}
          variant="secondary"
          isCompact
          onPress={() => router.push(`/quizzes/${quiz.id}`)}
        />
      )}
      <StarAnswerSheet
        key={quiz.revision}
        quiz={quiz}
        isOpen={isAnswering && canAnswer}
        onClose={() => setIsAnswering(false)}
      />
    </Card>
  );
}

export function StudioQuizzesScreen() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const query = useFeaturedQuizzes();
  const emptyAction = { label: t('record.play'), onPress: () => router.navigate('/play') };
  return (
    <Screen title={t('studio.title')} layout="fill">
      <PagedList
        query={query}
        header={<IconText icon={EyeOff} text={t('studio.message')} />}
        renderItem={(quiz) => <FeaturedQuizCard key={quiz.id} quiz={quiz} />}
        empty={{
          icon: Trophy,
          title: t('studio.emptyTitle'),
          message: t('studio.emptyMessage'),
          action: emptyAction,
        }}
      />
    </Screen>
  );
}
