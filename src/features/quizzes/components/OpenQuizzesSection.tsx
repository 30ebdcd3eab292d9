import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { useQuizSynchronization } from '../hooks/useQuizSynchronization';
import { useQuizzes } from '../hooks/useQuizzes';
import { QuizCard } from './QuizCard';

/** For Home: the open quiz that closes first among those the viewer has not answered. */
export function OpenQuizzesSection() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const { data: quizzes = [] } = useQuizzes('open');
  const quiz = quizzes.find(({ myChoice }) => myChoice === null) ?? quizzes[0];
  if (!quiz) return null;
  return (
    <Section
      title={t('home.title')}
      action={{ label: t('home.seeAll'), onPress: () => router.navigate('/play') }}
    >
      <QuizCard quiz={quiz} />
    </Section>
  );
}
