import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import type {
  AuditionDecisionInputDecision,
  AuditionSubmission,
  ListAuditionSubmissionsDecision,
} from '@/api/generated/api.schemas';
import { decideAuditionSubmission } from '@/api/generated/auditions';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconText } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/Pill';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { VideoPlayer } from '@/features/media/components/VideoPlayer';
import { playHaptic } from '@/lib/haptics';
import { navigateBack } from '@/lib/navigation';
import {
  auditionKeys,
  getCurrentRound,
  useAudition,
  useJudgingProgress,
  useSubmissionList,
} from './hooks/useAuditions';

interface JudgingFormProps {
  auditionId: string;
  submission: AuditionSubmission;
  onDecided: () => void;
}

function JudgingForm({ auditionId, submission, onDecided }: JudgingFormProps) {
  const { t } = useTranslation('auditions');
  const queryClient = useQueryClient();
  const audition = useAudition(auditionId).data;
  const undecidedCount = useJudgingProgress(auditionId).data?.undecidedCount ?? 0;
  const [feedback, setFeedback] = useState(submission.feedback);
  const markSaved = useUnsavedChangesGuard(feedback !== submission.feedback);
  const { id, video, entryNumber } = submission;
  const isFinalRound = audition !== undefined && audition.currentRound === audition.roundCount;
  const refetchAuditions = () => queryClient.invalidateQueries({ queryKey: auditionKeys.all });

  const judging = useAction(
    (decision: AuditionDecisionInputDecision) =>
      decideAuditionSubmission(auditionId, id, { videoMediaId: video.id, decision, feedback }),
    {
      onSuccess() {
        playHaptic('selection');
        markSaved();
        onDecided();
        return refetchAuditions();
      },
      onError(error) {
        if (hasErrorCode(error, 'audition_submission_changed')) void refetchAuditions();
      },
    },
  );

  return (
    <Screen
      title={t('judging.entryNumber', { entryNumber })}
      backButton="close"
      headerRight={
        undecidedCount > 0 && (
          <StatusPill label={t('judging.leftCount', { count: undecidedCount })} />
        )
      }
      footer={
        <ActionBar>
          <Button
            label={t('judging.eliminate.action')}
            icon={X}
            variant="secondary"
            isFlexible
            isLoading={judging.isPending && judging.input === 'eliminate'}
            onPress={() => judging.run('eliminate')}
          />
          <Button
            label={t(isFinalRound ? 'judging.chooseWinner' : 'judging.shortlist.action')}
            icon={isFinalRound ? Trophy : Sparkles}
            isFlexible
            isLoading={judging.isPending && judging.input === 'shortlist'}
            onPress={() => judging.run('shortlist')}
          />
        </ActionBar>
      }
    >
      <VideoPlayer url={video.url} posterUrl={video.mediumUrl} aspectRatio={1} />
      {audition && (
        <IconText
          icon={ClipboardList}
          tone="warning"
          text={getCurrentRound(audition)?.task ?? ''}
        />
      )}
      <TextField
        label={t('judging.feedback')}
        hint={t('judging.feedbackHint')}
        value={feedback}
        onChangeText={setFeedback}
        multiline
        maxLength={500}
      />
    </Screen>
  );
}

/** Plays the undecided videos one after another, or reopens one that already has a decision. */
export function JudgingScreen() {
  const { t } = useTranslation('auditions');
  const {
    auditionId,
    decision = 'undecided',
    submissionId,
  } = useLocalSearchParams<{
    auditionId: string;
    decision?: ListAuditionSubmissionsDecision;
    submissionId?: string;
  }>();
  const isQueue = decision === 'undecided';
  const doneAction = { label: t('judging.backToRound'), onPress: navigateBack };

  function renderSubmission(submissions: AuditionSubmission[]) {
    const submission =
      submissions.find(({ id }) => id === submissionId) ?? (isQueue ? submissions[0] : undefined);
    if (!submission) {
      return (
        <Screen backButton="close">
          <VStack isFlexible justify="center">
            <EmptyState
              icon={CheckCheck}
              title={t('judging.doneTitle')}
              message={t('judging.doneMessage')}
              action={doneAction}
            />
          </VStack>
        </Screen>
      );
    }
    return (
      <JudgingForm
        key={submission.video.id}
        auditionId={auditionId}
        submission={submission}
        onDecided={() => !isQueue && navigateBack()}
      />
    );
  }

  return (
    <QueryScreen query={useSubmissionList(auditionId, decision)} backButton="close">
      {renderSubmission}
    </QueryScreen>
  );
}
