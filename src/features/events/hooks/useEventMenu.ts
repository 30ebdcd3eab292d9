import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { showError } from '@/api/errorMessage';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { cancelHostedEvent, cancelSeat } from '@/api/generated/seats';
import { useAction } from '@/api/useAction';
import { openReportSheet } from '@/features/reports/reportStore';
import { navigateBack } from '@/lib/navigation';
import { getServerTime } from '@/lib/serverTime';
import { useHasPassed } from '@/lib/useServerTime';
import { useServices } from '@/services/ServicesContext';
import { useAccount } from '@/stores/authStore';
import { confirmAction, showActionMenu, type MenuAction } from '@/stores/dialogStore';
import { EVENT_KINDS, getEventPath, isEventFinished } from '../eventKinds';
import { eventKeys } from './useEvents';

const REFUND_NOTICE_MS = 24 * 3600_000;

export const isSeatRefundable = (event: HostedEvent) =>
  Date.parse(event.startAt) - getServerTime() >= REFUND_NOTICE_MS;

export function useEventRole(event: HostedEvent): 'host' | 'staff' | 'fan' {
  const account = useAccount();
  if (account.id === event.star.id) return 'host';
  return account.role === 'staff' ? 'staff' : 'fan';
}

export function useCalendarAction({ title, star, startAt, endAt, venue }: HostedEvent): MenuAction {
  const { t } = useTranslation('events');
  const { addCalendarEvent } = useServices();
  const calendarEvent = {
    title: t('calendarTitle', { title, name: star.displayName }),
    startDate: new Date(startAt),
    endDate: new Date(endAt),
    location: venue ? `${venue.name}, ${venue.address}` : 'Footlight',
  };
  return {
    label: t('actions.addToCalendar'),
    icon: CalendarPlus,
    onPress: () => void addCalendarEvent(calendarEvent).catch(showError),
  };
}

function useSeatCancellation(event: HostedEvent): MenuAction {
  const { t } = useTranslation('events');
  const cancellation = useAction(() => cancelSeat(event.id), {
    invalidates: [[]],
    successMessage: t('cancelSeat.done'),
  });
  function confirmCancellation() {
    const terms = isSeatRefundable(event) ? 'refunded' : 'notRefunded';
    const confirmation = {
      title: t('cancelSeat.title'),
      message: t(`cancelSeat.${terms}.message`, { amountCents: event.priceCents }),
      confirmLabel: t(`cancelSeat.${terms}.confirm`),
      cancelLabel: t('cancelSeat.keep'),
      isDestructive: true,
    };
    confirmAction(confirmation, cancellation.run);
  }
  return {
    label: t('cancelSeat.action'),
    icon: CalendarX,
    isDestructive: true,
    onPress: confirmCancellation,
  };
}

function useEventCancellation(event: HostedEvent): MenuAction {
  const { t } = useTranslation('events');
  const cancellation = useAction(() => cancelHostedEvent(event.id), {
    invalidates: [eventKeys.all],
    successMessage: t('cancelEvent.done'),
  });
  const label = t(`cancelEvent.${event.kind}`);
  const confirmation = {
    title: t('cancelEvent.title', { title: event.title }),
    message: t('cancelEvent.message'),
    confirmLabel: label,
    cancelLabel: t('cancelEvent.keep'),
    isDestructive: true,
  };
  return {
    label,
    icon: CalendarX,
    isDestructive: true,
    onPress: () => confirmAction(confirmation, cancellation.run),
  };
}

/** Returns the function that opens the menu. */
export function useEventMenu(event: HostedEvent): () => void {
  const { t } = useTranslation(['events', 'common']);
  const role = useEventRole(event);
  const calendarAction = useCalendarAction(event);
  const seatCancellation = useSeatCancellation(event);
  const eventCancellation = useEventCancellation(event);
  const isActive = !isEventFinished(event);
  const isChangeable = !useHasPassed(event.roomOpensAt ?? event.startAt) && isActive;
  const path = getEventPath(event);

  const reportEvent = () =>
    openReportSheet({
      targetType: EVENT_KINDS[event.kind].contentType,
      targetId: event.id,
      author: event.star,
      text: event.title,
      onReported: event.hasSeat ? undefined : navigateBack,
    });

  return () =>
    showActionMenu([
      role === 'host' &&
        isChangeable && {
          label: t('common:edit'),
          icon: Pencil,
          onPress: () => router.push(`/studio${path}`),
        },
      role !== 'fan' && {
        label: t('attendees.title'),
        icon: UsersRound,
        onPress: () => router.push(`${path}/attendees`),
      },
      isActive && (event.hasSeat || role === 'host') && calendarAction,
      role !== 'host' && { label: t('common:report'), icon: Flag, onPress: reportEvent },
      event.hasSeat && isChangeable && seatCancellation,
      role !== 'fan' && isActive && eventCancellation,
    ]);
}
