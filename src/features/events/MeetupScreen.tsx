import { useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { Meetup } from '@/api/generated/api.schemas';
import { QueryScreen } from '@/components/ui/Screen';
import { formatDateTime, getFirstName } from '@/lib/format';
import { EventDetail } from './components/EventDetail';
import { FeatureRow } from './components/FeatureRow';
import { useMeetup } from './hooks/useEvents';

function MeetupSetting({ meetup: { venue, startAt, capacity, star } }: { meetup: Meetup }) {
  const { t } = useTranslation('events');
  if (!venue) {
    const text = t('meetup.roomText', { count: capacity, name: getFirstName(star.displayName) });
    return <FeatureRow icon={Video} title={t('meetup.roomTitle')} text={text} />;
  }
  const deviceTime = formatDateTime(startAt);
  return (
    <>
      <FeatureRow icon={MapPin} title={venue.name} text={venue.address} />
      {deviceTime !== formatDateTime(venue.localStartAt) && (
        <FeatureRow icon={Clock} title={deviceTime} text={t('meetup.deviceTime')} />
      )}
    </>
  );
}

export function MeetupScreen() {
  const { meetupId } = useLocalSearchParams<{ meetupId: string }>();
  return (
    <QueryScreen query={useMeetup(meetupId)}>
      {(meetup) => (
        <EventDetail event={meetup} starCaption={meetup.occupation}>
          <MeetupSetting meetup={meetup} />
        </EventDetail>
      )}
    </QueryScreen>
  );
}
