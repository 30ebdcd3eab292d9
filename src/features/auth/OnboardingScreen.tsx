import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { completeOnboarding } from '@/api/generated/profiles';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Logo } from '@/components/ui/Wordmark';
import { useServices } from '@/services/ServicesContext';
import { setAccount } from '@/stores/authStore';
import { LegalLinks } from './components/LegalLinks';
import { signOut } from './session';

export function OnboardingScreen() {
  const { t } = useTranslation('auth');
  const services = useServices();
  const schema = z.object({
    displayName: z.string().trim().min(1, t('onboarding.nameRequired')),
    birthDate: z
      .date(t('onboarding.birthDateRequired'))
      .nullable()
      .refine(Boolean, t('onboarding.birthDateRequired')),
    acceptsTerms: z.boolean().refine(Boolean, t('onboarding.termsRequired')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', birthDate: null, acceptsTerms: false },
  });
  const onboarding = useAction(
    ({ displayName, birthDate }: z.infer<typeof schema>) =>
      completeOnboarding({
        displayName,
        birthDate: dayjs(birthDate).format('YYYY-MM-DD'),
        acceptsTerms: true,
      }),
    { onSuccess: setAccount, onError: (error) => markFormErrors(form, error) },
  );

  return (
    <Screen
      glow="accent"
      backButton="close"
      onBack={() => void signOut(services)}
      footer={
        <ActionBar>
          <Button
            label={t('onboarding.submit')}
            isFlexible
            isLoading={onboarding.isPending}
            onPress={() => void form.handleSubmit(onboarding.run)()}
          />
        </ActionBar>
      }
    >
      <VStack gap={8}>
        <Logo size={56} />
        <AppText role="heading" variant="title1">
          {t('onboarding.title')}
        </AppText>
        <AppText color="textSecondary">{t('onboarding.message')}</AppText>
      </VStack>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('onboarding.name')}
        hint={t('onboarding.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={40}
      />
      <Controller
        control={form.control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('onboarding.birthDate')}
            hint={t('onboarding.birthDateHint')}
            error={fieldState.error?.message}
            value={field.value}
            initialValue={dayjs().subtract(20, 'year').toDate()}
            maximumDate={dayjs().toDate()}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="acceptsTerms"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error?.message}>
            <OptionRow
              role="checkbox"
              label={t('onboarding.terms')}
              isSelected={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          </Field>
        )}
      />
      <LegalLinks />
    </Screen>
  );
}
