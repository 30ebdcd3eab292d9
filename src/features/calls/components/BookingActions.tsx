import dayjs from 'dayjs';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Receipt from 'lucide-react-native/icons/receipt';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallBookingDetail, UserSummary } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { openReportSheet } from '@/features/reports/reportStore';
import { showToast } from '@/lib/toast';
import { useHasPassed } from '@/lib/useServerTime';
import { useServices } from '@/services/ServicesContext';
import { showActionMenu } from '@/stores/dialogStore';
import { getLobbyOpenTime } from '../callTimes';
import { useCancelCall } from '../hooks/useCancelCall';
import { CallRules } from './CallRules';

export interface BookingProps {
  booking: CallBookingDetail;
  /** The other participant. */
  partner: UserSummary;
}

export const reportCall = ({ booking, partner }: BookingProps) =>
  openReportSheet({ targetType: 'call', targetId: booking.id, author: partner });

export function BookingMenuButton({ booking, partner }: BookingProps) {
  const { t } = useTranslation(['calls', 'common']);
  const [areRulesShown, setAreRulesShown] = useState(false);
  const promptCancellation = useCancelCall();
  const hasStarted = useHasPassed(booking.startAt);
  const openMenu = () =>
    showActionMenu([
      { label: t('rules.title'), icon: ScrollText, onPress: () => setAreRulesShown(true) },
      booking.purchaseId !== null && {
        label: t('booking.viewOrder'),
        icon: Receipt,
        onPress: () => router.push(`/orders/${booking.purchaseId}`),
      },
      {
        label: t('common:report'),
        icon: Flag,
        isDestructive: true,
        onPress: () => reportCall({ booking, partner }),
      },
      booking.status === 'booked' &&
        !hasStarted && {
          label: t('booking.cancel'),
          icon: CalendarX,
          isDestructive: true,
          onPress: () => promptCancellation(booking),
        },
    ]);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common:more')} onPress={openMenu} />
      <Sheet
        isOpen={areRulesShown}
        onClose={() => setAreRulesShown(false)}
        title={t('rules.title')}
      >
        <CallRules excludedTopics={booking.excludedTopics} />
      </Sheet>
    </>
  );
}

function CalendarButton({ booking, partner }: BookingProps) {
  const { t } = useTranslation('calls');
  const { addCalendarEvent } = useServices();
  const addEvent = () =>
    addCalendarEvent({
      title: t('calendar.title', { name: partner.displayName }),
      notes: t('calendar.notes'),
      startDate: new Date(booking.startAt),
      endDate: dayjs(booking.startAt).add(booking.lengthMin, 'minute').toDate(),
    }).catch(() => showToast({ message: t('calendar.failed'), tone: 'danger' }));
  return (
    <Button
      label={t('calendar.add')}
      icon={CalendarPlus}
      isFlexible
      onPress={() => void addEvent()}
    />
  );
}

export function BookingActionBar({ booking, partner }: BookingProps) {
  const { t } = useTranslation('calls');
  const isLobbyOpen = useHasPassed(getLobbyOpenTime(booking));

  if (booking.status !== 'booked') {
    return (
      <ActionBar>
        <Button
          label={t('booking.viewSummary')}
          isFlexible
          onPress={() => router.push(`/calls/${booking.id}/summary`)}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <Button
        label={t('cameraTest.title')}
        variant="secondary"
        onPress={() => router.push('/calls/camera-test')}
      />
      {isLobbyOpen ? (
        <Button
          label={t('joinLobby')}
          icon={Video}
          isFlexible
          onPress={() => router.push(`/calls/${booking.id}/room`)}
        />
      ) : (
        <CalendarButton booking={booking} partner={partner} />
      )}
    </ActionBar>
  );
}
