import { useTranslation } from 'react-i18next';
import type { CallBooking } from '@/api/generated/api.schemas';
import { cancelCall } from '@/api/generated/calls';
import { useAction } from '@/api/useAction';
import { getServerTime } from '@/lib/serverTime';
import { useAccount } from '@/stores/authStore';
import { confirmAction } from '@/stores/dialogStore';
import { getRefundDeadline } from '../callTimes';
import { callKeys } from './useCalls';

function getConsequence(booking: CallBooking, userId: string) {
  if (booking.status === 'open') return 'openSlot';
  if (booking.star.id === userId) return 'asStar';
  return getServerTime() <= getRefundDeadline(booking) ? 'withRefund' : 'withoutRefund';
}

/** Returns the function that says what happens to the money, and cancels on confirmation. */
export function useCancelCall(): (booking: CallBooking) => void {
  const { t } = useTranslation('calls');
  const account = useAccount();
  const cancellation = useAction((slotId: string) => cancelCall(slotId), {
    invalidates: [callKeys.all],
    successMessage: t('cancellation.done'),
  });
  return (booking) => {
    const consequence = getConsequence(booking, account.id);
    confirmAction(
      {
        title: t(`cancellation.${consequence}.title`),
        message: t(`cancellation.${consequence}.message`, {
          amountCents: booking.priceCents,
          startAt: booking.startAt,
        }),
        confirmLabel: t(`cancellation.${consequence}.confirm`),
        cancelLabel: t('cancellation.keep'),
        isDestructive: true,
      },
      () => cancellation.run(booking.id),
    );
  };
}
