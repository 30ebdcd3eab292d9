import { zodResolver } from '@hookform/resolvers/zod';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SouvenirSettingsInput, SouvenirTerms } from '@/api/generated/api.schemas';
import { saveSouvenirSettings } from '@/api/generated/souvenirs';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/stores/authStore';
import { createPriceSchema, toAmountText } from '@/lib/amountInput';
import { shopKeys } from '../shopKeys';
import { useSigningTerms } from '../souvenirs/useSouvenirs';

const MAX_FEE_CENTS = 5_000_000;

function SettingsForm({ terms, onDone }: { terms: SouvenirTerms; onDone: () => void }) {
  const { t } = useTranslation(['souvenirs', 'common']);
  const form = useForm({
    resolver: zodResolver(
      z.object({ signingFeeCents: createPriceSchema(MAX_FEE_CENTS), isAccepting: z.boolean() }),
    ),
    defaultValues: {
      signingFeeCents: toAmountText(terms.signingFeeCents),
      isAccepting: terms.isAccepting || terms.signingFeeCents === null,
    },
  });
  const submission = useAction((values: SouvenirSettingsInput) => saveSouvenirSettings(values), {
    invalidates: [shopKeys.all],
    successMessage: t('common:saved'),
    onSuccess: onDone,
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="signingFeeCents"
        label={t('signingFee')}
        hint={t('studio.feeHint', { amountCents: terms.courierFeeCents })}
        inputMode="decimal"
      />
      <Controller
        control={form.control}
        name="isAccepting"
        render={({ field }) => (
          <ListGroup>
            <SwitchRow
              title={t('studio.accept')}
              subtitle={t('studio.acceptHint')}
              value={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
      <Button
        label={t('common:save')}
        isLoading={submission.isPending}
        onPress={() => void form.handleSubmit(submission.run)()}
      />
    </>
  );
}

export function SigningSettings() {
  const { t } = useTranslation('souvenirs');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <QueryView query={useSigningTerms(useAccount().id)} skeleton={{ heights: [62] }}>
      {(terms) => (
        <ListGroup>
          <ListRow
            icon={PenLine}
            tone={terms.isAccepting ? 'success' : 'neutral'}
            title={t(terms.isAccepting ? 'studio.accepting' : 'studio.notAccepting')}
            subtitle={
              terms.signingFeeCents === null
                ? t('studio.setFee')
                : t('studio.fee', { amountCents: terms.signingFeeCents })
            }
            onPress={() => setIsOpen(true)}
          />
          <Sheet isOpen={isOpen} onClose={closeSheet} title={t('studio.settings')}>
            <SettingsForm terms={terms} onDone={closeSheet} />
          </Sheet>
        </ListGroup>
      )}
    </QueryView>
  );
}
