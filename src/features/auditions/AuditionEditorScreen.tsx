import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Audition, AuditionInput } from '@/api/generated/api.schemas';
import { cancelAudition, saveAudition } from '@/api/generated/auditions';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { useFieldOptions } from '@/components/useFieldOptions';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { confirmAction } from '@/stores/dialogStore';
import { ScheduleFields } from './components/ScheduleFields';
import { toAuditionInput, useAuditionForm } from './hooks/useAuditionForm';
import { auditionKeys, useAudition } from './hooks/useAuditions';

function CancelButton({
  auditionId,
  onCancelled,
}: {
  auditionId: string;
  onCancelled: () => void;
}) {
  const { t } = useTranslation('auditions');
  const cancellation = useAction(() => cancelAudition(auditionId), {
    invalidates: [auditionKeys.all],
    successMessage: t('cancel.done'),
    onSuccess: onCancelled,
  });
  const label = t('cancel.action');
  const confirmCancellation = () =>
    confirmAction(
      {
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: label,
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      },
      cancellation.run,
    );
  return (
    <Button
      label={label}
      variant="danger"
      isCompact
      isLoading={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}

function AuditionEditor({ audition }: { audition?: Audition }) {
  const { t } = useTranslation(['auditions', 'common']);
  const [auditionId] = useState(() => audition?.id ?? randomUUID());
  const form = useAuditionForm(audition);
  const { control, formState } = form;
  const { field } = useController({ control, name: 'field' });
  const uploads = useMediaUploads({
    purpose: 'cover',
    maxCount: 1,
    initialAssets: audition && [audition.cover],
  });
  const [coverMediaId] = uploads.mediaIds;
  const markSaved = useUnsavedChangesGuard(formState.isDirty || uploads.hasChanges);

  const saving = useAction((input: AuditionInput) => saveAudition(auditionId, input), {
    invalidates: [auditionKeys.all],
    successMessage: t('common:saved'),
    onError: (error) => markFormErrors(form, error),
    onSuccess() {
      markSaved();
      if (audition) navigateBack();
      else router.replace(`/console/auditions/${auditionId}`);
    },
  });
  const submitForm = form.handleSubmit(
    (values) => coverMediaId && saving.run(toAuditionInput(values, coverMediaId)),
  );

  function leaveCancelledAudition() {
    markSaved();
    router.dismissTo('/console/auditions');
  }

  return (
    <Screen
      title={t(audition ? 'editor.edit' : 'editor.create')}
      backButton="close"
      footer={
        <ActionBar>
          <Button
            label={t(audition ? 'common:save' : 'editor.publish')}
            isFlexible
            isDisabled={!uploads.isComplete}
            isLoading={saving.isPending}
            onPress={() => void submitForm()}
          />
        </ActionBar>
      }
    >
      <ChipGroup options={useFieldOptions()} value={field.value} onChange={field.onChange} />
      <FormTextField control={control} name="title" label={t('editor.title')} maxLength={80} />
      <FormTextField
        control={control}
        name="brief"
        label={t('editor.brief')}
        multiline
        maxLength={2000}
      />
      <MediaField
        uploads={uploads}
        label={t('editor.cover')}
        error={
          formState.isSubmitted && uploads.items.length === 0
            ? t('editor.coverRequired')
            : undefined
        }
      />
      <ScheduleFields
        form={form}
        runningRound={audition && audition.status !== 'upcoming' ? audition.currentRound : 0}
      />
      {audition && <CancelButton auditionId={auditionId} onCancelled={leaveCancelledAudition} />}
    </Screen>
  );
}

function ExistingAuditionEditor({ auditionId }: { auditionId: string }) {
  return (
    <QueryScreen query={useAudition(auditionId)} backButton="close">
      {(audition) => <AuditionEditor audition={audition} />}
    </QueryScreen>
  );
}

export function AuditionEditorScreen() {
  const { auditionId } = useLocalSearchParams<{ auditionId?: string }>();
  return auditionId ? <ExistingAuditionEditor auditionId={auditionId} /> : <AuditionEditor />;
}
