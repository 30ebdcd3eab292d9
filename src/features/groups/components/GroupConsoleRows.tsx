import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';

export function GroupConsoleRows() {
  const { t } = useTranslation(['fanGroups', 'groupActivities']);
  return (
    <>
      <ListRow
        title={t('groupActivities:title')}
        subtitle={t('groupActivities:consoleHint')}
        icon={Swords}
        onPress={() => router.push('/console/group-activities')}
      />
      <ListRow
        title={t('title')}
        subtitle={t('consoleHint')}
        icon={MessagesSquare}
        onPress={() => router.push('/console/groups')}
      />
    </>
  );
}
