import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';

export function AdConsoleRows() {
  const { t } = useTranslation('ads');
  return (
    <ListRow
      title={t('title')}
      subtitle={t('consoleHint')}
      icon={Megaphone}
      onPress={() => router.push('/console/ads')}
    />
  );
}
