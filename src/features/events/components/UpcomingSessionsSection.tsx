import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HostedEventKind } from '@/api/generated/api.schemas';
import { HorizontalScroll } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { EVENT_KINDS } from '../eventKinds';
import { useHostedEvents } from '../hooks/useEvents';
import { EventCard } from './EventCard';

function EventCarousel({ kind }: { kind: HostedEventKind }) {
  const { t } = useTranslation(['events', 'common']);
  const { data: events } = useHostedEvents({ kind, limit: 6 });
  if (!events?.length) return null;
  return (
    <Section
      title={t(`${kind}.plural`)}
      action={{ label: t('common:seeAll'), onPress: () => router.push(EVENT_KINDS[kind].path) }}
    >
      <HorizontalScroll gap={12}>
        {events.map((event) => (
          <EventCard key={event.id} event={event} style={styles.card} />
        ))}
      </HorizontalScroll>
    </Section>
  );
}

export function UpcomingSessionsSection() {
  return (
    <>
      <EventCarousel kind="session" />
      <EventCarousel kind="meetup" />
    </>
  );
}

const styles = StyleSheet.create({ card: { width: 284 } });
