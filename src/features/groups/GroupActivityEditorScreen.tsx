import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GroupActivityType, type GroupActivity } from '@/api/generated/api.schemas';
import { cancelGroupActivity, saveGroupActivity } from '@/api/generated/group-activities';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VStack } from '@/components/ui/Stack';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { navigateBack } from '@/lib/navigation';
import { confirmAction } from '@/stores/dialogStore';
import { GroupPicker } from './components/GroupPicker';
import { toActivityInput, useActivityForm, type ActivityValues } from './hooks/useActivityForm';
import { useGroupActivity } from './hooks/useGroupActivities';
import { groupKeys } from './hooks/useGroups';

interface SideFieldsProps {
  control: Control<ActivityValues>;
  name: 'sideA' | 'sideB';
  isLocked: boolean;
}

function SideFields({ control, name, isLocked }: SideFieldsProps) {
  const { t } = useTranslation('groupActivities');
  const { field, fieldState } = useController({ control, name: `${name}.star` });
  const isDebate = useWatch({ control, name: 'type' }) === 'debate';
  return (
    <VStack gap={8}>
      <GroupPicker
        label={t(`editor.${name}.group`)}
        star={field.value}
        error={fieldState.error?.message}
        onChange={isLocked ? undefined : field.onChange}
      />
      {isDebate && (
        <FormTextField
          control={control}
          name={`${name}.stance`}
          label={t(`editor.${name}.stance`)}
          editable={!isLocked}
          maxLength={24}
        />
      )}
    </VStack>
  );
}

function TypeField({ control }: { control: Control<ActivityValues> }) {
  const { t } = useTranslation('groupActivities');
  const { field } = useController({ control, name: 'type' });
  const options = Object.values(GroupActivityType).map((value) => ({
    value,
    label: t(`${value}.name`),
  }));
  return <SegmentedControl options={options} value={field.value} onChange={field.onChange} />;
}

function TimeField({
  control,
  name,
}: {
  control: Control<ActivityValues>;
  name: 'startAt' | 'endAt';
}) {
  const { t } = useTranslation('groupActivities');
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      label={t(`editor.${name}.date`)}
      timeLabel={t(`editor.${name}.time`)}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

function CancelButton({
  activityId,
  onCancelled,
}: {
  activityId: string;
  onCancelled: () => void;
}) {
  const { t } = useTranslation('groupActivities');
  const cancellation = useAction(() => cancelGroupActivity(activityId), {
    invalidates: [groupKeys.activities()],
    onSuccess: onCancelled,
  });
  const confirmation = {
    title: t('cancel.title'),
    message: t('cancel.message'),
    confirmLabel: t('cancel.action'),
    cancelLabel: t('cancel.keep'),
    isDestructive: true,
  };
  return (
    <Button
      label={t('cancel.action')}
      variant="danger"
      isCompact
      isLoading={cancellation.isPending}
      onPress={() => confirmAction(confirmation, cancellation.run)}
    />
  );
}

function ActivityEditor({ activity }: { activity?: GroupActivity }) {
  const { t } = useTranslation(['groupActivities', 'common']);
  const [activityId] = useState(() => activity?.id ?? randomUUID());
  const form = useActivityForm(activity);
  const { control } = form;
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);
  const isLocked = activity?.status === 'live';

  function closeEditor() {
    markSaved();
    navigateBack();
  }

  const saving = useAction(
    (values: ActivityValues) => saveGroupActivity(activityId, toActivityInput(values)),
    {
      invalidates: [groupKeys.activities()],
      successMessage: t('common:saved'),
      onSuccess: closeEditor,
      onError: (error) => markFormErrors(form, error),
    },
  );

  return (
    <Screen
      title={t(activity ? 'editor.edit' : 'editor.create')}
      backButton="close"
      footer={
        <ActionBar>
          <Button
            label={t(activity ? 'common:save' : 'editor.schedule')}
            isFlexible
            isLoading={saving.isPending}
            onPress={() => void form.handleSubmit(saving.run)()}
          />
        </ActionBar>
      }
    >
      {isLocked ? (
        <Notice icon={Lock} title={t('errors.group_activity_locked')} />
      ) : (
        <TypeField control={control} />
      )}
      <FormTextField control={control} name="title" label={t('editor.title')} maxLength={80} />
      <SideFields control={control} name="sideA" isLocked={isLocked} />
      <SideFields control={control} name="sideB" isLocked={isLocked} />
      {!isLocked && <TimeField control={control} name="startAt" />}
      <TimeField control={control} name="endAt" />
      <FormTextField
        control={control}
        name="description"
        label={t('editor.description')}
        multiline
        maxLength={500}
      />
      {activity && <CancelButton activityId={activityId} onCancelled={closeEditor} />}
    </Screen>
  );
}

function ExistingActivityEditor({ activityId }: { activityId: string }) {
  return (
    <QueryScreen query={useGroupActivity(activityId)} backButton="close">
      {(activity) => <ActivityEditor activity={activity} />}
    </QueryScreen>
  );
}

export function GroupActivityEditorScreen() {
  const { activityId } = useLocalSearchParams<{ activityId?: string }>();
  return activityId ? <ExistingActivityEditor activityId={activityId} /> : <ActivityEditor />;
}
