import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { VideoRecorder } from '@/features/camera/VideoRecorder';
import { navigateBack } from '@/lib/navigation';

const CLIP_SECONDS = 8;

export function CameraTestScreen() {
  const { t } = useTranslation('calls');
  return (
    <VideoRecorder
      title={t('cameraTest.title')}
      maxSeconds={CLIP_SECONDS}
      prompt={
        <>
          <AppText variant="label" color="warning">
            {t('cameraTest.private')}
          </AppText>
          <AppText>{t('cameraTest.instruction')}</AppText>
        </>
      }
      playbackHeader={
        <AppText variant="caption" color="textSecondary" align="center">
          {t('cameraTest.question')}
        </AppText>
      }
      confirmLabel={t('cameraTest.confirm')}
      onConfirm={navigateBack}
      onClose={navigateBack}
    />
  );
}
