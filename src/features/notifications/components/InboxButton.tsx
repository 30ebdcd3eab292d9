import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useNotificationSummary } from '../hooks/useNotifications';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const count = useNotificationSummary().data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('titleWithCount', { count }) : t('title')}
      badgeCount={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
