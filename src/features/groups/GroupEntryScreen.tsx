import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupActivity } from '@/api/generated/api.schemas';
import { postGroupEntry } from '@/api/generated/group-activities';
import { useAction } from '@/api/useAction';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconText } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { useDraft } from '@/stores/draftStore';
import { useGroupActivity } from './hooks/useGroupActivities';
import { groupKeys } from './hooks/useGroups';
import { canPost, getGroupName, getSideName } from './labels';

function EntryForm({ activity }: { activity: GroupActivity }) {
  const { t } = useTranslation('groupActivities');
  const { id: activityId, type, sideA, sideB } = activity;
  const sides = [sideA, sideB].filter(({ viewerRole }) => canPost(viewerRole));
  const [entryId] = useState(randomUUID);
  const [groupId, setGroupId] = useState((sides[0] ?? sideA).group.id);
  const [text, setText] = useDraft(`groupEntry:${activityId}`);
  const uploads = useMediaUploads({ purpose: 'group_entry', maxCount: 1 });
  const markSaved = useUnsavedChangesGuard(uploads.hasChanges);
  const isOnline = useIsOnline();

  const posting = useAction(
    (_input: void, textOptions) =>
      postGroupEntry(activityId, entryId, {
        groupId,
        text,
        mediaIds: uploads.mediaIds,
        ...textOptions,
      }),
    {
      invalidates: [groupKeys.entries(activityId)],
      onSuccess({ visibility }) {
        showToast({ message: t(visibility === 'visible' ? 'entry.posted' : 'entry.inReview') });
        setText('');
        markSaved();
        navigateBack();
      },
    },
  );

  return (
    <Screen
      title={t(`${type}.add`)}
      backButton="close"
      footer={
        <ActionBar>
          <Button
            label={t('entry.post')}
            isFlexible
            isDisabled={text.trim() === '' || !uploads.isComplete || !isOnline}
            isLoading={posting.isPending}
            onPress={posting.run}
          />
        </ActionBar>
      }
    >
      <AppText variant="title2">{activity.title}</AppText>
      <Field label={t('entry.side')}>
        <VStack gap={8}>
          {sides.map((side) => (
            <OptionRow
              key={side.group.id}
              label={getSideName(side)}
              description={side.stance ? getGroupName(side.group) : undefined}
              isSelected={side.group.id === groupId}
              onPress={() => setGroupId(side.group.id)}
            />
          ))}
        </VStack>
      </Field>
      <TextField
        label={t(`${type}.text`)}
        value={text}
        onChangeText={setText}
        multiline
        maxLength={1000}
      />
      {type === 'competition' && (
        <MediaField uploads={uploads} label={t('entry.photo')} hint={t('entry.photoHint')} />
      )}
      <IconText icon={HeartHandshake} tone="success" text={t('entry.note')} />
    </Screen>
  );
}

export function GroupEntryScreen() {
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  return (
    <QueryScreen query={useGroupActivity(activityId)} backButton="close">
      {(activity) => <EntryForm activity={activity} />}
    </QueryScreen>
  );
}
