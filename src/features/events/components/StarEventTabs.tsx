import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { HostedEventKind, Star } from '@/api/generated/api.schemas';
import { PagedSection } from '@/components/ui/PagedList';
import { getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { EVENT_KINDS } from '../eventKinds';
import { useHostedEvents } from '../hooks/useEvents';
import { renderEventCard } from './EventCard';

function StarEvents({ star, kind }: { star: Star; kind: HostedEventKind }) {
  const { t } = useTranslation('events');
  const { icon, path } = EVENT_KINDS[kind];
  const action =
    useAccount().id === star.id
      ? { label: t(`${kind}.create`), onPress: () => router.push(`/studio${path}/new`) }
      : { label: t(`${kind}.browse`), onPress: () => router.push(path) };
  return (
    <PagedSection
      query={useHostedEvents({ kind, starId: star.id })}
      renderItem={renderEventCard}
      empty={{
        icon,
        title: t(`${kind}.noneScheduled`),
        message: t('empty.star', { name: getFirstName(star.displayName) }),
        action,
      }}
    />
  );
}

export const StarSessionsTab = ({ star }: { star: Star }) => (
  <StarEvents star={star} kind="session" />
);
export const StarMeetupsTab = ({ star }: { star: Star }) => (
  <StarEvents star={star} kind="meetup" />
);
