import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FactColumns } from '@/components/ui/Facts';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { IconText } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Byline } from '@/components/ui/UserName';
import { colors, sizes } from '@/constants/theme';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { formatTime, formatWeekday } from '@/lib/format';
import { shareLink } from '@/lib/shareLink';
import { getEventImageUrl, getEventPath, getEventType, isEventFinished } from '../eventKinds';
import { isSeatRefundable, useEventMenu, useEventRole } from '../hooks/useEventMenu';
import { eventKeys } from '../hooks/useEvents';
import { EventActionBar } from './EventActionBar';
import { EventNotice } from './EventNotice';
import { SeatMeter } from './SeatMeter';

export function useEventFacts({ startAt, durationMin, venue }: HostedEvent) {
  const { t } = useTranslation('events');
  const shownTime = venue?.localStartAt ?? startAt;
  return [
    { label: t('facts.date'), value: formatWeekday(shownTime) },
    { label: t(venue ? 'facts.venueTime' : 'facts.yourTime'), value: formatTime(shownTime) },
    { label: t('facts.length'), value: t('minutes', { count: durationMin }) },
  ];
}

function BookingTerms({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  return (
    <VStack gap={8}>
      <IconText
        icon={CalendarClock}
        text={t(isSeatRefundable(event) ? 'terms.refundable' : 'terms.final')}
      />
      <RefundTerms paymentMethod={event.mode === 'online' ? 'store' : 'card'} />
    </VStack>
  );
}

interface EventDetailProps {
  event: HostedEvent;
  /** Below the star's name. */
  starCaption: string;
  /** In place of `EventNotice`. */
  notice?: ReactNode;
  /** In place of `EventActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen of a class or a meetup. `children` say what a seat includes. */
export function EventDetail({ event, starCaption, notice, footer, children }: EventDetailProps) {
  const { t } = useTranslation(['events', 'common']);
  const queryClient = useQueryClient();
  const role = useEventRole(event);
  const openMenu = useEventMenu(event);
  const facts = useEventFacts(event);
  const isActive = !isEventFinished(event);
  const eyebrow = `${t(`types.${getEventType(event)}.name`)} · ${t(`common:fields.${event.field}`)}`;

  return (
    <Screen
      title={event.title}
      gap={14}
      headerRight={
        <>
          <IconButton
            icon={Share}
            label={t('common:share')}
            variant="overlay"
            onPress={() => shareLink(event.title, getEventPath(event))}
          />
          <IconButton
            icon={Ellipsis}
            label={t('common:more')}
            variant="overlay"
            onPress={openMenu}
          />
        </>
      }
      hero={
        <Hero
          imageUrl={getEventImageUrl(event)}
          blurhash={event.cover?.blurhash}
          eyebrow={eyebrow}
          title={event.title}
        />
      }
      footer={footer ?? <EventActionBar event={event} />}
      onRefresh={() => queryClient.refetchQueries({ queryKey: eventKeys.detail(event.id) })}
    >
      <Touchable onPress={() => router.push(`/stars/${event.star.id}`)} style={styles.byline}>
        <Byline user={event.star} subtitle={starCaption} />
        <ChevronRight size={18} color={colors.textTertiary} />
      </Touchable>
      {notice ?? <EventNotice event={event} />}
      <Card>
        <FactColumns facts={facts} />
        {isActive && <Divider />}
        {isActive && <SeatMeter event={event} />}
      </Card>
      {children}
      {event.description !== '' && <AppText color="textSecondary">{event.description}</AppText>}
      {isActive && role === 'fan' && <BookingTerms event={event} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  byline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
