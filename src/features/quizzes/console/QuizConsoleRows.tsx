import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useQuizSynchronization } from '../hooks/useQuizSynchronization';
import { useStaffQuizSummary } from '../hooks/useStaffQuizzes';

export function QuizConsoleRows() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const { awaitingResultCount = 0, disputedCount = 0 } = useStaffQuizSummary().data ?? {};
  const flags = [
    awaitingResultCount > 0 && t('console.awaitingCount', { count: awaitingResultCount }),
    disputedCount > 0 && t('console.disputedCount', { count: disputedCount }),
  ].filter(Boolean);
  const needsAttention = flags.length > 0;
  return (
    <ListRow
      icon={Trophy}
      tone={needsAttention ? 'warning' : 'neutral'}
      title={t('title')}
      subtitle={needsAttention ? flags.join(' · ') : t('console.rowHint')}
      subtitleColor={needsAttention ? 'warning' : undefined}
      count={needsAttention ? awaitingResultCount + disputedCount : undefined}
      onPress={() => router.push('/console/quizzes')}
    />
  );
}
