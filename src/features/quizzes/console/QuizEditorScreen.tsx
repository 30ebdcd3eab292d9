import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import type { QuizInput, StaffQuizDetail } from '@/api/generated/api.schemas';
import { saveQuiz } from '@/api/generated/quizzes';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { useFieldOptions } from '@/components/useFieldOptions';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { quizKeys } from '../hooks/quizKeys';
import { useStaffQuiz } from '../hooks/useStaffQuizzes';
import { FeaturedStarField } from './FeaturedStarField';
import { OptionFields, ScheduleFields } from './QuizFields';
import { createQuizSchema, toQuizInput, toQuizValues, type QuizValues } from './quizForm';

function QuizEditor({ quiz }: { quiz?: StaffQuizDetail }) {
  const { t } = useTranslation('quizzes');
  const [quizId] = useState(() => quiz?.id ?? randomUUID());
  const [defaultValues] = useState(() => toQuizValues(quiz));
  const form = useForm<QuizValues>({ resolver: zodResolver(createQuizSchema(t)), defaultValues });
  const { control } = form;
  const { field } = useController({ control, name: 'field' });
  const isScheduled = useWatch({ control, name: 'opensAt' }) !== null;
  const fieldOptions = useFieldOptions();
  const cover = useMediaUploads({
    purpose: 'cover',
    maxCount: 1,
    initialAssets: quiz?.cover ? [quiz.cover] : [],
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty || cover.hasChanges);
  const isFrozen = quiz?.isWordingFrozen ?? false;
  const hasOpened = quiz?.status === 'open';

  const save = useAction((input: QuizInput) => saveQuiz(quizId, input), {
    invalidates: [quizKeys.all],
    onSuccess(_result, { isDraft }) {
      showToast({ message: t(isDraft ? 'editor.draftSaved' : 'editor.published') });
      allowLeaving();
      if (quiz) navigateBack();
      else router.replace(`/console/quizzes/${quizId}`);
    },
    onError(error) {
      if (hasErrorCode(error, 'quiz_schedule_invalid'))
        form.setError('closesAt', { message: getErrorMessage(error) });
      return markFormErrors(form, error);
    },
  });
  const getSubmitProps = (isDraft: boolean) => ({
    isFlexible: true,
    isDisabled: !cover.isComplete,
    isLoading: save.isPending && save.input?.isDraft === isDraft,
    onPress: () =>
      void form.handleSubmit((values) =>
        save.run({ ...toQuizInput(values), coverMediaId: cover.mediaIds[0] ?? null, isDraft }),
      )(),
  });
  const publishLabel = hasOpened
    ? t('editor.saveChanges')
    : t(isScheduled ? 'editor.schedule' : 'editor.publish');

  return (
    <Screen
      title={t(quiz ? 'editor.editTitle' : 'editor.newTitle')}
      footer={
        <ActionBar>
          {!hasOpened && (
            <Button label={t('editor.saveDraft')} variant="secondary" {...getSubmitProps(true)} />
          )}
          <Button label={publishLabel} {...getSubmitProps(false)} />
        </ActionBar>
      }
    >
      {isFrozen && (
        <Notice
          icon={Lock}
          tone="warning"
          title={t('editor.frozenTitle')}
          message={t('editor.frozenMessage')}
        />
      )}
      <FormTextField
        control={control}
        name="question"
        label={t('editor.question')}
        readOnly={isFrozen}
        maxLength={140}
      />
      <OptionFields control={control} isDisabled={isFrozen} />
      <FormTextField
        control={control}
        name="resolutionCriteria"
        label={t('criteria')}
        hint={t('editor.criteriaHint')}
        readOnly={isFrozen}
        multiline
        maxLength={500}
      />
      <Field label={t('list.field')}>
        <ChipGroup options={fieldOptions} value={field.value} onChange={field.onChange} wraps />
      </Field>
      <MediaField label={t('editor.cover')} uploads={cover} />
      <FeaturedStarField control={control} isDisabled={isFrozen} />
      <ScheduleFields control={control} hasOpened={hasOpened} />
    </Screen>
  );
}

export function NewQuizScreen() {
  return <QuizEditor />;
}

export function EditQuizScreen() {
  const { t } = useTranslation('quizzes');
  const { quizId } = useLocalSearchParams<{ quizId: string }>();
  return (
    <QueryScreen title={t('editor.editTitle')} query={useStaffQuiz(quizId)}>
      {(quiz) => <QuizEditor quiz={quiz} />}
    </QueryScreen>
  );
}
