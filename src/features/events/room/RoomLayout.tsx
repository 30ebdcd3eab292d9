import Flag from 'lucide-react-native/icons/flag';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { useCountdownText } from '@/components/ui/Countdown';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { openReportSheet } from '@/features/reports/reportStore';
import { ConnectionPill } from '@/features/rooms/components/ConnectionPill';
import { DeviceProblemNotice } from '@/features/rooms/components/DeviceProblemNotice';
import { RoomControlBar } from '@/features/rooms/components/RoomControls';
import type { Room } from '@/features/rooms/hooks/useRoom';
import { showActionMenu } from '@/stores/dialogStore';
import { EVENT_KINDS } from '../eventKinds';
import { useEventRole } from '../hooks/useEventMenu';
import { EndEventButton } from './HostControls';

export interface RoomProps {
  event: HostedEvent;
  room: Room;
}

function RoomStatus({ event, room }: RoomProps) {
  const { t } = useTranslation('events');
  const isLive = event.status === 'live';
  const time = useCountdownText(isLive ? event.endAt : event.startAt);
  const timeText = isLive ? t('room.timeLeft', { time }) : t('room.startsIn', { time });
  const parts = [
    (isLive || !room.isForwarding) && timeText,
    t('room.present', { count: room.connectedCount }),
  ];
  return (
    <HStack gap={6}>
      {isLive && <StatusPill label={t('status.live')} tone="live" />}
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {parts.filter(Boolean).join(' · ')}
      </AppText>
    </HStack>
  );
}

/** Offers the event itself and each other attendee who is on camera. */
function ReportButton({ event, room }: RoomProps) {
  const { t } = useTranslation(['events', 'common']);
  const { id, kind, star, title } = event;
  const eventAction = {
    label: t('room.report', { name: title }),
    icon: Flag,
    onPress: () =>
      openReportSheet({
        targetType: EVENT_KINDS[kind].contentType,
        targetId: id,
        author: star,
        text: title,
      }),
  };
  const attendeeActions = room.publishers
    .filter(({ user }) => user.id !== star.id)
    .map(({ user }) => ({
      label: t('room.report', { name: user.displayName }),
      icon: Flag,
      onPress: () => openReportSheet({ targetType: 'profile', targetId: user.id, author: user }),
    }));
  const openMenu = () => showActionMenu([eventAction, ...attendeeActions]);
  return (
    <IconButton
      icon={Flag}
      label={t('common:report')}
      onPress={attendeeActions.length > 0 ? openMenu : eventAction.onPress}
    />
  );
}

interface RoomLayoutProps extends RoomProps {
  /** Shown between the video and the controls. */
  notice?: ReactNode;
  controls: ReactNode;
  /** The video. */
  children: ReactNode;
}

export function RoomLayout({ event, room, notice, controls, children }: RoomLayoutProps) {
  const { t } = useTranslation('events');
  const insets = useSafeAreaInsets();
  const isHost = useEventRole(event) === 'host';
  const isConnectionWeak =
    room.status === 'reconnecting' || room.quality === 'poor' || room.isVideoSuspended;
  return (
    <Screen
      layout="fill"
      backButton="close"
      headerContent={
        <VStack gap={2}>
          <AppText role="heading" variant="productName" numberOfLines={1}>
            {event.title}
          </AppText>
          <RoomStatus event={event} room={room} />
        </VStack>
      }
      headerRight={
        isHost ? <EndEventButton event={event} /> : <ReportButton event={event} room={room} />
      }
    >
      <VStack
        gap={8}
        isFlexible
        style={[styles.body, { paddingBottom: Math.max(insets.bottom, 8) }]}
      >
        <VStack isFlexible>
          {children}
          {isConnectionWeak && (
            <View style={styles.connection}>
              <ConnectionPill room={room} />
            </View>
          )}
        </VStack>
        <DeviceProblemNotice room={room} />
        {room.isMutedByHost && room.role === 'publisher' && (
          <Notice icon={MicOff} tone="warning" title={t('room.mutedByHost')} />
        )}
        {notice}
        <RoomControlBar>{controls}</RoomControlBar>
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 8, paddingTop: 4 },
  connection: { position: 'absolute', top: 8, left: 8 },
});
