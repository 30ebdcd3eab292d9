import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Field, HostedEventKind } from '@/api/generated/api.schemas';
import { ChipGroup } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFieldOptions } from '@/components/useFieldOptions';
import { EVENT_LIST_SKELETON, renderEventCard } from './components/EventCard';
import { EVENT_KINDS } from './eventKinds';
import { useHostedEvents } from './hooks/useEvents';

const TABS = ['upcoming', 'booked', 'past'] as const;

function EventListScreen({ kind }: { kind: HostedEventKind }) {
  const { t } = useTranslation(['events', 'common']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');
  const [field, setField] = useState<Field>();
  const fieldOptions = [{ value: undefined, label: t('common:all') }, ...useFieldOptions()];
  const paramsByTab = {
    upcoming: { field },
    booked: { scope: 'booked' },
    past: { scope: 'booked', period: 'past' },
  } as const;
  const query = useHostedEvents({ kind, ...paramsByTab[tab] });

  function showEverything() {
    setTab('upcoming');
    setField(undefined);
  }
  const emptyAction =
    tab === 'upcoming' && field === undefined
      ? { label: t('empty.discover'), onPress: () => router.navigate('/discover') }
      : { label: t(`${kind}.browse`), onPress: showEverything };

  return (
    <Screen
      layout="fill"
      title={t(`${kind}.plural`)}
      toolbar={
        <>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'upcoming' && (
            <ChipGroup options={fieldOptions} value={field} onChange={setField} />
          )}
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={renderEventCard}
        skeleton={EVENT_LIST_SKELETON}
        empty={{
          icon: EVENT_KINDS[kind].icon,
          title: tab === 'upcoming' ? t(`${kind}.noneScheduled`) : t(`empty.${tab}Title`),
          message: t(`empty.${tab}`),
          action: emptyAction,
        }}
      />
    </Screen>
  );
}

export const SessionListScreen = () => <EventListScreen kind="session" />;
export const MeetupListScreen = () => <EventListScreen kind="meetup" />;
