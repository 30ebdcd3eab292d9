import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Shield from 'lucide-react-native/icons/shield';
import Timer from 'lucide-react-native/icons/timer';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveCall } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { DeviceProblemNotice } from '@/features/rooms/components/DeviceProblemNotice';
import type { Room } from '@/features/rooms/hooks/useRoom';
import { DeviceChecks } from './DeviceChecks';
import { FanNote, hasFanNote } from './FanNote';
import { MicrophoneMeter } from './MicrophoneMeter';
import { PartnerStatusCard } from './PartnerStatusCard';
import { SelfPreview } from './SelfPreview';

function CallRules({ excludedTopics }: { excludedTopics: string[] }) {
  const { t } = useTranslation('liveCalls');
  return (
    <>
      {excludedTopics.length > 0 && (
        <Notice
          icon={Ban}
          tone="warning"
          title={t('rules.topics')}
          message={excludedTopics.join(' · ')}
        />
      )}
      <Notice icon={Timer} title={t('rules.clock.title')} message={t('rules.clock.message')} />
      <Notice
        icon={VideoOff}
        title={t('rules.recording.title')}
        message={t('rules.recording.message')}
      />
      <Notice icon={Shield} title={t('rules.safety.title')} message={t('rules.safety.message')} />
    </>
  );
}

interface LobbyProps {
  call: LiveCall;
  room: Room;
  isReady: boolean;
  onReady: () => void;
}

export function Lobby({ call, room, isReady, onReady }: LobbyProps) {
  const { t } = useTranslation('liveCalls');
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const { camera, microphone } = room.localMedia;
  const hasNoDevice = camera.problem !== undefined && microphone.problem !== undefined;
  const isWaiting = isReady && !hasNoDevice;

  return (
    <Screen
      title={t('lobby.title')}
      backButton="close"
      gap={12}
      headerRight={
        <IconButton icon={Shield} label={t('rules.title')} onPress={() => setAreRulesOpen(true)} />
      }
      footer={
        <ActionBar>
          <Button
            label={isWaiting ? t('lobby.waiting') : t('lobby.ready')}
            icon={isWaiting ? Check : undefined}
            isFlexible
            isDisabled={isReady || hasNoDevice}
            onPress={onReady}
          />
        </ActionBar>
      }
    >
      <DeviceProblemNotice room={room} />
      <SelfPreview room={room} meter={<MicrophoneMeter room={room} />} />
      <PartnerStatusCard call={call} room={room} />
      {hasFanNote(call) && (
        <Card>
          <FanNote call={call} />
        </Card>
      )}
      <DeviceChecks room={room} />
      <Sheet isOpen={areRulesOpen} onClose={() => setAreRulesOpen(false)} title={t('rules.title')}>
        <CallRules excludedTopics={call.excludedTopics} />
      </Sheet>
    </Screen>
  );
}
