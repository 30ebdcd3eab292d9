import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SouvenirInput, SouvenirTerms } from '@/api/generated/api.schemas';
import { saveSouvenir } from '@/api/generated/souvenirs';
import { markFormErrors } from '@/components/formErrors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListRow';
import { IconText } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Byline } from '@/components/ui/UserName';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { getFirstName } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { useAccount } from '@/stores/authStore';
import { AddressRow } from '../addresses/AddressRow';
import { useAddressChoice } from '../addresses/useAddresses';
import { PayButton } from '../components/PayButton';
import { PriceBreakdown } from '../components/PriceBreakdown';
import { createRequiredTextSchema } from '../components/requiredText';
import { useSigningTerms } from './useSouvenirs';

const MAX_PHOTO_COUNT = 6;

interface RequestFormProps {
  terms: SouvenirTerms;
  signingFeeCents: number;
}

function useRequestForm({ terms, signingFeeCents }: RequestFormProps) {
  const { t } = useTranslation(['souvenirs', 'addresses']);
  const [souvenirId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(
      z.object({ title: createRequiredTextSchema(), description: createRequiredTextSchema() }),
    ),
    defaultValues: { title: '', description: '' },
  });
  const uploads = useMediaUploads({ purpose: 'souvenir', maxCount: MAX_PHOTO_COUNT });
  const addressChoice = useAddressChoice();
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty || uploads.hasChanges);
  const totalCents = signingFeeCents + terms.courierFeeCents;

  const payment = usePurchase(
    async (input: SouvenirInput) => {
      await saveSouvenir(souvenirId, input);
      return { productKind: 'souvenir', itemId: souvenirId, expectedAmountCents: totalCents };
    },
    {
      successMessage: t('request.paid'),
      onGranted() {
        markSaved();
        router.replace(`/souvenirs/${souvenirId}`);
      },
      onError: (error) => markFormErrors(form, error),
    },
  );
  const submitForm = form.handleSubmit((values) => {
    const { addressId } = addressChoice;
    const { mediaIds } = uploads;
    if (mediaIds.length === 0)
      return showToast({ message: t('request.photoRequired'), tone: 'danger' });
    if (!addressId) return showToast({ message: t('request.addressRequired'), tone: 'danger' });
    payment.run({ ...values, addressId, mediaIds, starId: terms.star.id });
  });
  return { form, uploads, addressChoice, totalCents, isPaying: payment.isPending, submitForm };
}

function RequestForm(props: RequestFormProps) {
  const { t } = useTranslation('souvenirs');
  const { form, uploads, addressChoice, totalCents, isPaying, submitForm } = useRequestForm(props);
  const { star, courierFeeCents } = props.terms;
  const { isSubmitted } = form.formState;
  const name = getFirstName(star.displayName);
  return (
    <Screen
      title={t('request.title')}
      footer={
        <ActionBar>
          <PayButton
            amountCents={totalCents}
            isDisabled={!uploads.isComplete}
            isLoading={isPaying}
            onPress={() => void submitForm()}
          />
        </ActionBar>
      }
    >
      <Card tone="warning">
        <Byline user={star} avatarSize={48} subtitle={t('signsYourItem')} />
      </Card>
      <FormTextField
        control={form.control}
        name="title"
        label={t('request.name')}
        placeholder={t('request.namePlaceholder')}
        maxLength={60}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('request.description')}
        placeholder={t('request.descriptionPlaceholder', { name })}
        multiline
        maxLength={1000}
      />
      <MediaField
        uploads={uploads}
        label={t('request.photos')}
        hint={t('request.photosHint')}
        error={
          isSubmitted && uploads.mediaIds.length === 0 ? t('request.photoRequired') : undefined
        }
      />
      <Field label={t('request.address')}>
        <ListGroup>
          <AddressRow
            {...addressChoice}
            prompt={t('request.addressPrompt')}
            isMissing={isSubmitted}
          />
        </ListGroup>
      </Field>
      <PriceBreakdown
        rows={[
          { label: t('signingFee'), amountCents: props.signingFeeCents },
          { label: t('courierFee'), amountCents: courierFeeCents },
        ]}
      />
      <IconText icon={Undo2} text={t('request.rejectionTerms')} />
      <RefundTerms paymentMethod="card" />
    </Screen>
  );
}

export function SouvenirRequestScreen() {
  const { t } = useTranslation(['souvenirs', 'common']);
  const { starId } = useLocalSearchParams<{ starId: string }>();
  const { isAdult } = useAccount();
  return (
    <QueryScreen query={useSigningTerms(starId)} title={t('request.title')}>
      {(terms) =>
        isAdult && terms.isAccepting && terms.signingFeeCents !== null ? (
          <RequestForm terms={terms} signingFeeCents={terms.signingFeeCents} />
        ) : (
          <Screen title={t('request.title')}>
            <EmptyState
              icon={PenLine}
              title={t('request.closed')}
              message={t(isAdult ? 'errors.souvenirs_not_accepted' : 'common:errors.adults_only')}
              action={{ label: t('common:goBack'), onPress: navigateBack }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
