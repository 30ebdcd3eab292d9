import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';

export function RoomConsoleRows() {
  const { t } = useTranslation('rooms');
  return (
    <ListRow
      icon={Radio}
      tone="danger"
      title={t('console.title')}
      subtitle={t('console.subtitle')}
      onPress={() => router.push('/console/rooms')}
    />
  );
}
