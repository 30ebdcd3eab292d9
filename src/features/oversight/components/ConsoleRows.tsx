import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { DEFAULT_DAY_COUNT, useDashboard } from '../hooks/useOversight';

const OVERSIGHT_ROWS = [
  { name: 'dashboard', icon: ChartColumn, path: '/console/dashboard' },
  { name: 'users', icon: UserSearch, path: '/console/users' },
  { name: 'audit', icon: ScrollText, path: '/console/audit-log' },
  { name: 'terms', icon: SpellCheck, path: '/console/terms' },
] as const;

export function UploadConsoleRows() {
  const { t } = useTranslation('oversight');
  const { data } = useDashboard(DEFAULT_DAY_COUNT);
  return (
    <ListRow
      title={t('uploads.title')}
      subtitle={t('uploads.hint')}
      icon={Images}
      count={data?.uploads.pendingCount}
      onPress={() => router.push('/console/uploads')}
    />
  );
}

export function OversightConsoleRows() {
  const { t } = useTranslation('oversight');
  return OVERSIGHT_ROWS.map(({ name, icon, path }) => (
    <ListRow
      key={name}
      title={t(`${name}.title`)}
      subtitle={t(`${name}.hint`)}
      icon={icon}
      onPress={() => router.push(path)}
    />
  ));
}
