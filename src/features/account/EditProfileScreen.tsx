import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { updateProfile } from '@/api/generated/profiles';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { setAccount, useAccount } from '@/stores/authStore';

export function EditProfileScreen() {
  const { t } = useTranslation(['account', 'common', 'auth']);
  const account = useAccount();
  const schema = z.object({
    displayName: z.string().trim().min(1, t('auth:onboarding.nameRequired')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: account.displayName },
  });
  const uploads = useMediaUploads({ purpose: 'avatar', maxCount: 1 });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty || uploads.hasChanges);

  const update = useAction(
    (values: z.infer<typeof schema>) =>
      updateProfile({ ...values, avatarMediaId: uploads.mediaIds[0] }),
    {
      onSuccess(updatedAccount) {
        setAccount(updatedAccount);
        showToast({
          message: t(updatedAccount.isAvatarInReview ? 'edit.savedWithPhoto' : 'common:saved'),
        });
        markSaved();
        navigateBack();
      },
      onError: (error) => markFormErrors(form, error),
    },
  );

  return (
    <Screen
      title={t('edit.title')}
      glow="accent"
      footer={
        <ActionBar>
          <Button
            label={t('common:save')}
            isFlexible
            isDisabled={!uploads.isComplete}
            isLoading={update.isPending}
            onPress={() => void form.handleSubmit(update.run)()}
          />
        </ActionBar>
      }
    >
      <VStack align="center">
        <Avatar
          user={{ ...account, avatarUrl: uploads.items[0]?.previewUrl ?? account.avatarUrl }}
          size={120}
        />
      </VStack>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth:onboarding.name')}
        hint={t('auth:onboarding.nameHint')}
        autoCapitalize="words"
        maxLength={40}
      />
      <MediaField uploads={uploads} label={t('edit.photo')} hint={t('edit.photoHint')} />
    </Screen>
  );
}
