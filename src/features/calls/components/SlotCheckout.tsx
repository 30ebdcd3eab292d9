import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallOffer, OfferedCallSlot } from '@/api/generated/api.schemas';
import { acceptCallRules } from '@/api/generated/calls';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { formatDateTime, formatDay, formatMoney, formatTime } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { CallRules } from './CallRules';
import { CancellationTerms } from './CancellationTerms';

async function prepareItem(slot: OfferedCallSlot) {
  await acceptCallRules();
  return { productKind: 'call', itemId: slot.id, expectedAmountCents: slot.priceCents } as const;
}

/** The picker's footer, and the sheet in which the fan accepts the rules and pays. */
export function SlotCheckout({ offer, slot }: { offer: CallOffer; slot?: OfferedCallSlot }) {
  const { t } = useTranslation(['calls', 'common']);
  const isOnline = useIsOnline();
  const { isAdult } = useAccount();
  // A copy, so that a refetch cannot swap the slot that the fan is agreeing to.
  const [reviewedSlot, setReviewedSlot] = useState<OfferedCallSlot>();
  const purchase = usePurchase(prepareItem, {
    successMessage: t('picker.booked'),
    onGranted: ({ itemId }) => router.replace(`/calls/${itemId}`),
  });

  function paySlot(acceptedSlot: OfferedCallSlot) {
    setReviewedSlot(undefined);
    purchase.run(acceptedSlot);
  }

  const summary = slot && {
    value: formatMoney(slot.priceCents),
    caption: `${formatDay(slot.startAt)}, ${formatTime(slot.startAt)}`,
  };
  const label = slot ? t('picker.book') : t('picker.pickTime');
  return (
    <>
      <ActionBar summary={summary}>
        <Button
          label={isAdult ? label : t('picker.adultsOnly')}
          isFlexible
          isDisabled={!slot || !isOnline || !isAdult}
          isLoading={purchase.isPending}
          onPress={() => setReviewedSlot(slot)}
        />
      </ActionBar>
      <Sheet
        isOpen={reviewedSlot !== undefined}
        onClose={() => setReviewedSlot(undefined)}
        eyebrow={reviewedSlot && formatDateTime(reviewedSlot.startAt)}
        title={t('rules.title')}
      >
        {reviewedSlot && (
          <>
            <CallRules excludedTopics={offer.excludedTopics} />
            <Divider />
            <CancellationTerms slot={reviewedSlot} />
            <RefundTerms />
            <Button
              label={t('rules.accept', { amountCents: reviewedSlot.priceCents })}
              onPress={() => paySlot(reviewedSlot)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
