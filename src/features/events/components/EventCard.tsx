import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { CoverCard } from '@/components/ui/CoverCard';
import { PricePill, StatusPill } from '@/components/ui/Pill';
import { HStack, VStack } from '@/components/ui/Stack';
import { VisibilityPill } from '@/components/VisibilityPill';
import { formatDateTime, formatMoney } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { getEventImageUrl, getEventPath, isEventFinished } from '../eventKinds';

const FEW_SEATS_COUNT = 10;
const EVENT_CARD_HEIGHT = 224;

export const EVENT_LIST_SKELETON = { heights: [EVENT_CARD_HEIGHT, EVENT_CARD_HEIGHT] };

function AvailabilityPill({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const { status, capacity, availableCount } = event;
  const isHost = useAccount().id === event.star.id;
  if (status !== 'scheduled') {
    return (
      <StatusPill label={t(`status.${status}`)} tone={status === 'live' ? 'live' : 'overlay'} />
    );
  }
  if (event.visibility !== 'visible') return <VisibilityPill visibility={event.visibility} />;
  if (isHost) {
    return (
      <StatusPill
        label={t('seats.taken', { takenCount: capacity - availableCount, capacity })}
        tone="overlay"
      />
    );
  }
  if (event.hasSeat || availableCount > FEW_SEATS_COUNT) return null;
  const label =
    availableCount === 0 ? t('seats.soldOut') : t('seats.left', { count: availableCount });
  return <StatusPill label={label} tone="overlay" />;
}

export function EventCard({ event, style }: { event: HostedEvent; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('events');
  const header = (
    <HStack gap={6} wraps>
      {event.kind === 'meetup' && (
        <StatusPill
          label={t(`mode.${event.mode}`)}
          icon={event.mode === 'online' ? Video : MapPin}
          tone="overlay"
        />
      )}
      <AvailabilityPill event={event} />
    </HStack>
  );
  return (
    <CoverCard
      imageUrl={getEventImageUrl(event)}
      blurhash={event.cover?.blurhash}
      height={EVENT_CARD_HEIGHT}
      header={header}
      style={style}
      onPress={() => router.push(getEventPath(event))}
    >
      <HStack align="flex-end">
        <VStack gap={2} isFlexible>
          <AppText variant="title3" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {`${event.star.displayName} · ${event.venue?.name ?? t('minutes', { count: event.durationMin })}`}
          </AppText>
          <AppText variant="label" color="warning">
            {formatDateTime(event.venue?.localStartAt ?? event.startAt)}
          </AppText>
        </VStack>
        {!isEventFinished(event) &&
          (event.hasSeat ? (
            <PricePill label={t('booked')} icon={Check} />
          ) : (
            <PricePill label={formatMoney(event.priceCents)} />
          ))}
      </HStack>
    </CoverCard>
  );
}

export const renderEventCard = (event: HostedEvent) => <EventCard event={event} />;
