import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { LightStrip } from '@/components/ui/LightStrip';
import { VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { SelfTile, VideoTile } from '@/features/rooms/components/VideoTile';
import { getFirstName } from '@/lib/format';
import { useEventRole } from '../hooks/useEventMenu';
import type { RoomProps } from './RoomLayout';

function getWaitingReason({ event, room }: RoomProps) {
  if (room.status === 'connecting') return 'connecting';
  if (!room.isForwarding) return 'early';
  return event.status === 'live' ? 'hostAway' : 'hostLate';
}

/** The star's video, or why it is not there yet. Fills its parent. */
export function HostTile({ event, room }: RoomProps) {
  const { t } = useTranslation('events');
  const host = room.publishers.find(({ user }) => user.id === event.star.id);
  if (useEventRole(event) === 'host') return <SelfTile room={room} style={styles.tile} />;
  if (host && room.isForwarding) return <VideoTile participant={host} style={styles.tile} />;

  const reason = getWaitingReason({ event, room });
  const values = { name: getFirstName(event.star.displayName), startAt: event.startAt };
  return (
    <VStack gap={8} align="center" justify="center" style={[styles.tile, styles.placeholder]}>
      <LightStrip />
      <Avatar user={event.star} size={88} />
      <AppText variant="title2" align="center">
        {t(`room.waiting.${reason}.title`, values)}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(`room.waiting.${reason}.message`, values)}
      </AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  placeholder: {
    padding: 24,
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: colors.card,
  },
});
