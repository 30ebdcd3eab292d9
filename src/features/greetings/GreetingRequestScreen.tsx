import { useLocalSearchParams } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GreetingOffer } from '@/api/generated/api.schemas';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack } from '@/components/ui/Stack';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { formatMoney, formatWeekday, getFirstName } from '@/lib/format';
import { GreetingHeading } from './components/GreetingHeading';
import { OccasionPicker } from './components/OccasionPicker';
import { OfferClosedState } from './components/OfferClosedState';
import { estimateDeliveryDay, getEarliestOccasionDate } from './deadlines';
import { useGreetingRequestForm } from './hooks/useGreetingRequestForm';
import { useGreetingOffer } from './hooks/useGreetings';

type RequestForm = ReturnType<typeof useGreetingRequestForm>['form'];

function RequestFields({ form: { control }, name }: { form: RequestForm; name: string }) {
  const { t } = useTranslation('greetings');
  const occasionDate = useWatch({ control, name: 'occasionDate' });
  const earliestDate = getEarliestOccasionDate();
  const deliveryPromise =
    occasionDate && occasionDate >= earliestDate
      ? t('arrivesBy', { day: formatWeekday(estimateDeliveryDay(occasionDate)) })
      : t('form.deliveryTerms');
  return (
    <>
      <Controller
        control={control}
        name="occasion"
        render={({ field }) => <OccasionPicker value={field.value} onChange={field.onChange} />}
      />
      <HStack align="flex-start" wraps style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="recipient"
            label={t('form.recipient')}
            autoCapitalize="words"
            maxLength={40}
          />
        </View>
        <View style={styles.column}>
          <Controller
            control={control}
            name="occasionDate"
            render={({ field, fieldState }) => (
              <DateField
                label={t('form.date')}
                value={field.value}
                initialValue={earliestDate}
                minimumDate={earliestDate}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </HStack>
      <FormTextField
        control={control}
        name="note"
        label={t('form.note', { name })}
        multiline
        maxLength={250}
      />
      <Notice
        icon={ShieldCheck}
        tone="success"
        title={deliveryPromise}
        message={t('refundPromise', { name })}
      />
    </>
  );
}

function GreetingRequestForm({ offer }: { offer: GreetingOffer }) {
  const { t } = useTranslation('greetings');
  const { star, priceCents } = offer;
  const isOnline = useIsOnline();
  const { form, isPending, submitForm } = useGreetingRequestForm(star.id, priceCents);

  // The fan's own payment can fill the queue, so a full queue never replaces a started form.
  if (priceCents === null || (offer.isFull && !form.formState.isDirty)) {
    return (
      <Screen title={t('form.title')}>
        <OfferClosedState offer={offer} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('form.title')}
      glow="accent"
      footer={
        <ActionBar summary={{ value: formatMoney(priceCents), caption: t('form.priceCaption') }}>
          <Button
            label={t('form.submit')}
            icon={Gift}
            isFlexible
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={() => void submitForm()}
          />
        </ActionBar>
      }
    >
      <GreetingHeading
        user={star}
        eyebrow={t('offer.eyebrow')}
        title={t('offer.title', { name: star.displayName })}
      />
      <RequestFields form={form} name={getFirstName(star.displayName)} />
      <RefundTerms />
    </Screen>
  );
}

export function GreetingRequestScreen() {
  const { t } = useTranslation('greetings');
  const { starId } = useLocalSearchParams<{ starId: string }>();
  return (
    <QueryScreen query={useGreetingOffer(starId)} title={t('form.title')}>
      {(offer) => <GreetingRequestForm offer={offer} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 16 },
  column: { flexGrow: 1, flexBasis: 160 },
});
