import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxNotification } from '@/api/generated/api.schemas';
import { markNotificationsRead } from '@/api/generated/notifications';
import { NOTIFICATION_CATEGORY_ICONS } from '@/components/notificationCategoryIcons';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatRelativeTime } from '@/lib/format';
import { useServices } from '@/services/ServicesContext';
import { notificationKeys, useNotifications } from './hooks/useNotifications';
import { getNotificationText } from './notificationText';

function NotificationCard({ notification }: { notification: InboxNotification }) {
  const { t } = useTranslation('notifications');
  const { title, body } = getNotificationText(notification);
  const isUnread = notification.readAt === null;
  return (
    <Card onPress={() => router.push(notification.path)}>
      <HStack gap={12} align="flex-start">
        {notification.actor ? (
          <Avatar user={notification.actor} />
        ) : (
          <IconTile icon={NOTIFICATION_CATEGORY_ICONS[notification.category]} tone="warning" />
        )}
        <VStack gap={2} isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {body !== '' && (
            <AppText variant="caption" color="textSecondary">
              {body}
            </AppText>
          )}
          <AppText variant="footnote" color="textTertiary">
            {formatRelativeTime(notification.deliverAt)}
          </AppText>
        </VStack>
        {isUnread && <StatusPill label={t('unread')} tone="accent" />}
      </HStack>
    </Card>
  );
}

export function InboxScreen() {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const query = useNotifications();
  const newestUnreadId = query.data?.find((notification) => notification.readAt === null)?.id;

  useEffect(() => void notifier.register(), [notifier]);
  useEffect(() => {
    if (newestUnreadId === undefined) return;
    // Only the badge is refetched, so that new rows stay marked during this visit.
    markNotificationsRead().then(
      () => queryClient.invalidateQueries({ queryKey: notificationKeys.summary() }),
      () => undefined,
    );
  }, [newestUnreadId, queryClient]);

  return (
    <Screen title={t('title')} isTitleLarge layout="fill">
      <PagedList
        query={query}
        gap={8}
        skeleton={{ heights: [84, 84, 84, 84] }}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={{
          icon: Bell,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: () => router.navigate('/discover') },
        }}
      />
    </Screen>
  );
}
