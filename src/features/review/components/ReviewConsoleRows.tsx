import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useQueueSummary } from '../hooks/useReview';
import { QUEUE_PATH } from '../paths';

export function ReviewConsoleRows() {
  const { t } = useTranslation('review');
  const { data } = useQueueSummary();
  const urgentCount = data?.urgentCount ?? 0;
  return (
    <>
      <ListRow
        title={t('queue.title')}
        subtitle={
          urgentCount > 0 ? t('console.urgent', { count: urgentCount }) : t('console.queueHint')
        }
        subtitleColor={urgentCount > 0 ? 'danger' : undefined}
        icon={ShieldAlert}
        tone={urgentCount > 0 ? 'danger' : 'neutral'}
        count={data && data.reportCount + data.heldCount}
        onPress={() => router.push(QUEUE_PATH)}
      />
      <ListRow
        title={t('queues.appeals')}
        subtitle={t('console.appealsHint')}
        icon={Scale}
        count={data?.appealCount}
        onPress={() => router.push(`${QUEUE_PATH}?queue=appeals`)}
      />
    </>
  );
}
