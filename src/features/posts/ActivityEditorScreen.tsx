import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveActivity } from '@/api/generated/activities';
import type { Activity } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { Byline } from '@/components/ui/UserName';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { useAccount } from '@/stores/authStore';
import { useDraft } from '@/stores/draftStore';
import { postKeys, useActivity } from './hooks/usePosts';

/** The text of a new post is kept as a draft; an edit starts from the post. */
function ActivityForm({ activity }: { activity?: Activity }) {
  const { t } = useTranslation(['posts', 'common']);
  const account = useAccount();
  const [activityId] = useState(() => activity?.id ?? randomUUID());
  const draft = useDraft('activity');
  const edit = useState(activity?.text ?? '');
  const [text, setText] = activity ? edit : draft;
  const uploads = useMediaUploads({
    purpose: 'activity',
    kinds: ['image', 'video'],
    initialAssets: activity?.media,
  });
  const markSaved = useUnsavedChangesGuard(
    uploads.hasChanges || (activity !== undefined && text !== activity.text),
  );

  const saving = useAction(
    (_input: void, textOptions) =>
      saveActivity(activityId, { text, mediaIds: uploads.mediaIds, ...textOptions }),
    {
      invalidates: [postKeys.all],
      onSuccess({ visibility }) {
        showToast({
          message: t(visibility === 'visible' ? 'editor.published' : 'editor.sentForReview'),
        });
        if (!activity) setText('');
        markSaved();
        navigateBack();
      },
    },
  );
  const isEmpty = text.trim() === '' && uploads.items.length === 0;

  return (
    <Screen
      title={t(activity ? 'editor.activity.edit' : 'editor.activity.create')}
      backButton="close"
      footer={
        <ActionBar>
          <Button
            label={t(activity ? 'common:save' : 'editor.publish')}
            isFlexible
            isDisabled={isEmpty || !uploads.isComplete}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </ActionBar>
      }
    >
      <Byline user={account} subtitle={t('editor.audience')} />
      <TextField
        label={t('editor.text')}
        placeholder={t('editor.textExample')}
        value={text}
        onChangeText={setText}
        multiline
        maxLength={2000}
        style={{ minHeight: 150 }}
      />
      <MediaField uploads={uploads} label={t('editor.media')} hint={t('editor.mediaHint')} />
      <IconText icon={ShieldCheck} tone="success" text={t('editor.reviewNote')} />
    </Screen>
  );
}

function ExistingActivityForm({ activityId }: { activityId: string }) {
  return (
    <QueryScreen query={useActivity(activityId)} backButton="close">
      {(activity) => <ActivityForm activity={activity} />}
    </QueryScreen>
  );
}

export function ActivityEditorScreen() {
  const { activityId } = useLocalSearchParams<{ activityId?: string }>();
  return activityId ? <ExistingActivityForm activityId={activityId} /> : <ActivityForm />;
}
