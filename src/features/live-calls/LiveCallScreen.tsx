import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveCall } from '@/api/generated/api.schemas';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { ErrorState } from '@/components/ui/EmptyState';
import { useRoom } from '@/features/rooms/hooks/useRoom';
import { useHasPassed } from '@/lib/useServerTime';
import { CallEnding, CallOver } from './components/CallOver';
import { CallStage } from './components/CallStage';
import { Lobby } from './components/Lobby';
import { LobbyClosed, ReplacedByDevice } from './components/RoomUnavailable';
import { useCallExit } from './hooks/useCallExit';
import { useLiveCall, useLobbyAdmission } from './hooks/useLiveCall';

/** Whoever waits in the lobby this close to the start is ready, and loses no second to a tap. */
const AUTO_READY_MS = 5000;
/** With both sides ready the stage appears this early, so the first frame waits for no rendering. */
const STAGE_LEAD_MS = 2000;

function useIsStageDue(call: LiveCall | undefined): boolean {
  return useHasPassed(call?.endsAt && new Date(call.startAt).getTime() - STAGE_LEAD_MS);
}

function useReadiness(slotId: string, startAt: string | undefined) {
  const [readySlotId, setReadySlotId] = useState<string>();
  const isAboutToStart = useHasPassed(startAt && new Date(startAt).getTime() - AUTO_READY_MS);
  const hasStartPassed = useHasPassed(startAt);
  if (isAboutToStart && !hasStartPassed && readySlotId !== slotId) setReadySlotId(slotId);
  return [readySlotId === slotId, setReadySlotId] as const;
}

/** The lobby, the call and the step to the next fan share one screen, and so one open camera. */
export function LiveCallScreen() {
  const { t } = useTranslation('liveCalls');
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const query = useLiveCall(slotId);
  const exit = useCallExit(slotId);
  const [isReady, setReadySlotId] = useReadiness(slotId, query.data?.startAt);
  const isLobbyOpen = useHasPassed(query.data?.lobbyOpensAt);
  const isStageDue = useIsStageDue(query.data);
  const hasStarted = query.data !== undefined && query.data.status !== 'waiting';
  const isOver = exit.status !== undefined || query.data?.status === 'over';
  const admission = useLobbyAdmission(slotId, isLobbyOpen && !isOver);
  const room = useRoom(isOver ? undefined : admission.data, {
    isReady: isReady || hasStarted,
    keepsDevicesOpen: isOver ? Boolean(query.data?.nextCall) : isLobbyOpen || isReady,
    onEnd: () => void query.refetch(),
  });

  function openNextCall(nextSlotId: string) {
    setReadySlotId(nextSlotId);
    router.setParams({ slotId: nextSlotId });
  }

  return (
    <QueryScreen query={query} title={t('lobby.title')} backButton="close">
      {(call) => {
        if (exit.status === 'ending') return <CallEnding />;
        if (isOver) return <CallOver call={call} room={room} onNextCall={openNextCall} />;
        if (!isLobbyOpen) return <LobbyClosed call={call} />;
        if (room.endReason === 'replaced') return <ReplacedByDevice onRejoin={room.rejoin} />;
        if (room.status === 'ended') return <CallEnding />;
        if (admission.isError) {
          return (
            <Screen title={t('lobby.title')} backButton="close">
              <ErrorState error={admission.error} onRetry={() => void admission.refetch()} />
            </Screen>
          );
        }
        if (room.isForwarding || hasStarted || isStageDue)
          return <CallStage call={call} room={room} exit={exit} />;
        return (
          <Lobby call={call} room={room} isReady={isReady} onReady={() => setReadySlotId(slotId)} />
        );
      }}
    </QueryScreen>
  );
}
