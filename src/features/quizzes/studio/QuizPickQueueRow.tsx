import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFeaturedQuizzes } from '../hooks/useQuizzes';

export function QuizPickQueueRow() {
  const { t } = useTranslation('quizzes');
  const { data: quizzes } = useFeaturedQuizzes();
  if (!quizzes?.length) return null;
  const unanswered = quizzes.filter(
    ({ status, starAnswer }) => !starAnswer && (status === 'open' || status === 'scheduled'),
  );
  const closesAt = unanswered.at(-1)?.closesAt;
  return (
    <ListRow
      icon={Trophy}
      tone="warning"
      title={t('studio.title')}
      subtitle={closesAt ? t('closesAt', { time: closesAt }) : t('studio.allAnswered')}
      count={unanswered.length}
      onPress={() => router.push('/studio/quizzes')}
    />
  );
}
