import { zodResolver } from '@hookform/resolvers/zod';
import FileCheck from 'lucide-react-native/icons/file-check';
import LinkIcon from 'lucide-react-native/icons/link';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StaffQuizDetail } from '@/api/generated/api.schemas';
import { correctQuiz, settleQuiz } from '@/api/generated/quizzes';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionRow } from '@/components/ui/OptionRow';
import { Grid } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { quizKeys } from '../hooks/quizKeys';
import { ResultImpact } from './ImpactPreview';
import { createResultSchema, EMPTY_RESULT_VALUES, type ResultValues } from './resultForm';

export interface StaffSheetProps {
  quiz: StaffQuizDetail;
  isOpen: boolean;
  onClose: () => void;
}

/** Longer options need the sheet's full width. */
const MAX_TWO_COLUMN_LENGTH = 20;

export function ResultSheet({
  quiz,
  mode,
  isOpen,
  onClose,
}: StaffSheetProps & { mode: 'settle' | 'correct' }) {
  const { t } = useTranslation('quizzes');
  const isCorrection = mode === 'correct';
  const form = useForm({
    resolver: zodResolver(createResultSchema(t, isCorrection)),
    defaultValues: EMPTY_RESULT_VALUES,
  });
  const { field: correctIndex, fieldState } = useController({
    control: form.control,
    name: 'correctIndex',
  });
  const save = useAction(
    ({ reason, ...result }: ResultValues) =>
      isCorrection ? correctQuiz(quiz.id, { ...result, reason }) : settleQuiz(quiz.id, result),
    {
      invalidates: [quizKeys.all],
      successMessage: t(`${mode}.done`),
      onSuccess() {
        onClose();
        form.reset();
      },
      onError: (error) => markFormErrors(form, error),
    },
  );
  const columnCount = quiz.options.some((option) => option.length > MAX_TWO_COLUMN_LENGTH) ? 1 : 2;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} eyebrow={t(`${mode}.eyebrow`)} title={quiz.question}>
      <Field label={t('settle.result')} error={fieldState.error?.message}>
        <Grid columnCount={columnCount} gap={8}>
          {quiz.options.map((option, index) => (
            <OptionRow
              key={option}
              label={option}
              isSelected={index === correctIndex.value}
              isDisabled={index === quiz.result?.correctIndex}
              onPress={() => correctIndex.onChange(index)}
            />
          ))}
        </Grid>
      </Field>
      <VStack gap={8}>
        <FormTextField
          control={form.control}
          name="sourceName"
          label={t('settle.source')}
          icon={FileCheck}
          maxLength={100}
        />
        <FormTextField
          control={form.control}
          name="sourceUrl"
          label={t('settle.link')}
          placeholder={t('settle.link')}
          isLabelHidden
          icon={LinkIcon}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={490}
        />
        <FormTextField
          control={form.control}
          name="summary"
          label={t('settle.summary')}
          placeholder={t('settle.summary')}
          isLabelHidden
          icon={TextQuote}
          maxLength={80}
        />
      </VStack>
      {isCorrection && (
        <FormTextField
          control={form.control}
          name="reason"
          label={t('console.reason')}
          multiline
          maxLength={300}
        />
      )}
      {correctIndex.value >= 0 && <ResultImpact quiz={quiz} correctIndex={correctIndex.value} />}
      <Button
        label={t(`${mode}.submit`)}
        isLoading={save.isPending}
        onPress={() => void form.handleSubmit(save.run)()}
      />
    </Sheet>
  );
}
