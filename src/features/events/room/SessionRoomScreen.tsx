import { useLocalSearchParams } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LearningSession } from '@/api/generated/api.schemas';
import { setPublishRequest } from '@/api/generated/learning-sessions';
import { useAction } from '@/api/useAction';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen } from '@/components/ui/Screen';
import { DeviceControls, RoomControl } from '@/features/rooms/components/RoomControls';
import { SelfTile, VideoTile } from '@/features/rooms/components/VideoTile';
import type { Room } from '@/features/rooms/hooks/useRoom';
import { getFirstName } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { useAccount } from '@/stores/authStore';
import { eventKeys, useLearningSession } from '../hooks/useEvents';
import { EventRoom } from './EventRoom';
import { PublishRequestNotice, RosterControl } from './HostControls';
import { HostTile } from './HostTile';
import { AskControl, QuestionInboxControl } from './QuestionsControl';
import { RoomLayout } from './RoomLayout';

interface SessionRoomProps {
  event: LearningSession;
  room: Room;
}

/** The star, with the learner who is on stage in a corner. */
function Stage({ event, room }: SessionRoomProps) {
  const isLearner = useAccount().id !== event.star.id;
  const guest = room.publishers.find(({ user }) => user.id !== event.star.id);
  const tileProps = { size: 'small', isOverlay: true, style: styles.guest } as const;
  return (
    <>
      <HostTile event={event} room={room} />
      {guest && <VideoTile participant={guest} {...tileProps} />}
      {isLearner && room.role === 'publisher' && <SelfTile room={room} {...tileProps} />}
    </>
  );
}

function HostRoom({ event, room }: SessionRoomProps) {
  const controls = (
    <>
      <DeviceControls room={room} />
      <RosterControl event={event} />
      <QuestionInboxControl event={event} />
    </>
  );
  return (
    <RoomLayout
      event={event}
      room={room}
      controls={controls}
      notice={<PublishRequestNotice event={event} />}
    >
      <Stage event={event} room={room} />
    </RoomLayout>
  );
}

function LearnerNotice({ event, room }: SessionRoomProps) {
  const { t } = useTranslation('events');
  if (room.role === 'publisher') {
    return (
      <Notice
        icon={Video}
        tone="success"
        title={t('room.onStage')}
        message={t('room.onStageMessage')}
      />
    );
  }
  if (!event.seat?.hasPublishRequest) return null;
  const message = t('room.handRaisedMessage', { name: getFirstName(event.star.displayName) });
  return <Notice icon={Hand} tone="warning" title={t('room.handRaised')} message={message} />;
}

function LearnerRoom({ event, room }: SessionRoomProps) {
  const { t } = useTranslation('events');
  const { isAdult } = useAccount();
  const isOnStage = room.role === 'publisher';
  const isHandRaised = event.seat?.hasPublishRequest === true;
  const request = useAction(
    (isRequested: boolean) => setPublishRequest(event.id, { isRequested }),
    {
      invalidates: [eventKeys.detail(event.id)],
    },
  );

  const controls = (
    <>
      {isOnStage && <DeviceControls room={room} />}
      {isOnStage && (
        <RoomControl
          icon={UserRoundMinus}
          label={t('room.stepDown')}
          onPress={() => request.run(false)}
        />
      )}
      {!isOnStage && isAdult && (
        <RoomControl
          icon={Hand}
          label={t(isHandRaised ? 'room.lowerHand' : 'room.raiseHand')}
          variant={isHandRaised ? 'inverse' : 'filled'}
          isDisabled={room.status !== 'connected'}
          onPress={() => request.run(!isHandRaised)}
        />
      )}
      <AskControl event={event} />
      {!isOnStage && (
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
    <RoomLayout
      event={event}
      room={room}
      controls={controls}
      notice={<LearnerNotice event={event} room={room} />}
    >
      <Stage event={event} room={room} />
    </RoomLayout>
  );
}

export function SessionRoomScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const account = useAccount();
  return (
    <QueryScreen query={useLearningSession(sessionId)} backButton="close">
      {(event) => (
        <EventRoom event={event}>
          {(room) =>
            event.star.id === account.id ? (
              <HostRoom event={event} room={room} />
            ) : (
              <LearnerRoom event={event} room={room} />
            )
          }
        </EventRoom>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  guest: { position: 'absolute', right: 8, bottom: 8, width: 116, height: 156 },
});
