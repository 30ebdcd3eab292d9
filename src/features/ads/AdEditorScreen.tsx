import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteAd, getStaffAd, saveAd } from '@/api/generated/ads';
import type { AdInput, StaffAd } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { confirmAction } from '@/stores/dialogStore';
import { useAdForm, type AdValues } from './hooks/useAdForm';
import { adKeys } from './hooks/useAds';

function AdEditor({ ad }: { ad?: StaffAd }) {
  const { t } = useTranslation(['ads', 'common']);
  const [adId] = useState(() => ad?.id ?? randomUUID());
  const form = useAdForm(ad);
  const { control, formState } = form;
  const uploads = useMediaUploads({ purpose: 'ad', maxCount: 1, initialAssets: ad && [ad.image] });
  const [mediaId] = uploads.mediaIds;
  const markSaved = useUnsavedChangesGuard(formState.isDirty || uploads.hasChanges);

  function closeEditor() {
    markSaved();
    navigateBack();
  }

  const saving = useAction((input: AdInput) => saveAd(adId, input), {
    invalidates: [adKeys.all],
    successMessage: t('common:saved'),
    onSuccess: closeEditor,
    onError: (error) => markFormErrors(form, error),
  });
  const deletion = useAction(() => deleteAd(adId), {
    invalidates: [adKeys.inventory(), adKeys.staffList()],
    onSuccess: closeEditor,
  });

  function saveValues({ startAt, endAt, ...values }: AdValues) {
    if (mediaId === undefined) return;
    saving.run({ ...values, mediaId, startAt: startAt.toISOString(), endAt: endAt.toISOString() });
  }

  const confirmDeletion = () =>
    confirmAction(
      {
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('delete.action'),
        isDestructive: true,
      },
      deletion.run,
    );

  return (
    <Screen
      title={t(ad ? 'editor.edit' : 'editor.create')}
      backButton="close"
      headerRight={
        ad && <IconButton icon={Trash2} label={t('delete.action')} onPress={confirmDeletion} />
      }
      footer={
        <ActionBar>
          <Button
            label={t('common:save')}
            isFlexible
            isDisabled={!uploads.isComplete}
            isLoading={saving.isPending}
            onPress={() => void form.handleSubmit(saveValues)()}
          />
        </ActionBar>
      }
    >
      <MediaField
        uploads={uploads}
        label={t('editor.image')}
        hint={t('editor.imageHint')}
        error={
          formState.isSubmitted && uploads.items.length === 0
            ? t('editor.imageRequired')
            : undefined
        }
      />
      <FormTextField
        control={control}
        name="advertiser"
        label={t('editor.advertiser')}
        maxLength={40}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('editor.text')}
        multiline
        maxLength={140}
      />
      <FormTextField
        control={control}
        name="linkUrl"
        label={t('editor.link')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {(['startAt', 'endAt'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t(`editor.${name}.date`)}
              timeLabel={t(`editor.${name}.time`)}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Screen>
  );
}

function ExistingAdEditor({ adId }: { adId: string }) {
  const query = useQuery({ queryKey: adKeys.staffAd(adId), queryFn: () => getStaffAd(adId) });
  return (
    <QueryScreen query={query} backButton="close">
      {(ad) => <AdEditor ad={ad} />}
    </QueryScreen>
  );
}

export function AdEditorScreen() {
  const { adId } = useLocalSearchParams<{ adId?: string }>();
  return adId ? <ExistingAdEditor adId={adId} /> : <AdEditor />;
}
