import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings-2';
import Star from 'lucide-react-native/icons/star';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallBooking } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListRow';
import { IconText, Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { formatWeekday } from '@/lib/format';
import { toCalendarDate } from '@/lib/timeZone';
import { CallSettingsForm } from './components/CallSettingsForm';
import { NextCallCard } from './components/NextCallCard';
import { StudioSlotRow } from './components/StudioSlotRow';
import {
  callKeys,
  useCallSettings,
  useRatingSummary,
  useStudioSlots,
  useTodayCalls,
} from './hooks/useCalls';

const PANES = ['today', 'slots'] as const;

function TodayPane() {
  const { t } = useTranslation('calls');
  const ratings = useRatingSummary().data;
  return (
    <>
      <NextCallCard linksToSchedule={false} />
      <QueryView query={useTodayCalls()}>
        {(calls) =>
          calls.length === 0 ? (
            <EmptyState
              icon={Video}
              title={t('studio.noCalls')}
              message={t('studio.noCallsHint')}
            />
          ) : (
            <Section isMinor title={t('studio.callCount', { count: calls.length })}>
              <ListGroup>
                {calls.map((call) => (
                  <StudioSlotRow key={call.id} slot={call} />
                ))}
              </ListGroup>
            </Section>
          )
        }
      </QueryView>
      {ratings && ratings.averageScore !== null && (
        <IconText icon={Star} tone="warning" text={t('studio.rating', { ...ratings })} />
      )}
    </>
  );
}

function SlotsPane() {
  const { t } = useTranslation('calls');
  const query = useStudioSlots();

  function renderSlot(slot: CallBooking, index: number) {
    const previousSlot = query.data?.[index - 1];
    const row = (
      <ListGroup>
        <StudioSlotRow slot={slot} />
      </ListGroup>
    );
    const isSameDay =
      previousSlot && toCalendarDate(previousSlot.startAt) === toCalendarDate(slot.startAt);
    return isSameDay ? row : <Section title={formatWeekday(slot.startAt)}>{row}</Section>;
  }

  return (
    <PagedList
      query={query}
      gap={8}
      skeleton={{ heights: [62, 62, 62, 62] }}
      renderItem={renderSlot}
      empty={{ icon: CalendarPlus, title: t('studio.noSlots'), message: t('studio.noSlotsHint') }}
    />
  );
}

export function StudioCallsScreen() {
  const { t } = useTranslation('calls');
  const queryClient = useQueryClient();
  const pane = useLocalSearchParams<{ pane?: string }>().pane === 'slots' ? 'slots' : 'today';
  const [areSettingsShown, setAreSettingsShown] = useState(false);
  const settingsQuery = useCallSettings();
  const closeSettings = () => setAreSettingsShown(false);

  const toolbar = (
    <>
      <SegmentedControl
        options={PANES.map((value) => ({ value, label: t(`studio.panes.${value}`) }))}
        value={pane}
        onChange={(nextPane) => router.setParams({ pane: nextPane })}
      />
      {settingsQuery.data?.isPaused && (
        <Notice
          icon={Pause}
          tone="warning"
          title={t('studio.paused')}
          message={t('settings.pauseHint')}
        />
      )}
    </>
  );
  return (
    <>
      <Screen
        title={t('studio.title')}
        layout={pane === 'slots' ? 'fill' : 'scroll'}
        toolbar={toolbar}
        headerRight={
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => setAreSettingsShown(true)}
          />
        }
        footer={
          <ActionBar>
            <Button
              label={t('editor.title')}
              icon={Plus}
              variant={pane === 'slots' ? 'primary' : 'secondary'}
              isFlexible
              onPress={() => router.push('/studio/calls/new')}
            />
          </ActionBar>
        }
        onRefresh={() => queryClient.refetchQueries({ queryKey: callKeys.all, type: 'active' })}
      >
        {pane === 'slots' ? <SlotsPane /> : <TodayPane />}
      </Screen>
      <Sheet isOpen={areSettingsShown} onClose={closeSettings} title={t('settings.title')}>
        <QueryView query={settingsQuery}>
          {(settings) => <CallSettingsForm settings={settings} onSaved={closeSettings} />}
        </QueryView>
      </Sheet>
    </>
  );
}
