import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PriceTier, type PaidPostRevision } from '@/api/generated/api.schemas';
import { submitPaidPost } from '@/api/generated/paid-posts';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconText, Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { PriceTierField, toPriceTier } from '@/features/payments/components/PriceTierField';
import { navigateBack } from '@/lib/navigation';
import { postKeys, usePaidPostRevision } from './hooks/usePosts';

const DEFAULT_PRICE_CENTS = 299;

function PaidPostForm({ revision }: { revision?: PaidPostRevision }) {
  const { t } = useTranslation('posts');
  const [postId] = useState(() => revision?.id ?? randomUUID());
  const schema = z.object({
    title: z.string().trim().min(1, t('editor.titleRequired')),
    caption: z.string(),
    priceCents: z.enum(PriceTier),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: revision?.title ?? '',
      caption: revision?.caption ?? '',
      priceCents: toPriceTier(revision?.priceCents ?? DEFAULT_PRICE_CENTS),
    },
  });
  const uploads = useMediaUploads({ purpose: 'paid_post', initialAssets: revision?.images });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty || uploads.hasChanges);

  const submission = useAction(
    (values: z.infer<typeof schema>, textOptions) =>
      submitPaidPost(postId, { ...values, mediaIds: uploads.mediaIds, ...textOptions }),
    {
      invalidates: [postKeys.all],
      successMessage: t('editor.sentForReview'),
      onSuccess() {
        markSaved();
        navigateBack();
      },
      onError: (error) => markFormErrors(form, error),
    },
  );
  const hasPhoto = uploads.mediaIds.length > 0;
  const submitForm = form.handleSubmit((values) => hasPhoto && submission.run(values));

  return (
    <Screen
      title={t(revision ? 'editor.paid_post.edit' : 'editor.paid_post.create')}
      backButton="close"
      footer={
        <ActionBar>
          <Button
            label={t('editor.submit')}
            isFlexible
            isDisabled={!uploads.isComplete}
            isLoading={submission.isPending}
            onPress={() => void submitForm()}
          />
        </ActionBar>
      }
    >
      {revision?.rejectionReason && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title={t('editor.rejected')}
          message={revision.rejectionReason}
        />
      )}
      <MediaField
        uploads={uploads}
        label={t('editor.photos')}
        hint={t('editor.photosHint')}
        error={form.formState.isSubmitted && !hasPhoto ? t('editor.photoRequired') : undefined}
      />
      <FormTextField control={form.control} name="title" label={t('editor.title')} maxLength={60} />
      <FormTextField
        control={form.control}
        name="caption"
        label={t('editor.caption')}
        multiline
        maxLength={2000}
      />
      <Controller
        control={form.control}
        name="priceCents"
        render={({ field }) => <PriceTierField value={field.value} onChange={field.onChange} />}
      />
      <IconText
        icon={ShieldCheck}
        tone="success"
        text={t(revision?.isEdit ? 'editor.editNote' : 'editor.paidReviewNote')}
      />
    </Screen>
  );
}

function ExistingPaidPostForm({ postId }: { postId: string }) {
  return (
    <QueryScreen query={usePaidPostRevision(postId)} backButton="close">
      {(revision) => <PaidPostForm revision={revision} />}
    </QueryScreen>
  );
}

export function PaidPostEditorScreen() {
  const { postId } = useLocalSearchParams<{ postId?: string }>();
  return postId ? <ExistingPaidPostForm postId={postId} /> : <PaidPostForm />;
}
