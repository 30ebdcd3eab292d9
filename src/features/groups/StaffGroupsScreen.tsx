import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { GroupRow } from './components/GroupRow';
import { useGroupList } from './hooks/useGroups';

export function StaffGroupsScreen() {
  const { t } = useTranslation(['fanGroups', 'common']);
  return (
    <Screen layout="fill" eyebrow={t('common:staffConsole')} title={t('title')}>
      <PagedList
        query={useGroupList('other')}
        renderItem={(group) => <GroupRow group={group} />}
        gap={8}
        skeleton={{ heights: [76, 76, 76] }}
        empty={{ icon: Users, title: t('pane.emptyTitle'), message: t('pane.emptyMessage') }}
      />
    </Screen>
  );
}
