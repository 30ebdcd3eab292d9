import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { getSigningSummary } from '@/api/generated/souvenirs';
import { ListRow } from '@/components/ui/ListRow';
import { shopKeys } from '../shopKeys';

export function SouvenirQueueRow() {
  const { t } = useTranslation('souvenirs');
  const { data } = useQuery({
    queryKey: shopKeys.studio('summary'),
    queryFn: () => getSigningSummary(),
  });
  return (
    <ListRow
      icon={PenLine}
      title={t('studio.row')}
      subtitle={t('studio.rowHint')}
      count={data?.waitingCount}
      onPress={() => router.push('/studio/souvenirs')}
    />
  );
}
