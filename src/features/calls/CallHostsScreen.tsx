import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { CallHostCard, HOST_CARD_HEIGHT } from './components/CallHostCard';
import { useCallHosts } from './hooks/useCalls';

export function CallHostsScreen() {
  const { t } = useTranslation('calls');
  return (
    <Screen layout="fill" title={t('hosts.title')}>
      <PagedList
        query={useCallHosts()}
        columnCount={2}
        skeleton={{ heights: [HOST_CARD_HEIGHT, HOST_CARD_HEIGHT] }}
        renderItem={(host) => <CallHostCard host={host} />}
        empty={{
          icon: Video,
          title: t('hosts.emptyTitle'),
          message: t('hosts.emptyMessage'),
          action: { label: t('hosts.discover'), onPress: () => router.navigate('/discover') },
        }}
      />
    </Screen>
  );
}
