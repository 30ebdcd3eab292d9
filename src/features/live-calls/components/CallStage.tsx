import { LinearGradient } from 'expo-linear-gradient';
import { usePreventRemove } from 'expo-router/react-navigation';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Shield from 'lucide-react-native/icons/shield';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LiveCall } from '@/api/generated/api.schemas';
import { HStack, VStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { colors, sizes, withAlpha } from '@/constants/theme';
import type { RoomParticipant } from '@/features/rooms/client/types';
import { ConnectionPill } from '@/features/rooms/components/ConnectionPill';
import { DeviceProblemNotice } from '@/features/rooms/components/DeviceProblemNotice';
import {
  DeviceControls,
  RoomControl,
  RoomControlBar,
} from '@/features/rooms/components/RoomControls';
import { SelfTile, VideoTile } from '@/features/rooms/components/VideoTile';
import type { Room } from '@/features/rooms/hooks/useRoom';
import { useServices } from '@/services/ServicesContext';
import { confirmAction, useDialogStore } from '@/stores/dialogStore';
import type { CallExit } from '../hooks/useCallExit';
import { useCallPhoto } from '../hooks/useCallPhoto';
import { CallBanners } from './CallBanners';
import { CallTimer } from './CallTimer';
import { hasFanNote } from './FanNote';
import { PhotoCountdown } from './PhotoCountdown';
import { SafetySheet } from './SafetySheet';
import { CollapsibleFanNote, StarTools } from './StarTools';

const SCRIM_COLORS = [withAlpha(colors.black, 0.78), withAlpha(colors.black, 0)] as const;

const buildAbsentPartner = (call: LiveCall): RoomParticipant => ({
  user: call.partner,
  feedId: null,
  isConnected: false,
  isMicrophoneOn: true,
  isCameraOn: true,
  isMutedByHost: false,
});

/** The End button and the system's back gesture ask the same question. */
function useHangUpPrompt(call: LiveCall, exit: CallExit): () => void {
  const { t } = useTranslation('liveCalls');
  const promptHangUp = () =>
    confirmAction(
      {
        title: t('hangUp.title'),
        message: t(`hangUp.message.${call.side}`),
        confirmLabel: t('hangUp.confirm'),
        cancelLabel: t('stay'),
        isDestructive: true,
      },
      exit.hangUp,
    );
  usePreventRemove(true, promptHangUp);
  // The question is void once the call has ended by itself.
  useEffect(() => () => useDialogStore.setState({ confirmation: null }), []);
  return promptHangUp;
}

export function CallStage({ call, room, exit }: { call: LiveCall; room: Room; exit: CallExit }) {
  const { t } = useTranslation('liveCalls');
  const { preventScreenCapture } = useServices();
  const insets = useSafeAreaInsets();
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);
  const photo = useCallPhoto(call);
  const promptHangUp = useHangUpPrompt(call, exit);
  useEffect(() => preventScreenCapture(), [preventScreenCapture]);

  return (
    <View
      style={[styles.stage, { paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }]}
    >
      <VideoTile
        participant={room.publishers[0] ?? buildAbsentPartner(call)}
        size="full"
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, { height: insets.top + 150 }]} />
      <HStack gap={12} align="flex-start">
        <VStack gap={8} isFlexible>
          <UserName role="heading" user={call.partner} variant="title2" />
          <ConnectionPill room={room} />
        </VStack>
        <CallTimer call={call} isConnected={room.status === 'connected'} />
      </HStack>

      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.middle}>
        <VStack gap={8}>
          <DeviceProblemNotice room={room} />
          <CallBanners call={call} room={room} photo={photo} />
        </VStack>
        {photo.status === 'countdown' && photo.dueAt !== null && (
          <PhotoCountdown dueAt={photo.dueAt} onCancel={photo.decline} />
        )}
        <HStack align="flex-end">
          <VStack isFlexible>{hasFanNote(call) && <CollapsibleFanNote call={call} />}</VStack>
          <SelfTile room={room} size="small" isOverlay style={styles.selfTile} />
        </HStack>
      </ScrollView>

      {call.side === 'star' && <StarTools call={call} />}
      <RoomControlBar>
        <DeviceControls room={room} />
        <RoomControl
          icon={photo.status === 'taken' ? Check : Camera}
          label={t('controls.photo')}
          actionLabel={
            photo.status === 'taken' ? t('controls.photoTaken') : t('controls.askForPhoto')
          }
          variant="inverse"
          isDisabled={photo.status === 'taken' || photo.status === 'countdown'}
          onPress={photo.consent}
        />
        <RoomControl
          icon={Shield}
          label={t('controls.safety')}
          onPress={() => setIsSafetyOpen(true)}
        />
        <RoomControl
          icon={PhoneOff}
          label={t('controls.end')}
          variant="danger"
          onPress={promptHangUp}
        />
      </RoomControlBar>
      <SafetySheet
        call={call}
        isOpen={isSafetyOpen}
        onClose={() => setIsSafetyOpen(false)}
        onReport={exit.endAndReport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: 12, paddingHorizontal: sizes.gutter, backgroundColor: colors.canvas },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  middle: { flexGrow: 1, gap: 12, justifyContent: 'space-between' },
  selfTile: { width: 108, height: 148, borderWidth: 1.5, borderColor: colors.textPrimary },
});
