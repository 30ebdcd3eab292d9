import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { enterEventRoom } from '@/api/generated/seats';
import { useAction } from '@/api/useAction';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useRoom, type Room } from '@/features/rooms/hooks/useRoom';
import { getEventPath } from '../eventKinds';

const REFUSAL_CODES = ['event_finished', 'event_room_not_open', 'room_member_removed'];

/** Asks the server for admission, then joins the room. */
function useEventRoom(eventId: string) {
  const [isAdmitted, setIsAdmitted] = useState(false);
  const entry = useAction(() => enterEventRoom(eventId), {
    onSuccess: () => setIsAdmitted(true),
    onError: () => true,
  });
  const requestEntry = useEffectEvent(() => entry.run());
  useEffect(() => requestEntry(), []);
  return { entry, room: useRoom(isAdmitted ? eventId : undefined) };
}

interface EventRoomProps {
  event: HostedEvent;
  /** Returns the screen of the open room. */
  children: (room: Room) => ReactNode;
}

/** Holds the states in which there is no room to show: refused, failed or ended. */
export function EventRoom({ event, children }: EventRoomProps) {
  const { t } = useTranslation('events');
  const { entry, room } = useEventRoom(event.id);
  const continueAction = {
    label: t('room.continue'),
    onPress: () => router.dismissTo(getEventPath(event)),
  };

  function renderObstacle() {
    if (hasErrorCode(entry.error, ...REFUSAL_CODES)) {
      const message = getErrorMessage(entry.error);
      return (
        <EmptyState
          icon={DoorClosed}
          title={t('room.closed')}
          message={message}
          action={continueAction}
        />
      );
    }
    if (entry.error) return <ErrorState error={entry.error} onRetry={entry.run} />;
    if (room.status !== 'ended') return null;

    const isCancelled = room.endReason === 'ended' && event.status === 'cancelled';
    const reason = isCancelled ? 'cancelled' : (room.endReason ?? 'ended');
    return (
      <EmptyState
        icon={DoorClosed}
        title={t(`room.end.${reason}.title`)}
        message={t(`room.end.${reason}.message`)}
        action={
          reason === 'replaced' ? { label: t('room.rejoin'), onPress: room.rejoin } : continueAction
        }
      />
    );
  }

  const obstacle = renderObstacle();
  if (!obstacle) return children(room);
  return (
    <Screen title={event.title} backButton="close" glow="warning">
      <VStack isFlexible justify="center">
        {obstacle}
      </VStack>
    </Screen>
  );
}
