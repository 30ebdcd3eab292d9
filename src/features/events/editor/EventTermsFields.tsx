import dayjs from 'dayjs';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Stepper } from '@/components/ui/Stepper';
import { PriceTierField } from '@/features/payments/components/PriceTierField';
import type { EventForm } from './eventForm';
import { TimeZoneField } from './TimeZoneField';

type FieldsProps = Pick<EventForm, 'control'>;

function VenueFields({ control }: FieldsProps) {
  const { t } = useTranslation('events');
  return (
    <>
      <FormTextField control={control} name="venueName" label={t('editor.venue')} maxLength={80} />
      <FormTextField
        control={control}
        name="venueAddress"
        label={t('editor.address')}
        maxLength={200}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => <TimeZoneField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}

/** What is fixed by the first sale: place, time, length and price. */
export function EventTermsFields({ control }: FieldsProps) {
  const { t } = useTranslation('events');
  const isOffline = useWatch({ control, name: 'type' }) === 'offline';
  return (
    <>
      {isOffline && <VenueFields control={control} />}
      <Controller
        control={control}
        name="startAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('facts.date')}
            timeLabel={t(isOffline ? 'facts.venueTime' : 'facts.yourTime')}
            value={field.value}
            minimumDate={new Date()}
            error={fieldState.error?.message}
            onChange={(time) => field.onChange(dayjs(time).startOf('minute').toDate())}
          />
        )}
      />
      <Controller
        control={control}
        name="durationMin"
        render={({ field }) => (
          <Field label={t('facts.length')}>
            <Stepper
              label={t('facts.length')}
              value={field.value}
              minimum={15}
              maximum={240}
              step={15}
              formatValue={(count) => t('minutes', { count })}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {isOffline ? (
        <FormTextField
          control={control}
          name="cardPrice"
          label={t('editor.ticketPrice')}
          hint={t('editor.ticketPriceHint')}
          keyboardType="decimal-pad"
          maxLength={14}
        />
      ) : (
        <Controller
          control={control}
          name="priceTier"
          render={({ field }) => <PriceTierField value={field.value} onChange={field.onChange} />}
        />
      )}
    </>
  );
}
