import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostedEventKind } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EVENT_LIST_SKELETON, renderEventCard } from './components/EventCard';
import { EVENT_KINDS } from './eventKinds';
import { useHostedEvents } from './hooks/useEvents';

const PERIODS = ['upcoming', 'past'] as const;

function OwnEventsScreen({ kind }: { kind: HostedEventKind }) {
  const { t } = useTranslation(['events', 'common']);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const { icon, path } = EVENT_KINDS[kind];
  const createAction = {
    label: t(`${kind}.create`),
    onPress: () => router.push(`/studio${path}/new`),
  };
  return (
    <Screen
      layout="fill"
      eyebrow={t('common:studio')}
      title={t(`${kind}.plural`)}
      headerRight={<IconButton icon={Plus} variant="accent" {...createAction} />}
      toolbar={
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <PagedList
        query={useHostedEvents({ kind, period, scope: 'hosted' })}
        renderItem={renderEventCard}
        skeleton={EVENT_LIST_SKELETON}
        empty={{
          icon,
          title: period === 'past' ? t('empty.pastTitle') : t(`${kind}.noneScheduled`),
          message: t(`${kind}.pitch`),
          action: createAction,
        }}
      />
    </Screen>
  );
}

export const OwnSessionsScreen = () => <OwnEventsScreen kind="session" />;
export const OwnMeetupsScreen = () => <OwnEventsScreen kind="meetup" />;
