import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { GreetingOccasion } from '@/api/generated/api.schemas';
import { saveGreetingDraft } from '@/api/generated/greetings';
import { markFormErrors } from '@/components/formErrors';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { getDeviceTimeZone, toCalendarDate } from '@/lib/timeZone';
import { getEarliestOccasionDate } from '../deadlines';

/** Submitting saves the request as a draft and then buys it; after a failed payment it is reused. */
export function useGreetingRequestForm(starId: string, priceCents: number | null) {
  const { t } = useTranslation('greetings');
  const [orderId] = useState(() => randomUUID());
  const schema = z.object({
    occasion: z.enum(GreetingOccasion),
    recipient: z.string().trim().min(1, t('form.recipientRequired')),
    occasionDate: z
      .date()
      .nullable()
      .pipe(z.date(t('form.dateRequired')))
      .refine((date) => date >= getEarliestOccasionDate(), t('errors.greeting_date_too_soon'))
      .transform((date) => toCalendarDate(date)),
    note: z.string().trim().min(1, t('form.noteRequired')),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { occasion: 'birthday', recipient: '', occasionDate: null, note: '' },
  });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);

  const purchase = usePurchase(
    async (values: z.output<typeof schema>) => {
      await saveGreetingDraft(orderId, { ...values, starId, timeZone: getDeviceTimeZone() });
      const expectedAmountCents = priceCents ?? undefined;
      return { productKind: 'greeting', itemId: orderId, expectedAmountCents };
    },
    {
      successMessage: t('form.ordered'),
      onGranted() {
        markSaved();
        router.replace(`/greetings/${orderId}`);
      },
      onError: (error) => markFormErrors(form, error),
    },
  );
  return {
    form,
    isPending: purchase.isPending,
    submitForm: form.handleSubmit((values) => purchase.run(values)),
  };
}
