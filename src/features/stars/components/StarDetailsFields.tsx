import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field as StarField, type StarDetailsInput } from '@/api/generated/api.schemas';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFieldOptions } from '@/components/useFieldOptions';

export function useStarDetailsForm(details: StarDetailsInput | undefined) {
  const { t } = useTranslation('stars');
  const schema = z.object({
    field: z.enum(StarField),
    occupation: z.string().trim().min(1, t('details.occupationRequired')),
    bio: z.string().trim().min(1, t('details.bioRequired')),
  });
  const defaultValues = {
    field: details?.field ?? 'music',
    occupation: details?.occupation ?? '',
    bio: details?.bio ?? '',
  };
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

export function StarDetailsFields({ form }: { form: ReturnType<typeof useStarDetailsForm> }) {
  const { t } = useTranslation('stars');
  const options = useFieldOptions();
  return (
    <>
      <Field label={t('details.field')}>
        <Controller
          control={form.control}
          name="field"
          render={({ field }) => (
            <ChipGroup options={options} value={field.value} onChange={field.onChange} wraps />
          )}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="occupation"
        label={t('details.occupation')}
        placeholder={t('details.occupationExample')}
        maxLength={30}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('details.bio')}
        placeholder={t('details.bioExample')}
        multiline
        maxLength={300}
      />
    </>
  );
}
