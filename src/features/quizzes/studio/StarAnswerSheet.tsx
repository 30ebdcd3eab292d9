import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Quiz } from '@/api/generated/api.schemas';
import { saveQuizStarAnswer } from '@/api/generated/quizzes';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { OptionList } from '../components/OptionList';
import { quizKeys } from '../hooks/quizKeys';

export function StarAnswerSheet({
  quiz,
  isOpen,
  onClose,
}: {
  quiz: Quiz;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('quizzes');
  const schema = z.object({
    choice: z.number().min(0, t('studio.choiceRequired')),
    comment: z.string().trim(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      choice: quiz.starAnswer?.choice ?? -1,
      comment: quiz.starAnswer?.comment ?? '',
    },
  });
  const { field: choice, fieldState } = useController({ control: form.control, name: 'choice' });
  const save = useAction(
    (values: z.infer<typeof schema>, textOptions) =>
      saveQuizStarAnswer(quiz.id, { ...values, ...textOptions, revision: quiz.revision }),
    {
      invalidates: [quizKeys.all],
      successMessage: t('answer.saved'),
      onSuccess: onClose,
      onError: (error) => markFormErrors(form, error),
    },
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      eyebrow={t('closesAt', { time: quiz.closesAt })}
      title={quiz.question}
      subtitle={quiz.resolutionCriteria}
    >
      <Field error={fieldState.error?.message}>
        <OptionList quiz={quiz} choice={choice.value} onSelect={choice.onChange} />
      </Field>
      <FormTextField
        control={form.control}
        name="comment"
        label={t('studio.comment')}
        hint={t('studio.commentHint')}
        multiline
        maxLength={140}
      />
      <Button
        label={t('studio.save')}
        isLoading={save.isPending}
        onPress={() => void form.handleSubmit(save.run)()}
      />
    </Sheet>
  );
}
