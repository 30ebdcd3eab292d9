import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errorMessage';
import type { Audition } from '@/api/generated/api.schemas';
import { submitAuditionVideo } from '@/api/generated/auditions';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { IconText, Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { VideoRecorder } from '@/features/camera/VideoRecorder';
import { VideoPlayer } from '@/features/media/components/VideoPlayer';
import {
  useMediaUploads,
  type MediaUploads,
  type Upload,
} from '@/features/media/hooks/useMediaUploads';
import { pickMedia, type PickedFile } from '@/features/media/pickMedia';
import { playHaptic } from '@/lib/haptics';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { auditionKeys, getCurrentRound, useAudition } from './hooks/useAuditions';

const MAX_VIDEO_SECONDS = 300;

function VideoPreview({ upload, uploads }: { upload: Upload; uploads: MediaUploads }) {
  const { t } = useTranslation(['auditions', 'common']);
  const retryButton = (
    <Button
      label={t('common:retry')}
      variant="danger"
      isCompact
      onPress={() => uploads.retryItem(upload)}
    />
  );
  return (
    <>
      {upload.file && <VideoPlayer key={upload.key} url={upload.file.uri} aspectRatio={1} />}
      {upload.error !== undefined && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title={getErrorMessage(upload.error)}
          trailing={retryButton}
        />
      )}
      {upload.error === undefined && upload.mediaId === undefined && (
        <ProgressBar label={t('video.uploading')} progress={upload.progress} />
      )}
    </>
  );
}

function VideoForm({ audition }: { audition: Audition }) {
  const { t } = useTranslation(['auditions', 'media']);
  const [isRecording, setIsRecording] = useState(false);
  const uploads = useMediaUploads({ purpose: 'audition', kinds: ['video'], maxCount: 1 });
  const markSaved = useUnsavedChangesGuard(uploads.hasChanges);
  const [upload] = uploads.items;
  const [videoMediaId] = uploads.mediaIds;
  const task = getCurrentRound(audition)?.task;
  const roundName = t('round', { round: audition.currentRound });

  const submission = useAction(
    (mediaId: string) => submitAuditionVideo(audition.id, { videoMediaId: mediaId }),
    {
      invalidates: [auditionKeys.all],
      successMessage: t('video.sent'),
      onSuccess() {
        playHaptic('success');
        markSaved();
        navigateBack();
      },
    },
  );

  function chooseFromGallery() {
    pickMedia('gallery', ['video'], 1).then(
      (files) => files.forEach(uploads.addFile),
      () => showToast({ message: t('media:pickFailed'), tone: 'danger' }),
    );
  }

  function acceptRecording(file: PickedFile) {
    uploads.addFile(file);
    setIsRecording(false);
  }

  if (isRecording) {
    return (
      <VideoRecorder
        title={roundName}
        maxSeconds={MAX_VIDEO_SECONDS}
        prompt={<AppText>{task}</AppText>}
        confirmLabel={t('video.useRecording')}
        onConfirm={acceptRecording}
        onClose={() => setIsRecording(false)}
      />
    );
  }

  return (
    <Screen
      title={audition.title}
      backButton="close"
      glow="warning"
      footer={
        <ActionBar>
          <Button
            label={t(upload && !videoMediaId && !upload.error ? 'video.uploading' : 'video.send')}
            isFlexible
            isDisabled={videoMediaId === undefined}
            isLoading={submission.isPending}
            onPress={() => videoMediaId && submission.run(videoMediaId)}
          />
        </ActionBar>
      }
    >
      <VStack gap={6}>
        <AppText variant="label" color="warning">
          {roundName}
        </AppText>
        <AppText role="heading" variant="title2">
          {task}
        </AppText>
      </VStack>
      {upload && <VideoPreview upload={upload} uploads={uploads} />}
      <ListGroup>
        <ListRow
          icon={Video}
          tone="accent"
          title={t(upload ? 'video.recordAgain' : 'video.record')}
          subtitle={t('video.recordHint')}
          onPress={() => setIsRecording(true)}
        />
        <ListRow
          icon={Images}
          title={t('media:chooseFromGallery')}
          subtitle={t('video.galleryHint')}
          onPress={chooseFromGallery}
        />
      </ListGroup>
      <IconText icon={RefreshCw} text={t('video.replaceHint', { closesAt: audition.closesAt })} />
      <IconText icon={ShieldCheck} tone="success" text={t('privacy')} />
    </Screen>
  );
}

export function AuditionVideoScreen() {
  const { auditionId } = useLocalSearchParams<{ auditionId: string }>();
  return (
    <QueryScreen query={useAudition(auditionId)} backButton="close">
      {(audition) => <VideoForm audition={audition} />}
    </QueryScreen>
  );
}
