import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, useBottomPadding } from '@/components/ui/Screen';
import { colors, radii, sizes } from '@/constants/theme';
import { VideoPlayer } from '@/features/media/components/VideoPlayer';
import type { PickedFile } from '@/features/media/pickMedia';
import type { LocalFile } from '@/services/types';
import { Viewfinder } from './components/Viewfinder';
import { useCameraPermission } from './hooks/useCameraPermission';

interface VideoRecorderProps {
  title: string;
  maxSeconds: number;
  /** Shown over the top of the preview, near the lens. It is not recorded. */
  prompt?: ReactNode;
  /** Shown above the buttons while the recording is played back. */
  playbackHeader?: ReactNode;
  confirmLabel: string;
  /** Receives a file for `useMediaUploads().addFile`. */
  onConfirm: (file: PickedFile) => void;
  onClose: () => void;
}

function Stage({ children }: { children: ReactNode }) {
  return <View style={[styles.stage, { paddingBottom: useBottomPadding() }]}>{children}</View>;
}

function PermissionDenial({ device }: { device: 'camera_denied' | 'microphone_denied' }) {
  const { t } = useTranslation('camera');
  return (
    <EmptyState
      icon={device === 'camera_denied' ? CameraOff : MicOff}
      tone="neutral"
      title={t(`${device}.title`)}
      message={t(`${device}.message`)}
      action={{
        label: t('openSettings'),
        variant: 'primary',
        onPress: () => void Linking.openSettings(),
      }}
    />
  );
}

/** A whole screen that asks for permission, records, plays the result back and offers a retake. */
export function VideoRecorder({
  title,
  maxSeconds,
  prompt,
  playbackHeader,
  confirmLabel,
  onConfirm,
  onClose,
}: VideoRecorderProps) {
  const { t } = useTranslation('camera');
  const permission = useCameraPermission();
  const [file, setFile] = useState<LocalFile>();

  const footer = file && (
    <ActionBar header={playbackHeader}>
      <Button
        label={t('retake')}
        icon={RotateCcw}
        variant="secondary"
        onPress={() => setFile(undefined)}
      />
      <Button
        label={confirmLabel}
        isFlexible
        onPress={() => onConfirm({ ...file, kind: 'video' })}
      />
    </ActionBar>
  );
  const overlay = prompt !== undefined && (
    <ScrollView style={styles.prompt} contentContainerStyle={styles.promptContent}>
      {prompt}
    </ScrollView>
  );

  return (
    <Screen layout="fill" title={title} backButton="close" onBack={onClose} footer={footer}>
      <Stage>
        {file && <VideoPlayer url={file.uri} startsPlaying style={styles.playback} />}
        {!file && permission === 'granted' && (
          <Viewfinder maxSeconds={maxSeconds} overlay={overlay} onRecorded={setFile} />
        )}
        {permission && permission !== 'granted' && <PermissionDenial device={permission} />}
      </Stage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', paddingHorizontal: sizes.gutter },
  playback: { flex: 1, aspectRatio: 'auto', borderRadius: radii.extraLarge },
  prompt: { flexGrow: 0, borderRadius: radii.large, backgroundColor: colors.overlay },
  promptContent: { gap: 4, padding: 14 },
});
