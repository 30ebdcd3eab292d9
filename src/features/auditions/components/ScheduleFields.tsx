import Plus from 'lucide-react-native/icons/plus';
import { useController, useFieldArray, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { createRoundAfter, type AuditionValues } from '../hooks/useAuditionForm';

const MAX_ROUND_COUNT = 5;

interface TimeFieldProps {
  control: Control<AuditionValues>;
  name: 'opensAt' | `rounds.${number}.closesAt`;
  label: string;
}

function TimeField({ control, name, label }: TimeFieldProps) {
  const { t } = useTranslation('auditions');
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      label={label}
      timeLabel={t('editor.time')}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

interface ScheduleFieldsProps {
  form: UseFormReturn<AuditionValues>;
  /** The round in progress, or 0 before the audition opens. Earlier rounds are final. */
  runningRound: number;
}

export function ScheduleFields({
  form: { control, getValues },
  runningRound,
}: ScheduleFieldsProps) {
  const { t } = useTranslation('auditions');
  const { fields, append, remove } = useFieldArray({ control, name: 'rounds' });
  const addRound = () => append(createRoundAfter(getValues('rounds').at(-1)?.closesAt));

  function renderRound(key: string, index: number) {
    const round = index + 1;
    if (round < runningRound) return null;
    const removal = { label: t('editor.removeRound'), onPress: () => remove(index) };
    return (
      <Section
        key={key}
        title={t('round', { round })}
        action={round > Math.max(1, runningRound) ? removal : undefined}
      >
        <FormTextField
          control={control}
          name={`rounds.${index}.task`}
          label={t('editor.task', { round })}
          multiline
          maxLength={300}
        />
        <TimeField
          control={control}
          name={`rounds.${index}.closesAt`}
          label={t('editor.deadline')}
        />
      </Section>
    );
  }

  return (
    <>
      {runningRound === 0 && (
        <TimeField control={control} name="opensAt" label={t('editor.opensAt')} />
      )}
      {fields.map(({ id }, index) => renderRound(id, index))}
      {fields.length < MAX_ROUND_COUNT && (
        <Button
          label={t('editor.addRound')}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={addRound}
        />
      )}
    </>
  );
}
