import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { getServerTime } from '@/lib/serverTime';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../quizRules';
import type { QuizValues } from './quizForm';

export function OptionFields({
  control,
  isDisabled,
}: {
  control: Control<QuizValues>;
  isDisabled: boolean;
}) {
  const { t } = useTranslation('quizzes');
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const canRemove = !isDisabled && fields.length > MIN_OPTION_COUNT;
  return (
    <Field label={t('editor.options')}>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`options.${index}.text`}
          label={t('editor.option', { number: index + 1 })}
          placeholder={t('editor.option', { number: index + 1 })}
          isLabelHidden
          readOnly={isDisabled}
          maxLength={60}
          trailing={
            canRemove && (
              <IconButton
                icon={X}
                label={t('editor.removeOption', { number: index + 1 })}
                variant="plain"
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {!isDisabled && fields.length < MAX_OPTION_COUNT && (
        <Button
          label={t('editor.addOption')}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => append({ text: '' })}
        />
      )}
    </Field>
  );
}

export function ScheduleFields({
  control,
  hasOpened,
}: {
  control: Control<QuizValues>;
  hasOpened: boolean;
}) {
  const { t } = useTranslation('quizzes');
  const { field: opensAt } = useController({ control, name: 'opensAt' });
  const { field: closesAt, fieldState } = useController({ control, name: 'closesAt' });
  const setIsScheduled = (isScheduled: boolean) =>
    opensAt.onChange(
      isScheduled ? dayjs(getServerTime()).add(1, 'hour').startOf('hour').toDate() : null,
    );
  return (
    <>
      {!hasOpened && (
        <ListGroup>
          <SwitchRow
            icon={CalendarClock}
            title={t('editor.openLater')}
            subtitle={t('editor.openLaterHint')}
            value={opensAt.value !== null}
            onChange={setIsScheduled}
          />
        </ListGroup>
      )}
      {opensAt.value && (
        <DateTimeField
          label={t('editor.opensDate')}
          timeLabel={t('editor.opensTime')}
          value={opensAt.value}
          onChange={opensAt.onChange}
        />
      )}
      <DateTimeField
        label={t('editor.closesDate')}
        timeLabel={t('editor.closesTime')}
        error={fieldState.error?.message}
        value={closesAt.value}
        onChange={closesAt.onChange}
      />
    </>
  );
}
