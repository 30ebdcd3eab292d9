import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MediaAsset, Visibility } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { shopKeys } from '../shopKeys';

interface ListingEditorProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The photos of the listing that is being edited. */
  initialAssets: MediaAsset[] | undefined;
  saveListing: (input: Output & { mediaIds: string[] }) => Promise<{ visibility: Visibility }>;
  toolbar?: ReactNode;
  /** The fields that follow the photos. */
  children: ReactNode;
}

/** The screen, the photos and the saving that the item and auction editors share. */
export function ListingEditor<Values extends FieldValues, Output>(
  props: ListingEditorProps<Values, Output>,
) {
  const { form, initialAssets } = props;
  const { t } = useTranslation(['shop', 'common']);
  const uploads = useMediaUploads({ purpose: 'shop_item', initialAssets });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty || uploads.hasChanges);
  const submission = useAction(
    (values: Output) => props.saveListing({ ...values, mediaIds: uploads.mediaIds }),
    {
      invalidates: [shopKeys.all],
      onSuccess({ visibility }) {
        showToast({ message: t(visibility === 'visible' ? 'common:saved' : 'editor.inReview') });
        markSaved();
        navigateBack();
      },
      onError: (error) => markFormErrors(form, error),
    },
  );
  const isPhotoMissing = uploads.mediaIds.length === 0;
  const submitForm = form.handleSubmit((values) => !isPhotoMissing && submission.run(values));

  return (
    <Screen
      title={props.title}
      backButton="close"
      toolbar={props.toolbar}
      footer={
        <ActionBar>
          <Button
            label={t(initialAssets ? 'common:save' : 'editor.publish')}
            isFlexible
            isLoading={submission.isPending}
            isDisabled={!uploads.isComplete}
            onPress={() => void submitForm()}
          />
        </ActionBar>
      }
    >
      <MediaField
        uploads={uploads}
        label={t('editor.photos')}
        hint={t('editor.photosHint')}
        error={form.formState.isSubmitted && isPhotoMissing ? t('editor.photoRequired') : undefined}
      />
      {props.children}
    </Screen>
  );
}

const EDITOR_PATHS = { item: '/studio/shop/new', auction: '/studio/shop/auction' } as const;

/** Switches a new listing between the two editors. */
export function ListingKindControl({ kind }: { kind: keyof typeof EDITOR_PATHS }) {
  const { t } = useTranslation('shop');
  return (
    <SegmentedControl
      options={[
        { value: EDITOR_PATHS.item, label: t('editor.fixedPrice') },
        { value: EDITOR_PATHS.auction, label: t('panes.auction') },
      ]}
      value={EDITOR_PATHS[kind]}
      onChange={(path) => path !== EDITOR_PATHS[kind] && router.replace(path)}
    />
  );
}
