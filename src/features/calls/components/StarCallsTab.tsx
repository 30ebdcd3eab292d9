import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { CallOffer, Star } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { IconText } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { formatDateTime, getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { groupSlotsByDay, isAvailable } from '../callTimes';
import { useCallOffer } from '../hooks/useCalls';
import { ExcludedTopics } from './CallRules';
import { DayStrip } from './DayStrip';
import { SlotAlertPrompt } from './SlotAlertPrompt';

function OfferOverview({ offer }: { offer: CallOffer }) {
  const { t } = useTranslation('calls');
  const name = getFirstName(offer.star.displayName);
  const ownSlots = offer.slots.filter(({ availability }) => availability === 'own');
  return (
    <>
      {ownSlots.length > 0 && (
        <ListGroup>
          {ownSlots.map(({ id, startAt }) => (
            <ListRow
              key={id}
              icon={Video}
              tone="success"
              title={t('upcoming.title', { name })}
              subtitle={formatDateTime(startAt)}
              onPress={() => router.push(`/calls/${id}`)}
            />
          ))}
        </ListGroup>
      )}
      {offer.slots.some(isAvailable) ? (
        <Section title={t('profile.pickDay')}>
          <DayStrip
            days={groupSlotsByDay(offer.slots).filter(({ availableCount }) => availableCount > 0)}
            onSelect={(date) => router.push(`/stars/${offer.star.id}/book-call?date=${date}`)}
          />
          <IconText icon={ShieldCheck} tone="success" text={t('picker.promise', { name })} />
          <ExcludedTopics topics={offer.excludedTopics} />
        </Section>
      ) : (
        <SlotAlertPrompt offer={offer} />
      )}
    </>
  );
}

export function StarCallsTab({ star }: { star: Star }) {
  const { t } = useTranslation('calls');
  const query = useCallOffer(star.id);
  if (useAccount().id === star.id) {
    return (
      <EmptyState
        icon={Video}
        title={t('profile.ownTitle')}
        message={t('profile.ownMessage')}
        action={{ label: t('profile.manage'), onPress: () => router.push('/studio/calls') }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={{ heights: [96, 60] }}>
      {(offer) => <OfferOverview offer={offer} />}
    </QueryView>
  );
}
