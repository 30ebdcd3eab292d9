import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import type { LiveRoom } from '@/api/generated/api.schemas';
import { endLiveRoom, listLiveRooms } from '@/api/generated/rooms';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { HStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { confirmAction } from '@/stores/dialogStore';

const LIVE_ROOMS_KEY = ['live-rooms'];
const REFRESH_INTERVAL_MS = 5000;

function LiveRoomCard({ room }: { room: LiveRoom }) {
  const { t } = useTranslation('rooms');
  const endRoom = useAction(() => endLiveRoom(room.id), {
    invalidates: [LIVE_ROOMS_KEY],
    successMessage: t('console.ended'),
  });
  const confirmation = {
    title: t('console.confirmTitle'),
    message: t('console.confirmMessage'),
    confirmLabel: t('console.confirm'),
    isDestructive: true,
  };
  return (
    <Card testID={`live-room-${room.id}`}>
      <HStack justify="space-between" wraps>
        <StatusPill label={t(`console.kinds.${room.kind}`)} tone="live" />
        <AppText variant="caption" color="textSecondary">
          {t('console.status', { count: room.connectedCount, startsAt: room.startsAt })}
        </AppText>
      </HStack>
      <HStack gap={16} wraps>
        {room.publishers.map((user) => (
          <Byline key={user.id} user={user} avatarSize={32} />
        ))}
      </HStack>
      <Button
        label={t('console.end')}
        variant="danger"
        isCompact
        isLoading={endRoom.isPending}
        onPress={() => confirmAction(confirmation, endRoom.run)}
      />
    </Card>
  );
}

export function LiveRoomsScreen() {
  const { t } = useTranslation('rooms');
  const query = usePagedQuery(LIVE_ROOMS_KEY, (cursor) => listLiveRooms({ cursor }), {
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return (
    <Screen title={t('console.title')} layout="fill">
      <PagedList
        query={query}
        renderItem={(room) => <LiveRoomCard key={room.id} room={room} />}
        empty={{ icon: Radio, title: t('console.emptyTitle'), message: t('console.emptyMessage') }}
      />
    </Screen>
  );
}
