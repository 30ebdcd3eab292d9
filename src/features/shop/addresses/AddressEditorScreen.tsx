import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveAddress } from '@/api/generated/addresses';
import type { AddressInput, SavedAddress } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { navigateBack } from '@/lib/navigation';
import { useAccount } from '@/stores/authStore';
import { createRequiredTextSchema } from '../components/requiredText';
import { shopKeys } from '../shopKeys';
import { CountryField } from './CountryField';
import { useAddresses } from './useAddresses';

const INPUT_PROPS = {
  recipient: { maxLength: 80, autoComplete: 'name', autoCapitalize: 'words' },
  line: { maxLength: 160, autoComplete: 'street-address', autoCapitalize: 'words' },
  city: { maxLength: 80, textContentType: 'addressCity', autoCapitalize: 'words' },
  region: { maxLength: 80, textContentType: 'addressState', autoCapitalize: 'words' },
  postcode: { maxLength: 16, autoComplete: 'postal-code', autoCapitalize: 'characters' },
  phone: { maxLength: 40, autoComplete: 'tel', keyboardType: 'phone-pad' },
} as const;

function createAddressSchema() {
  const requiredText = createRequiredTextSchema();
  return z.object({
    recipient: requiredText,
    line: requiredText,
    city: requiredText,
    region: z.string(),
    postcode: z.string(),
    country: requiredText,
    phone: requiredText,
  });
}

function AddressForm({ saved }: { saved?: SavedAddress }) {
  const { t } = useTranslation('addresses');
  const account = useAccount();
  const [addressId] = useState(() => saved?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(createAddressSchema()),
    defaultValues: saved?.address ?? {
      recipient: account.displayName,
      line: '',
      city: '',
      region: '',
      postcode: '',
      country: getLocales()[0].regionCode ?? '',
      phone: account.phone ?? '',
    },
  });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useAction((values: AddressInput) => saveAddress(addressId, values), {
    invalidates: [shopKeys.addresses],
    onSuccess() {
      markSaved();
      navigateBack();
    },
    onError: (error) => markFormErrors(form, error),
  });
  const renderField = (name: keyof typeof INPUT_PROPS, hint?: string) => (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`fields.${name}`)}
      hint={hint}
      autoCorrect={false}
      {...INPUT_PROPS[name]}
    />
  );

  return (
    <Screen
      title={t(saved ? 'editTitle' : 'newTitle')}
      backButton="close"
      footer={
        <ActionBar>
          <Button
            label={t('save')}
            isFlexible
            isLoading={submission.isPending}
            onPress={() => void form.handleSubmit(submission.run)()}
          />
        </ActionBar>
      }
    >
      {renderField('recipient')}
      <Controller
        control={form.control}
        name="country"
        render={({ field, fieldState }) => (
          <CountryField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {renderField('line')}
      {renderField('city')}
      <HStack align="flex-start" gap={12}>
        <VStack isFlexible>{renderField('region')}</VStack>
        <VStack isFlexible>{renderField('postcode')}</VStack>
      </HStack>
      {renderField('phone', t('phoneHint'))}
    </Screen>
  );
}

export function AddressEditorScreen() {
  const { addressId } = useLocalSearchParams<{ addressId?: string }>();
  const query = useAddresses();
  if (!addressId) return <AddressForm />;
  return (
    <QueryScreen query={query} backButton="close">
      {(savedAddresses) => (
        <AddressForm saved={savedAddresses.find(({ id }) => id === addressId)} />
      )}
    </QueryScreen>
  );
}
