import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useQaSummary } from '../hooks/useQa';

export function QuestionQueueRow() {
  const { t } = useTranslation('qa');
  const summary = useQaSummary().data;
  const sentAt = summary?.oldestSentAt;
  return (
    <ListRow
      icon={MessageCircle}
      title={t('inbox.title')}
      subtitle={summary && (sentAt ? t('inbox.oldest', { sentAt }) : t('inbox.waiting.emptyTitle'))}
      count={summary?.waitingCount}
      onPress={() => router.push('/studio/qa')}
    />
  );
}
