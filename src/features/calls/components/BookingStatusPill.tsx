import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { CallBooking, CallSlotStatus } from '@/api/generated/api.schemas';
import { StatusPill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<CallSlotStatus, Tone> = {
  open: 'accent',
  booked: 'success',
  done: 'neutral',
  missed: 'danger',
  refunded: 'warning',
  cancelled: 'neutral',
};

export function BookingStatusPill({ booking }: { booking: CallBooking }) {
  const { t } = useTranslation('calls');
  const status = booking.cancelledAt ? 'cancelled' : booking.status;
  return (
    <StatusPill
      label={t(`statuses.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'booked' ? Check : undefined}
    />
  );
}
