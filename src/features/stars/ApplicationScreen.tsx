import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { StarApplication, StarDetailsInput } from '@/api/generated/api.schemas';
import { submitStarApplication } from '@/api/generated/stars';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconText, Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { setAccount, useAccount } from '@/stores/authStore';
import { StarDetailsFields, useStarDetailsForm } from './components/StarDetailsFields';
import { starKeys, useStarApplication } from './hooks/useStars';

function ApplicationForm({ rejected }: { rejected?: StarApplication }) {
  const { t } = useTranslation('stars');
  const account = useAccount();
  const form = useStarDetailsForm(rejected);
  const uploads = useMediaUploads({ purpose: 'proof', maxCount: 5 });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty || uploads.hasChanges);
  const submission = useAction(
    (details: StarDetailsInput) =>
      submitStarApplication({ ...details, proofMediaIds: uploads.mediaIds }),
    {
      invalidates: [starKeys.application()],
      onSuccess({ status }) {
        markSaved();
        setAccount({ ...account, starStatus: status });
      },
      onError: (error) => markFormErrors(form, error),
    },
  );
  const hasProof = uploads.mediaIds.length > 0;
  const submitForm = form.handleSubmit((details) => hasProof && submission.run(details));

  return (
    <Screen
      title={t('application.title')}
      glow="warning"
      footer={
        <ActionBar>
          <Button
            label={t('application.submit')}
            isFlexible
            isDisabled={!uploads.isComplete}
            isLoading={submission.isPending}
            onPress={() => void submitForm()}
          />
        </ActionBar>
      }
    >
      <VStack gap={6}>
        <AppText role="heading" variant="title1">
          {t('application.heading')}
        </AppText>
        <AppText color="textSecondary">{t('application.message')}</AppText>
      </VStack>
      {rejected && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title={t('application.rejected')}
          message={rejected.rejectionReason ?? undefined}
        />
      )}
      <StarDetailsFields form={form} />
      <MediaField
        uploads={uploads}
        label={t('application.proof')}
        hint={t('application.proofHint')}
        error={form.formState.isSubmitted && !hasProof ? t('application.proofRequired') : undefined}
      />
      <IconText icon={Lock} tone="success" text={t('application.proofPrivacy')} />
    </Screen>
  );
}

const STATUS_ICONS = { pending: Hourglass, verified: BadgeCheck, underage: Lock };

function ApplicationStatus({ status }: { status: keyof typeof STATUS_ICONS }) {
  const { t } = useTranslation('stars');
  const onPress = status === 'underage' ? navigateBack : () => router.replace('/studio');
  return (
    <Screen title={t('application.title')} glow="warning">
      <VStack isFlexible justify="center">
        <EmptyState
          icon={STATUS_ICONS[status]}
          title={t(`application.${status}.title`)}
          message={t(`application.${status}.message`)}
          action={{ label: t(`application.${status}.action`), variant: 'primary', onPress }}
        />
      </VStack>
    </Screen>
  );
}

export function ApplicationScreen() {
  const { t } = useTranslation('stars');
  const { starStatus, isAdult } = useAccount();
  const query = useStarApplication(starStatus === 'rejected');
  if (!isAdult) return <ApplicationStatus status="underage" />;
  if (starStatus === null) return <ApplicationForm />;
  if (starStatus !== 'rejected') return <ApplicationStatus status={starStatus} />;
  return (
    <QueryScreen query={query} title={t('application.title')}>
      {(application) => <ApplicationForm rejected={application} />}
    </QueryScreen>
  );
}
