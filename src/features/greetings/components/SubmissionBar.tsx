import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errorMessage';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { VStack } from '@/components/ui/Stack';
import type { VideoSubmission } from '../hooks/useVideoSubmission';

/** The progress of a video on its way to review, or its error with a retry. */
export function SubmissionBar({ submission }: { submission: VideoSubmission }) {
  const { t } = useTranslation(['greetings', 'common', 'media']);
  const { upload, error, retrySending, discardVideo } = submission;
  if (error) {
    const message = (
      <AppText role="alert" variant="caption" color="danger">
        {getErrorMessage(error)}
      </AppText>
    );
    return (
      <ActionBar header={message}>
        <Button label={t('common:discard.confirm')} variant="secondary" onPress={discardVideo} />
        <Button label={t('common:retry')} isFlexible onPress={retrySending} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <VStack gap={8} isFlexible>
        <AppText variant="bodyStrong">{t('media:uploading')}</AppText>
        <ProgressBar label={t('media:uploading')} progress={upload?.progress ?? 0} />
      </VStack>
      <Button
        label={t('common:cancel')}
        variant="secondary"
        isDisabled={upload?.mediaId !== undefined}
        onPress={discardVideo}
      />
    </ActionBar>
  );
}
