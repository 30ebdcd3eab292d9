import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { CallBooking } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatMoney, formatTime } from '@/lib/format';
import { useCancelCall } from '../hooks/useCancelCall';
import { BookingStatusPill } from './BookingStatusPill';

export function StudioSlotRow({ slot }: { slot: CallBooking }) {
  const { t } = useTranslation('calls');
  const promptCancellation = useCancelCall();
  const time = formatTime(slot.startAt);
  const terms = t('studio.terms', { count: slot.lengthMin, price: formatMoney(slot.priceCents) });
  if (slot.fan) {
    return (
      <ListRow
        leading={<Avatar user={slot.fan} />}
        title={time}
        subtitle={slot.fan.displayName}
        subtitleColor="textSecondary"
        trailing={<BookingStatusPill booking={slot} />}
        onPress={() => router.push(`/calls/${slot.id}`)}
      />
    );
  }
  return (
    <ListRow
      icon={Video}
      title={time}
      subtitle={terms}
      trailing={
        <IconButton
          icon={Trash}
          label={t('studio.removeSlot', { time })}
          variant="plain"
          onPress={() => promptCancellation(slot)}
        />
      }
    />
  );
}
