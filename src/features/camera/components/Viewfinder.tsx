import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { StatusPill } from '@/components/ui/Pill';
import { HStack, VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { formatDuration } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { getServerTime } from '@/lib/serverTime';
import { showToast } from '@/lib/toast';
import { useServerTime } from '@/lib/useServerTime';
import type { CameraFacing, CameraHandle } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';
import type { LocalFile } from '@/services/types';

function ElapsedTime({ startedAt }: { startedAt: number }) {
  const elapsedSeconds = Math.floor((useServerTime(250) - startedAt) / 1000);
  return <StatusPill tone="live" label={formatDuration(elapsedSeconds * 1000)} />;
}

interface ViewfinderProps {
  maxSeconds: number;
  overlay?: ReactNode;
  onRecorded: (file: LocalFile) => void;
}

export function Viewfinder({ maxSeconds, overlay, onRecorded }: ViewfinderProps) {
  const { t } = useTranslation(['camera', 'common']);
  const { Preview } = useServices().camera;
  const camera = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('front');
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const isRecording = startedAt !== null;

  async function recordVideo() {
    setStartedAt(getServerTime());
    const file = await camera.current?.recordVideo(maxSeconds).catch(() => undefined);
    // Leaving the screen also ends the recording.
    if (!camera.current) return;
    setStartedAt(null);
    if (file) onRecorded(file);
    else showToast({ message: t('recordingFailed'), tone: 'danger' });
  }

  function toggleRecording() {
    playHaptic('selection');
    if (isRecording) camera.current?.stopRecording();
    else void recordVideo();
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="danger"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{ label: t('common:retry'), onPress: () => setStatus('starting') }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <Preview
        ref={camera}
        facing={facing}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      <View style={styles.overlay}>{overlay}</View>
      <HStack>
        <VStack isFlexible align="flex-start">
          {isRecording ? (
            <ElapsedTime startedAt={startedAt} />
          ) : (
            <StatusPill tone="overlay" label={formatDuration(maxSeconds * 1000)} />
          )}
        </VStack>
        <Touchable
          aria-label={t(isRecording ? 'stop' : 'start')}
          disabled={status !== 'ready'}
          onPress={toggleRecording}
          style={styles.shutter}
        >
          <View style={isRecording ? styles.stopMark : styles.recordMark} />
        </Touchable>
        <VStack isFlexible align="flex-end">
          <IconButton
            icon={SwitchCamera}
            label={t('flip')}
            variant="overlay"
            isDisabled={isRecording}
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        </VStack>
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    padding: 12,
    gap: 12,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.extraLarge,
    backgroundColor: colors.black,
  },
  overlay: { flexShrink: 1 },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.textPrimary,
    backgroundColor: colors.overlay,
  },
  recordMark: { width: 58, height: 58, borderRadius: radii.pill, backgroundColor: colors.accent },
  stopMark: { width: 28, height: 28, borderRadius: 6, backgroundColor: colors.danger },
});
