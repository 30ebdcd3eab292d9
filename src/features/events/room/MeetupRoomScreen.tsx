import { useLocalSearchParams } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryScreen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { DeviceControls, RoomControl } from '@/features/rooms/components/RoomControls';
import { SelfTile, VideoTile } from '@/features/rooms/components/VideoTile';
import { navigateBack } from '@/lib/navigation';
import { useEventRole } from '../hooks/useEventMenu';
import { useMeetup } from '../hooks/useEvents';
import { EventRoom } from './EventRoom';
import { RosterControl } from './HostControls';
import { HostTile } from './HostTile';
import { RoomLayout, type RoomProps } from './RoomLayout';

const TILE_INSET = 3;

/** Keeps all twelve attendees on screen below the star. */
function getColumnCount(tileCount: number): number {
  if (tileCount <= 2) return 2;
  return tileCount <= 6 ? 3 : 4;
}

function AttendeeGrid({ event, room }: RoomProps) {
  const isAttendee = useEventRole(event) !== 'host';
  const attendees = room.publishers.filter(({ user }) => user.id !== event.star.id);
  const tileCount = attendees.length + Number(isAttendee);
  const cellStyle = [styles.cell, { width: `${100 / getColumnCount(tileCount)}%` } as const];
  return (
    <HStack gap={0} justify="center" wraps style={styles.grid}>
      {isAttendee && (
        <View style={cellStyle}>
          <SelfTile room={room} size="small" style={styles.tile} />
        </View>
      )}
      {attendees.map((participant) => (
        <View key={participant.user.id} style={cellStyle}>
          <VideoTile participant={participant} size="small" style={styles.tile} />
        </View>
      ))}
    </HStack>
  );
}

function MeetupRoom({ event, room }: RoomProps) {
  const { t } = useTranslation('events');
  const isHost = useEventRole(event) === 'host';
  const controls = (
    <>
      <DeviceControls room={room} />
      {isHost ? (
        <RosterControl event={event} />
      ) : (
        <RoomControl
          icon={LogOut}
          label={t('room.leave')}
          variant="danger"
          onPress={navigateBack}
        />
      )}
    </>
  );
  return (
    <RoomLayout event={event} room={room} controls={controls}>
      <VStack gap={2 * TILE_INSET} isFlexible>
        <HostTile event={event} room={room} />
        <AttendeeGrid event={event} room={room} />
      </VStack>
    </RoomLayout>
  );
}

export function MeetupRoomScreen() {
  const { meetupId } = useLocalSearchParams<{ meetupId: string }>();
  return (
    <QueryScreen query={useMeetup(meetupId)} backButton="close">
      {(event) => (
        <EventRoom event={event}>{(room) => <MeetupRoom event={event} room={room} />}</EventRoom>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -TILE_INSET },
  cell: { aspectRatio: 1, padding: TILE_INSET },
  tile: { flex: 1 },
});
