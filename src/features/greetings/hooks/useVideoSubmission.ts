import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { submitGreetingVideo } from '@/api/generated/greetings';
import { useAction } from '@/api/useAction';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { greetingKeys } from './useGreetings';

export type VideoSubmission = ReturnType<typeof useVideoSubmission>;

/** Uploads a video and then sends it to review. The file is kept until both have succeeded. */
export function useVideoSubmission(orderId: string) {
  const { t } = useTranslation('greetings');
  const queryClient = useQueryClient();
  const uploads = useMediaUploads({ purpose: 'greeting', kinds: ['video'], maxCount: 1 });
  const [upload] = uploads.items;

  function discardVideo() {
    if (upload) uploads.removeItem(upload.key);
  }
  const submission = useAction((mediaId: string) => submitGreetingVideo(orderId, { mediaId }), {
    successMessage: t('star.sent'),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: greetingKeys.all });
      discardVideo();
    },
    onError: () => true,
  });
  const submitVideo = useEffectEvent(submission.run);
  const mediaId = upload?.mediaId;
  useEffect(() => {
    if (mediaId) submitVideo(mediaId);
  }, [mediaId]);

  function retrySending() {
    if (mediaId) submission.run(mediaId);
    else if (upload) uploads.retryItem(upload);
  }

  return {
    upload,
    error: mediaId ? submission.error : upload?.error,
    sendVideo: uploads.addFile,
    retrySending,
    discardVideo,
  };
}
