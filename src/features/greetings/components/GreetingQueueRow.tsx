import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { isUrgent } from '../deadlines';
import { useGreetingSummary } from '../hooks/useGreetings';

export function GreetingQueueRow() {
  const { t } = useTranslation('greetings');
  const summary = useGreetingSummary().data;
  const dueAt = summary?.nextDueAt;
  return (
    <ListRow
      icon={Gift}
      tone={dueAt ? 'warning' : 'neutral'}
      title={t('queue.title')}
      subtitle={summary && (dueAt ? t('queue.nextDue', { dueAt }) : t('queue.open.emptyTitle'))}
      subtitleColor={dueAt && isUrgent(dueAt) ? 'warning' : undefined}
      count={summary?.waitingCount}
      onPress={() => router.push('/studio/greetings')}
    />
  );
}
