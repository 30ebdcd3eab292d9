import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useTranslation } from 'react-i18next';
import { getAuditionQueue } from '@/api/generated/auditions';
import { ListRow } from '@/components/ui/ListRow';
import { auditionKeys } from '../hooks/useAuditions';

export function AuditionConsoleRows() {
  const { t } = useTranslation('auditions');
  const { data } = useQuery({
    queryKey: [...auditionKeys.all, 'queue'],
    queryFn: () => getAuditionQueue(),
  });
  return (
    <ListRow
      title={t('title')}
      subtitle={t('consoleHint')}
      icon={MicVocal}
      count={data?.undecidedCount}
      onPress={() => router.push('/console/auditions')}
    />
  );
}
