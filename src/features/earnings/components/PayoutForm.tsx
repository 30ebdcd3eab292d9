import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { StarBalance } from '@/api/generated/api.schemas';
import { recordPayout } from '@/api/generated/earnings';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { amountSchema, toAmountText } from '@/lib/amountInput';
import { earningKeys } from '../hooks/useEarnings';

export function PayoutForm({
  balance,
  onRecorded,
}: {
  balance: StarBalance;
  onRecorded: () => void;
}) {
  const { t } = useTranslation('earnings');
  const { id: starId, balanceCents } = balance;
  const [payoutId] = useState(randomUUID);
  const schema = z.object({
    amount: amountSchema.pipe(
      z
        .number()
        .min(1, t('payouts.amountInvalid'))
        .max(balanceCents, t('errors.payout_exceeds_balance', { balanceCents })),
    ),
    reference: z.string().trim().min(1, t('payouts.referenceRequired')),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: toAmountText(balanceCents), reference: '' },
  });
  const submission = useAction(
    ({ amount, reference }: z.output<typeof schema>) =>
      recordPayout(payoutId, { starId, reference, amountCents: amount }),
    {
      invalidates: [earningKeys.all],
      successMessage: t('payouts.recorded'),
      onSuccess: onRecorded,
    },
  );
  const submitForm = handleSubmit(submission.run);

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('payouts.amount')}
        keyboardType="decimal-pad"
        maxLength={16}
      />
      <FormTextField
        control={control}
        name="reference"
        label={t('payouts.reference')}
        hint={t('payouts.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={80}
      />
      <Button
        label={t('payouts.confirm')}
        isLoading={submission.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
