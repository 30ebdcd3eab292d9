import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useCountdownText } from '@/components/ui/Countdown';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { formatMoney } from '@/lib/format';
import { useHasPassed } from '@/lib/useServerTime';
import { useAccount } from '@/stores/authStore';
import { EVENT_KINDS, getEventPath, getEventType, isEventFinished } from '../eventKinds';
import { useCalendarAction, useEventRole } from '../hooks/useEventMenu';

export function LinkBar({ path, ...button }: Omit<ButtonProps, 'onPress'> & { path: string }) {
  return (
    <ActionBar>
      <Button {...button} isFlexible onPress={() => router.push(path)} />
    </ActionBar>
  );
}

function useSalesObstacle(event: HostedEvent) {
  const { isAdult } = useAccount();
  if (useHasPassed(event.startAt)) return 'closed';
  if (event.availableCount === 0) return 'soldOut';
  return event.kind === 'meetup' && !isAdult ? 'adultsOnly' : undefined;
}

function PurchaseBar({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const isOnline = useIsOnline();
  const obstacle = useSalesObstacle(event);
  const type = getEventType(event);
  const purchase = usePurchase(
    () => ({ productKind: event.kind, itemId: event.id, expectedAmountCents: event.priceCents }),
    { successMessage: t(`types.${type}.purchased`) },
  );
  return (
    <ActionBar summary={{ value: formatMoney(event.priceCents), caption: t(`types.${type}.unit`) }}>
      <Button
        label={obstacle ? t(`seats.${obstacle}`) : t(`types.${type}.buy`)}
        isFlexible
        isDisabled={!isOnline || obstacle !== undefined}
        isLoading={purchase.isPending}
        onPress={purchase.run}
      />
    </ActionBar>
  );
}

function CountdownBar({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const { label, onPress } = useCalendarAction(event);
  return (
    <ActionBar summary={{ value: useCountdownText(event.startAt), caption: t('untilStart') }}>
      <Button label={label} variant="secondary" isFlexible onPress={onPress} />
    </ActionBar>
  );
}

/** The one next step that the viewer has with this event. */
export function EventActionBar({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const role = useEventRole(event);
  const isOnline = useIsOnline();
  const isRoomOpen = useHasPassed(event.roomOpensAt);
  const path = getEventPath(event);
  const attendeesLink = {
    label: t('attendees.title'),
    icon: UsersRound,
    path: `${path}/attendees`,
  };

  if (isEventFinished(event)) {
    if (role === 'host' && event.status === 'ended' && event.kind === 'session') {
      return <LinkBar {...attendeesLink} label={t('actions.passLearners')} />;
    }
    return (
      <LinkBar
        label={t(`${event.kind}.browse`)}
        variant="secondary"
        path={EVENT_KINDS[event.kind].path}
      />
    );
  }
  if (role === 'fan' && !event.hasSeat) return <PurchaseBar event={event} />;
  if (event.mode === 'offline') {
    return role === 'fan' ? (
      <LinkBar label={t('actions.showTicket')} icon={QrCode} path={`${path}/ticket`} />
    ) : (
      <LinkBar label={t('checkIn.open')} icon={ScanLine} path={`${path}/check-in`} />
    );
  }
  if (role === 'staff') return <LinkBar {...attendeesLink} variant="secondary" />;
  if (!isRoomOpen) return <CountdownBar event={event} />;
  const label = role === 'host' ? t('actions.openRoom') : t(`${event.kind}.join`);
  return <LinkBar label={label} icon={Video} isDisabled={!isOnline} path={`${path}/room`} />;
}
