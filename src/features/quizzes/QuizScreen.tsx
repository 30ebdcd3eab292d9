import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/ui/Screen';
import { ClosedQuizView } from './components/ClosedQuizView';
import { OpenQuizView } from './components/OpenQuizView';
import { useQuizSynchronization } from './hooks/useQuizSynchronization';
import { useQuiz } from './hooks/useQuizzes';

export function QuizScreen() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const { quizId } = useLocalSearchParams<{ quizId: string }>();
  const query = useQuiz(quizId);
  return (
    <QueryScreen title={t('quizTitle')} query={query} skeleton={{ heights: [220, 56, 56, 56] }}>
      {(quiz) => {
        const QuizView = quiz.answerDistribution ? ClosedQuizView : OpenQuizView;
        return <QuizView key={quiz.id} quiz={quiz} onRefresh={query.refetch} />;
      }}
    </QueryScreen>
  );
}
